import {randomUUID} from 'node:crypto';
import {insertsOf} from '../database/chunks.js';

/** In the table `changes`, this id says that a row of the trail has had its effect. No change has a "/". */
export const doneIdOf = row => `trail/${row.id}`;

export const doneWrites = ({db, outletId}, rows) =>
  insertsOf(
    db,
    'changes',
    rows.map(row => ({outlet_id: outletId, id: doneIdOf(row), outcome: '{}'})),
    conflict => conflict.doNothing(),
  );

/**
 * Adds a row to the audit trail: a device's batch as `json`, or the `step` of any other write.
 * A row that is replayed after a restore keeps its `id` and `at`.
 */
export function noteInTrail(ledger, {step, ...row}) {
  const id = row.id ?? randomUUID();
  ledger.trail.push({...row, id, json: row.json ?? JSON.stringify(step)});
  // A batch needs no such note, since each of its changes has one.
  if (step) {
    ledger.alsoWrite(doneWrites(ledger, [{id}]));
  }
}

/** Puts whole records of one kind, and notes them with what they replace. Load them first. */
export function putWhole(ledger, kind, records, {staffId, ...row}) {
  const was = records.map(({id}) => ledger.get(kind, id));
  const entries = records.map(data => ledger.put(kind, data.id, data));
  const step = {kind, staffId, records, was, seq: ledger.seq};
  noteInTrail(ledger, {...row, step});
  return entries;
}

/** The statements that keep the ledger's trail for good. `seq` is the counter when it began. */
export const trailWrites = ({db, outletId, now, trail}, seq) =>
  insertsOf(
    db,
    'audit_trail',
    trail.map((row, position) => ({
      outlet_id: outletId,
      seq,
      position,
      id: row.id,
      device_id: row.deviceId ?? 'server',
      is_paired: Number(Boolean(row.isPaired)),
      received_at: row.at ?? now,
      body: row.json,
    })),
  );
