import range from 'lodash/range';
import {openDevice, openOutlet} from '../../../test/device.js';
import {sellSoup} from '../../../test/sales.js';

const HOUR_MS = 3_600_000;

test('the list of devices says which one last had sales waiting', async () => {
  let now = Date.now();
  const outlet = await openOutlet({clock: {now: () => now}});
  const [away, steady] = [await openDevice(outlet), await openDevice(outlet)];
  away.setOffline(true);
  const since = now;
  // More changes than one batch holds.
  for (const index of range(40)) {
    await sellSoup(away, `o${index}`);
  }
  now += HOUR_MS;
  await sellSoup(steady, 'prompt');
  away.setOffline(false);
  await Promise.all([away.synced(), steady.synced()]);

  const {devices} = await outlet.call('GET', '/devices');
  expect(devices.map(({backlog}) => backlog)).toEqual([
    {bills: 40, since, at: now, isSent: true},
    undefined,
    undefined,
  ]);
});
