import {sampleText} from '../../localization/printing.js';
import {centred, documentOf, heading, textRow} from './document.js';
import {outletRows} from './receiptParts.js';
import {preBillOf, receiptOf} from './receipts.js';
import {paidSampleOrder, sampleOrder} from './sampleOrder.js';
import {ticketsFor} from './tickets.js';

/** Made-up documents for the preview in Settings. Their context has the catalogue's `list` too. */
export const SAMPLES = {
  receipt: context => receiptOf(paidSampleOrder(context), context),
  preBill: context => preBillOf(sampleOrder(context), context),
  ticket(context) {
    const order = sampleOrder(context);
    const event = {type: 'kitchen.sent', order, lines: order.lines};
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
