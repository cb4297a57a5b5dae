import {PINS} from '../test/menu.js';
import {field} from './support/admin.js';
import {billDetail, openBill} from './support/bills.js';
import {expect, test} from './support/fixtures.js';
import {openTable, seatGuests, tableTile} from './support/floor.js';
import {
  amountGiven,
  expectBalance,
  methodButton,
  settle,
} from './support/payment.js';
import {
  addItems,
  cartLine,
  lineAction,
  openCart,
  sendToKitchen,
  startPayment,
} from './support/register.js';
import {button, goTo, sheet} from './support/shell.js';
import {expectBills, splitItem} from './support/split.js';

// The tours of accessibility.spec.js close each sheet that they open with Escape.

/** Taps `opener`, and types in the sheet that it opens. "\n" is Enter. */
async function typeInSheet(opener, keys) {
  await opener.click();
  await expect(sheet(opener.page())).toBeVisible();
  await opener.page().keyboard.type(keys);
}

async function typeOnceShown(page, words, keys) {
  await expect(page.getByText(words)).toBeVisible();
  await page.keyboard.type(keys);
}

test('digits and Enter work in every keypad of a sale @accessibility', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(), {staff: null});
  await button(page, 'Carl').click();
  await typeOnceShown(page, 'Carl, enter your PIN', PINS.carl);

  await typeInSheet(tableTile(page, 'T1'), '14\n');
  await expect(page.getByText(/^14 guests/)).toBeVisible();
  await addItems(page, 'Burger');
  await typeOnceShown(page, 'Extras', '3\n');
  await expect(cartLine(page, 'Burger')).toContainText('3×');
  await typeInSheet(button(page, /^Type quantity/), '12\n');
  await typeInSheet(button(page, 'Note'), 'No salt\n');
  await button(page, 'Edit').click();
  await button(page, 'Price').click();
  await typeOnceShown(page, 'Price of one', '7,5\n');
  await typeOnceShown(page, "Needs a manager's PIN", PINS.mia);
  await expect(cartLine(page, 'No salt')).toContainText(/12×.*90\.00/);

  await startPayment(page);
  await typeOnceShown(page, 'Balance due', '95.55');
  await page.keyboard.press('Backspace');
  await expect(amountGiven(page)).toHaveValue('95.5');
  await expect(methodButton(page, 'Cash')).toBeEnabled();
  await page.keyboard.press('Enter');
  await typeOnceShown(page, 'Share as image', '\n');
  await expect(tableTile(page, 'T1')).toContainText('Free');
});

test('a void and a discount take digits and Enter @accessibility', async ({
  openOrder,
}) => {
  const page = await openOrder('Soup', 'Soup', 'Soup');
  await sendToKitchen(page);
  await lineAction(page, 'Soup', 'Void');
  await typeOnceShown(page, 'Void 1 of 3', '92\n');
  await expect(field(page, 'Reason')).toBeVisible();
  await page.keyboard.type('Spilt\n');
  await expect(button(page, 'Pay $5.00')).toBeVisible();

  await typeInSheet(button(page, 'Discount'), '12\n');
  await expect(button(page, 'Pay $4.40')).toBeVisible();
});

test('Payment takes shares, a tip and an amount from the keys, and Escape leaves it @accessibility', async ({
  openPayment,
}) => {
  const page = await openPayment(6000, {'tip.enabled': true});
  await typeInSheet(button(page, 'Divide the rest'), '12\n');
  await typeInSheet(button(page, 'Person 1 of 12'), '3\n');
  await typeInSheet(button(page, 'Add tip'), '9\n');
  await typeInSheet(button(page, 'Tip 9.00'), '2.5\n');
  await expect(methodButton(page, 'Cash')).toBeEnabled();

  // With no amount typed, the first Enter records nothing.
  await typeOnceShown(page, 'Tip 2.50', '\n25\n');
  await expect(page.getByText('Change due $2.50')).toBeVisible();
  await expectBalance(page, '$40.00');
  await amountGiven(page).press('Escape');
  await expect(button(page, 'Pay $40.00')).toBeVisible();
});

test('a payment edit and a refund go on to their reasons by Enter @accessibility', async ({
  openPayment,
}) => {
  const page = await openPayment(5000, {'tip.enabled': true});
  await settle(page, ['Card']);
  await openBill(page, 'A-000001');

  await button(page, 'Edit payments').click();
  await field(page, 'Tip').fill('4');
  await page.keyboard.type('\nLeft on the slip\n');
  await expect(billDetail(page)).toContainText('Left on the slip');

  await button(page, 'Refund').click();
  await button(page, 'Amount').click();
  await page.keyboard.type('7\n');
  await typeOnceShown(page, 'Why this refund?', 'Cold soup\n');
  await expect(billDetail(page)).toContainText(/7\.00.*Cold soup/);
});

test('Escape asks before it drops what was typed in a sheet @accessibility', async ({
  openOrder,
}) => {
  const page = await openOrder('Soup');
  await button(page, 'Discount').click();
  await field(page, 'Percent off').fill('12');

  await page.keyboard.press('Escape');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(field(page, 'Percent off')).toHaveValue('12');

  await page.keyboard.press('Escape');
  await typeOnceShown(page, 'Discard your changes?', '\n');
  await expect(sheet(page)).toBeHidden();
});

test('Enter shares an item, and the rail asks before it drops the split @accessibility', async ({
  openOrder,
}) => {
  const page = await openOrder('Soup');
  await button(page, 'Split').click();
  await splitItem(page, '1× Soup').click();
  await typeInSheet(button(page, 'Share…'), '\n');

  await goTo(page, 'Floor');
  await button(page, 'Cancel').click();
  await expectBills(page, '$2.50', '$2.50');
  await goTo(page, 'Floor');
  await button(page, 'Leave').click();
  await openTable(page, 'T1');
  await expect(button(page, 'Pay $5.00')).toBeVisible();
});

test('on a phone, Enter leads through an off-menu item, and its note is ready to type @accessibility', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet({settings: {'order.openItems': true}});
  const page = await openTill(outlet, {size: 'phone'});
  await seatGuests(page, 'T1');
  await typeInSheet(button(page, 'Off-menu item'), 'Corkage\n12\n');
  await openCart(page);
  await expect(cartLine(page, 'Corkage')).toContainText('12.00');
  await lineAction(page, 'Corkage', 'Note');
  await expect(field(page, 'Note')).toBeFocused();
});
