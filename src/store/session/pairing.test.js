import {openDevice, openOutlet, pairDevice} from '../../../test/device.js';
import {allRecords, ordersOnServer} from '../../../test/outletOnServer.js';
import {cardPayment, orderSoup, sellSoup} from '../../../test/sales.js';
import {DAY_MS} from 'domain/calendar';
import {makePairingCode} from 'store/admin/pairing';
import {saveRecords} from 'store/records/sagas';
import {selectOrder} from 'store/records/selectors';
import {selectOpenAttention} from 'store/sync/selectors';
import {signIn, signInAsOwner, signOut} from './sagas';
import {selectDevice, selectIsPaired, selectStage} from './selectors';

const NEW_PRICE = [{id: 'tea', priceCents: 999}];

const receiptsOf = async outlet =>
  (await ordersOnServer(outlet)).map(order => order.receiptNumber).sort();

async function pairedOutlet(options) {
  const outlet = await openOutlet(options);
  const owner = await openDevice(outlet);
  return {outlet, owner, phone: await pairDevice(owner)};
}

test('a paired device sells offline and through a restart, but saves no price', async () => {
  const {outlet, phone} = await pairedOutlet();
  phone.setOffline(true);
  await phone.restart();
  phone.enter('mia');
  await sellSoup(phone, 'sale');
  phone.setOffline(false);
  await phone.synced();
  expect(await receiptsOf(outlet)).toEqual(['B-000001']);
  expect(phone.select(selectIsPaired)).toBe(true);
  expect(await phone.run(saveRecords, 'product', NEW_PRICE)).toMatchObject({
    ok: false,
    message: expect.stringContaining('joined with a code'),
  });
});

test('a till opened as localhost links to an address that a phone can reach', async () => {
  const outlet = await openOutlet();
  const addresses = ['http://127.0.0.1:3000', 'http://192.168.1.20:3000'];
  const httpAdapter = async config =>
    config.url === '/devices/code'
      ? {status: 200, data: {code: 'K01M7XQ2ZB', endsAt: 1, now: 0, addresses}}
      : outlet.server.httpAdapter(config);
  const owner = await openDevice(outlet, {services: {httpAdapter}});
  expect((await owner.run(makePairingCode)).data).toMatchObject({
    address: 'http://192.168.1.20:3000',
    isReachable: true,
  });
});

test('the owner’s password lifts its limits, and it keeps its letter and unsent sales', async () => {
  const {outlet, phone} = await pairedOutlet();
  phone.setOffline(true);
  await sellSoup(phone, 'first');
  phone.isOffline = false;
  const wrong = await phone.run(signInAsOwner, {...outlet, password: 'wrong'});
  expect([wrong.ok, phone.select(selectIsPaired)]).toEqual([false, true]);

  expect(await phone.run(signInAsOwner, outlet)).toEqual({ok: true});
  expect(phone.select(selectStage)).toBe('selling');
  await sellSoup(phone, 'second');
  await phone.synced();
  expect(await receiptsOf(outlet)).toEqual(['B-000001', 'B-000002']);

  await phone.restart();
  phone.enter('mia');
  expect(phone.select(selectIsPaired)).toBe(false);
  expect((await phone.run(saveRecords, 'product', NEW_PRICE)).ok).toBe(true);
});

test('a device that had the password signs out offline, and joins as itself', async () => {
  const outlet = await openOutlet();
  const [owner, phone] = [await openDevice(outlet), await openDevice(outlet)];
  const before = phone.select(selectDevice);
  phone.setOffline(true);
  await sellSoup(phone, 'sale');
  await phone.run(signOut);
  phone.setOffline(false);

  const {code} = (await owner.run(makePairingCode)).data;
  expect(await phone.run(signIn, {code})).toEqual({ok: true});
  await phone.synced();
  expect(phone.select(selectDevice)).toEqual(before);
  expect(phone.select(selectIsPaired)).toBe(true);
  expect(await receiptsOf(outlet)).toEqual(['B-000001']);
});

test('a phone that was off for a fortnight learns that its open bill was paid', async () => {
  let skipped = 0;
  const clock = {now: () => Date.now() + skipped};
  const {owner, phone} = await pairedOutlet({clock});
  await orderSoup(owner, 'lunch', 't1');
  await phone.until(state => selectOrder(state, 'lunch'));
  phone.setOffline(true);
  await phone.restart();
  await owner.make('payment.take', cardPayment('lunch'));
  await owner.synced();

  skipped = 14 * DAY_MS;
  await orderSoup(owner, 'dinner', 't2');
  await owner.synced();
  phone.setOffline(false);
  await phone.until(state => selectOrder(state, 'dinner'));
  expect(phone.order('lunch')).toBeUndefined();
});

test('after a restore it gives back its sales and stays listed', async () => {
  const outlet = await openOutlet();
  const owner = await openDevice(outlet);
  const backup = await outlet.server.backup();
  const phone = await pairDevice(owner);
  owner.store.stop();
  await sellSoup(phone, 'lost');
  await phone.synced();

  await outlet.server.restore(backup);
  await sellSoup(phone, 'since');
  await phone.synced();
  expect(await receiptsOf(outlet)).toEqual(['B-000001', 'B-000002']);
  const ids = (await allRecords(outlet)).map(({id}) => id);
  expect(ids).toContain(phone.select(selectDevice).id);
  expect(phone.select(selectOpenAttention)).toEqual([]);
});
