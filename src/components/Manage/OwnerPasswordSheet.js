import FormSheet from 'common/form/FormSheet';
import {useSavingForm} from 'common/form/useSavingForm';
import FormOwnerPassword from 'widgets/fields/FormOwnerPassword';

/** Asks for the owner's password. `onSubmit(password)` returns the server's answer. */
export default function OwnerPasswordSheet({onSubmit, onClose, ...titles}) {
  const form = useSavingForm(
    {password: ''},
    ({password}) => onSubmit(password),
    onClose,
  );
  return (
    <FormSheet form={form} size="small" {...titles} onClose={onClose}>
      <FormOwnerPassword form={form} />
    </FormSheet>
  );
}
