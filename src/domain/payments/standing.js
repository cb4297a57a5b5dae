import last from 'lodash/last.js';
import {balanceCents} from '../orders/status.js';
import {dueBy, withoutCashRounding} from './cashRounding.js';
import {standingPayments} from './records.js';

/**
 * How a bill stands with its payments, the last of which decides the cash rounding:
 * - `settled`;
 * - `short` or `over`, by `cents`;
 * - `unrounded`: the last is cash that covers the balance, but not the `cents` that it rounds to.
 */
export function standingOf(order) {
  const leftCents = balanceCents(withoutCashRounding(order));
  const closing = last(standingPayments(order)) ?? {amountCents: 0};
  const beforeCents = leftCents + closing.amountCents;
  if (beforeCents < 0) {
    return {state: 'over', cents: -leftCents};
  }
  const dueCents = dueBy(closing, order, beforeCents);
  if (closing.amountCents === dueCents) {
    return {state: 'settled', cents: 0};
  }
  if (closing.amountCents > dueCents) {
    return {state: 'over', cents: closing.amountCents - dueCents};
  }
  return leftCents > 0
    ? {state: 'short', cents: leftCents}
    : {state: 'unrounded', cents: dueCents};
}

/** What a payment becomes under another method, so that a bill that it settled stays settled. */
export function amountUnder(method, order, paymentId) {
  const {amountCents} = order.payments.find(({id}) => id === paymentId);
  const isClosing =
    last(standingPayments(order))?.id === paymentId &&
    standingOf(order).state === 'settled';
  const beforeCents = balanceCents(withoutCashRounding(order)) + amountCents;
  return isClosing ? dueBy(method, order, beforeCents) : amountCents;
}
