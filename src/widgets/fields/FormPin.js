import FormSecret from 'common/form/FormSecret';
import {MAX_PIN_LENGTH} from 'domain/staff/pin';
import {catalogueText} from 'localization/catalogue';
import {useSetting} from 'store/hooks';

/** A new PIN. As a one-time code, it is not saved by the browser of a shared till. */
export default function FormPin({hint, ...props}) {
  const shortest = useSetting('staff.pinLength');
  return (
    <FormSecret
      inputMode="numeric"
      autoComplete="one-time-code"
      hint={hint ?? catalogueText.pinDigits(shortest, MAX_PIN_LENGTH)}
      {...props}
    />
  );
}
