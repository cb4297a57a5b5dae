import sumBy from 'lodash/sumBy.js';
import {assertNear, assertSame} from './assertions.js';
import {liveLines} from './bill.js';
import {
  figuresByTheBook,
  owedByTheBook,
  slackCents,
  stepOf,
  unitCents,
  worthCents,
} from './prices.js';

const owedOn = bill => `What is owed on ${bill.id}`;

const lineDiscountsOf = bill =>
  Object.fromEntries(
    liveLines(bill)
      .filter(line => line.discount?.value || line.skipsBillDiscount)
      .map(line => [line.id, [line.discount, line.skipsBillDiscount]]),
  );

function checkWholeBill(shown, bill) {
  // Tax is rounded by the line, so the till's lines are priced, once they hold the right items.
  const cut = {...bill, lines: shown.lines};
  const [afresh, owed] = [figuresByTheBook(cut), owedByTheBook(cut)];
  if (sumBy(afresh, 'worthCents') !== bill.keptAtCents) {
    assertNear(shown.owedCents, owed, 0, owedOn(bill));
    const figures = liveLines(shown).map(line => line.figures);
    assertSame(figures, afresh, `The lines of ${bill.id}`);
    return;
  }
  // The odd cents that a move left stand whenever the bill is priced as it was then.
  const slack = slackCents(shown.lines);
  assertNear(worthCents(shown.lines), bill.keptAtCents, slack, owedOn(bill));
}

/** An amount that was off the whole bill stays with the lines that it was shared over. */
function asPlainBill(part) {
  if (!part.hasInheritedDiscount || part.discount.type !== 'amount') {
    return part;
  }
  const lines = liveLines(part).map(line => {
    const {type, value = 0} = line.discount ?? {};
    const own =
      type === 'pct' ? (unitCents(line) * line.qty * value) / 100 : value;
    const cents = own + (line.inheritedOffEach ?? 0) * line.qty;
    return {...line, discount: {type: 'amount', value: Math.round(cents)}};
  });
  return {...part, lines, discount: undefined};
}

/** A part comes to what a plain bill would, but for the cents that the split gave it or took. */
function checkPart(shown, part, before) {
  const afresh = bill => figuresByTheBook(asPlainBill(bill));
  const drift = sumBy(
    afresh(before).map((figures, index) => [
      figures,
      liveLines(before)[index].figures,
    ]),
    ([fresh, held]) =>
      Math.abs(fresh.worthCents - held.worthCents) +
      slackCents([]) * Math.abs(fresh.grossCents - held.grossCents),
  );
  const slack = drift + slackCents(part.lines);
  const cents = worthCents(shown.lines);
  assertNear(cents, sumBy(afresh(part), 'worthCents'), slack, owedOn(part));
  const rounding = Math.abs(before.owedCents - worthCents(before.lines));
  assertNear(
    shown.owedCents,
    cents,
    Math.max(stepOf(part) - 1, rounding),
    owedOn(part),
  );
}

/** Holds the till's bill to the ledger's. `before` is given if its price may have changed. */
export function checkOwed(shown, bill, before) {
  assertSame(
    {discount: shown.discount},
    {discount: bill.discount},
    `Bill ${bill.id}`,
  );
  if (before && bill.parentId) {
    checkPart(shown, bill, before);
    return;
  }
  assertSame(
    lineDiscountsOf(shown),
    lineDiscountsOf(bill),
    `The discounts on ${bill.id}`,
  );
  if (before) {
    checkWholeBill(shown, bill);
  } else {
    assertNear(shown.owedCents, bill.owedCents, 0, owedOn(bill));
  }
}
