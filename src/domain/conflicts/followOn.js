import pick from 'lodash/pick.js';
import {blankOrder, isEditable} from '../orders/status.js';
import {itemsOf, raiseAttention} from './attention.js';

const INHERITED = [
  'type',
  'tableId',
  'tableLabel',
  'guestCount',
  'guestName',
  'callNumber',
  'waiterId',
  'waiterName',
  'serviceChargePct',
  'serviceRule',
  'serviceLabel',
  'serviceTaxed',
  'serviceWaived',
  'rounding',
];

/** It follows from the bill's id alone, so that the server and every device agree on it. */
export function followOnId(orderId) {
  const [, base, count = 1] = /^(.*?)(?:~(\d+))?$/.exec(orderId);
  return `${base}~${Number(count) + 1}`;
}

/** The open bill that takes what a settled one missed. A new one is not saved yet. */
export function followOnBill(tx, order) {
  const id = followOnId(order.id);
  const existing = tx.get('order', id);
  if (!existing) {
    return blankOrder(tx, {...pick(order, INHERITED), id, isFurther: true});
  }
  return isEditable(existing) ? existing : followOnBill(tx, {...order, id});
}

/** One entry for a follow-on bill, however many changes fill it. */
export const reportFollowOn = (tx, bill) =>
  raiseAttention(tx, 'followOn', bill, {
    id: `followOn:${bill.id}`,
    items: itemsOf(bill.lines.filter(line => !line.voided)),
  });

/** The other orders that this one's lines may have gone to or come from. */
export function relatedOrders(tx, order, moreIds = []) {
  const linksOf = each => [
    ...(each.mergedInto ? [each.mergedInto] : []),
    ...Object.values(each.movedTo),
    ...each.movedFrom,
    followOnId(each.id),
  ];
  const ids = new Set([...linksOf(order), ...moreIds]);
  const related = [];
  ids.forEach(id => {
    const other = id !== order.id && tx.get('order', id);
    if (other) {
      related.push(other);
      linksOf(other).forEach(link => ids.add(link));
    }
  });
  return related.filter(other => other.status !== 'dropped');
}
