import {BILL, byItem, pay, split, tillWith} from '../../../test/bills.js';
import {printContextOf, rowsMatching} from '../../../test/documents.js';
import {draftBySeat, planOfDraft} from '../splits/draft.js';
import {preBillOf, receiptOf} from './receipts.js';

const ITEMS = /Steak|Soup|Tea|share|Subtotal/;

const steakAndSoups = () =>
  tillWith(
    {steak: 1, soup: 3},
    {records: {product: [{id: 'soup', priceCents: 615}]}},
  );

const itemsOn = (till, bill, documentOf = preBillOf) =>
  rowsMatching(documentOf(bill, printContextOf(till)), ITEMS);

test('an equal share follows the items at their own prices, and added items follow it', () => {
  const till = steakAndSoups();
  const [{id: orderId}] = split(till, {mode: 'equal', count: 3});
  const bill = till.make('line.add', {orderId, productId: 'tea'});
  const rows = [
    '1× Steak 30.00',
    '3× Soup 18.45',
    'Your share, 1 of 3 16.15',
    '1× Tea 2.50',
    'Subtotal 18.65',
  ];
  expect(itemsOn(till, bill)).toEqual(rows);
  expect(itemsOn(till, pay(till, orderId), receiptOf)).toEqual(rows);
});

test.each([
  [
    'by amount',
    [{mode: 'by amount', amounts: [1000]}],
    ['1× Steak 30.00', '3× Soup 18.45', 'Your share 9.64', 'Subtotal 9.64'],
  ],
  [
    'by item',
    [byItem({steak: [1, 1], soup: [2, 1]})],
    [
      '1× Steak 30.00',
      'Your share, 1 of 2 15.00',
      '2× Soup 12.30',
      'Subtotal 27.30',
    ],
  ],
  [
    'equally, twice',
    [
      {mode: 'equal', count: 3},
      {mode: 'equal', count: 2},
    ],
    [
      '1× Steak 30.00',
      '3× Soup 18.45',
      'Your share, 1 of 6 8.08',
      'Subtotal 8.08',
    ],
  ],
])('no item has a made-up price on a bill split %s', (_, plans, rows) => {
  const till = steakAndSoups();
  const bill = plans.reduce(
    ({id}, plan) => split(till, plan, id)[0],
    till.order(BILL.orderId),
  );
  expect(itemsOn(till, bill)).toEqual(rows);
});

test('a part that release 1.0 stored reads the same', () => {
  const till = steakAndSoups();
  const [{allotment, ...bill}] = split(till, {mode: 'equal', count: 3});
  const lines = bill.lines.map(({allotted, sharedQty, ...line}) => ({
    ...line,
    unsplitQty: sharedQty,
  }));
  expect(itemsOn(till, {...bill, lines})).toEqual(itemsOn(till, bill));
});

test('a part names only the guests whose seats it pays for', () => {
  const till = tillWith(
    {wine: 1},
    {guestCount: 6, settings: {'order.seats': true, 'receipt.perGuest': true}},
  );
  [1, 6].forEach(seat =>
    till.make('line.add', {...BILL, productId: 'soup', seat}),
  );
  const guestsOn = bill =>
    rowsMatching(preBillOf(bill, printContextOf(till)), /bill \d|guest/);
  const order = till.order(BILL.orderId);
  const [, sixth] = split(till, planOfDraft(draftBySeat(order), order));
  expect(guestsOn(sixth)).toEqual(['T1 · bill 2 · 1 guest']);
  const [half] = split(till, {mode: 'equal', count: 2}, sixth.id);
  expect(guestsOn(half)).toEqual(['T1 · bill 2.1']);
});
