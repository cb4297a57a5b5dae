// Each folder here is an evening that its release stored: the server's database, a tablet that is
// offline with unsent sales, and what that release showed once they were sent. None is ever edited.
import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import mapValues from 'lodash/mapValues.js';
import {selectList} from '../../src/store/records/selectors.js';
import {selectWaitingCount} from '../../src/store/sync/selectors.js';
import {reopenDevice} from '../device.js';
import {allRecords, sendToFake} from '../outletOnServer.js';

const read = name => readFileSync(new URL(`1.0.0/${name}`, import.meta.url));
const saved = JSON.parse(gunzipSync(read('device.json.gz')));
const shown = JSON.parse(read('shown.json'));
const DAY = '2027-01-08';

const summary = ({status, tableId, receiptNumber, totals, ...money}) => ({
  status,
  tableId,
  receiptNumber,
  totalCents: totals.totalCents,
  paidCents: money.payments.map(({amountCents}) => amountCents),
  refundedCents: money.refunds.map(({amountCents}) => amountCents),
});

async function upgraded() {
  const stored = gunzipSync(read('server.sqlite.gz'));
  const device = await reopenDevice({...saved, stored});
  device.enter('mia');
  const send = sendToFake(device.outlet.server);
  const call = async (method, url) =>
    (await send({method, url, token: saved.token})).body;
  const onServer = async wanted =>
    Object.fromEntries(
      (await allRecords({call}))
        .filter(({kind}) => kind === wanted)
        .map(({id, data}) => [id, data]),
    );
  const sync = () => {
    device.setOffline(false);
    return device.synced();
  };
  return {device, call, onServer, sync};
}

test('the tablet opens offline with every bill as it was, unsent ones too', async () => {
  const {device} = await upgraded();
  expect(device.select(selectWaitingCount)).toBe(shown.waiting);
  expect(mapValues(shown.bills, (_, id) => summary(device.order(id)))).toEqual(
    shown.bills,
  );
});

test('its queue gives the server the same bills, stock and takings as before', async () => {
  const {call, onServer, sync} = await upgraded();
  await sync();
  expect(mapValues(await onServer('order'), summary)).toEqual(shown.bills);
  expect(mapValues(await onServer('stock'), 'count')).toEqual(shown.stock);
  expect(Object.keys(await onServer('attention'))).toEqual(shown.attention);
  const {sums} = await call('GET', `/reports?from=${DAY}&to=${DAY}`);
  expect(sums.totals.all).toMatchObject({
    bills: 9,
    salesCents: 22043,
    taxCents: 1179,
    tipCents: 300,
  });
});

test('the tablet keeps the owner’s authority', async () => {
  const {call} = await upgraded();
  const {devices} = await call('GET', '/devices');
  expect(devices.map(({isPaired}) => isPaired)).not.toContain(true);
  expect((await call('POST', '/devices/code')).code).toHaveLength(10);
});

test('service goes on: held courses fire in order, and every open bill is settled', async () => {
  const {device, onServer, sync} = await upgraded();
  const held = ({lines}) => lines.filter(l => l.isHeld).map(l => l.name);
  const fire = orderId => device.make('kitchen.fire', {orderId});
  expect(held(device.order('courses'))).toEqual(['Steak', 'Tea']);
  expect(held(await fire('courses'))).toEqual(['Tea']);
  expect(held(await fire('unsent-courses'))).toEqual([]);

  const openIds = Object.keys(shown.bills).filter(id =>
    ['sent', 'billing'].includes(shown.bills[id].status),
  );
  const asked = device.answer(true);
  for (const orderId of openIds) {
    const paymentId = `${orderId}-rest`;
    await device.make('payment.take', {orderId, paymentId, methodId: 'card'});
  }
  expect((await asked).title).toBe('Fire Dessert now?');
  const [{id: attentionId}] = device.select(selectList, 'attention');
  await device.make('attention.resolve', {
    attentionId,
    resolution: 'handed back',
  });
  await sync();

  const bills = await onServer('order');
  for (const id of [...openIds, 'equal', 'by-item', 'unsent-split']) {
    const {totalCents} = shown.bills[id];
    expect(bills[id]).toMatchObject({id, status: 'paid', totals: {totalCents}});
  }
  const numbers = Object.values(bills)
    .map(bill => bill.receiptNumber)
    .filter(Boolean);
  expect(new Set(numbers).size).toBe(numbers.length);
  expect(Object.values(await onServer('attention'))).toMatchObject([
    {resolution: 'handed back'},
  ]);
  expect(device.seen.faults).toEqual([]);
});
