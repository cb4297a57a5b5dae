import Database from 'better-sqlite3';
import {storedFormat} from '../database/migrate.js';
import {sqliteDatabase} from '../database/sqlite.js';
import {SEALED, sealState} from './seal.js';

// The columns that must hold valid JSON. Rollups are left out, since a restore rebuilds them.
const JSON_COLUMNS = {records: 'data', changes: 'outcome'};

/** Throws unless SQLite finds its pages and indexes sound, and every record can be read. */
export function checkContents(connection) {
  if (connection.pragma('integrity_check(1)', {simple: true}) !== 'ok') {
    throw new Error('its pages are damaged');
  }
  for (const [table, column] of Object.entries(JSON_COLUMNS)) {
    const unreadable = `select 1 from ${table} where not json_valid(${column})`;
    if (connection.prepare(unreadable).get()) {
      throw new Error('a record in it is damaged');
    }
  }
}

/** Copies a backup to where it can be worked on, if it is whole. */
export async function copyIfWhole(file, copy) {
  let connection;
  try {
    const state = await sealState(file);
    connection = new Database(file, {readonly: true});
    const wasSealed = () =>
      connection.pragma('application_id', {simple: true}) === SEALED;
    if (state === 'broken' || (state === 'absent' && wasSealed())) {
      throw new Error('it has changed since it was written');
    }
    if (!(await storedFormat(sqliteDatabase(connection).db))) {
      throw new Error('it holds no till data');
    }
    checkContents(connection);
    await connection.backup(copy);
  } catch (cause) {
    throw new Error(
      `${file} is not a backup that can be restored: ${cause.message}. Nothing was changed. Use another backup.`,
      {cause},
    );
  } finally {
    connection?.close();
  }
}
