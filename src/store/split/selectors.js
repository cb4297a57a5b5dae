import {rootOf, undoObstacle} from 'domain/orders/family';
import {nextOpenPart, partsAround} from 'domain/payments/parts';
import {selectOrder} from 'store/records/selectors';

export function selectSplitRoot(state, orderId) {
  const order = selectOrder(state, orderId);
  return order && rootOf(order, id => selectOrder(state, id));
}

export function selectCanUndoSplit(state, orderId) {
  const order = selectOrder(state, orderId);
  return Boolean(order) && !undoObstacle(order, id => selectOrder(state, id));
}

/** A new array each time: compare it with `shallowEqual`. */
export function selectParts(state, orderId) {
  const order = selectOrder(state, orderId);
  return order ? partsAround(order, id => selectOrder(state, id)) : [];
}

export const selectNextPartId = (state, orderId) =>
  nextOpenPart(selectParts(state, orderId), orderId)?.id;
