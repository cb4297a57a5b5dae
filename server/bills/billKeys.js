import differenceBy from 'lodash/differenceBy.js';
import pick from 'lodash/pick.js';
import {billFacts} from '../../src/domain/history/index.js';
import {insertsOf} from '../database/chunks.js';
import {replacing} from '../database/replacing.js';

/*
 * The index of the history: a bill has a row under each key by which it is found,
 * and each key's rows lie in the order in which they are listed.
 */

export const filterKey = (name, value) => `${name}:${value}`;

/** Search keys hold typed text. As JSON they have no character that a database refuses. */
export const searchKey = key => JSON.stringify(key);

function rowsOf(outletId, order) {
  if (!order) {
    return [];
  }
  const facts = billFacts(order);
  const filterKeys = [
    filterKey('status', facts.status),
    filterKey('table', facts.tableId),
    filterKey('waiter', facts.waiterId),
  ];
  const keys = [
    ...(facts.isListed ? filterKeys : []),
    ...facts.searchKeys.map(searchKey),
  ];
  return keys.map(key => ({
    outlet_id: outletId,
    key,
    day: facts.day,
    at: facts.at,
    order_id: order.id,
    status: facts.status,
    table_id: facts.tableId,
    waiter_id: facts.waiterId,
  }));
}

const PRIMARY_KEY = ['outlet_id', 'key', 'day', 'at', 'order_id'];

const primaryKeyOf = row => pick(row, PRIMARY_KEY);
const contentOf = row => Object.values(row).join('\n');
const placeOf = row => contentOf(primaryKeyOf(row));

const deleteRows = (db, rows) =>
  db
    .deleteFrom('bill_keys')
    .where(({or, and}) => or(rows.map(row => and(primaryKeyOf(row)))));

/** The statements that bring the index up to date with `orders`, each `{before, after}`. */
export function billKeyWrites(db, outletId, orders) {
  const deletions = [];
  const changed = [];
  for (const {before, after} of orders) {
    const old = rowsOf(outletId, before);
    const current = rowsOf(outletId, after);
    if (old.length === 0) {
      changed.push(...current);
      continue;
    }
    const gone = differenceBy(old, current, placeOf);
    if (gone.length > 0) {
      deletions.push(deleteRows(db, gone));
    }
    changed.push(...differenceBy(current, old, contentOf));
  }
  return [
    ...deletions,
    ...insertsOf(
      db,
      'bill_keys',
      changed,
      replacing(PRIMARY_KEY, ['status', 'table_id', 'waiter_id']),
    ),
  ];
}

export async function hasBills(db, outletId) {
  const row = await db
    .selectFrom('bill_keys')
    .select('order_id')
    .where('outlet_id', '=', outletId)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
