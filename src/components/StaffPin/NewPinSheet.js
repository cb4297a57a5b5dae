import {useSelector} from 'react-redux';
import FormSheet from 'common/form/FormSheet';
import {useSavingForm} from 'common/form/useSavingForm';
import {pairingText} from 'localization/pairing';
import {staffText} from 'localization/staff';
import {useFlow} from 'store/hooks';
import {selectIsPaired} from 'store/session/selectors';
import {replaceForgottenPin} from 'store/staff/sagas';
import FormOwnerPassword from 'widgets/fields/FormOwnerPassword';
import FormPin from 'widgets/fields/FormPin';
import OwnerSignInSheet from 'widgets/pairing/OwnerSignInSheet';

export default function NewPinSheet({manager, onClose}) {
  return useSelector(selectIsPaired) ? (
    <OwnerSignInSheet
      reason={pairingText.closed.forgottenPin}
      onClose={onClose}
    />
  ) : (
    <PinForm manager={manager} onClose={onClose} />
  );
}

function PinForm({manager, onClose}) {
  const run = useFlow();
  const form = useSavingForm({password: '', pin: ''}, values =>
    run(replaceForgottenPin, {...values, staffId: manager.id}),
  );
  return (
    <FormSheet
      form={form}
      size="small"
      title={staffText.forgot}
      subtitle={staffText.forgotIntro(manager.name)}
      submitTitle={staffText.setPin}
      onClose={onClose}>
      <FormOwnerPassword form={form} next="pin" />
      <FormPin form={form} name="pin" label={staffText.newPin} />
    </FormSheet>
  );
}
