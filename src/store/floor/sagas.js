import {call, select} from 'redux-saga/effects';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import {countedGuests} from 'domain/orders/guests';
import {unitCount} from 'domain/orders/lines';
import {orderTitle, tableName} from 'domain/orders/names';
import {balanceCents, isEditable, isOpen, wasSplit} from 'domain/orders/status';
import {billedLines} from 'domain/totals';
import {floorText, rearrangeText, seatingText} from 'localization/floor';
import {orderText} from 'localization/ordering';
import {perform, performTogether} from 'store/changes/sagas';
import {newId} from 'store/context';
import {startPayment} from 'store/payment/sagas';
import {ask} from 'store/prompts/sagas';
import {
  selectFormat,
  selectOrder,
  selectSettings,
} from 'store/records/selectors';
import {goHome, openTable, showOrder, showPart} from 'store/register/sagas';
import {selectSplitRoot} from 'store/split/selectors';
import {toast, toastSuccess} from 'store/toasts/sagas';
import {selectOrdersAt} from './selectors';

function billChoice({order, parts}, format) {
  const unpaid = parts.length > 0 ? parts.filter(isOpen) : [order];
  const contents =
    parts.length > 0
      ? floorText.billsLeft(unpaid.length, parts.length)
      : orderText.items(unitCount(billedLines(order)));
  const due = format.money(sumBy(unpaid, balanceCents));
  return {
    value: order.id,
    label: floorText.billChoice(format.time(order.openedAt), contents, due),
  };
}

/** The id of the table's order. Staff choose if it has several. */
function* chooseOrderAt(table, isWanted = Boolean) {
  const orders = (yield select(selectOrdersAt, table.id)).filter(({order}) =>
    isWanted(order),
  );
  if (orders.length <= 1) {
    return orders[0]?.order.id;
  }
  const format = yield select(selectFormat);
  return yield call(ask, {
    kind: 'choice',
    title: floorText.whichBill(tableName(table.label)),
    choices: orders.map(each => billChoice(each, format)),
  });
}

export function* freeTable(order) {
  const result = yield call(perform, 'order.drop', {orderId: order.id});
  // A colleague's item may have just arrived, and then the order stays.
  if (result.order?.status === 'dropped') {
    yield call(goHome);
    const name = tableName(order.tableLabel);
    const left = yield select(selectOrdersAt, order.tableId);
    yield left.length === 0
      ? call(toastSuccess, seatingText.freed(name))
      : call(toast, {tone: 'info', message: seatingText.stillInUse(name)});
  }
}

/** Opens an order at the table, unless it has one: a colleague may have just seated it. */
export function* enterTable(table, guestCount) {
  if ((yield select(selectOrdersAt, table.id)).length === 0) {
    yield call(openTable, table.id, guestCount);
    return;
  }
  const orderId = yield call(chooseOrderAt, table);
  if (orderId) {
    yield call(showOrder, orderId);
  }
}

/** A reopened bill can only be paid. A bill of a split opens alone, so that Pay is for that one. */
export function* enterBill(order) {
  const show = order.parentOrderId ? showPart : showOrder;
  yield call(order.closed ? startPayment : show, order.id);
}

/** At a table that has only split bills, a party's items go on a further bill, as new ones do. */
function* stepsToJoinSplit(orderId, tableId, split) {
  const {id, tableId: fromId} = yield select(selectSplitRoot, orderId);
  const party = fromId
    ? (yield select(selectOrdersAt, fromId)).map(({order}) => order)
    : [yield select(selectOrder, id)];
  if (party.every(wasSplit)) {
    // No bill takes these guests in, so their own go on counting them.
    return [['order.move', {orderId, tableId, isFurther: !fromId}]];
  }
  const intoOrderId = yield call(newId);
  const guestCount = countedGuests(split);
  return [
    ['order.open', {orderId: intoOrderId, tableId, guestCount}],
    ['order.merge', {orderId, intoOrderId}],
  ];
}

/** None if staff back out of choosing a bill. */
function* stepsToMerge(orderId, table) {
  const there = (yield select(selectOrdersAt, table.id)).map(
    ({order}) => order,
  );
  if (there.length > 0 && !there.some(isEditable)) {
    const split = maxBy(there, 'guestCount');
    return yield call(stepsToJoinSplit, orderId, table.id, split);
  }
  const intoOrderId = yield call(chooseOrderAt, table, isEditable);
  return intoOrderId ? [['order.merge', {orderId, intoOrderId}]] : [];
}

/** `kind` is 'move', 'merge' or 'moveLines'. With no table, to a takeaway. Returns whether it was done. */
export function* rearrange({kind, orderId, lines}, table) {
  const settings = yield select(selectSettings);
  const from = orderTitle(yield select(selectOrder, orderId), settings);
  const move = {orderId, tableId: table?.id ?? null, ...(lines && {lines})};
  const steps =
    kind === 'merge'
      ? yield call(stepsToMerge, orderId, table)
      : [[`order.${kind}`, move]];
  if (steps.length === 0) {
    return false;
  }
  const {ok} = yield call(performTogether, steps);
  if (ok) {
    const to = table ? tableName(table.label) : settings['order.takeawayLabel'];
    yield call(toastSuccess, rearrangeText[kind].done(from, to));
  }
  return ok;
}
