import FormField from 'common/form/FormField';

export default function CountField(props) {
  return <FormField inputMode="numeric" selectTextOnFocus {...props} />;
}
