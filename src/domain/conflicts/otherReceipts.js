import union from 'lodash/union.js';
import {holderOf, wasMadeOnDevice} from './holder.js';

/** A device printed this number, so a guest may bring it back, though it closed no bill. */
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
