import union from 'lodash/union.js';
import {
  nextSharedReceiptNumber,
  raiseSharedCount,
  sharedCountOf,
} from '../orders/numbering.js';
import {raiseAttention} from './attention.js';
import {holderOf, wasMadeOnDevice} from './holder.js';

/** The number that closes a bill: the one `given`, unless there is none or another bill has it. */
export function receiptNumberFor(tx, order, given) {
  if (given && !tx.change.isNumberTaken) {
    const count = sharedCountOf(given);
    if (count > 0) {
      raiseSharedCount(tx, count);
    }
    return given;
  }
  const receiptNumber = nextSharedReceiptNumber(tx);
  if (given) {
    raiseAttention(tx, 'renumbered', {...order, receiptNumber}, {given});
  }
  return receiptNumber;
}

/** Keeps a receipt number that closed no bill here: it was printed, so a guest may bring it back. */
export function keepReceiptNumber(tx) {
  const {receiptNumber, payload} = tx.change;
  if (!receiptNumber || !wasMadeOnDevice(tx)) {
    return;
  }
  const order =
    (payload.billId && tx.get('order', payload.billId)) || holderOf(tx);
  const isUsed = each => each.receiptNumber === receiptNumber;
  if (order && ![order, ...tx.writes.map(({data}) => data)].some(isUsed)) {
    tx.save({
      ...order,
      otherReceiptNumbers: union(order.otherReceiptNumbers, [receiptNumber]),
    });
  }
}
