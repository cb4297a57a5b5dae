import sortBy from 'lodash/sortBy';
import ChipRow from 'common/controls/ChipRow';
import {balanceCents, isOpen} from 'domain/orders/status';
import {orderStatusText} from 'localization/common';
import {paymentText} from 'localization/payment';
import {useFlow, useFormat, useParts} from 'store/hooks';
import {showReceipt, startPayment} from 'store/payment/sagas';

/** The parts of a split: a tap pays an open one, or shows the receipt of a paid one. */
export default function PartChips({order}) {
  const run = useFlow();
  const format = useFormat();
  const parts = useParts(order.id);
  if (parts.length === 0) {
    return null;
  }
  // Those still to pay lead, as a phone shows only the first few.
  const options = sortBy(parts, part => !isOpen(part)).map(part => ({
    value: part.id,
    label: paymentText.part(
      part.part,
      isOpen(part)
        ? format.amount(balanceCents(part))
        : orderStatusText[part.status],
    ),
    icon: part.status === 'paid' ? 'receipt-text' : undefined,
    disabled: part.status === 'voided',
  }));
  const open = id =>
    run(
      isOpen(parts.find(part => part.id === id)) ? startPayment : showReceipt,
      id,
    );
  return (
    <ChipRow
      label={paymentText.parts}
      options={options}
      value={order.id}
      onChange={open}
    />
  );
}
