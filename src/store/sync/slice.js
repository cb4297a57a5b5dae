import {createAction} from '@reduxjs/toolkit';
import {outletOpened, recordsShown} from 'store/records/slice';

export const wentOnline = createAction('sync/wentOnline');
export const wentOffline = createAction('sync/wentOffline');
export const networkChanged = createAction('sync/networkChanged');
export const changeStored = createAction('sync/changeStored');
export const batchAnswered = createAction('sync/batchAnswered');
export const restoreNoticed = createAction('sync/restoreNoticed');

function withWaiting(state, records) {
  const flipped = records.filter(
    ({kind, id, isWaiting}) =>
      kind === 'order' && isWaiting !== state.waitingIds.has(id),
  );
  if (flipped.length === 0) {
    return state;
  }
  const waitingIds = new Set(state.waitingIds);
  flipped.forEach(({id, isWaiting}) =>
    isWaiting ? waitingIds.add(id) : waitingIds.delete(id),
  );
  return {...state, waitingIds};
}

export function syncReducer(
  state = {isOnline: true, waitingIds: new Set()},
  action,
) {
  switch (action.type) {
    case wentOnline.type:
    case wentOffline.type:
      return {...state, isOnline: wentOnline.match(action)};
    case outletOpened.type:
      return {...state, waitingIds: new Set()};
    case recordsShown.type:
      return withWaiting(state, action.payload);
    default:
      return state;
  }
}
