import {call, put} from 'redux-saga/effects';
import {addDays} from 'domain/calendar';
import {matchesBillFilter} from 'domain/history';
import {perform, QUIET} from 'store/changes/sagas';
import {showReceipt, startPayment} from 'store/payment/sagas';
import {cameFromHistory} from 'store/payment/slice';
import {readHeldBills} from 'store/records/sagas';
import {request} from 'store/session/request';

export function* findHeldBills(filter) {
  // In no time zone does a business day start before the UTC day that precedes it.
  const since = filter.from ? Date.parse(addDays(filter.from, -1)) : 0;
  const bills = yield call(readHeldBills, {since});
  return bills.filter(order => matchesBillFilter(order, filter));
}

/** `{bills, next}`, where `next` is the `before` of the following page; undefined if it failed. */
export function* fetchBillPage(filter, before) {
  const params = {...filter, before};
  const {ok, data} = yield call(request, {url: '/bills', params});
  return ok
    ? {bills: data.records.map(record => record.data), next: data.next}
    : undefined;
}

export function* editPayments(payload) {
  return yield call(perform, 'payment.edit', payload, QUIET);
}

export function* takeBalance(orderId) {
  const {ok} = yield call(perform, 'order.admit', {orderId});
  if (ok) {
    yield call(startPayment, orderId);
    yield put(cameFromHistory(orderId));
  }
}

export function* openReceipt(orderId) {
  yield put(cameFromHistory(orderId));
  yield call(showReceipt, orderId);
}
