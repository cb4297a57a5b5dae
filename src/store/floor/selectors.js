import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {nextToFire} from 'domain/orders/courses';
import {payableBillsOf, rootOf} from 'domain/orders/family';
import {balanceCents, isEditable, isOpen} from 'domain/orders/status';
import {billsByTable, holdsTable, tableSummary} from 'domain/orders/tables';
import {
  selectCourses,
  selectList,
  selectOpenOrders,
  selectOrder,
  selectOrderFinder,
} from 'store/records/selectors';

const selectTables = state => selectList(state, 'table');

/** The areas that have tables, each with its `tables`. */
export const selectAreas = createSelector(
  [state => selectList(state, 'area'), selectTables],
  (areas, tables) => {
    const byArea = groupBy(tables, 'areaId');
    return areas
      .filter(area => byArea[area.id])
      .map(area => ({...area, tables: byArea[area.id]}));
  },
);

function seatingOf(bills, getOrder, courses) {
  const orders = uniq(bills.map(bill => rootOf(bill, getOrder))).map(order => ({
    order,
    parts: payableBillsOf(order, getOrder),
  }));
  const parts = orders.flatMap(each => each.parts);
  const summary = {
    ...tableSummary(bills),
    heldCourse: nextToFire({lines: bills.flatMap(bill => bill.lines)}, courses)
      ?.name,
    partCount: parts.length,
    partsLeft: parts.filter(isOpen).length,
    // Any of its orders leads the whole party in a move.
    orderId: orders[0]?.order.id,
  };
  return {orders, summary};
}

const FREE = seatingOf([]);

const selectSeatings = createSelector(
  [selectOpenOrders, selectOrderFinder, selectCourses],
  (open, getOrder, courses) =>
    mapValues(billsByTable(open), bills => seatingOf(bills, getOrder, courses)),
);

const selectSeating = (state, tableId) =>
  selectSeatings(state)[tableId] ?? FREE;

/** Flat values, so that a tile can compare them and draw only when its own table changes. */
export const selectTableSummary = (state, tableId) =>
  selectSeating(state, tableId).summary;

/** `[{order, parts}]`: a split counts as one order, with the bills that it became. */
export const selectOrdersAt = (state, tableId) =>
  selectSeating(state, tableId).orders;

/** Another bill at the order's table, which it could be joined with. */
export const selectOtherBill = (state, orderId) =>
  selectOrdersAt(state, selectOrder(state, orderId)?.tableId).find(
    ({order}) => order.id !== orderId && isEditable(order),
  )?.order;

/** What is still to pay on an order, or on the bills of its split. */
export function selectDueOn(state, orderId) {
  const getOrder = id => selectOrder(state, id);
  const order = getOrder(orderId);
  const bills = order ? [order, ...payableBillsOf(order, getOrder)] : [];
  return sumBy(bills.filter(isOpen), balanceCents);
}

/** Takeaways, reopened bills, and bills whose table was deleted on another device. */
export const selectBillsWithoutTable = createSelector(
  [selectOpenOrders, selectAreas],
  (orders, areas) => {
    const shown = new Set(
      areas.flatMap(area => area.tables.map(table => table.id)),
    );
    return orders.filter(
      order => !(holdsTable(order) && shown.has(order.tableId)),
    );
  },
);
