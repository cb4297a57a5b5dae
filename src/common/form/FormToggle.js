import {useController} from 'react-hook-form';
import Labelled from 'common/controls/Labelled';
import Toggle from 'common/controls/Toggle';

export default function FormToggle({form, name, ...props}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Labelled error={fieldState.error?.message}>
      <Toggle value={field.value} onChange={field.onChange} {...props} />
    </Labelled>
  );
}
