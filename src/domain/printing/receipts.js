import {dotted} from '../../localization/common.js';
import {receiptText} from '../../localization/printing.js';
import {orderTitle} from '../orders/names.js';
import {centred, documentOf, heading, qrRow, textRow} from './document.js';
import {itemRows} from './receiptItems.js';
import {
  moneyRows,
  outletRows,
  perGuestRow,
  serviceRows,
  sumRows,
  tipRows,
} from './receiptParts.js';
import {refundedRows, slipOf} from './refundSlips.js';
import {taxTableRows} from './taxTable.js';
import {asIssued} from './wording.js';

// A context is `{outlet, settings, format, at}`, where `at` is the time of printing.
// With the outlet's `wordings` in it, what was issued earlier is worded as it was then.

function billDocument(
  order,
  context,
  {title, at, items = itemRows(order, context), marks = [], closing = []},
) {
  const {outlet, settings, format} = context;
  const {receiptNumber} = order;
  return documentOf(
    dotted(title, receiptNumber ?? orderTitle(order, settings)),
    [
      outletRows(context),
      [
        centred(dotted(title, receiptNumber), {isBold: true}),
        ...marks,
        centred(format.dateTime(at)),
        ...serviceRows(order, context),
      ],
      items,
      sumRows(order, context),
      moneyRows(order, context),
      settings['receipt.taxTable'] && taxTableRows(order, format),
      ...closing,
      [centred(outlet.receiptFooter), qrRow(settings['receipt.qrText'])],
    ],
  );
}

export const receiptContext = (order, context) =>
  asIssued(order.closed ?? order.voidedBy, context);

/** Once a bill's receipt has been printed, on any device, every further one is a copy. */
export function receiptOf(order, present) {
  const context = receiptContext(order, present);
  return billDocument(order, context, {
    title: context.settings['receipt.title'],
    at: order.closedAt,
    marks: [
      order.printedCount > 0 && heading(receiptText.copy),
      order.status === 'voided' && heading(receiptText.voided),
      centred(order.voidReason),
    ],
  });
}

export const preBillOf = (order, context) =>
  billDocument(order, context, {
    title: receiptText.preBill,
    at: context.at,
    marks: [centred(receiptText.notReceipt, {size: 'small'})],
    closing: [[perGuestRow(order, context)], tipRows(order, context)],
  });

export function refundSlipOf(order, refund, present) {
  const context = asIssued(refund.by, present);
  const slip = {...order, ...slipOf(order, refund), payments: []};
  return billDocument(slip, context, {
    title: receiptText.refund,
    at: refund.by.at,
    items: refundedRows(order, slip, context),
    marks: [
      order.printedRefundIds?.includes(refund.id) && heading(receiptText.copy),
    ],
    closing: [[textRow(refund.reason)]],
  });
}
