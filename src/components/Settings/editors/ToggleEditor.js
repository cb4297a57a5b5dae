import Toggle from 'common/controls/Toggle';

export default function ToggleEditor({setting, edit, disabled}) {
  return (
    <Toggle
      hideLabel
      label={setting.label}
      value={edit.value}
      onChange={edit.save}
      disabled={disabled}
    />
  );
}
