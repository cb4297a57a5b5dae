import keyBy from 'lodash/keyBy.js';
import * as v from 'valibot';
import {LIMITS} from '../../limits.js';
import {withServiceRate} from '../../orders/charges.js';
import {withoutLines} from '../../orders/lines.js';
import {discountOn, priceOrder} from '../../pricing.js';
import {linesFor, withArrivals, withDepartures} from './arrivals.js';

// A move that release 1.0 made may still wait in a device's queue, with payments behind it that
// were taken on its figures. So it is replayed as that device showed it.

export const MOVE_FIELDS = {keepsSum: v.optional(v.boolean())};

/** A move of release 1.0 has `place`, as any device's does, but no `keepsSum`. */
export const isOlderMove = tx =>
  !tx.decide('keepsSum', () => tx.isFresh || !tx.change.place);

/** As `passLines`, but seats and bill discounts stay as they are. */
export function passLinesAsShown(tx, {source, target, lines}) {
  const arrived = linesFor(tx, source, target, lines);
  return {
    source: withDepartures(withoutLines(source, lines), target),
    target: withArrivals(tx, target, source, arrived),
    arrived,
  };
}

function withDiscountOnLines(order) {
  if (!order.discount) {
    return order;
  }
  const figures = keyBy(priceOrder(order).lines, 'id');
  const lines = order.lines.map(line => {
    const {grossCents = 0, discountCents = 0} = figures[line.id] ?? {};
    const discount = {...order.discount, type: 'amount', value: discountCents};
    return discountCents === discountOn(grossCents, line.discount)
      ? line
      : {...line, discount};
  });
  return {...order, lines, discount: null};
}

/** As `passLines` for a merge, which made amounts of both bills' discounts and added all guests. */
export function passAllAsShown(tx, {source, target}) {
  const emptied = withDiscountOnLines(source);
  const guests = tx.order(target.id).guestCount + source.guestCount;
  return passLinesAsShown(tx, {
    source: emptied,
    target: withServiceRate({
      ...withDiscountOnLines(target),
      guestCount: Math.min(guests, LIMITS.guests),
    }),
    lines: emptied.lines,
  });
}
