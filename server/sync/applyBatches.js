import {applyChange} from '../../src/domain/engine/apply.js';
import {joinDoubledOrders} from '../../src/domain/engine/doubledTable.js';
import {likelyReads, namedOrderIds} from '../../src/domain/engine/reads.js';
import {isId} from '../../src/domain/limits.js';
import {kindOf} from '../../src/domain/records/kinds.js';
import {movedStock} from '../../src/domain/sync/stock.js';
import {serverText} from '../../src/localization/server.js';
import {noteBacklog} from '../accounts/devices.js';
import {OWNER_ONLY, pairedMayWrite} from '../pairing/access.js';
import {auditTrailWrites} from '../records/auditTrail.js';
import {occupiedTable} from '../records/ledger.js';
import {selectOutcomes, trackOutcomes} from './outcomes.js';
import {takeTablesToJoin, trackTablesToJoin} from './tablesToJoin.js';

const LACKS_ID = {code: 'invalid', message: serverText.lacksId};

const hasId = item => isId(item?.id);

/** Runs one of the domain's pure steps and puts what it wrote. `touched` is `[kind, id]` pairs. */
async function enact(ledger, step) {
  const {refusal, writes, stockMoves, error} = await ledger.evaluate(step);
  if (error) {
    ledger.log.error({err: error}, 'A change failed and was refused');
  }
  // One record that cannot be stored would fail the whole batch, at every retry.
  if (!writes.every(hasId)) {
    return {refusal: LACKS_ID, touched: []};
  }
  await ledger.load([
    ...writes.map(({kind, id}) => [kind, id]),
    ...stockMoves.map(({productId}) => ['stock', productId]),
  ]);
  const written = writes.map(({kind, id, data}) => ledger.put(kind, id, data));
  for (const {productId, delta} of stockMoves) {
    const stock = ledger.get('stock', productId);
    const moved = movedStock(stock, delta);
    if (moved && moved !== stock) {
      written.push(ledger.put('stock', productId, moved));
    }
  }
  return {
    refusal: refusal && {code: refusal.code, message: refusal.message},
    touched: written.map(({kind, id}) => [kind, id]),
  };
}

function applyPaired(ledger, change) {
  const outcome = applyChange(ledger, change);
  return outcome.writes.every(write => pairedMayWrite(change, write))
    ? outcome
    : {refusal: OWNER_ONLY, writes: [], stockMoves: []};
}

/** The outcome leaves out the orders that the change names, which its answer has anyway. */
async function outcomeOf(ledger, change, {isPaired}) {
  const apply = () => (isPaired ? applyPaired : applyChange)(ledger, change);
  const {refusal, touched} = await enact(ledger, apply);
  const named = namedOrderIds(change);
  const isUnnamed = ([kind, id]) => kind !== 'order' || !named.includes(id);
  const isWanted = ([kind]) => kindOf(kind).isInAnswerTo(change);
  return {refusal, touched: touched.filter(isUnnamed).filter(isWanted)};
}

async function entriesOf(ledger, touched) {
  await ledger.load(touched);
  const entries = touched.map(([kind, id]) => ledger.entry(kind, id));
  return [...new Set(entries)].filter(Boolean);
}

/** Makes one order of those that two devices opened at the same free table. */
async function joinAtTables(ledger, tableIds) {
  await ledger.loadTables(tableIds);
  const touched = [];
  for (const tableId of tableIds) {
    const join = () => joinDoubledOrders(ledger, tableId, ledger.now);
    touched.push(...(await enact(ledger, join)).touched);
  }
  return entriesOf(ledger, touched);
}

async function applyBatch(ledger, {outcomes, tablesToJoin}, batch) {
  const results = [];
  const touched = [];
  for (const change of batch.changes) {
    if (!hasId(change)) {
      results.push({id: null, status: 'refused', ...LACKS_ID});
      continue;
    }
    if (!outcomes.of(change.id)) {
      change.deviceId = batch.deviceId;
      outcomes.add(change.id, await outcomeOf(ledger, change, batch));
    }
    const outcome = outcomes.of(change.id);
    const status = outcome.refusal ? 'refused' : 'applied';
    results.push({id: change.id, status, ...outcome.refusal});
    namedOrderIds(change).forEach(id => id && touched.push(['order', id]));
    touched.push(...outcome.touched);
  }
  if (batch.backlog) {
    await noteBacklog(ledger, batch);
    touched.push(['device', batch.deviceId]);
  }
  const entries = await entriesOf(ledger, touched);
  const occupied = entries.map(occupiedTable).filter(Boolean);
  const joined = await joinAtTables(
    ledger,
    tablesToJoin.after(batch, occupied),
  );
  return {results, entries: [...new Set([...entries, ...joined])]};
}

/** Reads in one trip all that the batches are likely to need. */
async function load(ledger, batches) {
  const changes = batches.flatMap(batch => batch.changes).filter(hasId);
  const ids = [...new Set(changes.map(({id}) => id))];
  const deviceIds = batches.map(({deviceId}) => deviceId);
  const [outcomes, tables] = await ledger.loadAlongWith(likelyReads(changes), [
    selectOutcomes(ledger, ids),
    takeTablesToJoin(ledger, deviceIds),
  ]);
  return {
    outcomes: trackOutcomes(ledger, outcomes),
    tablesToJoin: trackTablesToJoin(ledger, tables),
  };
}

/**
 * Applies each device's batch in turn, and returns `{epoch, results, rows}` for each.
 * A batch from before a restore is left alone, and gets `{epoch, isStale: true}`.
 */
export async function applyBatches(ledger, batches) {
  const {epoch} = ledger;
  const current = batches.filter(batch => (batch.epoch ?? epoch) === epoch);
  const past = await load(ledger, batches);
  const isNew = change => hasId(change) && !past.outcomes.of(change.id);
  const withNews = current.filter(batch => batch.changes.some(isNew));
  ledger.alsoWrite(auditTrailWrites(ledger, withNews));

  const answers = new Map();
  for (const batch of current) {
    answers.set(batch, await applyBatch(ledger, past, batch));
  }

  ledger.alsoWrite([...past.outcomes.writes(), ...past.tablesToJoin.writes()]);
  return batches.map(batch => {
    const {results, entries} = answers.get(batch) ?? {};
    return results
      ? {epoch, results, rows: entries.map(entry => ledger.row(entry))}
      : {epoch, isStale: true};
  });
}
