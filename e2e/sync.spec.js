import {ordersOnServer} from '../test/outletOnServer.js';
import {enterPin} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {openTable, orderAt, startTakeaway, tableTile} from './support/floor.js';
import {settle} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';
import {button, goTo} from './support/shell.js';

const MIA = {name: 'Mia', pin: '1234'};
const WITHIN_TEN_SECONDS = {timeout: 10_000};
const STORING_THE_APP = {serviceWorkers: 'allow'};
const PRODUCTS = [
  {id: 'feast', name: 'Feast', priceCents: 2750},
  {id: 'lunch', name: 'Lunch', priceCents: 1200},
  {id: 'dinner', name: 'Dinner', priceCents: 1500},
];

const setOffline = (page, isOffline) => page.context().setOffline(isOffline);
const expectWaiting = (page, text) =>
  expect(page.getByText(`Offline – ${text} waiting`)).toBeVisible();

/** A start with no network needs the service worker to have stored the app. */
async function goOfflineForGood(page) {
  await page.evaluate(() => navigator.serviceWorker.ready);
  await setOffline(page, true);
}

async function restart(page) {
  await page.reload();
  await enterPin(page, MIA);
}

async function payBy(page, method) {
  await startPayment(page);
  await settle(page, [method]);
}

async function sellTakeaway(page, product) {
  await startTakeaway(page);
  await addItems(page, product);
  await payBy(page, 'Cash');
}

async function twoTills({createOutlet, openTill}, options) {
  const outlet = await createOutlet({products: PRODUCTS});
  return {
    outlet,
    a: await openTill(outlet, options),
    b: await openTill(outlet),
  };
}

test('an offline sale waits as one change, and reaches a second device on reconnecting @acceptance @sync', async ({
  createOutlet,
  openTill,
}) => {
  const {a, b} = await twoTills({createOutlet, openTill});
  await goTo(b, 'Bills');
  await setOffline(a, true);
  await sellTakeaway(a, 'Soup');
  await expectWaiting(a, '1 change');

  await setOffline(a, false);
  await expect(b.getByText('A-000001')).toBeVisible(WITHIN_TEN_SECONDS);
  await expect(a.getByText(/^Offline/)).toBeHidden();
});

test('an offline payment survives a restart, and the server’s older copy never reopens it @sync', async ({
  createOutlet,
  openTill,
}) => {
  const {outlet, a, b} = await twoTills(
    {createOutlet, openTill},
    STORING_THE_APP,
  );
  await orderAt(b, 'T5', 2, 'Feast');
  await expect(tableTile(a, 'T5')).toHaveAccessibleName(/27\.50/);
  await goOfflineForGood(a);
  await openTable(a, 'T5');
  await payBy(a, 'Card');
  await restart(a);
  await expect(tableTile(a, 'T5')).toHaveAccessibleName(/Free/);
  await expectWaiting(a, '1 change');
  await orderAt(b, 'T6', 2, 'Soup');

  await setOffline(a, false);
  await expect(tableTile(b, 'T5')).toHaveAccessibleName(
    /Free/,
    WITHIN_TEN_SECONDS,
  );
  await expect(tableTile(a, 'T6')).toHaveAccessibleName(/Occupied/);
  await expect(tableTile(a, 'T5')).toHaveAccessibleName(/Free/);
  expect(
    (await ordersOnServer(outlet)).find(({tableId}) => tableId === 't5'),
  ).toMatchObject({
    status: 'paid',
    payments: [{amountCents: 2750}],
  });
});

test('receipt numbers given offline are unique, and unchanged by the sync @sync', async ({
  createOutlet,
  openTill,
}) => {
  const {outlet, a, b} = await twoTills(
    {createOutlet, openTill},
    STORING_THE_APP,
  );
  await goOfflineForGood(a);
  await setOffline(b, true);
  await sellTakeaway(a, 'Lunch');
  await sellTakeaway(b, 'Dinner');
  await restart(a);
  await sellTakeaway(a, 'Lunch');

  await Promise.all([a, b].map(page => setOffline(page, false)));
  const receipts = async () =>
    (await ordersOnServer(outlet))
      .map(bill => `${bill.receiptNumber} ${bill.totals.totalCents}`)
      .sort();
  await expect
    .poll(receipts)
    .toEqual(['A-000001 1200', 'A-000002 1200', 'B-000001 1500']);
});

for (const size of ['tablet', 'phone']) {
  test(`a bill paid on two devices goes to the manager, who settles it on a ${size} @sync`, async ({
    createOutlet,
    openTill,
  }) => {
    const {a, b} = await twoTills({createOutlet, openTill}, {size});
    await orderAt(b, 'T1', 2, 'Lunch');
    await expect(tableTile(a, 'T1')).toHaveAccessibleName(/12\.00/);
    await setOffline(a, true);
    await openTable(a, 'T1');
    await addItems(a, 'Soup');
    await payBy(a, 'Cash');
    await openTable(b, 'T1');
    await payBy(b, 'Card');
    await setOffline(a, false);
    await expect(tableTile(b, 'T1')).toHaveAccessibleName(/\$5\.00/);

    await goTo(a, 'Attention');
    await button(a, 'Put towards a bill').click();
    await button(a, /^T1/).click();
    await expect(a.getByText('Cash $12.00 is on no bill')).toBeVisible();
    await button(a, 'Handed back').click();
    await button(a, 'Done').click();
    await expect(a.getByText('Nothing needs attention')).toBeVisible();
    await expect(tableTile(b, 'T1')).toHaveAccessibleName(/Free/);
  });
}

test('two tabs of one browser never share a receipt number @sync', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const first = await openTill(outlet);
  await sellTakeaway(first, 'Soup');
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(
    second.getByText('The till is open in another tab'),
  ).toBeVisible();
  await first.close();
  await button(second, 'Try again').click();
  await enterPin(second, MIA);
  await sellTakeaway(second, 'Soup');
  await expect
    .poll(async () =>
      (await ordersOnServer(outlet)).map(bill => bill.receiptNumber),
    )
    .toEqual(['A-000001', 'A-000002']);
});
