import chunk from 'lodash/chunk.js';
import {isSqlite} from './dialect.js';
import {writeTogether} from './together.js';

// PostgreSQL pays for each statement. SQLite pays for each new text of a statement,
// and short statements come in few enough lengths for all to stay prepared.
const rowsPerStatement = db => (isSqlite(db) ? 25 : 500);

/** The statements that insert any number of rows. */
export const insertsOf = (db, table, rows, onConflict) =>
  chunk(rows, rowsPerStatement(db)).map(part =>
    db
      .insertInto(table)
      .values(part)
      .$if(onConflict, insert => insert.onConflict(onConflict)),
  );

export const insertRows = (db, table, rows) =>
  writeTogether(db, insertsOf(db, table, rows));
