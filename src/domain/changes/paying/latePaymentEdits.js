import {keepDiscrepancy} from '../../conflicts/discrepancies.js';
import {holderOf, wasMadeOnDevice} from '../../conflicts/holder.js';
import {
  isUntouched,
  reportOverpayment,
  withdrawOverpayment,
  withKeptReplaced,
} from '../../conflicts/keptPayments.js';
import {relatedOrders} from '../../orders/related.js';
import {holdsMoney} from '../../orders/status.js';
import {broughtBy, reversed} from '../../payments/amounts.js';
import {withEdit} from './editPayments.js';

function findPayment(orders, paymentId) {
  const isIt = ({id, usedCents}) => id === paymentId && !usedCents;
  const order = orders.find(each =>
    [...each.payments, ...each.overpayments].some(isIt),
  );
  const kept = order?.overpayments.find(isIt);
  return (
    order && {
      orderId: order.id,
      kept,
      payment: kept ?? order.payments.find(isIt),
    }
  );
}

function editKeptPayment(tx, orderId, edited) {
  const order = tx.save(
    withKeptReplaced(tx.order(orderId), edited.id, [edited]),
  );
  if (holdsMoney(edited)) {
    reportOverpayment(tx, order, edited);
  } else {
    withdrawOverpayment(tx, edited, 'withdrawn');
  }
}

/**
 * An edit says what was really taken. Where its bill can no longer take it, the difference from
 * what stands is kept. A payment that became an overpayment meanwhile is edited there.
 */
export function keepPaymentEdit(tx, _, refusal) {
  const {edits, reason} = tx.change.payload;
  const holder = wasMadeOnDevice(tx) && holderOf(tx);
  const orders = holder ? [holder, ...relatedOrders(tx, holder)] : [];
  const found = edits.map(({paymentId}) => findPayment(orders, paymentId));
  if (!holder || !tx.hasManager || !found.every(Boolean)) {
    tx.refuse(refusal.code, refusal.message);
  }
  const unbooked = found.flatMap(({orderId, kept, payment}, index) => {
    const edited = withEdit(tx, payment, edits[index], reason);
    if (kept && isUntouched(tx, kept)) {
      editKeptPayment(tx, orderId, edited);
      return [];
    }
    return [broughtBy(edited), ...reversed([broughtBy(payment)])];
  });
  keepDiscrepancy(tx, unbooked);
}
