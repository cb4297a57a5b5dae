import {call, select} from 'redux-saga/effects';
import {splitObstacle} from 'domain/orders/family';
import {wasSplit} from 'domain/orders/status';
import {perform, performUntilShown} from 'store/changes/sagas';
import {goTo} from 'store/navigation/sagas';
import {startPayment} from 'store/payment/sagas';
import {printPreBill} from 'store/printing/sagas';
import {selectOrder, selectSetting} from 'store/records/selectors';
import {toastError} from 'store/toasts/sagas';

function* beginSplitting(order) {
  const obstacle = splitObstacle(order);
  if (obstacle) {
    yield call(toastError, obstacle);
    return false;
  }
  return yield* performUntilShown('bill.beginSettling', {orderId: order.id});
}

/** Opens Split: to plan one, or for a bill that is part of one, to see its bills. */
export function* startSplit(orderId) {
  const order = yield select(selectOrder, orderId);
  const isSplit = order.parentOrderId || wasSplit(order);
  if (isSplit || (yield* beginSplitting(order))) {
    yield call(goTo, 'Split', {orderId});
  }
}

/** Returns the ids of the new bills, or none if the split was refused. */
export function* makeSplit(orderId, plan) {
  const {ok, order} = yield call(perform, 'split.make', {orderId, plan});
  return ok ? order.childOrderIds : [];
}

export function* splitAndPrint(orderId, plan) {
  const billIds = yield call(makeSplit, orderId, plan);
  const printsByItself = yield select(selectSetting, 'split.printAll');
  if (billIds.length > 0 && !printsByItself) {
    yield call(printPreBill, ...billIds);
  }
}

export function* splitAndPay(orderId, plan, index) {
  const billIds = yield call(makeSplit, orderId, plan);
  if (billIds[index]) {
    yield call(startPayment, billIds[index]);
  }
}
