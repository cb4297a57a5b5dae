import {signInText} from 'localization/signIn';
import FormSecret from './FormSecret';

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
