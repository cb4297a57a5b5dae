import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import {refundedCents} from '../payments/records.js';
import {figuresLess} from '../splits/figures.js';
import {addUp, billedLines, roundedTo} from '../totals.js';
import {qtyIn} from './items.js';

export const refundableCents = order =>
  order.totals.totalCents - refundedCents(order);

/** The bill's figures less those that its refunds took back. */
export function remainingTotals(order) {
  const taken = groupBy(
    order.refunds.flatMap(refund => refund.totals.lines),
    'id',
  );
  const figures = order.totals.lines.map(line =>
    (taken[line.id] ?? []).reduce(figuresLess, line),
  );
  return roundedTo(addUp(billedLines(order), figures), refundableCents(order));
}

/** How many of a line can still be refunded. A share of an item counts as one, and goes last. */
export const refundableQty = (order, line) =>
  line.qty - sumBy(order.refunds, refund => qtyIn(refund.lines, line));
