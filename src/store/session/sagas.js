import {
  all,
  call,
  fork,
  getContext,
  put,
  select,
  takeLeading,
} from 'redux-saga/effects';
import {pairingText} from 'localization/pairing';
import {syncText} from 'localization/sync';
import {reportFault} from 'store/context';
import {deviceKey, openDevice, saveDevice} from 'store/local/deviceRows';
import {openOutletStore} from 'store/local/sagas';
import {selectDeviceSettings} from 'store/records/selectors';
import {downloadSnapshot} from 'store/sync/pull';
import {toast, toastSuccess} from 'store/toasts/sagas';
import {request, tokenRejected} from './request';
import {selectAccount, selectDevice} from './selectors';
import {deviceKnown, phaseReached} from './slice';

const SIGN_UP = '/auth/sign-up';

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

function* enter({token, outletId, device: {id, letter}, isPaired}, serverUrl) {
  const secrets = yield getContext('secrets');
  const account = {outletId, serverUrl, letter, isPaired};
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

function* introduction() {
  const hardware = yield getContext('device');
  const name =
    (yield select(selectDeviceSettings))['device.name'] ??
    (yield call([hardware, hardware.name]));
  const key = yield call(
    deviceKey,
    yield getContext('storage'),
    yield getContext('ids'),
  );
  return {...(yield select(selectDevice)), name, key};
}

/** Asks a server to let this device in, and stores the session that it gives. */
function* knock(baseURL, url, proof) {
  try {
    const {letter, ...device} = yield call(introduction);
    const answer = yield call(request, {
      method: 'post',
      baseURL,
      url,
      data: {...proof, device: url === SIGN_UP ? device : {...device, letter}},
    });
    const {ok, status, message, fields} = answer.ok
      ? yield call(enter, answer.data, baseURL)
      : answer;
    return ok ? {ok} : {ok, status, message, fields};
  } catch (error) {
    yield call(reportFault, error, 'storage');
    return {ok: false, message: syncText.notStored, fields: {}};
  }
}

/** The `proof` is `{email, password}`, or a pairing `{code}`. */
export function* signIn({serverUrl, isNew, ...proof}) {
  const baseURL = serverUrl ?? (yield getContext('device')).defaultServerUrl;
  const known = 'code' in proof ? '/auth/join' : '/auth/sign-in';
  const result = yield call(knock, baseURL, isNew ? SIGN_UP : known, proof);
  yield put(phaseReached(result.ok ? 'signedIn' : 'signIn'));
  return result;
}

/** Gives a paired device the owner's token. Its sync goes on, so the outlet must be the same. */
export function* signInAsOwner({email, password}) {
  const {outletId, serverUrl} = yield select(selectAccount);
  const proof = {email, password, outletId};
  const result = yield call(knock, serverUrl, '/auth/sign-in', proof);
  if (result.ok) {
    yield call(toastSuccess, pairingText.lift.done);
  }
  return result;
}

/** Whether the server that sent the page is known to take no new outlet. */
export function* isSignUpClosed() {
  const baseURL = (yield getContext('device')).defaultServerUrl;
  const {ok, data} = yield call(request, {baseURL, url: SIGN_UP});
  return ok && !data.isOpen;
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
