import {useFormState} from 'react-hook-form';
import Button from 'common/controls/Button';
import Sheet from 'common/overlays/Sheet';
import Row from 'common/primitives/Row';
import {commonText} from 'localization/common';
import FormFailure from './FormFailure';

/** A form in a sheet, which asks before it throws typed text away. */
export default function FormSheet({
  form,
  submitTitle = commonText.save,
  otherAction,
  onPressSubmit = () => form.submit(),
  children,
  ...sheet
}) {
  const {isDirty, isSubmitting} = useFormState({control: form.control});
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
          onPress={onPressSubmit}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      {...sheet}
      footer={footer}
      hasWork={isDirty}
      onSubmit={() => form.submit()}>
      {children}
    </Sheet>
  );
}
