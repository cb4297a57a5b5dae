import Button from 'common/controls/Button';
import ChipRow from 'common/controls/ChipRow';
import Field from 'common/controls/Field';
import Banner from 'common/display/Banner';
import Sheet from 'common/overlays/Sheet';
import {LIMITS} from 'domain/limits';
import {refundObstacle} from 'domain/refunds';
import {refundableCents} from 'domain/refunds/remaining';
import {refundText} from 'localization/refund';
import {useFormat, useRecord, useSetting} from 'store/hooks';
import {useToday} from 'widgets/time/useToday';
import RefundItems from './RefundItems';
import RefundMethods from './RefundMethods';
import {useRefundForm} from './useRefundForm';

const KINDS = Object.entries(refundText.kinds).map(([value, label]) => ({
  value,
  label,
}));

export default function RefundSheet({orderId, onClose}) {
  const order = useRecord('order', orderId);
  const format = useFormat();
  const form = useRefundForm(order, onClose);
  const obstacle = refundObstacle(order, {
    enabled: useSetting('refund.enabled'),
    days: useSetting('refund.days'),
    today: useToday(),
  });
  if (obstacle && !form.isBusy) {
    return (
      <Sheet title={refundText.title} onClose={onClose}>
        <Banner message={obstacle} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={refundText.title}
      subtitle={refundText.left(format.money(refundableCents(order)))}
      hasWork={form.hasWork}
      onClose={onClose}
      onSubmit={form.submit}
      footer={
        <>
          {form.note && <Banner message={form.note} />}
          {form.errors.form && <Banner tone="red" message={form.errors.form} />}
          <Button
            variant="accent"
            large
            busy={form.isBusy}
            title={refundText.submit(form.cents && format.money(form.cents))}
            onPress={form.submit}
          />
        </>
      }>
      <RefundFields order={order} form={form} />
    </Sheet>
  );
}

function RefundFields({order, form: {values, errors, payouts, set, submit}}) {
  const format = useFormat();
  return (
    <>
      <ChipRow
        label={refundText.kind}
        layout="fill"
        options={KINDS}
        value={values.kind}
        onChange={kind => set({kind})}
      />
      {values.kind === 'items' ? (
        <RefundItems
          order={order}
          chosen={values.chosen}
          onChange={chosen => set({chosen})}
        />
      ) : (
        <Field
          autoFocus
          label={refundText.amount}
          inputMode="decimal"
          suffix={format.sign}
          value={values.amount}
          error={errors.amount}
          onChangeText={amount => set({amount})}
          onSubmitEditing={submit}
        />
      )}
      <RefundMethods
        order={order}
        hint={payouts}
        value={values.methodId}
        onChange={methodId => set({methodId})}
      />
      <Field
        label={refundText.reason}
        maxLength={LIMITS.noteLength}
        value={values.reason}
        onChangeText={reason => set({reason})}
        onSubmitEditing={submit}
      />
    </>
  );
}
