import {BILL, outcomeOf, pay, split, tillWith} from '../../../test/bills.js';
import {printContextOf, rowsOf} from '../../../test/documents.js';
import {one, refund} from '../../../test/refunding.js';
import {amount, equally} from '../../../test/splitBills.js';
import {preBillOf, refundSlipOf} from './receipts.js';
import {hasOwnSlip} from './refundSlips.js';

/** A document's rows from its first item to its last sum of money. */
const moneyRows = document =>
  rowsOf(document).filter(row => /\d\.\d\d/.test(row));

function firstSlip(till, orderId = BILL.orderId) {
  const order = till.order(orderId);
  return moneyRows(refundSlipOf(order, order.refunds[0], printContextOf(till)));
}

test('a shared item stands at its own price, above the share that goes back', () => {
  const till = tillWith(
    {soup: 2},
    {records: {product: [{id: 'soup', priceCents: 616}]}},
  );
  const [{id: orderId}] = split(till, equally(3));
  pay(till, orderId);
  refund(till, {orderId, ...one('soup')});
  expect(firstSlip(till, orderId)).toEqual([
    '2× Soup 12.32',
    '6.16 each',
    'Your share, 1 of 3 4.12',
    'Subtotal 4.12',
    'Total $4.12',
    'Refunded, Card -4.12',
  ]);
});

test('a refund that goes back by two methods has one slip', () => {
  const till = tillWith({pasta: 1, wine: 1});
  pay(till, BILL.orderId, 'cash', 1000);
  pay(till, BILL.orderId);
  refund(till, one('wine'));
  refund(till, one('pasta'));
  expect(firstSlip(till)).toEqual([
    '1× Wine 20.00',
    'Subtotal 20.00',
    'Alcohol tax 8% 1.60',
    'Total $21.60',
    'Refunded, Cash -10.00',
    'Refunded, Card -11.60',
  ]);
  const order = till.order(BILL.orderId);
  expect(order.refunds.map(each => hasOwnSlip(order, each))).toEqual([
    true,
    false,
    true,
  ]);
});

test('one of two items shows only its part of an amount off both', () => {
  const till = tillWith({soup: 2});
  till.make('discount.set', {...BILL, lineId: 'soup', discount: amount(100)});
  pay(till, BILL.orderId);
  refund(till, one('soup'));
  expect(firstSlip(till).slice(0, 3)).toEqual([
    '1× Soup 5.00',
    'Subtotal 5.00',
    'Discount -0.50',
  ]);
});

test('a reopened bill prints its balance and its refund’s slip, but no receipt', () => {
  const till = tillWith({soup: 2});
  const {payments} = pay(till, BILL.orderId);
  const {id: refundId} = refund(till, {amountCents: 100});
  const reopened = till.make('payment.edit', {
    ...BILL,
    reason: 'Wrong amount',
    edits: [{paymentId: payments[0].id, amountCents: 700}],
  });
  expect(moneyRows(preBillOf(reopened, printContextOf(till))).at(-1)).toBe(
    'Balance due 3.00',
  );
  expect(outcomeOf(till, 'receipt.print', {refundId})).toBe('done');
  expect(outcomeOf(till, 'receipt.print')).toBe('noReceipt');
});
