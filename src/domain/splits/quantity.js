import sum from 'lodash/sum.js';
import {share} from '../money.js';

// Quantities are exact fractions, so that the shares of an item count as one
// item. Splits within splits stop refining here, which keeps them below 2^53.
const FINEST_DENOMINATOR = 1e11;

export const commonDivisor = (a, b) => (b === 0 ? a : commonDivisor(b, a % b));

export const quantityOf = line => line.share ?? {num: line.qty, den: 1};

/** The items that a line holds entirely, leaving out a share of one. */
export function wholeUnits(line) {
  const {num, den} = quantityOf(line);
  return Math.floor(num / den);
}

/** A line's `qty` and `share`. In `qty`, a share of an item counts as one. */
export function quantityFields({num, den}) {
  if (num > 0 && num % den === 0) {
    return {qty: num / den, share: null};
  }
  const divisor = commonDivisor(num, den);
  return {
    qty: Math.floor(num / den) + 1,
    share: {num: num / divisor, den: den / divisor},
  };
}

/** A part of a line. One that is a share has the `sharedQty` of items that it is a share of. */
export function partOfLine(line, quantity, sharedQty) {
  const fields = quantityFields(quantity);
  // A spread is three times slower, and this runs for every line of every part.
  return Object.assign({}, line, fields, {
    sharedQty: line.sharedQty ?? sharedQty ?? (fields.share && fields.qty),
  });
}

export const sumOfQuantities = quantities =>
  quantities.reduce(
    (all, each) => {
      const den = (all.den / commonDivisor(all.den, each.den)) * each.den;
      const num = all.num * (den / all.den) + each.num * (den / each.den);
      return {num, den};
    },
    {num: 0, den: 1},
  );

/** The factor that lets a fraction be cut into so many parts, up to the finest denominator. */
export const refinement = (den, parts) =>
  Math.min(parts, Math.floor(FINEST_DENOMINATOR / den));

export function shareQuantity({num, den}, weights) {
  const factor = refinement(den, sum(weights) / weights.reduce(commonDivisor));
  return share(num * factor, weights).map(part => ({
    num: part,
    den: den * factor,
  }));
}
