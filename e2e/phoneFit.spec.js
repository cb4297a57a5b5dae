import {SIZES} from './support/browser.js';
import {expect, test} from './support/fixtures.js';
import {orderAt, seatGuests, tableTile} from './support/floor.js';
import {outletSelling, tender} from './support/payment.js';
import {addItems} from './support/register.js';
import {searchSettings} from './support/settings.js';
import {button, goTo, pick} from './support/shell.js';
import {payPart, splitEqually} from './support/split.js';

test('a table shows all of a long total beside its unsent badge @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet({
    ...outletSelling(124500),
    outlet: {currency: 'KWD'},
  });
  const page = await openTill(outlet, {size: 'phone'});
  await orderAt(page, 'T1', 2, 'Set menu');
  const cutOff = await tableTile(page, 'T1')
    .getByText('KD 124.500')
    .evaluate(total => total.scrollWidth - total.clientWidth);
  expect(cutOff).toBe(0);
});

test('at the largest text, Payment fits a phone under a split and its change @settling', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(
    await createOutlet({settings: {'tip.enabled': true}}),
  );
  await goTo(page, 'Settings');
  await searchSettings(page, 'Text size');
  await pick(page, 'Text size', 'Larger');
  await goTo(page, 'Floor');
  await seatGuests(page, 'T1');
  await addItems(page, 'Steak');
  await button(page, 'Split').click();
  await splitEqually(page, 3);
  await payPart(page, 1);
  await button(page, 'Divide the rest').click();
  await button(page, /^2 people/).click();
  await tender(page, 'Cash', '20');
  await expect(page.getByText('Change due $14.70')).toBeVisible();

  await page.setViewportSize(SIZES.phone);
  await expect(button(page, 'Show the bill')).toBeVisible();
  await expect(button(page, /2 of 2/)).toBeInViewport({ratio: 1});
});
