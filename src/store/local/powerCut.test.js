import {openDevice, openOutlet} from '../../../test/device.js';
import {ordersOnServer} from '../../../test/outletOnServer.js';
import {orderSoup, sellSoup} from '../../../test/sales.js';
import {selectOrder} from 'store/records/selectors';

/** Sells twice, and then undoes all that the device wrote for the second sale. */
async function afterPowerCut({isOffline, services}) {
  const outlet = await openOutlet();
  const device = await openDevice(outlet, {services});
  await sellSoup(device, 'first');
  await device.synced();
  const {rows} = device.services.storage;
  const onDisk = new Map(rows);
  await sellSoup(device, 'undone');
  await device.synced();

  device.store.stop();
  rows.clear();
  onDisk.forEach((text, key) => rows.set(key, text));
  device.setOffline(isOffline);
  await device.restart();
  device.enter('mia');
  return {outlet, device};
}

async function expectNothingTwice({outlet, device}) {
  await sellSoup(device, 'next');
  await device.restart();
  device.enter('mia');
  await orderSoup(device, 'open');
  device.setOffline(false);
  await device.synced();
  const orders = await ordersOnServer(outlet);
  expect(orders.map(order => [order.receiptNumber, order.callNumber])).toEqual([
    ['A-000001', 'A1'],
    ['A-000002', 'A2'],
    ['A-000003', 'A3'],
    [null, 'A4'],
  ]);
  expect(orders.flatMap(({seen}) => Object.values(seen))).toEqual([
    3, 6, 9, 11,
  ]);
}

test('no number comes twice after a power cut, though the network is down too', async () => {
  await expectNothingTwice(await afterPowerCut({isOffline: true}));
});

test('with no copy of its counters, a device takes them from its own bills', async () => {
  const failing = () => Promise.reject(new Error('Keychain locked'));
  const cut = await afterPowerCut({
    isOffline: false,
    services: {counterCopy: {get: failing, set: failing}},
  });
  await cut.device.until(state => selectOrder(state, 'undone'));
  await expectNothingTwice(cut);
});
