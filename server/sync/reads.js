import {
  firstPortion,
  PORTION_BYTES,
  readWithNeeded,
  rowsOfHeads,
} from '../records/portions.js';
import {asHeads, selectLive, selectRecords} from '../records/queries.js';

export const PAGE_SIZE = 500;

// Records up to this size come with the first query, which is then enough for most pages.
const SHORT_BYTES = (4 * PORTION_BYTES) / PAGE_SIZE;

export const emptyPage = cursor => ({rows: [], cursor, more: false});

/**
 * The records written after a cursor, oldest first. The last page ends no earlier than
 * `seq`, a counter read beforehand, since a restore raises that without writing a record.
 */
export async function readPage(db, {outletId, seq}, since) {
  const found = await asHeads(selectRecords(db, outletId), SHORT_BYTES)
    .where('seq', '>', since)
    .orderBy('seq')
    .limit(PAGE_SIZE + 1)
    .execute();
  const heads = firstPortion(found.slice(0, PAGE_SIZE));
  const more = found.length > heads.length;
  const last = heads.at(-1)?.seq ?? since;
  const rows = await rowsOfHeads(db, outletId, heads);
  return {rows, cursor: more ? last : Math.max(last, seq), more};
}

/**
 * All that a new device needs, in `portions`, and the cursor from which it goes on. That is read
 * first, so whatever is written while the portions are read comes after it.
 */
export async function readSnapshot(db, outletId) {
  const counter = await db
    .selectFrom('outlets')
    .select(['seq as cursor', 'epoch'])
    .where('outlet_id', '=', outletId)
    .executeTakeFirstOrThrow();
  const live = await asHeads(selectLive(db, outletId)).execute();
  return {portions: readWithNeeded(db, outletId, live), ...counter};
}
