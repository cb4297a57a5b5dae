import Picker from 'common/picker/Picker';
import {settingsText} from 'localization/settings';
import {useOptions} from './useOptions';

export default function RecordsEditor({setting, edit, disabled}) {
  const options = useOptions(setting.item);
  return (
    <Picker
      hideLabel
      multiple
      label={setting.label}
      placeholder={settingsText.none}
      hint={options.length === 0 ? settingsText.noCategories : undefined}
      options={options}
      value={edit.value}
      onChange={edit.save}
      disabled={disabled || options.length === 0}
    />
  );
}
