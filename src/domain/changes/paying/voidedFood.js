import sumBy from 'lodash/sumBy.js';
import {reportSurplus} from '../../conflicts/kitchenTickets.js';
import {ownLines} from '../../orders/dishes.js';
import {payableBillsOf, rootOf} from '../../orders/family.js';
import {isSent} from '../../orders/lines.js';
import {linesBeyond} from '../../orders/origins.js';
import {wholeUnits} from '../../splits/quantity.js';
import {sharedQtyOf} from '../../splits/shares.js';
import {billedLines} from '../../totals.js';
import {withdrawLines} from '../ordering/removeLine.js';

const refundedUnits = (bill, {id}) =>
  sumBy(
    bill.refunds.flatMap(refund => refund.lines),
    item => (item.lineId === id ? wholeUnits(item) : 0),
  );

/** What a part's own void or refunds have withdrawn already. */
const dealtWith = bill =>
  billedLines(bill).map(line =>
    sharedQtyOf(bill, line) ? {...line, qty: refundedUnits(bill, line)} : line,
  );

/** The kitchen and the stock count whole dishes, never shares. */
const asDishes = lines => lines.map(line => ({...line, share: null}));

const less = (lines, unitsOf) =>
  asDishes(lines)
    .map(line => ({...line, qty: line.qty - unitsOf(line)}))
    .filter(line => line.qty > 0);

/**
 * Withdraws the food of a bill that was just voided, except what a refund already took back. Dishes
 * that a split's parts share are withdrawn with the last part.
 */
export function withdrawFood(tx, bill) {
  withdrawLines(
    tx,
    bill,
    less(ownLines(bill), line => refundedUnits(bill, line)),
  );

  const getOrder = id => tx.get('order', id);
  const root = rootOf(bill, getOrder);
  const isLast = root !== bill && root.status === 'voided';
  const seemedLast = tx.decide('isLastPart', () => isLast);
  if (isLast) {
    const parts = payableBillsOf(root, getOrder);
    const shared = linesBeyond(
      asDishes(billedLines(root)),
      parts.flatMap(dealtWith),
    );
    withdrawLines(tx, root, shared);
    // Its device still saw another part open, so it printed no ticket for these.
    if (!seemedLast) {
      reportSurplus(tx, root, shared.filter(isSent));
    }
  }
}
