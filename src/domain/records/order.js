import differenceBy from 'lodash/differenceBy.js';
import mergeWith from 'lodash/mergeWith.js';
import unionBy from 'lodash/unionBy.js';
import * as v from 'valibot';
import {raiseAttention} from '../conflicts/attention.js';
import {followOnBill} from '../conflicts/followOn.js';
import {withOverpayments} from '../conflicts/keptPayments.js';
import {withLinesAdded} from '../orders/lines.js';
import {raiseSharedCount, sharedCountOf} from '../orders/numbering.js';
import {linesBeyond} from '../orders/origins.js';
import {relatedOrders} from '../orders/related.js';
import {StoredOrderSchema} from '../orders/schema.js';
import {
  familyIds,
  holdsMoney,
  isAmendable,
  isOpen,
  wasSplit,
} from '../orders/status.js';
import {canBeReported} from '../reports/days.js';
import {isSameData} from '../sameData.js';

const holdsAllOf = (bill, other) =>
  Object.entries(other.seen).every(([id, number]) => bill.seen[id] >= number);

const moneyOn = bill => [...bill.payments, ...bill.overpayments];

/** Each copy has changes that the other lacks. A settled one stands, and gains the other's extras. */
function joinCopies(tx, current, copy) {
  const [kept, other] =
    isAmendable(current) && !isAmendable(copy)
      ? [copy, current]
      : [current, copy];
  const places = [kept, ...relatedOrders(tx, kept)];
  const payments = differenceBy(moneyOn(other), places.flatMap(moneyOn), 'id');
  // The lines of a split bill only mirror those of its parts, which are joined in their turn.
  const isSameSplit =
    wasSplit(kept) && isSameData(kept.childOrderIds, other.childOrderIds);
  const lines = linesBeyond(
    isSameSplit ? [] : other.lines,
    places.flatMap(each => each.lines),
  );
  const seen = mergeWith({...current.seen}, copy.seen, (a = 0, b) =>
    Math.max(a, b),
  );
  const refunds = unionBy(kept.refunds, other.refunds, 'id');
  const joined = tx.put('order', {
    ...kept,
    refunds,
    discrepancies: unionBy(kept.discrepancies, other.discrepancies, 'id'),
    seen,
    restoredSeen: seen,
  });
  const saved = tx.save(
    withOverpayments(tx, joined, payments.filter(holdsMoney)),
  );
  if (lines.length > 0) {
    const bill = isAmendable(saved) ? saved : followOnBill(tx, saved);
    tx.save(withLinesAdded(tx, bill, lines));
  }
  raiseAttention(tx, 'restored', saved);
}

function restoreOrder(tx, {data: copy}) {
  raiseSharedCount(tx, sharedCountOf(copy.receiptNumber));
  const current = tx.get('order', copy.id);
  if (current && holdsAllOf(current, copy)) {
    return;
  }
  if (current && !holdsAllOf(copy, current)) {
    joinCopies(tx, current, copy);
  } else {
    tx.put('order', {...copy, restoredSeen: copy.seen});
  }
}

export const order = {
  schema: v.pipe(StoredOrderSchema, v.check(canBeReported)),
  isLive: isOpen,
  needs: data => familyIds(data).map(id => ['order', id]),
  ownRow: 'bill',
  countsAsWaiting: data => data.status !== 'dropped' && !wasSplit(data),
  restore: restoreOrder,
};
