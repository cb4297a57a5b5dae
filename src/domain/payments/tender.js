import {balanceCents} from '../orders/status.js';
import {dueBy} from './cashRounding.js';

/** What this payer is asked for: their portion when the rest is divided, else the balance. */
export function askedCents(order, method, portionCents) {
  const dueCents = dueBy(method, order, balanceCents(order));
  const portion = dueBy(method, order, portionCents ?? 0) || portionCents;
  return portion ? Math.min(portion, dueCents) : dueCents;
}

/**
 * What changes hands when an amount is entered. A tip is added to a card's
 * amount, as a terminal does, but is part of the cash that was handed over.
 */
export const tenderedFor = (method, enteredCents, tipCents) =>
  method.isCash ? enteredCents : enteredCents + tipCents;

/**
 * Divides a tender between the bill, the tip and the change, so that
 * tendered − change = amount + tip. With no `tenderedCents` it is exact.
 */
export function divideTender(order, method, tender) {
  const {tipCents = 0, portionCents, keepsChange = false} = tender;
  const asked = askedCents(order, method, portionCents);
  const {tenderedCents = asked + tipCents} = tender;
  const forBill = tenderedCents - tipCents;
  const overCents = method.isCash ? Math.max(forBill - asked, 0) : 0;
  return {
    amountCents: forBill - overCents,
    tipCents: keepsChange ? tipCents + overCents : tipCents,
    tenderedCents,
    changeCents: keepsChange ? 0 : overCents,
  };
}
