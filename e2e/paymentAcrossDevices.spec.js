import {billRows, searchBills} from './support/bills.js';
import {openTable} from './support/floor.js';
import {expect, test} from './support/fixtures.js';
import {
  askForTheBill,
  billsOnServer,
  expectBalance,
  outletSelling,
  tender,
} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';
import {goTo} from './support/shell.js';

test('a part-paid bill is finished on another device, and the first says so @settling @sync', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet(outletSelling(5000));
  const first = await openTill(outlet);
  await askForTheBill(first);
  await tender(first, 'Card', '20');

  const second = await openTill(outlet, {size: 'phone', staff: 'carl'});
  await openTable(second, 'T1');
  await startPayment(second);
  await expectBalance(second, '$30.00');
  await tender(second, 'Cash');

  await expect(first.getByText('This bill is already paid.')).toBeVisible();
  const [bill] = await billsOnServer(outlet, 1);
  expect(bill.receiptNumber).toBe('B-000001');
  expect(bill.payments.map(each => each.takenBy)).toEqual(['mia', 'carl']);
});

test('a card is recorded for what it was charged, though the bill grows while its slip is typed @settling @sync', async ({
  createOutlet,
  openTill,
}) => {
  const settings = {'pay.reference': 'required', 'pay.requireTendered': true};
  const outlet = await createOutlet(outletSelling(5000, settings));
  const page = await openTill(outlet);
  await askForTheBill(page);
  await tender(page, 'Card');
  const slip = page.getByRole('textbox', {name: 'Slip number'});
  await slip.fill('TX 881');

  const other = await openTill(outlet);
  await openTable(other, 'T1');
  await addItems(other, 'Tea');
  await expectBalance(page, '$52.50');
  await slip.press('Enter');
  await expectBalance(page, '$2.50');
  await tender(page, 'Cash');
  await expect(page.getByText('Enter the cash received first.')).toBeVisible();

  await goTo(other, 'Bills');
  await searchBills(other, 'tx881');
  await expect(billRows(other)).toContainText(['2.50 due']);
});
