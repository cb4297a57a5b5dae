import {BILL, pay, split, tillWith} from '../../../test/bills.js';
import {printContextOf, rowsMatching, rowsOf} from '../../../test/documents.js';
import {createRandom} from '../../../test/random.js';
import {randomSettings} from '../../../test/randomSettings.js';
import {refund} from '../../../test/refunding.js';
import {receiptOf, refundSlipOf} from './receipts.js';
import {WORDING_KEYS} from './wording.js';

const receiptOn = (till, orderId = 'bill') =>
  receiptOf(till.order(orderId), printContextOf(till));

function slipOn(till, index = 0) {
  const order = till.order('bill');
  return refundSlipOf(order, order.refunds[index], printContextOf(till));
}

const voidBill = till =>
  till.make('bill.void', {...BILL, reason: 'Error'}, {confirmed: ['handBack']});

const set = (till, id, value) => till.put('setting', {id, value});

function reword(till) {
  till.put('outlet', {
    ...till.outlet,
    name: 'New name',
    receiptHeader: 'New street',
    receiptFooter: 'New thanks',
  });
  set(till, 'receipt.title', 'Tax invoice');
  set(till, 'tax.registrationNumber', 'DE123');
  set(till, 'region.currencySign', 'US$');
  set(till, 'order.takeawayLabel', 'To go');
}

function sellTakeaway(till, orderId) {
  till.make('order.open', {orderId});
  till.make('line.add', {orderId, productId: 'pasta'});
  return pay(till, orderId);
}

describe('what was issued keeps its wording', () => {
  test('a receipt does, under any later settings, and the next has the new one', () => {
    const till = tillWith({});
    sellTakeaway(till, 'first');
    const issued = receiptOn(till, 'first');
    reword(till);
    sellTakeaway(till, 'second');
    expect(rowsOf(receiptOn(till, 'second')).join()).toMatch(
      /New name,New street,.*DE123,Tax invoice.*To go.*US\$10.60.*New thanks/,
    );
    for (const seed of [1, 2, 3, 4, 5]) {
      Object.entries(randomSettings(createRandom(seed))).forEach(
        ([id, value]) => set(till, id, value),
      );
      expect(receiptOn(till, 'first')).toEqual(issued);
    }
  });

  test('a wording holds every setting that a receipt or a slip reads', () => {
    const till = tillWith({pasta: 2});
    pay(till, 'bill');
    refund(till, {lines: [{lineId: 'pasta', qty: 1}]});
    const order = till.order('bill');
    const read = new Set();
    const settings = new Proxy(till.settings, {
      get: (all, key) => read.add(key) && all[key],
    });
    const context = {...printContextOf(till), settings, wordings: {}};
    receiptOf(order, context);
    refundSlipOf(order, order.refunds[0], context);
    expect(WORDING_KEYS).toEqual(expect.arrayContaining([...read]));
  });

  test('a refund slip has that of its own day', () => {
    const till = tillWith({pasta: 1});
    pay(till, 'bill');
    set(till, 'tax.registrationNumber', 'AT7');
    refund(till, {amountCents: 100});
    const issued = slipOn(till);
    reword(till);
    expect(slipOn(till)).toEqual(issued);
    expect(rowsMatching(issued, /AT7/)).toHaveLength(1);
    expect(rowsMatching(receiptOn(till), /AT7|DE123/)).toEqual([]);
  });

  test('each part of a split has that of its own closing', () => {
    const till = tillWith({pasta: 1});
    const parts = split(till, {mode: 'equal', count: 2});
    pay(till, parts[0].id);
    reword(till);
    pay(till, parts[1].id);
    expect(parts.map(({id}) => receiptOn(till, id).title)).toEqual([
      'Receipt · A-000001',
      'Tax invoice · A-000002',
    ]);
  });

  test('a paid part keeps its table and waiter when the others move on', () => {
    const till = tillWith({pasta: 1});
    const [paid, open] = split(till, {mode: 'equal', count: 2});
    pay(till, paid.id);
    const issued = receiptOn(till, paid.id);
    till.make('order.move', {orderId: open.id, tableId: 't2'});
    till.put('table', {...till.get('table', 't1'), label: 'Window'});
    till.put('staff', {...till.get('staff', 'mia'), name: 'Noor'});
    pay(till, open.id);
    refund(till, {orderId: paid.id, amountCents: 100});
    expect(rowsOf(receiptOn(till, paid.id))).toEqual(
      expect.arrayContaining(rowsOf(issued)),
    );
  });

  test('a bill does that is reopened, paid again and voided', () => {
    const till = tillWith({pasta: 1});
    const [{id: paymentId}] = pay(till, 'bill').payments;
    reword(till);
    const edits = [{paymentId, amountCents: 500}];
    till.make('payment.edit', {...BILL, edits, reason: 'Slip'});
    pay(till, 'bill');
    voidBill(till);
    expect(receiptOn(till).title).toBe('Receipt · A-000001');
  });

  test('a bill does that was voided unpaid', () => {
    const till = tillWith({pasta: 1});
    voidBill(till);
    const issued = receiptOn(till);
    reword(till);
    expect(receiptOn(till)).toEqual(issued);
  });

  test('offline sales do, though the one that carried it lost its bill', () => {
    const server = tillWith({pasta: 1});
    const offline = server.copy('B');
    reword(server);
    pay(server, 'bill');
    pay(offline, 'bill', 'cash');
    sellTakeaway(offline, 'next');
    offline.changes.forEach(change => server.receive(change));
    expect(offline.changes.filter(({wording}) => wording)).toHaveLength(1);
    expect(receiptOn(server, 'next')).toEqual(receiptOn(offline, 'next'));
    expect(server.list('wording')).toHaveLength(2);
  });

  test('a malformed wording is left out, and its sale is kept', () => {
    const server = tillWith({pasta: 1});
    const device = server.copy('B');
    pay(device, 'bill');
    const [change] = device.changes;
    change.wording.settings['region.numberFormat'] = 'none';
    expect(server.receive(change).refusal).toBeUndefined();
    expect(rowsOf(receiptOn(server))).toContain('Total $10.60');
  });
});

describe('the money on a receipt', () => {
  const MONEY = /Card|Cash|Tip|Given|Change/;

  test.each([
    ['card', ['Card 10.60', 'Tip 2.00', 'Charged to Card 12.60']],
    ['cash', ['Cash 10.60', 'Tip 2.00', 'Given 12.60']],
  ])('has what the guest parted with by %s, tip included', (methodId, rows) => {
    const till = tillWith({pasta: 1}, {settings: {'tip.enabled': true}});
    const tender = {methodId, tenderedCents: 1260, tipCents: 200};
    till.make('payment.take', {...BILL, paymentId: 'p', ...tender});
    expect(rowsMatching(receiptOn(till), MONEY)).toEqual(rows);
  });

  test('goes back once when a refunded bill is voided', () => {
    const till = tillWith({pasta: 1});
    pay(till, 'bill');
    refund(till, {amountCents: 300});
    voidBill(till);
    expect(rowsMatching(receiptOn(till), MONEY)).toEqual([
      'Card 10.60',
      'Refunded, Card -3.00',
      'Handed back, Card -7.60',
    ]);
  });

  test('a slip for a part of an equal split lists the share that goes back', () => {
    const till = tillWith({pasta: 1, wine: 1});
    const [{id: orderId}] = split(till, {mode: 'equal', count: 2});
    pay(till, orderId);
    const given = refund(till, {orderId, lines: [{lineId: 'wine', qty: 1}]});
    const slip = refundSlipOf(till.order(orderId), given, printContextOf(till));
    expect(rowsMatching(slip, /Wine|Pasta|share|Adjusted|Subtotal/)).toEqual([
      '1× Wine 20.00',
      'Your share, 1 of 2 10.00',
      'Subtotal 10.00',
    ]);
  });

  test('a slip lists an item at its price, and what other refunds took of it', () => {
    const till = tillWith({pasta: 1, wine: 1});
    pay(till, 'bill');
    refund(till, {amountCents: 500});
    refund(till, {lines: [{lineId: 'wine', qty: 1}]});
    refund(till, {lines: [{lineId: 'pasta', qty: 1}]});
    expect(rowsMatching(slipOn(till, 2), /\d\.\d\d/)).toEqual([
      '1× Pasta 10.00',
      'Adjusted for other refunds -4.72',
      'Subtotal 5.28',
      'Food tax 6% 0.32',
      'Total $5.60',
      'Refunded, Card -5.60',
    ]);
  });
});
