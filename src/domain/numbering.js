const SHARED_SERIES = '0';
const SHARED_NUMBER = new RegExp(`^${SHARED_SERIES}-(\\d{1,15})$`);

const receiptNumber = (letter, count) =>
  `${letter}-${String(count).padStart(6, '0')}`;

export const FIRST_COUNTERS = {receipts: 0, calls: 0, callDay: null};

const callsOn = (counters, day) =>
  counters.callDay === day ? counters.calls : 0;

/** What a device would give to the next bill that closes, and to the next takeaway. */
export const nextNumbers = (letter, counters, day) => ({
  receiptNumber: receiptNumber(letter, counters.receipts + 1),
  callNumber: `${letter}${callsOn(counters, day) + 1}`,
});

export const countersAfter = (change, counters, day) => ({
  ...counters,
  ...(change.receiptNumber && {receipts: counters.receipts + 1}),
  ...(change.callNumber && {calls: callsOn(counters, day) + 1, callDay: day}),
});

const sharedCount = tx => tx.get('series', 'receipts')?.count ?? 0;

/** The shared series only ever moves on, so that none of its numbers is used twice. */
export function raiseSharedCount(tx, count) {
  if (count > sharedCount(tx)) {
    tx.put('series', {id: 'receipts', count});
  }
}

/** A receipt number's place in the shared series, or 0 if it is not of that one. */
export const sharedCountOf = number =>
  Number(SHARED_NUMBER.exec(number)?.[1] ?? 0);

/** For a bill that no one device closed: parts paid on two devices met on the server. */
export function nextSharedReceiptNumber(tx) {
  const count = sharedCount(tx) + 1;
  raiseSharedCount(tx, count);
  return receiptNumber(SHARED_SERIES, count);
}
