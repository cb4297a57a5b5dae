import range from 'lodash/range';
import {openDevice, openOutlet} from '../../../test/device.js';
import {cardPayment, orderSoup, sellSoup} from '../../../test/sales.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {perform} from 'store/changes/sagas';
import {compareClocks} from 'store/clock/sagas';
import {readHeldBills, recallBill} from 'store/records/sagas';
import {selectAll} from 'store/records/selectors';
import {selectStage} from 'store/session/selectors';
import {holdRecentBills} from 'store/sync/recentBills';
import {DEVICE_FORMAT} from './deviceRows';
import {outletStore} from './sagas';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a payment that cannot be stored never shows as taken, and uses no number', async () => {
  const device = await openDevice(await openOutlet());
  await orderSoup(device, 'o');
  await device.synced();
  const {storage} = device.services;
  const shown = new Set();
  device.store.subscribe(() => shown.add(device.order('o').payments.length));

  const full = jest
    .spyOn(storage, 'setMany')
    .mockRejectedValue(new Error('Full'));
  const {ok} = await device.run(perform, 'payment.take', cardPayment('o'));
  expect(ok).toBe(false);
  expect(shown.has(1)).toBe(false);
  expect(device.seen.toasts.at(-1).message).toMatch(/storage is full/);

  full.mockRestore();
  const bill = await device.make('payment.take', cardPayment('o'));
  expect(bill.receiptNumber).toBe('A-000001');
});

test('a double tap records one payment', async () => {
  const device = await openDevice(await openOutlet());
  await orderSoup(device, 'o');
  const tender = {...cardPayment('o'), tenderedCents: 200};
  await Promise.all([1, 2].map(() => device.make('payment.take', tender)));
  expect(device.order('o').payments).toHaveLength(1);
});

test('settled bills leave memory, and come back from the disk offline', async () => {
  const outlet = await openOutlet();
  const device = await openDevice(outlet);
  for (const index of range(60)) {
    await sellSoup(device, `o${index}`);
    await device.synced();
  }
  expect(Object.keys(device.select(selectAll, 'order')).length).toBeLessThan(
    45,
  );

  device.setOffline(true);
  await device.restart();
  expect(await device.run(readHeldBills)).toHaveLength(60);
  expect(await device.run(recallBill, 'o0')).toMatchObject({
    receiptNumber: 'A-000001',
  });
});

test('a tab that was taken over writes nothing more', async () => {
  let loseLock;
  const soleInstance = {acquire: async onLost => Boolean((loseLock = onLost))};
  const device = await openDevice(await openOutlet(), {
    services: {soleInstance},
  });
  loseLock();
  const before = new Map(device.services.storage.rows);
  device.enter('mia');
  const {ok} = await device.run(perform, 'order.open', {orderId: 'o'});
  expect([ok, device.select(selectStage)]).toEqual([false, 'otherTab']);
  expect(device.services.storage.rows).toEqual(before);
});

test('a store from a later release is left untouched', async () => {
  const device = await openDevice(await openOutlet());
  const {rows} = device.services.storage;
  rows.set('device', JSON.stringify({format: DEVICE_FORMAT + 1}));
  const before = new Map(rows);
  await device.restart();
  expect(device.select(selectStage)).toBe('storeFailed');
  expect(rows).toEqual(before);
});

settingEffect(
  'device.keepDays',
  [
    [7, ['synced', 'unsent']],
    [2, ['unsent']],
  ],
  async settings => {
    let daysLater = 0;
    const clock = {now: () => Date.now() + daysLater * DAY_MS};
    const outlet = await openOutlet({settings, clock});
    const other = await openDevice(outlet);
    await sellSoup(other, 'synced');
    await other.synced();
    const device = await openDevice(outlet);
    const tidy = async () =>
      device.run(holdRecentBills, await device.run(outletStore));
    await tidy();

    daysLater = 5;
    await device.run(compareClocks);
    device.setOffline(true);
    await sellSoup(device, 'unsent');
    await tidy();
    return (await device.run(readHeldBills)).map(({id}) => id).sort();
  },
);
