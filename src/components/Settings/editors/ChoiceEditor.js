import Picker from 'common/picker/Picker';
import {useOptions} from './useOptions';

export default function ChoiceEditor({setting, edit, disabled}) {
  const options = useOptions(setting);
  // A record that was deleted since it was chosen leaves the default in force.
  const isOffered = options.some(option => option.value === edit.value);
  return (
    <Picker
      hideLabel
      label={setting.label}
      options={options}
      value={isOffered ? edit.value : setting.default}
      onChange={edit.save}
      disabled={disabled}
    />
  );
}
