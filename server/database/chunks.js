import chunk from 'lodash/chunk.js';

// Keeps a statement well inside both databases' limits on parameters.
const ITEMS_PER_STATEMENT = 500;

/** Runs the query that `build` makes for each chunk of `items`, and returns all the rows. */
export async function inChunks(items, build) {
  const rows = [];
  for (const part of chunk(items, ITEMS_PER_STATEMENT)) {
    rows.push(...(await build(part).execute()));
  }
  return rows;
}

export const insertRows = (db, table, rows) =>
  inChunks(rows, part => db.insertInto(table).values(part));
