import {payableBillsOf, rootOf} from '../orders/family.js';
import {isOpen} from '../orders/status.js';

/** All the parts of the split that a bill belongs to; none if it was never split. */
export const partsAround = (order, getOrder) =>
  payableBillsOf(rootOf(order, getOrder), getOrder);

/** The part to pay after this one: the next that is open, or else one that was passed over. */
export function nextOpenPart(parts, orderId) {
  const index = parts.findIndex(({id}) => id === orderId);
  return [...parts.slice(index + 1), ...parts].find(isOpen);
}
