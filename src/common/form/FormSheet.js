import {useFormState} from 'react-hook-form';
import Button from 'common/Button';
import Row from 'common/Row';
import Sheet from 'common/Sheet';
import {commonText} from 'localization/common';
import {formText} from 'localization/form';
import {useFlow} from 'store/hooks';
import {ask} from 'store/prompts/sagas';
import FormFailure from './FormFailure';

/** A form in a sheet, which asks before it throws typed text away. */
export default function FormSheet({
  form,
  submitTitle = commonText.save,
  otherAction,
  onClose,
  children,
  ...sheet
}) {
  const run = useFlow();
  const {isDirty, isSubmitting} = useFormState({control: form.control});

  async function close() {
    if (
      !isDirty ||
      (await run(ask, {kind: 'confirm', ...formText.confirmDiscard}))
    ) {
      onClose();
    }
  }

  const footer = (
    <>
      <FormFailure form={form} />
      <Row>
        {otherAction}
        <Button
          grow
          variant="accent"
          title={submitTitle}
          busy={isSubmitting}
          onPress={() => form.submit()}
        />
      </Row>
    </>
  );
  return (
    <Sheet {...sheet} footer={footer} onClose={close}>
      {children}
    </Sheet>
  );
}
