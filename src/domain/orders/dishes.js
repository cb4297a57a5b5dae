import groupBy from 'lodash/groupBy.js';
import {quantityOf, sumOfQuantities} from '../splits/quantity.js';
import {sharedQtyOf} from '../splits/shares.js';
import {billedLines} from '../totals.js';
import {payableBillsOf, rootOf} from './family.js';
import {isSent, isSharedDish, isUnsent} from './lines.js';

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

export const isUnsentShare = line => isUnsent(line) && isSharedDish(line);

/** The unsent dishes that the bills of a split share, each as one whole line. */
export function unsentSharedDishes(bills) {
  const shares = bills.flatMap(({lines}) => lines.filter(isUnsentShare));
  return Object.values(groupBy(shares, 'originId')).map(same => ({
    ...same[0],
    qty: dishesIn(same),
    share: null,
  }));
}

/** A split bill as Send and Fire see it: its parts send their own dishes, and it the shared ones. */
export const asSender = (root, getOrder) => ({
  ...root,
  lines: [
    ...root.lines.filter(isSent),
    ...unsentSharedDishes(payableBillsOf(root, getOrder)),
  ],
});
