import * as v from 'valibot';
import {conflictText} from '../../../localization/conflicts.js';
import {closeAttention, raiseAttention} from '../../conflicts/attention.js';
import {
  discrepancyEntryId,
  goneBack,
  moneyMoved,
} from '../../conflicts/discrepancies.js';
import {entryNamed, wasMadeOnDevice} from '../../conflicts/holder.js';
import {
  isStillKept,
  paymentEntryId,
  reportOverpayment,
  withKeptReplaced,
} from '../../conflicts/keptPayments.js';
import {Cents, Id} from '../../limits.js';
import {balanceCents} from '../../orders/status.js';
import {discrepanciesOf, wholeCents} from '../../payments/amounts.js';
import {dueBy} from '../../payments/cashRounding.js';
import {standingOf} from '../../payments/standing.js';
import {SEND_FIELDS} from '../ordering/kitchen.js';
import {payableOrder} from '../paying/guards.js';
import {closeSettled, readyToPay} from '../paying/settling.js';

// Kept money can be dealt with long after its entry has left the device, so it is found on its bill.

const refuseAsResolved = tx =>
  tx.refuse('alreadyResolved', conflictText.alreadyResolved);

function holdingOrder(tx) {
  const orderId = entryNamed(tx)?.orderId ?? tx.change.payload.orderId;
  return orderId ? tx.order(orderId) : refuseAsResolved(tx);
}

const keptPayment = (tx, attentionId) =>
  holdingOrder(tx).overpayments.find(
    payment => paymentEntryId(payment) === attentionId && isStillKept(payment),
  ) ?? refuseAsResolved(tx);

const replaceKept = (tx, kept, replacements) =>
  tx.save(withKeptReplaced(holdingOrder(tx), kept.id, replacements));

function close(tx) {
  const entry = entryNamed(tx);
  if (entry) {
    closeAttention(tx, entry, tx.change.payload.resolution);
  }
}

/** Reports that the change's device counted this much as paid, and the bill does not. */
const reportUnapplied = (tx, bill, amountCents, message) =>
  raiseAttention(tx, 'unapplied', bill, {
    deviceId: tx.change.deviceId ?? null,
    amountCents,
    message,
  });

function payBill(tx, bill, payment) {
  const paid = {...bill, payments: [...bill.payments, payment]};
  const {state} = standingOf(paid);
  if (payment.amountCents === 0 || !['settled', 'short'].includes(state)) {
    tx.refuse('doesNotFit', conflictText.doesNotFit);
  }
  if (state === 'settled') {
    tx.emit({type: 'bill.closed', order: closeSettled(tx, paid)});
    return;
  }
  tx.save(paid);
  const missingCents = tx.change.payload.usedCents - payment.amountCents;
  if (missingCents > 0) {
    reportUnapplied(tx, paid, missingCents, conflictText.partlyUsed);
  }
}

/** Pays as much of a bill as the kept payment covers. What is left of it stays on the list. */
function putTowards(tx, {attentionId, billId}) {
  const isFromEntry = ({id, partOf = id}) =>
    paymentEntryId({id: partOf}) === attentionId;
  const target = tx.heirOf(billId);
  // Another manager put it towards the same bill.
  if (
    !tx.isFresh &&
    target.status === 'paid' &&
    target.payments.some(isFromEntry)
  ) {
    return;
  }
  const kept = keptPayment(tx, attentionId);
  const bill = readyToPay(tx, payableOrder(tx, billId));
  const dueCents = dueBy(kept, bill, balanceCents(bill));
  const amountCents = Math.min(kept.amountCents, dueCents);
  tx.decide('usedCents', () => amountCents);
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
  payBill(tx, bill, leftCents ? used : kept);
  if (leftCents === 0) {
    replaceKept(tx, kept, []);
    close(tx);
    return;
  }
  const usedCents = (kept.usedCents ?? 0) + amountCents;
  const left = {...exactly(leftCents, 0), usedCents};
  reportOverpayment(tx, replaceKept(tx, kept, [left]), left);
}

function handBack(tx, {attentionId}) {
  const kept = keptPayment(tx, attentionId);
  const payment = {...kept, returned: tx.stamp()};
  const order = replaceKept(tx, kept, [payment]);
  tx.emit({type: 'payment.returned', order, payment});
  close(tx);
}

function settleDiscrepancy(tx, {attentionId, resolution}) {
  const order = holdingOrder(tx);
  const all = discrepanciesOf(order);
  const found = all.find(each => discrepancyEntryId(each) === attentionId);
  // `recovered` may overrule `withdrawn`, but nothing overrules `recovered`.
  if (!found || found.recovered) {
    refuseAsResolved(tx);
  }
  const settled = {...found, withdrawn: null, [resolution]: tx.stamp()};
  tx.save({
    ...order,
    discrepancies: all.map(each => (each === found ? settled : each)),
  });
  close(tx);
}

const RESOLUTIONS = {
  seen: tx => entryNamed(tx)?.resolvedAt || close(tx),
  'handed back': handBack,
  applied: putTowards,
  recovered: settleDiscrepancy,
  withdrawn: settleDiscrepancy,
};

const TARGET = {attentionId: Id, orderId: v.optional(Id)};

function keepResolution(tx, payload, refusal) {
  const {billId, usedCents = entryNamed(tx)?.amountCents} = payload;
  if (!billId || !usedCents) {
    tx.giveUp();
  }
  reportUnapplied(tx, tx.heirOf(billId), usedCents, refusal.message);
}

function payout(tx, {resolution}) {
  const isUnbooked = wasMadeOnDevice(tx) && moneyMoved(tx).length === 0;
  const entry = resolution === 'handed back' && isUnbooked && entryNamed(tx);
  return (
    entry && {
      cents: wholeCents(entry),
      sources: order =>
        order.overpayments.filter(({id}) => id === entry.paymentId),
    }
  );
}

export const resolveAttention = {
  schema: v.variant('resolution', [
    v.object({
      ...TARGET,
      resolution: v.picklist(['seen', 'handed back', 'recovered', 'withdrawn']),
    }),
    v.object({
      ...TARGET,
      resolution: v.literal('applied'),
      billId: Id,
      usedCents: v.optional(Cents),
      ...SEND_FIELDS,
    }),
  ]),
  storeFirst: true,
  reads: {attentionId: 'attention'},
  apply(tx, payload) {
    tx.requireManager(conflictText.resolveTitle);
    const isRepeat =
      payload.resolution === entryNamed(tx)?.resolution &&
      (tx.isFresh || !wasMadeOnDevice(tx));
    if (!isRepeat) {
      RESOLUTIONS[payload.resolution](tx, payload);
    }
  },
  rescue: keepResolution,
  money: {bookedOn: goneBack, payout},
};
