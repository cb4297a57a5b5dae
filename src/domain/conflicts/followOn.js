import pick from 'lodash/pick.js';
import union from 'lodash/union.js';
import {blankOrder} from '../orders/blankOrder.js';
import {chargesAtOpening, withServiceRate} from '../orders/charges.js';
import {withPresentNames} from '../orders/names.js';
import {followOnId} from '../orders/related.js';
import {isFull} from '../orders/room.js';
import {isEditable} from '../orders/status.js';
import {billedLines} from '../totals.js';
import {itemsOf, raiseAttention} from './attention.js';

const INHERITED = [
  'type',
  'tableId',
  'tableLabel',
  'guestCount',
  'guestsUncounted',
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

/** The open bill for items that came after theirs was settled. A new one is not saved yet. */
export function followOnBill(tx, order) {
  const id = followOnId(order.id);
  const existing = tx.get('order', id);
  const movedFrom = union(order.movedFrom, [order.id]);
  if (!existing) {
    return blankOrder(tx, {
      ...pick(withPresentNames(tx, order), INHERITED),
      id,
      movedFrom,
      isFurther: true,
    });
  }
  return isEditable(existing) && !isFull(existing)
    ? existing
    : followOnBill(tx, {...order, id, movedFrom});
}

/** One entry for a follow-on bill, however many changes fill it. */
export const reportFollowOn = (tx, bill) =>
  raiseAttention(tx, 'followOn', bill, {
    id: `followOn:${bill.id}`,
    items: itemsOf(billedLines(bill)),
  });

/** A blank, unsaved order for a bill that the server never made, as its opening was refused. */
export function unknownOrder(tx) {
  const {payload, place} = tx.change;
  if (!place) {
    return tx.order(payload.orderId);
  }
  const {tableId, tableLabel} = place;
  return withServiceRate(
    blankOrder(tx, {
      id: payload.orderId,
      tableId,
      tableLabel,
      isFurther: true,
      ...chargesAtOpening(tx),
    }),
  );
}
