import {expect, test} from './support/fixtures.js';
import {seatGuests, tableTile} from './support/floor.js';
import {
  addItems,
  cartLines,
  lineAction,
  openCart,
  productTile,
  sendToKitchen,
} from './support/register.js';
import {button, goTo, sheet} from './support/shell.js';

const LONG = 'Wood-fired sourdough margherita with buffalo mozzarella';

const SUSHI = {
  categories: [
    {id: 'maki', name: 'Maki'},
    {id: 'temaki', name: 'Temaki'},
  ],
  products: [
    {id: 'roll', name: 'Salmon', categoryId: 'maki'},
    {id: 'cone', name: 'Salmon', categoryId: 'temaki'},
  ],
};

for (const size of ['tablet', 'phone']) {
  test(`a long name keeps its ending on a ${size} @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const products = [
      {id: 'soup', name: `${LONG} 12in`},
      {id: 'salad', name: `${LONG} 16in`},
    ];
    const page = await openTill(await createOutlet({products}), {size});
    await seatGuests(page, 'T1');
    await addItems(page, `${LONG} 12in`);
    for (const {name} of products) {
      const ending = productTile(page, name).getByText(/1\din$/);
      const isCut = text =>
        text.scrollWidth > text.clientWidth ||
        text.scrollHeight > text.clientHeight + 1;
      expect(await ending.evaluate(isCut)).toBe(false);
    }
  });

  test(`a voided dish goes back in stock from its sheet on a ${size} @ordering`, async ({
    createOutlet,
    openTill,
  }) => {
    const outlet = await createOutlet({
      settings: {'stock.track': true},
      stock: [{id: 'soup', count: 1}],
    });
    const page = await openTill(outlet, {size});
    await seatGuests(page, 'T1');
    await addItems(page, 'Soup');
    await sendToKitchen(page);
    if (size === 'phone') {
      await openCart(page);
    }
    await lineAction(page, 'Soup', 'Void');
    const restock = page.getByRole('switch', {name: 'Put back in stock'});
    await expect(restock).not.toBeChecked();
    await restock.click();
    await button(sheet(page), 'Void').last().click();
    await page.getByRole('textbox', {name: 'Reason'}).fill('Not made');
    await button(page, 'Confirm').click();
    await expect(page.getByText('1 left')).toBeAttached();
  });
}

test('one name in two categories is told apart on tiles, in a search and in the cart @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(await createOutlet(SUSHI));
  await seatGuests(page, 'T1');
  await addItems(page, 'Salmon (Maki)');
  await page.getByLabel('Search the menu').fill('salm');
  await addItems(page, 'Salmon (Temaki)');
  await expect(cartLines(page)).toHaveText([
    /Salmon \(Maki\)/,
    /Salmon \(Temaki\)/,
  ]);
});

test('a held course shows on the Floor, and holds no later drink @ordering', async ({
  createOutlet,
  openTill,
}) => {
  const page = await openTill(
    await createOutlet({settings: {'order.courses': true}}),
  );
  await seatGuests(page, 'T1');
  await button(page, 'Starter').click();
  await addItems(page, 'Soup');
  await button(page, 'Main').click();
  await addItems(page, 'Steak');
  await sendToKitchen(page);
  await addItems(page, 'Tea');
  await expect(cartLines(page)).toHaveText([/SoupSent/, /SteakHeld/, /TeaNew/]);
  await goTo(page, 'Floor');
  await expect(tableTile(page, 'T1')).toContainText('Main held');
});
