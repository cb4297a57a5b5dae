import sumBy from 'lodash/sumBy.js';
import {BILL, byItem, pay, split, tillWith} from '../../../../test/bills.js';
import {ticketsOf, tillWithSent, totalOf} from '../../../../test/ordering.js';
import {
  amount,
  COUNTED,
  equally,
  itemsOf,
  on,
  parentOf,
  pct,
  soupsLeft,
  voidOn,
} from '../../../../test/splitBills.js';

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
