import {SIZES} from './support/browser.js';
import {addNotch, NOTCH, underToast} from './support/covering.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {tender} from './support/payment.js';
import {
  addItems,
  lineAction,
  sendToKitchen,
  startPayment,
} from './support/register.js';
import {searchSettings} from './support/settings.js';
import {button, goTo, pick, sheet} from './support/shell.js';
import {isPhone, showOrder} from './support/tours/steps.js';

const LONG_NAME =
  'Slow-roasted tomato and red pepper soup with sourdough bread';

/** A toast that is shown from now on stays, however slow the machine is. */
const keepToasts = page =>
  page.evaluate(() => {
    const {setTimeout} = window;
    window.setTimeout = (run, ms, ...args) =>
      setTimeout(run, ms > 2500 && ms <= 7000 ? 600_000 : ms, ...args);
    const now = Date.now();
    Date.now = () => now;
  });

async function expectClearToast(page, words) {
  const toast = page.getByRole('alert').filter({hasText: words});
  await expect(async () => {
    expect(
      await toast.evaluate(each => each.checkVisibility({checkOpacity: true})),
    ).toBe(true);
    await expect(toast).toBeInViewport({ratio: 1, timeout: 1000});
    expect((await toast.boundingBox()).y).toBeGreaterThanOrEqual(NOTCH.top);
    expect(await underToast(toast)).toEqual([]);
  }).toPass({timeout: 20_000});
}

for (const size of Object.keys(SIZES)) {
  const open = async ({createOutlet, openTill}, contents) => {
    const page = await openTill(await createOutlet(contents), {size});
    await addNotch(page);
    await keepToasts(page);
    return page;
  };

  test(`a toast with Undo covers no control of any screen on a ${size}`, async ({
    createOutlet,
    openTill,
  }) => {
    const products = [{id: 'soup', name: LONG_NAME}];
    const page = await open({createOutlet, openTill}, {products});
    await seatGuests(page, 'T1');
    await addItems(page, 'Salad', LONG_NAME);
    await showOrder(page);
    await lineAction(page, LONG_NAME, /^Remove/);
    await expectClearToast(page, 'Undo');

    await button(page, 'Order actions').click();
    await expectClearToast(page, 'Undo');
    await page.setViewportSize({...SIZES[size], height: 480});
    await expectClearToast(page, 'Undo');
    await page.setViewportSize(SIZES[size]);
    await button(page, 'Close').click();
    if (isPhone(page)) {
      await button(page, 'Close').click();
    }
    await expect(sheet(page)).toBeHidden();
    await expectClearToast(page, 'Undo');
    for (const screen of ['Floor', 'Bills', 'Reports', 'Manage', 'Settings']) {
      await goTo(page, screen);
      await page.getByRole('heading', {name: screen, exact: true}).waitFor();
      await expectClearToast(page, 'Undo');
    }
  });

  test(`a toast covers neither Move nor a warning strip on a ${size}`, async ({
    createOutlet,
    openTill,
  }) => {
    const settings = {'printer.kitchen': 'kitchen'};
    const page = await open({createOutlet, openTill}, {settings});
    await page.evaluate(() => {
      window.print = () => {
        throw new Error('Out of paper');
      };
    });
    await goTo(page, 'Settings');
    await searchSettings(page, 'After a bill is paid');
    await pick(page, 'After a bill is paid', 'Go to the Floor');
    if (isPhone(page)) {
      await button(page, 'All groups').click();
    }
    await goTo(page, 'Floor');
    await seatGuests(page, 'T1');
    await addItems(page, 'Soup');
    await sendToKitchen(page);
    await startPayment(page);
    await tender(page, 'Cash', '10');
    await page.context().setOffline(true);

    await expect(button(page, 'Move')).toBeVisible();
    await expect(button(page, 'Show')).toBeVisible();
    await expect(page.getByText('Change due $5.00')).toBeVisible();
    await expect(page.getByText(/^Offline –/)).toBeVisible();
    await expectClearToast(page, 'Kitchen ticket');
  });
}

test('a toast that fits the title moves nothing, and goes by itself', async ({
  openOrder,
}) => {
  const page = await openOrder('Soup', 'Salad');
  const top = async () => (await page.getByTestId('menu').boundingBox()).y;
  const before = await top();
  await lineAction(page, 'Salad', /^Remove/);
  await button(page, 'Undo').click({trial: true});
  expect(await top()).toBe(before);
  await expect(button(page, 'Undo')).toBeHidden();
});
