import {isOpen} from '../../src/domain/orders/status.js';
import {inChunks} from '../database/chunks.js';
import {Ledger, occupiedTable} from './ledger.js';
import {ORDER_INDEXES} from './orderIndexes.js';
import {isOrder} from './queries.js';

/** Whether a new device needs the record, or it is only history. */
function isLive({kind, data}) {
  if (kind === 'order') {
    return isOpen(data);
  }
  return kind !== 'attention' || !data.resolvedAt;
}

/** Writing the row locks it, so an outlet's writes commit in the order of their seq. */
export const lockOutlet = (db, outletId) =>
  db
    .updateTable('outlets')
    .set(({ref}) => ({seq: ref('seq')}))
    .where('outlet_id', '=', outletId)
    .returning(['seq', 'epoch'])
    .executeTakeFirst();

const upsertRecords = (db, rows) =>
  db
    .insertInto('records')
    .values(rows)
    .onConflict(conflict =>
      conflict.columns(['outlet_id', 'id', 'kind']).doUpdateSet(({ref}) => ({
        seq: ref('excluded.seq'),
        live: ref('excluded.live'),
        table_id: ref('excluded.table_id'),
        data: ref('excluded.data'),
      })),
    );

async function store(ledger) {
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
  await inChunks(db, rows, part => upsertRecords(db, part));

  const orders = written
    .filter(isOrder)
    .map(({stored, data}) => ({before: stored, after: data}));
  for (const update of ORDER_INDEXES) {
    await update(db, outletId, orders);
  }
  await db
    .updateTable('outlets')
    .set({seq})
    .where('outlet_id', '=', outletId)
    .execute();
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
    if (ledger.seq > counter.seq) {
      await store(ledger);
      newSeq = ledger.seq;
    }
    return value;
  });
  if (newSeq) {
    feed.announce(outletId, newSeq);
  }
  return result;
}
