import {readFileSync} from 'node:fs';
import {startServer} from './support/serverProcess.js';
import {expect, test as base} from './support/fixtures.js';
import {button, goTo, sheet} from './support/shell.js';

// A server of its own, which has never made a backup.
const test = base.extend({
  async server({}, provide) {
    const server = await startServer();
    await provide(server);
    await server.dispose();
  },
});

test('Manage shows the last backup, and gives the owner her data', async ({
  server,
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  await server.kill();
  await server.start();
  await expect
    .poll(async () => (await outlet.call('GET', '/backups')).lastAt)
    .toBeTruthy();
  const page = await openTill(outlet);
  await goTo(page, 'Manage');
  await button(page, 'Backups').click();
  await expect(page.getByText(/last backed itself up .* ago/)).toBeVisible();
  await button(page, 'Download my data').click();
  await sheet(page)
    .getByLabel(/password/i)
    .first()
    .fill(outlet.password);
  const downloading = page.waitForEvent('download');
  await button(page, 'Download').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^outlet-[\d-]+\.sqlite$/);
  expect(readFileSync(await download.path(), 'latin1')).toMatch(
    /^SQLite format 3[^]*Corner Kitchen[^]*SHA-256 \w{64}$/,
  );
});
