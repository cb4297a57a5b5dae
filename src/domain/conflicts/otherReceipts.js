import union from 'lodash/union.js';
import {holderOf, wasMadeOnDevice} from './holder.js';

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
