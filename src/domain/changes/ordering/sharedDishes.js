import {isUnsentShare, unsentSharedDishes} from '../../orders/dishes.js';
import {payableBillsOf} from '../../orders/family.js';
import {withLinesChanged} from '../../orders/lines.js';

/** Sets `fields` on every share of the unsent dishes that `isMeant` picks. Returns those dishes. */
export function markShares(tx, root, isMeant, fields) {
  const getOrder = id => tx.get('order', id);
  const dishes = unsentSharedDishes(payableBillsOf(root, getOrder)).filter(
    isMeant,
  );
  const isOfDish = line =>
    isUnsentShare(line) &&
    dishes.some(({originId}) => originId === line.originId);
  for (const bill of payableBillsOf(root, getOrder)) {
    const shares = bill.lines.filter(isOfDish);
    if (shares.length > 0) {
      tx.save(withLinesChanged(bill, shares, fields));
    }
  }
  return dishes.map(dish => ({...dish, ...fields}));
}
