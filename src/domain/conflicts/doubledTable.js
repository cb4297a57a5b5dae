import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import {mergeOrders} from '../changes/ordering/index.js';
import {Transaction} from '../changes/transaction.js';
import {hasPayments, isEditable} from '../orders/status.js';

const tookFreeTable = order =>
  isEditable(order) && !hasPayments(order) && !order.isFurther;

// A percentage goes on for what is ordered later only on the order that stays.
const hasNoPercent = order => order.discount?.type !== 'pct';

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
    [hasNoPercent, 'id'],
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
    const party = {...kept, ...asOneParty(kept, other)};
    tx.save(mergeOrders(tx, other, party, 0).target);
  }
  return tx.outcome();
}
