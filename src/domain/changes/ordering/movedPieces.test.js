import {BILL, split, tillWith} from '../../../../test/bills.js';
import {cartOf, change, send} from '../../../../test/ordering.js';

/** One of three soups is moved to T2, where two devices then do the same to it. */
function twiceAtSecondTable(type, {isSent} = {}) {
  const till = tillWith({soup: 3}, {settings: {'printer.kitchen': 'kitchen'}});
  if (isSent) {
    send(till);
  }
  change(till, 'order.moveLines', {
    tableId: 't2',
    lines: [{lineId: 'soup', qty: 1}],
  });
  const [{id: orderId, lines}] = till.openOrdersAt('t2');
  const other = till.copy('B');
  for (const each of [till, other]) {
    each.make(type, {orderId, lineId: lines[0].id, reason: 'Mistake'});
  }
  till.receive(other.changes[0]);
  return till;
}

test('a double send is a surplus, and marks nothing at the first table', () => {
  const till = twiceAtSecondTable('kitchen.send');
  expect(cartOf(till.order('bill'))).toEqual(['2 Soup new']);
  expect(till.list('attention')).toMatchObject([
    {type: 'surplus', items: [{name: 'Soup', qty: 1}]},
  ]);
});

test('a double removal takes nothing from the first table', () => {
  const till = twiceAtSecondTable('line.remove');
  expect(cartOf(till.order('bill'))).toEqual(['2 Soup new']);
  expect(till.list('attention').map(({type}) => type)).not.toContain('refused');
});

test('a double void takes nothing from the first table', () => {
  const till = twiceAtSecondTable('line.void', {isSent: true});
  expect(cartOf(till.order('bill'))).toEqual(['2 Soup sent']);
});

test('a whole dish moved off a line that also holds half of one takes its full price', () => {
  const till = tillWith({soup: 3});
  const [first] = split(till, {mode: 'equal', count: 2});
  till.make('line.void', {orderId: first.id, lineId: 'soup', reason: 'Cold'});
  till.make('split.undo', BILL);
  const {change: move} = till.attempt('order.moveLines', {
    ...BILL,
    tableId: 't2',
    lines: [{lineId: 'soup', qty: 1}],
  });
  const totalOf = id => till.order(id).totals.totalCents;
  expect([BILL.orderId, move.payload.intoOrderId].map(totalOf)).toEqual([
    250, 500,
  ]);
});
