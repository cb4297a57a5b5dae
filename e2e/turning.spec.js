import {openBill} from './support/bills.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {expectBalance, settle, tender} from './support/payment.js';
import {
  addItems,
  confirmButton,
  modifierOption,
  openCart,
  startPayment,
} from './support/register.js';
import {button, sheet} from './support/shell.js';

/** Upright, a tablet has the layout of a phone, with no rail. */
async function turn(page) {
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width: height, height: width});
  await expect(page.getByLabel('Screens', {exact: true})).toBeVisible({
    visible: height > width,
  });
}

test('turning a tablet keeps what was entered in a sheet @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(
    await createOutlet({settings: {'tip.enabled': true}}),
  );
  await seatGuests(page, 'T1');
  await addItems(page, 'Burger');
  await modifierOption(page, 'Cheese').click();
  await turn(page);
  await confirmButton(page).click();

  await openCart(page);
  await button(page, 'Discount').click();
  await page.getByLabel('Percent off').fill('10');
  await turn(page);
  await button(page, 'Apply discount').click();
  await startPayment(page);
  await expectBalance(page, '$8.10');

  await button(page, 'Add tip').click();
  await page.getByLabel('Tip amount').fill('2');
  await turn(page);
  await button(sheet(page), 'Add tip').click();
  await tender(page, 'Card', '5');

  await button(page, 'Show the bill').click();
  await button(page, /^Edit.*Card/).click();
  await expect(sheet(page).getByLabel('Tip')).toHaveValue('2.00');
  await sheet(page).getByLabel('Amount').fill('4');
  await page.getByLabel('Reason').fill('Mistyped');
  await turn(page);
  await button(page, 'Save changes').click();
  await expectBalance(page, '$4.10');
  await button(page.getByRole('dialog', {name: 'Bill'}), 'Close').click();
  await settle(page, ['Card']);

  await openBill(page, 'A-000001');
  for (const amount of ['1.00', '2.00']) {
    await button(page, 'Refund').click();
    await button(page, 'Amount').click();
    await page.getByLabel('Amount to refund').fill(amount);
    await page.getByLabel('Reason').fill('Cold');
    await turn(page);
    await button(page, `Refund $${amount}`).click();
    await expect(page.getByText(`Give back: Card $${amount}`)).toBeVisible();
  }
});
