import fs from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {readConfig} from '../server/config.js';
import {serve} from '../server/serve.js';
import {enterPin, signIn} from './support/admin.js';
import {LAN_HOST, launchOptions, SIZES} from './support/browser.js';
import {test as base, expect} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {billsOnServer, settle} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';
import {goTo} from './support/shell.js';

const test = base.extend({
  // The real server on a copy of the built app, so that a test can release another.
  async server({}, provide, {outputDir}) {
    const webRoot = path.join(outputDir, 'web');
    fs.cpSync(path.join(import.meta.dirname, '../dist/web'), webRoot, {
      recursive: true,
    });
    const startAt = PORT =>
      serve(readConfig({PORT, DATA_DIR: outputDir}), webRoot);
    let running = await startAt('0');
    const {port} = running;
    await provide({
      url: `http://127.0.0.1:${port}`,
      lanUrl: `http://${LAN_HOST}:${port}/`,
      webRoot,
      stop: () => running.stop(),
      start: async () => (running = await startAt(`${port}`)),
    });
    await running.stop();
  },

  /** `openBrowser()` closes the tablet's browser, and opens it again at the till's address. */
  async openBrowser({server, watchForErrors}, provide, {outputDir}) {
    let context;
    await provide(async () => {
      await context?.close();
      context = await chromium.launchPersistentContext(
        path.join(outputDir, 'profile'),
        {...launchOptions(), viewport: SIZES.tablet},
      );
      watchForErrors(context);
      const page = await context.newPage();
      const renewed = page.waitForEvent(
        'requestfinished',
        request =>
          request.url() === server.lanUrl && !request.isNavigationRequest(),
      );
      renewed.catch(() => {});
      await page.goto(server.lanUrl);
      return Object.assign(page, {renewed});
    });
    await context?.close();
  },
});

/** Gives every script a new name, as a new build does. Returns the old name of the first. */
function release({webRoot}) {
  const assets = path.join(webRoot, 'assets');
  const scripts = fs.readdirSync(assets).filter(name => name.endsWith('.js'));
  const renamed = text =>
    scripts.reduce(
      (all, name) => all.replaceAll(name, name.replace(/\.js$/, '-2.js')),
      text,
    );
  for (const name of [
    'index.html',
    'files.json',
    ...scripts.map(script => `assets/${script}`),
  ]) {
    const text = fs.readFileSync(path.join(webRoot, name), 'utf8');
    fs.rmSync(path.join(webRoot, name));
    fs.writeFileSync(
      path.join(webRoot, renamed(name)),
      renamed(text).replace('<title>Rest', '<title>New Rest'),
    );
  }
  return scripts.find(name => name.startsWith('start-'));
}

test('on plain HTTP the till starts and sells with the server down, and asks before a reload', async ({
  server,
  createOutlet,
  openBrowser,
}) => {
  const outlet = await createOutlet();
  const first = await openBrowser();
  await signIn(first, outlet);
  await first.getByRole('group', {name: 'Staff', exact: true}).waitFor();
  await first.renewed;
  await server.stop();

  const page = await openBrowser();
  await enterPin(page, outlet.records.staff[0]);
  await seatGuests(page, 'T1');
  await addItems(page, 'Soup');
  await startPayment(page);
  await settle(page, ['Cash']);
  await goTo(page, 'Bills');
  await expect(page.getByText('A-000001').first()).toBeVisible();

  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => location.reload()));
  await (await asking).dismiss();
  await expect(page.getByText('1 change waiting')).toBeVisible();

  await server.start();
  expect(await billsOnServer(outlet, 1)).toMatchObject([
    {receiptNumber: 'A-000001'},
  ]);
});

test('a kept page fetches a new release, which then starts with the server down too', async ({
  server,
  openBrowser,
}) => {
  await (
    await openBrowser()
  ).renewed;
  release(server);
  await expect(await openBrowser()).toHaveTitle('New Restaurant POS');
  await server.stop();
  const page = await openBrowser();
  await expect(page).toHaveTitle('New Restaurant POS');
  await expect(page.getByLabel('E-mail')).toBeVisible();
  await server.start();
});

test('a kept page whose script is gone is told to fetch itself again', async ({
  server,
  request,
}) => {
  const answer = await request.get(`${server.url}/assets/${release(server)}`);
  expect(await answer.text()).toContain("fetch('/', {cache: 'reload'})");
  expect(answer.headers()['cache-control']).toBe('no-store');
});
