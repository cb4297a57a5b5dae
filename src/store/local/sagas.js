import {all, call, getContext, put} from 'redux-saga/effects';
import {shownRecords} from 'store/records/shown';
import {outletOpened, recordsShown} from 'store/records/slice';
import {outletRows} from './deviceRows';
import {OutletStore} from './OutletStore';

/** The open outlet's store. It is mutable and large, so it lives beside Redux. */
export function* outletStore() {
  return (yield getContext('local')).store;
}

export function* openOutletStore(outletId) {
  const local = yield getContext('local');
  if (local.outletId === outletId) {
    return local.store;
  }
  const rows = outletRows(yield getContext('storage'), outletId);
  const store = new OutletStore(rows, changed => {
    const shown = changed === local.store ? shownRecords(changed.replica) : [];
    if (shown.length > 0) {
      local.dispatch(recordsShown(shown));
    }
  });
  const [[deviceSettings = {}]] = yield all([
    call(rows.read, ['deviceSettings']),
    call([store, store.load]),
  ]);
  Object.assign(local, {outletId, store});
  const {clockOffset} = store.synced;
  yield put(outletOpened({deviceSettings, clockOffset}));
  store.publish();
  return store;
}
