import FormField from 'common/form/FormField';
import FormSheet from 'common/form/FormSheet';
import {useSavingForm} from 'common/form/useSavingForm';
import Text from 'common/primitives/Text';
import {pairingText} from 'localization/pairing';
import {signInText} from 'localization/signIn';
import {useFlow} from 'store/hooks';
import {signInAsOwner} from 'store/session/sagas';
import FormOwnerPassword from 'widgets/fields/FormOwnerPassword';

/** Lifts the limits of a device that joined with a code. */
export default function OwnerSignInSheet({reason, onClose}) {
  const run = useFlow();
  const form = useSavingForm(
    {email: '', password: ''},
    account => run(signInAsOwner, account),
    onClose,
  );
  return (
    <FormSheet
      form={form}
      size="small"
      title={pairingText.lift.title}
      submitTitle={signInText.existing.submit}
      onClose={onClose}>
      {reason ? <Text>{reason}</Text> : null}
      <Text tone="muted">{pairingText.lift.intro}</Text>
      <FormField
        autoFocus
        form={form}
        name="email"
        label={signInText.ownerEmail}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        next="password"
      />
      <FormOwnerPassword form={form} autoFocus={false} />
    </FormSheet>
  );
}
