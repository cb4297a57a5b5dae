import {arrangedRecords} from 'domain/catalogue/arrange';
import {nameOf} from 'domain/catalogue/records';
import {SETUP_IDS} from 'domain/catalogue/setupPlan';
import {saveRecords} from 'store/records/sagas';
import {
  selectList,
  selectRecord,
  selectSettings,
} from 'store/records/selectors';
import {signIn, signOut} from 'store/session/sagas';
import {selectStaff, selectStage} from 'store/session/selectors';
import {openDevice, openOutlet} from '../../../test/device.js';
import {
  addSampleMenu,
  deleteRecord,
  moveRecord,
  removeSampleMenu,
} from './sagas';
import {selectLists} from './selectors';
import {finishSetup} from './setup';

const ANSWERS = {
  outlet: {name: 'Kissa', currency: 'JPY'},
  manager: {id: SETUP_IDS.manager, name: 'Aiko', pin: '1357'},
  tax: {id: SETUP_IDS.tax, name: 'Tax', ratePct: 10},
  tableCount: 3,
  region: {'region.timeZone': 'Asia/Tokyo'},
};

const names = (device, kind) => device.select(selectList, kind).map(nameOf);

/** A device at the wizard. While `lostReply` names a path, the server's answers to it get lost. */
async function openNewAccount() {
  const outlet = await openOutlet();
  const network = {lostReply: null};
  const httpAdapter = async config => {
    const reply = await outlet.server.httpAdapter(config);
    return config.url === network.lostReply
      ? Promise.reject(new Error('Lost'))
      : reply;
  };
  const device = await openDevice(outlet, {services: {httpAdapter}});
  await device.run(signOut);
  await device.run(signIn, {
    email: 'aiko@example.com',
    password: 'green tea 1357',
    isNew: true,
  });
  return {device, network};
}

describe('setup', () => {
  test('ends at the Register with the manager signed in', async () => {
    const {device} = await openNewAccount();
    await device.run(finishSetup, ANSWERS);
    expect(device.select(selectStaff).name).toBe('Aiko');
    expect(device.seen.screens.at(-1).name).toBe('Register');
    expect(names(device, 'paymentMethod')).toEqual(['Cash', 'Card']);
    expect(names(device, 'table')).toEqual(['1', '2', '3']);
    expect(device.select(selectSettings)).toMatchObject({
      'region.timeZone': 'Asia/Tokyo',
      'tax.defaultForNewProducts': SETUP_IDS.tax,
    });
  });

  test.each([
    '/outlet',
    '/payment-methods',
    '/taxes',
    '/areas',
    '/tables',
    '/settings',
  ])(
    'can be tried again with other answers after failing at %s',
    async path => {
      const {device, network} = await openNewAccount();
      network.lostReply = path;
      expect((await device.run(finishSetup, ANSWERS)).ok).toBe(false);
      expect(device.select(selectStage)).toBe('setup');

      network.lostReply = null;
      await device.run(finishSetup, {...ANSWERS, tax: null, tableCount: 1});
      // What a lost answer held comes with the sync.
      await device.until(() => names(device, 'paymentMethod').length > 0);
      expect(names(device, 'paymentMethod')).toEqual(['Cash', 'Card']);
      expect(names(device, 'table')).toEqual(['1']);
      expect(device.select(selectSettings)['tax.defaultForNewProducts']).toBe(
        'none',
      );
    },
  );

  test('brings back a tax that a try in between left out', async () => {
    const {device, network} = await openNewAccount();
    network.lostReply = '/settings';
    await device.run(finishSetup, ANSWERS);
    await device.run(finishSetup, {...ANSWERS, tax: null});
    network.lostReply = null;
    await device.run(finishSetup, ANSWERS);
    expect(names(device, 'tax')).toEqual(['Tax']);
  });

  test('does not overwrite an outlet that was set up meanwhile', async () => {
    const {device} = await openNewAccount();
    await device.run(finishSetup, ANSWERS);
    const late = {...ANSWERS, outlet: {name: 'Other', currency: 'EUR'}};
    expect((await device.run(finishSetup, late)).message).toMatch(
      /already set up/,
    );
    expect(names(device, 'outlet')).toEqual(['Kissa']);
  });
});

describe('the sample menu', () => {
  async function openWithSamples() {
    const {device} = await openNewAccount();
    await device.run(finishSetup, ANSWERS);
    await device.run(addSampleMenu);
    return device;
  }

  test('is priced in the outlet’s currency, with its tax, and added only once', async () => {
    const device = await openWithSamples();
    const before = device.select(selectList, 'product');
    await device.run(addSampleMenu);
    expect(device.select(selectList, 'product')).toEqual(before);
    expect(before[0]).toMatchObject({
      name: 'Espresso',
      priceCents: 250,
      taxIds: [SETUP_IDS.tax],
    });
  });

  test('is removed without what the owner made or uses', async () => {
    const device = await openWithSamples();
    await device.run(saveRecords, 'product', [
      {
        id: 'own',
        name: 'Cortado',
        priceCents: 400,
        categoryId: 'sample-category-coffee',
        modifierGroupIds: ['sample-group-milk'],
      },
    ]);
    await Promise.all([device.run(removeSampleMenu), device.answer(true)]);
    expect(names(device, 'product')).toEqual(['Cortado']);
    expect(names(device, 'category')).toEqual(['Coffee']);
    expect(names(device, 'modifierGroup')).toEqual(['Milk']);
  });

  test('can be added again after it was removed, none of it sold out', async () => {
    const device = await openWithSamples();
    const before = names(device, 'product');
    const id = 'sample-product-espresso';
    await device.run(saveRecords, 'stock', [{id, count: 0}]);
    await device.make('product.setAvailable', {
      productId: id,
      available: false,
    });
    await device.synced();
    await Promise.all([device.run(removeSampleMenu), device.answer(true)]);
    await device.run(addSampleMenu);
    expect(names(device, 'product')).toEqual(before);
    expect(names(device, 'modifierGroup')).toContain('Milk');
    expect(names(device, 'category')).toContain('Coffee');
    expect(device.select(selectRecord, 'product', id).available).toBe(true);
    expect(device.select(selectRecord, 'stock', id).count).toBeNull();
  });

  test('is added for a cashier once a manager approves', async () => {
    const device = await openDevice(await openOutlet(), {staffId: 'carl'});
    await Promise.all([device.run(addSampleMenu), device.answer(undefined)]);
    expect(names(device, 'product')).not.toContain('Espresso');
    await Promise.all([device.run(addSampleMenu), device.answer('mia')]);
    expect(names(device, 'product')).toContain('Espresso');
  });
});

describe('deleting', () => {
  const confirmDeletion = (device, kind, id) =>
    Promise.all([
      device.run(deleteRecord, kind, device.select(selectRecord, kind, id)),
      device.answer(true),
    ]);

  test('a category takes its products along, and says so first', async () => {
    const device = await openDevice(await openOutlet());
    const [, prompt] = await confirmDeletion(device, 'category', 'food');
    expect(prompt.message).toMatch(/also deletes the 6 products/);
    expect(names(device, 'product')).toEqual(['Tea', 'Coffee', 'Wine']);
  });

  test('a category spares what was moved out while the question stood', async () => {
    const device = await openDevice(await openOutlet());
    const drinks = device.select(selectRecord, 'category', 'drinks');
    const deleting = device.run(deleteRecord, 'category', drinks);
    await device.run(saveRecords, 'product', [
      {id: 'wine', categoryId: 'food'},
    ]);
    await Promise.all([deleting, device.answer(true)]);
    expect(names(device, 'product')).toContain('Wine');
    expect(names(device, 'product')).not.toContain('Tea');
  });

  test('a tax leaves ordered lines alone, and comes off new ones', async () => {
    const device = await openDevice(await openOutlet());
    const orderPasta = async orderId => {
      await device.make('order.open', {orderId});
      await device.make('line.add', {orderId, productId: 'pasta', qty: 1});
    };
    await orderPasta('before');
    const [, prompt] = await confirmDeletion(device, 'tax', 'tax6');
    await orderPasta('after');
    expect(prompt.message).toMatch(/2 products will be sold without this tax/);
    expect(device.order('before').totals.totalCents).toBe(1060);
    expect(device.order('after').totals.totalCents).toBe(1000);
  });

  test('an area with an open bill keeps all of its tables', async () => {
    const device = await openDevice(await openOutlet());
    await device.make('order.open', {
      orderId: 'o',
      tableId: 't3',
      guestCount: 2,
    });
    await device.synced();
    const [result] = await confirmDeletion(device, 'area', 'main');
    expect(result.message).toMatch(/“T3” has an open bill/);
    expect(names(device, 'table')).toHaveLength(8);
  });
});

test('products move within their category, even from equal sort values', async () => {
  const product = ['tea', 'coffee', 'wine'].map(id => ({id, sort: 0}));
  const device = await openDevice(await openOutlet({records: {product}}));
  const drinksAfter = async (id, move) => {
    await device.run(moveRecord, 'product', id, move);
    return arrangedRecords('product', device.select(selectLists))
      .map(nameOf)
      .slice(-3);
  };
  expect(await drinksAfter('wine', 'top')).toEqual(['Wine', 'Coffee', 'Tea']);
  expect(await drinksAfter('wine', 'up')).toEqual(['Wine', 'Coffee', 'Tea']);
  expect(await drinksAfter('coffee', 'down')).toEqual([
    'Wine',
    'Tea',
    'Coffee',
  ]);
});
