import range from 'lodash/range.js';
import {expectRefused, field, fillIn} from './support/admin.js';
import {expect, test as base} from './support/fixtures.js';
import {seatGuests, tableTile} from './support/floor.js';
import {
  deleteOpenRecord,
  recordRow,
  recordRows,
  saveForm,
  showSection,
} from './support/manage.js';
import {addItems, addWithOptions, payButton} from './support/register.js';
import {button, goTo, pick, sheet} from './support/shell.js';

const test = base.extend({
  openManage: ({createOutlet, openTill}, provide) =>
    provide(async ({size, ...contents} = {}) => {
      const outlet = await createOutlet(contents);
      const page = await openTill(outlet, {size});
      await goTo(page, 'Manage');
      return {page, outlet};
    }),
});

const NEW_RECORDS = [
  ['Products', 'Add product', {Name: 'Fries', Price: '4,5'}, '$4.50'],
  ['Categories', 'Add category', {Name: 'Desserts'}, '0 products'],
  [
    'Modifiers',
    'Add modifier group',
    {Name: 'Sauce', 'Option 1': 'Aioli'},
    'Aioli',
  ],
  ['Taxes', 'Add tax', {Name: 'City tax', 'Rate (%)': '8.25'}, '8.25%'],
  ['Tables', 'Add table', {'Name or number': 'Booth', Seats: '6'}, '6 seats'],
  ['Areas', 'Add area', {Name: 'Terrace'}, '0 tables'],
  ['Staff', 'Add staff member', {Name: 'Noor', PIN: '2468'}, 'Cashier'],
  ['Payment methods', 'Add payment method', {Name: 'Voucher'}, 'no change'],
];

for (const size of ['tablet', 'phone']) {
  test(`every kind of record is added, edited and deleted on a ${size}`, async ({
    openManage,
  }) => {
    test.slow();
    const {page} = await openManage({size});
    for (const [section, add, typed, shown] of NEW_RECORDS) {
      const [[nameLabel, name]] = Object.entries(typed);
      await showSection(page, section);
      await button(page, add).click();
      await saveForm(page, typed);
      await recordRow(page, section, name).click();
      await saveForm(page, {[nameLabel]: 'Renamed'});

      const row = recordRow(page, section, 'Renamed');
      await expect(row).toContainText(shown);
      await row.click();
      await deleteOpenRecord(page);
      await expect(row).toHaveCount(0);
    }
  });
}

test('a long name, a price of abc and a repeated PIN each get a message beside the field', async ({
  openManage,
}) => {
  const {page} = await openManage({size: 'phone'});
  const longName = 'n'.repeat(61);
  await button(page, 'Add product').click();
  await fillIn(page, {Name: longName, Price: 'abc'});
  await button(page, 'Save').click();
  await expectRefused(page, 'Name', {
    typed: longName,
    message: /60 characters/,
  });
  await expectRefused(page, 'Price', {typed: 'abc', message: /not a number/});

  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Price')).toHaveValue('abc');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await showSection(page, 'Staff');
  await button(page, 'Add staff member').click();
  await fillIn(page, {Name: 'Noor', PIN: '5678'});
  await button(page, 'Save').click();
  await expectRefused(page, 'PIN', {
    typed: '5678',
    message: /Someone else has this PIN/,
  });
});

test('a price typed straight after Enter keeps its first digit', async ({
  openManage,
}) => {
  const {page} = await openManage();
  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Fries');
  // As on a busy device, where keys are heard before timers run.
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.keyboard.type('\n8');
  await page.clock.runFor(10);
  await page.keyboard.type('.5');
  await expect(field(page, 'Price')).toHaveValue('8.5');
});

test('products typed in a row share a new category and two taxes, and sell at the right price', async ({
  openManage,
}) => {
  const {page} = await openManage();
  await button(page, 'Add product').click();
  await pick(page, 'Category', 'New category…');
  await expect(field(page, 'New category')).toBeFocused();
  await fillIn(page, {Name: 'Mojito', Price: '9', 'New category': 'Cocktails'});
  await pick(page, 'Tax', 'Alcohol tax 8%');
  await button(page, 'Add another tax').click();
  await button(page, 'Save and add another').click();

  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Name')).toBeEmpty();
  await button(page, 'Modifier groups: None').click();
  await page.getByRole('checkbox', {name: 'Extras'}).click();
  await page.keyboard.press('Escape');
  await saveForm(page, {Name: 'Sour', Price: '9.50'});
  await expect(
    recordRows(page, 'Products').filter({hasText: 'Cocktails'}),
  ).toHaveCount(2);

  await goTo(page, 'Register');
  await addWithOptions(page, 'Sour', ['Egg']);
  await expect(payButton(page)).toContainText('$11.40');
});

test('after Save and add another, Enter goes on adding, and Done ends it', async ({
  openManage,
}) => {
  const {page} = await openManage();
  await button(page, 'Add product').click();
  await fillIn(page, {Name: 'Fries', Price: '4'});
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Olives\n3,5\n');
  await button(page, 'Done').click();
  await expect(recordRow(page, 'Products', 'Olives')).toContainText('$3.50');
});

test('a modifier group is typed with Enter, and put on and off products from its own form', async ({
  openManage,
}) => {
  const {page} = await openManage();
  const tick = async (...products) => {
    await button(page, /^Products that offer it/).click();
    for (const name of products) {
      await page.getByRole('checkbox', {name}).click();
    }
    await page.keyboard.press('Escape');
  };
  await showSection(page, 'Modifiers');
  await button(page, 'Add modifier group').click();
  await tick('Soup', 'Salad');
  await field(page, 'Name').pressSequentially('Bread\n\n\nRye\n0,5\n');
  await expect(field(page, 'Option 2')).toBeFocused();
  await page.keyboard.press('Enter');
  await recordRow(page, 'Modifiers', 'Bread').click();
  await tick('Salad');
  await saveForm(page);

  await goTo(page, 'Register');
  await addItems(page, 'Salad');
  await addWithOptions(page, 'Soup', ['Rye']);
  await expect(payButton(page)).toContainText('$12.50');
});

test('a new tax goes on every product that has none, and on no other', async ({
  openManage,
}) => {
  const {page} = await openManage();
  await expect(recordRow(page, 'Products', 'Soup')).toContainText('No tax');
  await showSection(page, 'Taxes');
  await button(page, 'Add tax').click();
  await page.getByRole('switch', {name: /products with no tax/}).click();
  await saveForm(page, {Name: 'City tax', 'Rate (%)': '10'});

  await goTo(page, 'Register');
  await addItems(page, 'Soup', 'Pasta');
  await expect(payButton(page)).toContainText('$16.10');
});

test('one of 2,000 products is found and moved to the top', async ({
  openManage,
}) => {
  const products = range(2000).map(n => ({
    id: `p${n}`,
    name: `Dish ${n}`,
    priceCents: 500,
  }));
  const {page} = await openManage({products});
  await fillIn(page, {'Search products': 'DISH 1999'});
  await button(page, 'Arrange').click();
  await button(page, 'Move Dish 1999 to the top').click();
  await button(page, 'Clear search').click();
  await button(page, 'Move Dish 1999 down').click();
  await button(page, 'Arrange').click();

  await expect(recordRows(page, 'Products').nth(1)).toContainText('Dish 1999');
  expect(await recordRows(page, 'Products').count()).toBeLessThan(200);
});

test('a stock count is saved only when it was changed in the form', async ({
  openManage,
}) => {
  const {page, outlet} = await openManage({settings: {'stock.track': true}});
  const soup = recordRow(page, 'Products', 'Soup');
  await soup.click();
  await saveForm(page, {'In stock': '12'});
  await expect(soup).toContainText('12 in stock');

  await soup.click();
  await outlet.save('stock', [{id: 'soup', count: 9}]);
  await saveForm(page, {Price: '5.50'});
  await expect(soup).toContainText(/9 in stock.*\$5\.50/);
});

test('twenty tables are added at once, and an open bill protects its table and the currency', async ({
  openManage,
}) => {
  const {page} = await openManage();
  await showSection(page, 'Tables');
  await button(page, 'Add tables 1–20').click();
  await saveForm(page);
  await goTo(page, 'Floor');
  await expect(tableTile(page, '\\d+')).toHaveCount(20);

  await seatGuests(page, 'T1');
  await addItems(page, 'Soup');
  await expect(page.getByText('Synced').filter({visible: true})).toBeVisible();
  await goTo(page, 'Manage');
  await showSection(page, 'Tables');
  await recordRow(page, 'Tables', 'T1').click();
  await deleteOpenRecord(page);
  await expect(sheet(page).getByRole('alert')).toContainText(
    'has an open bill',
  );
  await button(page, 'Close').click();

  await showSection(page, 'Outlet');
  await button(page, 'Edit outlet').click();
  await pick(page, 'Currency', 'EUR · Euro', {search: 'euro'});
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toContainText(
    'once there are bills',
  );
});

test('offline, Manage is disabled and says why', async ({openManage}) => {
  const {page} = await openManage();
  await expect(button(page, 'Add product')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByText('Changes here need the server')).toBeVisible();
  await expect(button(page, 'Add product')).toBeDisabled();
  await expect(recordRows(page, 'Products')).toHaveCount(0);

  await page.context().setOffline(false);
  await expect(button(page, 'Add product')).toBeEnabled();
});
