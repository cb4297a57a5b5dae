import {BILL, pay, tillWith} from '../../../test/bills.js';
import {refund} from '../../../test/refunding.js';
import {shownOn} from '../../../test/reports/reading.js';

test('a void does not hide who gave a refund before it, or why', () => {
  const till = tillWith({soup: 2});
  pay(till, BILL.orderId, 'cash');
  refund(till, {amountCents: 300});
  till.now += 86_400_000;
  till.make('bill.void', {...BILL, reason: 'Test'}, {confirmed: ['handBack']});
  const {summary, voidedRefunds} = shownOn(till);
  expect(summary).toContain('Refunds | 0.00');
  expect(voidedRefunds).toEqual([
    'Cash | 10/03/2027 12:00 | A-000001 | Mia | Cold | 3.00',
    'Total | 3.00',
  ]);
});
