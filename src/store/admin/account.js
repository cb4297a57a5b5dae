import {call} from 'redux-saga/effects';
import {manageText} from 'localization/manage';
import {IN_DOUBT, repeatableWrite} from 'store/session/repeatableWrite';
import {request} from 'store/session/request';
import {toastSuccess} from 'store/toasts/sagas';

export function* loadDevices() {
  return yield call(request, {url: '/devices'});
}

export function* signDeviceOut(deviceId, password) {
  const url = `/devices/${encodeURIComponent(deviceId)}/sign-out`;
  return yield call(repeatableWrite, {method: 'post', url, data: {password}});
}

/** Sent twice, the old password would be wrong, so a lost answer is settled by trying the new one. */
function* outcomeOfPasswordChange(newPassword) {
  const {ok, status} = yield call(request, {
    method: 'post',
    url: '/auth/verify',
    data: {password: newPassword},
  });
  if (ok) {
    return {ok};
  }
  return status === 403
    ? {ok, message: manageText.password.notChanged}
    : {...IN_DOUBT, message: manageText.password.inDoubt};
}

export function* changePassword({password, newPassword}) {
  const answer = yield call(request, {
    method: 'post',
    url: '/auth/password',
    data: {password, newPassword},
  });
  const result = answer.status
    ? answer
    : yield call(outcomeOfPasswordChange, newPassword);
  if (result.ok) {
    yield call(toastSuccess, manageText.password.changed);
  }
  return result;
}
