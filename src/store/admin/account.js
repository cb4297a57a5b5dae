import {call} from 'redux-saga/effects';
import {manageText} from 'localization/manage';
import {request} from 'store/session/request';
import {toastSuccess} from 'store/toasts/sagas';

export function* loadDevices() {
  return yield call(request, {url: '/devices'});
}

export function* signDeviceOut(deviceId, password) {
  const url = `/devices/${encodeURIComponent(deviceId)}/sign-out`;
  return yield call(request, {method: 'post', url, data: {password}});
}

export function* changePassword({password, newPassword}) {
  const data = {password, newPassword};
  const result = yield call(request, {
    method: 'post',
    url: '/auth/password',
    data,
  });
  if (result.ok) {
    yield call(toastSuccess, manageText.password.changed);
  }
  return result;
}
