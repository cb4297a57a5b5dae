import {joinDoubledOrders} from '../../src/domain/engine/doubledTable.js';
import {likelyReads, namedOrderIds} from '../../src/domain/engine/reads.js';
import {noteBacklog} from '../accounts/devices.js';
import {auditTrailWrites} from '../records/auditTrail.js';
import {occupiedTable} from '../records/ledger.js';
import {startTurn} from '../records/slowLane.js';
import {enact, hasId, judgeChange} from './judgeChange.js';
import {selectOutcomes, trackOutcomes} from './outcomes.js';
import {selectNumberedBills} from './receiptNumbers.js';
import {takeTablesToJoin, trackTablesToJoin} from './tablesToJoin.js';

async function entriesOf(ledger, touched) {
  await ledger.load(touched);
  return touched.map(([kind, id]) => ledger.entry(kind, id)).filter(Boolean);
}

/** Makes one order of those that two devices opened at the same free table. */
async function joinAtTable(ledger, tableId) {
  const join = () => joinDoubledOrders(ledger, tableId, ledger.now);
  return entriesOf(ledger, (await enact(ledger, join)).touched);
}

/** Stops early, as `isUnfinished`, only if this batch alone is a turn's worth. */
async function applyBatch(ledger, past, batch) {
  const isOver = startTurn(ledger);
  const results = [];
  const entries = new Set();
  const include = found => found.forEach(entry => entries.add(entry));
  let hasNews = false;
  for (const change of batch.changes) {
    if (isOver()) {
      break;
    }
    const {refusal, touched, isRepeat} = await judgeChange(
      ledger,
      past,
      change,
      batch,
    );
    const id = hasId(change) ? change.id : null;
    const named = id ? namedOrderIds(change).map(each => ['order', each]) : [];
    results.push({id, status: refusal ? 'refused' : 'applied', ...refusal});
    include(await entriesOf(ledger, [...named, ...touched]));
    hasNews ||= !isRepeat && Boolean(id || touched.length);
  }

  const isCut = results.length < batch.changes.length;
  const tableIds = past.tablesToJoin.after(
    {...batch, more: batch.more || isCut},
    [...entries].map(occupiedTable).filter(Boolean),
  );
  while (tableIds.length > 0 && !isOver()) {
    include(await joinAtTable(ledger, tableIds.shift()));
  }
  past.tablesToJoin.postpone(batch.deviceId, tableIds);

  const isUnfinished = isCut || tableIds.length > 0;
  if (batch.backlog && !isUnfinished) {
    await noteBacklog(ledger, batch);
    include(await entriesOf(ledger, [['device', batch.deviceId]]));
  }
  return {results, entries: [...entries], isUnfinished, hasNews};
}

/** Reads in one trip all that the batches are likely to need. */
async function load(ledger, batches) {
  const changes = batches.flatMap(batch => batch.changes).filter(hasId);
  const ids = [...new Set(changes.map(({id}) => id))];
  const deviceIds = batches.map(({deviceId}) => deviceId);
  const [outcomes, tables, numberedBills] = await ledger.loadAlongWith(
    likelyReads(changes),
    [
      selectOutcomes(ledger, ids),
      takeTablesToJoin(ledger, deviceIds),
      selectNumberedBills(ledger, changes),
    ],
  );
  return {
    outcomes: trackOutcomes(ledger, outcomes),
    tablesToJoin: trackTablesToJoin(ledger, tables),
    numberedBills,
  };
}

/**
 * Applies each device's batch in order, until the turn is over. Those that it reached get
 * `{epoch, results, rows, isUnfinished, hasNews}`; the last may have results for only its first
 * changes. A batch from before a restore is left alone, and gets `{epoch, isStale: true}`.
 */
export async function applyBatches(ledger, batches) {
  const {db, outletId, seq, now, epoch} = ledger;
  const past = await load(ledger, batches);
  const isOver = startTurn(ledger);
  const answers = [];
  for (const batch of batches) {
    const isStale = (batch.epoch ?? epoch) !== epoch;
    answers.push(isStale ? {isStale} : await applyBatch(ledger, past, batch));
    if (isOver()) {
      break;
    }
  }

  const withNews = batches.filter(
    (batch, index) => answers[index]?.hasNews && !batch.isInTrail,
  );
  ledger.alsoWrite([
    ...auditTrailWrites({db, outletId, seq, now}, withNews),
    ...past.outcomes.writes(),
    ...past.tablesToJoin.writes(),
  ]);
  return answers.map(({entries = [], ...answer}) => ({
    ...answer,
    epoch,
    rows: entries.map(entry => ledger.row(entry)),
  }));
}
