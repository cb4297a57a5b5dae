import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import without from 'lodash/without.js';
import {findOwner} from '../accounts/owners.js';
import {storedFormat} from '../database/migrate.js';
import {sqliteFileIn, withDatabase} from '../database/open.js';
import {sqliteDatabase} from '../database/sqlite.js';
import {lockOutlet} from '../records/writeOutlet.js';
import {copyRows, outletTables} from './copyRows.js';

// Kept as they are, or a restore would bring back an old password and a lost tablet's session.
const ACCESS_TABLES = ['outlets', 'sessions'];

const listOutlets = db =>
  db
    .selectFrom('outlets')
    .select(['outlet_id as outletId', 'email', 'seq'])
    .execute();

/**
 * Moves the counter past every cursor that a device can hold. Devices that see
 * the new epoch send again what they still have.
 */
function beginEpoch(db, outletId, ...passed) {
  const epoch = Math.max(...passed) + 1;
  return db
    .updateTable('outlets')
    .set({seq: epoch, epoch})
    .where('outlet_id', '=', outletId)
    .execute();
}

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

async function copyBackup(file, copy) {
  let connection;
  try {
    connection = new Database(file, {readonly: true});
    if (!(await storedFormat(sqliteDatabase(connection).db))) {
      throw new Error('it holds no till data');
    }
    await connection.backup(copy);
  } catch (cause) {
    throw new Error(`${file} is not a backup: ${cause.message}.`, {cause});
  } finally {
    connection?.close();
  }
}

/** Works from a copy, so that an older backup is migrated without being changed. */
export async function restoreFile({db}, file, now) {
  const dataDir = await mkdtemp(join(tmpdir(), 'pos-restore-'));
  try {
    await copyBackup(file, sqliteFileIn(dataDir));
    return await withDatabase({dataDir}, copy =>
      restoreOutlets(copy.db, db, now),
    );
  } finally {
    await rm(dataDir, {recursive: true});
  }
}
