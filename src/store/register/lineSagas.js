import {call, fork, join, put, select} from 'redux-saga/effects';
import {lastRound} from 'domain/orders/lines';
import {countedGuests} from 'domain/orders/guests';
import {isEditable} from 'domain/orders/status';
import {registerText} from 'localization/register';
import {perform, performUntilShown} from 'store/changes/sagas';
import {newId} from 'store/context';
import {
  selectOpenOrders,
  selectOrder,
  selectSettings,
} from 'store/records/selectors';
import {toast} from 'store/toasts/sagas';
import {selectHasNamesake, selectModifierGroups} from './menuSelectors';
import {
  selectCourseId,
  selectCourseNumber,
  selectCurrentOrder,
  selectCurrentOrderId,
  selectLine,
  selectSeat,
  selectSelectedLineId,
} from './selectors';
import {lineSelected, orderFollowed, sheetOpened} from './slice';

/** Goes on as soon as the order shows, so that items tapped while it is stored keep their turn. */
function* openWithoutWaiting(payload) {
  const orderId = yield call(newId);
  const isOpened = yield* performUntilShown('order.open', {
    orderId,
    ...payload,
  });
  return isOpened ? orderId : undefined;
}

/** After a split or a closing, items go on a further bill at that table. With no table, on a takeaway. */
function* orderIdForItems() {
  const current = yield select(selectCurrentOrder);
  if (current && isEditable(current)) {
    return current.id;
  }
  const tableId = current?.tableId;
  const guestCount = current && countedGuests(current);
  const further = (yield select(selectOpenOrders)).find(
    order => tableId && order.tableId === tableId && isEditable(order),
  );
  const orderId =
    further?.id ?? (yield* openWithoutWaiting({tableId, guestCount}));
  if (orderId) {
    yield put(orderFollowed(orderId));
  }
  return orderId;
}

function* addAndSelect(orderId, payload) {
  const before = yield select(selectOrder, orderId);
  const adding = yield fork(perform, 'line.add', {orderId, ...payload});
  const quantities = new Map(before.lines.map(line => [line.id, line.qty]));
  const {lines} = yield select(selectOrder, orderId);
  const grown = lines.find(line => line.qty !== quantities.get(line.id));
  if (grown) {
    yield put(lineSelected(grown.id));
  }
  return yield join(adding);
}

/** Adds `{productId, optionIds?, note?, qty?}` or `{item}`, at the chosen seat and course. */
export function* addItem(payload) {
  const orderId = yield* orderIdForItems();
  if (!orderId) {
    return {ok: false};
  }
  const seat = yield select(selectSeat);
  const course = yield select(selectCourseNumber, yield select(selectCourseId));
  const hasNamesake = yield select(selectHasNamesake, payload.productId);
  return yield call(addAndSelect, orderId, {
    seat,
    course,
    ...(hasNamesake && {hasNamesake}),
    ...payload,
  });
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
  if (result.ok) {
    const line = lines[position];
    yield call(toast, {
      tone: 'info',
      message: registerText.removed(line.name),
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
  if (courseId !== undefined) {
    choices.course = yield select(selectCourseNumber, courseId);
  }
  const line = yield select(selectLine, lineId);
  if (Object.keys(choices).length > 0) {
    const result = yield call(changeLine, 'line.edit', lineId, choices);
    if (!result.ok) {
      return result;
    }
  }
  return yield call(changeQty, lineId, (qty ?? line.qty) - line.qty);
}

/** A tap on a line in the cart: it reopens the line's modifiers, or shows or hides its buttons. */
export function* pickLine({id: lineId, productId, sentToKitchen}) {
  const groups = yield select(selectModifierGroups, productId);
  const hasChoices = groups.length > 0 && !sentToKitchen;
  const wasSelected = (yield select(selectSelectedLineId)) === lineId;
  yield put(lineSelected(wasSelected && !hasChoices ? null : lineId));
  if (hasChoices) {
    yield put(sheetOpened({name: 'editLine', lineId}));
  }
}

/** "Same again". What has sold out since is left out, with a message. */
export function* repeatRound() {
  const order = yield select(selectCurrentOrder);
  for (const {id, qty} of lastRound(order, yield select(selectSettings))) {
    yield call(perform, 'line.add', {orderId: order.id, moreOf: id, qty});
  }
}
