import {BILL, tillWith} from '../../test/settling/bills.js';
import {quantityText, totalRows} from './totalRows.js';

test('the rows name each figure above the total', () => {
  const till = tillWith(
    {pasta: 1, wine: 1},
    {
      records: {tax: [{id: 'tax8', inclusive: true}]},
      settings: {'service.pct': 10, 'rounding.step': 5},
    },
  );
  const order = till.make('discount.set', {
    ...BILL,
    discount: {type: 'pct', value: 10},
  });
  expect(
    totalRows(order, till.format).map(row => [row.label, row.amountCents]),
  ).toEqual([
    ['Subtotal', 3000],
    ['Discount 10%', -300],
    ['Service charge 10%', 270],
    ['Food tax 6%', 54],
    ['Alcohol tax 8% (included)', 133],
    ['Rounding', 1],
  ]);
  expect(order.totals.totalCents).toBe(3025);
});

test.each([
  [null, '2×'],
  [{num: 1, den: 3}, '1/3'],
  [{num: 3, den: 2}, '1+1/2'],
  [{num: 107, den: 431}, '≈1/4'],
  [{num: 430, den: 431}, '≈1×'],
  [{num: 10, den: 431}, '≈1/44'],
])('a share of %j reads %s', (share, text) => {
  expect(quantityText({qty: 2, share})).toBe(text);
});
