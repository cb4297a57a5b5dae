import sumBy from 'lodash/sumBy.js';

const OPEN_STATUSES = ['open', 'sent', 'billing'];

export const isOpen = order => OPEN_STATUSES.includes(order.status);

/** Its lines and discounts can still change: it is not settled, split or reopened. */
export const isAmendable = order => isOpen(order) && !order.closed;

/** It can also move, merge and change its charges, which a part of a split cannot. */
export const isEditable = order => isAmendable(order) && !order.parentOrderId;

/** It was split, and its parts are paid in its place. This stays true once they are settled. */
export const wasSplit = order => order.childOrderIds.length > 0;

export function lockReason(order) {
  if (!isOpen(order)) {
    return order.status;
  }
  return order.closed ? 'reopened' : 'split';
}

export const paidCents = order => sumBy(order.payments, 'amountCents');

export const balanceCents = order => order.totals.totalCents - paidCents(order);

/** A payment that a manager cancelled stays on the bill as history, and does not count. */
export const holdsMoney = payment =>
  payment.amountCents > 0 || payment.tipCents > 0;

export const hasPayments = order => order.payments.some(holdsMoney);

/** Its parent and its children; following these reaches the whole split. */
export const familyIds = order =>
  order.parentOrderId
    ? [order.parentOrderId, ...order.childOrderIds]
    : order.childOrderIds;

export function openStatus(order) {
  if (!isEditable(order) || order.isSettling || hasPayments(order)) {
    return 'billing';
  }
  return order.lines.some(line => line.sentToKitchen) ? 'sent' : 'open';
}
