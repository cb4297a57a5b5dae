import {sql} from 'kysely';
import map from 'lodash/map.js';
import {isSqlite} from './dialect.js';

/**
 * The query for an outlet's rows by their whole primary key, if there are any `keys`. Each
 * lists the values of the `keyColumns`, and each row has those and `columns`, `{alias: name}`.
 *
 * A subquery for each key leaves the planner no choice but the index. Given a long
 * `IN` list, PostgreSQL reads all of an outlet's rows whenever it thinks them few.
 */
export function lookUp(db, {table, outletId, keyColumns, columns}, keys) {
  if (keys.length === 0) {
    return undefined;
  }
  const itemsOf = isSqlite(db) ? sql`json_each` : sql`jsonb_array_elements`;
  const wanted = index => sql`(wanted.value ->> ${sql.lit(index)})`;
  const match = keyColumns.reduce(
    (query, name, index) => query.where(name, '=', wanted(index)),
    db.selectFrom(table).where('outlet_id', '=', outletId),
  );
  return db
    .selectFrom(sql`${itemsOf}(${JSON.stringify(keys)})`.as('wanted'))
    .select(keyColumns.map((name, index) => wanted(index).as(name)))
    .select(map(columns, (name, alias) => match.select(name).as(alias)))
    .where(match.select('outlet_id'), 'is not', null);
}
