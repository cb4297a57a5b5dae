import {expect, test} from './support/fixtures.js';
import {openTable, orderAt, seatGuests, tableTile} from './support/floor.js';
import {cartLine, cartLines, openOrderActions} from './support/register.js';
import {button, goTo, sheet} from './support/shell.js';

const expectTable = (page, label, words) =>
  expect(tableTile(page, label)).toHaveAccessibleName(words);

for (const size of ['tablet', 'phone']) {
  test(`a ${size} moves one table and merges it into another @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const page = await openTill(await createOutlet(), {size});
    await orderAt(page, 'T1', 3, 'Soup', 'Salad');
    await orderAt(page, 'T2', 2, 'Tea');

    await button(page, 'Move').click();
    await openTable(page, 'T1');
    await expect(tableTile(page, 'T2')).toBeDisabled();
    await openTable(page, 'T3');
    await expectTable(page, 'T1', /Free/);
    await expectTable(page, 'T3', /\$12\.00, 3 guests/);

    await button(page, 'Merge').click();
    await openTable(page, 'T3');
    await expect(tableTile(page, 'T1')).toBeDisabled();
    await openTable(page, 'T2');
    await expectTable(page, 'T3', /Free/);
    await expectTable(page, 'T2', /\$14\.50, 5 guests/);
  });
}

test('part of a line moves to another table @ordering', async ({openOrder}) => {
  const page = await openOrder('Soup', 'Soup', 'Soup');
  await openOrderActions(page);
  for (const name of ['Move some items', 'Increase Soup', 'Choose a table']) {
    await button(sheet(page), name).click();
  }
  await tableTile(sheet(page), 'T5').click();
  await expect(sheet(page)).toBeHidden();
  await expect(page.getByText('Items moved from T1 to T5')).toBeVisible();

  await goTo(page, 'Floor');
  await expectTable(page, 'T1', /\$10\.00/);
  await openTable(page, 'T5');
  await expect(cartLines(page)).toHaveCount(1);
  await expect(cartLine(page, 'Soup')).toContainText('5.00');
});

test('a keyboard seats guests, who keep their table until it is freed @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet());
  await openTable(page, 'T1');
  await expect(sheet(page)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(sheet(page)).toBeHidden();

  await openTable(page, 'T1');
  for (const key of ['1', '9', 'Backspace', '4', 'Enter']) {
    await page.keyboard.press(key);
  }
  await expect(page.getByText('14 guests · ')).toBeVisible();
  await goTo(page, 'Floor');
  await expectTable(page, 'T1', /Occupied, \$0\.00, 14 guests/);
  await openTable(page, 'T1');
  await button(page, 'Free the table').click();
  await expectTable(page, 'T1', /Free/);
});

test('of 200 tables only those near the screen are drawn, and the last can be seated @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const tables = Array.from({length: 200}, (_, sort) => ({
    id: `t${sort + 1}`,
    label: `T${sort + 1}`,
    areaId: 'main',
    sort,
  }));
  const page = await openTill(await createOutlet({tables}));
  await tableTile(page, 'T1').hover();
  expect(await tableTile(page, 'T\\d+').count()).toBeLessThan(80);
  await page.mouse.wheel(0, 10_000);
  await seatGuests(page, 'T200');
  await expect(page.getByRole('heading', {name: 'T200'})).toBeVisible();
});
