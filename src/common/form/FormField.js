import {useController} from 'react-hook-form';
import Field from 'common/Field';

/** A text field of a form from `useSavingForm`. Enter submits the form. */
export default function FormField({form, name, ...props}) {
  const {field, fieldState} = useController({control: form.control, name});
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      autoComplete="off"
      onSubmitEditing={props.multiline ? undefined : () => form.submit()}
      {...props}
    />
  );
}
