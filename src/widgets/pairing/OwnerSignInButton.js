import {useState} from 'react';
import Button from 'common/controls/Button';
import {pairingText} from 'localization/pairing';
import OwnerSignInSheet from './OwnerSignInSheet';

export default function OwnerSignInButton(look) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        title={pairingText.lift.title}
        label={pairingText.lift.title}
        {...look}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OwnerSignInSheet onClose={() => setOpen(false)} />}
    </>
  );
}
