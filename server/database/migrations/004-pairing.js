import {keyType} from './tables.js';

/** A code lies in the session that made it, so it ends with that, and no restore brings it back. */
export async function addPairing(db, dialect) {
  const add = (...column) =>
    db.schema
      .alterTable('sessions')
      .addColumn(...column)
      .execute();
  await add('is_paired', 'integer', column => column.notNull().defaultTo(0));
  await add('device_key_hash', 'text');
  await add('code_hash', keyType(dialect));
  await add('code_ends_at', 'bigint');
  await add('code_used_by', 'text');
  await db.schema
    .createIndex('sessions_by_code')
    .on('sessions')
    .column('code_hash')
    .where('code_hash', 'is not', null)
    .execute();
}
