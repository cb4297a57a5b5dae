import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import {businessTime, DAY_MS, MINUTE_MS} from '../calendar.js';
import {CLOCK_TOLERANCE_MS} from '../clocks.js';
import {hasDate} from '../orders/dates.js';
import {wasSplit} from '../orders/status.js';

const BILLS_PER_ENTRY = 500;
const DAYS_OFFERED = 31;
// With no word from the device, dates this close to each other came from one clock.
const SAME_CLOCK_MS = 7 * DAY_MS;

/** The first and the last wrong instant of an entry. */
export const spanOf = ({bills}) => ({
  from: Math.min(...bills.map(bill => bill.from)),
  to: Math.max(...bills.map(bill => bill.to)),
});

/** A split counts as its parts. */
export const countOf = ({bills}) =>
  Math.max(1, bills.filter(bill => bill.isCounted).length);

/**
 * Where an entry's bills can go, each as `{shiftMs, days}` with its first and last business day:
 * `all` of the last month, latest first, and the `likeliest`.
 */
export function possibleMoves(entry, now, settings) {
  const {from, to} = spanOf(entry);
  const calendar = [settings['region.timeZone'], settings['region.dayStart']];
  const moveBy = shiftMs => ({
    shiftMs,
    days: uniq(
      [from, to].map(at => businessTime(at + shiftMs, ...calendar).day),
    ),
  });
  // A minute short of the rule's limit, since the time on a screen is rounded.
  const latest = now + CLOCK_TOLERANCE_MS - MINUTE_MS;
  const daysToSpare = Math.floor((latest - to - entry.shiftMs) / DAY_MS);
  const all = times(DAYS_OFFERED, back =>
    moveBy(entry.shiftMs + (daysToSpare - back) * DAY_MS),
  );
  return {all, likeliest: daysToSpare < 0 ? all[0] : moveBy(entry.shiftMs)};
}

function isOfSameClock(entry, {deviceId, at}, {why, firstNumber = null}) {
  if (entry.type !== 'misdated' || entry.resolvedAt) {
    return false;
  }
  const {from, to} = spanOf(entry);
  return (
    entry.madeOn === deviceId &&
    entry.why === why &&
    entry.firstNumber === firstNumber &&
    (firstNumber !== null ||
      (at > from - SAME_CLOCK_MS && at < to + SAME_CLOCK_MS))
  );
}

const newEntry = (source, {id, deviceId}, fault) => ({
  id: `${id}.misdated`,
  type: 'misdated',
  orderId: null,
  bill: null,
  at: fault.arrivedAt,
  staffName: null,
  resolvedAt: null,
  madeOn: deviceId,
  deviceName: source.get('device', deviceId)?.name ?? null,
  why: fault.why,
  firstNumber: fault.firstNumber ?? null,
  shiftMs: fault.shiftMs,
  bills: [],
});

function withBill(bills, order, at) {
  const known = bills.find(({orderId}) => orderId === order.id);
  const bill = {
    orderId: order.id,
    from: Math.min(at, known?.from ?? at),
    to: Math.max(at, known?.to ?? at),
    isCounted: !wasSplit(order) && order.status !== 'dropped',
  };
  return known
    ? bills.map(each => (each === known ? bill : each))
    : [...bills, bill];
}

function entryWrites(source, change, orders, fault) {
  const entries = fault.entryIds
    .map(id => source.get('attention', id))
    .filter(entry => isOfSameClock(entry, change, fault));
  const lists = ({bills}) =>
    bills.some(({orderId}) => orders.some(({id}) => id === orderId));
  const known =
    entries.find(lists) ??
    entries.find(({bills}) => bills.length < BILLS_PER_ENTRY);
  const dated = orders.filter(
    order =>
      known?.bills.some(({orderId}) => orderId === order.id) ||
      hasDate(order, change.at),
  );
  if (dated.length === 0) {
    return [];
  }
  const entry = known ?? newEntry(source, change, fault);
  const data = {
    ...entry,
    // No sale can be later than its arrival, so the smallest shift is the nearest to the truth.
    shiftMs: Math.min(entry.shiftMs, fault.shiftMs),
    bills: dated.reduce(
      (bills, order) => withBill(bills, order, change.at),
      entry.bills,
    ),
  };
  return [{kind: 'attention', id: data.id, data}];
}

// A lock that was dated ahead would keep its person out until then, on every device.
function lockWrites(source, {type, payload, at}, {shiftMs}) {
  const staff =
    type === 'staff.pinFailed' && source.get('staff', payload.staffId);
  if (!(shiftMs < 0 && staff?.lockedUntil > at)) {
    return [];
  }
  const data = {...staff, lockedUntil: staff.lockedUntil + shiftMs};
  return [{kind: 'staff', id: data.id, data}];
}

/**
 * What the server writes after a change whose date cannot be right: its bills join the entry of
 * that wrong clock. `touched` is the `[kind, id]` that the change named or wrote. A `fault` is
 * `{why, shiftMs, firstNumber?, arrivedAt, entryIds}`, the last being the open entries.
 */
export function listMisdated(source, change, touched, fault) {
  const orders = touched
    .filter(([kind]) => kind === 'order')
    .map(([kind, id]) => source.get(kind, id))
    .filter(Boolean);
  const wroteStaff = touched.some(([kind]) => kind === 'staff');
  return {
    writes: [
      ...entryWrites(source, change, orders, fault),
      ...(wroteStaff ? lockWrites(source, change, fault) : []),
    ],
    stockMoves: [],
  };
}
