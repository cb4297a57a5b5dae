import {BILL, pay, split} from '../../../../test/bills.js';
import {tillWithSent, totalOf} from '../../../../test/ordering.js';
import {
  COUNTED,
  equally,
  parentOf,
  soupsLeft,
} from '../../../../test/splitBills.js';

describe('a cancelled payment', () => {
  const cancel = (till, {id, payments}) =>
    till.make('payment.edit', {
      orderId: id,
      reason: 'Mistake',
      edits: [{paymentId: payments[0].id, amountCents: 0}],
    });

  test('stops neither a second split nor Undo, and stays in the history once', () => {
    const till = tillWithSent({steak: 1});
    const whole = parentOf(till);
    const [first] = split(till, equally(2));
    const {payments} = cancel(till, pay(till, first.id, 'card', 500));
    split(till, equally(2), first.id);
    expect(till.make('split.undo', BILL)).toMatchObject({
      status: 'sent',
      lines: whole.lines,
      totals: whole.totals,
    });
    expect(till.list('order').flatMap(bill => bill.payments)).toEqual(payments);
    expect(parentOf(till).payments).toEqual(payments);
    expect(split(till, equally(3))).toHaveLength(3);
  });

  test('that had closed its bill leaves that receipt on record as voided', () => {
    const till = tillWithSent({soup: 2}, COUNTED);
    const [first] = split(till, equally(2));
    const {receiptNumber} = cancel(till, pay(till, first.id));
    expect(totalOf(till.make('split.undo', BILL))).toBe(1000);
    expect(till.order(first.id)).toMatchObject({
      status: 'voided',
      voidReason: 'Split undone',
      receiptNumber,
    });
    expect(till.openOrdersAt('t1').map(({id}) => id)).toEqual(['bill']);
    expect(soupsLeft(till)).toBe(8);
  });
});
