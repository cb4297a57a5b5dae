import {DAY_MS} from '../calendar.js';
import {countersAfter, FIRST_COUNTERS, nextNumbers} from './numbering.js';

const startOf = day => Date.parse(`${day}T00:00Z`);

/** The call number of a takeaway on each of these dates in turn. */
function callsOn(...days) {
  let counters = FIRST_COUNTERS;
  return days.map(day => {
    const at = startOf(day);
    const {callNumber} = nextNumbers('A', counters, day, at);
    counters = countersAfter({at, callNumber}, counters, day, at + DAY_MS);
    return callNumber;
  });
}

const [MON, TUE, WED] = ['2027-03-08', '2027-03-09', '2027-03-10'];

test('a date that turns back into yesterday repeats no number of either day', () => {
  expect(callsOn(MON, MON, MON, TUE, MON, MON, TUE, WED).join(' ')).toBe(
    'A1 A2 A3 A1 A4 A5 A6 A1',
  );
});

test('the day goes on where it was once a clock that ran far ahead is put right', () => {
  expect(callsOn(MON, MON, '2030-01-01', MON, MON, TUE).join(' ')).toBe(
    'A1 A2 A1 A3 A4 A1',
  );
});
