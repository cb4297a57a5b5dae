import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import {payingText} from '../../../localization/paying.js';
import {Cents, Id, LIMITS, Reason} from '../../limits.js';
import {isOpen, paidCents} from '../../orders/status.js';
import {withoutCashRounding} from '../../payments/cashRounding.js';
import {altersPayment, editedPayment, methodOf} from '../../payments/edits.js';
import {refundedCents} from '../../payments/records.js';
import {standingOf} from '../../payments/standing.js';
import {SEND_FIELDS} from '../ordering/kitchen.js';
import {activeMethod, checkCorrectable, checkTipsTaken} from './guards.js';
import {closeSettled, readyToPay} from './settling.js';
import {confirmLargeTip} from './tenderChecks.js';

// What an edit leaves out stays as it is.
const Edit = v.object({
  paymentId: Id,
  methodId: v.optional(Id),
  amountCents: v.optional(Cents),
  tipCents: v.optional(Cents),
});

const Edits = v.pipe(
  v.array(Edit),
  v.maxLength(LIMITS.paymentsPerOrder),
  v.check(
    edits => uniqBy(edits, 'paymentId').length === edits.length,
    payingText.editedTwice,
  ),
);

export function withEdit(tx, payment, edit, reason) {
  const {
    methodId = payment.methodId,
    amountCents = payment.amountCents,
    tipCents = payment.tipCents,
  } = edit;
  const method =
    methodId === payment.methodId
      ? methodOf(payment)
      : activeMethod(tx, methodId);
  if (tipCents > 0 && payment.tipCents === 0) {
    checkTipsTaken(tx);
  }
  const values = {method, amountCents, tipCents};
  return altersPayment(payment, values)
    ? editedPayment(payment, values, {at: tx.at, by: tx.stamp(), reason})
    : payment;
}

function withEdits(tx, order, {edits, reason}) {
  const payments = [...order.payments];
  for (const edit of edits) {
    const index = payments.findIndex(({id}) => id === edit.paymentId);
    if (index < 0) {
      tx.refuse('paymentMissing', payingText.paymentMissing);
    }
    payments[index] = withEdit(tx, payments[index], edit, reason);
  }
  if (payments.every((payment, index) => payment === order.payments[index])) {
    tx.refuse('nothingEdited', payingText.nothingEdited);
  }
  return withoutCashRounding({...order, payments});
}

function checkSums(tx, order, {state, cents}) {
  const {amount} = tx.format;
  if (state === 'over') {
    tx.refuse('overTotal', payingText.overTotal(amount(cents)));
  }
  if (state === 'unrounded') {
    tx.refuse('unrounded', payingText.unrounded(amount(cents)));
  }
  if (paidCents(order) < refundedCents(order)) {
    const refunded = amount(refundedCents(order));
    tx.refuse('belowRefunded', payingText.belowRefunded(refunded));
  }
}

export const editPayments = {
  schema: v.object({
    orderId: Id,
    edits: Edits,
    reason: v.optional(Reason),
    ...SEND_FIELDS,
  }),
  storeFirst: true,
  apply(tx, payload) {
    const before = tx.heirOf(payload.orderId);
    checkCorrectable(tx, before);
    const after = withEdits(tx, before, payload);
    const standing = standingOf(after);
    checkSums(tx, after, standing);
    after.payments
      .filter(({tipCents}, index) => tipCents > before.payments[index].tipCents)
      .forEach(each => confirmLargeTip(tx, each, `largeTip ${each.id}`));
    tx.requireManager(payingText.editTitle);
    tx.askText('reason', {
      ...payingText.editReasonPrompt,
      choices: tx.setting('pay.editReasons'),
    });

    if (standing.state === 'short') {
      tx.save({...after, status: 'billing', closedAt: null});
      return;
    }
    const {payments, totals} = after;
    const order = closeSettled(tx, {
      ...readyToPay(tx, before),
      payments,
      totals,
    });
    if (isOpen(before)) {
      tx.emit({type: 'bill.closed', order});
    }
  },
};
