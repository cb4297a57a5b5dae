import pick from 'lodash/pick.js';
import * as v from 'valibot';
import {Cents} from '../limits.js';
import {dishName} from '../menu/naming.js';

const BILL_NAMING = [
  'type',
  'tableId',
  'tableLabel',
  'callNumber',
  'guestName',
  'part',
  'receiptNumber',
];

export const itemsOf = lines =>
  lines.map(line => ({name: dishName(line), qty: line.qty}));

export const billNamed = order => ({
  orderId: order?.id ?? null,
  bill: order ? pick(order, BILL_NAMING) : null,
});

/** What a refused payment says that it took, as `{takenCents}`, if that can be made out. */
export function takenCentsOf({type, payload}) {
  const {tenderedCents, changeCents = 0} = payload?.payment ?? payload ?? {};
  const isFigure = value => ['number', 'string'].includes(typeof value);
  const takenCents =
    [tenderedCents, changeCents].every(isFigure) && tenderedCents - changeCents;
  return type === 'payment.take' && v.is(Cents, takenCents) && {takenCents};
}

/** Puts an entry on the manager's "Needs attention" list. */
export const raiseAttention = (tx, type, order, details) =>
  tx.put('attention', {
    id: tx.derivedId(type),
    type,
    ...billNamed(order),
    at: tx.at,
    staffName: tx.staff?.name ?? null,
    resolvedAt: null,
    ...details,
  });

export const closeAttention = (tx, entry, resolution) =>
  tx.put('attention', {
    ...entry,
    resolution,
    resolvedAt: tx.at,
    resolvedBy: tx.stamp(),
  });
