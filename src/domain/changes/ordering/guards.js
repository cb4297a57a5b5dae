import {orderingText} from '../../../localization/ordering.js';
import {splitText} from '../../../localization/split.js';
import {isSharedDish} from '../../orders/lines.js';
import {isAmendable} from '../../orders/status.js';
import {isOthersTable} from '../../orders/tables.js';

/** A manager lets another waiter in once, and the order remembers it. */
export function withStaffAdmitted(tx, order) {
  const staffId = tx.staff.id;
  const isShutOut =
    isOthersTable(order, staffId) &&
    !tx.manager(staffId) &&
    tx.setting('staff.ownTablesOnly');
  // The table may have been handed over since an offline change was made.
  if (!isShutOut || !(tx.isFresh || tx.manager(tx.change.approvedBy))) {
    return order;
  }
  tx.requireManager(orderingText.othersTable(order.waiterName));
  return {...order, sharedWith: [...(order.sharedWith ?? []), staffId]};
}

export const orderToChange = (tx, orderId) =>
  withStaffAdmitted(tx, tx.editableOrder(orderId));

/** The bill whose lines or discounts a change names, which may be an unpaid part of a split. */
export function billToAmend(tx, orderId) {
  const bill = tx.heirOf(orderId);
  return isAmendable(bill)
    ? withStaffAdmitted(tx, bill)
    : orderToChange(tx, orderId);
}

export const lineOn = (tx, order, lineId) =>
  order.lines.find(line => line.id === lineId && !line.voided) ??
  tx.refuse('lineMissing', orderingText.lineMissing);

export function checkUnsent(tx, line) {
  if (line.sentToKitchen) {
    tx.refuse('alreadySent', orderingText.alreadySent(line.name));
  }
}

/**
 * A change that was meant for one part must not fall on the whole table, if another device has
 * undone the split meanwhile. `isAtStake` narrows this to some of the part's lines.
 */
export function checkSplitStands(tx, {orderId, lineId}, isAtStake = Boolean) {
  const {parentOrderId, status, lines} = tx.order(orderId);
  const line = lines.find(({id}) => id === lineId);
  if (
    parentOrderId &&
    status === 'dropped' &&
    (!lineId || (line && isAtStake(line)))
  ) {
    tx.refuse('splitUndone', splitText.undoneMeanwhile);
  }
}

/** Refuses to edit or reprice one part's share of a shared dish. */
export function checkOwnDish(tx, target) {
  checkSplitStands(tx, target);
  const line = tx
    .heirOf(target.orderId)
    .lines.find(({id}) => id === target.lineId);
  if (line && isSharedDish(line)) {
    tx.refuse('sharedDish', splitText.shareIsFixed(line.name));
  }
}
