import {
  billToPay,
  CASH_ROUNDING,
  settlingOn,
} from '../../../../test/billToPay.js';
import {balanceCents} from '../../orders/status.js';
import {handBack} from '../../payments/records.js';
import {amountUnder} from '../../payments/standing.js';

const DAY = 24 * 60 * 60 * 1000;

function paidBill(priceCents, tenders, settings) {
  const bill = billToPay(priceCents, settings);
  tenders.forEach(tender => bill.pay(...tender));
  return bill;
}

const refund = ({till}, methodId, amountCents) =>
  till.make('refund.give', {
    orderId: 'bill',
    refundId: 'r1',
    methodId,
    amountCents,
    reason: 'Cold',
  });

describe('editing payments', () => {
  test('one payment that should have been two reopens the bill, which keeps its number', () => {
    const {till, edit, pay} = paidBill(6400, [['card']]);
    const {order} = edit([{amountCents: 4000}]);

    expect(order).toMatchObject({status: 'billing', receiptNumber: 'A-000001'});
    expect(balanceCents(order)).toBe(2400);
    const more = {orderId: 'bill', productId: 'tea', qty: 1};
    expect(till.attempt('line.add', more).refusal.code).toBe('billLocked');

    till.now += DAY;
    const closed = pay('cash', 2400).order;
    expect(closed).toMatchObject({
      status: 'paid',
      receiptNumber: 'A-000001',
      day: order.day,
    });
    expect(closed.payments[0].edits).toMatchObject([
      {oldAmountCents: 6400, newAmountCents: 4000, reason: 'Wrong amount'},
    ]);
  });

  test('several payments change at once, and lose their change', () => {
    const {edit} = paidBill(5000, [
      ['card', 2000],
      ['cash', 4000],
    ]);
    const {order} = edit([{amountCents: 3000}, {amountCents: 2000}]);
    expect(order.status).toBe('paid');
    expect(order.payments[1]).toMatchObject({
      tenderedCents: 2000,
      changeCents: 0,
    });
  });

  test('a later edit leaves the earlier history as it was', () => {
    const {edit} = paidBill(5000, [['card']], {'tip.enabled': true});
    const [first] = edit([{methodId: 'cash'}]).order.payments[0].edits;
    const {edits} = edit([{tipCents: 300}]).order.payments[0];
    expect(edits).toEqual([first, expect.objectContaining({newTipCents: 300})]);
    expect(first).toMatchObject({oldMethodName: 'Card', newMethodName: 'Cash'});
  });

  test('an amount of 0 cancels the payment with its tip, on an open bill too', () => {
    const tender = ['card', 2200, {tipCents: 200}];
    const {edit} = paidBill(5000, [tender], {'tip.enabled': true});
    const {order} = edit([{amountCents: 0}]);
    expect(order.payments[0]).toMatchObject({tipCents: 0, tenderedCents: 0});
    expect(order.status).toBe('sent');
  });

  test('needs a manager, who is recorded, and a reason', () => {
    const {till, edit} = paidBill(1400, [['card']]);
    const edits = [{paymentId: 'A-p1', methodId: 'cash'}];
    const noReason = {orderId: 'bill', edits, reason: '  '};
    expect(till.attempt('payment.edit', noReason).refusal.code).toBe(
      'needsText',
    );
    expect(edit(edits, {staffId: 'carl'}).refusal.code).toBe('needsManager');

    const server = till.copy('S');
    const {order, change} = edit(edits, {staffId: 'carl', approvedBy: 'mia'});
    expect(order.payments[0].edits[0].by.approverName).toBe('Mia');
    const unapproved = server.receive({...change, approvedBy: 'carl'});
    expect(unapproved.refusal.code).toBe('needsManager');
  });

  test('may neither pass the total, fall below the refunds nor change nothing', () => {
    const bill = paidBill(5000, [['card']]);
    refund(bill, 'card', 3000);
    const messageFor = amountCents =>
      bill.edit([{amountCents}]).refusal.message;
    expect(messageFor(5001)).toMatch('0.01 more than the bill');
    expect(messageFor(2999)).toMatch('30.00 was refunded');
    expect(messageFor(5000)).toMatch('Nothing has changed');
  });

  test.each([
    ['cash', 'card', {roundingCents: 0, totalCents: 1843}],
    ['card', 'cash', {roundingCents: 2, totalCents: 1845}],
  ])('cash rounding follows a change from %s to %s', (from, to, totals) => {
    const {till, order, edit} = paidBill(1843, [[from]], CASH_ROUNDING);
    expect(edit([{methodId: to}]).refusal).toBeDefined();
    const method = till.get('paymentMethod', to);
    const amountCents = amountUnder(method, order(), 'A-p1');
    expect(edit([{methodId: to, amountCents}]).order).toMatchObject({
      status: 'paid',
      totals,
    });
  });

  test('a reopened bill loses its cash rounding', () => {
    const {edit} = paidBill(1843, [['cash']], CASH_ROUNDING);
    expect(balanceCents(edit([{amountCents: 1000}]).order)).toBe(843);
  });
});

describe('voiding a bill', () => {
  test('keeps its payments, returned on the day of the void', () => {
    const {till, order, voidBill, edit} = paidBill(5000, [['card']]);
    const {day} = order();
    till.now += DAY;
    expect(voidBill().order).toMatchObject({
      status: 'voided',
      voidReason: 'Walked out',
      day,
      payments: [{amountCents: 5000, returned: {day: '2027-03-11'}}],
    });
    expect(voidBill().refusal.code).toBe('billClosed');
    expect(edit([{amountCents: 1}]).refusal.code).toBe('billClosed');
  });

  test('tells the kitchen, unless only a share of the food goes', () => {
    const told = ({events}) =>
      events.some(({type}) => type === 'kitchen.voided');
    expect(told(paidBill(500, [['card']]).voidBill())).toBe(true);

    const {till} = billToPay(500);
    till.make('line.add', {orderId: 'bill', productId: 'set'});
    till.make('kitchen.send', {orderId: 'bill'});
    const plan = {mode: 'equal', count: 2};
    const {childOrderIds} = till.make('split.make', {orderId: 'bill', plan});
    expect(told(settlingOn(till, childOrderIds[0]).voidBill())).toBe(false);
    expect(till.order(childOrderIds[1]).status).toBe('billing');
  });

  test('needs a manager', () => {
    const {refusal} = billToPay(500).voidBill({staffId: 'carl'});
    expect(refusal.code).toBe('needsManager');
  });

  test('first says what to hand back: payments less refunds', () => {
    const tenders = [
      ['card', 2200, {tipCents: 200}],
      ['cash', 4000],
    ];
    const bill = paidBill(5000, tenders, {'tip.enabled': true});
    refund(bill, 'cash', 500);
    expect(bill.voidBill({confirmed: []}).refusal.message).toBe(
      'Hand back Card 22.00 (with 2.00 tip), Cash 25.00.',
    );
  });

  test('a refund by another method still lessens what is handed back', () => {
    const bill = paidBill(5000, [['card']], {'refund.sameMethod': false});
    expect(handBack(refund(bill, 'cash', 500))).toMatchObject([
      {methodName: 'Card', amountCents: 4500},
    ]);
  });

  test('is refused if money that it never saw was taken meanwhile', () => {
    const {till, pay} = billToPay(5000);
    const {change} = settlingOn(till.copy('B')).voidBill();
    pay('card');
    expect(till.receive(change).refusal.code).toBe('paymentsChanged');
    expect(till.order('bill').status).toBe('paid');
  });
});
