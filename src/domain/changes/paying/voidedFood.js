import sumBy from 'lodash/sumBy.js';
import {reportSurplus} from '../../conflicts/kitchenTickets.js';
import {isSent} from '../../orders/lines.js';
import {payableBillsOf, rootOf} from '../../splits/family.js';
import {wholeUnits} from '../../splits/quantity.js';
import {billedLines} from '../../totals.js';
import {withdrawLines} from '../ordering/index.js';

/** The lines that no other bill of a split has a share in. */
const ownLines = bill =>
  !bill.parentOrderId || bill.splitMode === 'by item'
    ? billedLines(bill).filter(line => !line.share)
    : [];

const refundedUnits = (bill, {id}) =>
  sumBy(
    bill.refunds.flatMap(refund => refund.lines),
    item => (item.lineId === id ? wholeUnits(item) : 0),
  );

const unitsDealtWith = (bill, line) =>
  ownLines(bill).find(({id}) => id === line.id)?.qty ??
  refundedUnits(bill, line);

const less = (lines, unitsOf) =>
  lines
    .map(line => ({...line, qty: line.qty - unitsOf(line)}))
    .filter(line => line.qty > 0);

/**
 * Withdraws the food of a bill that was just voided, but for what a refund already took back.
 * What the bills of a split share goes with the last of them.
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
  const seemedLast = tx.pin('isLastPart', () => isLast);
  if (isLast) {
    const parts = payableBillsOf(root, getOrder);
    const shared = less(billedLines(root), line =>
      sumBy(parts, part => unitsDealtWith(part, line)),
    );
    withdrawLines(tx, root, shared);
    // Its device still saw another part open, so it printed no ticket for these.
    if (!seemedLast) {
      reportSurplus(tx, root, shared.filter(isSent));
    }
  }
}
