import {reportUnapplied} from '../changes/attention/resolveAttention.js';
import {editPieces} from '../changes/ordering/editLine.js';
import {markSent} from '../changes/ordering/ticket.js';
import {keepPaymentEdit} from '../changes/paying/latePaymentEdits.js';
import {takenPayment} from '../changes/paying/takePayment.js';
import {raiseAttention} from '../conflicts/attention.js';
import {keepUnbookedMoney} from '../conflicts/discrepancies.js';
import {followOnBill, reportFollowOn} from '../conflicts/followOn.js';
import {entryNamed, holderOf} from '../conflicts/holder.js';
import {withOverpayments} from '../conflicts/keptPayments.js';
import {keepReceiptNumber} from '../conflicts/otherReceipts.js';
import {unknownOrder} from '../conflicts/unknownOrder.js';
import {relatedOrders} from '../orders/related.js';
import {isAmendable} from '../orders/status.js';

function keepItem(tx, apply) {
  const {payload} = tx.change;
  const named = tx.get('order', payload.orderId) && tx.heirOf(payload.orderId);
  // Another device saw nothing on the order and freed its table. Nothing was settled.
  if (named?.status === 'dropped') {
    tx.save({...named, status: 'open'});
    apply();
    return;
  }
  const bill = named ? followOnBill(tx, named) : unknownOrder(tx);
  payload.orderId = tx.save(bill).id;
  apply();
  reportFollowOn(tx, tx.order(bill.id));
}

function keepPayment(tx, _, refusal) {
  const {payload} = tx.change;
  const {tenderedCents, tipCents = 0} = payload;
  // A device says what it took. Of another program's tender, only that much is known.
  if (!payload.payment) {
    if (refusal.code !== 'billClosed' || !(tenderedCents > tipCents)) {
      tx.refuse(refusal.code, refusal.message);
    }
    const amountCents = tenderedCents - tipCents;
    payload.payment = {amountCents, tipCents, tenderedCents, changeCents: 0};
  }
  const holder = holderOf(tx) ?? {
    ...tx.save(unknownOrder(tx)),
    status: 'dropped',
  };
  tx.save(withOverpayments(tx, holder, [takenPayment(tx)]));
}

const isNamedBy =
  ({lineId, units, seen = units}) =>
  line =>
    line.id === lineId || line.originId === seen?.originId;

function keepEdit(tx, _, refusal) {
  const {payload} = tx.change;
  if (refusal.code !== 'billLocked') {
    tx.refuse(refusal.code, refusal.message);
  }
  editPieces(tx, tx.heirOf(payload.orderId), payload);
}

// The line may have gone to a follow-on bill, or been moved, since its device last heard.
function followLine(tx, apply, refusal) {
  const {payload} = tx.change;
  if (refusal.code === 'splitUndone') {
    tx.refuse(refusal.code, refusal.message);
  }
  const holder = relatedOrders(tx, tx.order(payload.orderId)).find(
    order => isAmendable(order) && order.lines.some(isNamedBy(payload)),
  );
  payload.orderId = holder?.id ?? tx.refuse(refusal.code, refusal.message);
  apply();
}

function itemsNamed(order, payload) {
  const {units, seen = units, note} = payload;
  const line = order?.lines.find(isNamedBy(payload));
  return line
    ? [{name: line.name, qty: seen?.qty ?? line.qty, instructions: note ?? ''}]
    : [];
}

function report(tx, _, refusal) {
  if (keepUnbookedMoney(tx, refusal)) {
    return;
  }
  const {type, payload, place} = tx.change;
  const entry = entryNamed(tx);
  const order = [payload.orderId, place?.rootId, entry?.orderId]
    .map(id => id && tx.get('order', id))
    .find(Boolean);
  raiseAttention(tx, 'refused', order, {
    changeType: type,
    message: refusal.message,
    items: itemsNamed(order, payload),
    discount: payload.discount ?? null,
    amountCents:
      payload.givenCents ?? payload.handBackCents ?? entry?.amountCents ?? null,
  });
}

function keepResolution(tx, _, refusal) {
  const {billId, usedCents = entryNamed(tx)?.amountCents} = tx.change.payload;
  if (!billId || !usedCents) {
    tx.refuse(refusal.code, refusal.message);
  }
  reportUnapplied(tx, tx.heirOf(billId), usedCents, refusal.message);
}

/** A payment or a split that was refused has still printed its ticket, which must not go again. */
function keepSentMarks(tx) {
  const {orderId, billId = orderId, ticket = []} = tx.change.payload;
  if (ticket.length > 0 && tx.get('order', billId)) {
    markSent(tx, tx.heirOf(billId), ticket);
  }
}

const RESCUES = new Map([
  ['line.add', keepItem],
  ['line.edit', keepEdit],
  ['payment.take', keepPayment],
  ['payment.edit', keepPaymentEdit],
  ['attention.resolve', keepResolution],
]);

const rescueFor = ({type, payload}) =>
  RESCUES.get(type) ?? (payload.lineId ? followLine : report);

/**
 * A change that was refused had already happened on its device. Its food and money are kept,
 * and whatever cannot be is reported. `transact(work)` runs `work(tx, apply)` from a clean slate.
 */
export function keepRefusedChange(change, outcome, transact) {
  const attempt = work =>
    transact((tx, apply) => {
      work(tx, apply, outcome.refusal);
      keepSentMarks(tx);
      keepReceiptNumber(tx);
    });
  const rescued = attempt(rescueFor(change));
  const {writes, stockMoves} = rescued.refusal ? attempt(report) : rescued;
  return {
    ...outcome,
    writes,
    stockMoves,
    error: outcome.error ?? rescued.error,
  };
}
