import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import {billTime, matchesBillFilter} from './filter.js';

const isAfter = (order, other) =>
  order.day === other.day
    ? billTime(order) > billTime(other)
    : order.day > other.day;

/**
 * One list, newest first, from the device's disk (`onDisk`), the server's pages (`fetched`)
 * and memory (`live`), each more current than the one before. While the server `hasMore`,
 * the list ends where its pages do, so that it has no gap.
 */
export function listBills({onDisk, fetched, live, hasMore}, filter) {
  const edge = hasMore && fetched[fetched.length - 1];
  const bills = Object.values(
    keyBy([...onDisk, ...fetched, ...live], 'id'),
  ).filter(
    order =>
      matchesBillFilter(order, filter) && !(edge && isAfter(edge, order)),
  );
  return orderBy(bills, ['day', billTime, 'id'], ['desc', 'desc', 'desc']);
}
