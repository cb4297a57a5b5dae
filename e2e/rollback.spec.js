import {cpSync, rmSync} from 'node:fs';
import {ordersOnServer} from '../test/outletOnServer.js';
import {expect, test as base} from './support/fixtures.js';
import {orderAt, tableTile} from './support/floor.js';
import {startServer} from './support/serverProcess.js';

// A server of its own, since every outlet on it goes back in time.
const test = base.extend({
  async server({}, provide) {
    const server = await startServer();
    await provide(server);
    await server.dispose();
  },
});

test('orders return after an older data folder is copied back', async ({
  server,
  createOutlet,
  openTill,
}, testInfo) => {
  const copy = testInfo.outputPath('yesterday');
  async function whileStopped(from, to) {
    await server.kill();
    rmSync(to, {recursive: true, force: true});
    cpSync(from, to, {recursive: true});
    await server.start();
  }
  const outlet = await createOutlet();
  const totals = async () =>
    (await ordersOnServer(outlet)).map(order => order.totals.totalCents).sort();
  const [first, second] = [await openTill(outlet), await openTill(outlet)];
  await whileStopped(server.dataDir, copy);

  await second.context().setOffline(true);
  await orderAt(first, 'T1', 2, 'Soup');
  await expect.poll(totals, {timeout: 20_000}).toEqual([500]);
  await orderAt(second, 'T2', 2, 'Tea');
  await first.context().setOffline(true);
  await whileStopped(copy, server.dataDir);

  await second.context().setOffline(false);
  await expect.poll(totals, {timeout: 20_000}).toEqual([250]);
  await first.context().setOffline(false);
  await expect.poll(totals, {timeout: 20_000}).toEqual([250, 500]);
  for (const page of [first, second]) {
    for (const table of ['T1', 'T2']) {
      await expect(tableTile(page, table)).toHaveAccessibleName(/Occupied/);
    }
  }
});
