import fs from 'node:fs';
import path from 'node:path';
import {readConfig} from '../server/config.js';
import {serve} from '../server/serve.js';
import {test as base, expect} from './support/fixtures.js';

const BUILT_APP = path.join(import.meta.dirname, '../dist/web');
const OLD_TITLE = 'Restaurant POS';
const NEW_TITLE = 'New release';

// The real server on a copy of the built app, so that a test can release another.
const test = base.extend({
  async server({}, provide, {outputDir}) {
    const webRoot = path.join(outputDir, 'web');
    fs.cpSync(BUILT_APP, webRoot, {recursive: true});
    const config = readConfig({PORT: '0', DATA_DIR: outputDir});
    const {port, stop} = await serve(config, webRoot);
    await provide({url: `http://127.0.0.1:${port}`, webRoot});
    await stop();
  },
});

test.use({serviceWorkers: 'allow'});

function release({webRoot}) {
  const edit = (name, before, after) => {
    const file = path.join(webRoot, name);
    fs.writeFileSync(
      file,
      fs.readFileSync(file, 'utf8').replace(before, after),
    );
  };
  edit('index.html', OLD_TITLE, NEW_TITLE);
  edit('serviceWorker.js', /"revision":"/g, '$&new-');
}

const stored = page => page.evaluate(() => navigator.serviceWorker.ready);

const findsRelease = page =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return Boolean((await registration.update()).waiting);
  });

test('the browser stores every file of the app, and no answer of the API @sync', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(), {staff: null});
  await stored(page);
  await page.reload();
  await page.waitForResponse(/\/sync/);

  const paths = await page.evaluate(async () => {
    const stores = (await caches.keys()).map(name => caches.open(name));
    const requests = stores.map(async store => (await store).keys());
    return (await Promise.all(requests))
      .flat()
      .map(({url}) => new URL(url).pathname.slice(1));
  });
  const files = fs
    .readdirSync(BUILT_APP, {recursive: true})
    .filter(name => path.extname(name) && name !== 'serviceWorker.js');
  expect(paths.sort()).toEqual(files.sort());
});

test('a new release takes over at the next start, but never under an open page @sync', async ({
  context,
  page,
  server,
}) => {
  await page.goto('/');
  await stored(page);
  await page.reload();
  release(server);
  await expect.poll(() => findsRelease(page)).toBe(true);

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('open in another tab')).toBeVisible();
  await expect(secondTab).toHaveTitle(OLD_TITLE);
  await expect(page).toHaveTitle(OLD_TITLE);
  await secondTab.close();

  await context.setOffline(true);
  await page.reload();
  await expect(page).toHaveTitle(NEW_TITLE);
  await expect(page.getByLabel('Password', {exact: true})).toBeVisible();
});
