import {useController} from 'react-hook-form';
import Field from 'common/controls/Field';

/** A text field of a form from `useSavingForm`. Enter goes to the field `next`, or else submits. */
export default function FormField({
  form,
  name,
  next,
  selectTextOnFocus,
  ...props
}) {
  const {field, fieldState} = useController({control: form.control, name});
  const onEnter = {
    enterKeyHint: next ? 'next' : 'go',
    blurOnSubmit: false,
    onSubmitEditing: () => (next ? form.enter(next) : form.submit()),
  };
  return (
    <Field
      ref={input => {
        field.ref(input);
        form.inputs.set(name, input);
      }}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      autoComplete="off"
      // A browser selects the text just after focus, which would swallow a first key in an empty field.
      selectTextOnFocus={selectTextOnFocus && field.value !== ''}
      {...(!props.multiline && onEnter)}
      {...props}
    />
  );
}
