import {sql} from 'kysely';

export const required = column => column.notNull();

/** Text that sorts byte by byte on either database, whatever its locale. */
export const keyType = dialect =>
  dialect === 'postgres' ? sql`text collate "C"` : 'text';

/** Starts a table whose key begins with the outlet. Backup and restore find it by that column. */
export const outletTable = (db, dialect, name, key) =>
  db.schema
    .createTable(name)
    .addColumn('outlet_id', keyType(dialect), required)
    .addPrimaryKeyConstraint(`${name}_key`, ['outlet_id', ...key]);

/** For tables of short rows: SQLite then keeps them in the key's own tree. */
export const clustered = dialect => table =>
  dialect === 'sqlite' ? table.modifyEnd(sql`without rowid`) : table;
