import {useFormState} from 'react-hook-form';
import Banner from 'common/display/Banner';

/** Why the last save failed, when no single field is to blame. */
export default function FormFailure({form}) {
  const {errors} = useFormState({control: form.control});
  const message = errors.root?.save?.message;
  return message ? (
    <Banner tone="red" icon="circle-alert" message={message} />
  ) : null;
}
