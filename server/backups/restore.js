import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import without from 'lodash/without.js';
import {findOwner} from '../accounts/owners.js';
import {sqliteFileIn, withDatabase} from '../database/open.js';
import {beginEpoch, lockOutlet} from '../records/writeOutlet.js';
import {copyIfWhole} from './check.js';
import {copyRows, outletTables} from './copyRows.js';

// Kept as they are, or a restore would bring back an old password and a lost tablet's session.
const ACCESS_TABLES = ['outlets', 'sessions'];

const listOutlets = db =>
  db
    .selectFrom('outlets')
    .select(['outlet_id as outletId', 'email', 'seq'])
    .execute();

/** An owner who lost the data may have signed up again before finding the backup. */
async function checkEmailsFree(db, outlets) {
  for (const {outletId, email} of outlets) {
    const owner = await findOwner(db, 'email', email);
    if (owner && owner.outletId !== outletId) {
      throw new Error(
        `Nothing was restored: ${email} has another outlet here. Restore into a new DATA_DIR or database.`,
      );
    }
  }
}

/** Puts each outlet of `source` back as it was. Others are left alone. Returns how many. */
export async function restoreOutlets(source, target, now) {
  const allTables = await outletTables(source);
  const outlets = await listOutlets(source);
  await checkEmailsFree(target, outlets);
  for (const {outletId, seq} of outlets) {
    const ofOutlet = query => query.where('outlet_id', '=', outletId);
    await target.transaction().execute(async db => {
      const current = await lockOutlet(db, outletId);
      const tables = current ? without(allTables, ...ACCESS_TABLES) : allTables;
      for (const table of tables) {
        await ofOutlet(db.deleteFrom(table)).execute();
        await copyRows(ofOutlet(source.selectFrom(table)), db, table);
      }
      await beginEpoch(db, outletId, now, seq, current?.seq ?? 0);
    });
  }
  return outlets.length;
}

/** For a database that was put back by other means. Returns how many outlets it has. */
export async function markRestored(target, now) {
  const outlets = await listOutlets(target);
  for (const {outletId} of outlets) {
    await target.transaction().execute(async db => {
      const {seq} = await lockOutlet(db, outletId);
      await beginEpoch(db, outletId, now, seq);
    });
  }
  return outlets.length;
}

/**
 * Runs `work(source)` on a copy of a backup that is whole, so that an older one is migrated
 * without being changed.
 */
export async function withBackup(file, work) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pos-restore-'));
  try {
    await copyIfWhole(file, sqliteFileIn(dataDir));
    return await withDatabase({dataDir}, async ({db}) => {
      await db.deleteFrom('report_rollups').execute();
      return work(db);
    });
  } finally {
    await rm(dataDir, {recursive: true});
  }
}

export const restoreFile = ({db}, file, now) =>
  withBackup(file, source => restoreOutlets(source, db, now));
