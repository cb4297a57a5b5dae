import {hash} from 'node:crypto';

/**
 * What it takes for devices to keep the audit trail. The key follows from the password's hash, so
 * that older data which is put back and migrated again gets the same one.
 */
export async function shareTrail(db) {
  const add = (table, name, type, value) =>
    db.schema
      .alterTable(table)
      .addColumn(name, type, column => column.notNull().defaultTo(value))
      .execute();
  await add('outlets', 'trail_key', 'text', '');
  await add('outlets', 'copied_epoch', 'bigint', 0);
  await add('audit_trail', 'is_paired', 'integer', 0);

  const outlets = await db.selectFrom('outlets').selectAll().execute();
  for (const {outlet_id: outletId, password_hash: secret, seq} of outlets) {
    // From now on no two commits share a `seq` in the trail.
    const isTaken = await db
      .selectFrom('audit_trail')
      .select('seq')
      .where(is => is.and({outlet_id: outletId, seq}))
      .executeTakeFirst();
    await db
      .updateTable('outlets')
      .set({trail_key: hash('sha256', secret), seq: isTaken ? seq + 1 : seq})
      .where('outlet_id', '=', outletId)
      .execute();
  }
}
