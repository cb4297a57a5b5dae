import {call, select} from 'redux-saga/effects';
import sumBy from 'lodash/sumBy';
import {unitCount} from 'domain/orders/lines';
import {orderTitle, tableName} from 'domain/orders/names';
import {balanceCents, isEditable, isOpen} from 'domain/orders/status';
import {billedLines} from 'domain/totals';
import {floorText, rearrangeText, seatingText} from 'localization/floor';
import {orderText} from 'localization/ordering';
import {perform} from 'store/changes/sagas';
import {startPayment} from 'store/payment/sagas';
import {ask} from 'store/prompts/sagas';
import {
  selectFormat,
  selectOrder,
  selectSettings,
} from 'store/records/selectors';
import {goHome, openTable, showOrder} from 'store/register/sagas';
import {toastSuccess} from 'store/toasts/sagas';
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
    yield call(toastSuccess, seatingText.freed(tableName(order.tableLabel)));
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

/** A reopened bill can only be paid. */
export function* enterBill(order) {
  yield call(order.closed ? startPayment : showOrder, order.id);
}

/** `kind` is 'move', 'merge' or 'moveLines'. With no table, to a takeaway. Returns whether it was done. */
export function* rearrange({kind, orderId, lines}, table) {
  const settings = yield select(selectSettings);
  const from = orderTitle(yield select(selectOrder, orderId), settings);
  const target =
    kind === 'merge'
      ? {intoOrderId: yield call(chooseOrderAt, table, isEditable)}
      : {tableId: table?.id ?? null, ...(lines && {lines})};
  if (kind === 'merge' && !target.intoOrderId) {
    return false;
  }
  const {ok} = yield call(perform, `order.${kind}`, {orderId, ...target});
  if (ok) {
    const to = table ? tableName(table.label) : settings['order.takeawayLabel'];
    yield call(toastSuccess, rearrangeText[kind].done(from, to));
  }
  return ok;
}
