import sumBy from 'lodash/sumBy.js';

// A line or a refund is never altered, only replaced, so each is measured once.
const sizes = new WeakMap();

function sizeOfItem(item) {
  let size = sizes.get(item);
  if (size === undefined) {
    size = JSON.stringify(item).length;
    sizes.set(item, size);
  }
  return size;
}

const listsOf = order => [
  order.lines,
  order.refunds,
  order.overpayments,
  order.discrepancies ?? [],
  ...order.payments.map(payment => payment.edits),
];

/** The characters of JSON in all that can pile up on a bill. A plain line has about 600. */
export const sizeOf = order =>
  sumBy(listsOf(order), list => sumBy(list, sizeOfItem));
