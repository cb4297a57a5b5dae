import * as v from 'valibot';
import {payingText} from '../../../localization/paying.js';
import {Id} from '../../limits.js';
import {
  balanceCents,
  isAmendable,
  isEditable,
  paidCents,
} from '../../orders/status.js';
import {roundedTo} from '../../totals.js';
import {withStaffAdmitted} from '../ordering/guards.js';
import {
  prepareToSettle,
  SEND_FIELDS,
  sendOnPayment,
} from '../ordering/kitchen.js';
import {payableOrder} from './guards.js';
import {issuingStamp} from './issuing.js';

const schema = v.object({orderId: Id, ...SEND_FIELDS});

function checkedForSettling(tx, order) {
  // A part that has lost all its items still has to close, for its split to end.
  if (tx.isFresh && order.lines.length === 0 && !order.parentOrderId) {
    tx.refuse('emptyOrder', payingText.emptyOrder);
  }
  return prepareToSettle(tx, withStaffAdmitted(tx, order));
}

/**
 * What comes before a payment or a split. Opening their screens sends nothing, so that a guest
 * can still change their mind, and a look at the bill fires no held course.
 */
export const readyToPay = (tx, order) =>
  isAmendable(order) ? sendOnPayment(tx, checkedForSettling(tx, order)) : order;

/**
 * Closes a settled bill. What its payments differ from its total by is the cash rounding.
 * A bill that closes again keeps its number and the day of its first closing.
 */
export function closeSettled(tx, order) {
  const closed = order.closed ?? issuingStamp(tx);
  return tx.save({
    ...order,
    totals: roundedTo(order.totals, paidCents(order)),
    status: 'paid',
    isSettling: false,
    closed,
    closedAt: closed.at,
    day: closed.day,
    receiptNumber: order.receiptNumber ?? tx.takeReceiptNumber(order),
  });
}

export const beginSettling = {
  schema,
  apply(tx, {orderId}) {
    const order = tx.isFresh ? payableOrder(tx, orderId) : tx.heirOf(orderId);
    if (isEditable(order)) {
      tx.save({
        ...checkedForSettling(tx, order),
        isSettling: true,
        settlingDeviceId: tx.change.deviceId ?? null,
      });
    } else if (isAmendable(order)) {
      prepareToSettle(tx, order);
    }
  },
};

export const endSettling = {
  schema: v.object({orderId: Id}),
  // Locking or restarting the till is a way of leaving too.
  needsNoStaff: true,
  apply(tx, {orderId}) {
    const order = tx.heirOf(orderId);
    if (isEditable(order) && order.isSettling) {
      tx.save({...order, isSettling: false});
    }
  },
};

export const closeBill = {
  schema,
  storeFirst: true,
  apply(tx, {orderId}) {
    const order = readyToPay(tx, payableOrder(tx, orderId));
    if (balanceCents(order) > 0) {
      const due = tx.format.amount(balanceCents(order));
      tx.refuse('balanceDue', payingText.stillDue(due));
    }
    tx.emit({type: 'bill.closed', order: closeSettled(tx, order)});
  },
};
