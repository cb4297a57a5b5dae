import {call, delay, getContext, put, select} from 'redux-saga/effects';
import {MINUTE_MS} from 'domain/calendar';
import {JUMP_MS} from 'domain/clocks';
import {reportFault} from 'store/context';
import {outletStore} from 'store/local/sagas';
import {request} from 'store/session/request';
import {selectOnline} from 'store/sync/selectors';
import {clockRow} from './rows';
import {clockCompared, selectClockDispute} from './slice';

const MOST_TRIES = 3;

// Selling goes on without it, and the next change stores it too.
function* storeClock() {
  const {rows} = yield call(outletStore);
  try {
    yield call(rows.write, [yield call(clockRow)]);
  } catch (error) {
    yield call(reportFault, error, 'storage');
  }
}

const isExpected = (timekeeper, serverNow) =>
  Math.abs(timekeeper.reading().expected - serverNow) <= JUMP_MS;

/** Sets the device's time by the server. False if there was no answer to go by. */
export function* compareClocks() {
  const timekeeper = yield getContext('timekeeper');
  for (let tries = 0; tries < MOST_TRIES; tries += 1) {
    const reading = timekeeper.reading();
    const {gapCount} = timekeeper;
    const {ok, status, data} = yield call(request, {
      method: 'post',
      url: '/clock',
      data: reading,
    });
    if (!ok) {
      // A server that cannot compare clocks must still get the sales.
      return status === 400 || status === 404;
    }
    const wasExpected = isExpected(timekeeper, data.serverNow);
    // An answer that waited while the device slept tells an old time.
    if (gapCount === timekeeper.gapCount) {
      timekeeper.expectServerAt(data.serverNow);
      if (wasExpected) {
        timekeeper.confirm(data.now);
        timekeeper.expectServerAt(data.serverNow);
        const {offset} = timekeeper.state;
        yield put(clockCompared({offset, dispute: data.dispute}));
        yield call(storeClock);
        return true;
      }
    }
  }
  return false;
}

/** Compares clocks if the time is in doubt, or an answer's `serverNow` is a surprise. */
export function* checkClock(serverNow) {
  const timekeeper = yield getContext('timekeeper');
  const isSettled =
    !timekeeper.isInDoubt &&
    (serverNow === undefined || isExpected(timekeeper, serverNow));
  return isSettled || (yield call(compareClocks));
}

/** What a batch says of its dates. */
export function* clockOfBatch() {
  const timekeeper = yield getContext('timekeeper');
  const {errors} = timekeeper.state;
  return {now: timekeeper.now(), ...(errors.length > 0 && {errors})};
}

/** A time that has surely come, for what cannot be undone. Null if there is none yet. */
export function* provenTime() {
  if (yield select(selectOnline)) {
    yield call(checkClock);
  }
  const timekeeper = yield getContext('timekeeper');
  const dispute = yield select(selectClockDispute);
  const doubtMs = dispute?.isOverruled === false ? dispute.aheadMs : 0;
  const {heardAt} = timekeeper.state;
  return heardAt && heardAt - Math.max(doubtMs, 0);
}

/** Keeps the last known time fresh on disk, and this device's say in the server's count. */
export function* keepTime() {
  while (true) {
    yield delay(MINUTE_MS);
    if (!(yield select(selectOnline)) || !(yield call(compareClocks))) {
      yield call(storeClock);
    }
  }
}
