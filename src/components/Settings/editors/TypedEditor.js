import {settingsText} from 'localization/settings';
import {useTypedValue} from './useTypedValue';
import ValueField from './ValueField';

export default function TypedEditor(props) {
  const {field} = useTypedValue(props);
  const isText = props.setting.type === 'text';
  return (
    <ValueField
      {...field}
      placeholder={isText ? settingsText.notSet : undefined}
    />
  );
}
