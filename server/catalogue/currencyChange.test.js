import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import {sampleMenuWrites} from '../../src/domain/catalogue/sampleMenu.js';
import {DEFAULT_RECORDS} from '../../test/menu.js';
import {download, downloadKind, openOutlet} from '../testing/outlet.js';
import {describeServer} from '../testing/testApp.js';

describeServer('a change of currency', server => {
  let owner;
  const put = (path, ...records) => owner.put(path, {records});
  const stored = async (kind, field) =>
    mapValues(keyBy(await downloadKind(owner, kind), 'id'), field);
  const set = (id, value) => put('/settings', {id, value});

  /** Leaves only whole dollars on the menu. */
  async function dropCents() {
    await put(
      '/menu/products',
      {id: 'tea', deleted: true},
      {id: 'soup', priceCents: 95000},
    );
    await put(
      '/menu/modifier-groups',
      {id: 'milk', deleted: true},
      {
        id: 'extras',
        options: [{id: 'half', name: 'Half', priceDeltaCents: -20000}],
      },
    );
  }

  beforeEach(async () => {
    owner = await openOutlet(server.client);
  });

  test('keeps the figure of every price and money setting', async () => {
    await dropCents();
    await set('pay.notes', [100000, 500000]);
    await set('pay.nonCashMinimum', 50000);
    await set('rounding.step', 1000);
    await set('region.currencySign', 'US$');
    await set('kitchen.copies', 2);
    expect((await put('/outlet', {currency: 'JPY'})).status).toBe(200);
    expect(await stored('product', 'priceCents')).toMatchObject({
      soup: 950,
      steak: 30,
    });
    expect((await stored('modifierGroup', 'options')).extras).toMatchObject([
      {priceDeltaCents: -200},
    ]);
    expect(await stored('setting', 'value')).toEqual({
      'pay.notes': [1000, 5000],
      'pay.nonCashMinimum': 500,
      'rounding.step': 10,
      'region.currencySign': null,
      'kitchen.copies': 2,
    });
  });

  test('prices the sample menu afresh, but for what the owner typed', async () => {
    await dropCents();
    const writes = Object.fromEntries(
      sampleMenuWrites(
        {currency: 'USD', taxIds: []},
        kind => DEFAULT_RECORDS[kind],
      ),
    );
    await put('/menu/categories', ...writes.category);
    await put('/menu/modifier-groups', ...writes.modifierGroup);
    await put('/menu/products', ...writes.product);
    await put('/menu/products', {
      id: 'sample-product-lemon-tart',
      priceCents: 48000,
    });
    expect((await put('/outlet', {currency: 'JPY'})).status).toBe(200);
    expect(await stored('product', 'priceCents')).toMatchObject({
      'sample-product-espresso': 250,
      'sample-product-lemon-tart': 480,
    });
    expect(
      (await stored('modifierGroup', 'options'))['sample-group-size'],
    ).toMatchObject([{priceDeltaCents: 0}, {priceDeltaCents: 70}]);
  });

  test('moves amounts once, however often it is sent', async () => {
    await put('/outlet', {currency: 'KWD'});
    await put('/outlet', {currency: 'KWD'});
    expect((await stored('product', 'priceCents')).tea).toBe(2500);
    await put('/outlet', {currency: 'EUR'});
    expect(await downloadKind(owner, 'product')).toEqual(
      expect.arrayContaining(
        DEFAULT_RECORDS.product.map(each => expect.objectContaining(each)),
      ),
    );
  });

  test('is refused, naming them, if amounts would have to be rounded', async () => {
    const before = await download(owner);
    const {status, data} = await put('/outlet', {currency: 'JPY'});
    expect(status).toBe(400);
    expect(data.fields.currency).toMatch(
      /^“Tea” \(2\.50\), .* and 2 more cannot be the same figure in JPY/,
    );
    expect(await download(owner)).toEqual(before);

    await dropCents();
    await set('rounding.step', 5);
    expect((await put('/outlet', {currency: 'JPY'})).data.message).toMatch(
      /^“Round totals to” \(0\.05\) cannot/,
    );
    await set('rounding.step', 100);
    await put('/outlet', {currency: 'JPY'});
    expect(await stored('setting', 'value')).toEqual({'rounding.step': 'off'});
  });

  test('is refused if a price would pass the limit', async () => {
    await put('/menu/products', {id: 'wine', priceCents: 99_999_999});
    expect((await put('/outlet', {currency: 'KWD'})).data.message).toMatch(
      /^“Wine”/,
    );
  });

  test('reaches the rounding of guests who are already seated', async () => {
    await set('rounding.step', 5);
    const payload = {orderId: 'o', tableId: 't1'};
    await owner.post('/sync', {
      changes: [
        {id: 'c', type: 'order.open', at: Date.now(), staffId: 'mia', payload},
      ],
    });
    await put('/outlet', {currency: 'KWD'});
    expect(await stored('order', 'rounding.stepCents')).toEqual({o: 50});
  });
});
