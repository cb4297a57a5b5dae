import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {tender} from './support/payment.js';
import {
  addItems,
  lineAction,
  openCart,
  sendToKitchen,
  startPayment,
} from './support/register.js';
import {button, goTo, sheet} from './support/shell.js';

const LONG_NAME = 'Slow-roasted tomato and red pepper soup';

/** The buttons of the header in `scope` that lie under the toast. */
const coveredButtons = scope =>
  scope.evaluate(root => {
    const toast = document
      .querySelector('[role=alert]')
      .getBoundingClientRect();
    const header = root.querySelector('h1, h2').closest(':has(button)');
    return [...header.querySelectorAll('button')]
      .filter(each => {
        const {left, right} = each.getBoundingClientRect();
        return left < toast.right && right > toast.left;
      })
      .map(each => each.ariaLabel);
  });

/** A toast that is shown from now on stays, however slow the machine is. */
const stopTheClock = page => page.clock.pauseAt(Date.now() + 60_000);

test("a phone's toast leaves the header's buttons free, on a sheet and on the page", async ({
  createOutlet,
  openTill,
}) => {
  const products = [{id: 'soup', name: LONG_NAME}];
  const page = await openTill(await createOutlet({products}), {size: 'phone'});
  await seatGuests(page, 'T1');
  await addItems(page, 'Salad', LONG_NAME);
  await openCart(page);
  await expect(sheet(page)).toBeVisible();
  await stopTheClock(page);
  await lineAction(page, LONG_NAME, /^Remove/);

  await expect(button(page, 'Undo')).toBeVisible();
  expect(await coveredButtons(sheet(page))).toEqual([]);
  await button(page, 'Close').click();
  await expect(sheet(page)).toBeHidden();
  await expect(button(page, 'Undo')).toBeVisible();
  expect(await coveredButtons(page.getByRole('main'))).toEqual([]);
});

test('a toast keeps below the change that is still due', async ({
  openOrder,
}) => {
  const page = await openOrder('Soup');
  await startPayment(page);
  await button(page, 'Divide the rest').click();
  await button(page, /^2 people/).click();
  await tender(page, 'Cash', '10');
  await goTo(page, 'Floor');
  await seatGuests(page, 'T2');
  await addItems(page, 'Soup');
  const {y, height} = await page.getByText('Change due $7.50').boundingBox();

  await stopTheClock(page);
  await sendToKitchen(page);
  await page.getByRole('alert').waitFor({state: 'attached'});
  await page.clock.runFor(1000);
  const toast = await page.getByRole('alert').boundingBox();
  expect(toast.y).toBeGreaterThan(y + height);
});
