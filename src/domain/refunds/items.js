import sumBy from 'lodash/sumBy.js';
import {figuresLess, noFigures, shareLine} from '../splits/figures.js';
import {quantityFields, quantityOf} from '../splits/quantity.js';

export const qtyIn = (items, line) =>
  sumBy(items, ({lineId, qty}) => (lineId === line.id ? qty : 0));

/** Takes `qty` from what is `left` of a line: `{figures, num}`, counted in the line's fractions. */
function take(line, left, qty) {
  const num = Math.min(left.num, qty * quantityOf(line).den);
  if (num === 0) {
    return {figures: noFigures(left.figures), num};
  }
  return num === left.num
    ? left
    : {figures: shareLine(line, left.figures, [num, left.num - num])[0], num};
}

/**
 * What the guest paid for `qty` more of a line, and the item as a refund lists it. Refunds by
 * amount belong to no item, so they play no part in it.
 */
export function paidFor(order, line, billed, qty) {
  const left = order.refunds.reduce(
    (before, refund) => {
      const taken = take(line, before, qtyIn(refund.lines, line));
      return {
        figures: figuresLess(before.figures, taken.figures),
        num: before.num - taken.num,
      };
    },
    {figures: billed, num: quantityOf(line).num},
  );
  const {figures, num} = take(line, left, qty);
  const item = qty > 0 && {
    lineId: line.id,
    ...quantityFields({num, den: quantityOf(line).den}),
    grossCents: figures.grossCents,
  };
  return {figures, item};
}
