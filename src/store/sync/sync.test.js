import {openDevice, openOutlet} from '../../../test/device.js';
import {
  ordersOnServer,
  sendToFake,
  signUpOutlet,
} from '../../../test/outletOnServer.js';
import {orderSoup, sellSoup} from '../../../test/sales.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {selectOrder} from 'store/records/selectors';
import {signOut} from 'store/session/sagas';
import {selectDevice, selectStage} from 'store/session/selectors';
import {selectOnline, selectWaitingCount} from './selectors';

const HOUR_MS = 60 * 60 * 1000;
const isPaid = id => state => selectOrder(state, id)?.status === 'paid';

test('an offline sale is one change waiting, survives a restart, and reaches other devices', async () => {
  const outlet = await openOutlet();
  const [a, b] = [await openDevice(outlet), await openDevice(outlet)];
  a.setOffline(true);
  await sellSoup(a, 'o', 't5');
  await a.restart();
  expect(a.select(selectStage)).toBe('staffPin');
  expect(a.select(selectWaitingCount)).toBe(1);
  expect(a.order('o').status).toBe('paid');

  a.setOffline(false);
  await Promise.all([a.synced(), b.until(isPaid('o'))]);
  expect(b.order('o')).toEqual(a.order('o'));
});

test('a change whose answer was lost never shows twice', async () => {
  const outlet = await openOutlet();
  let answersToLose = 0;
  const httpAdapter = async config => {
    const response = await outlet.server.httpAdapter(config);
    if (config.method === 'post' && answersToLose-- > 0) {
      throw new Error('Lost on the way back');
    }
    return response;
  };
  const device = await openDevice(outlet, {services: {httpAdapter}});
  await orderSoup(device, 'o');
  await device.synced();

  const shown = new Set();
  device.store.subscribe(() => shown.add(device.order('o').lines[0].qty));
  answersToLose = 1;
  await device.make('line.add', {orderId: 'o', productId: 'soup'});
  await device.synced();
  expect([...shown]).toEqual([2]);
});

test('a revoked token leads to sign-in, with the queue and the letter kept', async () => {
  const outlet = await openOutlet();
  const device = await openDevice(outlet);
  const {id, letter} = device.select(selectDevice);
  device.setOffline(true);
  await sellSoup(device, 'o');
  await outlet.call('POST', `/devices/${id}/sign-out`, {
    password: outlet.password,
  });
  device.setOffline(false);
  await device.until(state => selectStage(state) === 'signIn');
  expect(device.select(selectWaitingCount)).toBe(1);

  await device.signIn();
  await device.synced();
  expect(await ordersOnServer(outlet)).toMatchObject([
    {receiptNumber: `${letter}-000001`},
  ]);
  expect(device.select(selectDevice).letter).toBe(letter);
});

test('a queue is never sent to another outlet', async () => {
  const outlet = await openOutlet();
  const other = await signUpOutlet(
    sendToFake(outlet.server),
    'other@example.com',
  );
  const device = await openDevice(outlet);
  device.setOffline(true);
  await sellSoup(device, 'first');
  await device.run(signOut);
  device.setOffline(false);

  await device.signIn(other);
  device.enter('mia');
  await sellSoup(device, 'second');
  await device.synced();
  await device.run(signOut);
  await device.signIn(outlet);
  await device.synced();
  expect(await ordersOnServer(other)).toMatchObject([{id: 'second'}]);
  expect(await ordersOnServer(outlet)).toMatchObject([{id: 'first'}]);
});

test('a Wi-Fi login page is not taken for the server', async () => {
  const outlet = await openOutlet();
  let isCaptive = false;
  const httpAdapter = async config =>
    isCaptive
      ? {status: 200, data: '<html>Log in</html>', headers: {}, config}
      : outlet.server.httpAdapter(config);
  const device = await openDevice(outlet, {services: {httpAdapter}});
  isCaptive = true;
  await sellSoup(device, 'o');
  await device.until(state => !selectOnline(state));
  expect(device.select(selectWaitingCount)).toBe(1);
});

test('a sale is dated by the server’s clock when the device’s is wrong, offline too', async () => {
  const outlet = await openOutlet();
  const clock = {now: () => Date.now() - 30 * HOUR_MS};
  const device = await openDevice(outlet, {services: {clock}});
  device.setOffline(true);
  await device.restart();
  device.enter('mia');
  const {closedAt} = await sellSoup(device, 'o');
  expect(Math.abs(closedAt - Date.now())).toBeLessThan(HOUR_MS);
});

settingEffect(
  'device.notifyChanges',
  [
    [true, ['T1 was changed on another device']],
    [false, []],
  ],
  async settings => {
    const outlet = await openOutlet({settings});
    const mine = await openDevice(outlet, {staffId: 'carl'});
    const other = await openDevice(outlet);
    await orderSoup(mine, 'o', 't1');
    await mine.synced();
    await other.until(state => selectOrder(state, 'o')?.lines.length);
    await other.make('line.add', {orderId: 'o', productId: 'tea'});
    await mine.until(state => selectOrder(state, 'o').lines.length === 2);
    return mine.seen.notifications.map(({body}) => body);
  },
);
