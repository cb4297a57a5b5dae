import {eventChannel} from 'redux-saga';
import {
  call,
  delay,
  fork,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
  takeLatest,
} from 'redux-saga/effects';
import {keepTime} from 'store/clock/sagas';
import {outletStore} from 'store/local/sagas';
import {selectServerUrl} from 'store/session/selectors';
import {phaseReached} from 'store/session/slice';
import {watchNotices} from './notices';
import {downloadSnapshot, pullRecords} from './pull';
import {pushChanges} from './push';
import {keepRecentBills} from './recentBills';
import {giveBackWhatWasLost} from './restore';
import {untilDone} from './retry';
import {networkChanged, restoreNoticed, wentOffline, wentOnline} from './slice';

const AFTER_FIRST_PAINT_MS = 25;

// A change of network makes the sync try again at once. Only an answer from the server means online.
function* watchNetwork() {
  const network = yield getContext('network');
  const serverUrl = yield select(selectServerUrl);
  const changes = eventChannel(emit => network.watch(serverUrl, emit));
  try {
    while (true) {
      yield take(changes);
      yield put(networkChanged());
    }
  } finally {
    changes.close();
  }
}

function* refresh(store) {
  return (
    !store.synced.needsSnapshot || (yield call(downloadSnapshot, store)).ok
  );
}

function* exchange(store) {
  yield fork(pushChanges, store);
  yield call(untilDone, refresh, store);
  yield fork(keepRecentBills, store);
  yield call(pullRecords, store);
}

function* syncWhileSignedIn({payload: phase}) {
  if (phase !== 'signedIn') {
    return;
  }
  const store = yield call(outletStore);
  yield delay(AFTER_FIRST_PAINT_MS);
  yield fork(watchNetwork);
  yield fork(keepTime);
  while (true) {
    yield race([call(exchange, store), take(restoreNoticed)]);
    yield call(giveBackWhatWasLost, store);
  }
}

function* guardReload(action) {
  (yield getContext('device')).askBeforeReload(wentOffline.match(action));
}

export function* watchSync() {
  yield takeEvery([wentOnline, wentOffline], guardReload);
  yield takeLatest(phaseReached, syncWhileSignedIn);
  yield call(watchNotices);
}
