import uniq from 'lodash/uniq.js';
import {discrepanciesOf} from '../payments/amounts.js';

// A bill is found by exact keys, so that the server can answer from an index.
const RECEIPT_NUMBER = /^([a-z]*)0*(\d+)$/;

const squeezed = text => text.toLowerCase().replace(/[\s#\-‐-―]/g, '');
const amountKey = cents => `amount:${cents}`;
const slipKey = reference => `slip:${squeezed(reference)}`;

/** The key with the series letter as written, then the key without it. */
function receiptKeys(text) {
  const [, letter, serial] = RECEIPT_NUMBER.exec(squeezed(text)) ?? [];
  return serial ? [`receipt:${letter}${serial}`, `receipt:${serial}`] : [];
}

/** The narrowest key of a receipt number, which another program may write in any form. */
export const keyOfReceiptNumber = text => receiptKeys(text)[0] ?? slipKey(text);

const paymentKeys = ({reference, amountCents, tipCents}) => [
  ...(reference ? [slipKey(reference)] : []),
  ...(amountCents ? [amountKey(Math.abs(amountCents))] : []),
  // A card slip and a bank statement show the two as one.
  ...(tipCents ? [amountKey(amountCents + tipCents)] : []),
];

/** The keys of what lost a race: a second receipt, and money that is kept beside the bill. */
export const keysBesideBill = order =>
  uniq([
    ...(order.otherReceiptNumbers ?? []).flatMap(receiptKeys),
    ...order.overpayments.flatMap(paymentKeys),
    ...discrepanciesOf(order).flatMap(({amounts}) =>
      amounts.flatMap(paymentKeys),
    ),
  ]);

/** Every key under which a bill can be found. */
export const keysOfBill = order =>
  uniq([
    ...receiptKeys(order.receiptNumber ?? ''),
    ...(order.receiptNumber ? [keyOfReceiptNumber(order.receiptNumber)] : []),
    ...[...order.payments, ...order.refunds].flatMap(paymentKeys),
    amountKey(order.totals.totalCents),
    ...keysBesideBill(order),
  ]);

/** The keys that a search asks for. A bill needs any one of them; none means no search. */
export function keysOfSearch({text, amountCents}) {
  const typed = text?.trim();
  return [
    ...(typed ? [...receiptKeys(typed).slice(0, 1), slipKey(typed)] : []),
    ...(Number.isInteger(amountCents) ? [amountKey(amountCents)] : []),
  ];
}
