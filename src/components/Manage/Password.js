import FormSecret from 'common/form/FormSecret';
import FormSheet from 'common/form/FormSheet';
import {useSavingForm} from 'common/form/useSavingForm';
import Text from 'common/primitives/Text';
import {manageText} from 'localization/manage';
import {signInText} from 'localization/signIn';
import {changePassword} from 'store/admin/account';
import {useFlow} from 'store/hooks';
import SummaryCard from './SummaryCard';

const text = manageText.password;

export default function Password({disabled}) {
  return (
    <SummaryCard text={text} Editor={PasswordSheet} disabled={disabled}>
      <Text tone="muted">{text.intro}</Text>
    </SummaryCard>
  );
}

function PasswordSheet({onClose}) {
  const run = useFlow();
  const form = useSavingForm(
    {password: '', newPassword: ''},
    values => run(changePassword, values),
    onClose,
  );
  return (
    <FormSheet
      form={form}
      size="small"
      title={text.edit}
      subtitle={text.intro}
      onClose={onClose}>
      <FormSecret
        autoFocus
        form={form}
        name="password"
        label={text.current}
        next="newPassword"
      />
      <FormSecret
        form={form}
        name="newPassword"
        label={text.next}
        hint={signInText.new.passwordHint}
      />
    </FormSheet>
  );
}
