import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import {payingText} from '../../../localization/paying.js';
import {goneBack} from '../../conflicts/discrepancies.js';
import {Cents, Id, LIMITS, listUpTo, Reason} from '../../limits.js';
import {
  handBack,
  handBackText,
  standingPayments,
  sumsText,
} from '../../payments/records.js';
import {
  earlierPayouts,
  givenBy,
  stillToHandBack,
  withPayoutsSettled,
} from './earlierPayouts.js';
import {checkCorrectable} from './guards.js';
import {issuingStamp} from './issuing.js';
import {withdrawFood} from './voidedFood.js';

/** Refuses a void if another device took a payment that the manager never saw, or handed back. */
function checkMoneySeen(tx, order, payouts) {
  const cents = sumBy(handBack(order), row => row.amountCents + row.tipCents);
  if (tx.decide('handBackCents', () => cents) < cents) {
    tx.refuse('paymentsChanged', payingText.paymentsChanged);
  }
  if (payouts.length > 0) {
    const [rest, given] = [
      stillToHandBack(order, payouts),
      givenBy(payouts),
    ].map(rows => sumsText(rows, tx.format));
    tx.confirm('handBack', payingText.handBackPrompt(rest, given));
  } else if (cents > 0) {
    const sums = handBackText(order, tx.format);
    tx.confirm('handBack', payingText.handBackPrompt(sums));
  }
}

export const voidBill = {
  schema: v.object({
    orderId: Id,
    reason: v.optional(Reason),
    restock: v.optional(v.boolean()),
    handBackCents: v.optional(Cents),
    payoutIds: v.optional(listUpTo(LIMITS.paymentsPerOrder, Id)),
    isLastPart: v.optional(v.boolean()),
  }),
  storeFirst: true,
  apply(tx, {orderId}) {
    const order = tx.order(orderId);
    checkCorrectable(tx, order);
    tx.requireManager(payingText.voidTitle);
    const voidReason = tx.askText('reason', {
      ...payingText.voidReasonPrompt,
      choices: tx.setting('void.reasons'),
    });
    const payouts = earlierPayouts(tx, order);
    checkMoneySeen(tx, order, payouts);

    const voidedBy = order.closed ? tx.stamp() : issuingStamp(tx);
    const voided = tx.save({
      ...withPayoutsSettled(tx, order, payouts),
      status: 'voided',
      isSettling: false,
      voidReason,
      voidedBy,
      day: order.closed?.day ?? voidedBy.day,
      closedAt: order.closed?.at ?? voidedBy.at,
      payments: order.payments.map(each => ({...each, returned: voidedBy})),
    });
    for (const payment of standingPayments(voided)) {
      tx.emit({type: 'payment.returned', order: voided, payment});
    }
    // Voiding an earlier day's bill returns no stock and tells the kitchen nothing.
    if (voided.day === voidedBy.day) {
      withdrawFood(tx, voided);
    }
  },
  money: {
    bookedOn: goneBack,
    payout: (_, {handBackCents}) => ({cents: handBackCents}),
  },
  printsVoidTicket: true,
};
