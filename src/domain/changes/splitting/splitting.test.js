import times from 'lodash/times.js';
import {
  BILL,
  byItem,
  outcomeOf,
  pay,
  split,
  tillWith,
} from '../../../../test/bills.js';
import {settingEffect} from '../../../../test/settingEffect.js';
import {LIMITS} from '../../limits.js';
import {quantityText} from '../../orders/lineText.js';

const equally = count => ({mode: 'equal', count});
const byAmount = (...amounts) => ({mode: 'by amount', amounts});
const totalsOf = bills => bills.map(bill => bill.totals.totalCents);
const refusalOf = (till, plan) =>
  till.attempt('split.make', {...BILL, plan}).refusal.message;

const oneItemAt = (priceCents, settings) =>
  tillWith(
    {soup: 1},
    {records: {product: [{id: 'soup', priceCents}]}, settings},
  );

describe('by item', () => {
  test('loses no cent of tax', () => {
    const records = {
      tax: [{id: 'tax6', ratePct: 8.25}],
      product: [{id: 'pasta', priceCents: 415}],
    };
    const bills = split(
      tillWith({pasta: 3}, {records}),
      byItem({pasta: [1, 1, 1]}),
    );
    expect(bills.map(bill => bill.totals.taxes[0].amountCents)).toEqual([
      35, 34, 34,
    ]);
    expect(totalsOf(bills)).toEqual([450, 449, 449]);
  });

  test('a bill that a merge took past the most lines can be split and refunded', () => {
    const till = tillWith({tea: 2});
    till.make('order.open', {orderId: 'party', tableId: 't2'});
    times(LIMITS.linesPerOrder, n =>
      till.make('line.add', {
        orderId: 'party',
        productId: 'tea',
        qty: 2,
        note: `${n}`,
      }),
    );
    const merge = {orderId: 'party', intoOrderId: BILL.orderId};
    const offline = till.copy('B');
    offline.make('line.remove', {
      ...BILL,
      lineId: till.order(BILL.orderId).lines[0].id,
    });
    till.receive(offline.attempt('order.merge', merge).change);
    const ids = till.order(BILL.orderId).lines.map(({id}) => id);
    const [half] = split(
      till,
      byItem(Object.fromEntries(ids.map(id => [id, [1, 1]]))),
    );
    pay(till, half.id);
    const {refunds} = till.make('refund.give', {
      orderId: half.id,
      refundId: 'all',
      lines: ids.map(lineId => ({lineId, qty: 1})),
      reason: 'Cold',
    });
    expect(refunds).toMatchObject([{amountCents: half.totals.totalCents}]);
  });

  test('discount and service follow each item, and an empty bill is dropped', () => {
    const till = tillWith({steak: 1, wine: 1}, {settings: {'service.pct': 10}});
    till.make('discount.set', {...BILL, discount: {type: 'pct', value: 10}});
    const bills = split(till, byItem({steak: [1, 0, 0], wine: [1, 0, 1]}));
    expect(bills).toMatchObject([
      {
        part: '1',
        totals: {discountCents: 400, serviceCents: 360, totalCents: 4194},
      },
      {
        part: '2',
        totals: {discountCents: 100, serviceCents: 90, totalCents: 1062},
      },
    ]);
    expect(bills[0].lines.map(quantityText)).toEqual(['1×', '1/2']);
  });

  test('needs every item placed, on two bills or more', () => {
    const till = tillWith({soup: 1, tea: 1});
    expect(refusalOf(till, byItem({soup: [1, 0]}))).toMatch(
      'Tea is not on any bill',
    );
    expect(refusalOf(till, byItem({soup: [0, 1], tea: [0, 1]}))).toMatch(
      'on one bill',
    );
  });
});

describe('equally and by amount', () => {
  test('the last bill takes the rest', () => {
    expect(totalsOf(split(oneItemAt(8620), byAmount(2000, 3000)))).toEqual([
      2000, 3000, 3620,
    ]);
  });

  test('no bill is for nothing', () => {
    expect(refusalOf(oneItemAt(2), equally(3))).toMatch(
      '0.02 is too little for 3 bills',
    );
    expect(refusalOf(oneItemAt(1000), byAmount(400, 600))).toMatch(
      'less than 6.00',
    );
    expect(refusalOf(oneItemAt(1000), byAmount(0))).toMatch('above 0');
  });

  test('each bill has its true share of tax, however many lines there are', () => {
    const till = tillWith({});
    for (let index = 0; index < 60; index += 1) {
      till.make('line.add', {
        ...BILL,
        productId: 'wine',
        qty: 1,
        note: `${index}`,
      });
    }
    const taxes = split(till, equally(3)).map(
      bill => bill.totals.taxes[0].amountCents,
    );
    expect(taxes).toEqual([3200, 3200, 3200]);
  });
});

describe('with rounding', () => {
  const settings = {'rounding.step': 5};

  test('every bill is a multiple of the step', () => {
    expect(totalsOf(split(oneItemAt(1002, settings), equally(3)))).toEqual([
      340, 330, 330,
    ]);
    expect(
      totalsOf(split(oneItemAt(1002, settings), byItem({soup: [1, 1, 1]}))),
    ).toEqual([335, 335, 330]);
    expect(refusalOf(oneItemAt(1002, settings), byAmount(333))).toMatch(
      'rounded to 0.05',
    );
  });

  test('cash rounding comes as each bill is settled, and the parent follows', () => {
    const till = oneItemAt(1006, {...settings, 'rounding.cashOnly': true});
    const bills = split(till, equally(2));
    expect(totalsOf(bills)).toEqual([503, 503]);
    pay(till, bills[0].id, 'cash');
    expect(till.order('bill').totals).toMatchObject({
      roundingCents: 2,
      totalCents: 1008,
    });
  });
});

describe('afterwards', () => {
  test('a bill splits again, and undoing restores the first bill', () => {
    const till = tillWith({steak: 1, wine: 2});
    till.make('kitchen.send', BILL);
    const {lines, totals, status} = till.order('bill');
    const [, second] = split(till, equally(2));
    expect(split(till, equally(3), second.id).map(bill => bill.part)).toEqual([
      '2.1',
      '2.2',
      '2.3',
    ]);
    expect(till.make('split.undo', BILL)).toMatchObject({
      lines,
      totals,
      status,
      childOrderIds: [],
    });
    expect(till.openOrdersAt('t1').map(order => order.id)).toEqual(['bill']);
  });

  test('a payment ends undoing, and the parent closes with its last open bill', () => {
    const till = oneItemAt(1000);
    const [first, second] = split(till, equally(2));
    pay(till, first.id);
    expect(till.attempt('split.undo', BILL).refusal.message).toMatch(
      'Bill 1 has a payment',
    );
    expect(till.order('bill').status).toBe('split');
    till.make('bill.void', {orderId: second.id, reason: 'Walked out'});
    expect(till.order('bill')).toMatchObject({
      status: 'paid',
      receiptNumber: null,
    });
  });

  test('a bill with a payment is not split', () => {
    const till = oneItemAt(1000);
    pay(till, 'bill', 'card', 300);
    expect(refusalOf(till, equally(2))).toMatch('Divide the rest');
  });
});

describe('settings', () => {
  const splitting = plan => settings =>
    outcomeOf(oneItemAt(1001, settings), 'split.make', {plan});
  const onAndOff = [
    [true, 'done'],
    [false, 'splitModeOff'],
  ];

  settingEffect('split.byItem', onAndOff, splitting(byItem({soup: [1, 1]})));
  settingEffect('split.equal', onAndOff, splitting(equally(2)));
  settingEffect('split.byAmount', onAndOff, splitting(byAmount(100)));
  settingEffect(
    'split.maxBills',
    [
      [4, 'done'],
      [3, 'tooManyBills'],
    ],
    splitting(equally(4)),
  );
  settingEffect(
    'split.remainder',
    [
      ['first bill', [335, 333, 333]],
      ['spread', [334, 334, 333]],
    ],
    settings => totalsOf(split(oneItemAt(1001, settings), equally(3))),
  );
});
