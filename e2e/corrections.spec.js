import {field} from './support/admin.js';
import {billDetail, billRows, editPayments, openBill} from './support/bills.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {billsOnServer, settle, tender} from './support/payment.js';
import {
  addItems,
  cartLine,
  openOrderActions,
  sendButton,
  sendToKitchen,
  startPayment,
} from './support/register.js';
import {button, sheet} from './support/shell.js';
import {editPart, expectBills, payPart, splitEqually} from './support/split.js';

async function orderSteak(page) {
  await seatGuests(page, 'T1');
  await addItems(page, 'Steak');
}

async function refundAmount(page, amount) {
  await button(page, 'Refund').click();
  await button(sheet(page), 'Amount').click();
  await sheet(page).getByRole('textbox').first().fill(amount);
  await field(page, 'Reason').fill('Cold');
  await button(sheet(page), /^Refund \$/).click();
}

test('Bills tells a bill that was refunded in part from one that keeps no money @bills', async ({
  openOrder,
}) => {
  const page = await openOrder('Soup');
  await startPayment(page);
  await settle(page, ['Card']);
  await openBill(page, 'A-000001');
  await refundAmount(page, '2');
  await expect(billRows(page)).toContainText([/Partly refunded\s*Paid/]);
  await refundAmount(page, '3');
  await expect(billRows(page)).toContainText([/Refunded\s*5\.00/]);
});

test('the receipt of a bill that another till reopens says what is due @sync', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const [cashier, manager] = [await openTill(outlet), await openTill(outlet)];
  await orderSteak(cashier);
  await startPayment(cashier);
  await tender(cashier, 'Card');
  await openBill(manager, 'A-000001');
  await editPayments(manager, {1: {amount: '30'}}, 'Wrong amount');
  await expect(cashier.getByText(/Balance due: \$1\.80/)).toBeVisible();
});

test('a late correction of the method keeps the tip that another till added @sync', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet({settings: {'tip.enabled': true}});
  const [first, late] = [await openTill(outlet), await openTill(outlet)];
  await orderSteak(first);
  await startPayment(first);
  await settle(first, ['Cash']);
  for (const page of [first, late]) {
    await openBill(page, 'A-000001');
    await expect(button(page, 'Edit payments')).toBeEnabled();
  }
  await late.context().setOffline(true);
  await editPayments(first, {1: {tip: '4'}}, 'Tip added');
  await expect
    .poll(async () => (await billsOnServer(outlet, 1))[0].payments)
    .toMatchObject([{tipCents: 400}]);
  await editPayments(late, {1: {method: 'Card'}}, 'Wrong method');
  await late.context().setOffline(false);
  await expect
    .poll(async () => (await billsOnServer(outlet, 1))[0].payments)
    .toMatchObject([{methodId: 'card', tipCents: 400}]);
});

test('one guest of a split refuses the service charge, and another’s bill is voided @split', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet({settings: {'service.pct': 10}});
  const page = await openTill(outlet);
  await orderSteak(page);
  await button(page, 'Split').click();
  await splitEqually(page, 2);
  await button(page, 'Save split').click();
  await editPart(page, 2);
  await openOrderActions(page);
  await button(sheet(page), /service charge/).click();
  await button(page, 'All bills').click();
  await expectBills(page, '$17.40', '$15.90');

  await payPart(page, 2);
  await settle(page, ['Card']);
  await openBill(page, 'bill 1');
  await button(page, 'Void bill').click();
  await button(page, 'Walked out').click();
  await expect(billDetail(page)).toContainText('The whole bill: 15.90 · Paid');
});

test('a dish that was shared before it was sent goes to the kitchen from one of the bills @split', async ({
  createOutlet,
  openTill,
}) => {
  const settings = {'kitchen.beforePay': 'not needed'};
  const page = await openTill(await createOutlet({settings}));
  await orderSteak(page);
  await button(page, 'Split').click();
  await splitEqually(page, 2);
  await button(page, 'Save split').click();
  await editPart(page, 2);
  await expect(sendButton(page)).toContainText('(1)');
  await sendToKitchen(page);
  await expect(cartLine(page, 'Steak')).toContainText('Sent');
  await expect(sendButton(page)).toBeDisabled();
});
