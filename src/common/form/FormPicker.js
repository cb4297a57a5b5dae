import {useController} from 'react-hook-form';
import Picker from 'common/picker/Picker';

export default function FormPicker({form, name, ...props}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Picker
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
