import max from 'lodash/max.js';

// A power cut can undo a device's last writes, counters included. Its own bills then come back
// from the server, and show which numbers it has used.

const countsIn = (numbers, prefix) =>
  numbers
    .filter(number => number?.startsWith(prefix))
    .map(number => Number(number.slice(prefix.length)))
    .filter(Number.isInteger);

/** The highest numbers of a device among `orders`, and among those that it `used` before. */
export function usedNumbers(orders, {id, letter}, day, used = {}) {
  const receiptNumbers = orders.flatMap(order => [
    order.receiptNumber,
    ...(order.otherReceiptNumbers ?? []),
  ]);
  const callNumbers = orders
    .filter(order => order.day === day)
    .map(order => order.callNumber);
  return {
    number: max([0, used.number, ...orders.map(({seen}) => seen[id])]),
    receipts: max([
      0,
      used.receipts,
      ...countsIn(receiptNumbers, `${letter}-`),
    ]),
    calls: max([
      used.callDay === day ? used.calls : 0,
      ...countsIn(callNumbers, letter),
    ]),
    callDay: day,
  };
}

/** The queue's last number and counters, moved past those that are known to be `used`. */
export function pastUsed({number, counters}, used) {
  // Yesterday's call number may be on a bill that closed today, so it counts only after a loss.
  const missesCalls =
    used?.number > number &&
    (used.callDay === counters.callDay
      ? used.calls > counters.calls
      : used.callDay > (counters.callDay ?? ''));
  return {
    number: max([number, used?.number]),
    counters: {
      ...counters,
      receipts: max([counters.receipts, used?.receipts]),
      ...(missesCalls && {calls: used.calls, callDay: used.callDay}),
    },
  };
}
