import range from 'lodash/range.js';
import unionBy from 'lodash/unionBy.js';
import {hashPin, pinMatches} from '../staff/pin.js';
import {checkCatalogueWrite, worldNeededFor} from './check.js';
import {MAX_RECORDS} from './limits.js';

const SHOT = {id: 'shot', name: 'Extra shot'};
const TEA = {id: 'tea', name: 'Tea', priceCents: 250, categoryId: 'drinks'};

let stored;
let bills;

/** Saves as the server does, with only the part of the world that was asked for. */
function save(kind, ...records) {
  const needed = name => worldNeededFor(kind).includes(name);
  const result = checkCatalogueWrite(kind, records, {
    outletId: 'cafe',
    list: name => (needed(name) ? (stored[name] ?? []) : undefined),
    openOrders: needed('openOrders') ? bills : undefined,
    hasBills: needed('hasBills') && bills.length > 0,
  });
  stored[kind] = unionBy(result.records, stored[kind], 'id');
  return result;
}

const remove = (kind, id) => save(kind, {id, deleted: true});

beforeEach(() => {
  stored = {};
  bills = [];
  save('outlet', {name: 'Café', currency: 'USD'});
  save('staff', {id: 'ana', name: 'Ana', role: 'manager', pin: '1234'});
  save('category', {id: 'drinks', name: 'Drinks'});
  save('area', {id: 'main', name: 'Main'});
  save('table', {id: 't1', label: 'A1', areaId: 'main'});
  save('paymentMethod', {id: 'cash', name: 'Cash', isCash: true});
});

describe('one record', () => {
  test('is tidied, completed with defaults and put last', () => {
    save('product', {...TEA, id: 'first', sort: 7});
    expect(
      save('product', {...TEA, name: '  Green \n tea ', extra: 1}).records,
    ).toEqual([
      {
        ...TEA,
        name: 'Green tea',
        taxIds: [],
        modifierGroupIds: [],
        available: true,
        sort: 8,
        sample: false,
        deleted: false,
      },
    ]);
  });

  test('keeps the stored value of each field that is left out', () => {
    save('product', {...TEA, available: false});
    expect(
      save('product', {id: 'tea', priceCents: 300}).records[0],
    ).toMatchObject({name: 'Tea', priceCents: 300, available: false});
  });

  test('may have a name of 60 characters in any script', () => {
    expect(
      save('product', {...TEA, name: '🍜'.repeat(60)}).records,
    ).toHaveLength(1);
  });

  test.each([
    ['product', {...TEA, name: ' '}, 'name', /Enter a name/],
    ['product', {...TEA, name: 'x'.repeat(61)}, 'name', /60 characters/],
    ['product', {...TEA, priceCents: -1}, 'priceCents', /below 0/],
    ['product', {...TEA, priceCents: 100000000}, 'priceCents', /too large/],
    ['product', {...TEA, priceCents: 2.5}, 'priceCents', /whole number/],
    [
      'product',
      {...TEA, categoryId: 'food'},
      'categoryId',
      /category does not exist/,
    ],
    ['product', {...TEA, taxIds: ['vat']}, 'taxIds', /tax does not exist/],
    [
      'product',
      {...TEA, modifierGroupIds: ['g']},
      'modifierGroupIds',
      /does not exist/,
    ],
    ['product', {...TEA, taxIds: range(11)}, 'taxIds', /10 taxes at most/],
    ['product', null, 'id', /object/],
    ['tax', {id: 'x', name: 'VAT', ratePct: 100.01}, 'ratePct', /0 to 100/],
    ['tax', {id: 'x', name: 'VAT', ratePct: 8.875}, 'ratePct', /two decimals/],
    [
      'modifierGroup',
      {id: 'g', name: 'G', options: []},
      'options',
      /at least one/,
    ],
    [
      'modifierGroup',
      {id: 'g', name: 'G', options: [SHOT, SHOT]},
      'options',
      /same id/,
    ],
    [
      'modifierGroup',
      {id: 'g', name: 'G', options: [{...SHOT, name: ''}]},
      'options.0.name',
      /Enter a name/,
    ],
    [
      'modifierGroup',
      {id: 'g', name: 'G', min: 2, options: [SHOT]},
      'min',
      /more than/,
    ],
    [
      'table',
      {id: 't2', label: ' a1', areaId: 'main'},
      'label',
      /already called/,
    ],
    [
      'table',
      {id: 't2', label: '2', areaId: 'roof'},
      'areaId',
      /does not exist/,
    ],
    ['stock', {id: 'nothing', count: 3}, 'id', /product does not exist/],
    ['outlet', {currency: 'dollars'}, 'currency', /Choose a currency/],
    ['staff', {id: 'bo', name: 'Bo'}, 'pin', /4 to 6 digits/],
    ['staff', {id: 'bo', name: 'Bo', pin: '12a4'}, 'pin', /4 to 6 digits/],
    ['staff', {id: 'bo', name: 'Bo', pin: '1234567'}, 'pin', /4 to 6 digits/],
  ])('a %s of %j is refused at %s', (kind, record, field, message) => {
    expect(save(kind, record).fields).toEqual({
      [field]: expect.stringMatching(message),
    });
  });
});

describe('PINs', () => {
  test('only the hash is stored', () => {
    const [ana] = stored.staff;
    expect(ana).not.toHaveProperty('pin');
    expect(pinMatches('1234', ana.pinHash)).toBe(true);
  });

  test.each([
    ['plain', [{pin: '1234'}]],
    ['as a hash', [{pinHash: hashPin('1234', 'cafe')}]],
    ['within one write', [{pin: '7777'}, {pin: '7777'}]],
  ])('a repeat is refused, %s', (_, pins) => {
    const staff = pins.map((pin, n) => ({id: `s${n}`, name: `S${n}`, ...pin}));
    expect(save('staff', ...staff).fields.pin).toMatch(/Someone else/);
  });

  test('a hash with another salt, which could hide a repeat, is refused', () => {
    const pinHash = hashPin('1234', 'elsewhere');
    expect(
      save('staff', {id: 'bo', name: 'Bo', pinHash}).fields,
    ).toHaveProperty('pinHash');
  });

  test('a deleted person frees their PIN', () => {
    save('staff', {id: 'bo', name: 'Bo', pin: '5555'});
    remove('staff', 'bo');
    expect(
      save('staff', {id: 'cy', name: 'Cy', pin: '5555'}).records,
    ).toHaveLength(1);
    expect(save('staff', {id: 'bo', deleted: false}).fields.pin).toMatch(
      /Someone else/,
    );
  });
});

describe('what the outlet depends on', () => {
  test.each([{role: 'cashier'}, {active: false}, {deleted: true}])(
    'the last manager cannot become %j until there is another',
    change => {
      expect(save('staff', {id: 'ana', ...change}).message).toMatch(
        /active manager/,
      );
      save('staff', {id: 'bo', name: 'Bo', role: 'manager', pin: '5555'});
      expect(save('staff', {id: 'ana', ...change}).records).toHaveLength(1);
    },
  );

  test.each([{active: false}, {deleted: true}])(
    'the last payment method cannot become %j',
    change => {
      expect(save('paymentMethod', {id: 'cash', ...change}).message).toMatch(
        /one active payment method/,
      );
    },
  );

  test('a table can be deleted only once its bill is settled', () => {
    bills = [{tableId: 't1'}];
    expect(remove('table', 't1').message).toMatch(/“A1” has an open bill/);
    bills = [];
    expect(remove('table', 't1').records[0].deleted).toBe(true);
  });

  test('the currency is fixed by the first bill', () => {
    expect(save('outlet', {currency: ' eur'}).records[0].currency).toBe('EUR');
    bills = [{tableId: null}];
    expect(save('outlet', {currency: 'USD'}).fields.currency).toMatch(
      /once there are bills/,
    );
    expect(save('outlet', {name: 'Bistro'}).records).toHaveLength(1);
  });

  test('a category or an area is deleted only when empty', () => {
    save('product', TEA);
    expect(remove('category', 'drinks').message).toMatch(/still has 1 product/);
    expect(remove('area', 'main').message).toMatch(/still has 1 table/);
    remove('product', 'tea');
    expect(remove('category', 'drinks').records).toHaveLength(1);
  });

  test('a product drops a deleted tax or group at its next save', () => {
    save('tax', {id: 'vat', name: 'VAT', ratePct: 8.25});
    save('modifierGroup', {id: 'g', name: 'Extras', options: [SHOT]});
    save('product', {...TEA, taxIds: ['vat'], modifierGroupIds: ['g']});
    remove('tax', 'vat');
    remove('modifierGroup', 'g');
    expect(save('product', {id: 'tea'}).records[0]).toMatchObject({
      taxIds: [],
      modifierGroupIds: [],
    });
  });

  test('two groups cannot share an option id, which would be charged twice', () => {
    save('modifierGroup', {id: 'g', name: 'Extras', options: [SHOT]});
    expect(
      save('modifierGroup', {id: 'h', name: 'More', options: [SHOT]}).fields
        .options,
    ).toMatch(/another group/);
  });

  test('a count past the limit is refused', () => {
    const taxes = range(MAX_RECORDS.tax + 1).map(n => ({
      id: `t${n}`,
      name: 'T',
      ratePct: 1,
    }));
    expect(save('tax', ...taxes).message).toMatch(/50 taxes at most/);
    expect(save('tax', ...taxes.slice(1)).records).toHaveLength(
      MAX_RECORDS.tax,
    );
  });
});
