import {
  billToPay,
  CASH_ROUNDING,
  settlingOn,
} from '../../../../test/billToPay.js';
import {balanceCents} from '../../orders/status.js';
import {firstShareCents} from '../../payments/division.js';

const TIPS = {'tip.enabled': true};
const amounts = order => order.payments.map(each => each.amountCents);

describe('several tenders', () => {
  test('change is not counted as takings', () => {
    const {pay} = billToPay(8640);
    expect(pay('card', 3000).order.status).toBe('billing');
    pay('voucher', 2000);
    const {order, events} = pay('cash', 5000);

    expect(amounts(order)).toEqual([3000, 2000, 3640]);
    expect(order.payments[2]).toMatchObject({
      changeCents: 1360,
      takenBy: 'mia',
    });
    expect(order).toMatchObject({status: 'paid', receiptNumber: 'A-000001'});
    expect(events.map(({type}) => type).slice(-2)).toEqual([
      'payment.taken',
      'bill.closed',
    ]);
  });

  test.each([
    ['card', 600, "Card can't take more than the 5.00 due"],
    ['cash', 0, 'Enter an amount above 0.'],
    ['cheque', 500, 'That payment method is no longer in use. Pick another.'],
  ])('%s of %i is refused and changes nothing', (method, cents, message) => {
    const {pay, order} = billToPay(500);
    const before = order();
    expect(pay(method, cents).refusal.message).toBe(message);
    expect(order()).toBe(before);
  });

  test('a repeated payment is recorded once', () => {
    const {pay, order} = billToPay(5000);
    pay('card', 2000, {paymentId: 'once'});
    expect(pay('card', 2000, {paymentId: 'once'}).refusal).toBeUndefined();
    expect(amounts(order())).toEqual([2000]);
  });

  test("paying is no way into another waiter's table", () => {
    const {pay} = billToPay(500, {'staff.ownTablesOnly': true});
    const {refusal} = pay('card', 500, {}, {staffId: 'carl'});
    expect(refusal.code).toBe('needsManager');
  });

  test('a paid bill takes no more', () => {
    const {pay} = billToPay(500);
    pay('card');
    expect(pay('cash', 500).refusal.code).toBe('billClosed');
  });

  test('a bill of 0 closes with no payment, and no other does', () => {
    const close = ({till}) => till.attempt('bill.close', {orderId: 'bill'});
    expect(close(billToPay(0)).order).toMatchObject({
      status: 'paid',
      payments: [],
      receiptNumber: 'A-000001',
    });
    expect(close(billToPay(1)).refusal.code).toBe('balanceDue');
  });

  test('leaving with nothing paid ends the billing, but not once part is paid', () => {
    const {till, pay} = billToPay(500, {'kitchen.enabled': false});
    const make = type => till.make(type, {orderId: 'bill'}).status;
    expect(make('bill.beginSettling')).toBe('billing');
    expect(make('bill.endSettling')).toBe('open');
    make('bill.beginSettling');
    pay('card', 100);
    expect(make('bill.endSettling')).toBe('billing');
  });
});

describe('dividing the rest', () => {
  function payInPortions({pay, order}, ways) {
    for (let left = ways; left > 0; left -= 1) {
      pay('card', undefined, {portionCents: firstShareCents(order(), left)});
    }
    return order();
  }

  test('the portions add up to the balance', () => {
    const order = payInPortions(billToPay(1000), 3);
    expect(amounts(order)).toEqual([334, 333, 333]);
    expect(order.status).toBe('paid');
  });

  test('portions of a rounded total are rounded too', () => {
    const order = payInPortions(billToPay(1000, {'rounding.step': 5}), 3);
    expect(amounts(order)).toEqual([335, 335, 330]);
  });

  test('cash for a portion gets change from that portion', () => {
    const {order} = billToPay(3000).pay('cash', 2000, {portionCents: 1000});
    expect(order.payments[0].changeCents).toBe(1000);
    expect(balanceCents(order)).toBe(2000);
  });
});

describe('tips', () => {
  test('a tip is neither a sale nor an overpayment', () => {
    const {order} = billToPay(5000, TIPS).pay('card', 5500, {tipCents: 500});
    expect(order.payments[0]).toMatchObject({amountCents: 5000, tipCents: 500});
    expect(order).toMatchObject({status: 'paid', totals: {totalCents: 5000}});
  });

  test('a cash tip comes out of the change', () => {
    const {order} = billToPay(4620, TIPS).pay('cash', 5000, {tipCents: 200});
    expect(order.payments[0]).toMatchObject({tipCents: 200, changeCents: 180});
  });

  test('a tender that only covers its tip is refused', () => {
    const {refusal} = billToPay(4620, TIPS).pay('cash', 100, {tipCents: 200});
    expect(refusal.message).toMatch('more than the 2.00 tip');
  });
});

describe('rounding cash only', () => {
  const figures = ({order}) => ({
    status: order.status,
    rounding: order.totals.roundingCents,
    total: order.totals.totalCents,
    change: order.payments.at(-1).changeCents,
  });

  test.each([
    [[['cash', 2000]], {rounding: 2, total: 1845, change: 155}],
    [[['card']], {rounding: 0, total: 1843, change: 0}],
    [
      [
        ['card', 1001],
        ['cash', 1000],
      ],
      {rounding: -2, total: 1841, change: 160},
    ],
    [[['cash', 1000], ['card']], {rounding: 0, total: 1843, change: 0}],
    [[['card', 1841], ['cash']], {rounding: -2, total: 1841, change: 0}],
  ])('18.43 paid by %j closes with no further tender', (tenders, expected) => {
    const {pay} = billToPay(1843, CASH_ROUNDING);
    const results = tenders.map(tender => pay(...tender));
    expect(figures(results.at(-1))).toEqual({status: 'paid', ...expected});
  });

  test('cash that covers the balance but not its rounding is refused', () => {
    const {refusal} = billToPay(1843, CASH_ROUNDING).pay('cash', 1843);
    expect(refusal.message).toMatch('rounds to 18.45');
  });
});

describe('a payment made on another device', () => {
  test('is recorded there as it was taken', () => {
    const {till, pay} = billToPay(1843, {...CASH_ROUNDING, ...TIPS});
    const server = till.copy('S');
    const {change, order} = pay('cash', 2000, {keepsChange: true});
    server.receive(change);
    expect(server.order('bill')).toEqual(order);
  });

  test('closes the bill when it completes a payment made here', () => {
    const {till, pay} = billToPay(5000);
    const {change} = settlingOn(till.copy('B')).pay('cash', 3000);
    pay('card', 2000);
    till.receive(change);
    expect(till.order('bill').status).toBe('paid');
  });

  test('is refused if its figures do not add up', () => {
    const {till, pay} = billToPay(5000);
    const server = till.copy('S');
    const {change} = pay('cash', 2000);
    change.payload.payment.amountCents = 5000;
    expect(server.receive(change).refusal.code).toBe('invalid');
  });
});
