import {
  BILL,
  byItem,
  outcomeOf,
  pay,
  split,
  tillWith,
} from '../../../../test/bills.js';
import {one, refund, request} from '../../../../test/refunding.js';
import {settingEffect} from '../../../../test/settingEffect.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const refusalOf = (till, fields) =>
  till.attempt('refund.give', request(till, fields)).refusal.message;

function paidByCard(items, options) {
  const till = tillWith(items, options);
  pay(till, 'bill');
  return till;
}

test('a refund remembers the discount, and refunds never pass what was paid', () => {
  const till = tillWith({steak: 1, wine: 1});
  till.make('discount.set', {...BILL, discount: {type: 'amount', value: 500}});
  expect(pay(till, 'bill').totals.totalCents).toBe(4806);
  expect(refund(till, one('wine'))).toMatchObject({
    amountCents: 1944,
    totals: {taxes: [{amountCents: 144}]},
  });
  expect(refusalOf(till, one('wine'))).toBe('Wine has been refunded already.');
  expect(refusalOf(till, {amountCents: 2863})).toMatch('Only 28.62 is left');
  expect(refund(till, one('steak'))).toMatchObject({
    amountCents: 2862,
    totals: {taxes: [{amountCents: 162}]},
  });
  expect(refusalOf(till, {amountCents: 1})).toMatch('refunded already');
});

test('an amount takes back its share of each tax', () => {
  const {totals} = refund(paidByCard({pasta: 1, wine: 1}), {amountCents: 1610});
  expect(totals).toMatchObject({
    subtotalCents: 1500,
    taxes: [{amountCents: 30}, {amountCents: 80}],
  });
});

test('cash goes back in coins that exist, and the last refund returns the rounding', () => {
  const till = tillWith(
    {soup: 3},
    {
      records: {product: [{id: 'soup', priceCents: 333}]},
      settings: {'rounding.step': 5, 'rounding.cashOnly': true},
    },
  );
  pay(till, 'bill', 'cash');
  expect([1, 2, 3].map(() => refund(till, one('soup')).amountCents)).toEqual([
    335, 330, 335,
  ]);
});

test('a refund goes back over the methods that paid', () => {
  const till = tillWith({steak: 1});
  pay(till, 'bill', 'card', 2000);
  pay(till, 'bill', 'cash');
  refund(till, one('steak'));
  expect(till.order('bill').refunds).toMatchObject([
    {methodId: 'card', amountCents: 2000, lines: [{lineId: 'steak', qty: 1}]},
    {methodId: 'cash', amountCents: 1180, lines: []},
  ]);
});

test('a share of an item is refunded as that share, after the whole ones', () => {
  const till = tillWith({wine: 3});
  const [{id: orderId}] = split(till, byItem({wine: [1, 1]}));
  pay(till, orderId);
  expect(refund(till, {orderId, ...one('wine')}).amountCents).toBe(2160);
  expect(refund(till, {orderId, ...one('wine')})).toMatchObject({
    amountCents: 1080,
    lines: [{share: {num: 1, den: 2}}],
  });
  expect(refusalOf(till, one('wine'))).toMatch('Refund one of its bills');
});

test('a refund needs a paid bill and a reason, and is never recorded twice', () => {
  const till = tillWith({soup: 2});
  const payload = request(till, one('soup'));
  expect(outcomeOf(till, 'refund.give', payload)).toBe('cannotRefund');
  pay(till, 'bill');
  expect(outcomeOf(till, 'refund.give', {...payload, reason: ' '})).toBe(
    'needsText',
  );
  expect(outcomeOf(till, 'refund.give', payload)).toBe('done');
  expect(outcomeOf(till, 'refund.give', payload)).toBe('repeated');
});

test('refunds given on two devices at once are both kept as they were handed over', () => {
  const till = paidByCard({soup: 1, salad: 1});
  const other = till.copy('B');
  refund(other, one('soup'));
  refund(till, {amountCents: 300});
  till.receive(other.changes[0]);
  expect(till.order('bill').refunds).toMatchObject([
    {amountCents: 300},
    {amountCents: 500},
  ]);
});

describe('settings', () => {
  const refunding =
    ({staffId, daysLater = 0, ...fields}) =>
    settings => {
      const till = paidByCard({soup: 1}, {settings, staffId});
      till.now += daysLater * DAY_MS;
      return outcomeOf(
        till,
        'refund.give',
        request(till, {amountCents: 100, ...fields}),
      );
    };

  settingEffect(
    'refund.enabled',
    [
      [true, 'done'],
      [false, 'cannotRefund'],
    ],
    refunding({}),
  );
  settingEffect(
    'refund.days',
    [
      [0, 'done'],
      [3, 'done'],
      [2, 'cannotRefund'],
    ],
    refunding({daysLater: 3}),
  );
  settingEffect(
    'refund.sameMethod',
    [
      [false, 'done'],
      [true, 'badRefund'],
    ],
    refunding({methodId: 'cash'}),
  );
  settingEffect(
    'staff.refund',
    [
      ['anyone', 'done'],
      ['manager', 'needsManager'],
    ],
    refunding({staffId: 'carl'}),
  );
  settingEffect(
    'stock.returnOnRefund',
    [
      [true, 9],
      [false, 8],
    ],
    settings => {
      const till = paidByCard(
        {soup: 2},
        {
          records: {stock: [{id: 'soup', count: 10}]},
          settings: {...settings, 'stock.track': true},
        },
      );
      refund(till, one('soup'));
      return till.get('stock', 'soup').count;
    },
  );
});
