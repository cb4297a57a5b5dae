import {changeText} from '../../localization/changes.js';
import {adoptClosingBill} from '../conflicts/closingBill.js';
import {keepRefusedChange} from '../conflicts/lateChanges.js';
import {isEditable} from '../orders/status.js';
import {parseOrRefuse, Refusal} from './refusal.js';
import {HANDLERS} from './registry.js';
import {ChangeSchema} from './schema.js';
import {Transaction} from './transaction.js';

const NOTHING = {writes: [], stockMoves: [], events: []};

function begin(source, change, making) {
  const handler = HANDLERS.get(change.type);
  if (!handler) {
    throw new Refusal('unknownType', changeText.unknownType);
  }
  const payload = parseOrRefuse(handler.schema, change.payload);
  return new Transaction(source, {...change, payload}, making);
}

function run(tx) {
  const handler = HANDLERS.get(tx.change.type);
  if (!tx.staff && !handler.needsNoStaff) {
    tx.refuse('unknownStaff', changeText.unknownStaff);
  }
  handler.apply(tx, tx.change.payload);
}

const rootOf = (source, order) =>
  order.parentOrderId
    ? rootOf(source, source.get('order', order.parentOrderId))
    : order;

/** What the server needs in case the bill has moved on by the time that the change arrives. */
function witness(tx) {
  const {orderId} = tx.change.payload;
  const before = orderId && tx.source.get('order', orderId);
  if (!before) {
    return {};
  }
  const after = tx.order(orderId);
  const {tableId, tableLabel, parentOrderId} = before;
  const settles =
    isEditable(before) && !isEditable(after) && after.status !== 'dropped';
  return {
    place: {
      tableId,
      tableLabel,
      ...(parentOrderId && {rootId: rootOf(tx.source, before).id}),
    },
    ...(settles && {bill: {...before, totals: null}}),
  };
}

/**
 * Makes a change on a device: `{change, writes, stockMoves, events}` or `{refusal}`.
 * `making` is `{numbers, confirmed}`: the device's next numbers, and the questions agreed to.
 */
export function makeChange(source, draft, making) {
  try {
    const tx = begin(source, draft, making);
    run(tx);
    return {change: {...tx.change, ...witness(tx)}, ...tx.outcome()};
  } catch (error) {
    if (error instanceof Refusal) {
      return {refusal: {...error}};
    }
    throw error;
  }
}

/** A fault counts as a refusal too, so that one bad change never blocks those behind it. */
function attempt(work) {
  try {
    return work();
  } catch (error) {
    if (error?.isNotLoaded) {
      throw error;
    }
    return error instanceof Refusal
      ? {...NOTHING, refusal: {code: error.code, message: error.message}}
      : {
          ...NOTHING,
          refusal: {code: 'failed', message: changeText.failed},
          error,
        };
  }
}

/**
 * Applies a change that was made earlier, perhaps elsewhere: `{refusal?, writes, stockMoves}`.
 * A refused change still has writes, which keep its food and money and tell the manager.
 */
export function applyChange(source, sent) {
  return attempt(() => {
    const change = parseOrRefuse(ChangeSchema, sent);
    const transact = work =>
      attempt(() => {
        const tx = begin(source, change);
        work(tx, () => run(tx));
        return tx.outcome();
      });
    const outcome = transact((tx, apply) => {
      adoptClosingBill(tx);
      apply();
    });
    return outcome.refusal
      ? keepRefusedChange(change, outcome, transact)
      : outcome;
  });
}
