import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import {billsWithListedMoney} from '../../src/domain/conflicts/attention.js';
import {
  isOrder,
  orderRows,
  readConsistently,
  selectLive,
  selectRecords,
  withFamilies,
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

function listedBills(db, outletId, live) {
  const entries = live
    .filter(({kind}) => kind === 'attention')
    .map(({json}) => JSON.parse(json));
  const openIds = live.filter(isOrder).map(({id}) => id);
  const ids = difference(uniq(billsWithListedMoney(entries)), openIds);
  return orderRows(db, outletId, ids);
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
    const rows = [...live, ...(await listedBills(db, outletId, live))];
    return {rows: await withFamilies(db, outletId, rows), ...counter};
  });
