import {quantityOf, sumOfQuantities} from '../splits/quantity.js';
import {sharedQtyOf} from '../splits/shares.js';
import {billedLines} from '../totals.js';
import {rootOf} from './family.js';

const dishesIn = lines => {
  const {num, den} = sumOfQuantities(lines.map(quantityOf));
  return Math.ceil(num / den);
};

/**
 * Lines being added to or taken off a bill, as whole dishes for the kitchen and the stock. A share
 * counts as a dish only if no other bill of the split has the rest of it.
 */
export function wholeDishes(tx, bill, lines) {
  return lines.flatMap(line => {
    if (!line.share) {
      return line;
    }
    const root = rootOf(bill, id => tx.get('order', id));
    const others = billedLines(root).filter(
      ({originId}) => originId === line.originId,
    );
    const qty = dishesIn([...others, line]) - dishesIn(others);
    return qty > 0 ? {...line, qty, share: null} : [];
  });
}

/** The lines that no other bill of a split has a share in. */
export const ownLines = bill =>
  billedLines(bill).filter(line => !sharedQtyOf(bill, line));
