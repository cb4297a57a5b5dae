import times from 'lodash/times.js';
import {billToPay, CASH_ROUNDING} from '../../../test/billToPay.js';
import {BILL, pay, split, tillWith} from '../../../test/bills.js';
import {FIRST_DAY, reportOn, shownOn} from '../../../test/reports/reading.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {DAY_MS} from '../calendar.js';
import {canBeReported, figuresOfDay} from './days.js';
import {LONGEST_LOG} from './figures.js';

const NEXT_DAY = '2027-03-11';
const NOON = '10/03/2027 12:00';

const payAll = (till, bills) => bills.forEach(({id}) => pay(till, id));

settingEffect(
  'tip.enabled',
  [
    [true, 'Tips | 0.00'],
    [false, 'Refunds | 0.00'],
  ],
  settings => shownOn(tillWith({}, {settings})).summary.at(-1),
);

describe('sales', () => {
  test('an open bill is no sale: the summary has zeros, and there is nothing else', () => {
    const shown = shownOn(tillWith({soup: 1}));
    expect(Object.keys(shown)).toEqual(['summary']);
    expect(shown.summary.slice(0, 3)).toEqual([
      'Sales | 0.00',
      'Bills | 0',
      'Average bill | 0.00',
    ]);
  });

  test('a split counts its parts and not its parent, and a shared item once', () => {
    const till = tillWith({wine: 1, soup: 2});
    till.make('kitchen.send', BILL);
    till.make('line.void', {...BILL, lineId: 'soup', reason: 'Spilt'});
    payAll(till, split(till, {mode: 'equal', count: 3}));
    expect(shownOn(till)).toMatchObject({
      hours: ['12:00 | 3 | 21.60', 'Sales | 3 | 21.60'],
      products: ['Wine | 1 | 21.60', 'Sales | 21.60'],
      taxes: ['Alcohol tax 8% | 20.00 | 1.60', 'Total | 1.60'],
      voids: [`2× Soup | ${NOON} | T1 | Mia | Spilt | 10.00`, 'Total | 10.00'],
    });
  });

  test('a tax-exempt bill collects no tax, and is listed with its reference', () => {
    const till = tillWith({wine: 1}, {settings: {'tax.allowExempt': true}});
    till.make('tax.exempt', {...BILL, exempt: true, reference: 'CD-17'});
    pay(till, 'bill');
    const {taxes, exemptions} = shownOn(till);
    expect(taxes).toBeUndefined();
    expect(exemptions[0]).toBe(
      `Whole bill | ${NOON} | A-000001 | Mia | CD-17 | 20.00`,
    );
  });

  test('the parts of a split tell an item’s discount from the bill’s', () => {
    const till = tillWith({soup: 2});
    const off = value => ({...BILL, discount: {type: 'amount', value}});
    till.make('discount.set', {...off(200), lineId: 'soup', reason: 'Cold'});
    till.make('discount.set', {...off(100), reason: 'Regular'});
    pay(till, split(till, {mode: 'equal', count: 2})[0].id);
    expect(shownOn(till).discounts).toEqual([
      `1× Soup | ${NOON} | A-000001 | Mia | Cold | 1.00`,
      `Whole bill | ${NOON} | A-000001 | Mia | Regular | 0.50`,
      'Total | 1.50',
    ]);
  });

  settingEffect(
    'report.salesWithTax',
    [
      [
        true,
        [
          'Drinks | 1 | 21.60',
          'Food | 1 | 10.00',
          'Service charge | 3.00',
          'Tax on service charge | 0.16',
          'Sales | 34.76',
        ],
      ],
      [
        false,
        [
          'Drinks | 1 | 20.00',
          'Food | 1 | 8.00',
          'Service charge | 2.80',
          'Tax | 3.96',
          'Sales | 34.76',
        ],
      ],
    ],
    settings => {
      const till = tillWith(
        {wine: 1, pasta: 1},
        {
          settings: {...settings, 'service.pct': 10, 'service.taxed': true},
          records: {tax: [{id: 'tax6', ratePct: 25, inclusive: true}]},
        },
      );
      pay(till, 'bill');
      return shownOn(till).categories;
    },
  );
});

describe('money', () => {
  test('change is not counted as takings', () => {
    const bill = billToPay(8640);
    bill.pay('card', 3000);
    bill.pay('voucher', 2000);
    bill.pay('cash', 5000);
    const {summary, methods} = shownOn(bill.till);
    expect(summary.slice(0, 2)).toEqual(['Sales | 86.40', 'Bills | 1']);
    expect(methods).toEqual([
      'Cash | 1 | 36.40',
      'Card | 1 | 30.00',
      'Voucher | 1 | 20.00',
      'Sales | 86.40',
    ]);
  });

  test('cash rounding has a row of its own', () => {
    const bill = billToPay(1842, CASH_ROUNDING);
    bill.pay('cash', 2000);
    expect(shownOn(bill.till).products).toEqual([
      'Set menu | 1 | 18.42',
      'Rounding | -0.02',
      'Sales | 18.40',
    ]);
  });

  test('a payment that should have been two leaves one bill', () => {
    const bill = billToPay(6400);
    bill.pay('card');
    bill.edit([{amountCents: 4000}], {staffId: 'carl', approvedBy: 'mia'});
    expect(shownOn(bill.till).methods).toEqual([
      'Card | 1 | 40.00',
      'Unpaid on reopened bills | 24.00',
      'Sales | 64.00',
    ]);
    bill.pay('cash');
    expect(shownOn(bill.till)).toMatchObject({
      summary: expect.arrayContaining(['Bills | 1']),
      methods: ['Card | 1 | 40.00', 'Cash | 1 | 24.00', 'Sales | 64.00'],
      edits: [
        `Card 64.00 → Card 40.00 | ${NOON} | A-000001 | Carl, approved by Mia | Wrong amount | -24.00`,
        'Total | -24.00',
      ],
    });
  });

  test('a payment stays on its day when the bill closes on the next', () => {
    const {till, ...bill} = billToPay(5000);
    bill.pay('cash', 2000);
    expect(shownOn(till).methods).toEqual([
      'Cash | 1 | 20.00',
      'Paid towards bills still open | -20.00',
      'Sales | 0.00',
    ]);
    till.now += DAY_MS;
    bill.pay('card');
    const otherDay = 'Paid on another day than the sale';
    expect(shownOn(till).methods).toContain(`${otherDay} | -20.00`);
    expect(shownOn(till, NEXT_DAY).methods).toContain(`${otherDay} | 20.00`);
    expect(shownOn(till, FIRST_DAY, NEXT_DAY).methods).toEqual([
      'Card | 1 | 30.00',
      'Cash | 1 | 20.00',
      'Sales | 50.00',
    ]);
  });

  test('a void on the next day takes the sale away, and leaves each drawer right', () => {
    const {till, ...bill} = billToPay(5000, {'tip.enabled': true}, ['tax6']);
    bill.pay('cash', 5500, {tipCents: 200});
    till.make('refund.give', {
      ...BILL,
      refundId: 'r',
      amountCents: 1060,
      reason: 'Cold',
    });
    expect(shownOn(till).refundedTaxes[0]).toBe('Food tax 6% | 0.60');
    till.now += DAY_MS;
    bill.voidBill();

    const first = shownOn(till);
    expect(Object.keys(first)).toEqual([
      'summary',
      'drawer',
      'tips',
      'voidedRefunds',
    ]);
    expect(first.drawer).toContain('Cash, net | 44.40');
    expect(shownOn(till, NEXT_DAY)).toMatchObject({
      drawer: expect.arrayContaining(['Cash, net | -44.40']),
      tips: ['Mia | -2.00', 'Total | -2.00'],
      voids: [
        'Whole bill, with 10.60 refunded earlier | 11/03/2027 12:00 | A-000001 | Mia | Walked out | 53.00',
        'Total | 53.00',
      ],
    });
  });

  test.each([
    [0, 0],
    [0, 1],
    [1, 0],
    [1, 1],
  ])(
    'a refund %i days after the sale, and a void %i after that, count once',
    (toRefund, toVoid) => {
      const {till, ...bill} = billToPay(636);
      bill.pay('cash');
      till.now += toRefund * DAY_MS;
      const refund = {refundId: 'r', amountCents: 318, reason: 'Cold'};
      till.make('refund.give', {...BILL, ...refund});
      till.now += toVoid * DAY_MS;
      bill.voidBill();
      const {summary, drawer} = shownOn(till, FIRST_DAY, '2027-03-12');
      expect(summary).toEqual(
        expect.arrayContaining([
          'Sales | 0.00',
          'Refunds | 0.00',
          'Voids | 6.36',
        ]),
      );
      expect(drawer).toEqual([
        'Cash · taken for voided bills | 6.36',
        'Cash · refunded on bills since voided | -3.18',
        'Cash · handed back for voided bills | -3.18',
        'Cash, net | 0.00',
        'Total | 0.00',
      ]);
    },
  );

  test('a bill paid on two devices is one sale and an overpayment', () => {
    const till = tillWith({soup: 1});
    const other = till.copy('B');
    pay(till, 'bill', 'card');
    pay(other, 'bill', 'cash');
    till.receive(other.changes[0]);
    till.now += DAY_MS;
    const [{id: attentionId}] = till.list('attention');
    till.make('attention.resolve', {attentionId, resolution: 'handed back'});
    expect(shownOn(till)).toMatchObject({
      methods: ['Card | 1 | 5.00', 'Sales | 5.00'],
      drawer: expect.arrayContaining(['Cash · overpayments | 5.00']),
      overpayments: [
        `Cash, handed back | ${NOON} | A-000001 | Mia | 5.00`,
        'Total | 5.00',
      ],
    });
    expect(shownOn(till, NEXT_DAY).drawer).toContain('Cash, net | -5.00');
  });
});

test('a long range lists the latest entries, says so, and still totals them all', () => {
  const {till, ...bill} = billToPay(5000);
  bill.pay('card');
  times(LONGEST_LOG + 2, index => {
    till.now += index > LONGEST_LOG ? DAY_MS : 1000;
    bill.edit([{amountCents: 4999 - index}]);
  });
  const edits = (...range) =>
    reportOn(till, ...range).tables.find(({key}) => key === 'edits');
  expect(edits().rows).toHaveLength(301);
  expect(edits().note).toBeUndefined();
  expect(edits(FIRST_DAY, NEXT_DAY).note).toMatch('latest 300 of 302');
  expect(shownOn(till, FIRST_DAY, NEXT_DAY).edits.slice(300)).toEqual([
    '2 earlier | -0.02',
    'Total | -3.02',
  ]);
});

test('a malformed bill is recognised, and its ids are only keys', () => {
  const order = pay(tillWith({soup: 1}), 'bill');
  expect(canBeReported(order)).toBe(true);
  expect(canBeReported({...order, voidedBy: 7})).toBe(false);
  const lines = [{...order.lines[0], productId: '__proto__'}];
  const {sums} = figuresOfDay([{...order, lines}], FIRST_DAY);
  expect(Object.values(sums.products)).toMatchObject([{id: '__proto__'}]);
});
