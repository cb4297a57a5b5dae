import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import {payingText} from '../../../localization/paying.js';
import {pilingUp} from '../../conflicts/crossedChanges.js';
import {keepDiscrepancy} from '../../conflicts/discrepancies.js';
import {holderOf, wasMadeOnDevice} from '../../conflicts/holder.js';
import {
  isUntouched,
  reportOverpayment,
  withdrawOverpayment,
  withKeptReplaced,
} from '../../conflicts/keptPayments.js';
import {Cents, Id, LIMITS, Reason} from '../../limits.js';
import {relatedOrders} from '../../orders/related.js';
import {withServiceRate} from '../../orders/charges.js';
import {
  hasPayments,
  isEditable,
  holdsMoney,
  isOpen,
  paidCents,
} from '../../orders/status.js';
import {broughtBy, reversed} from '../../payments/amounts.js';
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

function withEdit(tx, payment, edit, reason) {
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

function findPayment(orders, paymentId) {
  const isIt = ({id, usedCents}) => id === paymentId && !usedCents;
  const order = orders.find(each =>
    [...each.payments, ...each.overpayments].some(isIt),
  );
  const kept = order?.overpayments.find(isIt);
  return (
    order && {
      orderId: order.id,
      kept,
      payment: kept ?? order.payments.find(isIt),
    }
  );
}

function editKeptPayment(tx, orderId, edited) {
  const order = tx.save(
    withKeptReplaced(tx.order(orderId), edited.id, [edited]),
  );
  if (holdsMoney(edited)) {
    reportOverpayment(tx, order, edited);
  } else {
    withdrawOverpayment(tx, edited, 'withdrawn');
  }
}

/**
 * An edit says what was really taken. Where its bill can no longer take it, the difference from
 * what stands is kept. A payment that became an overpayment meanwhile is edited there.
 */
function keepEdits(tx, {edits, reason}) {
  const holder = wasMadeOnDevice(tx) && holderOf(tx);
  const orders = holder ? [holder, ...relatedOrders(tx, holder)] : [];
  const found = edits.map(({paymentId}) => findPayment(orders, paymentId));
  if (!holder || !tx.hasManager || !found.every(Boolean)) {
    tx.giveUp();
  }
  const unbooked = found.flatMap(({orderId, kept, payment}, index) => {
    const edited = withEdit(tx, payment, edits[index], reason);
    if (kept && isUntouched(tx, kept)) {
      editKeptPayment(tx, orderId, edited);
      return [];
    }
    return [broughtBy(edited), ...reversed([broughtBy(payment)])];
  });
  keepDiscrepancy(tx, unbooked);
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
      const short = {...after, status: 'billing', closedAt: null};
      // With its last payment cancelled, the rate follows the party again.
      const isRated = isEditable(short) && hasPayments(before);
      tx.save(isRated ? withServiceRate(short) : short);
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
  rescue: keepEdits,
  money: {bookedOn: order => order.payments.map(broughtBy), overwrites: true},
  tally: pilingUp(
    'edits',
    ({payments}) => payments.flatMap(({edits}) => edits),
    paidCents,
  ),
};
