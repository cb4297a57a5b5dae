import {tallyAfter} from '../conflicts/crossedChanges.js';
import {moneyMoved} from '../conflicts/discrepancies.js';
import {rootOf} from '../orders/family.js';
import {isAmendable, isOpen} from '../orders/status.js';
import {withAllotment} from '../splits/allotment.js';

/** What a new change carries in case its bill has moved on by its arrival. See `ChangeSchema`. */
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
