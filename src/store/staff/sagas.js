import {call, getContext, put, select} from 'redux-saga/effects';
import {lockTimeLeft, UNLOCKED} from 'domain/staff/lockout';
import {pinMatches} from 'domain/staff/pin';
import {staffText} from 'localization/staff';
import {perform, QUIET} from 'store/changes/sagas';
import {checkClock} from 'store/clock/sagas';
import {now} from 'store/context';
import {requireManager} from 'store/prompts/sagas';
import {saveRecords} from 'store/records/sagas';
import {selectRecord, selectSetting} from 'store/records/selectors';
import {request} from 'store/session/request';
import {signOut} from 'store/session/sagas';
import {staffEntered} from 'store/session/slice';
import {selectOnline} from 'store/sync/selectors';
import {
  selectUncountedStaffId,
  wrongPinCounted,
  wrongPinEntered,
} from './slice';

const LOCKED = {ok: false, isLocked: true};

/** Stores the wrong PIN that is still uncounted, if any. Returns why it could not. */
function* countWrongPin() {
  const staffId = yield select(selectUncountedStaffId);
  if (!staffId) {
    return undefined;
  }
  const {ok, refusal} = yield call(
    perform,
    'staff.pinFailed',
    {staffId},
    QUIET,
  );
  if (ok) {
    yield put(wrongPinCounted());
  }
  return refusal?.message;
}

function* refuseWrongPin(staffId) {
  yield put(wrongPinEntered(staffId));
  const storeFault = yield call(countWrongPin);
  if (storeFault) {
    return {ok: false, message: storeFault};
  }
  const {failedAttempts} = yield select(selectRecord, 'staff', staffId);
  const allowed = yield select(selectSetting, 'staff.wrongPins');
  return failedAttempts > 0
    ? {ok: false, message: staffText.wrongPin(allowed - failedAttempts)}
    : LOCKED;
}

// Setting the clock ahead looks like sleep, so the server is asked before that ends a lock.
function* isLocked(staff) {
  const earliest = (yield getContext('timekeeper')).earliestNow();
  if (lockTimeLeft(staff, earliest) > 0 && (yield select(selectOnline))) {
    yield call(checkClock);
  }
  return lockTimeLeft(staff, yield call(now)) > 0;
}

/**
 * The only place that checks a PIN: `{ok}`, with `isLocked` or a `message` if not.
 * No PIN is looked at until the last wrong one has been counted, so a failing
 * store gives no free guesses.
 */
export function* tryPin(staffId, pin) {
  const storeFault = yield call(countWrongPin);
  if (storeFault) {
    return {ok: false, message: storeFault};
  }
  const staff = yield select(selectRecord, 'staff', staffId);
  if (yield call(isLocked, staff)) {
    return LOCKED;
  }
  if (!pinMatches(pin, staff.pinHash)) {
    return yield call(refuseWrongPin, staffId);
  }
  if (staff.failedAttempts > 0) {
    yield call(perform, 'staff.pinPassed', {staffId}, QUIET);
  }
  return {ok: true};
}

/** The way back in for a manager who forgot their PIN: the owner's password sets a new one. */
export function* replaceForgottenPin({staffId, password, pin}) {
  const proof = yield call(request, {
    method: 'post',
    url: '/auth/verify',
    data: {password},
  });
  if (!proof.ok) {
    return proof;
  }
  const saved = yield call(saveRecords, 'staff', [
    {id: staffId, pin, ...UNLOCKED},
  ]);
  if (saved.ok) {
    yield put(staffEntered(staffId));
  }
  return saved;
}

/** Only the owner can sign a device in again, so a cashier may not sign it out. */
export function* signOutWithApproval() {
  if (yield call(requireManager, staffText.signOut)) {
    yield call(signOut);
  }
}
