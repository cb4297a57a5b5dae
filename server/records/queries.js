import {sql} from 'kysely';
import {familyIds} from '../../src/domain/orders/status.js';
import {lookUp} from '../database/lookUp.js';

/** Rows are `{kind, id, seq, json}`: most are sent on without ever being parsed. */
export const selectRecords = (db, outletId) =>
  db
    .selectFrom('records')
    .select(['kind', 'id', 'seq', 'data as json'])
    .where('outlet_id', '=', outletId);

/** Everything but history. The 1 is a literal, or the partial index would not be used. */
export const selectLive = (db, outletId) =>
  selectRecords(db, outletId).where('live', '=', sql.lit(1));

export async function liveData(db, outletId, kind) {
  const rows = await selectLive(db, outletId)
    .where('kind', '=', kind)
    .execute();
  return rows.map(({json}) => JSON.parse(json));
}

/** The query for the records among these `[kind, id]` pairs, if there are any. */
export const selectByKeys = (db, outletId, keys) =>
  lookUp(
    db,
    {
      table: 'records',
      outletId,
      keyColumns: ['kind', 'id'],
      columns: {seq: 'seq', json: 'data'},
    },
    keys,
  );

export const isOrder = ({kind}) => kind === 'order';

export async function orderRows(db, outletId, ids) {
  const keys = ids.map(id => ['order', id]);
  return (await selectByKeys(db, outletId, keys)?.execute()) ?? [];
}

/** Adds the parents, children and siblings of the orders among `rows`, however deep. */
export async function withFamilies(db, outletId, rows) {
  let all = rows;
  let newest = rows.filter(isOrder);
  const seen = new Set(newest.map(({id}) => id));
  while (newest.length > 0) {
    const related = newest.flatMap(({json}) => familyIds(JSON.parse(json)));
    const unseen = [...new Set(related)].filter(id => !seen.has(id));
    unseen.forEach(id => seen.add(id));
    newest = await orderRows(db, outletId, unseen);
    all = all.concat(newest);
  }
  return all;
}

/** Runs several reads against one moment of the database. */
export const readConsistently = (db, read) =>
  db.transaction().setIsolationLevel('repeatable read').execute(read);
