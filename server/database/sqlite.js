import Database from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';
import {LruMap} from 'toad-cache';

const STATEMENTS_KEPT = 300;

/** Kysely prepares a statement anew at each use, which costs about as much as running it. */
function reusingStatements(connection) {
  const statements = new LruMap(STATEMENTS_KEPT);
  return {
    prepare(text) {
      const statement = statements.get(text) ?? connection.prepare(text);
      statements.set(text, statement);
      return statement;
    },
    close: () => connection.close(),
  };
}

/** Wraps an open better-sqlite3 connection. One process serves it, so it has no peers to wake. */
export function sqliteDatabase(connection) {
  return {
    dialect: 'sqlite',
    db: new Kysely({
      dialect: new SqliteDialect({database: reusingStatements(connection)}),
    }),
    joinPeers: async () => ({tell() {}, async leave() {}}),
  };
}

export function openSqlite(file) {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  // A backup that was copied into place is about to be written to, so its seal mark is cleared.
  if (connection.pragma('application_id', {simple: true}) !== 0) {
    connection.pragma('application_id = 0');
  }
  // Every commit is flushed, so an answer means that the write is on disk.
  connection.pragma('synchronous = FULL');
  connection.pragma('fullfsync = ON');
  // A statement of many rows keeps an undo journal, which need never reach the disk.
  connection.pragma('temp_store = MEMORY');
  // With a longer log, a busy page is copied to the main file less often.
  connection.pragma('wal_autocheckpoint = 8000');
  return sqliteDatabase(connection);
}
