import {createTill} from '../../../test/till.js';
import {joinDoubledOrders} from '../engine/doubledTable.js';

const orderId = 'o';
const add = (till, productId, more) =>
  till.make('line.add', {orderId, lineId: productId, productId, ...more});
const pay = (till, more) =>
  till.make('payment.take', {
    orderId,
    paymentId: `pay${till.letter}${till.changes.length}`,
    methodId: 'card',
    ...more,
  });
const items = order =>
  order.lines
    .filter(line => !line.voided)
    .map(({qty, name}) => `${qty} ${name}`);
const amounts = payments => payments.map(payment => payment.amountCents);
const openEntries = till =>
  till.list('attention').filter(entry => !entry.resolvedAt);

/** A server with a sent soup and an unsent salad at table 1, and two devices that hold that. */
function twoDevices(settings) {
  const server = createTill({letter: 'S', settings});
  server.make('order.open', {orderId, tableId: 't1', guestCount: 2});
  add(server, 'soup');
  server.make('kitchen.send', {orderId});
  add(server, 'salad');
  const sync = (...tills) =>
    tills.flatMap(till =>
      till.changes.map(change => server.receive(change).refusal?.code),
    );
  return {server, a: server.copy('A'), b: server.copy('B'), sync};
}

const BOTH_ORDERS = [
  ['A first', (a, b) => [a, b]],
  ['B first', (a, b) => [b, a]],
];

describe.each(BOTH_ORDERS)('with %s to reconnect', (_, inOrder) => {
  test('each device’s one more counts, on a new line if the first was sent', () => {
    const {server, a, b, sync} = twoDevices();
    a.make('line.add', {orderId, moreOf: 'salad'});
    a.make('kitchen.send', {orderId});
    b.make('line.add', {orderId, moreOf: 'salad'});
    sync(...inOrder(a, b));
    const salads = server
      .order(orderId)
      .lines.filter(line => line.name === 'Salad');
    expect(salads.map(line => [line.qty, line.sentToKitchen])).toEqual([
      [2, true],
      [1, false],
    ]);
  });

  test('a paid bill stays as its guest saw it, and what it missed follows on', () => {
    const {server, a, b, sync} = twoDevices();
    pay(a);
    add(b, 'tea');
    b.make('line.add', {orderId, moreOf: 'salad'});
    sync(...inOrder(a, b));
    expect(server.order(orderId)).toMatchObject({
      status: 'paid',
      receiptNumber: 'A-000001',
      totals: {totalCents: 1200},
    });
    const [followOn, ...others] = server.openOrdersAt('t1');
    expect(others).toEqual([]);
    expect(items(followOn).sort()).toEqual(['1 Salad', '1 Tea']);
    expect(openEntries(server)).toMatchObject([
      {type: 'followOn', orderId: followOn.id},
    ]);
  });

  test('an unseen void and discount leave a paid bill alone, and are listed', () => {
    const {server, a, b, sync} = twoDevices();
    pay(a);
    b.make('line.void', {orderId, lineId: 'soup', reason: 'Cold'});
    b.make('discount.set', {orderId, discount: {type: 'pct', value: 10}});
    sync(...inOrder(a, b));
    expect(server.order(orderId).totals).toMatchObject({
      totalCents: 1200,
      discountCents: 0,
    });
    expect(server.openOrdersAt('t1')).toEqual([]);
    expect(openEntries(server)).not.toEqual([]);
  });

  test('a bill paid twice keeps the second payment for the manager', () => {
    const {server, a, b, sync} = twoDevices();
    pay(a);
    pay(b, {methodId: 'cash', tenderedCents: 2000});
    expect(sync(...inOrder(a, b))).toEqual([undefined, 'billClosed']);
    const {payments, overpayments} = server.order(orderId);
    expect([amounts(payments), amounts(overpayments)]).toEqual([
      [1200],
      [1200],
    ]);
    expect(openEntries(server)).toMatchObject([
      {type: 'payment', amountCents: 1200},
    ]);
  });

  test('a part payment that a split never saw is kept beside it', () => {
    const {server, a, b, sync} = twoDevices();
    a.make('split.make', {orderId, plan: {mode: 'equal', count: 2}});
    pay(b, {tenderedCents: 500});
    sync(...inOrder(a, b));
    expect(server.order(orderId)).toMatchObject({
      status: 'split',
      payments: [],
    });
    expect(amounts(server.order(orderId).overpayments)).toEqual([500]);
  });

  test('two halves taken apart close the bill with the server’s own number', () => {
    const {server, a, b, sync} = twoDevices();
    [a, b].forEach(till => pay(till, {tenderedCents: 600}));
    sync(...inOrder(a, b));
    expect(server.order(orderId)).toMatchObject({
      status: 'paid',
      receiptNumber: '0-000001',
    });
  });

  test('food that was merged elsewhere and paid here is billed once', () => {
    const {server, a, b, sync} = twoDevices();
    pay(a);
    b.make('order.open', {orderId: 'other', tableId: 't2'});
    add(b, 'tea', {orderId: 'other'});
    b.make('order.merge', {orderId, intoOrderId: 'other'});
    sync(...inOrder(a, b));
    expect(items(server.order(orderId))).toEqual(['1 Soup', '1 Salad']);
    expect(server.order(orderId).status).toBe('paid');
    expect(items(server.order('other'))).toEqual(['1 Tea']);
  });
});

test('the last edit of a field to arrive stands, whatever the clocks say', () => {
  const {server, a, b, sync} = twoDevices();
  a.now += 60_000;
  a.make('line.edit', {orderId, lineId: 'salad', note: 'No onion'});
  a.make('kitchen.send', {orderId});
  b.make('line.edit', {orderId, lineId: 'salad', note: 'No oil'});
  sync(a, b);
  expect(server.order(orderId).lines[1]).toMatchObject({
    note: 'No oil',
    sentToKitchen: true,
  });
});

test('a line that left for two other bills comes back from both', () => {
  const {server, a, b, sync} = twoDevices();
  [server, a, b].forEach(till => add(till, 'tea', {qty: 2}));
  [a, b].forEach(till => till.changes.pop());
  for (const tableId of ['t2', 't3']) {
    b.make('order.moveLines', {
      orderId,
      tableId,
      lines: [{lineId: 'tea', qty: 1}],
    });
  }
  pay(a);
  sync(b, a);
  expect(server.list('order').flatMap(items)).toEqual([
    '1 Soup',
    '1 Salad',
    '2 Tea',
  ]);
});

test('a sale is judged by the menu, methods, settings and roles that its device held', () => {
  const {server, a, sync} = twoDevices({'tip.enabled': true});
  add(a, 'pasta');
  a.make(
    'discount.set',
    {orderId, discount: {type: 'pct', value: 50}},
    {cursor: 7},
  );
  const {totals} = pay(a, {tipCents: 100});
  server.put('product', {
    ...server.get('product', 'pasta'),
    priceCents: 1,
    deleted: true,
  });
  server.put('paymentMethod', {
    ...server.get('paymentMethod', 'card'),
    active: false,
  });
  server.put('setting', {id: 'tip.enabled', value: false});
  server.put('staff', {
    ...server.get('staff', 'mia'),
    role: 'cashier',
    managerUntilSeq: 8,
  });
  expect(sync(a)).toEqual([undefined, undefined, undefined]);
  expect(server.order(orderId)).toMatchObject({status: 'paid', totals});
});

test('the server checks the role of the staff member that a change names', () => {
  const {server, a} = twoDevices();
  a.make('bill.void', {orderId, reason: 'Walked out'});
  const {refusal} = server.receive({...a.changes[0], staffId: 'carl'});
  expect(refusal.code).toBe('needsManager');
  expect(server.order(orderId).status).toBe('sent');
});

describe('two devices open the same free table', () => {
  function openTwice(beforeSync) {
    const {server, a, b, sync} = twoDevices();
    for (const [till, productId, guestCount] of [
      [a, 'tea', 3],
      [b, 'dumplings', 2],
    ]) {
      till.make('order.open', {
        orderId: till.letter,
        tableId: 't5',
        guestCount,
      });
      add(till, productId, {orderId: till.letter});
    }
    beforeSync?.(b);
    sync(a, b);
    server.keep(joinDoubledOrders(server, 't5', server.now));
    return server.openOrdersAt('t5');
  }

  test('the orders become one, for one party', () => {
    const orders = openTwice();
    expect(orders.map(items)).toEqual([['1 Tea', '1 Dumplings']]);
    expect(orders[0].guestCount).toBe(3);
  });

  test('a service charge that one of them removed stays removed', () => {
    const [order] = openTwice(b =>
      b.make('service.waive', {orderId: 'B', waived: true}),
    );
    expect(order.serviceWaived).toMatchObject({by: {deviceId: 'B'}});
  });

  test('they stay two once one has a payment', () => {
    const orders = openTwice(b => pay(b, {orderId: 'B', tenderedCents: 100}));
    expect(orders.map(items)).toEqual([['1 Tea'], ['1 Dumplings']]);
  });
});

describe('a kept payment', () => {
  function paidTwice() {
    const {server, a, b, sync} = twoDevices();
    pay(a);
    add(b, 'tea');
    pay(b);
    sync(a, b);
    const {id: attentionId} = openEntries(server).find(
      ({type}) => type === 'payment',
    );
    return {server, attentionId};
  }

  test('pays the follow-on bill, and the rest is handed back', () => {
    const {server, attentionId} = paidTwice();
    const [{id: billId}] = server.openOrdersAt('t1');
    server.make('attention.resolve', {
      attentionId,
      resolution: 'applied',
      billId,
    });
    expect(server.order(billId)).toMatchObject({
      status: 'paid',
      payments: [{amountCents: 250}],
    });
    expect(server.get('attention', attentionId)).toMatchObject({
      amountCents: 1200,
      resolvedAt: null,
    });

    server.make('attention.resolve', {attentionId, resolution: 'handed back'});
    expect(server.order(orderId).overpayments).toMatchObject([
      {amountCents: 1200, returned: {staffName: 'Mia'}},
    ]);
  });

  test('is resolved only by a manager', () => {
    const {server, attentionId} = paidTwice();
    const payload = {attentionId, resolution: 'handed back'};
    const {refusal} = server.attempt('attention.resolve', payload, {
      staffId: 'carl',
    });
    expect(refusal.code).toBe('needsManager');
  });
});

test('a follow-on bill that only its device made never bills paid food again', () => {
  const {server, a, b, sync} = twoDevices();
  add(a, 'tea');
  pay(b);
  // B hears of the tea, and lays its payment over it.
  const later = server.copy('C');
  [...a.changes, ...b.changes].forEach(change => later.receive(change));
  pay(later, {orderId: later.openOrdersAt('t1')[0].id});
  pay(a);
  sync(a, b, later);
  expect(server.list('order').flatMap(items)).toEqual([
    '1 Soup',
    '1 Salad',
    '1 Tea',
  ]);
  expect(
    server.list('order').flatMap(order => amounts(order.overpayments)),
  ).toEqual([1200, 250]);
});
