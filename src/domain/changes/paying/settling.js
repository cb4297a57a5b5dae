import * as v from 'valibot';
import {payingText} from '../../../localization/paying.js';
import {Id} from '../../limits.js';
import {
  balanceCents,
  closedOrder,
  isEditable,
  paidCents,
} from '../../orders/status.js';
import {roundedTo} from '../../totals.js';
import {prepareToSettle} from '../ordering/index.js';
import {payableOrder} from './guards.js';

const schema = v.object({orderId: Id});

function checkHasItems(tx, order) {
  if (isEditable(order) && order.lines.length === 0) {
    tx.refuse('emptyOrder', payingText.emptyOrder);
  }
}

/** Closes a settled bill. What its payments differ from its total by is the cash rounding. */
export function closeSettled(tx, order) {
  const totals = roundedTo(order.totals, paidCents(order));
  return tx.save(closedOrder(tx, {...order, totals}));
}

export const beginSettling = {
  schema,
  apply(tx, {orderId}) {
    const order = tx.isFresh ? payableOrder(tx, orderId) : tx.heirOf(orderId);
    if (isEditable(order)) {
      checkHasItems(tx, order);
      tx.save({...prepareToSettle(tx, order), isSettling: true});
    }
  },
};

export const endSettling = {
  schema,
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
    const order = payableOrder(tx, orderId);
    checkHasItems(tx, order);
    if (balanceCents(order) > 0) {
      const due = tx.format.amount(balanceCents(order));
      tx.refuse('balanceDue', payingText.stillDue(due));
    }
    tx.emit({type: 'bill.closed', order: closeSettled(tx, order)});
  },
};
