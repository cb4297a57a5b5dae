import {applyChange} from '../../src/domain/engine/apply.js';
import {namedOrderIds} from '../../src/domain/engine/reads.js';
import {HANDLERS} from '../../src/domain/engine/registry.js';
import {
  keptNothing,
  listUnreadable,
  refusalEntryId,
} from '../../src/domain/engine/unreadable.js';
import {isId} from '../../src/domain/limits.js';
import {kindOf} from '../../src/domain/records/kinds.js';
import {movedStock} from '../../src/domain/sync/stock.js';
import {serverText} from '../../src/localization/server.js';
import {OWNER_ONLY, pairedMayWrite} from '../pairing/access.js';
import {digestOf, isCorrection, withdrawRefusal} from './outcomes.js';
import {isNumberTaken} from './receiptNumbers.js';

const LACKS_ID = {code: 'invalid', message: serverText.lacksId};

export const hasId = item => isId(item?.id);

/** Runs one of the domain's pure steps and puts what it wrote. `touched` is `[kind, id]` pairs. */
export async function enact(ledger, step, newIdPrefix) {
  const outcome = await ledger.evaluate(step, newIdPrefix);
  const {refusal, writes, stockMoves, error} = outcome;
  if (error) {
    ledger.log.error({err: error}, 'A change failed and was refused');
  }
  // One record that cannot be stored would fail the whole batch, at every retry.
  if (!writes.every(hasId)) {
    return {refusal: LACKS_ID, touched: []};
  }
  await ledger.load([
    ...writes.map(({kind, id}) => [kind, id]),
    ...stockMoves.map(({productId}) => ['stock', productId]),
  ]);
  const written = writes.map(({kind, id, data}) => ledger.put(kind, id, data));
  for (const {productId, delta} of stockMoves) {
    const stock = ledger.get('stock', productId);
    const moved = movedStock(stock, delta);
    if (moved && moved !== stock) {
      written.push(ledger.put('stock', productId, moved));
    }
  }
  return {
    refusal: refusal && {code: refusal.code, message: refusal.message},
    touched: written.map(({kind, id}) => [kind, id]),
    outcome,
  };
}

function applyPaired(ledger, change) {
  const outcome = applyChange(ledger, change);
  return outcome.writes.every(write => pairedMayWrite(change, write))
    ? outcome
    : {refusal: OWNER_ONLY, writes: [], stockMoves: []};
}

/** The outcome leaves out the orders that the change names, which its answer has anyway. */
async function outcomeOf(ledger, {numberedBills}, sent, {deviceId, isPaired}) {
  // A spread is several times slower here, where changes of every shape meet.
  const change = Object.assign({}, sent, {deviceId});
  function apply() {
    change.isNumberTaken = isNumberTaken(ledger, numberedBills, sent);
    return (isPaired ? applyPaired : applyChange)(ledger, change);
  }
  const {refusal, touched, outcome} = await enact(ledger, apply, `${sent.id}.`);
  const named = namedOrderIds(sent);
  const isUnnamed = ([kind, id]) => kind !== 'order' || !named.includes(id);
  const isWanted = ([kind]) => kindOf(kind).isInAnswerTo(sent);
  return {
    refusal,
    touched: touched.filter(isUnnamed).filter(isWanted),
    ...(outcome && keptNothing(sent, outcome) && {digest: digestOf(sent)}),
  };
}

/** It is listed under its content, so that its repeats make one entry. */
async function refuseWithoutId(ledger, sent) {
  if (!HANDLERS.has(sent?.type)) {
    return {refusal: LACKS_ID, touched: []};
  }
  const change = {...sent, id: digestOf(sent)};
  const {touched} = await enact(ledger, () => ({
    writes: listUnreadable(ledger, change, LACKS_ID),
    stockMoves: [],
  }));
  return {refusal: LACKS_ID, touched};
}

/** Applies a change, unless it is a repeat: `{refusal?, touched, isRepeat?}`. */
export async function judgeChange(ledger, past, change, batch) {
  if (!hasId(change)) {
    return refuseWithoutId(ledger, change);
  }
  const earlier = past.outcomes.of(change.id);
  if (earlier && !(await isCorrection(ledger, change, earlier))) {
    return {...earlier, isRepeat: true};
  }
  const outcome = await outcomeOf(ledger, past, change, batch);
  const isListedAgain = ([, id]) => id === refusalEntryId(change);
  if (earlier && !outcome.digest && !outcome.touched.some(isListedAgain)) {
    outcome.touched.push(...withdrawRefusal(ledger, change));
  }
  past.outcomes.add(change.id, outcome);
  return outcome;
}
