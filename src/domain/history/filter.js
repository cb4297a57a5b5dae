import {wasSplit} from '../orders/status.js';
import {keysBesideBill, keysOfBill, keysOfSearch} from './searchKeys.js';

export const BILL_STATUSES = ['open', 'paid', 'voided'];

/** Stands for a table's id on bills that have no table. */
export const NO_TABLE = 'takeaway';

/** A split bill is listed as its parts, and an order only once it has an item. */
const isListed = order =>
  order.status !== 'dropped' &&
  !wasSplit(order) &&
  (order.lines.length > 0 || order.parentOrderId !== null);

/** The instant that places a bill in the history. */
export const billTime = order =>
  order.closed?.at ?? order.voidedBy?.at ?? order.openedAt;

/** The flat values by which bills are filtered, on a device and in the server's index. */
export function billFacts(order) {
  return {
    isListed: isListed(order),
    at: billTime(order),
    day: order.day,
    status: BILL_STATUSES.includes(order.status) ? order.status : 'open',
    tableId: order.tableId ?? NO_TABLE,
    waiterId: order.waiterId,
    // A guest must be able to come back for money that is kept beside an unlisted order too.
    searchKeys: isListed(order) ? keysOfBill(order) : keysBesideBill(order),
  };
}

/** `filter` is `{from, to, status, tableId, waiterId, text, amountCents}`, each optional. */
export function matchesBillFilter(order, filter) {
  const facts = billFacts(order);
  const wanted = keysOfSearch(filter);
  return (
    (!filter.from || facts.day >= filter.from) &&
    (!filter.to || facts.day <= filter.to) &&
    ['status', 'tableId', 'waiterId'].every(
      name => !filter[name] || facts[name] === filter[name],
    ) &&
    (wanted.length === 0
      ? facts.isListed
      : wanted.some(key => facts.searchKeys.includes(key)))
  );
}
