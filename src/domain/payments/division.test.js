import {billToPay, CASH_ROUNDING} from '../../../test/billToPay.js';
import {divisionAmong, progressOf} from './division.js';
import {askedCents} from './tender.js';

function dividedByThree(settings, totalCents = 9396) {
  const bill = billToPay(totalCents, settings);
  const division = divisionAmong(3, bill.order());
  const progress = () => progressOf(division, bill.order());
  const pay = (method, cents) =>
    bill.pay(method, cents, {portionCents: progress().dueCents});
  return {...bill, pay, progress};
}

test('a person is done when their share is paid, in however many tenders', () => {
  const {pay, progress, order} = dividedByThree();
  pay('cash', 1000);
  expect(progress()).toEqual({count: 3, paid: 0, dueCents: 2132});
  pay('card');
  expect(progress()).toEqual({count: 3, paid: 1, dueCents: 3132});
  pay('card');
  expect(progress()).toEqual({count: 3, paid: 2, dueCents: 3132});
  pay('card');
  expect(order().payments.map(each => each.amountCents)).toEqual([
    1000, 2132, 3132, 3132,
  ]);
  expect(progress()).toBeNull();
});

test.each([
  ['more than a share lowers the others', 4000, {paid: 1, dueCents: 2698}],
  ['two shares at once count as two people', 6264, {paid: 2, dueCents: 3132}],
])('%s', (_, cents, expected) => {
  const {pay, progress} = dividedByThree();
  pay('card', cents);
  expect(progress()).toMatchObject(expected);
});

test('a share that cash rounds down is paid, and the others take the odd cents', () => {
  const {pay, progress} = dividedByThree(CASH_ROUNDING);
  expect(pay('cash').order.payments[0].amountCents).toBe(3130);
  expect(progress()).toEqual({count: 3, paid: 1, dueCents: 3133});
});

test('the last cents of a share are never taken for the whole balance', () => {
  const {pay, progress, order} = dividedByThree(CASH_ROUNDING);
  pay('card', 3130);
  expect(askedCents(order(), {isCash: true}, progress().dueCents)).toBe(2);
});

test('a cancelled share is asked for again', () => {
  const {pay, edit, progress} = dividedByThree();
  pay('card');
  edit([{amountCents: 0}]);
  expect(progress()).toEqual({count: 3, paid: 0, dueCents: 3132});
});

test('an earlier payment is no share, and cancelling it adds to the shares', () => {
  const {pay, edit, order} = billToPay(1100);
  pay('card', 500);
  const division = divisionAmong(2, order());
  expect(progressOf(division, order())).toMatchObject({paid: 0, dueCents: 300});
  edit([{amountCents: 0}]);
  expect(progressOf(division, order())).toMatchObject({paid: 0, dueCents: 550});
});
