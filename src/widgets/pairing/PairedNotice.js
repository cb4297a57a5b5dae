import Banner from 'common/display/Banner';
import {pairingText} from 'localization/pairing';
import OwnerSignInButton from './OwnerSignInButton';

/** For a screen of which a device that joined with a code gets only a part. */
export default function PairedNotice({message}) {
  return (
    <Banner icon="lock" tone="blue" message={message}>
      <OwnerSignInButton title={pairingText.lift.short} />
    </Banner>
  );
}
