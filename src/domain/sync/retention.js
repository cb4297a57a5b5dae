import {billsWithListedMoney} from '../conflicts/attention.js';
import {familyIds} from '../orders/status.js';

const RECENT_BILLS = 40;

/**
 * The bills that can leave a device's memory for its disk: settled with their whole split,
 * synced, with no listed money, and not among the latest.
 * `recentIds` is every bill in memory, the latest last.
 */
export function billsToShelve(replica, recentIds, cursor) {
  const asRecord = id => replica.confirmed.get(`order/${id}`);
  const needed = new Set([
    ...recentIds.filter(id => !replica.openIds.has(id)).slice(-RECENT_BILLS),
    ...replica.openIds,
    ...billsWithListedMoney(replica.list('attention')),
    // Ahead of the cursor, an older copy may still arrive and has to be recognised.
    ...recentIds.filter(
      id => asRecord(id).seq > cursor || replica.isWaiting(asRecord(id)),
    ),
  ]);
  needed.forEach(id => {
    const order = replica.get('order', id);
    (order ? familyIds(order) : []).forEach(other => needed.add(other));
  });
  return recentIds.filter(id => !needed.has(id)).map(asRecord);
}
