import {allRecords} from '../test/outletOnServer.js';
import {field, fillIn} from './support/admin.js';
import {expect, test as base} from './support/fixtures.js';
import {recordRow, saveForm, showSection} from './support/manage.js';
import {findSetting, typeSetting} from './support/settings.js';
import {button, goTo, pick, sheet} from './support/shell.js';

// The other manager writes through the API while a form stands open here.

const test = base.extend({
  async manage({createOutlet, openTill}, provide) {
    const outlet = await createOutlet({
      settings: {'stock.track': true},
      stock: [{id: 'pasta', count: 10}],
    });
    const page = await openTill(outlet);
    await goTo(page, 'Manage');
    await provide({
      page,
      outlet,
      async open(section, name) {
        await showSection(page, section);
        await recordRow(page, section, name).click();
      },
      stored: async (kind, id) =>
        (await allRecords(outlet)).find(
          each => each.kind === kind && each.id === id,
        ).data,
      /** From now on the device hears no news, as on a slow network. */
      async deafen() {
        await page.route('**/sync?*', () => {});
        await Promise.all([
          page.waitForRequest('**/sync?*'),
          outlet.save('area', [{id: 'main'}]),
        ]);
      },
    });
  },
});

const flip = (page, name) => page.getByRole('switch', {name}).click();

const EDITS = [
  [
    'Products',
    'Pasta',
    'product',
    {id: 'pasta', priceCents: 1250, categoryId: 'drinks', taxIds: ['tax8']},
  ],
  ['Staff', 'Carl', 'staff', {id: 'carl', active: false, role: 'manager'}],
  ['Taxes', 'Food tax', 'tax', {id: 'tax6', ratePct: 7, inclusive: true}],
  ['Payment methods', 'Card', 'paymentMethod', {id: 'card', active: false}],
  ['Modifiers', 'Milk', 'modifierGroup', {id: 'milk', min: 1, max: 2}],
  ['Tables', 'T2', 'table', {id: 't2', seats: 9}, 'Name or number'],
];

test('a form saves only what was changed in it', async ({
  manage: {page, outlet, open, stored},
}) => {
  test.slow();
  for (const [section, name, kind, theirs, nameLabel = 'Name'] of EDITS) {
    await open(section, name);
    await outlet.save(kind, [theirs]);
    await saveForm(page, {[nameLabel]: 'Renamed'});
    await expect(recordRow(page, section, 'Renamed')).toBeVisible();
    expect(await stored(kind, theirs.id)).toMatchObject(theirs);
  }

  await open('Products', 'Renamed');
  await outlet.save('stock', [{id: 'pasta', count: 7}]);
  await outlet.save('product', [{id: 'pasta', name: 'Penne'}]);
  await flip(page, 'Available');
  await saveForm(page);
  expect(await stored('product', 'pasta')).toMatchObject({
    name: 'Penne',
    available: false,
  });
  expect((await stored('stock', 'pasta')).count).toBe(7);

  await showSection(page, 'Outlet');
  await button(page, 'Edit outlet').click();
  await outlet.save('outlet', [{currency: 'EUR', receiptFooter: 'Danke'}]);
  await saveForm(page, {'Outlet name': 'Eckküche'});
  expect(await stored('outlet', 'outlet')).toMatchObject({
    name: 'Eckküche',
    currency: 'EUR',
    receiptFooter: 'Danke',
  });
});

test('two managers edit the options of one group, and both edits stand', async ({
  manage: {page, outlet, open, stored},
}) => {
  const option = (id, name, priceDeltaCents) => ({id, name, priceDeltaCents});
  await open('Modifiers', 'Extras');
  const ham = option('ham', 'Ham', 200);
  await outlet.save('modifierGroup', [
    {
      id: 'extras',
      options: [option('cheese', 'Cheese', 120), option('egg', 'Egg', 50), ham],
    },
  ]);
  await fillIn(page, {'Option 1': 'Cheddar', 'Extra price 3': '1.75'});
  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText(
    '“Bacon” was deleted on another device',
  );

  await fillIn(page, {'Extra price 3': '1.50'});
  await button(page, 'Remove option 2').click();
  await saveForm(page);
  expect((await stored('modifierGroup', 'extras')).options).toEqual([
    option('cheese', 'Cheddar', 120),
    ham,
  ]);
});

for (const hasHeard of [true, false]) {
  test(`a form says that its record is gone, ${hasHeard ? 'after' : 'before'} the news comes`, async ({
    manage: {page, outlet, open, stored, deafen},
  }) => {
    await open('Products', 'Pasta');
    await (hasHeard || deafen());
    await outlet.save('product', [{id: 'pasta', deleted: true}]);
    await fillIn(page, {Price: '11'});
    await button(page, 'Save').click();
    await expect(sheet(page)).toContainText(
      '“Pasta” was deleted on another device, so your change was not saved.',
    );
    await expect(field(page, 'Price')).toHaveValue('11');
    expect(await stored('product', 'pasta')).toMatchObject({
      deleted: true,
      priceCents: 1000,
    });
  });
}

test('an entry joins a list setting as it is now', async ({
  manage: {page, outlet, stored, deafen},
}) => {
  await goTo(page, 'Settings');
  const row = await findSetting(page, 'Quick notes');
  await deafen();
  await outlet.save('setting', [
    {id: 'order.quickNotes', value: ['Allergy', 'Spicy']},
  ]);
  await typeSetting(row, 'No salt');
  await expect(row).toContainText('Spicy');
  expect((await stored('setting', 'order.quickNotes')).value).toEqual([
    'Allergy',
    'Spicy',
    'No salt',
  ]);
});

for (const [section, name, label, parent] of [
  ['Products', 'Pasta', 'Category', 'Categories'],
  ['Tables', 'T1', 'Area', 'Areas'],
]) {
  test(`a second new ${label} from one form leaves the first as it is`, async ({
    manage: {page, open},
  }) => {
    const made = `New ${label.toLowerCase()}`;
    for (const title of ['First', 'Second']) {
      await open(section, name);
      await pick(page, label, `${made}…`);
      await saveForm(page, {[made]: title});
    }
    await showSection(page, parent);
    await expect(recordRow(page, parent, 'First')).toContainText('0 ');
    await expect(recordRow(page, parent, 'Second')).toContainText('1 ');
  });
}
