import pick from 'lodash/pick.js';
import {holdsMoney} from '../orders/status.js';
import {closeAttention, raiseAttention} from './attention.js';

export const paymentEntryId = payment => `payment:${payment.id}`;

export const reportOverpayment = (tx, order, payment) =>
  raiseAttention(tx, 'payment', order, {
    id: paymentEntryId(payment),
    paymentId: payment.id,
    ...pick(payment.taken, ['staffName', 'deviceId']),
    ...pick(payment, ['methodName', 'amountCents', 'tipCents']),
  });

/** Keeps money that the bill has no room for beside it, and tells the manager. Not saved yet. */
export function withOverpayments(tx, order, payments) {
  payments.forEach(payment => reportOverpayment(tx, order, payment));
  return {...order, overpayments: [...order.overpayments, ...payments]};
}

export const withKeptReplaced = (order, paymentId, replacements) => ({
  ...order,
  overpayments: order.overpayments.flatMap(payment =>
    payment.id === paymentId ? replacements : payment,
  ),
});

/** Whether a kept payment can go back on its bill: nobody has dealt with any of it. */
export const isUntouched = (tx, payment) =>
  !payment.usedCents &&
  !payment.returned &&
  !tx.get('attention', paymentEntryId(payment))?.resolvedAt;

export function withdrawOverpayment(tx, payment, resolution = 'applied') {
  const entry = tx.get('attention', paymentEntryId(payment));
  if (entry) {
    closeAttention(tx, entry, resolution);
  }
}

export const isStillKept = payment => !payment.returned && holdsMoney(payment);
