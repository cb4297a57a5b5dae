import {call, put, select} from 'redux-saga/effects';
import {ADMIN_ROUTES} from 'domain/catalogue/routes';
import {familyIds} from 'domain/orders/status';
import {syncText} from 'localization/sync';
import {reportFault} from 'store/context';
import {outletStore} from 'store/local/sagas';
import {repeatableWrite} from 'store/session/repeatableWrite';
import {request} from 'store/session/request';
import {selectActingManagerId, selectStaff} from 'store/session/selectors';
import {selectOnline} from 'store/sync/selectors';
import {catchUpTrail} from 'store/sync/trail';
import {toastError} from 'store/toasts/sagas';
import {selectAll, selectDeviceSettings} from './selectors';
import {deviceSettingsSaved} from './slice';

/** Every bill on this device that was touched since that instant, synced or not. */
export function* readHeldBills({since = 0} = {}) {
  const {records} = yield call(outletStore);
  const stored = yield call([records, records.readSince], since, 'order');
  const inMemory = yield select(selectAll, 'order');
  return [
    ...stored.filter(({id}) => !inMemory[id]).map(({data}) => data),
    ...Object.values(inMemory),
  ].filter(order => order.updatedAt >= since);
}

function* recallFamily(store, id) {
  const known = new Set([id]);
  let wanted = [id];
  while (wanted.length > 0) {
    const found = yield call([store, store.recall], 'order', wanted);
    wanted = found.flatMap(familyIds).filter(other => !known.has(other));
    wanted.forEach(other => known.add(other));
  }
  return [...known].every(each => store.replica.get('order', each));
}

/** Brings a past bill and its whole split into memory, so that it can be shown and changed. */
export function* recallBill(id) {
  const store = yield call(outletStore);
  try {
    const isWhole = yield call(recallFamily, store, id);
    if (!isWhole && (yield select(selectOnline))) {
      const url = `/bills/${encodeURIComponent(id)}`;
      const {ok, data} = yield call(request, {url});
      const isExplained = ok && (yield call(catchUpTrail, store));
      // What is in memory is kept current by the sync, in step with its waiting changes.
      const records = (isExplained ? data.records : []).filter(
        record => !store.replica.get('order', record.id),
      );
      yield call([store, store.confirm], {records});
    }
  } catch (error) {
    yield call(reportFault, error, 'storage');
  }
  return store.replica.get('order', id);
}

/** An admin write: it needs the server, and shows as soon as that has answered. */
export function* saveRecords(kind, records, approvedBy) {
  const staffId =
    approvedBy ??
    (yield select(selectActingManagerId)) ??
    (yield select(selectStaff))?.id;
  const {ok, data, message, fields, isInDoubt} = yield call(repeatableWrite, {
    method: 'put',
    url: ADMIN_ROUTES[kind],
    data: {staffId, records},
  });
  if (!ok) {
    // The server's own message begins with ids, which are for programs.
    const [problem = message] = Object.values(fields ?? {});
    return {ok, message: problem, fields, isInDoubt};
  }
  const store = yield call(outletStore);
  const shown = yield call(storing, () =>
    store.confirm({records: data.records}),
  );
  if (!shown.ok) {
    yield call(toastError, syncText.savedOnServerOnly);
  }
  return {ok: true};
}

/** `null` goes back to the default. */
export function* saveDeviceSetting(key, value) {
  const {rows} = yield call(outletStore);
  const before = yield select(selectDeviceSettings);
  const settings = {...before, [key]: value};
  yield put(deviceSettingsSaved(settings));
  const result = yield call(storing, () =>
    rows.write([['deviceSettings', settings]]),
  );
  if (!result.ok) {
    yield put(deviceSettingsSaved(before));
  }
  return result;
}

function* storing(write) {
  try {
    yield call(write);
    return {ok: true};
  } catch (error) {
    yield call(reportFault, error, 'storage');
    return {ok: false, message: syncText.notStored, fields: {}};
  }
}
