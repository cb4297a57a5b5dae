import last from 'lodash/last.js';
import sumBy from 'lodash/sumBy.js';
import {roundToStep} from '../money.js';
import {paidMethods, payoutsAsPaid} from '../payments/methods.js';
import {billRounding} from '../totals.js';
import {refundableCents} from './remaining.js';

/** Rounds the part of a refund that goes back in cash, but not past what cash brought in. */
function inCoins(order, method, cents, round) {
  const payout = method
    ? {...method, amountCents: cents}
    : last(payoutsAsPaid(order, cents));
  if (!order.rounding || !payout?.isCash) {
    return cents;
  }
  const taken = paidMethods(order).find(
    each => each.methodId === payout.methodId,
  );
  const most =
    taken?.amountCents >= payout.amountCents ? taken.amountCents : Infinity;
  return cents - payout.amountCents + Math.min(most, round(payout.amountCents));
}

/** What goes back for a typed amount. The whole remainder of a bill is never rounded. */
export function payableForAmount(order, method, cents) {
  const left = refundableCents(order);
  const round = cash => roundToStep(cash, order.rounding);
  return cents === left
    ? cents
    : Math.min(left, inCoins(order, method, cents, round));
}

/** What goes back for items. Earlier refunds' rounding is carried along, so that it never piles up. */
export function payableForItems(order, method, cents) {
  const carried = sumBy(order.refunds, refund => refund.totals.roundingCents);
  const round = exact =>
    exact &&
    roundToStep(Math.max(0, exact - carried), {
      ...order.rounding,
      mode: 'nearest',
    });
  return billRounding(order)?.stepCents > 1
    ? round(cents)
    : inCoins(order, method, cents, round);
}
