import {
  readConsistently,
  selectLive,
  selectRecords,
  withNeeded,
} from '../records/queries.js';

export const PAGE_SIZE = 500;

export const emptyPage = cursor => ({rows: [], cursor, more: false});

/**
 * The records written after a cursor, oldest first. The last page ends no earlier than
 * `seq`, a counter read beforehand, since a restore raises that without writing a record.
 */
export async function readPage(db, {outletId, seq}, since) {
  const found = await selectRecords(db, outletId)
    .where('seq', '>', since)
    .orderBy('seq')
    .limit(PAGE_SIZE + 1)
    .execute();
  const rows = found.slice(0, PAGE_SIZE);
  const more = found.length > PAGE_SIZE;
  const last = rows.at(-1)?.seq ?? since;
  return {rows, cursor: more ? last : Math.max(last, seq), more};
}

/** All that a new device needs, and the cursor from which it goes on. */
export const readSnapshot = (database, outletId) =>
  readConsistently(database, async db => {
    const counter = await db
      .selectFrom('outlets')
      .select(['seq as cursor', 'epoch'])
      .where('outlet_id', '=', outletId)
      .executeTakeFirstOrThrow();
    const live = await selectLive(db, outletId).execute();
    return {rows: await withNeeded(db, outletId, live), ...counter};
  });
