import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {
  addDays,
  businessTime,
  dayRange,
  daysBetween,
  formatInstant,
  isDay,
  minutesBetween,
} from './calendar.js';
import {ZONES_VERSION} from './timeZoneData.js';

describe('businessTime', () => {
  test.each([
    ['2027-03-10T03:59:59Z', 'UTC', '04:00', '2027-03-09', 3],
    ['2027-03-10T04:00:00Z', 'UTC', '04:00', '2027-03-10', 4],
    ['2027-01-01T00:00:00Z', 'UTC', '00:00', '2027-01-01', 0],
    ['2027-03-09T22:45:00Z', 'Asia/Kathmandu', '04:30', '2027-03-10', 4],
    ['2027-03-09T22:29:00Z', 'Asia/Calcutta', '04:00', '2027-03-09', 3],
    // The nights on which the clocks go forward, and back.
    ['2027-03-14T07:59:00Z', 'America/New_York', '04:00', '2027-03-13', 3],
    ['2027-03-14T08:00:00Z', 'America/New_York', '04:00', '2027-03-14', 4],
    ['2027-11-07T08:59:00Z', 'America/New_York', '04:00', '2027-11-06', 3],
    ['2027-11-07T09:00:00Z', 'America/New_York', '04:00', '2027-11-07', 4],
  ])('%s in %s, from %s', (instant, zone, dayStart, day, hour) => {
    expect(businessTime(Date.parse(instant), zone, dayStart)).toEqual({
      day,
      hour,
    });
  });
});

describe('time zones', () => {
  test.each(['Europe/London', 'America/Chicago', 'Australia/Sydney'])(
    '%s agrees with the platform until 2080',
    timeZone => {
      const platform = new Intl.DateTimeFormat('en-GB', {
        timeZone,
        timeStyle: 'short',
      });
      const instants = fc.integer({
        min: Date.UTC(2021, 0),
        max: Date.UTC(2080, 0),
      });
      fc.assert(
        fc.property(instants, ms => {
          expect(formatInstant(ms, timeZone, 'HH:mm')).toBe(
            platform.format(ms),
          );
        }),
      );
    },
  );

  test('are as new as the library (run scripts/generateTimeZones.js)', () => {
    const packed = 'node_modules/moment-timezone/data/packed/latest.json';
    expect(ZONES_VERSION).toBe(
      JSON.parse(readFileSync(packed, 'utf8')).version,
    );
  });
});

test.each([
  ['today', 'monday', '2028-03-01', '2028-03-01'],
  ['yesterday', 'monday', '2028-02-29', '2028-02-29'],
  ['this week', 'monday', '2028-02-28', '2028-03-01'],
  ['this week', 'saturday', '2028-02-26', '2028-03-01'],
  ['last week', 'sunday', '2028-02-20', '2028-02-26'],
  ['last 7 days', 'monday', '2028-02-24', '2028-03-01'],
  ['this month', 'monday', '2028-03-01', '2028-03-01'],
  ['last month', 'monday', '2028-02-01', '2028-02-29'],
  ['last 30 days', 'monday', '2028-02-01', '2028-03-01'],
  ['this year', 'monday', '2028-01-01', '2028-03-01'],
])('on Wednesday 1 March 2028, %s from %s', (preset, weekStart, from, to) => {
  expect(dayRange(preset, '2028-03-01', weekStart)).toEqual({from, to});
});

test('counts days across a year’s end', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
  expect(daysBetween('2027-12-30', '2028-01-02')).toBe(3);
  expect(daysBetween('2028-01-02', '2027-12-30')).toBe(-3);
});

test('knows a day that does not exist', () => {
  expect(['2028-02-29', '2027-02-29', '1/2/2027'].map(isDay)).toEqual([
    true,
    false,
    false,
  ]);
});

test('minutes are whole, and never negative', () => {
  expect(minutesBetween(0, 119_999)).toBe(1);
  expect(minutesBetween(5000, 0)).toBe(0);
});
