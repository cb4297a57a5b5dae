import {orderingText} from '../../../localization/ordering.js';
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
