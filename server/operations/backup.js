import {existsSync} from 'node:fs';
import {open, rename, rm} from 'node:fs/promises';
import Database from 'better-sqlite3';
import {sql} from 'kysely';
import {migrate} from '../database/migrate.js';
import {sqliteDatabase} from '../database/sqlite.js';
import {readConsistently} from '../records/queries.js';
import {copyRows, outletTables} from './copyRows.js';

async function copyToSqlite(db, file) {
  const copy = sqliteDatabase(new Database(file));
  try {
    await migrate(copy);
    const tables = await outletTables(copy.db);
    await copy.db.transaction().execute(target =>
      readConsistently(db, async source => {
        for (const table of tables) {
          await copyRows(source.selectFrom(table), target, table);
        }
      }),
    );
  } finally {
    await copy.db.destroy();
  }
}

/**
 * Writes one moment of a database that may be in use to a new SQLite file.
 * The file gets its name only once it is whole and on disk.
 */
export async function backUp({db, dialect}, file) {
  if (existsSync(file)) {
    throw new Error(`${file} already exists. Choose a new name.`);
  }
  const partial = `${file}.partial`;
  const handle = await open(partial, 'w', 0o600);
  try {
    await (dialect === 'sqlite'
      ? sql`vacuum into ${partial}`.execute(db)
      : copyToSqlite(db, partial));
    await handle.sync();
    await rename(partial, file);
  } finally {
    await handle.close();
    await rm(partial, {force: true});
  }
}
