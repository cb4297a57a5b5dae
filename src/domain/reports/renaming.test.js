import {pay} from '../../../test/bills.js';
import {FIRST_DAY, shownOn} from '../../../test/reports/reading.js';
import {createTill} from '../../../test/till.js';
import {DAY_MS} from '../calendar.js';

function sell(till, items, tender) {
  const orderId = `bill${till.changes.length}`;
  till.make('order.open', {orderId});
  for (const [productId, qty] of Object.entries(items)) {
    till.make('line.add', {orderId, productId, qty});
  }
  const payment = {orderId, paymentId: orderId, methodId: 'card', ...tender};
  return till.make('payment.take', payment);
}

const edit = (till, kind, id, fields) =>
  till.put(kind, {...till.get(kind, id), ...fields});

describe.each([
  ['on one day', 0],
  ['over two days', 1],
])('what is changed between two sales %s', (_, days) => {
  function shownAfter(change, {items = {pasta: 1}, tender} = {}) {
    const till = createTill({settings: {'tip.enabled': true}});
    sell(till, items, tender);
    sell(till, items, tender);
    till.now += days * DAY_MS + 1;
    edit(till, ...change);
    sell(till, items, tender);
    return shownOn(till, FIRST_DAY, '2027-03-11');
  }

  test('a product has a row under each name', () => {
    expect(
      shownAfter(['product', 'pasta', {name: 'Lobster'}]).products,
    ).toEqual(['Pasta | 2 | 21.20', 'Lobster | 1 | 10.60', 'Sales | 31.80']);
  });

  test('a product that changed category stays one row, and counts in both', () => {
    expect(
      shownAfter(['product', 'pasta', {categoryId: 'drinks'}]),
    ).toMatchObject({
      products: ['Pasta | 3 | 31.80', 'Sales | 31.80'],
      categories: ['Food | 2 | 21.20', 'Drinks | 1 | 10.60', 'Sales | 31.80'],
    });
  });

  test('a category has a row under each name', () => {
    expect(shownAfter(['category', 'food', {name: 'Mains'}])).toMatchObject({
      products: ['Pasta | 3 | 31.80', 'Sales | 31.80'],
      categories: ['Food | 2 | 21.20', 'Mains | 1 | 10.60', 'Sales | 31.80'],
    });
  });

  test.each([
    [{name: 'VAT'}, 'VAT 6% | 10.00 | 0.60'],
    [{ratePct: 7}, 'Food tax 7% | 10.00 | 0.70'],
  ])('a tax has a further row for %j', (fields, row) => {
    expect(shownAfter(['tax', 'tax6', fields]).taxes.slice(0, -1)).toEqual([
      'Food tax 6% | 20.00 | 1.20',
      row,
    ]);
  });

  test('a payment method has a row under each name', () => {
    expect(
      shownAfter(['paymentMethod', 'card', {name: 'Amex'}]).methods,
    ).toEqual(['Card | 2 | 21.20', 'Amex | 1 | 10.60', 'Sales | 31.80']);
  });

  test('a waiter has a row under each name', () => {
    const tender = {tenderedCents: 1160, tipCents: 100};
    expect(shownAfter(['staff', 'mia', {name: 'Noor'}], {tender}).tips).toEqual(
      ['Mia | 2.00', 'Noor | 1.00', 'Total | 3.00'],
    );
  });
});

test('a tax that is renamed under an open bill is reported as that bill shows it', () => {
  const till = createTill();
  const orderId = 'bill';
  till.make('order.open', {orderId});
  till.make('line.add', {orderId, productId: 'pasta'});
  edit(till, 'tax', 'tax6', {name: 'VAT'});
  till.make('line.add', {orderId, lineId: 'steak', productId: 'steak'});
  pay(till, orderId);
  const lines = [{lineId: 'steak', qty: 1}];
  till.make('refund.give', {orderId, refundId: 'r', lines, reason: 'Cold'});
  expect(shownOn(till)).toMatchObject({
    taxes: ['Food tax 6% | 40.00 | 2.40', 'Total | 2.40'],
    refundedTaxes: ['Food tax 6% | 1.80', 'Total | 1.80'],
  });
});

test('two products of one name are told apart by their categories', () => {
  const till = createTill();
  edit(till, 'product', 'pasta', {name: 'Special'});
  edit(till, 'product', 'wine', {name: 'Special'});
  sell(till, {pasta: 1, wine: 1});
  expect(shownOn(till).products).toEqual([
    'Special (Drinks) | 1 | 21.60',
    'Special (Food) | 1 | 10.60',
    'Sales | 32.20',
  ]);
});

test('a product that was billed with its category is reported with it, though its namesake sold nothing', () => {
  const till = createTill();
  till.make('order.open', {orderId: 'bill'});
  till.make('line.add', {
    orderId: 'bill',
    productId: 'pasta',
    hasNamesake: true,
  });
  pay(till, 'bill');
  expect(shownOn(till).products[0]).toBe('Pasta (Food) | 1 | 10.60');
});
