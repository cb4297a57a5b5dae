import pick from 'lodash/pick.js';
import {closeAttention, raiseAttention} from './attention.js';

const entryId = payment => `payment:${payment.id}`;

export const reportOverpayment = (tx, order, payment) =>
  raiseAttention(tx, 'payment', order, {
    id: entryId(payment),
    paymentId: payment.id,
    staffName: payment.taken.staffName,
    ...pick(payment, ['methodName', 'amountCents', 'tipCents']),
  });

/** Keeps money that the bill has no room for beside it, and tells the manager. Not saved yet. */
export function withOverpayments(tx, order, payments) {
  payments.forEach(payment => reportOverpayment(tx, order, payment));
  return {...order, overpayments: [...order.overpayments, ...payments]};
}

/** Whether a kept payment can go back on its bill: nobody has dealt with any of it. */
export const isUntouched = (tx, payment) =>
  !payment.usedCents && !tx.get('attention', entryId(payment))?.resolvedAt;

export function withdrawOverpayment(tx, payment) {
  const entry = tx.get('attention', entryId(payment));
  if (entry) {
    closeAttention(tx, entry, 'applied');
  }
}
