import {readFile} from 'node:fs/promises';
import {LAN_HOST} from './support/browser.js';
import {expect, test} from './support/fixtures.js';
import {addServices} from './support/services.js';

async function openTab(context, origin) {
  const page = await context.newPage();
  await page.goto(`${origin}/health`);
  return page;
}

const acquire = page =>
  page.evaluate(() => window.services.soleInstance.acquire(() => {}));

for (const [place, host] of [
  ['this computer', '127.0.0.1'],
  ['a plain-http LAN address', LAN_HOST],
]) {
  test.describe(`on ${place}`, () => {
    let newTab;

    test.beforeEach(async ({context, server}) => {
      await addServices(context);
      newTab = () => openTab(context, server.url.replace('127.0.0.1', host));
    });

    test('rows and the token outlive the tab', async () => {
      const first = await newTab();
      await first.evaluate(async () => {
        const {secrets, storage} = window.services;
        await secrets.set('token');
        await storage.setMany({kept: '1', removed: '2'});
        await storage.removeMany(['removed']);
      });
      await first.close();

      const second = await newTab();
      const found = await second.evaluate(() => {
        const {secrets, storage} = window.services;
        return Promise.all([
          secrets.get(),
          storage.getAllKeys(),
          storage.getMany(['kept', 'removed']),
        ]);
      });
      expect(found).toEqual(['token', ['kept'], {kept: '1', removed: null}]);
    });

    test('one tab at a time owns the store @sync', async () => {
      const [first, second, third] = [
        await newTab(),
        await newTab(),
        await newTab(),
      ];
      expect(await first.evaluate(() => 'locks' in navigator)).toBe(
        host !== LAN_HOST,
      );
      expect(await acquire(first)).toBe(true);
      expect(await acquire(second)).toBe(false);

      await first.reload();
      expect(await acquire(first)).toBe(true);

      await first.close();
      const race = await Promise.all([acquire(second), acquire(third)]);
      expect(race.sort()).toEqual([false, true]);
    });

    test('a shared file is downloaded as it was written', async () => {
      const page = await newTab();
      const file = {name: 'sales.csv', mimeType: 'text/csv', text: 'Phở,5.00'};
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.evaluate(shared => window.services.share.file(shared), file),
      ]);

      expect(download.suggestedFilename()).toBe(file.name);
      expect(await readFile(await download.path(), 'utf8')).toBe(file.text);
    });
  });
}

test('a crash report holds the error and nothing about the person', async ({
  context,
  server,
}) => {
  const envelopes = [];
  await context.route('**/api/1/envelope/**', route => {
    envelopes.push(route.request().postData());
    return route.fulfill({json: {}});
  });
  await addServices(context, `${server.url.replace('//', '//key@')}/1`);
  const page = await openTab(context, server.url);

  await page.evaluate(() => {
    console.log('Mia opened T1');
    window.services.crashReports.capture(new Error('Sync failed'), {
      area: 'sync',
    });
  });

  await expect.poll(() => envelopes.join()).toContain('Sync failed');
  expect(envelopes).toHaveLength(1);
  const event = JSON.parse(envelopes[0].split('\n').at(-1));
  expect(event.tags).toEqual({area: 'sync'});
  for (const field of ['breadcrumbs', 'request', 'user']) {
    expect(event).not.toHaveProperty(field);
  }
});
