import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {offeredCourses} from 'domain/menu/courseList';
import {cartRows} from 'domain/orders/cart';
import {courseOf, isNew, nextToFire, planSend} from 'domain/orders/courses';
import {asSender} from 'domain/orders/dishes';
import {descendantsOf, rootOf} from 'domain/orders/family';
import {lastRound, orderedCounts, unitCount} from 'domain/orders/lines';
import {orderTitle} from 'domain/orders/names';
import {isAmendable, isOpen, paidCents} from 'domain/orders/status';
import {offersTakeaway} from 'domain/orders/tables';
import {byShare, sharedQtyOf} from 'domain/splits/shares';
import {isBilled} from 'domain/totals';
import {
  selectCourses,
  selectOpenOrders,
  selectOrder,
  selectOrderFinder,
  selectSetting,
  selectSettings,
} from 'store/records/selectors';
import {selectSplitRoot} from 'store/split/selectors';

const NO_LINES = [];

/** Selector options that keep the last result while it is equal, so that no list is drawn again. */
export const STEADY = {
  memoize: lruMemoize,
  memoizeOptions: {resultEqualityCheck: isEqual},
};

export const selectCurrentOrderId = state => state.register.orderId;

/** The order on the Register. Another device may have split or settled it meanwhile. */
export const selectCurrentOrder = state =>
  selectOrder(state, selectCurrentOrderId(state));

export const selectIsAtTable = state =>
  Boolean(selectCurrentOrder(state)?.tableId);

export function selectIsAmendable(state) {
  const order = selectCurrentOrder(state);
  return Boolean(order) && isAmendable(order);
}

/** The order on the Register or, if that is a bill of a split, the order that was split. */
export const selectWholeOrder = state =>
  selectSplitRoot(state, selectCurrentOrderId(state));

export const selectSeatCount = state =>
  selectIsAtTable(state) ? selectWholeOrder(state).guestCount : 0;

export const selectOffersTakeaway = state =>
  offersTakeaway(key => selectSetting(state, key));

const selectLines = state => selectCurrentOrder(state)?.lines ?? NO_LINES;

const selectLinesById = createSelector([selectLines], lines =>
  keyBy(lines, 'id'),
);

const selectFiguresById = createSelector(
  [state => selectCurrentOrder(state)?.totals.lines],
  lines => keyBy(lines, 'id'),
);

export const selectLine = (state, lineId) => selectLinesById(state)[lineId];

export const selectItemCount = state =>
  unitCount(selectLines(state).filter(isBilled));

export const selectSheet = state => state.register.sheet;

export const selectSelectedLineId = state => state.register.lineId;

/** The seat that new items go to. It lapses if that guest has left. */
export function selectSeat(state) {
  const {seat} = state.register;
  return seat <= selectSeatCount(state) ? seat : null;
}

export const selectOfferedCourses = createSelector(
  [selectCourses],
  offeredCourses,
);

/** How a change names a course: by its place among those offered. */
export const selectCourseNumber = (state, courseId) =>
  selectOfferedCourses(state).findIndex(({id}) => id === courseId) + 1 || null;

/** The course that new items go to. It lapses if that course was removed. */
export function selectCourseId(state) {
  const {courseId} = state.register;
  return selectIsAtTable(state) && selectCourseNumber(state, courseId)
    ? courseId
    : null;
}

/** As `cartRows`, after what the bill shares with others: those lines, and `{key, label, cents}`. */
export const selectCartRows = createSelector(
  [selectCurrentOrder, selectSettings, selectCourses],
  (order, settings, courses) => {
    const {shares, own} = byShare(order, order?.lines ?? NO_LINES);
    return [
      ...shares.flatMap(({label, lines, cents}) => [
        ...lines.map(({id}) => ({key: id})),
        {key: label, label, cents},
      ]),
      ...cartRows(own, settings, courses),
    ];
  },
  STEADY,
);

export function selectCartLine(state, lineId) {
  const line = selectLine(state, lineId);
  const canChange = selectIsAmendable(state) && !line?.voided;
  return {
    line,
    canChange,
    sharedQty:
      line?.voided === false && sharedQtyOf(selectCurrentOrder(state), line),
    courseName: line && courseOf(line, selectCourses(state))?.name,
    grossCents: selectFiguresById(state)[lineId]?.grossCents,
    isSelected: canChange && selectSelectedLineId(state) === lineId,
  };
}

/** Only while nothing new waits to be sent, so that a double tap adds one round. */
export const selectOffersSameAgain = state =>
  selectIsAmendable(state) &&
  !selectLines(state).some(isNew) &&
  lastRound(selectCurrentOrder(state), selectSettings(state)).length > 0;

/** The bills that Send and Fire act on: the order, or the unpaid bills of its split and what they share. */
export function selectBillsToServe(state, orderId) {
  const bills = selectOrderAndParts(state, orderId);
  const getOrder = id => selectOrder(state, id);
  const root = bills[0] && rootOf(bills[0], getOrder);
  return [
    ...bills.filter(isAmendable),
    ...(root?.status === 'split' ? [asSender(root, getOrder)] : []),
  ];
}

export const selectSendCount = state =>
  sumBy(selectBillsToServe(state), bill =>
    unitCount(planSend(bill, selectCourses(state)).toSend),
  );

export const selectCourseToFire = state =>
  nextToFire(
    {lines: selectBillsToServe(state).flatMap(bill => bill.lines)},
    selectCourses(state),
  )?.name;

export const selectOffersNotes = state =>
  selectSetting(state, 'order.lineNotes') ||
  selectSetting(state, 'order.quickNotes').length > 0;

function selectOrderAndParts(state, orderId = selectCurrentOrderId(state)) {
  const order = selectOrder(state, orderId);
  return order
    ? [order, ...descendantsOf(order, id => selectOrder(state, id))]
    : [];
}

/** The order itself, or after a split its first bill that is still open. */
export const selectBillToPay = state => selectOrderAndParts(state).find(isOpen);

/** What has been paid on the order or its parts, while some of it is still to pay. */
export function selectPaidSoFar(state) {
  const bills = selectOrderAndParts(state);
  return bills.some(isOpen) ? sumBy(bills, paidCents) : 0;
}

export const selectOrderedCounts = createSelector([selectLines], orderedCounts);

/** `{id, title}` of each open order, with the bills of a split as one. */
export const selectOrderTabs = createSelector(
  [selectOpenOrders, selectOrderFinder, selectSettings],
  (orders, getOrder, settings) =>
    uniq(orders.map(order => rootOf(order, getOrder))).map(root => ({
      id: root.id,
      title: orderTitle(root, settings),
    })),
  STEADY,
);
