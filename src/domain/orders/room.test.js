import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {createTill} from '../../../test/till.js';
import {LIMITS} from '../limits.js';
import {splitBills} from '../splits/index.js';

const FULL = LIMITS.linesPerOrder;

function withBill(till, orderId, lines, tableId) {
  till.make('order.open', {orderId, tableId});
  const {
    lines: [first],
    ...order
  } = till.make('line.add', {orderId, productId: 'tea', qty: 2});
  const copies = times(lines, n => ({
    ...first,
    id: `${orderId}${n}`,
    originId: `${orderId}${n}`,
    note: `${n}`,
  }));
  till.put('order', {...order, lines: copies});
  till.make('order.setGuests', {orderId, guestCount: 2});
  return till;
}

const refusalOf = (till, type, payload) => till.attempt(type, payload).refusal;
const equally = (orderId, count) => ({orderId, plan: {mode: 'equal', count}});

test('a full bill takes no line by adding, merging or moving', () => {
  const till = withBill(
    withBill(createTill(), 'full', FULL, 't1'),
    'few',
    1,
    't2',
  );
  const refusals = [
    refusalOf(till, 'line.add', {orderId: 'full', productId: 'soup'}),
    refusalOf(till, 'order.merge', {orderId: 'few', intoOrderId: 'full'}),
    refusalOf(till, 'order.moveLines', {
      orderId: 'few',
      tableId: 't1',
      lines: [{lineId: 'few0', qty: 1}],
    }),
  ];
  expect(refusals).toEqual(
    times(3, () => ({
      code: 'tooManyLines',
      message: 'An order holds up to 500 lines. Start another one.',
    })),
  );
});

test('a full bill takes more of a line and a void that cuts one, and is paid', () => {
  const till = withBill(createTill(), 'full', FULL);
  const orderId = 'full';
  till.make('line.add', {orderId, moreOf: 'full0'});
  till.make('kitchen.send', {orderId});
  till.make('line.void', {orderId, lineId: 'full1', qty: 1, reason: 'Cold'});
  const paid = till.make('payment.take', {
    orderId,
    paymentId: 'p',
    methodId: 'card',
  });
  expect([paid.status, paid.lines.length]).toEqual(['paid', FULL + 1]);
});

test('a bill is also full of lines with many choices', () => {
  const till = withBill(createTill(), 'rich', 100);
  const order = till.order('rich');
  const modifiers = times(40, n => ({name: `${n}`, priceDeltaCents: 0}));
  till.put('order', {
    ...order,
    lines: order.lines.map(line => ({...line, modifiers})),
  });
  expect(
    refusalOf(till, 'line.add', {orderId: 'rich', productId: 'soup'}),
  ).toMatchObject({code: 'billTooLarge'});
});

test('a longer bill that release 1.0 stored is still sent and paid', () => {
  const till = withBill(createTill(), 'old', 2);
  const order = till.order('old');
  const lines = times(5000, n => ({
    ...order.lines[0],
    id: `l${n}`,
    originId: `l${n}`,
  }));
  till.put('order', {...order, lines});
  till.make('kitchen.send', {orderId: 'old'});
  expect(
    till.make('payment.take', {
      orderId: 'old',
      paymentId: 'p',
      methodId: 'card',
    }).status,
  ).toBe('paid');
});

test('a table takes only so many open bills', () => {
  const till = createTill();
  times(LIMITS.billsPerTable, n =>
    till.make('order.open', {orderId: `o${n}`, tableId: 't1'}),
  );
  expect(
    refusalOf(till, 'order.open', {orderId: 'more', tableId: 't1'}),
  ).toMatchObject({code: 'tableFull'});
});

describe('a split', () => {
  const tillWith = lines =>
    withBill(
      createTill({settings: {'split.maxBills': 50}}),
      'bill',
      lines,
      't1',
    );

  test('that is too much says how many bills fit, in its preview too, and that many do', () => {
    const till = tillWith(FULL);
    const {message} = refusalOf(till, 'split.make', equally('bill', 50));
    expect(
      splitBills(till.order('bill'), {mode: 'equal', count: 50}, {}),
    ).toEqual({error: message});

    const most = Number(/shared by (\d+) bills/.exec(message)[1]);
    expect(
      refusalOf(till, 'split.make', equally('bill', most + 1)),
    ).toBeDefined();
    const {childOrderIds, totals} = till.make(
      'split.make',
      equally('bill', most),
    );
    expect(sumBy(childOrderIds, id => till.order(id).totals.totalCents)).toBe(
      totals.totalCents,
    );
    expect(
      refusalOf(till, 'split.make', equally(childOrderIds[0], 2)).message,
    ).toMatch(/too long to split further/);
  });

  test('by item copies nothing, so the longest bill makes the most bills', () => {
    const lines = times(FULL, n => ({
      lineId: `bill${n}`,
      parts: times(50, bill => Number(bill === n % 50)),
    }));
    const order = tillWith(FULL).make('split.make', {
      orderId: 'bill',
      plan: {mode: 'by item', lines},
    });
    expect(order.childOrderIds).toHaveLength(50);
  });

  test('shares 60 lines among 50 guests', () => {
    expect(
      tillWith(60).make('split.make', equally('bill', 50)).childOrderIds,
    ).toHaveLength(50);
  });

  test('of splits ends at a number of bills', () => {
    const till = tillWith(1);
    till.make('line.setPrice', {
      orderId: 'bill',
      lineId: 'bill0',
      unitPriceCents: 100_000,
    });
    const parts = till.make('split.make', equally('bill', 50)).childOrderIds;
    parts.slice(0, 2).forEach(id => till.make('split.make', equally(id, 50)));
    expect(
      refusalOf(till, 'split.make', equally(parts[2], 50)).message,
    ).toMatch(/200 bills in all/);
  });
});
