import {sql} from 'kysely';
import {inChunks} from './chunks.js';

/**
 * An outlet's rows by their whole primary key. Each of `keys` lists the values of the
 * `keyColumns`, and each row has those and `columns`, which must not be nullable.
 *
 * A subquery for each key leaves the planner no choice but the index. Given a long
 * `IN` list, PostgreSQL reads all of an outlet's rows whenever it thinks them few.
 */
export async function lookUp(db, {table, outletId, keyColumns, columns}, keys) {
  const wanted = index => sql.ref(`wanted.column${index + 1}`);
  const match = keyColumns.reduce(
    (query, name, index) => query.where(name, '=', wanted(index)),
    db.selectFrom(table).where('outlet_id', '=', outletId),
  );
  const rows = await inChunks(keys, part => {
    const values = sql.join(part.map(key => sql`(${sql.join(key)})`));
    return db
      .selectFrom(sql`(values ${values})`.as('wanted'))
      .select(keyColumns.map((name, index) => wanted(index).as(name)))
      .select(columns.map(name => match.select(name).as(name)));
  });
  return rows.filter(row => row[columns[0]] !== null);
}
