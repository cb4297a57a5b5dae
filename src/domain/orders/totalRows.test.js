import {BILL, tillWith} from '../../../test/bills.js';
import {totalRows} from './totalRows.js';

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
