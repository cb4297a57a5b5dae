import * as v from 'valibot';
import {conflictText} from '../../localization/conflicts.js';
import {SEND_FIELDS} from '../changes/ordering/index.js';
import {payableOrder} from '../changes/paying/guards.js';
import {closeSettled, readyToPay} from '../changes/paying/settling.js';
import {Id} from '../limits.js';
import {balanceCents} from '../orders/status.js';
import {dueBy} from '../payments/cashRounding.js';
import {standingOf} from '../payments/standing.js';
import {closeAttention} from './attention.js';
import {reportOverpayment} from './keptPayments.js';

const keptPayment = (tx, entry) =>
  tx.order(entry.orderId).overpayments.find(({id}) => id === entry.paymentId) ??
  tx.refuse('alreadyResolved', conflictText.alreadyResolved);

function replaceKept(tx, entry, replacements) {
  const order = tx.order(entry.orderId);
  const overpayments = order.overpayments.flatMap(payment =>
    payment.id === entry.paymentId ? replacements : payment,
  );
  return tx.save({...order, overpayments});
}

/** Pays as much of a bill as the kept payment covers. What is left of it stays on the list. */
function putTowards(tx, entry, billId) {
  const kept = keptPayment(tx, entry);
  const bill = readyToPay(tx, payableOrder(tx, billId));
  const dueCents = dueBy(kept, bill, balanceCents(bill));
  const amountCents = Math.min(kept.amountCents, dueCents);
  const leftCents = kept.amountCents - amountCents;
  const exactly = (cents, tipCents) => ({
    ...kept,
    amountCents: cents,
    tipCents,
    tenderedCents: cents + tipCents,
    changeCents: 0,
  });
  const used = {
    ...exactly(amountCents, kept.tipCents),
    id: tx.derivedId('used'),
    partOf: kept.partOf ?? kept.id,
  };
  const paid = {...bill, payments: [...bill.payments, leftCents ? used : kept]};
  const {state} = standingOf(paid);
  if (amountCents === 0 || !['settled', 'short'].includes(state)) {
    tx.refuse('doesNotFit', conflictText.doesNotFit);
  }
  if (state === 'settled') {
    tx.emit({type: 'bill.closed', order: closeSettled(tx, paid)});
  } else {
    tx.save(paid);
  }
  if (leftCents === 0) {
    replaceKept(tx, entry, []);
    closeAttention(tx, entry, 'applied');
    return;
  }
  const usedCents = (kept.usedCents ?? 0) + amountCents;
  const left = {...exactly(leftCents, 0), usedCents};
  reportOverpayment(tx, replaceKept(tx, entry, [left]), left);
}

export const resolveAttention = {
  schema: v.variant('resolution', [
    v.object({
      attentionId: Id,
      resolution: v.picklist(['seen', 'handed back']),
    }),
    v.object({
      attentionId: Id,
      resolution: v.literal('applied'),
      billId: Id,
      ...SEND_FIELDS,
    }),
  ]),
  storeFirst: true,
  apply(tx, {attentionId, resolution, billId}) {
    tx.requireManager(conflictText.resolveTitle);
    const entry = tx.get('attention', attentionId);
    if (!entry || entry.resolvedAt) {
      if (resolution === 'seen' || resolution === entry?.resolution) {
        return;
      }
      tx.refuse('alreadyResolved', conflictText.alreadyResolved);
    }
    if (resolution === 'applied') {
      putTowards(tx, entry, billId);
      return;
    }
    if (resolution === 'handed back') {
      const payment = {...keptPayment(tx, entry), returned: tx.stamp()};
      const order = replaceKept(tx, entry, [payment]);
      tx.emit({type: 'payment.returned', order, payment});
    }
    closeAttention(tx, entry, resolution);
  },
};
