import partition from 'lodash/partition.js';
import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {Id, LIMITS} from '../../limits.js';
import {checkDiscountLimit, withServiceRate} from '../../orders/charges.js';
import {reseated, seatsAfter, seatsUsed} from '../../orders/seats.js';
import {hasPayments, wasSplit} from '../../orders/status.js';
import {guestsAt} from '../../orders/tables.js';
import {allowMove, passLines} from './arrivals.js';
import {orderToChange, withStaffAdmitted} from './guards.js';
import {isOlderMove, passAllAsShown} from './olderMoves.js';
import {confirmOtherCharges} from './otherCharges.js';
import {
  billsOfParty,
  linesToServe,
  moveSplit,
  PARTY_FIELDS,
  partyOf,
  wholeOrder,
} from './party.js';
import {tellOfMove} from './redirect.js';

/** A payment fixes a bill's service rate, which a merge with a smaller party must not lower. */
const mergedServicePct = (source, target) =>
  hasPayments(source) && !hasPayments(target) && !target.serviceWaived
    ? Math.max(source.serviceChargePct, target.serviceChargePct)
    : target.serviceChargePct;

/**
 * Saves `source` as emptied, and returns the `target` with all that it had, not yet saved, and
 * the `arrived` lines. Their seats go up by `seatOffset`.
 */
export function mergeOrders(tx, source, target, seatOffset) {
  const passed = (isOlderMove(tx) ? passAllAsShown : passLines)(tx, {
    source,
    target: withServiceRate({
      ...target,
      payments: [...target.payments, ...source.payments],
      serviceChargePct: mergedServicePct(source, target),
    }),
    lines: source.lines,
    seatFor: seatsAfter(seatOffset),
  });
  tx.save({
    ...passed.source,
    status: 'dropped',
    mergedInto: target.id,
    seatOffset: isOlderMove(tx) ? 0 : seatOffset,
    isSettling: false,
    payments: [],
  });
  return passed;
}

const seatsAt = order =>
  order.tableId ? Math.max(order.guestCount, ...seatsUsed(order.lines)) : 0;

/** How many guests the merged bill is for, and after how many of them the party sits down. */
function seating(tx, party, target) {
  const [first] = party;
  if (!first.tableId) {
    return {guestCount: target.guestCount, seatOffset: null};
  }
  const areSameGuests =
    first.tableId === target.tableId && (first.isFurther || target.isFurther);
  const seatOffset = areSameGuests ? 0 : seatsAt(target);
  const arriving = Math.max(
    guestsAt(billsOfParty(tx, party)),
    ...party.filter(order => !wasSplit(order)).map(seatsAt),
  );
  const guestCount = Math.max(seatOffset + arriving, target.guestCount);
  return {guestCount: Math.min(guestCount, LIMITS.guests), seatOffset};
}

/** The whole party joins another table. A split of theirs stays a split, at that table. */
export const mergeOrder = {
  schema: v.object({orderId: Id, intoOrderId: Id, ...PARTY_FIELDS}),
  reads: {intoOrderId: 'order'},
  fillsBill: true,
  apply(tx, {orderId, intoOrderId}) {
    const named = wholeOrder(tx, orderId);
    const into = orderToChange(tx, intoOrderId);
    if (named.id === into.id) {
      tx.refuse('sameOrder', orderingText.sameOrder);
    }
    const changesTables = into.tableId && into.tableId !== named.tableId;
    const party = changesTables
      ? partyOf(tx, named)
      : [tx.editableOrder(named.id)];
    allowMove(tx);
    const {guestCount, seatOffset} = seating(tx, party, into);
    const [splits, sources] = partition(party, wasSplit);
    let target = {
      ...into,
      guestCount,
      guestsUncounted:
        into.guestsUncounted && party.every(each => each.guestsUncounted),
      isFurther: into.isFurther && (changesTables || named.isFurther),
    };
    const moved = splits.flatMap(order =>
      reseated(
        linesToServe(tx, moveSplit(tx, order, {...into, isFurther: true})),
        seatsAfter(seatOffset),
      ),
    );
    for (const source of sources) {
      const admitted = withStaffAdmitted(tx, source);
      const merged = mergeOrders(tx, admitted, target, seatOffset);
      target = tx.save(merged.target);
      moved.push(...merged.arrived);
    }
    target = tx.save(checkDiscountLimit(tx, withServiceRate(target)));
    confirmOtherCharges(tx, sources, target);
    tellOfMove(tx, party[0], target, moved);
  },
};
