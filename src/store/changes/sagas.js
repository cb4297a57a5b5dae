import {call, fork, join, put, select} from 'redux-saga/effects';
import {makeChange} from 'domain/changes/apply';
import {HANDLERS} from 'domain/changes/registry';
import {countersAfter, nextNumbers} from 'domain/numbering';
import {syncText} from 'localization/sync';
import {newId, now, reportFault, today} from 'store/context';
import {outletStore} from 'store/local/sagas';
import {jobRows, jobsOfEvents} from 'store/printing/queue';
import {jobsQueued} from 'store/printing/slice';
import {selectOrder} from 'store/records/selectors';
import {selectDevice, selectStaff} from 'store/session/selectors';
import {changeStored} from 'store/sync/slice';
import {toastError} from 'store/toasts/sagas';
import {answered} from './questions';

// Nothing waits between reading the counters and using them, so no number is given twice.
function* makeAndStore({confirmed, ...attempt}) {
  const store = yield call(outletStore);
  const device = yield select(selectDevice);
  const day = yield call(today);
  const {number, counters} = store.queue.made;
  const draft = {
    id: yield call(newId),
    ...attempt,
    at: yield call(now),
    staffId: (yield select(selectStaff))?.id,
    deviceId: device.id,
    number: number + 1,
    cursor: store.synced.cursor,
  };
  const numbers = nextNumbers(device.letter, counters, day);
  const outcome = makeChange(store.replica, draft, {numbers, confirmed});
  const {change, events, refusal, writes} = outcome;
  if (refusal || writes.length === 0) {
    return outcome;
  }
  const jobs = yield call(jobsOfEvents, events);
  try {
    yield call([store, store.add], outcome, {
      counters: countersAfter(change, counters, day),
      storeFirst: HANDLERS.get(change.type).storeFirst,
      extraRows: jobRows(jobs),
    });
  } catch (error) {
    yield call(reportFault, error, 'storage');
    return {refusal: {code: 'notStored', message: syncText.notStored}};
  }
  if (jobs.length > 0) {
    yield put(jobsQueued(jobs));
  }
  yield put(changeStored({change, events}));
  return outcome;
}

/** For a caller of `perform` that shows a refusal itself, in place of the toast. */
export const QUIET = {quiet: true};

/**
 * Makes a change, asking whatever its rule asks for. Returns, once it is stored,
 * `{ok: true, change, order, events}`; or `{ok: false}`, with the `refusal` unless staff backed out.
 */
export function* perform(type, payload, {quiet = false} = {}) {
  let attempt = {type, payload, confirmed: []};
  while (attempt) {
    const {refusal, change, events} = yield call(makeAndStore, attempt);
    if (!refusal) {
      const {replica} = yield call(outletStore);
      const order = replica.get('order', payload.orderId);
      return {ok: true, change, order, events};
    }
    if (!refusal.question) {
      if (!quiet) {
        yield call(toastError, refusal.message);
      }
      return {ok: false, refusal};
    }
    attempt = yield call(answered, attempt, refusal.question);
  }
  return {ok: false};
}

/**
 * As `perform`, but returns whether it was made as soon as it shows on its order, while it is
 * still being stored. Use it with `yield*`, as a `call` would wait for the storing too.
 */
export function* performUntilShown(type, payload) {
  const before = yield select(selectOrder, payload.orderId);
  const performing = yield fork(perform, type, payload);
  const isShown = before !== (yield select(selectOrder, payload.orderId));
  return isShown || (yield join(performing)).ok;
}
