import {MINUTE_MS} from '../calendar.js';

export const UNLOCKED = {failedAttempts: 0, lockedUntil: null};

/** Milliseconds until this person may try a PIN again; 0 when they may now. */
export const lockTimeLeft = (staff, now) =>
  Math.max(0, (staff.lockedUntil ?? 0) - now);

/** When the lock that one more wrong PIN would start ends; null while tries are left. */
export const lockAfterWrongPin = (staff, {at, wrongPins, lockMinutes}) =>
  staff.failedAttempts + 1 >= wrongPins ? at + lockMinutes * MINUTE_MS : null;

/** A lock starts the count again, and never shortens one that is running. */
export const withWrongPin = (staff, lockedUntil) =>
  lockedUntil
    ? {
        ...staff,
        failedAttempts: 0,
        lockedUntil: Math.max(lockedUntil, staff.lockedUntil ?? 0),
      }
    : {...staff, failedAttempts: staff.failedAttempts + 1};
