import filter from 'lodash/filter.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {payingText} from '../../localization/paying.js';
import {daysBetween} from '../calendar.js';
import {paidCents} from '../orders/status.js';
import {payoutsAsPaid} from './methods.js';

/** A payment is cancelled by editing its amount to 0. */
export const isCancelled = payment =>
  payment.amountCents === 0 && payment.edits.length > 0;

export const standingPayments = order =>
  order.payments.filter(payment => !isCancelled(payment));

export const refundedCents = order => sumBy(order.refunds, 'amountCents');

/** After pay.editDays a paid bill can be refunded, but no longer edited or voided. */
export const isPastCorrecting = (order, editDays, today) =>
  order.status === 'paid' &&
  editDays > 0 &&
  daysBetween(order.day, today) > editDays;

/**
 * What voiding a bill returns to the guest, by method: payments less refunds,
 * and the tips that came with them.
 */
export function handBack(order) {
  const payouts = payoutsAsPaid(order, paidCents(order) - refundedCents(order));
  return uniqBy(order.payments, 'methodId')
    .map(({methodId, methodName}) => ({
      methodId,
      methodName,
      amountCents: sumBy(filter(payouts, {methodId}), 'amountCents'),
      tipCents: sumBy(filter(order.payments, {methodId}), 'tipCents'),
    }))
    .filter(row => row.amountCents + row.tipCents > 0);
}

/** "Card 44.00 (with 4.00 tip), Cash 20.00" */
export const sumsText = (rows, {amount}) =>
  rows
    .map(({methodName, amountCents, tipCents = 0}) =>
      payingText.handBackSum(
        methodName,
        amount(amountCents + tipCents),
        tipCents > 0 && amount(tipCents),
      ),
    )
    .join(', ');

export const handBackText = (order, format) =>
  sumsText(handBack(order), format);
