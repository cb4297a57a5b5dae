import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {migrate} from './migrate.js';
import {openPostgres} from './postgres.js';
import {openSqlite} from './sqlite.js';

export const sqliteFileIn = dataDir => join(dataDir, 'pos.sqlite');

export function connect({databaseUrl, dataDir}) {
  if (databaseUrl) {
    return openPostgres(databaseUrl);
  }
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  return openSqlite(sqliteFileIn(dataDir));
}

/** Connects and migrates. Returns `{dialect, db, joinPeers}`, where `db` is Kysely. */
export async function openDatabase(location) {
  const database = connect(location);
  try {
    await migrate(database);
  } catch (error) {
    await database.db.destroy();
    throw error;
  }
  return database;
}

export async function withDatabase(location, work) {
  const database = await openDatabase(location);
  try {
    return await work(database);
  } finally {
    await database.db.destroy();
  }
}
