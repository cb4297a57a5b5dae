import {CASH_ROUNDING} from '../test/billToPay.js';
import {PINS} from '../test/menu.js';
import {approveAsManager, enterPin} from './support/admin.js';
import {openTable, startTakeaway, tableTile} from './support/floor.js';
import {expect, test} from './support/fixtures.js';
import {
  addTip,
  amountGiven,
  askForTheBill,
  billsOnServer,
  expectBalance,
  keyIn,
  methodButton,
  outletSelling,
  returnToPayment,
  savePaymentEdits,
  tender,
} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';
import {findSetting} from './support/settings.js';
import {button, goTo, lockTill, pick} from './support/shell.js';

const MIA = {name: 'Mia', pin: PINS.mia};

const tendersOf = bill =>
  bill.payments.map(each => [
    each.methodName,
    each.amountCents,
    each.changeCents,
  ]);

test('card and cash settle one bill, with change, and free the table @acceptance @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(5000));
  const page = await openTill(outlet);
  await askForTheBill(page);

  await keyIn(page, '20');
  await tender(page, 'Card');
  await expectBalance(page, '$30.00');
  await keyIn(page, '40.00');
  await expect(page.getByTestId('change')).toHaveText('$10.00');
  await tender(page, 'Cash');

  await expect(page.getByTestId('outcome')).toContainText(/Change\s*\$10\.00/);
  await button(page, 'Done').click();
  await expect(tableTile(page, 'T1')).toHaveAccessibleName(/Free/);
  const [bill] = await billsOnServer(outlet, 1);
  expect(tendersOf(bill)).toEqual([
    ['Card', 2000, 0],
    ['Cash', 3000, 1000],
  ]);
});

test('a card payment above the balance is refused with a message @acceptance @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(outletSelling(500)));
  await askForTheBill(page);
  await tender(page, 'Card', '6.00');

  await expect(page.getByRole('alert')).toHaveText(
    "Card can't take more than the 5.00 due",
  );
  await expectBalance(page, '$5.00');
  await expect(amountGiven(page)).toHaveValue('6.00');
  await expect(page.getByTestId('payment')).toHaveCount(0);
});

for (const size of ['tablet', 'phone']) {
  test(`a takeaway cash sale takes four taps on a ${size} @settling`, async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet();
    const page = await openTill(outlet, {size});
    await startTakeaway(page);
    await addItems(page, 'Soup');
    await startPayment(page);
    await tender(page, 'Cash');

    await expect(page.getByText('A-000001').first()).toBeVisible();
    const [bill] = await billsOnServer(outlet, 1);
    expect(tendersOf(bill)).toEqual([['Cash', 500, 0]]);
  });
}

test('amounts are read as people write them where the decimal mark is a comma @settling', async ({
  createOutlet,
  openTill,
}) => {
  const settings = {'region.numberFormat': '1.234,50'};
  const outlet = await createOutlet(outletSelling(4785, settings));
  const page = await openTill(outlet, {locale: 'de-DE'});

  for (const amount of [undefined, '47.85']) {
    await askForTheBill(page);
    await tender(page, 'Card', amount);
    await button(page, 'Done').click();
  }
  await askForTheBill(page);
  await tender(page, 'Card', '4785');
  await expect(page.getByRole('alert')).toContainText('the 47,85 due');
  await amountGiven(page).clear();
  await amountGiven(page).blur();
  await page.keyboard.type('50,5');
  await tender(page, 'Cash');

  const bills = await billsOnServer(outlet, 3);
  expect(bills.flatMap(tendersOf)).toEqual([
    ['Card', 4785, 0],
    ['Card', 4785, 0],
    ['Cash', 4785, 265],
  ]);
});

test('cash rounding leaves no balance @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(1843, CASH_ROUNDING));
  const page = await openTill(outlet);

  for (const tenders of [
    [['Cash', '20']],
    [['Card']],
    [
      ['Card', '10.01'],
      ['Cash', '10'],
    ],
  ]) {
    await askForTheBill(page);
    await expect(methodButton(page, 'Cash')).toContainText('18.45');
    for (const [method, amount] of tenders) {
      await tender(page, method, amount);
    }
    await button(page, 'Done').click();
  }

  const bills = await billsOnServer(outlet, 3);
  expect(
    bills.map(({totals, payments}) => [
      totals.roundingCents,
      totals.totalCents,
      payments.at(-1).changeCents,
    ]),
  ).toEqual([
    [2, 1845, 155],
    [0, 1843, 0],
    [-2, 1841, 160],
  ]);
});

test('a double tap neither pays twice nor pays the rest @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(outletSelling(5000)));
  await askForTheBill(page);
  await keyIn(page, '20');
  await methodButton(page, 'Card').dblclick({delay: 40});

  await expect(methodButton(page, 'Card')).toBeEnabled();
  await expectBalance(page, '$30.00');
  await expect(page.getByTestId('payment')).toHaveCount(1);
});

test('three people divide the rest on a phone, with tips and change @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(5000, {'tip.enabled': true}));
  const page = await openTill(outlet, {size: 'phone'});
  await askForTheBill(page);
  await button(page, 'Divide the rest').click();
  await button(page, '3 people · 16.67').click();

  await tender(page, 'Cash', '20');
  await expect(page.getByText('Change due $3.33')).toBeVisible();
  await addTip(page, '2');
  await tender(page, 'Card');
  await expect(page.getByText('Person 3 of 3 pays 16.66.')).toBeVisible();
  await button(page, '20.00').click();
  await button(page, 'Keep the change').click();
  await tender(page, 'Cash');

  const [bill] = await billsOnServer(outlet, 1);
  expect(tendersOf(bill)).toEqual([
    ['Cash', 1667, 333],
    ['Card', 1667, 0],
    ['Cash', 1666, 0],
  ]);
  expect(bill.payments.map(each => each.tipCents)).toEqual([0, 200, 334]);
});

test('a waiter who steps away finds the same share, amount and tip @settling', async ({
  openPayment,
}) => {
  const page = await openPayment(5000, {'tip.enabled': true});
  await button(page, 'Divide the rest').click();
  await button(page, /^3 people/).click();
  await tender(page, 'Card');
  await expectBalance(page, '$33.33');
  await addTip(page, '2');
  await keyIn(page, '2');

  await goTo(page, 'Floor');
  await askForTheBill(page, 'T2');
  await expect(amountGiven(page)).toBeEmpty();
  await lockTill(page);
  await enterPin(page, MIA);
  await returnToPayment(page, 'T1');

  await expect(page.getByText('Person 2 of 3 pays 16.67.')).toBeVisible();
  await keyIn(page, '0');
  await expect(page.getByTestId('change')).toHaveText('$1.33');
});

test('an amount that was left is dropped once another device takes a payment @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(5000));
  const [page, other] = [await openTill(outlet), await openTill(outlet)];
  await askForTheBill(page);
  await keyIn(page, '20');
  await goTo(page, 'Floor');

  await returnToPayment(other, 'T1');
  await tender(other, 'Card', '20');
  await openTable(page, 'T1');
  await button(page, 'Pay $30.00').click();
  await expectBalance(page, '$30.00');
  await expect(amountGiven(page)).toBeEmpty();
});

test('leaving with nothing paid makes the table occupied again, however one leaves @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(5000));
  const page = await openTill(outlet);
  const tile = tableTile(await openTill(outlet), 'T1');
  const waysOut = [
    {leave: () => button(page, 'Order').click()},
    {leave: () => goTo(page, 'Bills')},
    {leave: () => lockTill(page), needsPin: true},
    {leave: () => page.reload(), needsPin: true},
  ];

  await askForTheBill(page);
  for (const {leave, needsPin} of waysOut) {
    await expect(tile).toHaveAccessibleName(/Billing/);
    await leave();
    await expect(tile).toHaveAccessibleName(/Occupied/);
    if (needsPin) {
      await enterPin(page, MIA);
    }
    await goTo(page, 'Floor');
    await openTable(page, 'T1');
    await startPayment(page);
  }
});

test('a manager corrects a mistaken tender before the bill closes @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(5000));
  const page = await openTill(outlet, {size: 'phone', staff: 'carl'});
  await askForTheBill(page);
  await tender(page, 'Card', '2');

  await button(page, /^Paid 2.00/).click();
  await button(page, 'Edit the Card payment of 2.00').click();
  await savePaymentEdits(page, {1: {amount: 'abc'}}, ' ');
  await expect(page.getByText('Pick or type a reason.')).toBeVisible();
  await savePaymentEdits(page, {1: {amount: '200'}}, 'Missed a zero');
  await expect(page.getByRole('alert')).toContainText(
    '150.00 more than the bill',
  );
  await savePaymentEdits(page, {1: {amount: '20'}}, 'Missed a zero');
  await approveAsManager(page, MIA);
  await expect(page.getByText('30.00 to go')).toBeVisible();
});

test('a bill of 0 closes with no payment, and change stays in sight on a locked till @settling', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(0));
  const page = await openTill(outlet);
  await askForTheBill(page);
  await button(page, 'Close bill').click();
  expect(await billsOnServer(outlet, 1)).toMatchObject([{payments: []}]);

  await goTo(page, 'Settings');
  await findSetting(page, 'After a bill is paid');
  await pick(page, 'After a bill is paid', /lock/i);
  await goTo(page, 'Register');
  await addItems(page, 'Tea');
  await startPayment(page);
  await tender(page, 'Cash', '10');
  await expect(button(page, 'Carl')).toBeVisible();
  await expect(page.getByText('Change due $7.50')).toBeVisible();
});
