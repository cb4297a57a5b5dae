import {randomUUID} from 'node:crypto';
import {insertRows} from '../database/chunks.js';

/** Keeps for good what devices asked for. Each request is `{deviceId, json}`. */
export const addToAuditTrail = ({db, outletId, seq, now}, requests) =>
  insertRows(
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
