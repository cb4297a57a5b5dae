import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {Id, Qty} from '../../limits.js';
import {checkDiscountLimit} from '../../orders/charges.js';
import {listOfLines} from '../../orders/lineSchema.js';
import {seatsFreeAt, seatsFromOne, seatsUsed} from '../../orders/seats.js';
import {isEditable} from '../../orders/status.js';
import {guestsAt} from '../../orders/tables.js';
import {isBilled} from '../../totals.js';
import {allowMove, passLines} from './arrivals.js';
import {lineOn, orderToChange, withStaffAdmitted} from './guards.js';
import {isOlderMove, MOVE_FIELDS, passLinesAsShown} from './olderMoves.js';
import {confirmOtherCharges} from './otherCharges.js';
import {billsAt, newOrder} from './place.js';
import {tellOfMove} from './redirect.js';
import {findUnits, Units, unitsOfLine} from './units.js';

const noSeat = () => null;

/** A bill of their own for these lines: for the guests at the table, or else for their seats. */
function newReceiver(tx, source, id, tableId, lines) {
  const seated = tableId ? guestsAt(billsAt(tx, tableId)) : 0;
  const seats = tableId ? seatsUsed(lines).length : 0;
  const guestCount = isOlderMove(tx) ? 1 : seated || seats || 1;
  const target = tx.save({
    ...newOrder(tx, id, tableId, guestCount),
    guestsUncounted: !tableId || tx.setting('floor.guestCount') === 'never',
  });
  if (!tableId || (target.isFurther && tableId !== source.tableId)) {
    return {target, seatFor: noSeat};
  }
  return {
    target,
    seatFor: target.isFurther ? seatsFreeAt(target) : seatsFromOne(lines),
  };
}

/** The table's open order, or a new one if it has none that can still take lines. */
function receiver(tx, source, tableId, lines) {
  const newId = tx.derivedId('order');
  const id = tx.decide('intoOrderId', () => {
    const isOther = order => isEditable(order) && order.id !== source.id;
    return (tableId && billsAt(tx, tableId).find(isOther)?.id) ?? newId;
  });
  const existing = id !== newId && tx.heirOf(id);
  return existing && isEditable(existing)
    ? {target: withStaffAdmitted(tx, existing), seatFor: seatsFreeAt(existing)}
    : newReceiver(tx, source, newId, tableId, lines);
}

export const moveLines = {
  schema: v.object({
    orderId: Id,
    tableId: v.nullable(Id),
    lines: v.pipe(
      listOfLines(v.object({lineId: Id, qty: Qty})),
      v.nonEmpty(orderingText.nothingToMove),
    ),
    units: v.optional(listOfLines(Units)),
    intoOrderId: v.optional(Id),
    isFurther: v.optional(v.boolean()),
    ...MOVE_FIELDS,
  }),
  reads: {tableId: 'table', intoOrderId: 'order'},
  fillsBill: true,
  apply(tx, {orderId, tableId, lines: chosen}) {
    const named = orderToChange(tx, orderId);
    const units = tx.decide('units', () =>
      chosen.map(({lineId, qty}) =>
        unitsOfLine(tx, lineOn(tx, named, lineId), qty),
      ),
    );
    allowMove(tx);
    const pass = isOlderMove(tx) ? passLinesAsShown : passLines;
    const found = findUnits(tx, named, units, isBilled).filter(({order}) =>
      isEditable(order),
    );
    if (found.length === 0) {
      return;
    }
    const leaving = found.flatMap(({lines}) => lines);
    const {seatFor, ...received} = receiver(tx, named, tableId, leaving);
    let {target} = received;
    for (const {order, lines} of found.filter(
      each => each.order.id !== target.id,
    )) {
      const passed = pass(tx, {source: order, target, lines, seatFor});
      tx.save(checkDiscountLimit(tx, passed.source));
      target = tx.save(checkDiscountLimit(tx, passed.target));
      tellOfMove(tx, order, target, passed.arrived);
    }
    confirmOtherCharges(tx, [named], target);
  },
};
