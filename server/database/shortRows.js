import {sql} from 'kysely';
import {isSqlite} from './dialect.js';

function selectFromJson(db, table, columns, json) {
  if (isSqlite(db)) {
    const values = columns.map(name => sql`value ->> ${sql.lit(name)}`);
    // Without a `where`, SQLite reads a following `on conflict` as a join's condition.
    return sql`select ${sql.join(values)} from json_each(${json}) where true`;
  }
  const values = columns.map(name => sql.ref(name));
  return sql`select ${sql.join(values)} from json_populate_recordset(null::${sql.table(table)}, ${json})`;
}

/**
 * The statement that inserts short rows, if there are any. They go as one JSON parameter,
 * since a parameter for each value costs more than storing it.
 */
export function insertOfShortRows(db, table, rows) {
  if (rows.length === 0) {
    return undefined;
  }
  const columns = Object.keys(rows[0]);
  return db
    .insertInto(table)
    .columns(columns)
    .expression(selectFromJson(db, table, columns, JSON.stringify(rows)));
}
