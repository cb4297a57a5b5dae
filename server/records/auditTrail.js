import {insertRows} from '../database/chunks.js';
import {lookUp} from '../database/lookUp.js';

/** Keeps every change with its outcome. That is also what makes a repeat harmless. */
export function openAuditTrail(ledger) {
  const {db, outletId, now} = ledger;
  const outcomes = new Map();
  const added = [];

  return {
    async load(changeIds) {
      const rows = await lookUp(
        db,
        {table: 'changes', outletId, keyColumns: ['id'], columns: ['outcome']},
        changeIds.map(id => [id]),
      );
      rows.forEach(({id, outcome}) => outcomes.set(id, JSON.parse(outcome)));
    },

    outcomeOf: changeId => outcomes.get(changeId),

    add(change, outcome) {
      outcomes.set(change.id, outcome);
      added.push({
        outlet_id: outletId,
        id: change.id,
        device_id: change.deviceId,
        seq: ledger.seq,
        received_at: now,
        outcome: JSON.stringify(outcome),
        body: JSON.stringify(change),
      });
    },

    store: () => insertRows(db, 'changes', added),
  };
}
