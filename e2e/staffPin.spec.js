import {PINS} from '../test/menu.js';
import {enterPin, field, fillIn, typePin} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {startTakeaway, tableTile} from './support/floor.js';
import {recordRow, saveForm, showSection} from './support/manage.js';
import {savePaymentEdits, tender} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';
import {button, goTo, lockTill, sheet} from './support/shell.js';

const MIA = {name: 'Mia', pin: PINS.mia};
const CARL = {name: 'Carl', pin: PINS.carl};

const lockedTile = (page, name) =>
  button(page, new RegExp(`^${name}, Locked for [45]:\\d\\d$`));
const signedInAs = (page, name) => button(page, `Lock the till (${name})`);

async function guessWrong(page, triesLeft) {
  for (const left of triesLeft) {
    await typePin(page, '0000');
    await expect(
      page.getByText(left ? `Wrong PIN. ${left} tr` : 'Too many wrong PINs'),
    ).toBeVisible();
  }
}

test('five wrong PINs lock that staff tile for five minutes @acceptance', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(), {staff: null});
  await button(page, 'Carl').click();
  await guessWrong(page, [4, 3, 2, 1]);
  // Offline, so that the server's clock does not correct the one that this test moves.
  await page.context().route('**/{clock,sync}*', route => route.abort());
  await page.reload();
  const lockedAt = Date.now();
  await page.clock.setFixedTime(lockedAt);
  await button(page, 'Carl').click();
  await guessWrong(page, [0]);
  await expect(button(page, 'Carl, Locked for 5:00')).toBeVisible();
  await expect(button(page, 'Mia')).toBeVisible();

  await page.clock.setFixedTime(lockedAt + 299_000);
  await expect(button(page, 'Carl, Locked for 0:01')).toBeVisible();
  await expect(button(page, '5')).toBeDisabled();

  await page.clock.setFixedTime(lockedAt + 300_000);
  await enterPin(page, CARL);
  await expect(signedInAs(page, 'Carl')).toBeVisible();
});

test('a lock survives a restart and reaches another device, where a manager lifts it @sync', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const office = await openTill(outlet);
  const phone = await openTill(outlet, {size: 'phone', staff: null});
  await button(phone, 'Carl').click();
  await guessWrong(phone, [4, 3, 2, 1, 0]);
  await goTo(office, 'Manage');
  await showSection(office, 'Staff');
  await phone.reload();
  await expect(lockedTile(phone, 'Carl')).toBeVisible();

  await recordRow(office, 'Staff', 'Carl').click();
  await button(office, 'Unlock now').click();
  await enterPin(phone, CARL);
  await expect(tableTile(phone, 'T1')).toBeVisible();
});

test('guesses at a manager prompt count too, and the owner’s password gets back in', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet();
  const page = await openTill(outlet, {staff: 'carl'});
  await goTo(page, 'Manage');
  await guessWrong(page, [4, 3, 2, 1, 0]);
  await button(page, 'Close').click();
  await lockTill(page);

  await lockedTile(page, 'Mia').click();
  await button(page, 'Forgot your PIN?').click();
  await fillIn(page, {
    'Owner’s password': outlet.password,
    'New PIN': '246810',
  });
  await button(page, 'Set the PIN').click();
  await lockTill(page);
  await enterPin(page, {name: 'Mia', pin: '246810'});
  await expect(signedInAs(page, 'Mia')).toBeVisible();
});

test('a restart comes back at Staff PIN, never as the manager', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await lockTill(page);
  await enterPin(page, CARL);
  await page.reload();
  await expect(
    page.getByRole('heading', {name: 'Who is serving?'}),
  ).toBeVisible();

  await enterPin(page, CARL);
  await startTakeaway(page);
  await addItems(page, 'Salad', 'Salad');
  await startPayment(page);
  await tender(page, 'Card');
  await button(page, 'Done').click();
  await goTo(page, 'Bills');
  await page.getByTestId('bill-row').filter({hasText: '14.00'}).click();
  await expect(page.getByTestId('bill-detail')).toContainText(/Card.*Carl/);
  await button(page, 'Edit payments').click();
  await savePaymentEdits(page, {1: {method: 'Cash'}}, 'Paid in cash');
  await expect(sheet(page)).toContainText(/Needs a manager/);
});

test('locking when idle loses neither an order nor a half-typed form', async ({
  openOrder,
}) => {
  const page = await openOrder('Soup');
  await goTo(page, 'Manage');
  await showSection(page, 'Modifiers');
  await button(page, 'Add modifier group').click();
  await button(page, 'Add an option').click();
  await fillIn(page, {Name: 'Bread', 'Option 1': 'Rye', 'Option 2': 'Sour'});

  await page.clock.setFixedTime(Date.now() + 6 * 60_000);
  await enterPin(page, MIA);
  await expect(tableTile(page, 'T1')).toContainText('$5.00');
  await goTo(page, 'Manage');
  await expect(field(page, 'Option 2')).toHaveValue('Sour');
  await saveForm(page, {'Option 2': 'Sourdough'});
  await expect(recordRow(page, 'Modifiers', 'Bread')).toContainText(
    'Rye, Sourdough',
  );
});
