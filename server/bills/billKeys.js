import differenceBy from 'lodash/differenceBy.js';
import {billFacts} from '../../src/domain/history/index.js';
import {insertRows} from '../database/chunks.js';

/*
 * The index of the history: a bill has a row under each key by which it is found,
 * and each key's rows lie in the order in which they are listed.
 */

export const filterKey = (name, value) => `${name}:${value}`;

/** Search keys hold typed text. As JSON they have no character that a database refuses. */
export const searchKey = key => JSON.stringify(key);

function rowsOf(outletId, order) {
  const facts = order && billFacts(order);
  if (!facts?.isListed) {
    return [];
  }
  const keys = [
    filterKey('status', facts.status),
    filterKey('table', facts.tableId),
    filterKey('waiter', facts.waiterId),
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

const identity = row => Object.values(row).join('\n');

const deleteRows = (db, rows) =>
  db
    .deleteFrom('bill_keys')
    .where(({or, and}) =>
      or(
        rows.map(({outlet_id, key, day, at, order_id}) =>
          and({outlet_id, key, day, at, order_id}),
        ),
      ),
    );

export async function updateBillKeys(db, outletId, orders) {
  const added = [];
  for (const {before, after} of orders) {
    const old = rowsOf(outletId, before);
    const current = rowsOf(outletId, after);
    const gone = differenceBy(old, current, identity);
    if (gone.length > 0) {
      await deleteRows(db, gone).execute();
    }
    added.push(...differenceBy(current, old, identity));
  }
  await insertRows(db, 'bill_keys', added);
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
