import sumBy from 'lodash/sumBy.js';
import {BILL, pay, split, tillWith} from '../../../test/bills.js';
import {matchesBillFilter} from '../history/index.js';
import {figuresOfDay} from '../reports/days.js';
import {rowsOf} from '../reports/figures.js';
import {reportTables} from '../reports/tables/index.js';

const DAY = '2027-03-10';
const AGREED = {confirmed: ['handBack']};

/** A server with two soups at 5.00, and two devices that hold what `prepare` made of them. */
function race(prepare = server => pay(server, BILL.orderId, 'cash')) {
  const server = tillWith({soup: 2}, {letter: 'S'});
  prepare(server);
  const sync = (...tills) =>
    tills.forEach(till => till.changes.forEach(each => server.receive(each)));
  return {server, a: server.copy('A'), b: server.copy('B'), sync};
}

/** A bill of 10.00 that was paid by card, and then in cash on device L. */
function paidTwice(server) {
  const late = server.copy('L');
  pay(server, BILL.orderId);
  late.make('payment.take', {...BILL, paymentId: 'again', methodId: 'cash'});
  server.receive(late.changes[0]);
}

const refund = (till, what) =>
  till.make('refund.give', {
    ...BILL,
    refundId: `${till.letter}-refund`,
    reason: 'Cold',
    ...what,
  });
const voidBill = till =>
  till.make('bill.void', {...BILL, reason: 'Wrong table'}, AGREED);
const edit = (till, values) =>
  till.make('payment.edit', {
    ...BILL,
    reason: 'Wrong key',
    edits: [{paymentId: till.order(BILL.orderId).payments[0].id, ...values}],
  });
const resolve = (till, resolution, more) =>
  till.make('attention.resolve', {
    ...BILL,
    attentionId: 'payment:again',
    resolution,
    ...more,
  });
const openTea = (till, orderId) => {
  till.make('order.open', {orderId, tableId: null});
  till.make('line.add', {orderId, productId: 'tea', qty: 4});
};

const entries = till =>
  till.list('attention').filter(entry => !entry.resolvedAt);

/** What the day's report says that each method took in, all told. */
function drawer(till, day = DAY) {
  const rows = rowsOf(figuresOfDay(till.list('order'), day), 'methods');
  const net = id =>
    sumBy(
      Object.entries(rows.find(row => row.id === id) ?? {}),
      ([field, value]) => (field.endsWith('Cents') ? value : 0),
    );
  return {cash: net('cash'), card: net('card')};
}

const asReleased = till =>
  till.changes.forEach(change => {
    delete change.moved;
    if (change.type === 'attention.resolve') {
      delete change.payload.orderId;
      delete change.place;
    }
  });

describe.each([
  ['A first', (a, b) => [a, b]],
  ['B first', (a, b) => [b, a]],
])('with %s to reconnect', (_, inOrder) => {
  describe.each([
    ['this release', () => {}],
    ['release 1.0.0', asReleased],
  ])('and changes made by %s', (__, age) => {
    function settle({a, b, sync}) {
      [a, b].forEach(age);
      sync(...inOrder(a, b));
    }

    test('a second refund of a dish is listed, and left the drawer', () => {
      const {server, ...devices} = race();
      const lines = [{lineId: 'soup', qty: 2}];
      [devices.a, devices.b].forEach(till => refund(till, {lines}));
      settle(devices);
      expect(drawer(server)).toEqual({cash: -1000, card: 0});
      expect(entries(server)).toMatchObject([
        {
          type: 'discrepancy',
          bill: {receiptNumber: 'S-000001'},
          amounts: [{methodName: 'Cash', amountCents: -1000}],
        },
      ]);
    });

    test('a refund and a void leave the bill voided, and the excess listed', () => {
      const {server, ...devices} = race();
      refund(devices.a, {amountCents: 300});
      voidBill(devices.b);
      settle(devices);
      expect(server.order(BILL.orderId).status).toBe('voided');
      expect(drawer(server)).toEqual({cash: -300, card: 0});
      expect(entries(server)).toMatchObject([{amounts: [{amountCents: -300}]}]);
    });

    test('two voids each hand back', () => {
      const {server, ...devices} = race();
      [devices.a, devices.b].forEach(voidBill);
      settle(devices);
      expect(drawer(server)).toEqual({cash: -1000, card: 0});
    });

    test('a kept payment that is handed back twice is listed again', () => {
      const {server, ...devices} = race(paidTwice);
      [devices.a, devices.b].forEach(till => resolve(till, 'handed back'));
      settle(devices);
      expect(drawer(server)).toEqual({cash: -1000, card: 1000});
      expect(entries(server)).toMatchObject([
        {orderId: BILL.orderId, amounts: [{amountCents: -1000}]},
      ]);
    });

    test('one manager keeps what another hands back', () => {
      const {server, ...devices} = race(paidTwice);
      resolve(devices.a, 'seen');
      resolve(devices.b, 'handed back');
      settle(devices);
      expect(drawer(server)).toEqual({cash: 0, card: 1000});
      expect(entries(server)).toEqual([]);
    });
  });

  test('a void hands back cash that an edit says was card', () => {
    const {server, a, b, sync} = race();
    edit(a, {methodId: 'card'});
    voidBill(b);
    sync(...inOrder(a, b));
    expect(drawer(server)).toEqual({cash: -1000, card: 1000});
    expect(entries(server)).toMatchObject([{type: 'discrepancy'}]);
  });

  test('a refund goes out as it was given, though an edit changed the method', () => {
    const {server, a, b, sync} = race();
    edit(a, {methodId: 'card'});
    refund(b, {amountCents: 400});
    sync(...inOrder(a, b));
    expect(drawer(server)).toEqual({cash: -400, card: 1000});
  });

  test('an edit below what was refunded still corrects the drawer', () => {
    const {server, a, b, sync} = race();
    edit(a, {amountCents: 200});
    refund(b, {amountCents: 600});
    sync(...inOrder(a, b));
    expect(drawer(server)).toEqual({cash: -400, card: 0});
  });

  test('the same edit made twice is no matter', () => {
    const {server, a, b, sync} = race();
    [a, b].forEach(till => edit(till, {methodId: 'card'}));
    sync(...inOrder(a, b));
    expect(drawer(server)).toEqual({cash: 0, card: 1000});
    expect(entries(server)).toEqual([]);
  });

  test('a void that missed a payment still handed back the one that it saw', () => {
    const {server, a, b, sync} = race(till =>
      pay(till, BILL.orderId, 'cash', 400),
    );
    a.make('payment.take', {...BILL, paymentId: 'rest', methodId: 'card'});
    voidBill(b);
    sync(...inOrder(a, b));
    expect(drawer(server)).toEqual({cash: 0, card: 600});
  });

  test('a kept payment is handed back here and put towards a bill there', () => {
    const {server, a, b, sync} = race(till => {
      paidTwice(till);
      openTea(till, 'tea');
    });
    resolve(a, 'handed back');
    resolve(b, 'applied', {billId: 'tea'});
    sync(...inOrder(a, b));
    expect(drawer(server)).toEqual({cash: 0, card: 1000});
    expect(entries(server)).toMatchObject([
      server.order('tea').status === 'paid'
        ? {orderId: BILL.orderId, amounts: [{amountCents: -1000}]}
        : {type: 'unapplied', orderId: 'tea', amountCents: 1000},
    ]);
  });

  test('a kept payment pays one of the two bills that it was put towards', () => {
    const {server, a, b, sync} = race(till => {
      paidTwice(till);
      ['A', 'B'].forEach(id => openTea(till, id));
    });
    [a, b].forEach(till => resolve(till, 'applied', {billId: till.letter}));
    sync(...inOrder(a, b));
    expect(entries(server)).toMatchObject([
      {type: 'unapplied', orderId: inOrder(a, b)[1].letter, amountCents: 1000},
    ]);
  });

  test('a bill is found by the receipt of either guest', () => {
    const {server, a, b, sync} = race(() => {});
    [a, b].forEach(till =>
      till.make('payment.take', {
        ...BILL,
        paymentId: till.letter,
        methodId: 'cash',
      }),
    );
    sync(...inOrder(a, b));
    for (const text of ['A-000001', 'b1']) {
      expect(matchesBillFilter(server.order(BILL.orderId), {text})).toBe(true);
    }
  });
});

test('a payment that lost to a split is found by its receipt and amount', () => {
  const {server, a, b, sync} = race(() => {});
  split(a, {mode: 'equal', count: 2});
  pay(b, BILL.orderId);
  sync(a, b);
  const isFound = filter =>
    matchesBillFilter(server.order(BILL.orderId), filter);
  expect([{text: 'B-000001'}, {amountCents: 1000}, {}].map(isFound)).toEqual([
    true,
    true,
    false,
  ]);
});

test('a cashier’s correction follows their payment to where it is kept', () => {
  const {server, a, b, sync} = race(() => {});
  pay(a, BILL.orderId);
  b.make('payment.take', {...BILL, paymentId: 'again', methodId: 'cash'});
  edit(b, {methodId: 'card'});
  sync(a, b);
  expect(drawer(server)).toEqual({cash: 0, card: 2000});
  expect(entries(server)).toMatchObject([
    {type: 'payment', methodName: 'Card', amountCents: 1000},
  ]);
});

test('money that was kept is handed back days later, by a device that has only the bill', () => {
  const {server} = race(paidTwice);
  resolve(server, 'seen');
  const later = server.copy('C');
  later.records.attention = {};
  later.now += 3 * 86_400_000;
  resolve(later, 'handed back');
  server.receive(later.changes[0]);
  expect(drawer(server)).toEqual({cash: 1000, card: 1000});
  expect(drawer(server, '2027-03-13')).toEqual({cash: -1000, card: 0});
  expect(entries(server)).toEqual([]);
});

describe('money that left twice', () => {
  function refundedTwice() {
    const {server, a, b, sync} = race();
    [a, b].forEach(till => refund(till, {amountCents: 1000}));
    sync(a, b);
    const [{id: attentionId}] = entries(server);
    return {server, settle: how => resolve(server, how, {attentionId})};
  }

  test('has its rows in the report', () => {
    const {server} = refundedTwice();
    const figures = figuresOfDay(server.list('order'), DAY);
    const tables = reportTables(figures, server.settings, server.format);
    const table = name => JSON.stringify(tables.find(({key}) => key === name));
    expect(table('discrepancies')).toMatch(/Refund.*Cash.*S-000001.*-1000/);
    expect(table('drawer')).toMatch(/Cash · drawer differences.{0,40}-1000/);
  });

  test('can be accepted, and still come back on a later day', () => {
    const {server, settle} = refundedTwice();
    settle('seen');
    expect(entries(server)).toEqual([]);
    server.now += 86_400_000;
    settle('recovered');
    expect(drawer(server).cash).toBe(-1000);
    expect(drawer(server, '2027-03-11').cash).toBe(1000);
  });

  test('is gone once another program says that it came back', () => {
    const {server} = refundedTwice();
    const [{id: attentionId}] = server.list('attention');
    server.receive({
      id: 'api',
      type: 'attention.resolve',
      payload: {attentionId, resolution: 'recovered'},
      at: server.now,
      staffId: 'mia',
    });
    expect(drawer(server).cash).toBe(0);
    expect(entries(server)).toEqual([]);
  });

  test('leaves the report if it was only tapped twice', () => {
    const {server, settle} = refundedTwice();
    settle('withdrawn');
    expect(drawer(server).cash).toBe(0);
    expect(entries(server)).toEqual([]);
  });
});
