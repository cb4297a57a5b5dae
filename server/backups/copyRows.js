import uniq from 'lodash/uniq.js';
import {insertRows} from '../database/chunks.js';

const ROWS_AT_A_TIME = 500;

/** The tables that hold outlets' data, which is all but the migrations' own. */
export async function outletTables(db) {
  const tables = await db.introspection.getTables();
  return uniq(
    tables
      .filter(({columns}) => columns.some(({name}) => name === 'outlet_id'))
      .map(({name}) => name),
  );
}

/** Streams what `query` selects into `table` of another database. */
export async function copyRows(query, target, table) {
  const rows = [];
  for await (const row of query.selectAll().stream(ROWS_AT_A_TIME)) {
    if (rows.push(row) === ROWS_AT_A_TIME) {
      await insertRows(target, table, rows.splice(0));
    }
  }
  await insertRows(target, table, rows);
}
