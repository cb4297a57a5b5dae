import isPlainObject from 'lodash/isPlainObject.js';
import {applyChange} from '../../src/domain/changes/apply.js';
import {joinDoubledOrders} from '../../src/domain/conflicts/doubledTable.js';
import {isId} from '../../src/domain/limits.js';
import {settingOf} from '../../src/domain/settings/registry.js';
import {movedStock} from '../../src/domain/sync/stock.js';
import {serverText} from '../../src/localization/server.js';
import {addToAuditTrail} from '../records/auditTrail.js';
import {occupiedTable} from '../records/ledger.js';
import {loadOutcomes} from './outcomes.js';
import {loadTablesToJoin} from './tablesToJoin.js';

const LACKS_ID = {code: 'invalid', message: serverText.lacksId};

const hasId = item => isId(item?.id);

const namedOrders = ({payload}) =>
  [payload?.orderId, payload?.intoOrderId]
    .filter(isId)
    .map(id => ['order', id]);

const settingKeysIn = held =>
  isPlainObject(held?.setting)
    ? Object.keys(held.setting).filter(settingOf)
    : [];

const likelyReads = ({staffId, approvedBy, payload, held}) => [
  ...namedOrders({payload}),
  ...settingKeysIn(held).map(key => ['setting', key]),
  ['outlet', 'outlet'],
  ['staff', staffId],
  ['staff', approvedBy],
  ['stock', payload?.productId],
];

/** Loads at once what the changes are likely to read. Anything else is loaded when it is missed. */
async function preload(ledger, changes) {
  await ledger.load(changes.flatMap(likelyReads));
  await ledger.loadTables(changes.map(({payload}) => payload?.tableId));
}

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

async function applyOnce(ledger, outcomes, change) {
  if (!outcomes.of(change.id)) {
    const apply = () => applyChange(ledger, change);
    outcomes.add(change.id, await enact(ledger, apply));
  }
  return outcomes.of(change.id);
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
    change.deviceId = batch.deviceId;
    const outcome = await applyOnce(ledger, outcomes, change);
    const status = outcome.refusal ? 'refused' : 'applied';
    results.push({id: change.id, status, ...outcome.refusal});
    touched.push(...outcome.touched, ...namedOrders(change));
  }
  const entries = await entriesOf(ledger, touched);
  const occupied = entries.map(occupiedTable).filter(Boolean);
  const joined = await joinAtTables(
    ledger,
    tablesToJoin.after(batch, occupied),
  );
  return {results, entries: [...new Set([...entries, ...joined])]};
}

/**
 * Applies each device's batch in turn, and returns `{epoch, results, rows}` for each.
 * A batch from before a restore is left alone, and gets `{epoch, isStale: true}`.
 */
export async function applyBatches(ledger, batches) {
  const {epoch} = ledger;
  const isCurrent = batch => (batch.epoch ?? epoch) === epoch;
  const changes = batches.flatMap(batch => batch.changes).filter(hasId);
  const outcomes = await loadOutcomes(ledger, changes);
  const deviceIds = batches.map(({deviceId}) => deviceId);
  const tablesToJoin = await loadTablesToJoin(ledger, deviceIds);
  await preload(ledger, changes);

  async function applyAll() {
    const answers = [];
    for (const batch of batches) {
      answers.push(
        isCurrent(batch)
          ? await applyBatch(ledger, {outcomes, tablesToJoin}, batch)
          : {isStale: true},
      );
    }
    return answers;
  }

  const isNew = change => hasId(change) && !outcomes.of(change.id);
  const withNews = batches.filter(
    batch => isCurrent(batch) && batch.changes.some(isNew),
  );
  // PostgreSQL stores the trail while this process applies the changes.
  const [, answers] = await Promise.all([
    addToAuditTrail(ledger, withNews),
    applyAll(),
  ]);
  await outcomes.store();
  await tablesToJoin.store();
  return answers.map(({entries = [], ...answer}) => ({
    epoch,
    rows: entries.map(entry => ledger.row(entry)),
    ...answer,
  }));
}
