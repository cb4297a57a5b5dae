import {sql} from 'kysely';
import {clustered, keyType, outletTable, required} from './tables.js';

const outlets = (db, dialect) => [
  outletTable(db, dialect, 'outlets', [])
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('epoch', 'bigint', required)
    .addColumn('created_at', 'bigint', required),
];

const sessions = (db, dialect) => [
  outletTable(db, dialect, 'sessions', ['token_hash'])
    .addColumn('token_hash', keyType(dialect), required)
    .addColumn('device_id', 'text', required)
    .addColumn('last_seen_at', 'bigint', required)
    .addColumn('ended_at', 'bigint')
    .$call(clustered(dialect)),
];

const records = (db, dialect) => [
  outletTable(db, dialect, 'records', ['id', 'kind'])
    .addColumn('id', keyType(dialect), required)
    .addColumn('kind', keyType(dialect), required)
    .addColumn('seq', 'bigint', required)
    .addColumn('live', 'integer', required)
    .addColumn('table_id', keyType(dialect))
    .addColumn('data', 'text', required),
  db.schema
    .createIndex('records_by_seq')
    .on('records')
    .columns(['outlet_id', 'seq'])
    // Always true. It keeps PostgreSQL from using this index for look-ups by id.
    .where('seq', 'is not', null),
  db.schema
    .createIndex('records_live')
    .on('records')
    .columns(['outlet_id', 'kind', 'table_id'])
    .where(sql.ref('live'), '=', 1),
];

const changes = (db, dialect) => [
  outletTable(db, dialect, 'changes', ['id'])
    .addColumn('id', keyType(dialect), required)
    .addColumn('outcome', 'text', required)
    .$call(clustered(dialect)),
];

// In the order applied: `seq` is the counter when a commit began, `position` the place in it.
const auditTrail = (db, dialect) => [
  outletTable(db, dialect, 'audit_trail', ['seq', 'position', 'id'])
    .addColumn('seq', 'bigint', required)
    .addColumn('position', 'integer', required)
    .addColumn('id', keyType(dialect), required)
    .addColumn('device_id', 'text', required)
    .addColumn('received_at', 'bigint', required)
    .addColumn('body', 'text', required),
];

const tablesToJoin = (db, dialect) => [
  outletTable(db, dialect, 'tables_to_join', ['device_id', 'table_id'])
    .addColumn('device_id', keyType(dialect), required)
    .addColumn('table_id', keyType(dialect), required)
    .$call(clustered(dialect)),
];

const billKeys = (db, dialect) => [
  outletTable(db, dialect, 'bill_keys', ['key', 'day', 'at', 'order_id'])
    .addColumn('key', keyType(dialect), required)
    .addColumn('day', keyType(dialect), required)
    .addColumn('at', 'bigint', required)
    .addColumn('order_id', keyType(dialect), required)
    .addColumn('status', 'text', required)
    .addColumn('table_id', 'text', required)
    .addColumn('waiter_id', 'text')
    .$call(clustered(dialect)),
];

export async function createCore(db, dialect) {
  const tables = [
    outlets,
    sessions,
    records,
    changes,
    auditTrail,
    tablesToJoin,
    billKeys,
  ];
  for (const statement of tables.flatMap(table => table(db, dialect))) {
    await statement.execute();
  }
}
