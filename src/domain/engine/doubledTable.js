import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import {mergeOrders} from '../changes/ordering/mergeOrder.js';
import {itemsOf, raiseAttention} from '../conflicts/attention.js';
import {fitTogether} from '../orders/room.js';
import {hasPayments, isEditable} from '../orders/status.js';
import {billedLines} from '../totals.js';
import {Transaction} from './transaction.js';

const tookFreeTable = order =>
  isEditable(order) && !hasPayments(order) && !order.isFurther;

// An order with a percentage off is the one to keep, so that later items still get it.
const hasNoPercent = order => order.discount?.type !== 'pct';

/** Both waiters served the same party, so it is counted once and keeps what either granted it. */
const asOneParty = (kept, other) => ({
  guestCount: Math.max(kept.guestCount, other.guestCount),
  taxExempt: kept.taxExempt ?? other.taxExempt,
  ...(other.serviceWaived &&
    pick(other, ['serviceWaived', 'serviceChargePct'])),
});

/** If both have items, a manager checks: they may be the same items twice, or two parties. */
function reportJoin(tx, kept, other) {
  if ([kept, other].every(order => billedLines(order).length > 0)) {
    raiseAttention(tx, 'crossed', kept, {
      id: `joined:${other.id}`,
      what: 'orders',
      items: itemsOf(billedLines(other)),
    });
  }
}

/** Makes one order of those that several devices each opened at what they saw as a free table. */
export function joinDoubledOrders(source, tableId, at, onlyIds) {
  const [first, ...others] = sortBy(
    source
      .openOrdersAt(tableId)
      .filter(tookFreeTable)
      .filter(({id}) => onlyIds?.includes(id) ?? true),
    [hasNoPercent, 'id'],
  );
  const made = {id: `join.${at}`, at, deviceId: 'server', number: at};
  const tx = new Transaction(source, {...made, payload: {}});
  for (const other of others) {
    const kept = tx.order(first.id);
    if (!fitTogether(kept, other)) {
      continue;
    }
    reportJoin(tx, kept, other);
    const party = {...kept, ...asOneParty(kept, other)};
    tx.save(mergeOrders(tx, other, party, 0).target);
  }
  return tx.outcome();
}
