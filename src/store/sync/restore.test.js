import {openDevice, openOutlet} from '../../../test/device.js';
import {allRecords, ordersOnServer} from '../../../test/outletOnServer.js';
import {cardPayment, orderSoup, sellSoup} from '../../../test/sales.js';
import {saveRecords} from 'store/records/sagas';
import {selectOrder, selectRecord} from 'store/records/selectors';
import {selectOpenAttention} from './selectors';

test('after a restore, a device gives back the bills and the menu that the backup lacks', async () => {
  const outlet = await openOutlet();
  const device = await openDevice(outlet);
  await orderSoup(device, 'before', 't1');
  await device.synced();
  const backup = await outlet.server.backup();

  await device.make('payment.take', cardPayment('before'));
  await sellSoup(device, 'after');
  await device.run(saveRecords, 'product', [{id: 'tea', priceCents: 999}]);
  await device.synced();
  await outlet.server.restore(backup);
  await sellSoup(device, 'since');
  await device.synced();

  const orders = await ordersOnServer(outlet);
  expect(orders.map(({id, status}) => `${id} ${status}`).sort()).toEqual([
    'after paid',
    'before paid',
    'since paid',
  ]);
  const tea = (await allRecords(outlet)).find(({id}) => id === 'tea');
  expect(tea.data.priceCents).toBe(999);
  expect(device.select(selectOpenAttention)).toEqual([]);
});

test('the newest menu comes back, though a stale device returns first', async () => {
  const outlet = await openOutlet();
  const [fresh, stale] = [await openDevice(outlet), await openDevice(outlet)];
  const backup = await outlet.server.backup();
  const price = (device, priceCents) =>
    device.run(saveRecords, 'product', [
      {id: 'tea', priceCents},
      {id: 'soup', priceCents},
    ]);
  const untilTea = (device, isRight) =>
    device.until(state => isRight(selectRecord(state, 'product', 'tea')));

  await price(fresh, 300);
  await untilTea(stale, tea => tea.priceCents === 300);
  stale.setOffline(true);
  await stale.restart();
  stale.enter('mia');
  await price(fresh, 400);
  fresh.setOffline(true);
  await outlet.server.restore(backup);
  stale.setOffline(false);
  await untilTea(stale, tea => tea.restored);
  await stale.run(saveRecords, 'product', [{id: 'soup', priceCents: 550}]);
  fresh.setOffline(false);
  await untilTea(stale, tea => tea.priceCents === 400);

  const soup = (await allRecords(outlet)).find(({id}) => id === 'soup');
  expect(soup.data.priceCents).toBe(550);
});

test('a bill changed on both sides of a restore loses neither side', async () => {
  const outlet = await openOutlet();
  const [a, b] = [await openDevice(outlet), await openDevice(outlet)];
  await orderSoup(a, 'o', 't1');
  await b.until(state => selectOrder(state, 'o')?.lines.length);
  const backup = await outlet.server.backup();

  b.setOffline(true);
  await a.make('payment.take', cardPayment('o'));
  await a.synced();
  a.setOffline(true);
  await outlet.server.restore(backup);
  b.setOffline(false);
  await b.make('line.add', {orderId: 'o', productId: 'tea'});
  await b.synced();
  a.setOffline(false);
  await b.until(state => selectOpenAttention(state).length);

  const orders = await ordersOnServer(outlet);
  expect(
    orders
      .map(({status, lines}) => [status, lines.map(({name}) => name)])
      .sort()
      .reverse(),
  ).toEqual([
    ['paid', ['Soup']],
    ['open', ['Tea']],
  ]);
});

test('a server that was never restored takes no whole records', async () => {
  const outlet = await openOutlet();
  const device = await openDevice(outlet);
  const bill = await sellSoup(device, 'o');
  await device.synced();
  const data = {...bill, payments: [], seen: {...bill.seen, other: 1}};
  const change = {
    id: 'c',
    type: 'record.restore',
    payload: {kind: 'order', data},
    at: 1,
  };
  await expect(
    outlet.call('POST', '/sync', {changes: [change]}),
  ).rejects.toThrow('notRestored');
  expect(await ordersOnServer(outlet)).toEqual([bill]);
});
