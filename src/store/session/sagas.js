import {
  all,
  call,
  fork,
  getContext,
  put,
  select,
  takeLeading,
} from 'redux-saga/effects';
import {syncText} from 'localization/sync';
import {reportFault} from 'store/context';
import {openDevice, saveDevice} from 'store/local/deviceRows';
import {openOutletStore} from 'store/local/sagas';
import {selectDeviceSettings} from 'store/records/selectors';
import {downloadSnapshot} from 'store/sync/pull';
import {toast} from 'store/toasts/sagas';
import {request, tokenRejected} from './request';
import {selectDevice} from './selectors';
import {deviceKnown, phaseReached} from './slice';

// The token is kept with its outlet, so that a crash in mid sign-in cannot pair it with another.
function* storedToken(outletId) {
  const secrets = yield getContext('secrets');
  const secret = JSON.parse((yield call([secrets, secrets.get])) ?? 'null');
  return secret?.outletId === outletId ? secret.token : null;
}

function* resume() {
  const storage = yield getContext('storage');
  const device = yield call(openDevice, storage, yield getContext('ids'));
  yield put(deviceKnown(device));
  if (!device.account) {
    return 'signIn';
  }
  const {outletId} = device.account;
  const [store, token] = yield all([
    call(openOutletStore, outletId),
    call(storedToken, outletId),
  ]);
  (yield getContext('credentials')).token = token;
  return token && store.synced.epoch !== null ? 'signedIn' : 'signIn';
}

function* start() {
  const instance = yield getContext('instance');
  const {dispatch} = yield getContext('flows');
  const soleInstance = yield getContext('soleInstance');
  const stepAside = () => {
    instance.isSuperseded = true;
    dispatch(phaseReached('otherTab'));
  };
  try {
    const isSole = yield call([soleInstance, soleInstance.acquire], stepAside);
    const phase = isSole && (yield call(resume));
    yield put(
      phaseReached(phase && !instance.isSuperseded ? phase : 'otherTab'),
    );
  } catch (error) {
    yield call(reportFault, error, 'storage');
    yield put(phaseReached('storeFailed'));
  }
}

function* enter({token, outletId, device: {id, letter}}, serverUrl) {
  const secrets = yield getContext('secrets');
  const account = {outletId, serverUrl, letter};
  yield call([secrets, secrets.set], JSON.stringify({token, outletId}));
  yield call(saveDevice, yield getContext('storage'), {id, account});
  yield put(deviceKnown({id, account}));
  const store = yield call(openOutletStore, outletId);
  (yield getContext('credentials')).token = token;
  if (store.synced.epoch === null) {
    yield put(phaseReached('downloading'));
    return yield call(downloadSnapshot, store);
  }
  return {ok: true};
}

export function* signIn({email, password, serverUrl, isNew}) {
  const hardware = yield getContext('device');
  const baseURL = serverUrl ?? hardware.defaultServerUrl;
  const name =
    (yield select(selectDeviceSettings))['device.name'] ??
    (yield call([hardware, hardware.name]));
  const device = {...(yield select(selectDevice)), name};
  let result = yield call(request, {
    method: 'post',
    baseURL,
    url: isNew ? '/auth/sign-up' : '/auth/sign-in',
    data: {email, password, device: isNew ? {id: device.id, name} : device},
  });
  try {
    result = result.ok ? yield call(enter, result.data, baseURL) : result;
  } catch (error) {
    yield call(reportFault, error, 'storage');
    result = {ok: false, message: syncText.notStored, fields: {}};
  }
  const {ok, status, message, fields} = result;
  yield put(phaseReached(ok ? 'signedIn' : 'signIn'));
  return ok ? {ok} : {ok, status, message, fields};
}

// Waiting changes stay on the device, and go out at the next sign-in to their outlet.
function* leave() {
  const secrets = yield getContext('secrets');
  (yield getContext('credentials')).token = null;
  try {
    yield call([secrets, secrets.clear]);
  } catch (error) {
    yield call(reportFault, error, 'storage');
  }
  yield put(phaseReached('signIn'));
}

export function* signOut() {
  yield fork(request, {method: 'post', url: '/auth/sign-out', data: {}});
  yield call(leave);
}

function* leaveRejected() {
  if ((yield getContext('credentials')).token) {
    yield call(leave);
    yield call(toast, {tone: 'info', message: syncText.signedOut});
  }
}

export function* watchSession() {
  yield takeLeading(tokenRejected, leaveRejected);
  yield call(start);
}
