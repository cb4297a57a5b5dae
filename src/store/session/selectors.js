import {createSelector} from '@reduxjs/toolkit';
import {isInUse} from 'domain/catalogue/records';
import {isActiveManager} from 'domain/catalogue/roles';
import {selectList, selectRecord} from 'store/records/selectors';

const selectSession = state => state.session;

/** Who is at the till. Someone who was removed meanwhile no longer is. */
export function selectStaff(state) {
  const staff = selectRecord(state, 'staff', selectSession(state).staffId);
  return isInUse(staff) ? staff : undefined;
}

/** The manager at the till, or the one whose PIN let a cashier into this screen. */
export function selectActingManagerId(state) {
  const {staffId, admittedManagerId} = selectSession(state);
  return [staffId, admittedManagerId].find(id =>
    isActiveManager(selectRecord(state, 'staff', id)),
  );
}

export function selectStage(state) {
  const {phase} = selectSession(state);
  if (phase !== 'signedIn') {
    return phase;
  }
  if (!selectList(state, 'staff').some(isActiveManager)) {
    return 'setup';
  }
  return selectStaff(state) ? 'selling' : 'staffPin';
}

export const selectAccount = state => selectSession(state).account;

export const selectDevice = createSelector(
  [state => selectSession(state).deviceId, selectAccount],
  (id, account) => ({id, letter: account?.letter}),
);

/** Whether this device joined with a code, and so may only sell. */
export const selectIsPaired = state => Boolean(selectAccount(state)?.isPaired);

export const selectServerUrl = state => selectAccount(state)?.serverUrl;
