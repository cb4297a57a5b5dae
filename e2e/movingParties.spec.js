import {expect, test} from './support/fixtures.js';
import {openTable, orderAt, seatGuests, tableTile} from './support/floor.js';
import {addItems, openCart, openOrderActions} from './support/register.js';
import {button, goTo, sheet} from './support/shell.js';
import {splitEqually} from './support/split.js';

const expectTable = (page, label, words) =>
  expect(tableTile(page, label)).toHaveAccessibleName(words);

async function rearrange(page, action, from, to) {
  await button(page, action).click();
  await openTable(page, from);
  await openTable(page, to);
}

for (const size of ['tablet', 'phone']) {
  const showOrder = page => size === 'phone' && openCart(page);

  test(`a ${size} frees a table that ordered nothing in one tap @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openTill(await createOutlet(), {size});
    await seatGuests(page, 'T1', 4);
    await button(page, 'Free the table').click();
    await expectTable(page, 'T1', /Free/);
  });

  test(`a ${size} gives the figures before a merge raises the service charge @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const settings = {'service.pct': 10, 'service.largePartyPct': 18};
    const page = await openTill(await createOutlet({settings}), {size});
    await orderAt(page, 'T1', 3, 'Soup');
    await orderAt(page, 'T2', 3, 'Soup');
    await rearrange(page, 'Merge', 'T1', 'T2');
    await expect(sheet(page)).toContainText('from $11.00 to $11.80');
    await button(page, 'Go ahead').click();
    await expectTable(page, 'T2', /\$11\.80, 6 guests/);
  });

  test(`a ${size} moves a split table with what it ordered since @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openTill(await createOutlet(), {size});
    await seatGuests(page, 'T1', 2);
    await addItems(page, 'Soup', 'Salad');
    await showOrder(page);
    await button(page, 'Split').click();
    await splitEqually(page, 2);
    await button(page, 'Save split').click();
    await button(page, 'Done').click();
    await goTo(page, 'Floor');
    await openTable(page, 'T1');
    await showOrder(page);
    await openOrderActions(page);
    await button(sheet(page), 'Move to another table').click();
    await tableTile(sheet(page), 'T2').click();
    await expect(page.getByText('T1 moved to T2')).toBeVisible();
    if (size === 'phone') {
      await page.keyboard.press('Escape');
    }
    await addItems(page, 'Tea');
    await goTo(page, 'Floor');
    await rearrange(page, 'Move', 'T2', 'T3');
    await expectTable(page, 'T2', /Free/);
    await expectTable(page, 'T3', /\$14\.50, 2 guests.*2 of 2 bills left/);
  });

  test(`a ${size} sends one item home as a takeaway @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const settings = {'floor.guestCount': 'never'};
    const page = await openTill(await createOutlet({settings}), {size});
    await openTable(page, 'T1');
    await addItems(page, 'Soup', 'Salad');
    await showOrder(page);
    await openOrderActions(page);
    for (const name of ['Move some items', 'Increase Soup', 'Choose a table']) {
      await button(sheet(page), name).click();
    }
    await button(sheet(page), 'Takeaway').click();
    await expect(
      page.getByText('Items moved from T1 to Takeaway'),
    ).toBeVisible();
  });
}
