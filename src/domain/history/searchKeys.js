import uniq from 'lodash/uniq.js';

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

/** Every key under which a bill can be found. */
export function keysOfBill({receiptNumber, totals, payments}) {
  const references = payments.map(({reference}) => reference).filter(Boolean);
  const amounts = payments.map(({amountCents}) => amountCents).filter(Boolean);
  return uniq([
    ...receiptKeys(receiptNumber ?? ''),
    ...references.map(slipKey),
    ...[totals.totalCents, ...amounts].map(amountKey),
  ]);
}

/** The keys that a search asks for. A bill needs any one of them; none means no search. */
export function keysOfSearch({text, amountCents}) {
  const typed = text?.trim();
  return [
    ...(typed ? [...receiptKeys(typed).slice(0, 1), slipKey(typed)] : []),
    ...(Number.isInteger(amountCents) ? [amountKey(amountCents)] : []),
  ];
}
