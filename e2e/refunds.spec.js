import {billDetail, openBill} from './support/bills.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {billsOnServer, tender} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';
import {button, sheet} from './support/shell.js';

const outcome = page => page.getByTestId('outcome');

async function sell(page, items, method, amount) {
  await seatGuests(page, 'T1');
  await addItems(page, ...items);
  await startPayment(page);
  await tender(page, method, amount);
}

async function askForAmount(page, amount) {
  await button(page, 'Refund').click();
  await button(page, 'Amount').click();
  await page.getByLabel('Amount to refund').fill(amount);
}

async function askForItem(page, name) {
  await button(page, 'Refund').click();
  await button(page, `Increase ${name}`).click();
}

async function give(page, money) {
  await page.getByLabel('Reason').fill('Cold');
  await button(page, `Refund ${money}`).click();
  await expect(page.getByLabel('Reason')).toBeHidden();
}

for (const size of ['tablet', 'phone']) {
  test(`on a ${size}, refunds give what each item cost until the bill runs out @bills`, async ({
    createOutlet,
    openTill,
  }) => {
    const settings = {'rounding.step': 5, 'rounding.cashOnly': true};
    const page = await openTill(await createOutlet({settings}), {size});
    await sell(page, ['Pasta', 'Wine'], 'Cash', '40');
    await expect(outcome(page)).toContainText(/Change\s*\$7\.80/);
    await button(page, 'Done').click();
    await openBill(page, 'A-000001');
    await button(page, 'Receipt').click();
    await expect(outcome(page)).toContainText(/Paid\s*\$32\.20/);
    await button(page, 'Done').click();

    await askForAmount(page, '3.33');
    await expect(page.getByText('3.33 is rounded to 3.35')).toBeVisible();
    await page.getByLabel('Amount to refund').fill('5');
    await give(page, '$5.00');
    await askForItem(page, 'Wine');
    await give(page, '$21.60');
    await button(page, 'Receipt').click();
    await expect(outcome(page)).toContainText(/Partly refunded\s*\$26\.60/);
    await button(page, 'Done').click();

    await askForItem(page, 'Pasta');
    await expect(page.getByText('leave only 5.60')).toBeVisible();
    await give(page, '$5.60');
    await button(page, 'Receipt').click();
    await expect(outcome(page)).toContainText(/^Refunded\s*\$32\.20/);
  });
}

test('a bill that is refunded and voided hands its money back once, under its own title @bills', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const first = await openTill(outlet);
  await sell(first, ['Pasta'], 'Card');
  await billsOnServer(outlet, 1);
  const records = [{id: 'receipt.title', value: 'Tax invoice'}];
  await outlet.call('PUT', '/settings', {records});

  const page = await openTill(outlet);
  await openBill(page, 'A-000001');
  await askForAmount(page, '3');
  await give(page, '$3.00');
  await button(page, 'Void bill').click();
  await button(page, 'Entered by mistake').click();
  await button(sheet(page), 'Void bill').click();
  await expect(billDetail(page)).toContainText('Card 7.60');
  await expect(page.getByTestId('payment')).not.toContainText('handed back');
  await button(page, 'Receipt').click();
  await expect(page.getByLabel('Preview: Receipt · A-000001')).toContainText(
    /Card\s*10\.60\s*Refunded, Card\s*-3\.00\s*Handed back, Card\s*-7\.60/,
  );
});
