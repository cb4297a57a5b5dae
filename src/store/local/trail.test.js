import range from 'lodash/range';
import {openDevice, openOutlet} from '../../../test/device.js';
import {ordersOnServer} from '../../../test/outletOnServer.js';
import {sellSoup} from '../../../test/sales.js';
import {DAY_MS} from 'domain/calendar';
import {holdRecentBills} from 'store/sync/recentBills';
import {outletStore} from './sagas';

const isPage = key => key.includes('/trail/');
const pagesOn = device =>
  [...device.services.storage.rows.keys()].filter(isPage);

async function sellMany(device, prefix) {
  for (const index of range(20)) {
    await sellSoup(device, `${prefix}${index}`);
    await device.synced();
  }
}

test('the trail takes few rows, none of which a start reads, and comes back whole', async () => {
  const outlet = await openOutlet();
  const device = await openDevice(outlet);
  const backup = await outlet.server.backup();
  await sellMany(device, 'o');
  expect(pagesOn(device).length).toBeGreaterThan(1);
  expect(pagesOn(device).length).toBeLessThan(8);

  device.setOffline(true);
  const reads = jest.spyOn(device.services.storage, 'getMany');
  await device.restart();
  expect(reads.mock.calls.flat(2).filter(isPage)).toEqual([]);

  await outlet.server.rollBack(backup);
  device.enter('mia');
  device.setOffline(false);
  await sellSoup(device, 'since');
  await device.synced();
  expect(await ordersOnServer(outlet)).toHaveLength(21);
});

test('the trail is kept for as long as bills are', async () => {
  let daysLater = 0;
  const clock = {now: () => Date.now() + daysLater * DAY_MS};
  const device = await openDevice(await openOutlet({clock}));
  const pagesAfter = async days => {
    daysLater = days;
    await device.run(holdRecentBills, await device.run(outletStore));
    return pagesOn(device);
  };
  await sellMany(device, 'o');
  const all = pagesOn(device);
  expect(await pagesAfter(6)).toEqual(all);
  expect(await pagesAfter(8)).toEqual(all.slice(-1));
});
