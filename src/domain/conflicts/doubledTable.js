import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import {mergeOrders} from '../changes/ordering/index.js';
import {Transaction} from '../changes/transaction.js';
import {withServiceRate} from '../charges.js';
import {hasPayments, isEditable} from '../orders/status.js';

const tookFreeTable = order =>
  isEditable(order) && !hasPayments(order) && !order.isFurther;

/** Both waiters served the same party, so it is counted once and keeps what either granted it. */
const asOneParty = (kept, other) => ({
  guestCount: Math.max(kept.guestCount, other.guestCount),
  taxExempt: kept.taxExempt ?? other.taxExempt,
  ...(other.serviceWaived &&
    pick(other, ['serviceWaived', 'serviceChargePct'])),
});

/** Makes one order of those that several devices each opened at what they saw as a free table. */
export function joinDoubledOrders(source, tableId, at) {
  const [first, ...others] = sortBy(
    source.openOrdersAt(tableId).filter(tookFreeTable),
    'id',
  );
  const change = {
    id: `join.${at}`,
    at,
    payload: {},
    deviceId: 'server',
    number: at,
  };
  const tx = new Transaction(source, change);
  for (const other of others) {
    const kept = tx.order(first.id);
    tx.save(
      withServiceRate({
        ...mergeOrders(tx, other, kept),
        ...asOneParty(kept, other),
      }),
    );
  }
  return tx.outcome();
}
