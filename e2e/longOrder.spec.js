import times from 'lodash/times.js';
import {takeOrder} from '../server/testing/sales.js';
import {createTill} from '../test/till.js';
import {expect, test} from './support/fixtures.js';
import {openTable} from './support/floor.js';
import {addItems, cartLine, cartLines} from './support/register.js';
import {button} from './support/shell.js';

const DISHES = times(150, index => ({
  id: `dish${index}`,
  name: `Dish ${101 + index}`,
  priceCents: 100,
  sort: 100 + index,
}));

/** Opens a table with the first `count` dishes. `orderNext()` adds one more on another device. */
async function openOrderOf(count, {createOutlet, openTill}) {
  const outlet = await createOutlet({products: DISHES});
  const till = createTill({
    letter: 'Z',
    at: Date.now(),
    records: {product: DISHES},
  });
  const sync = () => outlet.call('POST', '/sync', {changes: till.changes});
  const items = DISHES.slice(0, count).map(({id}) => id);
  takeOrder(till, 'long', {items, tableId: 't1'});
  await sync();
  const page = await openTill(outlet);
  await openTable(page, 'T1');
  const orderNext = () => {
    till.make('line.add', {orderId: 'long', productId: DISHES[count].id});
    return sync();
  };
  return {page, orderNext};
}

test("another device's line is drawn after a full page of lines @ordering", async ({
  createOutlet,
  openTill,
}) => {
  const {page, orderNext} = await openOrderOf(12, {createOutlet, openTill});
  await expect(cartLines(page)).toHaveCount(12);
  await orderNext();
  await expect(cartLines(page)).toHaveCount(13);
});

test('a long order shows a new line at once, and every line by scrolling @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const {page} = await openOrderOf(150, {createOutlet, openTill});
  await addItems(page, 'Soup');
  await expect(cartLine(page, 'Soup')).toBeInViewport({ratio: 0.9});
  expect(await cartLines(page).count()).toBeLessThan(50);

  await button(page, 'Show earlier items').click();
  await expect(cartLine(page, 'Dish 101')).toBeInViewport();
  await expect(async () => {
    await cartLines(page).last().scrollIntoViewIfNeeded();
    expect(await cartLines(page).count()).toBe(151);
  }).toPass({intervals: [100]});
});
