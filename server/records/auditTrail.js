import {randomUUID} from 'node:crypto';
import {insertsOf} from '../database/chunks.js';

/** The statements that add requests, each `{deviceId, json}`, to the audit trail. */
export const auditTrailWrites = ({db, outletId, seq, now}, requests) =>
  insertsOf(
    db,
    'audit_trail',
    requests.map(({deviceId, json}, position) => ({
      outlet_id: outletId,
      seq,
      position,
      id: randomUUID(),
      device_id: deviceId,
      received_at: now,
      body: json,
    })),
  );
