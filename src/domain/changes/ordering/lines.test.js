import {outcomeOf, pay, tillWith} from '../../../../test/bills.js';
import {
  add,
  cartOf,
  change,
  ticketsOf,
  tillWithSent,
  totalOf,
} from '../../../../test/ordering.js';
import {LIMITS} from '../../limits.js';

const amountsOf = order => order.totals.lines.map(line => line.grossCents);

describe('adding', () => {
  test('a plain item does not inherit a modifier', () => {
    const till = tillWith({});
    add(till, 'coffee', {lineId: 'oat', optionIds: ['oat']});
    const both = add(till, 'coffee');
    expect([amountsOf(both), totalOf(both)]).toEqual([[360, 300], 660]);
    const raised = change(till, 'line.add', {moreOf: 'oat'});
    expect([amountsOf(raised), totalOf(raised)]).toEqual([[720, 300], 1020]);
  });

  test('the same options in another order are the same item, and another note is not', () => {
    const till = tillWith({});
    add(till, 'burger', {optionIds: ['egg', 'cheese']});
    add(till, 'burger', {optionIds: ['cheese', 'egg']});
    const order = add(till, 'burger', {
      optionIds: ['cheese', 'egg'],
      note: 'Rare',
    });
    expect(cartOf(order)).toEqual(['2 Burger new', '1 Burger new']);
  });

  test.each([
    [['cheese', 'cheese'], 'done'],
    [['cheese', 'egg', 'bacon'], 'modifiers'],
    [['cheese', 'oat'], 'modifiers'],
    [[], 'modifiers'],
  ])('picking %j from a group of one or two is %s', (optionIds, outcome) => {
    const till = tillWith(
      {},
      {records: {modifierGroup: [{id: 'extras', min: 1}]}},
    );
    expect(outcomeOf(till, 'line.add', {productId: 'burger', optionIds})).toBe(
      outcome,
    );
  });

  test('a line keeps the name and price that it was added with', () => {
    const till = tillWith({soup: 1});
    till.put('product', {
      ...till.get('product', 'soup'),
      name: 'Broth',
      priceCents: 900,
    });
    const order = add(till, 'soup');
    expect([cartOf(order), totalOf(order)]).toEqual([
      ['1 Soup new', '1 Broth new'],
      1400,
    ]);
  });

  test('a tax that is off and a deleted group are passed over', () => {
    const records = {
      tax: [{id: 'tax6', active: false}],
      modifierGroup: [{id: 'extras', min: 1, deleted: true}],
    };
    expect(
      totalOf(tillWith({pasta: 1, burger: 1}, {records}).order('bill')),
    ).toBe(1800);
  });

  test('one more of an item on the house is paid for', () => {
    const till = tillWith({soup: 1});
    change(till, 'discount.set', {
      lineId: 'soup',
      discount: {type: 'pct', value: 100},
    });
    change(till, 'line.add', {moreOf: 'soup'});
    expect(totalOf(add(till, 'soup'))).toBe(1000);
  });

  test('a sold-out product is refused, as one more of a line too', () => {
    const till = tillWith({soup: 1});
    till.make('product.setAvailable', {productId: 'soup', available: false});
    expect(outcomeOf(till, 'line.add', {productId: 'soup'})).toBe('soldOut');
    expect(outcomeOf(till, 'line.add', {moreOf: 'soup'})).toBe('soldOut');
  });

  test.each([0, -1, 1.5, LIMITS.qty + 1])(
    'a quantity of %d is refused',
    qty => {
      expect(
        outcomeOf(tillWith({}), 'line.add', {productId: 'soup', qty}),
      ).toBe('invalid');
    },
  );

  test('a paid bill takes no more', () => {
    const till = tillWith({soup: 1});
    pay(till, 'bill');
    expect(outcomeOf(till, 'line.add', {productId: 'tea'})).toBe('billLocked');
  });
});

describe('editing', () => {
  test('changes only the fields that it names', () => {
    const till = tillWith({});
    add(till, 'burger', {lineId: 'b', optionIds: ['egg'], note: 'Rare'});
    const order = change(till, 'line.edit', {
      lineId: 'b',
      optionIds: ['bacon'],
    });
    expect([order.lines[0].note, totalOf(order)]).toEqual(['Rare', 950]);
  });

  test('a sent dish is fixed, but its guest can change seats', () => {
    const till = tillWithSent({soup: 1}, {settings: {'order.seats': true}});
    expect(outcomeOf(till, 'line.edit', {lineId: 'soup', note: 'Hot'})).toBe(
      'alreadySent',
    );
    expect(
      change(till, 'line.edit', {lineId: 'soup', seat: 2}).lines[0].seat,
    ).toBe(2);
  });

  test('a changed price keeps the menu price beside it', () => {
    const order = change(tillWith({soup: 2}), 'line.setPrice', {
      lineId: 'soup',
      unitPriceCents: 400,
    });
    expect([order.lines[0].menuPriceCents, totalOf(order)]).toEqual([500, 800]);
  });
});

describe('taking away', () => {
  test('a sent line is voided and an unsent one removed, never the other way', () => {
    const till = tillWithSent({soup: 1});
    add(till, 'tea', {lineId: 'tea', qty: 3});
    expect(outcomeOf(till, 'line.remove', {lineId: 'soup'})).toBe(
      'alreadySent',
    );
    expect(outcomeOf(till, 'line.void', {lineId: 'tea', reason: 'Cold'})).toBe(
      'notSent',
    );
    const order = change(till, 'line.remove', {lineId: 'tea', qty: 1});
    expect(cartOf(order)).toEqual(['1 Soup sent', '2 Tea new']);
  });

  test('voiding part of a line records who and why, and tells the kitchen', () => {
    const till = tillWithSent({soup: 3}, {staffId: 'carl'});
    const payload = {lineId: 'soup', qty: 1, reason: 'Cold'};
    const order = change(till, 'line.void', payload, {approvedBy: 'mia'});
    expect([cartOf(order), totalOf(order)]).toEqual([
      ['1 Soup voided', '2 Soup sent'],
      1000,
    ]);
    expect(order.lines[0]).toMatchObject({
      voidReason: 'Cold',
      voidedBy: {staffName: 'Carl', approverName: 'Mia'},
    });
    expect(ticketsOf(till).at(-1)).toBe('voided: 1 Soup');
  });

  test('the total cannot go below what is paid', () => {
    const till = tillWithSent({soup: 1, tea: 1});
    pay(till, 'bill', 'card', 600);
    expect(outcomeOf(till, 'line.void', {lineId: 'tea', reason: 'Cold'})).toBe(
      'belowPaid',
    );
  });
});
