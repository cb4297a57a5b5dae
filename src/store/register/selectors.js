import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import {cartRows} from 'domain/orders/cart';
import {orderedCounts} from 'domain/orders/lines';
import {offersTakeaway} from 'domain/orders/tables';
import {rootOf} from 'domain/splits/family';
import {
  selectAll,
  selectOpenOrders,
  selectOrder,
  selectSetting,
  selectSettings,
} from 'store/records/selectors';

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

export const selectOffersTakeaway = state =>
  offersTakeaway(key => selectSetting(state, key));

const selectLines = state => selectCurrentOrder(state)?.lines ?? NO_LINES;

export const selectLine = (state, lineId) =>
  selectLines(state).find(line => line.id === lineId);

export const selectSheet = state => state.register.sheet;

export const selectSelectedLineId = state => state.register.lineId;

/** The seat that new items go to. It lapses if that guest has left. */
export function selectSeat(state) {
  const {seat} = state.register;
  return selectIsAtTable(state) && seat <= selectCurrentOrder(state).guestCount
    ? seat
    : null;
}

export const selectCourse = state =>
  selectIsAtTable(state) ? state.register.course : null;

export const selectCartRows = createSelector(
  [selectLines, selectSettings],
  cartRows,
);

export const selectOrderedCounts = createSelector([selectLines], orderedCounts);

/** The open orders, with the bills of a split as one. */
export const selectOpenOrderIds = createSelector(
  [selectOpenOrders, state => selectAll(state, 'order')],
  (orders, byId) => uniq(orders.map(order => rootOf(order, id => byId[id]).id)),
  STEADY,
);
