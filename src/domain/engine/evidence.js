import {tallyAfter} from '../conflicts/crossedChanges.js';
import {moneyMoved} from '../conflicts/moneyMoved.js';
import {rootOf} from '../orders/family.js';
import {isAmendable, isOpen} from '../orders/status.js';
import {withAllotment} from '../splits/allotment.js';

/**
 * What a change that was just made must carry, in case its bill has moved on by the time that
 * it arrives: where the bill stood, the money that went back, a tally of what it left and, if it
 * settles it, the bill as this device held it.
 */
export function evidenceOf(tx) {
  const {orderId} = tx.change.payload;
  const before = orderId && tx.source.get('order', orderId);
  const moved = moneyMoved(tx);
  if (!before) {
    return moved && {moved};
  }
  const tally = tallyAfter(tx);
  const after = tx.order(orderId);
  const {tableId, tableLabel, payments} = before;
  const rootId = rootOf(before, id => tx.get('order', id)).id;
  const settles =
    isOpen(before) && !isOpen(after) && after.status !== 'dropped';
  return {
    place: {tableId, tableLabel, ...(rootId !== orderId && {rootId})},
    ...(moved && {moved}),
    ...(tally !== undefined && {tally}),
    ...(settles && {paymentIds: payments.map(({id}) => id)}),
    ...(settles &&
      isAmendable(before) && {
        bill: {...withAllotment(before), totals: null, payments: []},
      }),
  };
}
