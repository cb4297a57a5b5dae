import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {
  followOnBill,
  reportFollowOn,
  unknownOrder,
} from '../../conflicts/followOn.js';
import {Counter, Id, LIMITS, Qty} from '../../limits.js';
import {checkDiscountLimit} from '../../orders/charges.js';
import {isCourseHeld} from '../../orders/courses.js';
import {canJoin, withLinesChanged} from '../../orders/lines.js';
import {isLimit} from '../../orders/room.js';
import {takeStock} from '../../orders/stock.js';
import {billToAmend} from './guards.js';
import {seatOnHeir, withGuestOn} from './lateSeats.js';
import {CHOICES, outletCourses, taxesFor} from './lineParts.js';
import {LineCopy, OffMenuItem, orderedItem} from './newLine.js';

const hasRoomFor = item => line =>
  canJoin(line, item) && line.qty + item.qty <= LIMITS.qty;

function chooseJoin(tx, candidates, moreOf) {
  const line =
    candidates.find(({id}) => id === moreOf) ??
    (tx.setting('order.combineLines') ? candidates[0] : undefined);
  return line && {lineId: line.id, originId: line.originId};
}

function confirmLargeQty(tx, item, joined) {
  const qty = item.qty + (joined?.qty ?? 0);
  const usual = item.qty > 1 && tx.setting('order.confirmQtyAbove');
  if (usual && qty > usual) {
    tx.confirm('largeQty', orderingText.largeQty(item.name, qty));
  }
}

function withNewLine(tx, order, item, {lineId, joins, position}) {
  const isFree = lineId && !order.lines.some(line => line.id === lineId);
  const id = isFree ? lineId : tx.derivedId('line');
  const lines = [...order.lines];
  lines.splice(position ?? lines.length, 0, {
    id,
    originId: joins?.originId ?? id,
    ...item,
    taxes: taxesFor(tx, order, item),
    isHeld:
      Boolean(item.course) && isCourseHeld(order, item, outletCourses(tx)),
    orderedBy: tx.staff.name,
    sentToKitchen: false,
    roundId: null,
    voided: false,
    voidReason: null,
    voidedBy: null,
  });
  return {...order, lines};
}

/** The food was ordered, so it goes on the bill or, if that is settled, on a follow-on bill. */
function keepItem(tx, payload, refusal) {
  if (tx.isRequest && isLimit(refusal)) {
    tx.giveUp();
  }
  const named = tx.get('order', payload.orderId) && tx.heirOf(payload.orderId);
  // Another device saw nothing on the order and freed its table. Nothing was settled.
  if (named?.status === 'dropped') {
    tx.save({...named, status: 'open'});
    tx.apply();
    return;
  }
  const bill = named ? followOnBill(tx, named) : unknownOrder(tx);
  payload.orderId = tx.save(bill).id;
  tx.apply();
  reportFollowOn(tx, tx.order(bill.id));
}

/**
 * The only change that adds food. If the line that it joined on its device has since been sent,
 * changed or removed, it makes a new line of the same origin.
 */
export const addLine = {
  schema: v.object({
    orderId: Id,
    lineId: v.optional(Id),
    qty: v.optional(Qty, 1),
    productId: v.optional(Id),
    item: v.optional(OffMenuItem),
    ...CHOICES,
    hasNamesake: v.optional(v.boolean()),
    moreOf: v.optional(Id),
    copy: v.optional(LineCopy),
    position: v.optional(Counter),
    joins: v.nullish(v.object({lineId: Id, originId: Id})),
  }),
  reads: {productId: 'stock'},
  fillsBill: true,
  apply(tx, payload) {
    const named = billToAmend(tx, payload.orderId);
    const item = {qty: payload.qty, ...orderedItem(tx, named, payload)};
    item.seat = seatOnHeir(tx, payload.orderId, item.seat);
    const order = withGuestOn(named, item.seat);
    const candidates = order.lines.filter(hasRoomFor(item));
    const joins = tx.decide('joins', () =>
      chooseJoin(tx, candidates, payload.moreOf),
    );
    const joined =
      candidates.find(line => line.id === joins?.lineId) ??
      candidates.find(line => line.originId === joins?.originId);
    takeStock(tx, item);
    if (tx.isFresh) {
      confirmLargeQty(tx, item, joined);
    }
    const added = joined
      ? withLinesChanged(order, [joined], {qty: joined.qty + item.qty})
      : withNewLine(tx, order, item, payload);
    tx.save(item.discount ? checkDiscountLimit(tx, added) : added);
  },
  rescue: keepItem,
};
