import {changeText} from '../../localization/changes.js';
import {keepCarriedWording} from '../changes/paying/issuing.js';
import {isInRestoredBill} from '../changes/restoring/restoreRecord.js';
import {adoptClosingBill} from '../conflicts/closingBill.js';
import {reportCrossing} from '../conflicts/crossedChanges.js';
import {keepUnbookedMoney} from '../conflicts/discrepancies.js';
import {keepReceiptNumber} from '../conflicts/otherReceipts.js';
import {isId} from '../limits.js';
import {currencyEvidence, inPresentCurrency} from './earlierCurrency.js';
import {evidenceOf} from './evidence.js';
import {parseOrRefuse, Refusal} from './refusal.js';
import {HANDLERS} from './registry.js';
import {keepRefusedChange} from './rescue.js';
import {ChangeSchema} from './schema.js';
import {Transaction} from './transaction.js';
import {listUnreadable} from './unreadable.js';

const NOTHING = {writes: [], stockMoves: [], events: []};
const FAILED = {code: 'failed', message: changeText.failed};

function begin(source, change, {check = parseOrRefuse, making}) {
  const handler = HANDLERS.get(change.type);
  if (!handler) {
    throw new Refusal('unknownType', changeText.unknownType);
  }
  const payload = check(handler.schema, change.payload);
  return new Transaction(source, {...change, payload}, {handler, making});
}

/** Makes a change on a device: `{change, writes, stockMoves, events}` or `{refusal}`. */
export function makeChange(source, draft, making) {
  try {
    const tx = begin(source, draft, {making});
    tx.apply();
    const change = {
      ...tx.change,
      ...evidenceOf(tx),
      ...currencyEvidence(source, tx.change.payload),
    };
    return {change, ...tx.outcome()};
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
    const isFault = !(error instanceof Refusal);
    const {code, message} = isFault ? FAILED : error;
    return {...NOTHING, refusal: {code, message}, ...(isFault && {error})};
  }
}

function judge(source, sent, check) {
  const {change, ...unread} = attempt(() => ({
    change: inPresentCurrency(source, check(ChangeSchema, sent)),
  }));
  if (!change) {
    return {...unread, isUnlisted: true};
  }
  const transact = work =>
    attempt(() => {
      const tx = begin(source, change, {check});
      keepCarriedWording(tx);
      work(tx);
      return tx.outcome();
    });
  const outcome = transact(tx => {
    if (!isInRestoredBill(tx)) {
      adoptClosingBill(tx);
      tx.apply();
      reportCrossing(tx);
      if (!tx.handler.money?.overwrites) {
        keepUnbookedMoney(tx);
      }
      keepReceiptNumber(tx);
    }
  });
  return outcome.refusal
    ? keepRefusedChange(outcome, transact, HANDLERS.get(change.type)?.rescue)
    : outcome;
}

function replay(source, sent, check) {
  const {isUnlisted, ...outcome} = judge(source, sent, check);
  return isUnlisted && isId(sent?.id)
    ? {...outcome, writes: listUnreadable(source, sent, outcome.refusal)}
    : outcome;
}

/**
 * Applies a change that was made earlier, perhaps elsewhere: `{refusal?, writes, stockMoves}`.
 * A refused change still has writes, which keep its food and money and tell the manager.
 */
export const applyChange = (source, sent) =>
  replay(source, sent, parseOrRefuse);

// Copied, because `tx.decide` may add to the payload.
const unchecked = (_schema, input) => ({...input});

/** As `applyChange`, on the device that made the change and checked its form then. */
export const replayOwnChange = (source, change) =>
  replay(source, change, unchecked);
