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

test('a long order shows a new line at once, and every line by scrolling @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const outlet = await createOutlet({products: DISHES});
  const till = createTill({
    letter: 'Z',
    at: Date.now(),
    records: {product: DISHES},
  });
  const items = DISHES.map(({id}) => id);
  const changes = takeOrder(till, 'long', {items, tableId: 't1'});
  await outlet.call('POST', '/sync', {changes});
  const page = await openTill(outlet);
  await openTable(page, 'T1');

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
