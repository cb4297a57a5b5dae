import {createAction} from '@reduxjs/toolkit';
import {keyOf} from 'domain/records/kinds';
import {outletOpened, recordsShown} from 'store/records/slice';

export const wentOnline = createAction('sync/wentOnline');
export const wentOffline = createAction('sync/wentOffline');
export const networkChanged = createAction('sync/networkChanged');
export const changeStored = createAction('sync/changeStored');
export const batchAnswered = createAction('sync/batchAnswered');
export const restoreNoticed = createAction('sync/restoreNoticed');

function withWaiting(state, records) {
  const flipped = records.filter(
    record => record.isWaiting !== state.waitingKeys.has(keyOf(record)),
  );
  if (flipped.length === 0) {
    return state;
  }
  const waitingKeys = new Set(state.waitingKeys);
  flipped.forEach(record =>
    waitingKeys[record.isWaiting ? 'add' : 'delete'](keyOf(record)),
  );
  return {...state, waitingKeys};
}

export function syncReducer(
  state = {isOnline: true, waitingKeys: new Set()},
  action,
) {
  switch (action.type) {
    case wentOnline.type:
    case wentOffline.type:
      return {...state, isOnline: wentOnline.match(action)};
    case outletOpened.type:
      return {...state, waitingKeys: new Set()};
    case recordsShown.type:
      return withWaiting(state, action.payload);
    default:
      return state;
  }
}
