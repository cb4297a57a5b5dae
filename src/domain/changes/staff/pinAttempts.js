import * as v from 'valibot';
import {changeText} from '../../../localization/changes.js';
import {Id, Instant, LIMITS, textUpTo} from '../../limits.js';
import {lockAfterWrongPin, withWrongPin} from '../../staff/lockout.js';

// Not the device's copy, since writing that back would undo a PIN or role that was set meanwhile.
const currentStaff = (tx, id) =>
  tx.staffMember(id) ?? tx.refuse('unknownStaff', changeText.unknownStaff);

export const pinFailed = {
  schema: v.object({
    staffId: Id,
    pinHash: v.nullish(textUpTo(LIMITS.noteLength)),
    lockedUntil: v.nullish(Instant),
  }),
  needsNoStaff: true,
  apply(tx, {staffId}) {
    const staff = currentStaff(tx, staffId);
    const pinHash = staff.pinHash ?? null;
    // Guesses at a forgotten PIN may arrive after the new one, and must not lock that.
    if (tx.decide('pinHash', () => pinHash) !== pinHash) {
      return;
    }
    const lockByCount = lockAfterWrongPin(staff, {
      at: tx.at,
      wrongPins: tx.setting('staff.wrongPins'),
      lockMinutes: tx.setting('staff.lockMinutes'),
    });
    // A lock that a device has shown stands, whatever the count is elsewhere.
    const lockShown = tx.decide('lockedUntil', () => lockByCount);
    tx.put('staff', withWrongPin(staff, lockShown ?? lockByCount));
  },
};

export const pinPassed = {
  schema: v.object({staffId: Id}),
  needsNoStaff: true,
  apply(tx, {staffId}) {
    tx.put('staff', {...currentStaff(tx, staffId), failedAttempts: 0});
  },
};
