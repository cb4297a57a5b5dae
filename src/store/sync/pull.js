import {call, put, race, take} from 'redux-saga/effects';
import {TIMEOUT_MS} from 'http/client';
import {checkClock} from 'store/clock/sagas';
import {awaitBatchInDoubt} from './push';
import {untilDone} from './retry';
import {networkChanged, restoreNoticed, wentOffline} from './slice';
import {takeRecords} from './takeRecords';
import {requestAfter, storeWithTrail} from './trail';

const SERVER_WAIT_MS = 7000;

/** The menu and the open bills, with no history: enough to start selling. */
export function* downloadSnapshot(store) {
  const askedWith = new Set(store.replica.confirmed.values());
  const answer = yield call(requestAfter, store.synced.trail.mark, {
    url: '/snapshot',
    timeout: 8 * TIMEOUT_MS,
  });
  if (answer.ok) {
    const {records, cursor, epoch, now} = answer.data;
    if (epoch !== (store.synced.epoch ?? epoch)) {
      yield put(restoreNoticed());
      return {...answer, ok: false};
    }
    if (!(yield call(checkClock, now))) {
      return {...answer, ok: false};
    }
    yield call(awaitBatchInDoubt, store);
    const news = {records, askedWith, cursor, epoch};
    const write = piece => store.replace(news, piece);
    const ok = yield call(storeWithTrail, store, answer.piece, write);
    return {...answer, ok};
  }
  return answer;
}

function* takeSnapshot(store) {
  return (yield call(downloadSnapshot, store)).ok;
}

function* takePage(store, {records, cursor, epoch, now, withheld}, piece) {
  if (epoch !== store.synced.epoch) {
    yield put(restoreNoticed());
    return;
  }
  // A paired device is not told of bills that were settled long ago, and may hold one as open.
  if (withheld) {
    yield call(untilDone, takeSnapshot, store);
    return;
  }
  yield call(checkClock, now);
  const isTrailNew = () =>
    piece.more || ![piece.asked, store.synced.trail.mark].includes(piece.mark);
  if (cursor === store.synced.cursor && !isTrailNew()) {
    return;
  }
  yield call(awaitBatchInDoubt, store);
  if (isTrailNew() || records.some(record => store.isNewer(record))) {
    yield call(takeRecords, store, {records, cursor}, piece);
  } else {
    yield call([store, store.skipTo], cursor);
  }
}

// The first call does not wait, so that it shows at once whether the server is there.
function* follow(store) {
  for (let isFirst = true; ; isFirst = false) {
    const {mark} = store.synced.trail;
    const {ok, data, piece} = yield call(requestAfter, mark, {
      url: '/sync',
      params: {since: store.synced.cursor, ...(isFirst && {wait: 0})},
      timeout: TIMEOUT_MS + (isFirst ? 0 : SERVER_WAIT_MS),
    });
    if (!ok) {
      return !isFirst;
    }
    yield call(takePage, store, data, piece);
  }
}

function* followUntilInterrupted(store) {
  const {hadAnswers} = yield race({
    hadAnswers: call(follow, store),
    interrupted: take([networkChanged, wentOffline]),
  });
  return hadAnswers;
}

export function* pullRecords(store) {
  while (true) {
    yield call(untilDone, followUntilInterrupted, store);
  }
}
