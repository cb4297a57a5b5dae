import {sql} from 'kysely';
import {keyOf, kindOf} from '../../src/domain/records/kinds.js';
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

/** Adds the records that those among `rows` need, however deep, such as a bill's whole split. */
export async function withNeeded(db, outletId, rows) {
  const seen = new Set(rows.map(keyOf));
  const isUnseen = ([kind, id]) =>
    id && !seen.has(keyOf({kind, id})) && seen.add(keyOf({kind, id}));
  let all = [];
  for (let newest = rows; newest;) {
    all = all.concat(newest);
    const keys = newest
      .flatMap(({kind, json}) => kindOf(kind).needs?.(JSON.parse(json)) ?? [])
      .filter(isUnseen);
    newest = await selectByKeys(db, outletId, keys)?.execute();
  }
  return all;
}

/** Runs several reads against one moment of the database. */
export const readConsistently = (db, read) =>
  db.transaction().setIsolationLevel('repeatable read').execute(read);
