import assert from 'node:assert/strict';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {assertNear} from '../assertions.js';
import {isPaidInto, liveLines} from '../bill.js';
import {
  roundingSlack,
  shareOut,
  slackCents,
  stepOf,
  worthCents,
} from '../prices.js';
import {sendOnPayment} from './payments.js';

function equalAmounts({settings}, bill, count) {
  const steps = bill.owedCents / stepOf(bill);
  const each = Math.floor(steps / count);
  const shares =
    settings['split.remainder'] === 'spread'
      ? shareOut(steps, Array(count).fill(1))
      : [steps - each * (count - 1), ...Array(count - 1).fill(each)];
  return shares.map(share => share * stepOf(bill));
}

const pieceOf = (line, fraction) => ({
  ...line,
  qty: line.qty * fraction,
  figures: {worthCents: line.figures.worthCents * fraction},
});

function partsByItem(bill, plan) {
  const weightsOf = ({id}) => plan.lines.find(each => each.lineId === id).parts;
  return times(plan.lines[0].parts.length, position => ({
    lines: liveLines(bill)
      .filter(line => weightsOf(line)[position] > 0)
      .map(line =>
        pieceOf(line, weightsOf(line)[position] / sum(weightsOf(line))),
      ),
  })).filter(({lines}) => lines.length > 0);
}

/** Each part's lines, and what it owes where the rules say so to the cent. */
function plannedParts(ledger, bill, plan) {
  if (plan.mode === 'by item') {
    return partsByItem(bill, plan);
  }
  const isEven = plan.mode === 'equal';
  const amounts = isEven
    ? equalAmounts(ledger, bill, plan.count)
    : [...plan.amounts, bill.owedCents - sum(plan.amounts)];
  return amounts.map(owedCents => {
    assert(owedCents > 0, 'A bill of nothing');
    const fraction = isEven ? 1 / plan.count : owedCents / bill.owedCents;
    return {
      owedCents,
      lines: liveLines(bill).map(line => pieceOf(line, fraction)),
    };
  });
}

function openPart(ledger, parent, id, {lines, owedCents}) {
  const shown = ledger.shown(id);
  lines.forEach((line, index) =>
    assertNear(shown.lines[index].qty, line.qty, 1e-4, `A quantity on ${id}`),
  );
  if (owedCents === undefined) {
    const slack = slackCents(lines) + roundingSlack(parent);
    assertNear(shown.owedCents, worthCents(lines), slack, `The part ${id}`);
  }
  return ledger.open({
    ...parent,
    id,
    parentId: parent.id,
    guestCount: shown.guestCount,
    discount: shown.discount,
    lines: lines.map((line, index) => ({
      ...line,
      qty: shown.lines[index].qty,
      discount: shown.lines[index].discount,
    })),
    owedCents: owedCents ?? shown.owedCents,
    payments: [],
    kept: [],
    strays: [],
  });
}

const descendantsOf = (ledger, bill) =>
  bill.childIds
    .map(id => ledger.bill(id))
    .flatMap(child => [child, ...descendantsOf(ledger, child)]);

const isUndoable = part => part.state === 'open' && !isPaidInto(part);

const chargesOf = bill => pick(bill, ['isWaived', 'isExempt']);

const areAlike = parts =>
  parts.every(part => isEqual(chargesOf(part), chargesOf(parts[0])));

/** The whole bill takes over all that was done to its parts, and owes what they did. */
function undo(ledger, {orderId}) {
  const bill = ledger.bill(orderId);
  const parts = ledger.partsOf(bill);
  assert(parts.every(isUndoable), 'A split was undone after a payment');
  assert(areAlike(parts), 'An undo changed a part’s charges');
  const descendants = descendantsOf(ledger, bill);
  const lines = [bill, ...descendants].flatMap(each => each.lines);
  Object.assign(bill, chargesOf(parts[0]), {
    state: 'open',
    childIds: [],
    lines: [...parts.flatMap(liveLines), ...lines.filter(line => line.voided)],
  });
  for (const part of descendants) {
    // A receipt number is never lost, so a part that has one stays on record.
    if (part.soldOn) {
      const kept = {lines: liveLines(part), voidedOn: ledger.day};
      Object.assign(part, {state: 'voided', isUndone: true, ...kept});
    } else {
      part.state = 'dropped';
      bill.payments.push(...part.payments);
    }
  }
  const {owedCents} = ledger.shown(orderId);
  assertNear(
    owedCents,
    sumBy(parts, 'owedCents'),
    0,
    'What is owed after an undo',
  );
  ledger.takeOverPrice(bill);
}

export const splitEntries = {
  'split.make': {
    post(ledger, {orderId, plan}) {
      const bill = ledger.bill(orderId);
      assert(!isPaidInto(bill), 'A bill with a payment was split');
      sendOnPayment(ledger, bill);
      const {childIds} = ledger.shown(orderId);
      const parts = plannedParts(ledger, bill, plan).map((part, index) =>
        openPart(ledger, bill, childIds[index], part),
      );
      assert.equal(sumBy(parts, 'owedCents'), bill.owedCents);
      bill.childIds = parts.map(part => part.id);
      bill.state = 'split';
    },
  },
  'split.undo': {
    // Once every part has had a receipt, the guests have left.
    isRightful: (ledger, bill) =>
      bill.state === 'split' &&
      ledger.partsOf(bill).every(isUndoable) &&
      areAlike(ledger.partsOf(bill)) &&
      ledger.partsOf(bill).some(part => !part.soldOn),
    post: undo,
  },
};
