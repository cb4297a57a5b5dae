import {BILL, pay, tillWith} from '../../../test/bills.js';
import {joinDoubledOrders} from '../engine/doubledTable.js';

const send = till => till.make('kitchen.send', BILL);
const payCash = till => pay(till, BILL.orderId, 'cash');

const remove = qty => till =>
  till.make('line.remove', {...BILL, lineId: 'soup', qty});
const voidOne = till =>
  till.make('line.void', {...BILL, lineId: 'soup', qty: 1, reason: 'Cold'});
const addOne = till => till.make('line.add', {...BILL, moreOf: 'soup'});
const discount = (value, lineId) => till =>
  till.make('discount.set', {...BILL, lineId, discount: {type: 'pct', value}});
const refund = till =>
  till.make('refund.give', {
    ...BILL,
    refundId: till.letter,
    amountCents: 300,
    reason: 'Cold',
  });
const edit = values => till =>
  till.make('payment.edit', {
    ...BILL,
    reason: 'Wrong key',
    edits: [{paymentId: till.order(BILL.orderId).payments[0].id, ...values}],
  });

/** What is listed once two devices have each done one thing to two soups. */
function listedAfter(first, second, prepare) {
  const server = tillWith({soup: 2}, {letter: 'S'});
  prepare?.(server);
  const tills = [server.copy('A'), server.copy('B')];
  first(tills[0]);
  second(tills[1]);
  tills.flatMap(till => till.changes).forEach(each => server.receive(each));
  return server.list('attention');
}

const SOUP_GONE = {what: 'items', name: 'Soup', left: 0, expected: 1};

test.each([
  ['each take one off', remove(1), remove(1), null, SOUP_GONE],
  ['each void one', voidOne, voidOne, send, SOUP_GONE],
  [
    'discount the dish and the bill',
    discount(50, 'soup'),
    discount(10),
    null,
    {what: 'discounts', amountCents: 550},
  ],
  ['each refund', refund, refund, payCash, {what: 'refunds', amountCents: 600}],
  [
    'edit one payment differently',
    edit({amountCents: 800}),
    edit({amountCents: 600}),
    payCash,
    {what: 'edits', amountCents: 600},
  ],
])('it is listed when two devices %s', (_, first, second, prepare, entry) => {
  expect(listedAfter(first, second, prepare)).toMatchObject([
    {type: 'crossed', orderId: BILL.orderId, ...entry},
  ]);
});

test.each([
  ['both take all off', remove(2), remove(2)],
  ['take one off, and all', remove(1), remove(2)],
  ['take all off, and one', remove(2), remove(1)],
  ['add one, and take one off', addOne, remove(1)],
  ['both discount the bill', discount(10), discount(10)],
])('nothing is listed when two devices %s', (_, first, second) => {
  expect(listedAfter(first, second)).toEqual([]);
});

test('it is listed when two parties are moved to the same free table', () => {
  const server = tillWith({soup: 2}, {letter: 'S'});
  server.make('order.open', {orderId: 'other', tableId: 't2'});
  server.make('line.add', {orderId: 'other', productId: 'tea'});
  const [a, b] = [server.copy('A'), server.copy('B')];
  a.make('order.move', {...BILL, tableId: 't5'});
  b.make('order.move', {orderId: 'other', tableId: 't5'});
  [...a.changes, ...b.changes].forEach(change => server.receive(change));
  server.keep(joinDoubledOrders(server, 't5', server.now));
  expect(server.list('attention')).toMatchObject([
    {what: 'orders', bill: {tableId: 't5'}, items: [{name: 'Tea', qty: 1}]},
  ]);
});
