import {createAction} from '@reduxjs/toolkit';
import {call, select, takeLatest} from 'redux-saga/effects';
import {selectDeviceSettings} from 'store/records/selectors';
import {request} from 'store/session/request';
import {staffEntered} from 'store/session/slice';
import {wentOnline} from 'store/sync/slice';
import {selectNameOnServer} from './selectors';

export const deviceRenamed = createAction('settings/deviceRenamed');

function* sendName(action) {
  const name = (yield select(selectDeviceSettings))['device.name'];
  const onServer = yield select(selectNameOnServer);
  if (name && (deviceRenamed.match(action) || name !== onServer)) {
    yield call(request, {method: 'put', url: '/devices/current', data: {name}});
  }
}

/** Tells the server this device's name, later if it was changed offline. */
export function* watchDeviceName() {
  yield takeLatest([deviceRenamed, wentOnline, staffEntered], sendName);
}
