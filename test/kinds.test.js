import isMatch from 'lodash/isMatch.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import times from 'lodash/times.js';
import {Transaction} from '../src/domain/engine/transaction.js';
import {ENDING_KINDS, KINDS} from '../src/domain/records/kinds.js';
import {outletStore} from '../src/store/local/sagas.js';
import {selectAll, selectRecord} from '../src/store/records/selectors.js';
import {selectWaitingCount} from '../src/store/sync/selectors.js';
import {openDevice, openOutlet} from './device.js';
import {DEFAULT_RECORDS} from './menu.js';
import {allRecords} from './outletOnServer.js';
import {cardPayment, sellSoup} from './sales.js';
import {createTill} from './till.js';

const till = createTill({at: Date.now()});
till.make('order.open', {orderId: 'sample'});
const openBill = till.make('line.add', {orderId: 'sample', productId: 'soup'});
const paidBill = till.make('payment.take', cardPayment('sample'));
const entry = {id: 'sample', type: 'refused', at: 1, resolvedAt: null};

/** For each kind a `live` record and, if its records end, an `ended` one. */
const SAMPLES = {
  ...mapValues(DEFAULT_RECORDS, ([first]) => ({
    live: {...first, id: 'sample'},
  })),
  outlet: {live: {id: 'outlet', name: 'Sample', currency: 'USD'}},
  stock: {live: {id: 'tea', count: 3}},
  setting: {live: {id: 'service.pct', value: 7}},
  attention: {live: entry, ended: {...entry, resolvedAt: 2}},
  device: {live: {id: 'sample', name: 'Patio', letter: 'P'}},
  lateTickets: {live: {id: 'sample', tickets: []}},
  order: {live: openBill, ended: paidBill},
  series: {live: {id: 'receipts', count: 4}},
  wording: {live: {...till.list('wording')[0], id: 'sample'}},
  wordingHistory: {live: {id: 'outlet', periods: []}},
};

/** A server takes whole records only after a restore, which is how the samples get there. */
async function openOutletForSamples() {
  const outlet = await openOutlet();
  await outlet.server.restore(await outlet.server.backup());
  const put = (kind, records) =>
    outlet.call('POST', '/sync', {
      changes: records.map(data => ({
        id: `${kind}-${data.id}`,
        type: 'record.restore',
        payload: {kind, data},
        at: 1,
      })),
    });
  return {...outlet, put};
}

test('every kind has a sample', () => {
  expect(Object.keys(SAMPLES).sort()).toEqual(Object.keys(KINDS).sort());
});

test('writing a kind that is not declared is an error', () => {
  const tx = new Transaction(till, {});
  expect(() => tx.put('voucher', {id: 'v'})).toThrow('kinds.js');
});

test.each(Object.keys(KINDS))(
  'a live %s reaches devices, is stored there, and survives a restore',
  async kind => {
    const {live} = SAMPLES[kind];
    const outlet = await openOutletForSamples();
    const device = await openDevice(outlet);
    const backup = await outlet.server.backup();
    await outlet.put(kind, [live]);
    await device.until(state =>
      isMatch(selectRecord(state, kind, live.id), live),
    );
    const shown = each => each.select(selectRecord, kind, live.id);
    expect(shown(await openDevice(outlet))).toMatchObject(live);

    device.setOffline(true);
    await device.restart();
    expect(shown(device)).toMatchObject(live);

    await outlet.server.restore(backup);
    device.enter('mia');
    device.setOffline(false);
    await device.make('order.open', {orderId: 'since'});
    await device.synced();
    const records = (await allRecords(outlet)).filter(r => r.kind === kind);
    expect(keyBy(records, 'id')[live.id].data).toMatchObject(live);
  },
);

test.each(ENDING_KINDS.map(({name}) => name))(
  'an ended %s leaves memory, and no new device is sent it',
  async kind => {
    const outlet = await openOutletForSamples();
    const device = await openDevice(outlet);
    const ended = times(60, n => ({...SAMPLES[kind].ended, id: `ended-${n}`}));
    await outlet.put(kind, ended);
    await device.until(state => selectRecord(state, kind, 'ended-59'));
    await sellSoup(device, 'next');
    await device.synced();

    expect(Object.keys(device.select(selectAll, kind)).length).toBeLessThan(45);
    const {records} = await device.run(outletStore);
    const onDisk = await records.readSince(0, kind);
    expect(onDisk.some(({id}) => id === 'ended-0')).toBe(!!KINDS[kind].ownRow);
    const snapshot = await outlet.call('GET', '/snapshot');
    expect(snapshot.records.filter(each => each.kind === kind)).toEqual([]);
  },
);

test('a record with an unsent change counts as waiting if its kind says so', async () => {
  const device = await openDevice(await openOutlet());
  device.setOffline(true);
  const store = await device.run(outletStore);
  for (const [kind, {live: data}] of Object.entries(SAMPLES)) {
    const change = {number: 1, payload: {}};
    const writes = [{kind, id: data.id, data}];
    store.replica.add(change, {writes, stockMoves: []});
    store.publish();
    expect([kind, device.select(selectWaitingCount)]).toEqual([
      kind,
      Number(KINDS[kind].countsAsWaiting(data)),
    ]);
    store.update({finished: [change]});
  }
});
