import min from 'lodash/min.js';
import {joinDoubledOrders} from '../../src/domain/engine/doubledTable.js';
import {likelyReads, namedOrderIds} from '../../src/domain/engine/reads.js';
import {kindOf} from '../../src/domain/records/kinds.js';
import {noteBacklog} from '../accounts/devices.js';
import {watchDates} from '../clocks/misdated.js';
import {noteInTrail} from '../records/auditTrail.js';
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

/** What these records need and the sender may lack, so that it never holds a split half updated. */
async function newerNeeded(ledger, entries, {changes}) {
  const cursor = min(changes.map(change => change?.cursor));
  const all = new Set(Number.isInteger(cursor) ? entries : []);
  // A Set's iterator also visits what is added on the way.
  for (const {kind, data} of all) {
    const needed = kindOf(kind).needs?.(data) ?? [];
    (await entriesOf(ledger, needed)).forEach(entry => all.add(entry));
  }
  return [...all].filter(({seq}) => seq > cursor);
}

/**
 * Makes one order of those that two devices opened at the same free table. The trail notes which,
 * so that a replay of that `row` joins no party that has sat down since.
 */
export async function joinAtTable(ledger, tableId, row = {at: ledger.now}) {
  const open = await ledger.evaluate(() => ledger.openOrdersAt(tableId));
  const joined = row.body?.joined ?? open.map(({id}) => id);
  const join = () => joinDoubledOrders(ledger, tableId, row.at, joined);
  const {touched} = await enact(ledger, join);
  if (touched.length > 0 || row.id) {
    noteInTrail(ledger, {id: row.id, at: row.at, step: {tableId, joined}});
  }
  return entriesOf(ledger, touched);
}

/** The trail is in the order applied, so a batch that takes several turns has a row for each. */
function noteBatch(ledger, {id, json, ...batch}, count) {
  const isWhole = count === batch.changes.length && !batch.isResumed;
  const changes = batch.changes.slice(0, count);
  const row = isWhole
    ? {id, json}
    : {json: JSON.stringify({changes, clock: batch.clock})};
  noteInTrail(ledger, {...batch, ...row});
}

/** From now on, a replay of what this epoch lost could do again what these copies hold. */
const noteCopies = ({db, outletId, epoch}) =>
  db
    .updateTable('outlets')
    .set({copied_epoch: epoch})
    .where('outlet_id', '=', outletId)
    .execute();

/** Stops early, as `isUnfinished`, only if this batch alone is a turn's worth. */
async function applyBatch(ledger, past, batch) {
  const isOver = startTurn(ledger);
  const results = [];
  const entries = new Set();
  const include = found => found.forEach(entry => entries.add(entry));
  const checkDate = watchDates(ledger, batch);
  let hasNews = false;
  let hasCopies = false;
  for (const change of batch.changes) {
    if (isOver()) {
      break;
    }
    const {seq} = ledger;
    const {refusal, touched, isRepeat} = await judgeChange(
      ledger,
      past,
      change,
      batch,
    );
    const id = hasId(change) ? change.id : null;
    const named = id ? namedOrderIds(change).map(each => ['order', each]) : [];
    results.push({id, status: refusal ? 'refused' : 'applied', ...refusal});
    if (id && !isRepeat) {
      await checkDate(change, [...named, ...touched]);
    }
    include(await entriesOf(ledger, [...named, ...touched]));
    hasNews ||= !isRepeat && Boolean(id || touched.length);
    hasCopies ||=
      ledger.seq > seq && change.type === 'record.restore' && !refusal;
  }
  if (hasNews) {
    noteBatch(ledger, batch, results.length);
  }
  if (hasCopies && !batch.senderId) {
    await noteCopies(ledger);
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

  include(await newerNeeded(ledger, entries, batch));

  const isUnfinished = isCut || tableIds.length > 0;
  if (batch.backlog && !isUnfinished) {
    await noteBacklog(ledger, batch);
    include(await entriesOf(ledger, [['device', batch.deviceId]]));
  }
  return {results, entries: [...entries], isUnfinished};
}

/** Reads in one trip all that the batches are likely to need. */
async function load(ledger, batches) {
  const changes = batches.flatMap(batch => batch.changes).filter(hasId);
  const ids = [...new Set(changes.map(({id}) => id))];
  const deviceIds = batches.map(batch => batch.senderId ?? batch.deviceId);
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
 * `{epoch, results, rows, isUnfinished}`; the last may have results for only its first
 * changes. A batch from before a restore is left alone, and gets `{epoch, isStale: true}`.
 * One that is replayed after a restore has the `senderId` of the device that gave it back.
 */
export async function applyBatches(ledger, batches) {
  const {epoch} = ledger;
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

  ledger.alsoWrite([...past.outcomes.writes(), ...past.tablesToJoin.writes()]);
  return answers.map(({entries = [], ...answer}) => ({
    ...answer,
    epoch,
    rows: entries.map(entry => ledger.row(entry)),
  }));
}
