import omit from 'lodash/omit.js';
import {outcomeOf, pay, split, tillWith} from '../../../../test/bills.js';
import {
  add,
  cartOf,
  change,
  send,
  ticketsOf,
  tillWithSent,
  totalOf,
} from '../../../../test/ordering.js';

test('a second round does not repeat the first', () => {
  const till = tillWithSent({soup: 2});
  add(till, 'soup');
  add(till, 'salad');
  const order = send(till);
  expect(outcomeOf(till, 'kitchen.send')).toBe('nothingToSend');
  expect(ticketsOf(till)).toEqual(['sent: 2 Soup', 'sent: 1 Soup, 1 Salad']);
  expect(cartOf(order)).toEqual(['2 Soup sent', '1 Soup sent', '1 Salad sent']);
  expect(totalOf(order)).toBe(2200);
});

test('an item that arrives while Split is open is sent by the split, once', () => {
  const till = tillWith({soup: 2});
  change(till, 'bill.beginSettling');
  add(till, 'tea');
  split(till, {mode: 'equal', count: 2}).forEach(({id}) => pay(till, id));
  expect(ticketsOf(till)).toEqual(['sent: 2 Soup, 1 Tea']);
});

describe('with courses', () => {
  function dinner() {
    const till = tillWith({wine: 1}, {settings: {'order.courses': true}});
    add(till, 'soup', {course: 1});
    add(till, 'steak', {course: 2, lineId: 'steak'});
    add(till, 'tea', {course: 3});
    send(till);
    return till;
  }

  test('later courses are held, and fired one by one', () => {
    const till = dinner();
    expect(cartOf(till.order('bill')).slice(2)).toEqual([
      '1 Steak held',
      '1 Tea held',
    ]);
    change(till, 'kitchen.fire');
    change(till, 'kitchen.fire');
    expect(outcomeOf(till, 'kitchen.fire')).toBe('nothingToSend');
    expect(ticketsOf(till)).toEqual([
      'sent: 1 Wine, 1 Soup',
      'fired: 1 Steak',
      'fired: 1 Tea',
    ]);
  });

  test('a late dish waits with its course, or goes at once if that has gone', () => {
    const till = dinner();
    add(till, 'pasta', {course: 2});
    change(till, 'kitchen.fire');
    add(till, 'salad', {course: 1});
    add(till, 'dumplings', {course: 2});
    send(till);
    expect(ticketsOf(till).slice(1)).toEqual([
      'fired: 1 Steak, 1 Pasta',
      'sent: 1 Salad, 1 Dumplings',
    ]);
  });

  test('a main that was sent by mistake and voided lets no later main through', () => {
    const till = tillWith({}, {settings: {'order.courses': true}});
    add(till, 'steak', {course: 2, lineId: 'steak'});
    send(till);
    change(till, 'line.void', {lineId: 'steak', reason: 'Mistake'});
    add(till, 'soup', {course: 1});
    add(till, 'pasta', {course: 2});
    expect(cartOf(send(till)).slice(1)).toEqual([
      '1 Soup sent',
      '1 Pasta held',
    ]);
  });

  test('lines stored with no course id keep their course when the list changes', () => {
    const till = dinner();
    const order = till.order('bill');
    const lines = order.lines.map(line => omit(line, 'courseId'));
    till.put('order', {...order, lines});
    const value = ['Snack', 'Starter', 'Main', 'Dessert'];
    till.put('setting', {id: 'order.courseNames', value});
    add(till, 'steak', {course: 3});
    add(till, 'salad', {course: 2});
    send(till);
    change(till, 'kitchen.fire');
    expect(ticketsOf(till).slice(1)).toEqual([
      'sent: 1 Salad',
      'fired: 2 Steak',
    ]);
  });

  test('a held dish can be brought forward', () => {
    const till = dinner();
    change(till, 'line.edit', {lineId: 'steak', course: 1});
    send(till);
    expect(ticketsOf(till).at(-1)).toBe('sent: 1 Steak');
  });

  test('a look at the bill fires nothing, and paying sends what is held, once', () => {
    const till = dinner();
    change(till, 'bill.beginSettling');
    expect(ticketsOf(till)).toHaveLength(1);
    const payment = {paymentId: 'p', methodId: 'card', tenderedCents: 100};
    change(till, 'payment.take', payment, {confirmed: ['firesHeld']});
    pay(till, 'bill');
    expect(ticketsOf(till).slice(1)).toEqual(['sent: 1 Steak, 1 Tea']);
  });
});

test('more of a sent item costs what the menu says now', () => {
  const till = tillWith({soup: 1});
  send(till);
  till.put('product', {...till.get('product', 'soup'), priceCents: 700});
  expect(totalOf(change(till, 'line.add', {moreOf: 'soup'}))).toBe(1200);
});
