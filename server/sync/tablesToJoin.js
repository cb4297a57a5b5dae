import groupBy from 'lodash/groupBy.js';
import union from 'lodash/union.js';
import {insertsOf} from '../database/chunks.js';

/** Takes these devices' rows out of the table. `trackTablesToJoin` puts back what still waits. */
export const takeTablesToJoin = ({db, outletId}, deviceIds) =>
  db
    .deleteFrom('tables_to_join')
    .where('outlet_id', '=', outletId)
    .where('device_id', 'in', deviceIds)
    .returningAll();

/**
 * Doubled orders are joined only once a device has sent its whole queue, since the
 * rest may pay one. Until then, the tables of its earlier batches are kept here.
 */
export function trackTablesToJoin({db, outletId}, taken) {
  const waiting = groupBy(taken, 'device_id');

  return {
    /** The tables to join after a batch that left orders open at `tableIds`. */
    after({senderId, more, ...batch}, tableIds) {
      const deviceId = senderId ?? batch.deviceId;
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

    /** Puts back tables that there was no time for. */
    postpone(deviceId, tableIds) {
      this.after({deviceId, more: true}, tableIds);
    },

    writes: () =>
      insertsOf(db, 'tables_to_join', Object.values(waiting).flat()),
  };
}
