import {dotted} from '../../localization/common.js';
import {orderText} from '../../localization/ordering.js';

/** "T4", "Takeaway A12 · Sam" or "T4 · bill 2". A bare number reads as "Table 4". */
export function orderName(order, takeawayLabel) {
  const {tableLabel, callNumber, guestName, part} = order;
  const takeaway = [takeawayLabel, callNumber].filter(Boolean).join(' ');
  const name = tableLabel ? tableName(tableLabel) : dotted(takeaway, guestName);
  return part ? orderText.part(name, part) : name;
}

/** `orderName` under the outlet's own word for takeaway. */
export const orderTitle = (order, settings) =>
  orderName(order, settings['order.takeawayLabel']);

/** The order with what its table and its waiter are called now, among `records`. */
export function withPresentNames(records, order) {
  const {tableId, tableLabel, waiterId, waiterName} = order;
  const label = (tableId && records.get('table', tableId)?.label) ?? tableLabel;
  const name = (waiterId && records.get('staff', waiterId)?.name) ?? waiterName;
  return label === tableLabel && name === waiterName
    ? order
    : {...order, tableLabel: label, waiterName: name};
}

export const tableName = label =>
  /^\d+$/.test(label) ? orderText.table(label) : label;

/** Food for either goes to the same table, or is called by the same number. */
export const isSamePlace = (a, b) =>
  a.tableId === b.tableId &&
  Boolean(a.tableId || a.callNumber === b.callNumber);
