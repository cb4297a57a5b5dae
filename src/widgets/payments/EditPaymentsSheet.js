import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import Button from 'common/controls/Button';
import ChipRow from 'common/controls/ChipRow';
import Field from 'common/controls/Field';
import Banner from 'common/display/Banner';
import Sheet from 'common/overlays/Sheet';
import {LIMITS} from 'domain/limits';
import {paymentEditText} from 'localization/payment';
import {useFormat, useSetting} from 'store/hooks';
import {radii} from 'theme';
import PaymentFields from './PaymentFields';
import {usePaymentEdits} from './usePaymentEdits';

/** Corrects any of a bill's payments in one step. `saveFlow` is the saga that makes the change. */
export default function EditPaymentsSheet({order, saveFlow, onClose}) {
  const form = usePaymentEdits(order, saveFlow, onClose);
  const reasons = useSetting('pay.editReasons');
  const reasonField = useRef();
  const saveOrAskWhy = () =>
    form.reason ? form.save() : reasonField.current.focus();
  const footer = (
    <>
      <Outcome order={order} form={form} />
      <Button
        large
        variant="accent"
        title={paymentEditText.save}
        busy={form.isSaving}
        onPress={form.save}
      />
    </>
  );
  return (
    <Sheet
      title={paymentEditText.title}
      footer={footer}
      hasWork={form.hasWork}
      onClose={onClose}
      onSubmit={form.save}>
      {order.payments.map((payment, index) => (
        <PaymentFields
          key={payment.id}
          number={index + 1}
          payment={payment}
          values={form.valuesOf(payment)}
          errors={form.errors[payment.id]}
          onChange={fields => form.change(payment, fields)}
          onSubmit={saveOrAskWhy}
        />
      ))}
      <Field
        ref={reasonField}
        label={paymentEditText.reason}
        maxLength={LIMITS.noteLength}
        value={form.reason}
        error={form.errors.reason}
        onChangeText={form.setReason}
        onSubmitEditing={form.save}
      />
      <ChipRow
        soft
        layout="wrap"
        options={reasons.map(reason => ({value: reason, label: reason}))}
        value={form.reason}
        onChange={form.setReason}
      />
    </Sheet>
  );
}

function Outcome({order, form: {errors, shortCents}}) {
  const format = useFormat();
  if (errors.whole) {
    return <Banner tone="red" message={errors.whole} style={styles.banner} />;
  }
  const warning =
    order.status === 'paid'
      ? paymentEditText.reopens
      : paymentEditText.leavesDue;
  return (
    shortCents > 0 && (
      <Banner
        message={warning(format.amount(shortCents))}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: radii.sm},
});
