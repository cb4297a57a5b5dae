import {call, getContext, select} from 'redux-saga/effects';
import {backupText} from 'localization/backups';
import {request} from 'store/session/request';
import {selectServerUrl} from 'store/session/selectors';
import {toastSuccess} from 'store/toasts/sagas';

export function* loadBackups() {
  return yield call(request, {url: '/backups'});
}

export function* downloadOwnData(password) {
  const result = yield call(request, {
    method: 'post',
    url: '/backups/link',
    data: {password},
  });
  if (result.ok) {
    const share = yield getContext('share');
    yield call(
      share.download,
      (yield select(selectServerUrl)) + result.data.path,
    );
    yield call(toastSuccess, backupText.started);
  }
  return result;
}
