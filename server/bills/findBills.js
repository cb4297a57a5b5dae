import {sql} from 'kysely';
import orderBy from 'lodash/orderBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {BILL_STATUSES, keysOfSearch} from '../../src/domain/history/index.js';
import {firstPortion, readHeads, rowsOfHeads} from '../records/portions.js';
import {readConsistently} from '../records/queries.js';
import {filterKey, searchKey} from './billKeys.js';

/** The keys to read: those of the part of the filter that the fewest bills should match. */
function narrowestKeys(filter) {
  const {status, tableId, waiterId} = filter;
  const searched = keysOfSearch(filter);
  if (searched.length > 0) {
    return searched.map(searchKey);
  }
  const isRareStatus = status && status !== 'paid';
  if (tableId && !isRareStatus) {
    return [filterKey('table', tableId)];
  }
  if (waiterId && !isRareStatus) {
    return [filterKey('waiter', waiterId)];
  }
  const statuses = status ? [status] : BILL_STATUSES;
  return statuses.map(each => filterKey('status', each));
}

function placesUnder(db, outletId, key, {before, limit, ...filter}) {
  const conditions = [
    ['outlet_id', '=', outletId],
    ['key', '=', key],
    ['day', '>=', filter.from],
    ['day', '<=', filter.to],
    ['status', '=', filter.status],
    ['table_id', '=', filter.tableId],
    ['waiter_id', '=', filter.waiterId],
    [sql`(day, at, order_id)`, '<', before && sql`(${sql.join(before)})`],
  ].filter(([, , value]) => value !== undefined);
  return db
    .selectFrom('bill_keys')
    .select(['day', 'at', 'order_id as id'])
    .where(is => is.and(conditions.map(condition => is(...condition))))
    .orderBy('day', 'desc')
    .orderBy('at', 'desc')
    .orderBy('order_id', 'desc')
    .limit(limit + 1)
    .execute();
}

/** A page of the history, newest first, and short if its bills are long. `next` is the `before` of the page after it. */
export const findBills = (database, outletId, query) =>
  readConsistently(database, async db => {
    const found = [];
    for (const key of narrowestKeys(query)) {
      found.push(...(await placesUnder(db, outletId, key, query)));
    }
    const places = orderBy(uniqBy(found, 'id'), ['day', 'at', 'id']).reverse();
    const keys = places.slice(0, query.limit).map(({id}) => ['order', id]);
    const heads = firstPortion(await readHeads(db, outletId, keys));
    const page = places.slice(0, heads.length);
    const last = page.at(-1);
    return {
      rows: await rowsOfHeads(db, outletId, heads),
      next:
        places.length > page.length
          ? `${last.day},${last.at},${last.id}`
          : null,
    };
  });
