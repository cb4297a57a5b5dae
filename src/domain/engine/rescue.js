import {isNamedBy} from '../changes/ordering/pieces.js';
import {keepSentMarks} from '../changes/ordering/ticket.js';
import {raiseAttention, takenCentsOf} from '../conflicts/attention.js';
import {keepUnbookedMoney} from '../conflicts/discrepancies.js';
import {entryNamed, namedBill} from '../conflicts/holder.js';
import {keepReceiptNumber} from '../conflicts/otherReceipts.js';

function itemsNamed(order, payload) {
  const {units, seen = units, note} = payload;
  const line = order?.lines.find(isNamedBy(payload));
  return line
    ? [{name: line.name, qty: seen?.qty ?? line.qty, instructions: note ?? ''}]
    : [];
}

function report(tx, payload, refusal) {
  if (keepUnbookedMoney(tx)) {
    return;
  }
  const order = namedBill(tx);
  const payout = tx.handler.money?.payout?.(tx, payload);
  raiseAttention(tx, 'refused', order, {
    changeType: tx.change.type,
    message: refusal.message,
    items: itemsNamed(order, payload),
    discount: payload.discount ?? null,
    amountCents: entryNamed(tx)?.amountCents ?? payout?.cents ?? null,
    ...takenCentsOf(tx.change),
  });
}

/**
 * A refused change has already happened on its device. Its own `rescue` keeps its food and money,
 * and failing that it is reported. `transact(work)` runs `work(tx)` in a new transaction.
 */
export function keepRefusedChange(outcome, transact, rescue = report) {
  const attempt = work =>
    transact(tx => {
      work(tx, tx.change.payload, outcome.refusal);
      keepSentMarks(tx);
      keepReceiptNumber(tx);
    });
  const rescued = attempt(rescue);
  const {writes, stockMoves, refusal} = rescued.refusal
    ? attempt(report)
    : rescued;
  const error = outcome.error ?? rescued.error;
  return {
    ...outcome,
    writes,
    stockMoves,
    error,
    ...(refusal && {isUnlisted: true}),
  };
}
