import {BILL, tillWith} from '../../../../test/bills.js';
import {add, change, totalOf} from '../../../../test/ordering.js';
import {joinDoubledOrders} from '../../engine/doubledTable.js';

const OTHER = {orderId: 'other'};
const TEN_OFF = {discount: {type: 'pct', value: 10}};
const records = {
  product: [
    {id: 'steak', priceCents: 2400},
    {id: 'wine', priceCents: 3000, taxIds: ['tax6']},
    {id: 'fish', name: 'Fish', priceCents: 2000, taxIds: ['tax6']},
    {id: 'soup', priceCents: 615, taxIds: ['tax6']},
  ],
};

const totals = (till, ...tableIds) =>
  tableIds.flatMap(id => till.openOrdersAt(id).map(totalOf));

const moving = (lineId, tableId = 't2') => ({
  tableId,
  lines: [{lineId, qty: 1}],
});

function steakAndWine(discount = TEN_OFF, settings) {
  const till = tillWith({steak: 1, wine: 1}, {records, settings});
  change(till, 'discount.set', discount);
  return till;
}

function seatOther(till, productId = 'fish', guestCount = 2) {
  till.make('order.open', {...OTHER, tableId: 't2', guestCount});
  add(till, productId, OTHER);
}

const mergeOther = (till, options) =>
  till.make('order.merge', {...OTHER, intoOrderId: 'bill'}, options);

test('an item takes its share of a percentage off the bill to a free table', () => {
  const till = steakAndWine();
  expect(totals(till, 't1')).toEqual([5152]);
  change(till, 'order.moveLines', moving('steak'));
  expect(totals(till, 't2', 't1')).toEqual([2290, 2862]);
  expect(till.openOrdersAt('t2')[0].lines[0].discount).toMatchObject({
    ...TEN_OFF.discount,
    by: {staffName: 'Mia'},
  });
});

test('an amount off the bill moves pro rata', () => {
  const till = steakAndWine({discount: {type: 'amount', value: 900}});
  const left = change(till, 'order.moveLines', moving('steak'));
  expect(left.discount.value).toBe(500);
  expect(totals(till, 't2', 't1')).toEqual([2120, 2650]);
});

test('a percentage goes on for later items, and not for those that were merged in', () => {
  const till = steakAndWine();
  seatOther(till);
  mergeOther(till);
  expect(totals(till, 't1')).toEqual([5152 + 2120]);
  const bill = add(till, 'fish');
  expect(bill.discount).toMatchObject(TEN_OFF.discount);
  expect(totalOf(bill)).toBe(5152 + 2120 + 1908);
});

test('an item that moves onto a discounted bill keeps its price', () => {
  const till = steakAndWine();
  seatOther(till);
  const [{id}] = till.order('other').lines;
  till.make('order.moveLines', {...OTHER, ...moving(id, 't1')});
  expect(totals(till, 't1', 't2')).toEqual([5152 + 2120, 0]);
});

test('a discount that is given after a merge is for the whole bill', () => {
  const till = steakAndWine();
  seatOther(till);
  mergeOther(till);
  const bill = change(till, 'discount.set', {
    discount: {type: 'pct', value: 20},
  });
  expect(bill.totals.discountCents).toBe(1480);
});

test('an item can go to a takeaway of its own', () => {
  const till = steakAndWine();
  change(till, 'order.moveLines', moving('steak', null));
  expect(till.openOrdersAt(null)).toMatchObject([
    {type: 'takeaway', totals: {totalCents: 2290}},
  ]);
});

test('the odd cent of a move lasts until a price on the bill changes', () => {
  const settings = {'service.pct': 10};
  const till = tillWith({soup: 1}, {records, settings});
  seatOther(till, 'soup');
  expect(totals(till, 't1', 't2')).toEqual([714, 714]);
  mergeOther(till);
  expect(totals(till, 't1')).toEqual([1428]);
  const bill = add(till, 'fish', {lineId: 'fish'});
  expect(bill.totals.serviceCents).toBe(323);
  expect(totalOf(change(till, 'line.remove', {lineId: 'fish'}))).toBe(1428);
});

test.each([
  [
    'a larger party',
    {'service.pct': 10, 'service.largePartyPct': 18},
    ['order.merge', {intoOrderId: 'other'}],
    'The total due changes from $79.58 to $85.07',
    'The service charge for T1 goes from 10% to 18%. The service charge for T2 goes from 10% to 18%.',
  ],
  [
    'takeaway tax',
    {'tax.takeaway': 'none'},
    ['order.move', {tableId: null}],
    'The total due changes from $51.52 to $48.60',
    'Dine-in and takeaway are taxed differently.',
  ],
])(
  'the till gives the figures first when %s changes what is due',
  (_, settings, [type, payload], title, message) => {
    const till = steakAndWine(TEN_OFF, settings);
    seatOther(till, 'fish', 4);
    const {refusal} = till.attempt(type, {...BILL, ...payload});
    expect(refusal.question).toMatchObject({kind: 'confirm', title, message});
  },
);

test('a discount that a manager approved moves without one', () => {
  const till = steakAndWine(
    {discount: {type: 'pct', value: 50}},
    {'discount.cashierMaxPct': 10},
  );
  change(till, 'order.moveLines', moving('steak'), {staffId: 'carl'});
  expect(totals(till, 't2')).toEqual([1272]);
});

test.each(['a', 'z'])(
  'a table that two devices opened keeps the percentage that order %s was given',
  orderId => {
    const till = tillWith({fish: 1}, {records});
    till.make('order.open', {orderId, tableId: 't1', isFurther: false});
    add(till, 'steak', {orderId});
    till.make('discount.set', {orderId, ...TEN_OFF});
    till.keep(joinDoubledOrders(till, 't1', till.now));
    expect(totals(till, 't1')).toEqual([2120 + 2290]);
    add(till, 'fish');
    expect(totals(till, 't1')).toEqual([2120 + 2290 + 1908]);
  },
);
