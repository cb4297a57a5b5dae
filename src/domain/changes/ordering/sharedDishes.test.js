import {BILL, outcomeOf, pay, split, tillWith} from '../../../../test/bills.js';
import {equally, on} from '../../../../test/splitBills.js';
import {itemText} from '../../orders/lineText.js';
import {tableSummary} from '../../orders/tables.js';

const PAY_FIRST = {'kitchen.beforePay': 'not needed'};

const cooked = till =>
  till.events
    .filter(({type}) => ['kitchen.sent', 'kitchen.fired'].includes(type))
    .map(({lines}) => lines.map(itemText));

const unsent = till =>
  till
    .list('order')
    .flatMap(({lines}) => lines)
    .filter(line => !line.sentToKitchen);

test('an unsent dish that a split shares is sent whole and once, also after a guest has paid', () => {
  const till = tillWith({steak: 1, soup: 2}, {settings: PAY_FIRST});
  const [first] = split(till, equally(3));
  const {totals} = pay(till, first.id);
  till.make('kitchen.send', BILL);
  expect(cooked(till)).toEqual([['1× Steak', '2× Soup']]);
  expect(unsent(till)).toEqual([]);
  expect(till.order(first.id)).toMatchObject({status: 'paid', totals});
  expect(outcomeOf(till, 'kitchen.send')).toBe('nothingToSend');
});

test('a shared main course waits for Fire', () => {
  const till = tillWith({}, {settings: {...PAY_FIRST, 'order.courses': true}});
  till.make('line.add', {...BILL, productId: 'soup', course: 1});
  till.make('line.add', {...BILL, productId: 'steak', course: 2});
  split(till, equally(2));
  till.make('kitchen.send', BILL);
  expect(outcomeOf(till, 'kitchen.send')).toBe('nothingToSend');
  till.make('kitchen.fire', BILL);
  expect(cooked(till)).toEqual([['1× Soup'], ['1× Steak']]);
});

test('a part’s own dishes stay its own to send', () => {
  const till = tillWith({steak: 1}, {settings: PAY_FIRST});
  const [first] = split(till, equally(2));
  on(till, first, 'line.add', {productId: 'tea'});
  till.make('kitchen.send', BILL);
  on(till, first, 'kitchen.send');
  expect(cooked(till)).toEqual([['1× Steak'], ['1× Tea']]);
});

test.each([
  ['undid the split', till => till.make('split.undo', BILL), []],
  ['sent it too', till => till.make('kitchen.send', BILL), ['surplus']],
])('a shared dish is sent while another till %s', (_, cross, listed) => {
  const settings = {...PAY_FIRST, 'printer.kitchen': '192.168.1.50'};
  const server = tillWith({steak: 1}, {settings, letter: 'S'});
  split(server, equally(2));
  const late = server.copy('L');
  late.make('kitchen.send', BILL);
  cross(server);
  server.receive(late.changes[0]);
  expect(server.order(BILL.orderId).lines).toMatchObject([
    {qty: 1, sentToKitchen: true},
  ]);
  expect(server.list('attention').map(({type}) => type)).toEqual(listed);
});

test('the Floor counts an unsent shared dish once', () => {
  const till = tillWith({steak: 1, soup: 2}, {settings: PAY_FIRST});
  expect(tableSummary(split(till, equally(3))).unsentCount).toBe(3);
});
