import pickBy from 'lodash/pickBy.js';
import {call, put, select, takeEvery} from 'redux-saga/effects';
import {paymentText} from 'localization/payment';
import {perform, performUntilShown, QUIET} from 'store/changes/sagas';
import {newId} from 'store/context';
import {goTo} from 'store/navigation/sagas';
import {
  selectOpenOrders,
  selectOrder,
  selectSetting,
} from 'store/records/selectors';
import {goHome, lockTill, showOrder, startTakeaway} from 'store/register/sagas';
import {selectDevice} from 'store/session/selectors';
import {phaseReached} from 'store/session/slice';
import {selectNextPartId} from 'store/split/selectors';
import {toastSuccess} from 'store/toasts/sagas';
import {
  selectAreTendersHeld,
  selectIsFromHistory,
  selectKeptEntries,
  selectTenderMethods,
} from './selectors';
import {
  cameFromHistory,
  changeGiven,
  changeOwed,
  entriesKept,
  tendersHeld,
  tendersReleased,
} from './slice';

/** No other tender is taken until this one is stored and the next screen is shown. */
function* holdingTenders(flow, ...args) {
  yield put(tendersHeld());
  try {
    return yield call(flow, ...args);
  } finally {
    yield put(tendersReleased());
  }
}

export function* startPayment(orderId) {
  if (yield* performUntilShown('bill.beginSettling', {orderId})) {
    yield put(changeGiven());
    yield put(cameFromHistory(null));
    yield call(goTo, 'Payment', {orderId});
  }
}

/** `changeCents` is still to be given, so only the payment that just closed the bill has any. */
export function* showReceipt(orderId, changeCents) {
  yield call(goTo, 'Receipt', {orderId, changeCents});
}

const AFTER_CLOSE = {
  floor: goHome,
  'new takeaway': startTakeaway,
  lock: lockTill,
};

function* keepChangeInSight(orderId, changeCents) {
  yield put(changeCents ? changeOwed({orderId, changeCents}) : changeGiven());
}

/**
 * Leads on from a bill that has just closed, to where pay.afterClose says. While its split has
 * bills to pay that is always its receipt, so that one more tap on a method cannot pay the next.
 */
function* afterClosing(order, changeCents) {
  const nextId = yield select(selectNextPartId, order.id);
  const onward = AFTER_CLOSE[yield select(selectSetting, 'pay.afterClose')];
  if (nextId || !onward) {
    // The receipt shows the change itself.
    yield put(changeGiven());
    yield call(showReceipt, order.id, changeCents);
    return;
  }
  yield call(keepChangeInSight, order.id, changeCents);
  if (order.callNumber) {
    // With no receipt on the screen, this is where the guest learns their number.
    yield put(changeOwed({orderId: order.id, changeCents}));
  } else if (!changeCents) {
    const message = paymentText.billPaid(order.receiptNumber);
    yield call(toastSuccess, message);
  }
  yield call(onward);
}

function* settle(type, payload, options) {
  const result = yield call(perform, type, payload, options);
  if (result.ok) {
    const changeCents = result.change.payload.payment?.changeCents;
    yield result.order.status === 'paid'
      ? call(afterClosing, result.order, changeCents)
      : call(keepChangeInSight, payload.orderId, changeCents);
  }
  return result;
}

function* settleOnce(...change) {
  return (yield select(selectAreTendersHeld))
    ? {ok: false}
    : yield call(holdingTenders, settle, ...change);
}

/** Records a tender and leads on. A refusal is returned, for the screen to show by the amount. */
export function* takePayment(tender) {
  const methods = yield select(selectTenderMethods);
  return yield call(
    settleOnce,
    'payment.take',
    {
      ...tender,
      paymentId: yield call(newId),
      isCashless: !methods.some(method => method.isCash),
    },
    QUIET,
  );
}

export function* closeBill(orderId) {
  yield call(settleOnce, 'bill.close', {orderId});
}

/** Edits the payments of the bill being paid, which that may close. */
export function* correctTenders(payload) {
  return yield call(holdingTenders, settle, 'payment.edit', payload, QUIET);
}

export function* afterReceipt(orderId) {
  const isFromHistory = yield select(selectIsFromHistory, orderId);
  yield isFromHistory ? call(goTo, 'Bills', {orderId}) : call(goHome);
}

export function* backFromPayment(orderId) {
  const order = yield select(selectOrder, orderId);
  if (yield select(selectIsFromHistory, orderId)) {
    yield call(goTo, 'Bills', {orderId});
  } else if (order.closed) {
    yield call(goHome);
  } else {
    yield call(showOrder, orderId);
  }
}

/** Keeps what was entered for a bill, and forgets it for those that are no longer open. */
export function* keepEntry(orderId, entry) {
  const entries = {...(yield select(selectKeptEntries)), [orderId]: entry};
  const openIds = (yield select(selectOpenOrders)).map(order => order.id);
  yield put(entriesKept(pickBy(entries, (_, id) => openIds.includes(id))));
}

export function* stopSettling(orderId) {
  if ((yield select(selectOrder, orderId))?.isSettling) {
    yield call(perform, 'bill.endSettling', {orderId}, QUIET);
  }
}

function* stopAbandonedSettling() {
  const device = yield select(selectDevice);
  for (const order of yield select(selectOpenOrders)) {
    if (order.settlingDeviceId === device.id) {
      yield call(stopSettling, order.id);
    }
  }
}

const hasStarted = action =>
  phaseReached.match(action) && action.payload === 'signedIn';

/** If the app was closed on Pay or Split, the bill is still marked as being settled: clear that. */
export function* watchSettling() {
  yield takeEvery(hasStarted, stopAbandonedSettling);
}
