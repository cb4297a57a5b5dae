import {existsSync} from 'node:fs';
import {open, rename, rm} from 'node:fs/promises';
import Database from 'better-sqlite3';
import {sql} from 'kysely';
import without from 'lodash/without.js';
import {migrate, storedFormat} from '../database/migrate.js';
import {sqliteDatabase} from '../database/sqlite.js';
import {readConsistently} from '../records/queries.js';
import {checkContents} from './check.js';
import {copyRows, outletTables} from './copyRows.js';
import {seal, SEALED} from './seal.js';

async function copyToSqlite(db, file, outletId) {
  const copy = sqliteDatabase(new Database(file));
  try {
    await migrate(copy, await storedFormat(db));
    const all = await outletTables(copy.db);
    // An owner's own copy leaves out the sessions, so that it signs no device in.
    const tables = outletId ? without(all, 'sessions') : all;
    await copy.db.transaction().execute(target =>
      readConsistently(db, async source => {
        for (const table of tables) {
          const rows = source
            .selectFrom(table)
            .$if(outletId, query => query.where('outlet_id', '=', outletId));
          await copyRows(rows, target, table);
        }
      }),
    );
  } finally {
    await copy.db.destroy();
  }
}

async function checkAndSeal(file) {
  const connection = new Database(file);
  try {
    checkContents(connection);
    connection.pragma(`application_id = ${SEALED}`);
  } finally {
    connection.close();
  }
  await seal(file);
}

/**
 * Writes a consistent snapshot of a live database to a new SQLite file: every outlet, or the one
 * that is named. The file gets its name only once it is checked and on disk.
 */
export async function backUp({db, dialect}, file, outletId) {
  if (existsSync(file)) {
    throw new Error(`${file} already exists. Choose a new name.`);
  }
  const partial = `${file}.partial`;
  const handle = await open(partial, 'w', 0o600);
  try {
    await (dialect === 'sqlite' && !outletId
      ? sql`vacuum into ${partial}`.execute(db)
      : copyToSqlite(db, partial, outletId));
    await checkAndSeal(partial);
    await handle.sync();
    await rename(partial, file);
  } catch (cause) {
    throw new Error(`No backup was written to ${file}: ${cause.message}.`, {
      cause,
    });
  } finally {
    await handle.close();
    await rm(partial, {force: true});
  }
}
