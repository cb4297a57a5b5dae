import groupBy from 'lodash/groupBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import {isNew} from './courses.js';
import {unitCount} from './lines.js';
import {isOpen} from './status.js';

/** A reopened bill never takes its table back. */
export const holdsTable = order =>
  Boolean(order.tableId) && isOpen(order) && !order.closed;

/** By table id, the bills that hold it. */
export const billsByTable = orders =>
  groupBy(orders.filter(holdsTable), 'tableId');

function tableStatus(bills = []) {
  if (bills.length === 0) {
    return 'free';
  }
  return bills.some(bill => bill.status === 'billing') ? 'billing' : 'occupied';
}

/** What the Floor says of a table, from the bills that hold it. */
export function tableSummary(bills = []) {
  const first = minBy(bills, 'openedAt');
  // A further bill is for guests who are already counted.
  const guestCount = sumBy(bills, bill =>
    bill.isFurther ? 0 : bill.guestCount,
  );
  return {
    status: tableStatus(bills),
    guestCount: guestCount || sumBy(bills, 'guestCount'),
    totalCents: sumBy(bills, bill => bill.totals.totalCents),
    unsentCount: sumBy(bills, bill =>
      bill.parentOrderId ? 0 : unitCount(bill.lines.filter(isNew)),
    ),
    openedAt: first?.openedAt ?? null,
    waiterName: first?.waiterName ?? null,
  };
}

/** Under "own tables only", this member of staff needs a manager to open the order. */
export const isOthersTable = (order, staffId) =>
  holdsTable(order) &&
  Boolean(order.waiterId) &&
  order.waiterId !== staffId &&
  !order.sharedWith?.includes(staffId);

/** Counter service has nothing but takeaway, whatever that setting says. */
export const offersTakeaway = setting =>
  setting('order.takeaway') || !setting('floor.enabled');
