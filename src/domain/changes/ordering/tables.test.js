import {outcomeOf, pay, split, tillWith} from '../../../../test/bills.js';
import {
  add,
  cartOf,
  change,
  send,
  ticketsOf,
  tillWithSent,
} from '../../../../test/ordering.js';
import {balanceCents} from '../../orders/status.js';
import {billsByTable, tableSummary} from '../../orders/tables.js';

const OTHER = {orderId: 'other'};
const AGREED = {confirmed: ['otherCharges']};

const table = (till, id) => tableSummary(billsByTable(till.list('order'))[id]);

test('a table follows its bill from occupied, through billing, to free', () => {
  const till = tillWith({soup: 2});
  expect(table(till, 't1')).toMatchObject({
    status: 'occupied',
    guestCount: 2,
    dueCents: 1000,
    unsentCount: 2,
  });
  change(till, 'bill.beginSettling');
  expect(table(till, 't1').status).toBe('billing');
  change(till, 'bill.endSettling');
  expect(table(till, 't1').status).toBe('occupied');
  pay(till, 'bill');
  expect(table(till, 't1').status).toBe('free');
});

test('a table shows what is still due on it', () => {
  const till = tillWith({soup: 2});
  pay(till, 'bill', 'card', 300);
  expect(table(till, 't1').dueCents).toBe(700);
});

test('only an order with nothing on it is dropped', () => {
  expect(change(tillWith({}), 'order.drop').status).toBe('dropped');
  expect(change(tillWith({soup: 1}), 'order.drop').status).toBe('open');
});

test('what a table orders after a split is a further bill for the same guests', () => {
  const till = tillWith({soup: 2});
  split(till, {mode: 'equal', count: 2});
  till.make('order.open', {...OTHER, tableId: 't1', guestCount: 2});
  expect(add(till, 'tea', OTHER).isFurther).toBe(true);
  expect(table(till, 't1')).toMatchObject({guestCount: 2, dueCents: 1250});
});

test('a merge does not cook the food twice', () => {
  const till = tillWithSent({dumplings: 4}, {guestCount: 3});
  change(till, 'discount.set', {discount: {type: 'pct', value: 10}});
  till.make('order.open', {...OTHER, tableId: 't2', guestCount: 2});
  add(till, 'dumplings', OTHER);
  send(till, OTHER);
  add(till, 'tea', OTHER);

  const emptied = till.make('order.merge', {...OTHER, intoOrderId: 'bill'});
  expect(emptied).toMatchObject({
    status: 'dropped',
    receiptNumber: null,
    lines: [],
  });
  expect(table(till, 't2').status).toBe('free');
  expect(send(till)).toMatchObject({
    guestCount: 5,
    totals: {subtotalCents: 3250, discountCents: 240, totalCents: 3010},
  });
  expect(ticketsOf(till).slice(2)).toEqual([
    'moved: 1 Dumplings',
    'sent: 1 Tea',
  ]);
});

test('a move and a merge keep what was paid', () => {
  const till = tillWithSent({soup: 2});
  pay(till, 'bill', 'card', 300);
  expect(change(till, 'order.move', {tableId: 't3'}).tableLabel).toBe('T3');
  expect(table(till, 't1').status).toBe('free');
  till.make('order.open', {...OTHER, tableId: 't2'});
  change(till, 'order.merge', {intoOrderId: 'other'});
  expect(balanceCents(till.order('other'))).toBe(700);
  expect(outcomeOf(till, 'order.merge', {intoOrderId: 'other'})).toBe(
    'sameOrder',
  );
});

test('lines that move open their new table once, and take their discount along', () => {
  const till = tillWithSent({soup: 3, tea: 1});
  change(till, 'discount.set', {
    lineId: 'soup',
    discount: {type: 'amount', value: 300},
  });
  for (const lineId of ['soup', 'tea']) {
    change(till, 'order.moveLines', {tableId: 't2', lines: [{lineId, qty: 1}]});
  }
  expect(till.openOrdersAt('t2').map(cartOf)).toEqual([
    ['1 Soup sent', '1 Tea sent'],
  ]);
  expect(['t1', 't2'].map(id => table(till, id).dueCents)).toEqual([800, 650]);
});

test('changing between dine-in and takeaway works the taxes out again', () => {
  const till = tillWith({pasta: 1}, {settings: {'tax.takeaway': 'none'}});
  expect(change(till, 'order.move', {tableId: null}, AGREED)).toMatchObject({
    type: 'takeaway',
    totals: {totalCents: 1000},
  });
  expect(change(till, 'order.move', {tableId: 't1'}, AGREED)).toMatchObject({
    type: 'dineIn',
    totals: {totalCents: 1060},
  });
});

test('a table is handed to someone who works here', () => {
  const till = tillWith({soup: 1});
  expect(outcomeOf(till, 'order.handOver', {waiterId: 'nobody'})).toBe(
    'waiterMissing',
  );
  expect(change(till, 'order.handOver', {waiterId: 'carl'})).toMatchObject({
    waiterName: 'Carl',
    openedBy: 'mia',
  });
});
