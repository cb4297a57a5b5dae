import sumBy from 'lodash/sumBy.js';
import {BILL, byItem, pay, split, tillWith} from '../../../../test/bills.js';
import {
  cartOf,
  ticketsOf,
  tillWithSent,
  totalOf,
} from '../../../../test/ordering.js';
import {itemText} from '../../orders/lineText.js';
import {noFigures} from '../../reports/figures.js';
import {logPostings} from '../../reports/postings/logs.js';
import {billedLines} from '../../totals.js';

const equally = count => ({mode: 'equal', count});
const pct = value => ({type: 'pct', value});
const amount = value => ({type: 'amount', value});
const on = (till, {id}, type, payload) =>
  till.make(type, {orderId: id, ...payload});
const voidOn = (till, bill, lineId, qty) =>
  on(till, bill, 'line.void', {lineId, qty, reason: 'Never came'});
const itemsOf = bill => billedLines(bill).map(itemText);
const parentOf = till => till.order(BILL.orderId);
const soupsLeft = till => till.get('stock', 'soup').count;
const COUNTED = {
  settings: {'stock.track': true, 'stock.returnOnVoid': true},
  records: {stock: [{id: 'soup', count: 10}]},
};

function expectParentToFollow(till) {
  const parent = parentOf(till);
  const parts = parent.childOrderIds.map(id => till.order(id).totals);
  for (const field of [
    'subtotalCents',
    'discountCents',
    'serviceCents',
    'roundingCents',
    'totalCents',
  ]) {
    expect(parent.totals[field]).toBe(sumBy(parts, field));
  }
  const taxes = parts.flatMap(part => part.taxes);
  for (const {taxId, amountCents} of parent.totals.taxes) {
    expect(amountCents).toBe(
      sumBy(taxes, tax => (tax.taxId === taxId ? tax.amountCents : 0)),
    );
  }
}

describe('an unpaid bill of a split', () => {
  test('takes a void, a discount and more items after another is paid', () => {
    const till = tillWithSent({steak: 1, pasta: 1, soup: 1}, COUNTED);
    const [first, second] = split(
      till,
      byItem({steak: [1, 0], pasta: [0, 1], soup: [0, 1]}),
    );
    const paid = pay(till, first.id);
    expect(totalOf(voidOn(till, second, 'soup'))).toBe(1060);
    expect(soupsLeft(till)).toBe(10);
    on(till, second, 'line.add', {lineId: 'wine', productId: 'wine'});
    on(till, second, 'line.edit', {lineId: 'wine', note: 'Chilled'});
    on(till, second, 'kitchen.send');
    const bill = on(till, second, 'discount.set', {discount: pct(10)});

    expect(totalOf(bill)).toBe(954 + 1944);
    expect(till.order(first.id)).toEqual(paid);
    expect(itemsOf(parentOf(till))).toEqual([
      '1× Steak',
      '1× Pasta',
      '1× Wine',
    ]);
    expect(totalOf(parentOf(till))).toBe(3180 + 2898);
    expectParentToFollow(till);
    expect(ticketsOf(till).slice(1)).toEqual([
      'voided: 1 Soup',
      'sent: 1 Wine',
    ]);
    pay(till, second.id);
    expect(parentOf(till).status).toBe('paid');
  });

  test('sends what was added to it when it is paid', () => {
    const till = tillWithSent({pasta: 2});
    const [first] = split(till, equally(2));
    on(till, first, 'line.add', {productId: 'tea'});
    expect(totalOf(pay(till, first.id))).toBe(1310);
    expect(ticketsOf(till)).toEqual(['sent: 2 Pasta', 'sent: 1 Tea']);
  });

  test('a new discount replaces the one it came with, whose rate covers new items', () => {
    const till = tillWithSent({salad: 2});
    till.make('discount.set', {...BILL, discount: pct(10)});
    const [first, second] = split(till, equally(2));
    expect(totalOf(on(till, first, 'line.add', {productId: 'soup'}))).toBe(
      1080,
    );
    expect(
      totalOf(on(till, second, 'discount.set', {discount: amount(200)})),
    ).toBe(500);
    expect(totalOf(on(till, second, 'discount.set', {discount: null}))).toBe(
      700,
    );
    expectParentToFollow(till);
  });

  test('has only its share of an amount off', () => {
    const till = tillWithSent({salad: 2});
    till.make('discount.set', {...BILL, discount: amount(300)});
    const [first] = split(till, equally(2));
    expect(on(till, first, 'line.add', {productId: 'soup'})).toMatchObject({
      discount: {value: 150},
      totals: {discountCents: 150, totalCents: 1050},
    });
  });

  test('never goes below what is paid on it, and a paid one takes nothing', () => {
    const till = tillWithSent({salad: 2});
    const [first, second] = split(till, equally(2));
    pay(till, first.id);
    pay(till, second.id, 'card', 600);
    const refusalOn = ({id}) =>
      till.attempt('discount.set', {orderId: id, discount: pct(50)}).refusal
        .code;
    expect([first, second].map(refusalOn)).toEqual(['billLocked', 'belowPaid']);
  });

  test('closes at nothing when all its items were taken off', () => {
    const till = tillWith(
      {soup: 1, tea: 1},
      {settings: {'kitchen.enabled': false}},
    );
    const [first, second] = split(till, byItem({soup: [1, 0], tea: [0, 1]}));
    pay(till, first.id);
    on(till, second, 'line.remove', {lineId: 'tea'});
    on(till, second, 'bill.close');
    expect(parentOf(till)).toMatchObject({
      status: 'paid',
      totals: {totalCents: 500},
    });
  });

  test('asks no manager again for the discounts that it came with', () => {
    const till = tillWithSent(
      {soup: 1, steak: 1},
      {settings: {'discount.cashierMaxPct': 20}},
    );
    till.make('discount.set', {...BILL, lineId: 'soup', discount: pct(100)});
    const [first] = split(till, byItem({soup: [1, 0], steak: [0, 1]}));
    till.staffId = 'carl';
    on(till, first, 'line.add', {lineId: 'tea', productId: 'tea'});
    expect(totalOf(on(till, first, 'line.remove', {lineId: 'tea'}))).toBe(0);
  });
});

describe.each([
  ['equally', equally(3)],
  ['by amount', {mode: 'by amount', amounts: [1235, 4000]}],
  ['by item', byItem({steak: [1, 1, 1], wine: [1, 0, 1], pasta: [2, 1, 4]})],
])('split %s, with discounts, taxed service and rounding', (_, plan) => {
  function table() {
    const till = tillWithSent(
      {steak: 1, wine: 1, pasta: 7},
      {
        settings: {
          'service.pct': 12.5,
          'service.taxed': true,
          'rounding.step': 5,
        },
        records: {
          tax: [{id: 'tax8', ratePct: 8.25, inclusive: true}],
          product: [{id: 'pasta', priceCents: 415}],
        },
      },
    );
    till.make('discount.set', {...BILL, lineId: 'wine', discount: amount(333)});
    till.make('discount.set', {...BILL, discount: amount(701)});
    const whole = parentOf(till);
    return {till, whole, bills: split(till, plan)};
  }

  test('adding and removing an item leaves no trace, also on Undo', () => {
    const {till, whole, bills} = table();
    for (const bill of bills) {
      const more = on(till, bill, 'line.add', {
        lineId: 'x',
        productId: 'pasta',
      });
      expect(more.totals.lines.slice(0, -1)).toEqual(bill.totals.lines);
      expectParentToFollow(till);
      expect(on(till, bill, 'line.remove', {lineId: 'x'}).totals).toEqual(
        bill.totals,
      );
    }
    const {lines, totals, discount} = whole;
    const undone = till.make('split.undo', BILL);
    expect([undone.lines, undone.totals, undone.discount]).toEqual([
      lines,
      totals,
      discount,
    ]);
  });

  test('a bill on the house comes to nothing, and no other changes', () => {
    const {till, bills} = table();
    const {totals} = on(till, bills[1], 'discount.set', {discount: pct(100)});
    expect(totals).toMatchObject({serviceCents: 0, totalCents: 0});
    expect(sumBy(totals.taxes, 'amountCents')).toBe(0);
    expect([0, 2].map(n => till.order(bills[n].id))).toEqual([
      bills[0],
      bills[2],
    ]);
    expectParentToFollow(till);
  });

  test('a bill of a second split is amended, and both undos keep what is owed', () => {
    const {till, bills} = table();
    const [, inner] = split(till, equally(2), bills[2].id);
    voidOn(till, inner, 'steak');
    on(till, inner, 'line.add', {productId: 'wine'});
    on(till, inner, 'discount.set', {discount: pct(15)});
    expectParentToFollow(till);
    const {totals} = parentOf(till);
    on(till, bills[2], 'split.undo');
    expect(parentOf(till).totals).toEqual(totals);
    expect(till.make('split.undo', BILL).totals).toEqual(totals);
  });

  test('a split that release 1.0 stored is amended alike', () => {
    const {till, bills} = table();
    for (const {allotment, discountApproval, ...bill} of bills) {
      const lines = bill.lines.map(({allotted, sharedQty, ...line}) => {
        const {qty, discount} = parentOf(till).lines.find(
          ({id}) => id === line.id,
        );
        return {...line, discount, ...(sharedQty && {unsplitQty: qty})};
      });
      till.put('order', {...bill, lines, discount: parentOf(till).discount});
    }
    const paid = pay(till, bills[0].id);
    expect(paid.totals).toEqual(bills[0].totals);
    on(till, bills[1], 'line.add', {lineId: 'x', productId: 'tea'});
    expect(on(till, bills[1], 'line.remove', {lineId: 'x'}).totals).toEqual(
      bills[1].totals,
    );
    voidOn(till, bills[2], 'pasta', 1);
    expectParentToFollow(till);
    expect(till.order(paid.id)).toEqual(paid);
  });
});

describe('a shared dish', () => {
  const voidsOf = till =>
    till.list('order').flatMap(order => {
      const figures = noFigures();
      logPostings(order).forEach(({post}) => post(figures));
      return (figures.logs.voids ?? []).map(
        ({item, cents}) => `${item} ${cents}`,
      );
    });

  test('reaches the kitchen and the stock when its last share is voided', () => {
    const till = tillWithSent({soup: 1, tea: 1}, COUNTED);
    const [first, second] = split(till, equally(2));
    expect(totalOf(voidOn(till, first, 'soup'))).toBe(125);
    expect([soupsLeft(till), ticketsOf(till).length]).toEqual([9, 1]);
    voidOn(till, second, 'soup');
    expect([soupsLeft(till), ticketsOf(till)[1]]).toEqual([
      10,
      'voided: 1 Soup',
    ]);
    expect(voidsOf(till)).toEqual(['1/2 Soup 250', '1/2 Soup 250']);
  });

  test('gives up its whole items first', () => {
    const till = tillWithSent({soup: 3}, COUNTED);
    const [first] = split(till, equally(2));
    expect(itemsOf(voidOn(till, first, 'soup', 1))).toEqual(['1/2 Soup']);
    expect(itemsOf(parentOf(till))).toEqual(['2× Soup']);
    expect(soupsLeft(till)).toBe(8);
  });

  test('goes back to stock once when the bills are then voided', () => {
    const till = tillWithSent({soup: 3}, COUNTED);
    const bills = split(till, equally(2));
    voidOn(till, bills[0], 'soup');
    on(till, bills[1], 'line.add', {productId: 'soup'});
    bills.forEach(bill => on(till, bill, 'bill.void', {reason: 'Left'}));
    expect(soupsLeft(till)).toBe(10);
  });

  test('keeps one price and one recipe', () => {
    const till = tillWithSent(
      {soup: 1},
      {settings: {'order.priceOverride': 'manager'}},
    );
    const [{id: orderId}] = split(till, equally(2));
    expect(
      till.attempt('line.setPrice', {
        orderId,
        lineId: 'soup',
        unitPriceCents: 1,
      }).refusal.message,
    ).toMatch('Soup is shared');
  });

  test('Undo keeps every item, void and discount, and counts each void once', () => {
    const till = tillWithSent({soup: 1, salad: 2}, COUNTED);
    const [first, second] = split(till, equally(2));
    voidOn(till, first, 'soup');
    on(till, first, 'line.add', {productId: 'tea'});
    on(till, second, 'discount.set', {discount: pct(10)});
    const whole = till.make('split.undo', BILL);
    expect(totalOf(whole)).toBe(950 + 855);
    expect(itemsOf(whole)).toEqual(['1/2 Soup', '2× Salad', '1× Tea']);
    expect(cartOf(whole)).toContain('1 Tea new');
    expect(voidsOf(till)).toEqual(['1/2 Soup 250']);
    expect(totalOf(on(till, whole, 'line.add', {productId: 'tea'}))).toBe(2055);
    voidOn(till, whole, 'soup');
    expect(soupsLeft(till)).toBe(10);
  });
});

describe('a cancelled payment', () => {
  const cancel = (till, {id, payments}) =>
    till.make('payment.edit', {
      orderId: id,
      reason: 'Mistake',
      edits: [{paymentId: payments[0].id, amountCents: 0}],
    });

  test('stops neither a second split nor Undo, and stays in the history once', () => {
    const till = tillWithSent({steak: 1});
    const whole = parentOf(till);
    const [first] = split(till, equally(2));
    const {payments} = cancel(till, pay(till, first.id, 'card', 500));
    split(till, equally(2), first.id);
    expect(till.make('split.undo', BILL)).toMatchObject({
      status: 'sent',
      lines: whole.lines,
      totals: whole.totals,
    });
    expect(till.list('order').flatMap(bill => bill.payments)).toEqual(payments);
    expect(parentOf(till).payments).toEqual(payments);
    expect(split(till, equally(3))).toHaveLength(3);
  });

  test('that had closed its bill leaves that receipt on record as voided', () => {
    const till = tillWithSent({soup: 2}, COUNTED);
    const [first] = split(till, equally(2));
    const {receiptNumber} = cancel(till, pay(till, first.id));
    expect(totalOf(till.make('split.undo', BILL))).toBe(1000);
    expect(till.order(first.id)).toMatchObject({
      status: 'voided',
      voidReason: 'Split undone',
      receiptNumber,
    });
    expect(till.openOrdersAt('t1').map(({id}) => id)).toEqual(['bill']);
    expect(soupsLeft(till)).toBe(8);
  });
});
