import groupBy from 'lodash/groupBy.js';
import sumBy from 'lodash/sumBy.js';
import {refundedCents} from '../payments/records.js';
import {figuresLess} from '../splits/figures.js';
import {quantityOf} from '../splits/quantity.js';
import {addUp, billedLines, roundedTo} from '../totals.js';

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

const refundedQty = (order, line) =>
  sumBy(
    order.refunds.flatMap(refund => refund.lines),
    ({lineId, qty}) => (lineId === line.id ? qty : 0),
  );

/** How many of a line can still be refunded. A share of an item counts as one, and goes last. */
export const refundableQty = (order, line) =>
  line.qty - refundedQty(order, line);

export function remainingQuantity(order, line) {
  const {num, den} = quantityOf(line);
  return {num: Math.max(0, num - refundedQty(order, line) * den), den};
}
