import {sql} from 'kysely';
import chunk from 'lodash/chunk.js';
import {isSqlite} from './dialect.js';

/*
 * A round trip to PostgreSQL costs more than a small statement does, so statements that do not
 * depend on each other go as the parts of one. An undefined one has nothing to do.
 */

// Keeps the whole below PostgreSQL's 65,535 parameters.
const WRITES_PER_TRIP = 10;

const nameOf = index => `part${index}`;

const withParts = (db, parts) =>
  parts.reduce((all, part, index) => all.with(nameOf(index), () => part), db);

async function inTurn(statements) {
  const results = [];
  for (const statement of statements) {
    results.push((await statement?.execute()) ?? []);
  }
  return results;
}

/** The rows of each query, in no particular order. */
export async function readTogether(db, queries) {
  const parts = queries.filter(Boolean);
  if (isSqlite(db) || parts.length < 2) {
    return inTurn(queries);
  }
  const rowsOf = name =>
    sql`(select json_agg(${sql.id(name)}) from ${sql.id(name)})`.as(name);
  const found = await withParts(db, parts)
    .selectNoFrom(parts.map((_part, index) => rowsOf(nameOf(index))))
    .executeTakeFirst();
  return queries.map(query => found[nameOf(parts.indexOf(query))] ?? []);
}

/** They run in any order, so no two of them may touch the same row. */
export async function writeTogether(db, statements) {
  const asOne = parts => withParts(db, parts).selectNoFrom(sql`1`.as('done'));
  await inTurn(
    isSqlite(db)
      ? statements
      : chunk(statements.filter(Boolean), WRITES_PER_TRIP).map(asOne),
  );
}
