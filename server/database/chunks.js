import chunk from 'lodash/chunk.js';
import {isSqlite} from './dialect.js';

// PostgreSQL pays for each round trip. SQLite pays for each new text of a statement,
// and short statements come in few enough lengths for all to stay prepared.
const itemsPerStatement = db => (isSqlite(db) ? 25 : 500);

/** Runs the query that `build` makes for each chunk of `items`, and returns all the rows. */
export async function inChunks(db, items, build) {
  const rows = [];
  for (const part of chunk(items, itemsPerStatement(db))) {
    rows.push(...(await build(part).execute()));
  }
  return rows;
}

export const insertRows = (db, table, rows) =>
  inChunks(db, rows, part => db.insertInto(table).values(part));
