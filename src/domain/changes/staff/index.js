import * as v from 'valibot';
import {changeText} from '../../../localization/changes.js';
import {Id, Instant} from '../../limits.js';
import {lockAfterWrongPin, withWrongPin} from '../../staff/lockout.js';

// The current record, not the device's copy: writing that back would undo a
// new PIN or role that a manager set meanwhile.
const currentStaff = (tx, id) =>
  tx.staffMember(id) ?? tx.refuse('unknownStaff', changeText.unknownStaff);

export const staffChanges = {
  'staff.pinFailed': {
    schema: v.object({staffId: Id, lockedUntil: v.nullish(Instant)}),
    needsNoStaff: true,
    apply(tx, {staffId}) {
      const staff = currentStaff(tx, staffId);
      const lockByCount = lockAfterWrongPin(staff, {
        at: tx.at,
        wrongPins: tx.setting('staff.wrongPins'),
        lockMinutes: tx.setting('staff.lockMinutes'),
      });
      // A lock that a device has shown stands, whatever the count is elsewhere.
      const lockShown = tx.pin('lockedUntil', () => lockByCount);
      tx.put('staff', withWrongPin(staff, lockShown ?? lockByCount));
    },
  },

  'staff.pinPassed': {
    schema: v.object({staffId: Id}),
    needsNoStaff: true,
    apply(tx, {staffId}) {
      tx.put('staff', {...currentStaff(tx, staffId), failedAttempts: 0});
    },
  },
};
