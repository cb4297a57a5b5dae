import {call, fork, put, select, takeEvery} from 'redux-saga/effects';
import {minutesBetween} from 'domain/calendar';
import {billsToFire, billsToSend, planSend} from 'domain/orders/courses';
import {unitCount} from 'domain/orders/lines';
import {orderTitle} from 'domain/orders/names';
import {isAmendable} from 'domain/orders/status';
import {isLeftOver} from 'domain/orders/tables';
import {registerText} from 'localization/register';
import {perform} from 'store/changes/sagas';
import {newId, now} from 'store/context';
import {goTo} from 'store/navigation/sagas';
import {tellOfSend} from 'store/printing/sendOutcome';
import {ask} from 'store/prompts/sagas';
import {
  selectCourses,
  selectOpenOrders,
  selectSetting,
  selectSettings,
} from 'store/records/selectors';
import {recordsShown} from 'store/records/slice';
import {selectDevice} from 'store/session/selectors';
import {staffLeft} from 'store/session/slice';
import {selectSplitRoot} from 'store/split/selectors';
import {changeStored} from 'store/sync/slice';
import {selectBillsToServe, selectCurrentOrder} from './selectors';
import {orderFollowed, orderShown, roundEnded} from './slice';

const ABANDONED_MINUTES = 5;

/** A colleague may have only just opened it on another device, and be about to order. */
function* dropIfAbandoned(order) {
  const device = yield select(selectDevice);
  const minutes = minutesBetween(order.updatedAt, yield call(now));
  if (order.seen[device.id] || minutes >= ABANDONED_MINUTES) {
    yield call(perform, 'order.drop', {orderId: order.id});
  }
}

/** Sends from each of the bills, and returns the lines that went. */
function* send(type, orderIds) {
  const lines = [];
  for (const orderId of orderIds) {
    const {ok, events} = yield call(perform, type, {orderId});
    if (!ok) {
      break;
    }
    lines.push(...events.flatMap(event => event.lines));
  }
  return lines;
}

function* sendIfWanted(order) {
  const settings = yield select(selectSettings);
  const rule = settings['kitchen.enabled']
    ? settings['kitchen.onLeave']
    : 'keep';
  const {toSend} = planSend(order, yield select(selectCourses));
  const count = unitCount(toSend);
  if (rule === 'keep' || count === 0) {
    return;
  }
  const name = orderTitle(order, settings);
  const prompt = {kind: 'choice', ...registerText.unsentPrompt(name, count)};
  if (rule === 'send' || (yield call(ask, prompt)) === 'send') {
    yield call(tellOfSend, yield call(send, 'kitchen.send', [order.id]));
  }
}

/** The new order shows at once; the one that was left is seen to afterwards. */
function* switchTo(orderId, route) {
  const left = yield select(selectCurrentOrder);
  yield put(orderShown(orderId));
  if (route) {
    yield call(goTo, route);
  }
  if (left && left.id !== orderId && isAmendable(left)) {
    yield fork(sendIfWanted, left);
  }
  // A restart or a move may have emptied other orders besides the one that was left.
  for (const order of (yield select(selectOpenOrders)).filter(isLeftOver)) {
    if (order.id !== orderId) {
      yield fork(dropIfAbandoned, order);
    }
  }
}

/** The Floor runs this when it comes into view. */
export function* leaveOrder() {
  yield call(switchTo, null);
}

function* isAdmitted(orderId) {
  return (
    !(yield select(selectSetting, 'staff.ownTablesOnly')) ||
    (yield call(perform, 'order.admit', {orderId})).ok
  );
}

export function* showOrder(orderId) {
  if (yield call(isAdmitted, orderId)) {
    const root = yield select(selectSplitRoot, orderId);
    yield call(switchTo, root?.id ?? null, 'Register');
  }
}

/** Shows one bill of a split in place of the whole order, so that changes go to it alone. */
export function* showPart(orderId) {
  if (yield call(isAdmitted, orderId)) {
    yield call(switchTo, orderId, 'Register');
  }
}

export function* openTable(tableId, guestCount) {
  const orderId = yield call(newId);
  const result = yield call(perform, 'order.open', {
    orderId,
    tableId,
    guestCount,
  });
  if (result.ok) {
    yield call(switchTo, orderId, 'Register');
  }
  return result;
}

/** The order itself opens with its first item, so that no call number is spent on an empty one. */
export function* startTakeaway() {
  yield call(switchTo, null, 'Register');
}

export function* goHome() {
  const hasFloor = yield select(selectSetting, 'floor.enabled');
  yield call(switchTo, null, hasFloor ? 'Floor' : 'Register');
}

export function* lockTill() {
  yield call(goHome);
  yield put(staffLeft());
}

function* sendAndLeadOn(type, orderId, chooseBills) {
  yield put(roundEnded());
  const next = yield select(selectSetting, 'order.afterSend');
  const dueIds = chooseBills(
    yield select(selectBillsToServe, orderId),
    yield select(selectCourses),
  ).map(({id}) => id);
  // With nothing due, the order's own refusal says why.
  const lines = yield call(send, type, dueIds.length > 0 ? dueIds : [orderId]);
  yield fork(tellOfSend, lines);
  if (lines.length > 0 && next !== 'stay') {
    yield call(next === 'lock' ? lockTill : goHome);
  }
}

export function* sendOrder(orderId) {
  yield call(sendAndLeadOn, 'kitchen.send', orderId, billsToSend);
}

export function* fireCourse(orderId) {
  yield call(sendAndLeadOn, 'kitchen.fire', orderId, billsToFire);
}

function* followMerge() {
  const order = yield select(selectCurrentOrder);
  if (order?.status === 'dropped' && order.mergedInto) {
    yield put(orderFollowed(order.mergedInto));
  }
}

/** A bill that another device settled stays in sight, to say so. One settled here does not. */
function* clearIfSettledHere({payload: {change, events}}) {
  const order = yield select(selectCurrentOrder);
  const settles =
    change.type === 'bill.void' ||
    events.some(event => event.type === 'bill.closed');
  if (settles && ['paid', 'voided'].includes(order?.status)) {
    yield put(orderShown(null));
  }
}

export function* watchRegister() {
  yield takeEvery(
    [recordsShown.match, orderShown.match, orderFollowed.match],
    followMerge,
  );
  yield takeEvery(changeStored.match, clearIfSettledHere);
}
