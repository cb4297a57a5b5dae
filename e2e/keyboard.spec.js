import {PINS} from '../test/menu.js';
import {field} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {openTable, seatGuests, tableTile} from './support/floor.js';
import {amountGiven, tender} from './support/payment.js';
import {addItems, cartLine, startPayment} from './support/register.js';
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
  await typeOnceShown(page, 'Extras', '\n');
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
  await tender(page, 'Cash');
  await typeOnceShown(page, 'Share as image', '\n');
  await expect(tableTile(page, 'T1')).toContainText('Free');
});

test('Escape asks before it drops what was typed in a sheet @accessibility', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await seatGuests(page, 'T1');
  await addItems(page, 'Soup');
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
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await seatGuests(page, 'T1');
  await addItems(page, 'Soup');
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
