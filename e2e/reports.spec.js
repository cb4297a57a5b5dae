import {readFile} from 'node:fs/promises';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {billsOnServer, outletSelling, settle} from './support/payment.js';
import {printed, recordPrints} from './support/printing.js';
import {addItems, startPayment} from './support/register.js';
import {settingEffect} from './support/settingEffect.js';
import {button, goTo} from './support/shell.js';

async function sell(page, items, tenders = {Card: undefined}) {
  await seatGuests(page, 'T1');
  await addItems(page, ...items);
  await startPayment(page);
  await settle(page, ...Object.entries(tenders));
}

const tiles = page =>
  page.getByRole('list', {name: 'Summary'}).getByRole('listitem');

const expectSummary = (page, texts) =>
  expect(tiles(page)).toContainText(texts, {useInnerText: true});

const expectRows = (page, name, texts) =>
  expect(
    page
      .getByRole('table', {name})
      .getByRole('row')
      .filter({has: page.getByRole('cell')}),
  ).toHaveText(texts, {useInnerText: true});

test('the day’s report shows tax per rate and sales by payment method @acceptance @reports', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(outletSelling(5000)));
  await sell(page, ['Pasta', 'Wine']);
  await sell(page, ['Set menu'], {Card: '20.00', Cash: '40.00'});
  await goTo(page, 'Reports');

  await expectSummary(page, ['Sales $82.20', 'Bills 2', 'Average bill $41.10']);
  await expectRows(page, 'Tax collected', [
    'Food tax 6% 10.00 0.60',
    'Alcohol tax 8% 20.00 1.60',
    'Total 2.20',
  ]);
  await expectRows(page, 'Sales by payment method', [
    'Card 2 52.20',
    'Cash 1 30.00',
    'Sales 82.20',
  ]);
  const chart = page.getByRole('img', {name: 'Highest: Card, $52.20'});
  await expect(chart.locator('path')).toHaveCount(2);
});

test('days with no bills show zeros and a hint @reports', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await sell(page, ['Soup']);
  await goTo(page, 'Reports');
  await button(page, 'Other dates').click();
  await page.getByLabel('From', {exact: true}).fill('2020-01-01');
  await expect(page.getByText('01/01/2020 –')).toBeVisible();
  await expectSummary(page, ['Sales $5.00']);

  await page.getByLabel('To', {exact: true}).fill('2020-12-31');
  await expectSummary(page, ['Sales $0.00', 'Bills 0', 'Average bill $0.00']);
  await expect(page.getByText('No bills in this period')).toBeVisible();
});

test('offline, a phone reports today from its own bills, and says so @reports', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const page = await openTill(outlet, {size: 'phone'});
  await page.context().setOffline(true);
  await sell(page, ['Soup']);
  await sell(await openTill(outlet), ['Salad']);
  await goTo(page, 'Reports');
  const warning = page.getByText('Sales on other devices may be missing');
  await expect(warning).toBeVisible();
  await expectSummary(page, ['Sales $5.00']);

  await button(page, 'Yesterday').click();
  await expect(page.getByText('This report needs the server')).toBeVisible();
  await expect(button(page, 'Export CSV')).toBeDisabled();

  await button(page, 'Today').click();
  await page.context().setOffline(false);
  await expectSummary(page, ['Sales $12.00']);
  await expect(warning).toBeHidden();
});

test('an open report takes in a late device’s sales as they arrive @reports', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const [late, page] = [await openTill(outlet), await openTill(outlet)];
  await late.context().setOffline(true);
  await sell(late, ['Soup']);
  // With the time of day standing still, only the sale itself can refresh the report.
  await page.clock.setFixedTime(Date.now());
  await goTo(page, 'Reports');
  await expectSummary(page, ['Sales $0.00']);
  await late.context().setOffline(false);
  await expectSummary(page, ['Sales $5.00']);
});

test('a report downloads as CSV, and its summary prints @reports', async ({
  createOutlet,
  openTill,
}) => {
  const products = [{id: 'soup', name: 'Crème brûlée'}];
  const page = await openTill(await createOutlet({products}));
  await sell(page, ['Crème brûlée']);
  await goTo(page, 'Reports');
  await expectSummary(page, ['Sales $5.00']);

  const downloading = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^sales-[\d-]{10}\.csv$/);
  const text = await readFile(await download.path(), 'utf8');
  expect(text).toMatch(/^\uFEFF"Sales report"/);
  expect(text).toContain('"Crème brûlée",1,5.00');

  await recordPrints(page);
  await button(page, 'Print summary').click();
  await expect
    .poll(() => printed(page))
    .toEqual([expect.arrayContaining(['Bills 1', 'Card 5.00'])]);
});

settingEffect(
  'report.range',
  [
    ['today', ['Today', 'Sales$5.00']],
    ['yesterday', ['Yesterday', 'Sales$0.00']],
    ['this week', ['This week', 'Sales$5.00']],
    ['this month', ['This month', 'Sales$5.00']],
  ],
  async (settings, {createOutlet, openTill}) => {
    const outlet = await createOutlet({settings});
    const page = await openTill(outlet);
    await sell(page, ['Soup']);
    await billsOnServer(outlet, 1);
    await goTo(page, 'Reports');
    const sales = await tiles(page).first().textContent();
    const range = page.getByRole('button', {name: /day|This/, pressed: true});
    return [await range.textContent(), sales];
  },
);
