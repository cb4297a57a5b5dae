import {call, delay, put, race, select, take} from 'redux-saga/effects';
import {checkClock, clockOfBatch} from 'store/clock/sagas';
import {now} from 'store/context';
import {selectRecord} from 'store/records/selectors';
import {selectDevice} from 'store/session/selectors';
import {BATCH_CHANGES, firstBatch} from './batch';
import {untilDone} from './retry';
import {selectWaitingCount} from './selectors';
import {batchAnswered, changeStored} from './slice';
import {takeRecords} from './takeRecords';
import {requestAfter} from './trail';

// Keeps the screen responsive while a long queue drains.
const BREATH_MS = 25;
const TAPPING_PAUSE_MS = 1000;
const LONG_WAIT_MS = 60_000;

/** Returns the answer if it has results. */
export function* postChanges(data, mark) {
  const config = {method: 'post', url: '/sync', data};
  const answer = yield call(requestAfter, mark, config);
  const isAnswered = ![0, 401, 412].includes(answer.status);
  if (isAnswered && !answer.data.results) {
    throw new Error(`The server answered a sync with ${answer.status}`);
  }
  return isAnswered ? answer : undefined;
}

/** How many bills have waited over a minute to be sent, for the owner's list of devices. */
function* backlogSince(since) {
  const bills = yield select(selectWaitingCount);
  const {id} = yield select(selectDevice);
  const {backlog} = (yield select(selectRecord, 'device', id)) ?? {};
  const hasWaited = bills > 0 && (yield call(now)) - since > LONG_WAIT_MS;
  return hasWaited || backlog?.isSent === false ? {bills, since} : undefined;
}

function* pushBatch(store) {
  const unanswered = store.unanswered(BATCH_CHANGES + 1);
  const changes = firstBatch(unanswered);
  if (changes.length === 0) {
    return true;
  }
  if (!(yield call(checkClock))) {
    return false;
  }
  const clock = yield call(clockOfBatch);
  yield call([store.queue, store.queue.copyCounters]);
  const batch = {
    changes,
    more: unanswered.length > changes.length,
    epoch: store.synced.epoch,
    clock,
    backlog: yield call(backlogSince, changes[0].at),
  };
  const answer = yield call(postChanges, batch, store.synced.trail.mark);
  const news = {records: answer?.data.records, answered: changes};
  return answer && (yield call(takeRecords, store, news, answer.piece));
}

/** Sends the queue in order, a batch at a time, so that the server never sees a gap. */
export function* pushChanges(store) {
  let newest = store.queue.made.number;
  while (true) {
    const waiting = store.unanswered(BATCH_CHANGES + 1).length;
    const isInUse = newest !== store.queue.made.number;
    newest = store.queue.made.number;
    if (waiting === 0) {
      yield take(changeStored);
    } else if (waiting > BATCH_CHANGES && isInUse) {
      // While staff are tapping, send right after a tap: that is furthest from the next one.
      yield race([take(changeStored), delay(TAPPING_PAUSE_MS)]);
    }
    yield delay(waiting === 0 ? 0 : BREATH_MS);
    yield call(untilDone, pushBatch, store);
    yield put(batchAnswered());
  }
}

/**
 * Records from the server may already hold a batch whose answer is still missing. Laying that
 * batch over them again would count it twice, so they wait for its answer.
 */
export function* awaitBatchInDoubt(store) {
  const last = store.unanswered(BATCH_CHANGES).at(-1);
  while (last && store.synced.answeredThrough < last.number) {
    yield take(batchAnswered);
  }
}
