import {call, select, spawn} from 'redux-saga/effects';
import {isOpen} from 'domain/orders/status';
import {lacksFamily} from 'domain/sync/missingBills';
import {usedNumbers} from 'domain/sync/usedNumbers';
import {today} from 'store/context';
import {recallBill} from 'store/records/sagas';
import {selectDevice} from 'store/session/selectors';
import {tellStaff} from './notices';
import {storeWithTrail} from './trail';

/** Takes the `records` of a sync; the other fields are those of the store's `confirm`. */
export function* takeRecords(store, news, piece) {
  const orders = news.records
    .filter(({kind}) => kind === 'order')
    .map(({data}) => data);
  const device = yield select(selectDevice);
  const used = usedNumbers(
    orders,
    device,
    yield call(today),
    store.synced.used,
  );
  yield call(tellStaff, store, news.records);
  const write = fitting => store.confirm({...news, used}, fitting);
  if (!(yield call(storeWithTrail, store, piece, write))) {
    return false;
  }
  // A part that was reopened elsewhere arrives without the others of its split.
  for (const order of orders) {
    const isUnsettled = isOpen(order) || order.status === 'split';
    if (isUnsettled && lacksFamily(store.replica, order)) {
      yield spawn(recallBill, order.id);
    }
  }
  return true;
}
