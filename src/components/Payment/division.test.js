import {divisionAmong, progressOf} from './division';

const billPaid = (...amounts) => ({
  payments: amounts.map((amountCents, id) => ({id, amountCents, tipCents: 0})),
});

test.each([
  ['an earlier payment is no share', [500], {count: 2, paid: 0}],
  ['a later payment is a share', [500, 300], {count: 2, paid: 1}],
  ['a cancelled share is asked for again', [500, 0], {count: 2, paid: 0}],
  [
    'a cancelled earlier payment undoes no share',
    [0, 300],
    {count: 2, paid: 1},
  ],
  ['the last share ends it', [500, 300, 100], null],
])('in dividing the rest, %s', (_, amounts, progress) => {
  const division = divisionAmong(2, billPaid(500));
  expect(progressOf(division, billPaid(...amounts))).toEqual(progress);
});
