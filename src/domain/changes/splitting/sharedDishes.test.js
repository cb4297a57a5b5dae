import {BILL, split} from '../../../../test/bills.js';
import {
  cartOf,
  ticketsOf,
  tillWithSent,
  totalOf,
} from '../../../../test/ordering.js';
import {
  COUNTED,
  equally,
  itemsOf,
  on,
  parentOf,
  pct,
  soupsLeft,
  voidOn,
} from '../../../../test/splitBills.js';
import {noFigures} from '../../reports/figures.js';
import {logPostings} from '../../reports/postings/logs.js';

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
