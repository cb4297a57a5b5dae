import {sampleText} from '../../localization/printing.js';
import {chargesAtOpening, withServiceRate} from '../charges.js';
import {priceOrder} from '../pricing.js';
import {centred, documentOf, heading, textRow} from './document.js';
import {outletRows} from './receiptParts.js';
import {preBillOf, receiptOf} from './receipts.js';
import {ticketsFor} from './tickets.js';

const TAX = {taxId: 'tax', name: sampleText.tax, ratePct: 6, inclusive: false};

const line = (id, name, priceCents, more) => ({
  id,
  name,
  qty: 1,
  unitPriceCents: priceCents,
  menuPriceCents: priceCents,
  categoryName: sampleText.drinks,
  modifiers: [],
  taxes: [TAX],
  ...more,
});

// Something for every receipt and ticket setting to act on.
const LINES = [
  line('first', sampleText.drink, 350),
  line('dish', sampleText.dish, 1200, {
    qty: 2,
    categoryName: sampleText.food,
    note: sampleText.note,
    modifiers: [
      {name: sampleText.extra, priceDeltaCents: 100},
      {name: sampleText.plainOption, priceDeltaCents: 0},
    ],
  }),
  line('second', sampleText.drink, 350),
  line('free', sampleText.free, 0),
];

function sampleOrder({settings}) {
  const order = withServiceRate({
    type: 'dineIn',
    status: 'open',
    tableLabel: sampleText.table,
    guestCount: 3,
    waiterName: sampleText.waiter,
    lines: LINES,
    payments: [],
    refunds: [],
    ...chargesAtOpening({setting: key => settings[key]}),
  });
  return {...order, totals: priceOrder(order)};
}

function paidSample(context) {
  const order = sampleOrder(context);
  return {
    ...order,
    status: 'paid',
    receiptNumber: 'A-000123',
    closedAt: context.at,
    payments: [
      {
        methodName: sampleText.method,
        amountCents: order.totals.totalCents,
        edits: [],
      },
    ],
  };
}

/** Made-up documents under the outlet's real settings, for the preview in Settings. */
export const SAMPLES = {
  receipt: context => receiptOf(paidSample(context), context),
  preBill: context => preBillOf(sampleOrder(context), context),
  ticket(context) {
    const event = {
      type: 'kitchen.sent',
      order: sampleOrder(context),
      lines: LINES,
    };
    const settings = {...context.settings, 'kitchen.enabled': true};
    return ticketsFor(event, {...context, settings})[0].documents[0];
  },
};

export const testPageOf = context =>
  documentOf(sampleText.testTitle, [
    outletRows(context),
    [
      heading(sampleText.testTitle),
      centred(sampleText.testBody),
      centred(context.format.dateTime(context.at)),
    ],
    [textRow(sampleText.edges[0], {amount: sampleText.edges[1]})],
  ]);
