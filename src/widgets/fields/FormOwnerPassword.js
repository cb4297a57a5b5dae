import FormSecret from 'common/form/FormSecret';
import {signInText} from 'localization/signIn';

/** The first field of a form that only the owner may send. */
export default function FormOwnerPassword(props) {
  return (
    <FormSecret
      autoFocus
      name="password"
      label={signInText.ownerPassword}
      {...props}
    />
  );
}
