import FormField from 'common/form/FormField';
import {manageText} from 'localization/manage';

export default function NameField({isNew, ...props}) {
  return (
    <FormField
      name="name"
      label={manageText.name}
      autoFocus={isNew}
      {...props}
    />
  );
}
