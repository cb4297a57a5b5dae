import {BILL, byItem, pay, split, tillWith} from '../../../test/bills.js';
import {printContextOf, rowsMatching, rowsOf} from '../../../test/documents.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {preBillOf, receiptOf, refundSlipOf} from './receipts.js';

const records = {
  product: [{id: 'water', name: 'Water', priceCents: 0}],
  modifierGroup: [
    {
      id: 'extras',
      options: [
        {id: 'cheese', name: 'Cheese', priceDeltaCents: 100},
        {id: 'rare', name: 'Rare', priceDeltaCents: 0},
      ],
    },
  ],
};

function dinner(settings) {
  const till = tillWith({pasta: 1, wine: 1, water: 1}, {records, settings});
  till.make('kitchen.send', BILL);
  till.make('line.add', {...BILL, productId: 'pasta'});
  till.make('line.add', {
    ...BILL,
    productId: 'burger',
    optionIds: ['cheese', 'rare'],
    note: 'No bun',
  });
  return till;
}

const onReceipt = (pattern, others) => settings => {
  const till = dinner({...others, ...settings});
  return rowsMatching(
    receiptOf(pay(till, 'bill'), printContextOf(till)),
    pattern,
  );
};

const onPreBill = (pattern, others) => settings => {
  const till = dinner({...others, ...settings});
  return rowsMatching(
    preBillOf(till.order('bill'), printContextOf(till)),
    pattern,
  );
};

test('a receipt has a row for each tax rate and each payment', () => {
  const till = tillWith({pasta: 1, wine: 1}, {settings: {'tip.enabled': true}});
  till.make('payment.take', {
    ...BILL,
    paymentId: 'a',
    methodId: 'card',
    tenderedCents: 2200,
    tipCents: 200,
  });
  const receipt = receiptOf(
    pay(till, 'bill', 'cash', 2000),
    printContextOf(till),
  );
  expect(rowsOf(receipt)).toEqual([
    'Corner Kitchen',
    '12 Market Street',
    'Receipt · A-000001',
    till.format.dateTime(till.now),
    'T1 · 2 guests',
    'Served by Mia',
    '1× Pasta 10.00',
    '1× Wine 20.00',
    'Subtotal 30.00',
    'Food tax 6% 0.60',
    'Alcohol tax 8% 1.60',
    'Total $32.20',
    'Card 20.00',
    'Tip 2.00',
    'Charged to Card 22.00',
    'Cash 12.20',
    'Given 20.00',
    'Change 7.80',
    'Thank you',
  ]);
});

test('a split bill’s receipt shows its share', () => {
  const till = tillWith({pasta: 1, wine: 1});
  const [, second] = split(till, byItem({pasta: [1, 0, 0], wine: [1, 1, 1]}));
  const receipt = receiptOf(pay(till, second.id), printContextOf(till));
  expect(rowsMatching(receipt, /bill|Wine|Pasta|share|tax|Total/)).toEqual([
    'T1 · bill 2',
    '1× Wine 20.00',
    'Your share, 1 of 3 6.67',
    'Alcohol tax 8% 0.53',
    'Total $7.20',
  ]);
});

test('a refund’s slip has what was taken back', () => {
  const till = tillWith({steak: 1, wine: 1});
  till.make('discount.set', {...BILL, discount: {type: 'amount', value: 500}});
  pay(till, 'bill');
  const order = till.make('refund.give', {
    ...BILL,
    refundId: 'r',
    lines: [{lineId: 'wine', qty: 1}],
    reason: 'Corked',
  });
  expect(
    rowsOf(refundSlipOf(order, order.refunds[0], printContextOf(till))).slice(
      6,
      -1,
    ),
  ).toEqual([
    '1× Wine 20.00',
    'Subtotal 20.00',
    'Discount -2.00',
    'Alcohol tax 8% 1.44',
    'Total $19.44',
    'Refunded, Card -19.44',
    'Corked',
  ]);
});

test('the slip of a refund by amount has no items, but its tax table', () => {
  const till = tillWith({pasta: 1}, {settings: {'receipt.taxTable': true}});
  pay(till, 'bill');
  const order = till.make('refund.give', {
    ...BILL,
    refundId: 'r',
    amountCents: 530,
    reason: 'Late',
  });
  const slip = refundSlipOf(order, order.refunds[0], printContextOf(till));
  expect(rowsMatching(slip, /Pasta|^A /)).toEqual(['A 6% 5.00 0.30 5.30']);
});

test('a reprint says that it is a copy, on another device too', () => {
  const till = dinner();
  const marks = device =>
    rowsMatching(
      receiptOf(device.order('bill'), printContextOf(device)),
      /COPY/,
    );
  pay(till, 'bill');
  expect(marks(till)).toEqual([]);
  till.make('receipt.print', BILL);
  expect(marks(till.copy('B'))).toEqual(['COPY']);
});

settingEffect(
  'staff.reprint',
  [
    ['anyone', undefined],
    ['manager', 'needsManager'],
  ],
  settings => {
    const till = dinner(settings);
    pay(till, 'bill');
    till.make('receipt.print', BILL, {staffId: 'carl'});
    return till.attempt('receipt.print', BILL, {staffId: 'carl'}).refusal?.code;
  },
);
settingEffect(
  'receipt.title',
  [
    ['Tax invoice', ['Tax invoice · A-000001']],
    ['', ['A-000001']],
  ],
  onReceipt(/A-0/),
);
settingEffect(
  'receipt.showStaff',
  [
    [true, ['Served by Mia']],
    [false, []],
  ],
  onReceipt(/Mia/),
);
settingEffect(
  'receipt.showTable',
  [
    [true, ['T1 · 2 guests']],
    [false, ['2 guests']],
  ],
  onReceipt(/guests/),
);
settingEffect(
  'receipt.showGuests',
  [
    [true, ['T1 · 2 guests']],
    [false, ['T1']],
  ],
  onReceipt(/T1/),
);
settingEffect(
  'receipt.modifiers',
  [
    ['all', ['1× Burger 9.00', 'Cheese +1.00', 'Rare']],
    ['priced only', ['1× Burger 9.00', 'Cheese +1.00']],
    ['none', ['1× Burger 9.00']],
  ],
  onReceipt(/Burger|Cheese|Rare/),
);
settingEffect(
  'receipt.showNotes',
  [
    [true, ['No bun']],
    [false, []],
  ],
  onReceipt(/bun/),
);
settingEffect(
  'receipt.showUnitPrice',
  [
    [true, ['10.00 each']],
    [false, []],
  ],
  onReceipt(/each/),
);
settingEffect(
  'receipt.showFreeItems',
  [
    [true, ['1× Water 0.00']],
    [false, []],
  ],
  onReceipt(/Water/),
);
settingEffect(
  'receipt.combineLines',
  [
    [true, ['2× Pasta 20.00']],
    [false, ['1× Pasta 10.00', '1× Pasta 10.00']],
  ],
  onReceipt(/Pasta/),
);
settingEffect(
  'receipt.taxTable',
  [
    [
      true,
      ['1× Wine 20.00 B', 'A 6% 22.00 1.32 23.32', 'B 8% 22.00 1.76 23.76'],
    ],
    [false, ['1× Wine 20.00']],
  ],
  onReceipt(/Wine|^[AB] /, {'service.pct': 10, 'service.taxed': true}),
);
settingEffect(
  'receipt.qrText',
  [
    ['example.com/review', ['example.com/review']],
    ['', []],
  ],
  onReceipt(/example/),
);
settingEffect(
  'receipt.perGuest',
  [
    [true, ['Per guest (2) 25.90']],
    [false, []],
  ],
  onPreBill(/Per guest/),
);
settingEffect(
  'tax.registrationNumber',
  [
    ['GB 123', ['Tax ID GB 123']],
    ['', []],
  ],
  onReceipt(/Tax ID/),
);
settingEffect(
  'tax.registrationLabel',
  [
    ['VAT no.', ['VAT no. 42']],
    ['ABN', ['ABN 42']],
  ],
  onReceipt(/ 42$/, {'tax.registrationNumber': '42'}),
);
settingEffect(
  'tip.onPreBill',
  [
    [true, ['Tip 10% 4.90', 'Tip ____________']],
    [false, []],
  ],
  onPreBill(/^Tip/, {'tip.enabled': true, 'tip.presets': [10]}),
);
