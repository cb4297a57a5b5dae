import {call, fork, join, put, select} from 'redux-saga/effects';
import {lastRound} from 'domain/orders/lines';
import {countedGuests} from 'domain/orders/guests';
import {isAmendable, isEditable} from 'domain/orders/status';
import {registerText} from 'localization/register';
import {perform, performTogether, QUIET} from 'store/changes/sagas';
import {newId} from 'store/context';
import {askToConfirm} from 'store/prompts/sagas';
import {
  selectOpenOrders,
  selectOrder,
  selectSettings,
} from 'store/records/selectors';
import {toast, toastError} from 'store/toasts/sagas';
import {
  selectDishName,
  selectHasNamesake,
  selectModifierGroups,
} from './menuSelectors';
import {
  selectCartLine,
  selectCourseId,
  selectCourseNumber,
  selectCurrentOrder,
  selectCurrentOrderId,
  selectLine,
  selectSeat,
  selectSelectedLineId,
  selectWholeOrder,
} from './selectors';
import {lineSelected, orderFollowed, sheetOpened} from './slice';

/**
 * The order that items go on, with the `opening` step if it is a new one. After a split or a
 * closing that is a further bill at the table. With no table, it is a takeaway.
 */
function* orderForItems() {
  const current = yield select(selectCurrentOrder);
  if (current && isAmendable(current)) {
    return {orderId: current.id};
  }
  const tableId = current?.tableId;
  const further = (yield select(selectOpenOrders)).find(
    order => tableId && order.tableId === tableId && isEditable(order),
  );
  if (further) {
    return {orderId: further.id};
  }
  const orderId = yield call(newId);
  const guestCount = current && countedGuests(yield select(selectWholeOrder));
  return {orderId, opening: ['order.open', {orderId, tableId, guestCount}]};
}

/** Selects the line that has grown since `before`, and says whether one has. */
function* showAdded(orderId, before) {
  const quantities = new Map(before?.lines.map(line => [line.id, line.qty]));
  const order = yield select(selectOrder, orderId);
  const grown = order?.lines.find(line => line.qty !== quantities.get(line.id));
  if (grown && orderId !== (yield select(selectCurrentOrderId))) {
    yield put(orderFollowed(orderId));
  }
  if (grown) {
    yield put(lineSelected(grown.id));
  }
  return Boolean(grown);
}

/** It shows before it is stored, so that items tapped meanwhile go on the same order. */
function* addAndSelect(orderId, payload, opening) {
  const before = yield select(selectOrder, orderId);
  const steps = [opening, ['line.add', {orderId, ...payload}]];
  const adding = yield fork(performTogether, steps.filter(Boolean));
  const isShown = yield call(showAdded, orderId, before);
  const result = yield join(adding);
  if (result.ok && !isShown) {
    yield call(showAdded, orderId, before);
  }
  return result;
}

/** Adds `{productId, optionIds?, note?, qty?}` or `{item}`, at the chosen seat and course. */
export function* addItem(payload) {
  const {orderId, opening} = yield call(orderForItems);
  const seat = yield select(selectSeat);
  const course = yield select(selectCourseNumber, yield select(selectCourseId));
  const hasNamesake = yield select(selectHasNamesake, payload.productId);
  const item = {seat, course, ...(hasNamesake && {hasNamesake}), ...payload};
  return yield call(addAndSelect, orderId, item, opening);
}

export function* changeLine(type, lineId, payload) {
  const orderId = yield select(selectCurrentOrderId);
  return yield call(perform, type, {orderId, lineId, ...payload});
}

/** The line takes back its id, so a second tap on Undo finds it there and adds nothing. */
function* restoreLine(orderId, line, position) {
  const order = yield select(selectOrder, orderId);
  if (!order?.lines.some(({id}) => id === line.id)) {
    const restored = {lineId: line.id, qty: line.qty, copy: line, position};
    yield call(perform, 'line.add', {orderId, ...restored});
  }
}

export function* removeLine(lineId) {
  const {id: orderId, lines} = yield select(selectCurrentOrder);
  const position = lines.findIndex(line => line.id === lineId);
  const result = yield call(changeLine, 'line.remove', lineId);
  const line = lines[position];
  // Undo would add a whole dish in place of a share.
  if (result.ok && !line.share) {
    yield call(toast, {
      tone: 'info',
      message: registerText.removed(yield select(selectDishName, line)),
      action: {
        label: registerText.undo,
        flow: [restoreLine, orderId, line, position],
      },
    });
  }
  return result;
}

export function* changeQty(lineId, step) {
  const line = yield select(selectLine, lineId);
  if (!line || step === 0) {
    return {ok: Boolean(line)};
  }
  if (step > 0) {
    const orderId = yield select(selectCurrentOrderId);
    return yield call(addAndSelect, orderId, {moreOf: lineId, qty: step});
  }
  return yield line.qty + step > 0
    ? call(changeLine, 'line.remove', lineId, {qty: -step})
    : call(removeLine, lineId);
}

export function* editLine(lineId, {qty, courseId, ...choices}) {
  if (qty === 0) {
    return yield call(removeLine, lineId);
  }
  if (courseId !== undefined) {
    choices.course = yield select(selectCourseNumber, courseId);
  }
  const orderId = yield select(selectCurrentOrderId);
  const line = yield select(selectLine, lineId);
  const more = line && qty ? qty - line.qty : 0;
  const steps = [
    Object.keys(choices).length > 0 && [
      'line.edit',
      {orderId, lineId, ...choices},
    ],
    more > 0 && ['line.add', {orderId, moreOf: lineId, qty: more}],
    more < 0 && ['line.remove', {orderId, lineId, qty: -more}],
  ].filter(Boolean);
  return steps.length > 0 ? yield call(performTogether, steps) : {ok: true};
}

/** A tap on a line in the cart: it reopens the line's modifiers, or shows or hides its buttons. */
export function* pickLine({id: lineId, productId, sentToKitchen}) {
  const groups = yield select(selectModifierGroups, productId);
  const {sharedQty} = yield select(selectCartLine, lineId);
  const hasChoices = groups.length > 0 && !sentToKitchen && !sharedQty;
  const wasSelected = (yield select(selectSelectedLineId)) === lineId;
  yield put(lineSelected(wasSelected && !hasChoices ? null : lineId));
  if (hasChoices) {
    yield put(sheetOpened({name: 'editLine', lineId}));
  }
}

function* addRound(steps) {
  const {refusal, step} = yield call(performTogether, steps, QUIET);
  const rest = steps.filter((_, index) => index !== step);
  if (refusal && [0, steps.length].includes(rest.length)) {
    yield call(toastError, refusal.message);
  } else if (
    refusal &&
    (yield call(askToConfirm, registerText.restOfRound(refusal.message)))
  ) {
    yield call(addRound, rest);
  }
}

/** "Same again". It asks before it leaves out what has sold out since. */
export function* repeatRound() {
  const order = yield select(selectCurrentOrder);
  const steps = lastRound(order, yield select(selectSettings)).map(
    ({id, qty}) => ['line.add', {orderId: order.id, moreOf: id, qty}],
  );
  if (steps.length > 0) {
    yield call(addRound, steps);
  }
}
