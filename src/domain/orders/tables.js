import flatMap from 'lodash/flatMap.js';
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';
import {isNew} from './courses.js';
import {unsentSharedDishes} from './dishes.js';
import {countedGuests} from './guests.js';
import {isEmptyOrder, unitCount} from './lines.js';
import {balanceCents, isEditable, isOpen} from './status.js';

/** It has never been closed: it is open, or split with something left to pay. */
export const isUnsettled = order =>
  (isOpen(order) || order.status === 'split') && !order.closed;

/** A reopened bill never takes its table back. */
export const holdsTable = order =>
  Boolean(order.tableId) && isOpen(order) && !order.closed;

const isUnused = order => isEditable(order) && isEmptyOrder(order);

const seatsGuests = order => Boolean(order.tableId) && !order.isFurther;

/** Seated guests keep their table, ordered or not, until staff free it. */
export const canFreeTable = order => isUnused(order) && seatsGuests(order);

/** An empty takeaway or further bill seats no guests, so it can be dropped. */
export const isLeftOver = order => isUnused(order) && !seatsGuests(order);

/** By table id, the bills that hold it. */
export const billsByTable = orders =>
  groupBy(orders.filter(holdsTable), 'tableId');

function tableStatus(bills = []) {
  if (bills.length === 0) {
    return 'free';
  }
  return bills.some(bill => bill.status === 'billing') ? 'billing' : 'occupied';
}

/** A further bill is for guests who are already counted, and for any who have joined them since. */
export function guestsAt(bills) {
  const [further, first] = partition(bills, 'isFurther');
  return max([sumBy(first, countedGuests), ...further.map(countedGuests)]) ?? 0;
}

/** What the Floor says of a table, from the bills that hold it. */
export function tableSummary(bills = []) {
  const first = minBy(bills, 'openedAt');
  const lines = [...flatMap(bills, 'lines'), ...unsentSharedDishes(bills)];
  return {
    status: tableStatus(bills),
    guestCount: guestsAt(bills),
    dueCents: sumBy(bills, balanceCents),
    unsentCount: unitCount(lines.filter(isNew)),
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
