import {randomUUID} from 'node:crypto';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import {LIMITS} from '../../src/domain/limits.js';
import {send} from './outlet.js';

const NOON = Date.UTC(2027, 2, 10, 12);

/** A change as another program sends it, with nothing of what a device adds. */
export const asked = (type, payload, fields) => ({
  id: randomUUID(),
  type,
  at: NOON,
  staffId: 'mia',
  payload,
  ...fields,
});

/** Its id is `<orderId>-<n>`, and its note keeps it from joining another line. */
export const askedLine = (orderId, n, fields) =>
  asked('line.add', {
    orderId,
    lineId: `${orderId}-${n}`,
    productId: 'pasta',
    note: `${orderId} ${n}`,
    qty: 2,
    ...fields,
  });

export const askedBill = (orderId, lines, tableId) => [
  asked('order.open', {orderId, tableId}),
  ...times(lines, n => askedLine(orderId, n)),
];

export const askedPayment = (orderId, tender, fields) =>
  asked(
    'payment.take',
    {orderId, paymentId: randomUUID(), methodId: 'card', ...tender},
    fields,
  );

export const askedSplit = (orderId, count, id = randomUUID()) =>
  asked('split.make', {orderId, plan: {mode: 'equal', count}}, {id});

export const inBatches = changes => chunk(changes, LIMITS.changesPerBatch);

/** Sends any number of changes, and gives the result of each. */
export async function sendAll(device, changes) {
  const results = [];
  for (const batch of inBatches(changes)) {
    const {data} = await send(device, batch);
    results.push(...data.results);
  }
  return results;
}
