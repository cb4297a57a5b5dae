import {isLive} from '../../src/domain/records/kinds.js';
import {billKeyWrites} from '../bills/billKeys.js';
import {insertsOf} from '../database/chunks.js';
import {replacing} from '../database/replacing.js';
import {writeTogether} from '../database/together.js';
import {reportDayWrites} from '../reports/reportDays.js';
import {noteInTrail, trailWrites} from './auditTrail.js';
import {Ledger, occupiedTable} from './ledger.js';
import {isOrder} from './queries.js';

/** Writing the row locks it, so an outlet's writes commit in the order of their seq. */
export const lockOutlet = (db, outletId) =>
  db
    .updateTable('outlets')
    .set(({ref}) => ({seq: ref('seq')}))
    .where('outlet_id', '=', outletId)
    .returning(['seq', 'epoch'])
    .executeTakeFirst();

/** Moves the counter past every cursor that a device can hold, and so tells devices of a restore. */
export function beginEpoch(db, outletId, ...passed) {
  const epoch = Math.max(...passed) + 1;
  return db
    .updateTable('outlets')
    .set({seq: epoch, epoch})
    .where('outlet_id', '=', outletId)
    .execute();
}

const replacingRecord = replacing(
  ['outlet_id', 'id', 'kind'],
  ['seq', 'live', 'table_id', 'data'],
);

function recordWrites(ledger) {
  const {db, outletId, seq} = ledger;
  const written = ledger.written();
  const rows = written.map(entry => ({
    outlet_id: outletId,
    id: entry.id,
    kind: entry.kind,
    seq: entry.seq,
    live: Number(isLive(entry)),
    table_id: occupiedTable(entry),
    data: ledger.row(entry).json,
  }));
  // `before` is undefined for a new order.
  const orders = written
    .filter(isOrder)
    .map(({stored, data}) => ({before: stored, after: data}));
  return [
    ...insertsOf(db, 'records', rows, replacingRecord),
    ...billKeyWrites(db, outletId, orders),
    ...reportDayWrites(db, outletId, orders),
    db.updateTable('outlets').set({seq}).where('outlet_id', '=', outletId),
  ];
}

/**
 * The one way to write records. Runs `work(ledger)` in a transaction that has the
 * outlet to itself, stores what it put, and after the commit wakes waiting devices.
 */
export async function writeOutlet({db, clock, feed, log}, outletId, work) {
  let newSeq;
  const result = await db.transaction().execute(async trx => {
    const counter = await lockOutlet(trx, outletId);
    const ledger = new Ledger({
      db: trx,
      outletId,
      now: clock.now(),
      log,
      ...counter,
    });
    const value = await work(ledger);
    // The counter and the trail move together, so that a device's mark stands for all that it saw.
    if (ledger.trail.length > 0) {
      ledger.seq = Math.max(ledger.seq, counter.seq + 1);
    } else if (ledger.seq > counter.seq) {
      noteInTrail(ledger, {step: {}});
    }
    newSeq = ledger.seq > counter.seq && ledger.seq;
    await writeTogether(trx, [
      ...(newSeq ? recordWrites(ledger) : []),
      ...trailWrites(ledger, counter.seq),
      ...ledger.otherWrites,
    ]);
    return value;
  });
  if (newSeq) {
    feed.announce(outletId, newSeq);
  }
  return result;
}
