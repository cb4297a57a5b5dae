import {byItem, pay, split} from '../../../../test/bills.js';
import {change, ticketsOf, tillWithSent} from '../../../../test/ordering.js';

const threeOfTenSoups = () =>
  tillWithSent(
    {soup: 3},
    {
      settings: {
        'stock.track': true,
        'stock.returnOnVoid': true,
        'stock.returnOnRefund': true,
      },
      records: {stock: [{id: 'soup', count: 10}]},
    },
  );

function soupsAfterVoid(till, orderId) {
  till.make('bill.void', {orderId, reason: 'Left'}, {confirmed: ['handBack']});
  return till.get('stock', 'soup').count;
}

test('a void does not put back what a refund already did', () => {
  const till = threeOfTenSoups();
  pay(till, 'bill');
  change(till, 'refund.give', {
    refundId: 'r',
    reason: 'Cold',
    lines: [{lineId: 'soup', qty: 1}],
  });
  expect(soupsAfterVoid(till, 'bill')).toBe(10);
});

test.each([
  ['equally', {mode: 'equal', count: 2}, [7, 10], ['voided: 3 Soup']],
  [
    'by item',
    byItem({soup: [4, 1, 1]}),
    [9, 9, 10],
    ['voided: 2 Soup', 'voided: 1 Soup'],
  ],
])(
  'food shared by bills split %s goes with the last void',
  (_, plan, counts, tickets) => {
    const till = threeOfTenSoups();
    expect(split(till, plan).map(({id}) => soupsAfterVoid(till, id))).toEqual(
      counts,
    );
    expect(ticketsOf(till).slice(1)).toEqual(tickets);
  },
);
