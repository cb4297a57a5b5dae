import once from 'lodash/once';
import {all, call, getContext, put, select} from 'redux-saga/effects';
import {openClock} from 'store/clock/rows';
import {reportFault} from 'store/context';
import {shownRecords} from 'store/records/shown';
import {outletOpened, recordsShown} from 'store/records/slice';
import {selectDevice} from 'store/session/selectors';
import {outletRows} from './deviceRows';
import {OutletStore} from './OutletStore';

/** The open outlet's store. It is mutable and large, so it lives beside Redux. */
export function* outletStore() {
  return (yield getContext('openOutlet')).store;
}

// The keychain outlives the app on iOS, so the copy is named for this install. Selling goes on without it.
function* counterCopyOf(outletId) {
  const {get, set} = yield getContext('counterCopy');
  const {capture} = yield getContext('crashReports');
  const name = `${(yield select(selectDevice)).id}/${outletId}`;
  const report = once(error => capture(error, {area: 'storage'}));
  return {
    read: () =>
      get(name)
        .then(text => JSON.parse(text ?? 'null'))
        .catch(report),
    write: made => set(name, JSON.stringify(made)).catch(report),
  };
}

export function* openOutletStore(outletId) {
  const open = yield getContext('openOutlet');
  if (open.id === outletId) {
    return open.store;
  }
  const {dispatch} = yield getContext('flows');
  const rows = outletRows(yield getContext('storage'), outletId);
  const copy = yield call(counterCopyOf, outletId);
  const store = new OutletStore(rows, copy, changed => {
    const shown = changed === open.store ? shownRecords(changed.replica) : [];
    if (shown.length > 0) {
      dispatch(recordsShown(shown));
    }
  });
  const [[deviceSettings = {}]] = yield all([
    call(rows.read, ['deviceSettings']),
    call([store, store.load]),
  ]);
  yield call(openClock, store);
  Object.assign(open, {id: outletId, store});
  yield put(outletOpened({deviceSettings}));
  store.publish();
  return store;
}

/** `{address, mayBeCleared, addressMayChange, isAdvised}`. Only a browser has an address. */
export function* findStorageRisks() {
  const {rows} = yield call(outletStore);
  const [isAdvised] = yield call(rows.read, ['storageAdvised']);
  const risks = yield call((yield getContext('device')).storageRisks);
  return {...risks, isAdvised};
}

/** Not every browser can be made safe, so a manager who has read the advice is left in peace. */
export function* noteStorageAdvised() {
  const {rows} = yield call(outletStore);
  try {
    yield call(rows.write, [['storageAdvised', true]]);
  } catch (error) {
    yield call(reportFault, error, 'storage');
  }
}
