import difference from 'lodash/difference';
import {all, call, fork, join, put, select} from 'redux-saga/effects';
import {makeChange} from 'domain/engine/apply';
import {HANDLERS} from 'domain/engine/registry';
import {countersAfter, nextNumbers} from 'domain/orders/numbering';
import {watchingBills} from 'domain/sync/missingBills';
import {overlaid} from 'domain/sync/overlay';
import {billsText} from 'localization/bills';
import {syncText} from 'localization/sync';
import {clockRow} from 'store/clock/rows';
import {newId, present, reportFault} from 'store/context';
import {outletStore} from 'store/local/sagas';
import {jobRows, jobsOfEvents} from 'store/printing/queue';
import {jobsQueued} from 'store/printing/slice';
import {recallBill} from 'store/records/sagas';
import {selectOrder} from 'store/records/selectors';
import {selectDevice, selectStaff} from 'store/session/selectors';
import {selectOnline} from 'store/sync/selectors';
import {changeStored} from 'store/sync/slice';
import {toastError} from 'store/toasts/sagas';
import {answered} from './questions';

function* explained(refusal) {
  const mayBeOnServer =
    refusal.code === 'billMissing' && !(yield select(selectOnline));
  return mayBeOnServer ? {...refusal, message: billsText.notHere} : refusal;
}

/**
 * The outcome of each attempt, on top of those before it; or the first `refusal` and its `step`;
 * or the `missingId` of a past bill to load first, unless it is among the `recalledIds`.
 */
function* makeAll(store, attempts, recalledIds) {
  const device = yield select(selectDevice);
  const {at, day, dayEnd} = yield call(present);
  let {number, counters} = store.made;
  let source = store.replica;
  const made = [];
  for (const {confirmed, ...attempt} of attempts) {
    const draft = {
      id: yield call(newId),
      ...attempt,
      at,
      staffId: (yield select(selectStaff))?.id,
      deviceId: device.id,
      number: number + 1,
      cursor: store.synced.cursor,
    };
    const numbers = nextNumbers(device.letter, counters, day, at);
    const watched = watchingBills(source);
    const outcome = makeChange(watched.source, draft, {numbers, confirmed});
    const [missingId] = difference(
      watched.missingIds(outcome.refusal),
      recalledIds,
    );
    if (missingId) {
      return {missingId};
    }
    if (outcome.refusal) {
      return {
        refusal: yield call(explained, outcome.refusal),
        step: made.length,
      };
    }
    if (outcome.writes.length > 0) {
      number += 1;
      counters = countersAfter(outcome.change, counters, day, dayEnd);
      source = overlaid(source, outcome);
    }
    made.push({
      outcome,
      counters,
      jobs: yield call(jobsOfEvents, outcome.events),
    });
  }
  return {made};
}

// Nothing waits between reading the counters and using them, so no number is given twice.
function* makeAndStore(attempts, recalledIds) {
  const store = yield call(outletStore);
  const {made, ...refused} = yield call(makeAll, store, attempts, recalledIds);
  if (!made) {
    return refused;
  }
  const toStore = made.filter(({outcome}) => outcome.writes.length > 0);
  const timeRow = yield call(clockRow);
  try {
    yield all(
      toStore.map(({outcome, counters, jobs}, index) =>
        call([store, store.add], outcome, {
          counters,
          storeFirst: HANDLERS.get(outcome.change.type).storeFirst,
          extraRows: [...jobRows(jobs), timeRow],
          waitsForNext: index < toStore.length - 1,
        }),
      ),
    );
  } catch (error) {
    yield call(reportFault, error, 'storage');
    return {refusal: {code: 'notStored', message: syncText.notStored}};
  }
  for (const {outcome, jobs} of toStore) {
    if (jobs.length > 0) {
      yield put(jobsQueued(jobs));
    }
    yield put(changeStored({change: outcome.change, events: outcome.events}));
  }
  return made.at(-1).outcome;
}

/** For a caller of `perform` that shows a refusal itself, in place of the toast. */
export const QUIET = {quiet: true};

/**
 * As `perform`, for an action of several `[type, payload]` steps: all are made and stored, or
 * none. It returns the last one's result, or the `step` that was refused.
 */
export function* performTogether(steps, {quiet = false} = {}) {
  const attempts = steps.map(([type, payload]) => ({
    type,
    payload,
    confirmed: [],
  }));
  const recalledIds = [];
  while (attempts.every(Boolean)) {
    const {missingId, refusal, step, change, events} = yield call(
      makeAndStore,
      attempts,
      recalledIds,
    );
    if (missingId) {
      recalledIds.push(missingId);
      yield call(recallBill, missingId);
      continue;
    }
    if (!refusal) {
      const {replica} = yield call(outletStore);
      const order = replica.get('order', attempts.at(-1).payload.orderId);
      return {ok: true, change, order, events};
    }
    if (!refusal.question) {
      if (!quiet) {
        yield call(toastError, refusal.message);
      }
      return {ok: false, refusal, step};
    }
    attempts[step] = yield call(answered, attempts[step], refusal.question);
  }
  return {ok: false};
}

/**
 * Makes a change, asking whatever its rule asks for. Returns, once it is stored,
 * `{ok: true, change, order, events}`; or `{ok: false}`, with the `refusal` unless staff backed out.
 */
export function* perform(type, payload, options) {
  return yield* performTogether([[type, payload]], options);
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
