import pick from 'lodash/pick.js';
import * as v from 'valibot';
import {payingText} from '../../../localization/paying.js';
import {unknownOrder} from '../../conflicts/followOn.js';
import {holderOf} from '../../conflicts/holder.js';
import {withOverpayments} from '../../conflicts/keptPayments.js';
import {Cents, Id, LIMITS, textUpTo} from '../../limits.js';
import {paidBy} from '../../payments/edits.js';
import {standingOf} from '../../payments/standing.js';
import {divideTender} from '../../payments/tender.js';
import {SEND_FIELDS} from '../ordering/kitchen.js';
import {activeMethod, payableOrder} from './guards.js';
import {closeSettled, readyToPay} from './settling.js';
import {askAboutTender, checkFits, checkTender} from './tenderChecks.js';

const FIGURES = ['amountCents', 'tipCents', 'tenderedCents', 'changeCents'];

const Figures = v.pipe(
  v.object(v.entriesFromList(FIGURES, Cents)),
  v.check(
    ({amountCents, tipCents, tenderedCents, changeCents}) =>
      tenderedCents - changeCents === amountCents + tipCents,
    payingText.figuresDiffer,
  ),
);

/** The payment to record. It does not read the bill, so a rescue can keep it as it was taken. */
function takenPayment(tx) {
  const {paymentId, methodId, payment, reference} = tx.change.payload;
  const taken = tx.stamp();
  return {
    id: paymentId,
    ...paidBy(activeMethod(tx, methodId)),
    ...pick(payment, FIGURES),
    reference: reference || null,
    takenBy: taken.staffId,
    takenAt: taken.at,
    taken,
    returned: null,
    edits: [],
  };
}

const holdsPayment = ({payments, overpayments}, paymentId) =>
  [...payments, ...overpayments].some(({id}) => id === paymentId);

/** The money was taken, so it is kept whole beside its bill, as an overpayment. */
function keepPayment(tx, payload, refusal) {
  const {tenderedCents, tipCents = 0} = payload;
  // Another program gives no `payment`, only what was tendered.
  if (!payload.payment) {
    if (refusal.code !== 'billClosed' || !(tenderedCents > tipCents)) {
      tx.giveUp();
    }
    const amountCents = tenderedCents - tipCents;
    payload.payment = {amountCents, tipCents, tenderedCents, changeCents: 0};
  }
  const holder = holderOf(tx) ?? {
    ...tx.save(unknownOrder(tx)),
    status: 'dropped',
  };
  if (!holdsPayment(holder, payload.paymentId)) {
    tx.save(withOverpayments(tx, holder, [takenPayment(tx)]));
  }
}

export const takePayment = {
  schema: v.object({
    orderId: Id,
    paymentId: Id,
    methodId: Id,
    tenderedCents: v.optional(Cents),
    tipCents: v.optional(Cents),
    portionCents: v.optional(Cents),
    keepsChange: v.optional(v.boolean()),
    isUntyped: v.optional(v.boolean()),
    isCashless: v.optional(v.boolean()),
    reference: v.optional(textUpTo(LIMITS.nameLength)),
    payment: v.optional(Figures),
    ...SEND_FIELDS,
  }),
  storeFirst: true,
  apply(tx, tender) {
    if (holdsPayment(tx.heirOf(tender.orderId), tender.paymentId)) {
      return;
    }
    const before = readyToPay(tx, payableOrder(tx, tender.orderId));
    const method = activeMethod(tx, tender.methodId);
    tx.decide('payment', () => divideTender(before, method, tender));
    const payment = takenPayment(tx);
    checkFits(tx, before, payment);
    checkTender(tx, payment, tender);

    const after = {...before, payments: [...before.payments, payment]};
    const closes = standingOf(after).state === 'settled';
    askAboutTender(tx, payment, tender, closes);
    const order = closes ? closeSettled(tx, after) : tx.save(after);
    tx.emit({type: 'payment.taken', order, payment});
    if (closes) {
      tx.emit({type: 'bill.closed', order});
    }
  },
  rescue: keepPayment,
};
