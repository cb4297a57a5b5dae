import {DAY_MS, MINUTE_MS} from './calendar.js';

/** Two clocks that are closer than this agree, and a date that is wrong by less is left alone. */
export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** A clock that moves by more than this beyond the time that passed has jumped. */
export const JUMP_MS = MINUTE_MS;

// A café may close for the winter. A longer gap is a wrong year.
const LONGEST_GAP_MS = 180 * DAY_MS;

export const agree = (a, b) => Math.abs(a - b) <= CLOCK_TOLERANCE_MS;

/** Whether a clock can rightly show `time`, when it is known to be at least `earliest`. */
export const canFollow = (time, earliest) =>
  time >= earliest - JUMP_MS && time <= earliest + LONGEST_GAP_MS;
