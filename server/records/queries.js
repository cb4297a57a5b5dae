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

const BYTES = sql`octet_length(data)`;

const jsonUpTo = bytes =>
  sql`case when ${BYTES} <= ${Math.floor(bytes)} then data end`;

/** Makes a query of `selectRecords` give each record's `bytes`, and its `json` only up to so many. */
export const asHeads = (query, bytes = 0) =>
  query
    .clearSelect()
    .select(['kind', 'id', 'seq', BYTES.as('bytes')])
    .select(jsonUpTo(bytes).as('json'));

/** As `selectByKeys`, giving what `asHeads` does. */
export const selectHeadsByKeys = (db, outletId, keys, bytes = 0) =>
  lookUp(
    db,
    {
      table: 'records',
      outletId,
      keyColumns: ['kind', 'id'],
      columns: {
        seq: 'seq',
        bytes: BYTES.as('bytes'),
        json: jsonUpTo(bytes).as('json'),
      },
    },
    keys,
  );

export const isOrder = ({kind}) => kind === 'order';

export async function orderRows(db, outletId, ids) {
  const keys = ids.map(id => ['order', id]);
  return (await selectByKeys(db, outletId, keys)?.execute()) ?? [];
}

/** Returns a function that gives, of the keys that rows need, those that it has not met before. */
export function trackNeeds(known) {
  const seen = new Set(known.map(keyOf));
  const isUnseen = ([kind, id]) =>
    id && !seen.has(keyOf({kind, id})) && seen.add(keyOf({kind, id}));
  return rows =>
    rows
      .flatMap(({kind, json}) => kindOf(kind).needs?.(JSON.parse(json)) ?? [])
      .filter(isUnseen);
}

/** Adds the records that those among `rows` need, however deep, such as a bill's whole split. */
export async function withNeeded(db, outletId, rows) {
  const neededBy = trackNeeds(rows);
  let all = [];
  for (let newest = rows; newest;) {
    all = all.concat(newest);
    newest = await selectByKeys(db, outletId, neededBy(newest))?.execute();
  }
  return all;
}

/** Runs several reads against one moment of the database. */
export const readConsistently = (db, read) =>
  db.transaction().setIsolationLevel('repeatable read').execute(read);
