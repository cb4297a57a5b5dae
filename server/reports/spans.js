import groupBy from 'lodash/groupBy.js';
import {DAY_MS} from '../../src/domain/calendar.js';

/*
 * Days are rolled up in spans of 1, 2, 4, 8… days, each starting at a multiple of its length.
 * Any range is then a few whole spans, and a late change spoils only one of each length.
 * A span is given as its active days, `[{day}]`, earliest first.
 */

const LENGTHS = [512, 256, 128, 64, 32, 16, 8, 4, 2, 1];

const numberOf = day => Date.parse(day) / DAY_MS;

const startOf = (day, length) => Math.floor(numberOf(day) / length) * length;

const groupedBy = (days, start) =>
  Object.values(groupBy(days, ({day}) => start(day)));

/** The longest spans that hold `days`, which are all the active days since `from`. */
export function spansOf(days, from) {
  const first = numberOf(from);
  const last = numberOf(days.at(-1)?.day);
  const fits = (start, length) => start >= first && start + length <= last + 1;
  return groupedBy(days, day =>
    startOf(
      day,
      LENGTHS.find(length => fits(startOf(day, length), length)),
    ),
  );
}

/** The two spans that a span of several active days consists of. */
export function halvesOf(span) {
  const length = LENGTHS.find(
    each => startOf(span[0].day, each) !== startOf(span.at(-1).day, each),
  );
  return groupedBy(span, day => startOf(day, length));
}
