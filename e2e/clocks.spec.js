import {businessTime, DAY_MS} from '../src/domain/calendar.js';
import {PINS} from '../test/menu.js';
import {ordersOnServer} from '../test/outletOnServer.js';
import {enterPin} from './support/admin.js';
import {expect, test} from './support/fixtures.js';
import {seatGuests} from './support/floor.js';
import {settle} from './support/payment.js';
import {addItems, startPayment} from './support/register.js';
import {button, goTo, sheet} from './support/shell.js';

const dayOf = at => businessTime(at, 'UTC', '04:00').day;

// The till locks, as it cannot tell how long it was left alone.
async function setClock(page, time) {
  await page.clock.setSystemTime(time);
  await enterPin(page, {name: 'Mia', pin: PINS.mia});
}

async function sellSoup(page) {
  await seatGuests(page, 'T1');
  await addItems(page, 'Soup');
  await startPayment(page);
  await settle(page, ['Card']);
}

for (const size of ['tablet', 'phone']) {
  test(`a wrong clock misdates no sale for good, on a ${size} @sync`, async ({
    createOutlet,
    openTill,
  }) => {
    test.slow();
    const outlet = await createOutlet();
    const days = async () => (await ordersOnServer(outlet)).map(({day}) => day);
    const today = dayOf(Date.now());
    const page = await openTill(outlet, {size});
    await sellSoup(page);
    await page.context().setOffline(true);
    await setClock(page, Date.UTC(2020, 0, 1));
    await sellSoup(page);
    // This one looks like three days of sleep, until the server answers.
    await setClock(page, Date.now() + 3 * DAY_MS);
    await sellSoup(page);
    await sellSoup(page);
    await page.context().setOffline(false);
    const ahead = dayOf(Date.now() + 3 * DAY_MS);
    await expect.poll(days).toEqual([today, today, ahead, ahead]);

    await goTo(page, 'Attention');
    const entry = page.getByRole('group', {name: '2 bills have a wrong date'});
    await button(entry, 'Another day').click();
    await sheet(page)
      .getByRole('button', {name: /20\d\d/})
      .first()
      .click();
    await page.getByRole('button', {name: 'Move', exact: true}).click();
    await expect(page.getByText('Nothing needs attention')).toBeVisible();
    await expect.poll(days).toEqual([today, today, today, today]);

    const warning = page.getByText(/The server’s clock says/);
    await expect(warning).toBeVisible();
    await button(page, 'Hide the clock warning').click();
    await expect(warning).toBeHidden();
  });
}
