import * as v from 'valibot';
import {conflictText} from '../../../localization/conflicts.js';
import {Counter} from '../../limits.js';
import {KINDS} from '../../records/kinds.js';

/** After the server went back to a backup, a device gives it a record that it had confirmed. */
export const restoreRecord = {
  schema: v.object({
    kind: v.picklist(Object.keys(KINDS)),
    data: v.unknown(),
    seq: v.optional(Counter),
  }),
  needsNoStaff: true,
  apply(tx, {kind, data: sent, seq}) {
    if (!tx.source.epoch) {
      tx.refuse('notRestored', conflictText.notRestored);
    }
    const {schema, restore} = KINDS[kind];
    restore(tx, {kind, data: {...sent, ...tx.parse(schema, sent)}, seq});
  },
};

/** A restored bill may hold a change whose own device, never answered, now sends it again. */
export function isInRestoredBill(tx) {
  const {payload, deviceId, number} = tx.change;
  const order = payload.orderId && tx.get('order', payload.orderId);
  return order?.restoredSeen?.[deviceId] >= number;
}
