import {refundText} from '../../localization/refund.js';
import {daysBetween} from '../calendar.js';
import {isInUse} from '../catalogue/records.js';
import {wasSplit} from '../orders/status.js';
import {paidMethods, payoutsAsPaid} from '../payments/methods.js';
import {shareByAmounts} from '../splits/figures.js';
import {addUp, billedLines, roundedTo} from '../totals.js';
import {figuresOfAmount, figuresOfLines} from './figures.js';
import {refundableCents} from './remaining.js';

/** Why this bill cannot be refunded on that business day, if it cannot. */
export function refundObstacle(order, {enabled, days, today}) {
  if (!enabled) {
    return refundText.off;
  }
  if (wasSplit(order)) {
    return refundText.isSplit;
  }
  if (order.status !== 'paid') {
    return refundText.notPaid;
  }
  if (refundableCents(order) <= 0) {
    return refundText.allRefunded;
  }
  return days > 0 && daysBetween(order.day, today) > days
    ? refundText.tooOld(days)
    : undefined;
}

/** Whether a bill offers Refund. One that is too old does, and then says so. */
export const offersRefund = (order, settings) =>
  !refundObstacle(order, {enabled: settings['refund.enabled'], days: 0});

function capError(order, method, cents, format) {
  const paid = paidMethods(order).find(
    each => each.methodId === method.methodId,
  );
  const most = paid?.amountCents ?? 0;
  return (
    cents > most && refundText.methodCap(method.methodName, format.amount(most))
  );
}

const isTouched = ({grossCents, serviceCents, taxes}) =>
  grossCents > 0 || serviceCents > 0 || taxes.some(tax => tax.amountCents > 0);

function withoutUntouchedLines(lines, totals) {
  const touched = lines.filter((line, index) => isTouched(totals.lines[index]));
  return roundedTo(
    addUp(touched, totals.lines.filter(isTouched)),
    totals.totalCents,
  );
}

/**
 * What a refund of `lines` or of `amountCents` gives back, for the preview and for the refund
 * itself: `{refunds, note?}` or `{error}`. The note says why it is not what was asked for.
 * Without a `method` it goes back the way the bill was paid, as one record for each method.
 */
export function planRefund(order, request, {sameMethod, format}) {
  const {lines, method} = request;
  const taken = (lines ? figuresOfLines : figuresOfAmount)(
    order,
    request,
    format,
  );
  const cents = taken.totals?.totalCents;
  const error =
    taken.error ??
    (method && sameMethod && capError(order, method, cents, format));
  if (error) {
    return {error};
  }
  const payouts = method
    ? [{...method, amountCents: cents}]
    : payoutsAsPaid(order, cents);
  const billed = billedLines(order);
  const totals = shareByAmounts(
    billed,
    taken.totals,
    payouts.map(payout => payout.amountCents),
  );
  return {
    note: taken.note,
    refunds: payouts.map((payout, index) => ({
      ...payout,
      totals: withoutUntouchedLines(billed, totals[index]),
      lines: index === 0 ? taken.lines : [],
    })),
  };
}

/** A method as a refund names it. One that paid the bill serves even if it is no longer in use. */
export function refundMethod(order, methodId, record) {
  const paid = paidMethods(order).find(each => each.methodId === methodId);
  if (paid || !isInUse(record)) {
    return paid;
  }
  return {methodId, methodName: record.name, isCash: record.isCash};
}
