import {BILL, tillWith} from '../../../test/bills.js';
import {refund} from '../../../test/refunding.js';
import {matchesBillFilter} from './filter.js';

test('a bill is found by each figure on the guest’s bank statement', () => {
  const till = tillWith({soup: 2}, {settings: {'tip.enabled': true}});
  till.make('payment.take', {
    ...BILL,
    paymentId: 'card',
    methodId: 'card',
    tipCents: 150,
  });
  refund(till, {amountCents: 325});
  const isFound = amountCents =>
    matchesBillFilter(till.order(BILL.orderId), {amountCents});
  expect([1000, 1150, 325, 150].map(isFound)).toEqual([
    true,
    true,
    true,
    false,
  ]);
});
