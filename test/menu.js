// The outlet that unit tests, browser tests and the simulation all start from.

const product = (id, name, priceCents, categoryId, more) => ({
  id,
  name,
  priceCents,
  categoryId,
  taxIds: [],
  modifierGroupIds: [],
  available: true,
  ...more,
});
const option = (id, name, priceDeltaCents) => ({id, name, priceDeltaCents});
const sorted = records => records.map((record, sort) => ({sort, ...record}));

export const PINS = {mia: '1234', carl: '5678'};

export const DEFAULT_RECORDS = {
  outlet: [
    {
      id: 'outlet',
      name: 'Corner Kitchen',
      currency: 'USD',
      receiptHeader: '12 Market Street',
      receiptFooter: 'Thank you',
    },
  ],
  tax: [
    {id: 'tax6', name: 'Food tax', ratePct: 6, inclusive: false, active: true},
    {
      id: 'tax8',
      name: 'Alcohol tax',
      ratePct: 8,
      inclusive: false,
      active: true,
    },
  ],
  category: sorted([
    {id: 'food', name: 'Food'},
    {id: 'drinks', name: 'Drinks'},
  ]),
  modifierGroup: [
    {
      id: 'extras',
      name: 'Extras',
      min: 0,
      max: 2,
      options: [
        option('cheese', 'Cheese', 100),
        option('egg', 'Egg', 50),
        option('bacon', 'Bacon', 150),
      ],
    },
    {
      id: 'milk',
      name: 'Milk',
      min: 0,
      max: 1,
      options: [option('oat', 'Oat milk', 60), option('soy', 'Soy milk', 40)],
    },
  ],
  product: sorted([
    product('soup', 'Soup', 500, 'food'),
    product('salad', 'Salad', 700, 'food'),
    product('dumplings', 'Dumplings', 600, 'food'),
    product('pasta', 'Pasta', 1000, 'food', {taxIds: ['tax6']}),
    product('steak', 'Steak', 3000, 'food', {taxIds: ['tax6']}),
    product('burger', 'Burger', 800, 'food', {modifierGroupIds: ['extras']}),
    product('tea', 'Tea', 250, 'drinks'),
    product('coffee', 'Coffee', 300, 'drinks', {modifierGroupIds: ['milk']}),
    product('wine', 'Wine', 2000, 'drinks', {taxIds: ['tax8']}),
  ]),
  stock: [],
  area: sorted([{id: 'main', name: 'Main room'}]),
  table: sorted(
    [1, 2, 3, 4, 5, 6, 7, 8].map(n => ({
      id: `t${n}`,
      areaId: 'main',
      label: `T${n}`,
      seats: 4,
    })),
  ),
  paymentMethod: sorted([
    {id: 'cash', name: 'Cash', isCash: true, active: true},
    {id: 'card', name: 'Card', isCash: false, active: true},
  ]),
  staff: [
    {id: 'mia', name: 'Mia', role: 'manager', active: true},
    {id: 'carl', name: 'Carl', role: 'cashier', active: true},
  ],
};

/**
 * The records by kind, in an order in which they can be saved. `records` adds to the
 * defaults, or changes the fields of the one with its id; `settings` is `{key: value}`.
 */
export function outletRecords({records = {}, settings = {}} = {}) {
  const byKind = Object.entries(DEFAULT_RECORDS).map(([kind, defaults]) => {
    const byId = new Map(defaults.map(record => [record.id, record]));
    for (const record of records[kind] ?? []) {
      const blank = kind === 'product' && product(record.id, '', 0, 'food');
      byId.set(record.id, {...(byId.get(record.id) ?? blank), ...record});
    }
    return [kind, [...byId.values()]];
  });
  return {
    ...Object.fromEntries(byKind),
    setting: Object.entries(settings).map(([id, value]) => ({id, value})),
  };
}
