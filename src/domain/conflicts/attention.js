import pick from 'lodash/pick.js';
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

/** Puts an entry on the manager's "Needs attention" list. */
export const raiseAttention = (tx, type, order, details) =>
  tx.put('attention', {
    id: tx.derivedId(type),
    type,
    orderId: order?.id ?? null,
    bill: order ? pick(order, BILL_NAMING) : null,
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
