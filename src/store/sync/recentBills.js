import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import {call, delay, race, select, take} from 'redux-saga/effects';
import {addDays, DAY_MS, HOUR_MS} from 'domain/calendar';
import {provenTime} from 'store/clock/sagas';
import {today} from 'store/context';
import {selectSetting} from 'store/records/selectors';
import {deviceSettingsSaved} from 'store/records/slice';
import {request} from 'store/session/request';
import {untilDone} from './retry';

// Selling comes first: past bills trickle in behind it.
const PAGE_PAUSE_MS = 1000;

/** A page lists only the bills that guests paid, and correcting one takes its whole split. */
function* fetchSplitsOf(store, records) {
  const parentIds = records.map(({data}) => data.parentOrderId);
  for (const id of uniq(compact(parentIds))) {
    const url = `/bills/${encodeURIComponent(id)}`;
    const {ok, status, data} = yield call(request, {url});
    if (ok) {
      yield call([store, store.keepOnDisk], data.records);
    } else if (status === 0) {
      return false;
    }
  }
  return true;
}

function* fetchRecentBills(store, keepDays) {
  const from = addDays(yield call(today), -keepDays);
  let before;
  do {
    const params = {from, before, limit: 100};
    const {ok, data} = yield call(request, {url: '/bills', params});
    if (!ok) {
      return false;
    }
    yield call([store, store.keepOnDisk], data.records);
    if (!(yield call(fetchSplitsOf, store, data.records))) {
      return false;
    }
    before = data.next;
    yield delay(before ? PAGE_PAUSE_MS : 0);
  } while (before);
  yield call([store, store.confirm], {needsRecentBills: false});
  return true;
}

export function* holdRecentBills(store) {
  const keepDays = yield select(selectSetting, 'device.keepDays');
  // Not by the present time: a clock that jumped ahead would make the device forget its bills.
  const oldestKept = (yield call(provenTime)) - keepDays * DAY_MS;
  yield call([store, store.tidy], oldestKept);
  return (
    !store.synced.needsRecentBills ||
    (yield call(fetchRecentBills, store, keepDays))
  );
}

/** Keeps the last few days of bills on the device, and no more. */
export function* keepRecentBills(store) {
  yield delay(PAGE_PAUSE_MS);
  while (true) {
    yield call(untilDone, holdRecentBills, store);
    yield race([delay(HOUR_MS), take(deviceSettingsSaved)]);
  }
}
