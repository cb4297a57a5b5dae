import memoize from 'lodash/memoize.js';
// moment-timezone without its data: timeZoneData.js has the small part that is needed.
import moment from 'moment-timezone/moment-timezone.js';
import {PACKED_ZONES, ZONE_POSITIONS} from './timeZoneData.js';

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DAY_PATTERN = 'YYYY-MM-DD';
const WEEKDAYS = {sunday: 0, monday: 1, saturday: 6};

export const TIME_ZONES = Object.keys(ZONE_POSITIONS);

// A till needs one zone, and loading them all would slow its start.
const zoneNamed = memoize(name => {
  const packed = PACKED_ZONES[ZONE_POSITIONS[name]];
  moment.tz.add(packed);
  return moment.tz.zone(packed.split('|')[0]);
});

/** The instant, shifted so that its UTC fields read as the zone's clock. */
const wallClock = (ms, timeZone) =>
  ms - zoneNamed(timeZone).utcOffset(ms) * MINUTE_MS;

export const formatInstant = (ms, timeZone, pattern) =>
  moment.utc(wallClock(ms, timeZone)).format(pattern);

export const formatDay = (day, pattern) => moment.utc(day).format(pattern);

export const isDay = text => moment.utc(text, DAY_PATTERN, true).isValid();

const dayNumbered = memoize(daysSince1970 =>
  new Date(daysSince1970 * DAY_MS).toISOString().slice(0, 10),
);

function sinceFirstDayStart(clock, dayStart) {
  const [hours, minutes] = dayStart.split(':').map(Number);
  return clock - (hours * 60 + minutes) * MINUTE_MS;
}

/**
 * The business day of an instant, and the hour (0-23) on the outlet's clock.
 * Every change to a bill calls this, so it builds no moment object.
 */
export function businessTime(ms, timeZone, dayStart) {
  const clock = wallClock(ms, timeZone);
  return {
    day: dayNumbered(Math.floor(sinceFirstDayStart(clock, dayStart) / DAY_MS)),
    hour: new Date(clock).getUTCHours(),
  };
}

/** When the business day of an instant ends, unless the clocks change before then. */
export const businessDayEnd = (ms, timeZone, dayStart) =>
  ms +
  DAY_MS -
  (sinceFirstDayStart(wallClock(ms, timeZone), dayStart) % DAY_MS);

export const addDays = (day, count) =>
  moment.utc(day).add(count, 'days').format(DAY_PATTERN);

/** Positive when `to` is the later day. */
export const daysBetween = (from, to) =>
  moment.utc(to).diff(moment.utc(from), 'days');

/** Whole minutes. Never negative, as two devices' clocks can differ. */
export const minutesBetween = (fromMs, toMs) =>
  Math.max(0, Math.floor((toMs - fromMs) / MINUTE_MS));

const startOf = (day, unit) =>
  moment.utc(day).startOf(unit).format(DAY_PATTERN);

const daysEndingOn = (to, count) => ({from: addDays(to, 1 - count), to});

const monthUpTo = to => ({from: startOf(to, 'month'), to});

function weekUpTo(to, weekStart) {
  const daysIntoWeek = (moment.utc(to).day() - WEEKDAYS[weekStart] + 7) % 7;
  return daysEndingOn(to, daysIntoWeek + 1);
}

const dayBefore = range => addDays(range.from, -1);

const RANGES = {
  today: today => daysEndingOn(today, 1),
  yesterday: today => daysEndingOn(addDays(today, -1), 1),
  'this week': weekUpTo,
  'last week': (today, weekStart) =>
    daysEndingOn(dayBefore(weekUpTo(today, weekStart)), 7),
  'last 7 days': today => daysEndingOn(today, 7),
  'this month': monthUpTo,
  'last month': today => monthUpTo(dayBefore(monthUpTo(today))),
  'last 30 days': today => daysEndingOn(today, 30),
  'this year': today => ({from: startOf(today, 'year'), to: today}),
};

/** `{from, to}`, both included. A period that is still running ends today. */
export const dayRange = (preset, today, weekStart) =>
  RANGES[preset](today, weekStart);
