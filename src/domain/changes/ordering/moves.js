import union from 'lodash/union.js';
import * as v from 'valibot';
import {chargesText} from '../../../localization/charges.js';
import {orderingText} from '../../../localization/ordering.js';
import {
  checkDiscountLimit,
  withDiscountOnLines,
  withServiceRate,
} from '../../charges.js';
import {Id, LIMITS, Qty} from '../../limits.js';
import {isSent, withLinesAdded} from '../../orders/lines.js';
import {listOfLines} from '../../orders/lineSchema.js';
import {orderName} from '../../orders/names.js';
import {hasPayments, isEditable} from '../../orders/status.js';
import {isBilled} from '../../totals.js';
import {lineOn, orderToChange, withStaffAdmitted} from './guards.js';
import {taxedFor} from './lineParts.js';
import {billsAt, newOrder, placeOf} from './place.js';
import {findUnits, Units, unitsOfLine} from './units.js';

const allowMove = tx => tx.allow('staff.moveTables', orderingText.moveTitle);

/** Between dine-in and takeaway, taxes are worked out again unless money has been taken. */
const linesFor = (tx, from, to, lines) =>
  from.type === to.type || hasPayments(from)
    ? lines
    : lines.map(line => taxedFor(tx, to, line));

const nameOf = (tx, order) =>
  orderName(order, tx.setting('order.takeawayLabel'));

/** An exemption or a waiver is the whole bill's, so items that change bills can gain or lose it. */
function checkConcessions(tx, source, target) {
  const differences = ['taxExempt', 'serviceWaived']
    .filter(field => Boolean(source[field]) !== Boolean(target[field]))
    .map(field =>
      chargesText.onlyOn[field](nameOf(tx, source[field] ? source : target)),
    );
  if (differences.length > 0) {
    tx.confirm(
      'otherCharges',
      chargesText.otherCharges(nameOf(tx, target), differences),
    );
  }
  if (tx.isFresh && target.taxExempt && !source.taxExempt) {
    tx.requireManager(chargesText.joinExempt);
  }
}

function tellKitchen(tx, from, order, movedLines) {
  const lines = movedLines.filter(isSent);
  const isSameTable = from.tableId && from.tableId === order.tableId;
  if (lines.length > 0 && !isSameTable) {
    const fromLabel = nameOf(tx, from);
    tx.emit({type: 'kitchen.moved', order, lines, fromLabel});
  }
}

// Both ends remember a move, so that a late change can follow its line.
const withArrivals = (tx, target, source, lines) => ({
  ...withLinesAdded(tx, target, linesFor(tx, source, target, lines)),
  movedFrom: union(target.movedFrom, source.movedFrom, [source.id]),
});

const withDepartures = (source, target, lines) => ({
  ...source,
  lines: source.lines.filter(line => !lines.includes(line)),
  movedTo: union(source.movedTo, [target.id]),
});

export const moveOrder = {
  schema: v.object({
    orderId: Id,
    tableId: v.nullable(Id),
    isFurther: v.optional(v.boolean()),
  }),
  apply(tx, {orderId, tableId}) {
    const order = orderToChange(tx, orderId);
    if (order.tableId === tableId) {
      return;
    }
    allowMove(tx);
    const place = placeOf(tx, tableId, order.guestCount);
    const lines = linesFor(tx, order, place, order.lines);
    const moved = tx.save(withServiceRate({...order, ...place, lines}));
    tellKitchen(tx, order, moved, lines);
  },
};

/** A payment fixes a bill's service rate, which a merge with a smaller party must not lower. */
const mergedServicePct = (source, target) =>
  hasPayments(source) && !hasPayments(target) && !target.serviceWaived
    ? Math.max(source.serviceChargePct, target.serviceChargePct)
    : target.serviceChargePct;

/** Saves `source` as emptied, and returns `target` with all that it had, not yet saved. */
export function mergeOrders(tx, source, target) {
  const {lines} = withDiscountOnLines(source);
  tx.save({
    ...withDepartures(source, target, source.lines),
    status: 'dropped',
    mergedInto: target.id,
    isSettling: false,
    payments: [],
  });
  return withServiceRate({
    ...withArrivals(tx, withDiscountOnLines(target), source, lines),
    guestCount: Math.min(target.guestCount + source.guestCount, LIMITS.guests),
    payments: [...target.payments, ...source.payments],
    serviceChargePct: mergedServicePct(source, target),
  });
}

export const mergeOrder = {
  schema: v.object({orderId: Id, intoOrderId: Id}),
  apply(tx, {orderId, intoOrderId}) {
    const source = orderToChange(tx, orderId);
    const target = orderToChange(tx, intoOrderId);
    if (source.id === target.id) {
      tx.refuse('sameOrder', orderingText.sameOrder);
    }
    allowMove(tx);
    checkConcessions(tx, source, target);
    const merged = tx.save(
      checkDiscountLimit(tx, mergeOrders(tx, source, target)),
    );
    tellKitchen(tx, source, merged, source.lines);
  },
};

/** The table's open order, or a new one if it has none that can still take lines. */
function receivingOrder(tx, source, tableId) {
  const newId = tx.derivedId('order');
  const id = tx.pin('intoOrderId', () => {
    const isOther = order => isEditable(order) && order.id !== source.id;
    const bills = billsAt(tx, tableId);
    return bills.find(isOther)?.id ?? newId;
  });
  const existing = id !== newId && tx.heirOf(id);
  return existing && isEditable(existing)
    ? withStaffAdmitted(tx, existing)
    : newOrder(tx, newId, tableId, 1);
}

export const moveLines = {
  schema: v.object({
    orderId: Id,
    tableId: Id,
    lines: v.pipe(
      listOfLines(v.object({lineId: Id, qty: Qty})),
      v.nonEmpty(orderingText.nothingToMove),
    ),
    units: v.optional(listOfLines(Units)),
    intoOrderId: v.optional(Id),
    isFurther: v.optional(v.boolean()),
  }),
  apply(tx, {orderId, tableId, lines: chosen}) {
    const named = orderToChange(tx, orderId);
    const units = tx.pin('units', () =>
      chosen.map(({lineId, qty}) =>
        unitsOfLine(tx, lineOn(tx, named, lineId), qty),
      ),
    );
    allowMove(tx);
    let target = receivingOrder(tx, named, tableId);
    checkConcessions(tx, named, target);
    const found = findUnits(tx, named, units, isBilled);
    for (const {order, lines} of found.filter(
      each => each.order.id !== target.id,
    )) {
      tx.save(checkDiscountLimit(tx, withDepartures(order, target, lines)));
      target = tx.save(
        checkDiscountLimit(tx, withArrivals(tx, target, order, lines)),
      );
      tellKitchen(tx, order, target, lines);
    }
  },
};
