import {DAY_MS} from '../calendar.js';

const SHARED_SERIES = '0';
const SHARED_NUMBER = new RegExp(`^${SHARED_SERIES}-(\\d{1,15})$`);

const receiptNumber = (letter, count) =>
  `${letter}-${String(count).padStart(6, '0')}`;

export const FIRST_COUNTERS = {receipts: 0, calls: 0, callDay: null};

/**
 * A new time zone or day start can turn the date either way in the middle of service. So call
 * numbers start again only when the date is later and the day that gave them is over too. A day
 * that ends too far ahead came from a wrong clock.
 */
const isNewCallDay = ({callDay, callsUntil = 0}, day, at = callsUntil) =>
  !callDay ||
  (day > callDay && at >= callsUntil) ||
  callsUntil - at > 2 * DAY_MS;

/** A date that has turned back into the day before goes on past that day's numbers too. */
function nextCall(counters, day, at) {
  const {calls, dayBefore} = counters;
  const running = isNewCallDay(counters, day, at) ? 0 : calls;
  return Math.max(running, dayBefore?.day === day ? dayBefore.calls : 0) + 1;
}

/** What a device would give to the next bill that closes, and to the next takeaway. */
export const nextNumbers = (letter, counters, day, at) => ({
  receiptNumber: receiptNumber(letter, counters.receipts + 1),
  callNumber: `${letter}${nextCall(counters, day, at)}`,
});

function callsAfter(counters, {at}, day, dayEnd) {
  const {callDay, callsUntil = 0} = counters;
  const calls = nextCall(counters, day, at);
  const dayBefore = {day: callDay, calls: counters.calls};
  return isNewCallDay(counters, day, at)
    ? {calls, callDay: day, callsUntil: dayEnd, dayBefore}
    : {
        calls,
        callDay: day > callDay ? day : callDay,
        callsUntil: Math.max(callsUntil, dayEnd),
      };
}

/** `day` is the business day of the change, and `dayEnd` is when that day ends. */
export const countersAfter = (change, counters, day, dayEnd = 0) => ({
  ...counters,
  ...(change.receiptNumber && {receipts: counters.receipts + 1}),
  ...(change.callNumber && callsAfter(counters, change, day, dayEnd)),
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
