import groupBy from 'lodash/groupBy.js';
import union from 'lodash/union.js';
import {insertRows} from '../database/chunks.js';

/**
 * Doubled orders are joined only once a device has sent its whole queue, since the
 * rest may pay one. Until then, the tables of its earlier batches are kept here.
 */
export async function loadTablesToJoin({db, outletId}, deviceIds) {
  const ofDevices = query =>
    query.where('outlet_id', '=', outletId).where('device_id', 'in', deviceIds);
  const stored = await ofDevices(
    db.selectFrom('tables_to_join').selectAll(),
  ).execute();
  const waiting = groupBy(stored, 'device_id');

  return {
    /** The tables to join after a batch that left orders open at `tableIds`. */
    after({deviceId, more}, tableIds) {
      const all = union(
        waiting[deviceId]?.map(row => row.table_id),
        tableIds,
      );
      const toRow = id => ({
        outlet_id: outletId,
        device_id: deviceId,
        table_id: id,
      });
      waiting[deviceId] = more ? all.map(toRow) : [];
      return more ? [] : all;
    },

    async store() {
      if (stored.length > 0) {
        await ofDevices(db.deleteFrom('tables_to_join')).execute();
      }
      await insertRows(db, 'tables_to_join', Object.values(waiting).flat());
    },
  };
}
