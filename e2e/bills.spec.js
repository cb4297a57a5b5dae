import {PINS} from '../test/menu.js';
import {createTill} from '../test/till.js';
import {approveAsManager, enterPin} from './support/admin.js';
import {
  billDetail,
  billRow,
  billRows,
  editPayments,
  openBill,
  searchBills,
} from './support/bills.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests, tableTile} from './support/floor.js';
import {
  askForTheBill,
  billsOnServer,
  outletSelling,
  settle,
  tender,
} from './support/payment.js';
import {addItems} from './support/register.js';
import {button, goTo, pick, sheet} from './support/shell.js';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

async function sell(page, table, ...tenders) {
  await askForTheBill(page, table);
  await settle(page, ...tenders);
}

test('editing a payment reopens the bill and leaves a history @acceptance @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(outletSelling(5000)));
  await sell(page, 'T1', ['Card', '20'], ['Cash', '40']);

  await openBill(page, 'A-000001');
  await editPayments(page, {1: {amount: '15.00'}}, 'Keyed wrongly');

  await expect(billRow(page, 'A-000001')).toContainText('Billing');
  await expect(billDetail(page)).toContainText('Balance due$5.00');
  await expect(billDetail(page)).toContainText(
    'Card 20.00 → Card 15.00: Keyed wronglyMia',
  );
});

test('change is not counted as takings @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(outletSelling(8640)));
  await sell(page, 'T1', ['Card', '30'], ['Voucher', '20'], ['Cash', '50']);

  await openBill(page, 'A-000001');
  await expect(page.getByTestId('payment')).toContainText([
    'Card30.00',
    'Voucher20.00',
    'Cash · 50.00 given, 13.60 change36.40',
  ]);
});

test('one payment becomes two while new guests sit at the table @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet({
    products: [...outletSelling(6400).products, {id: 'salad', priceCents: 900}],
  });
  const page = await openTill(outlet, {size: 'phone'});
  const floor = await openTill(outlet);
  await sell(page, 'T3', ['Card']);
  await seatGuests(page, 'T3');
  await addItems(page, 'Salad');

  await openBill(page, 'A-000001');
  await editPayments(page, {1: {amount: '40'}}, 'Part was cash');
  await expect(floor.getByRole('button', {name: /24\.00/})).toBeVisible();
  await expect(tableTile(floor, 'T3').first()).toHaveAccessibleName(
    /Occupied, \$9\.00/,
  );
  await button(page, 'Take $24.00').click();
  await tender(page, 'Cash');
  await button(page, 'Done').click();

  await expect(billDetail(page)).toContainText('Card 64.00 → Card 40.00');
  await expect(billDetail(page)).toContainText('EditedPaid');
  const [bill] = await billsOnServer(outlet, 1);
  expect(bill.receiptNumber).toBe('A-000001');
  expect(bill.payments.map(each => each.amountCents)).toEqual([4000, 2400]);
  await expect(tableTile(floor, 'T3')).toHaveAccessibleName(
    /Occupied, \$9\.00/,
  );
});

test("after a restart a cashier's payment is theirs, and editing it needs a manager @settling", async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(outletSelling(1400)));
  await page.reload();
  await enterPin(page, {name: 'Carl', pin: PINS.carl});
  await sell(page, 'T1', ['Card']);

  await openBill(page, 'A-000001');
  await expect(billDetail(page)).toContainText('Taken by Carl');
  await editPayments(page, {1: {method: 'Cash'}}, 'Wrong method');
  await approveAsManager(page, {name: 'Mia', pin: PINS.mia});
  await expect(billDetail(page)).toContainText(
    'Cash 14.00: Wrong methodCarl, approved by Mia',
  );
});

test('offline, a bill is found and voided, with what to hand back @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(5000));
  const page = await openTill(outlet);
  await goTo(page, 'Bills');
  await expect(page.getByText('No bills here')).toBeVisible();
  await page.context().setOffline(true);
  await goTo(page, 'Floor');
  await sell(page, 'T1', ['Card', '20'], ['Cash', '40']);

  await openBill(page, 'Pending');
  await button(page, 'Void bill').click();
  await button(page, 'Entered by mistake').click();
  await expect(sheet(page)).toContainText('Hand back Card 20.00, Cash 30.00.');
  await button(sheet(page), 'Void bill').click();
  await expect(billDetail(page)).toContainText('Voided: Entered by mistake');

  await page.context().setOffline(false);
  await expect(billRows(page)).toContainText(['Voided']);
  await expect(billRows(page)).not.toContainText(['Pending']);
  await billsOnServer(outlet, 1, 'voided');
});

test('a new device finds the paid bills after the server is killed @settling @sync', async ({
  createOutlet,
  openTill,
  server,
}) => {
  const outlet = await createOutlet(outletSelling(5000));
  const first = await openTill(outlet);
  await sell(first, 'T1', ['Cash']);
  await sell(first, 'T2', ['Card', '12.34'], ['Cash']);
  await billsOnServer(outlet, 2);
  await first.close();
  await server.kill();
  await server.start();

  const page = await openTill(outlet);
  await goTo(page, 'Bills');
  await expect(billRows(page)).toHaveText([/A-000002/, /A-000001/]);
  await searchBills(page, 'a-1');
  await expect(billRows(page)).toHaveText([/A-000001/]);
  await searchBills(page, '12,34');
  await expect(billRows(page)).toHaveText([/A-000002/]);
  await searchBills(page, '');
  await pick(page, 'Table', 'T1');
  await expect(billRows(page)).toHaveText([/A-000001/]);
  await pick(page, 'Status', 'Voided');
  await expect(page.getByText('No bills here')).toBeVisible();
});

/** Sends the server `count` bills that another device closed a year ago. */
async function sellLastYear(outlet, count) {
  const till = createTill({letter: 'Z', at: Date.now() - YEAR_MS});
  for (let number = 1; number <= count; number += 1) {
    const orderId = `old${number}`;
    till.now += 1000;
    till.make('order.open', {orderId});
    till.make('line.add', {orderId, productId: 'soup'});
    till.make('payment.take', {orderId, paymentId: orderId, methodId: 'card'});
  }
  await outlet.call('POST', '/sync', {changes: till.changes});
}

test('bills that the device does not hold come from the server in pages, and can be put right @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  await sellLastYear(outlet, 60);
  const page = await openTill(outlet);
  await goTo(page, 'Bills');
  await searchBills(page, '5.00');
  await expect(billRows(page).first()).toContainText('Z-000060');

  await expect(async () => {
    await billRows(page).last().scrollIntoViewIfNeeded();
    expect(await billRow(page, 'Z-000001').count()).toBe(1);
  }).toPass({intervals: [100]});
  await billRow(page, 'Z-000001').click();
  await editPayments(page, {1: {method: 'Cash'}}, 'Wrong method');
  await expect(billRow(page, 'Z-000001')).toContainText(/CashEditedPaid\d/);
});

test('a cashier who may see no bills gets them with a manager’s PIN @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet({settings: {'staff.history': 'none'}});
  await sellLastYear(outlet, 1);
  const page = await openTill(outlet, {staff: 'carl'});
  await goTo(page, 'Bills');
  await expect(page.getByText('This screen is for managers')).toBeVisible();

  await button(page, "Enter a manager's PIN").click();
  await approveAsManager(page, {name: 'Mia', pin: PINS.mia});
  await searchBills(page, '1');
  await expect(billRows(page)).toHaveText([/Z-000001/]);
});
