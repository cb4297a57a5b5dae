import {BILL, pay, split} from '../../../test/bills.js';
import {amount} from '../../../test/splitBills.js';
import {createTill} from '../../../test/till.js';

/** The server, after it changed from one currency to another and then heard what `sell` did. */
function afterLateSale([from, to], {priceCents, settings, settingsNow}, sell) {
  const inCurrency = (currency, more) =>
    createTill({
      ...more,
      records: {
        outlet: [{id: 'outlet', currency}],
        product: [{id: 'pasta', priceCents}],
      },
    });
  const till = inCurrency(from, {settings});
  till.make('order.open', {...BILL, tableId: 't1', guestCount: 2});
  till.make('line.add', {...BILL, productId: 'pasta', qty: 1});
  sell(till);
  const server = inCurrency(to, {letter: 'S', settings: settingsNow});
  till.changes.forEach(change => server.receive(change));
  expect(server.list('attention')).toEqual([]);
  return server;
}

test.each([
  [['USD', 'JPY'], 95000, 200000, 1007, 993],
  [['JPY', 'USD'], 950, 2000, 100700, 99300],
  [['USD', 'EUR'], 95000, 200000, 100700, 99300],
])(
  'a sale that waited while %j changed keeps its figures',
  (currencies, priceCents, tenderedCents, totalCents, changeCents) => {
    const settings = {'pay.confirmChangeAbove': 0};
    const server = afterLateSale(currencies, {priceCents, settings}, till =>
      pay(till, BILL.orderId, 'cash', tenderedCents),
    );
    expect(server.order(BILL.orderId)).toMatchObject({
      status: 'paid',
      totals: {totalCents},
      payments: [{amountCents: totalCents, changeCents}],
    });
  },
);

test('so do its discount, its rounding and its split', () => {
  const settings = {'rounding.step': 500};
  const settingsNow = {'rounding.step': 5};
  const server = afterLateSale(
    ['USD', 'JPY'],
    {priceCents: 95000, settings, settingsNow},
    till => {
      till.make('discount.set', {...BILL, discount: amount(5000)});
      const parts = split(till, {mode: 'by amount', amounts: [40000]});
      parts.forEach(({id}) => pay(till, id));
    },
  );
  expect(
    server.list('order').map(({status, totals}) => [status, totals.totalCents]),
  ).toEqual([
    ['paid', 955],
    ['paid', 400],
    ['paid', 555],
  ]);
});
