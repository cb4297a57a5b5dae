import range from 'lodash/range.js';
import {expect, test} from './support/fixtures.js';
import {openTable, seatGuests, tableTile} from './support/floor.js';
import {printed, recordPrints} from './support/printing.js';
import {
  addItems,
  cartLines,
  lineAction,
  orderChip,
  sendToKitchen,
} from './support/register.js';
import {button, goTo} from './support/shell.js';

const TABLES = range(1, 9).map(number => `T${number}`);
const DISHES = ['Soup', 'Salad', 'Dumplings', 'Pasta', 'Steak', 'Tea', 'Wine'];

/** Rows such as "2× Soup" as a sorted list with one name for each dish. */
const dishesIn = rows =>
  rows
    .flatMap(row => {
      const [, qty = 0, name] = /^(\d+)×\s+(\w+)/.exec(row) ?? [];
      return Array(Number(qty)).fill(name);
    })
    .sort();

async function dishesOnBill(page) {
  const rows = await cartLines(page).allInnerTexts();
  return dishesIn(rows.filter(row => !row.includes('Voided')));
}

async function dishesOnTickets(page, headline) {
  const tickets = await printed(page);
  return dishesIn(tickets.filter(([top]) => headline.test(top)).flat());
}

async function serveThreeRounds(page) {
  const ordered = {};
  for (const round of range(3)) {
    for (const [index, table] of TABLES.entries()) {
      if (round === 0) {
        await goTo(page, 'Floor');
        await seatGuests(page, table);
      } else {
        await orderChip(page, table).click();
      }
      const dishes = [index + round, index * round].map(
        at => DISHES[at % DISHES.length],
      );
      await addItems(page, ...dishes);
      await sendToKitchen(page);
      ordered[table] = [...(ordered[table] ?? []), ...dishes];
    }
  }
  return ordered;
}

async function rearrange(page, action, from, to) {
  await goTo(page, 'Floor');
  await button(page, action).click();
  await openTable(page, from);
  await openTable(page, to);
  await expect(tableTile(page, from)).toContainText('Free');
}

/** Taps on without waiting for the screen, as a hurried waiter does. */
async function switchRapidly(page, times) {
  const strip = await page
    .getByRole('group', {name: 'Open orders'})
    .boundingBox();
  for (const turn of range(times)) {
    await page.mouse.click(
      strip.x + 40 + ((turn * 130) % 520),
      strip.y + strip.height / 2,
    );
  }
}

test('after a full service every table has its own lines, and the tickets add up @ordering', async ({
  createOutlet,
  openTill,
}) => {
  test.slow();
  const outlet = await createOutlet({
    tables: [{id: 't9', label: 'T9', areaId: 'main', sort: 9}],
    settings: {'printer.kitchen': 'kitchen'},
  });
  const page = await openTill(outlet);
  await recordPrints(page);
  const ordered = await serveThreeRounds(page);

  await rearrange(page, 'Move', 'T2', 'T9');
  await rearrange(page, 'Merge', 'T3', 'T4');
  await openTable(page, 'T1');
  await lineAction(page, 'Salad', 'Void');
  await button(page, 'Kitchen error').click();
  await switchRapidly(page, 200);

  const {T1, T2, T3, T4, ...untouched} = ordered;
  const bills = {
    ...untouched,
    T1: T1.filter(dish => dish !== 'Salad'),
    T4: [...T4, ...T3],
    T9: T2,
  };
  for (const [table, dishes] of Object.entries(bills)) {
    await orderChip(page, table).click();
    await expect.poll(() => dishesOnBill(page)).toEqual([...dishes].sort());
  }
  await expect.poll(() => dishesOnTickets(page, /^VOID/)).toEqual(['Salad']);
  expect(await dishesOnTickets(page, /^T\d$/)).toEqual(
    Object.values(ordered).flat().sort(),
  );
});
