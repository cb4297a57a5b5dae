import {refundText} from '../../localization/refund.js';
import {figuresLess, noFigures, shareByAmounts} from '../splits/figures.js';
import {addUp, billedLines, roundedTo, unroundedCents} from '../totals.js';
import {paidFor, qtyIn} from './items.js';
import {refundableQty, remainingTotals} from './remaining.js';
import {payableForAmount, payableForItems} from './rounding.js';

// Each of these gives `{totals, lines, note?}` or `{error}`. `givenCents` is what a device has
// handed over already: it stands, whatever the same request comes to by now.

const shareWorth = (lines, totals, cents) =>
  cents >= totals.totalCents
    ? totals
    : shareByAmounts(lines, totals, [cents, totals.totalCents - cents])[0];

export function figuresOfAmount(order, request, {amount}) {
  const {amountCents, method, givenCents} = request;
  const left = remainingTotals(order);
  if (amountCents === 0) {
    return {error: refundText.zeroAmount};
  }
  if (Math.max(amountCents, givenCents ?? 0) > left.totalCents) {
    return {error: refundText.tooMuch(amount(left.totalCents))};
  }
  const cents = givenCents ?? payableForAmount(order, method, amountCents);
  if (cents === 0) {
    const step = order.rounding?.stepCents ?? 1;
    return {error: refundText.belowCoin(amount(step))};
  }
  return {
    totals:
      cents === left.totalCents
        ? left
        : roundedTo(shareWorth(billedLines(order), left, amountCents), cents),
    lines: [],
    note:
      cents === amountCents
        ? undefined
        : refundText.rounded(amount(amountCents), amount(cents)),
  };
}

function holds(figures, part) {
  const {grossCents, discountCents, serviceCents, taxes} = figuresLess(
    figures,
    part,
  );
  const amounts = taxes.map(tax => tax.amountCents);
  const netCents = grossCents - discountCents;
  return Math.min(netCents, discountCents, serviceCents, ...amounts) >= 0;
}

const figuresWorth = (lines, figures, cents) =>
  cents > 0
    ? shareWorth(lines, addUp(lines, figures), cents).lines
    : figures.map(noFigures);

/**
 * Takes `cents` from what is `left` of the lines. An earlier refund by amount took from every line,
 * so if an item no longer covers what was `paid` for it, the other lines make up the difference.
 */
function drawnFor(lines, left, paid, cents) {
  const own = lines.map((line, index) => {
    const worth = addUp([line], [paid[index]]).totalCents;
    return holds(left[index], paid[index])
      ? paid[index]
      : figuresWorth([line], [left[index]], worth)[0];
  });
  const shortCents = cents - addUp(lines, own).totalCents;
  if (shortCents <= 0) {
    return shortCents === 0 ? own : figuresWorth(lines, own, cents);
  }
  const rest = left.map((figures, index) => figuresLess(figures, own[index]));
  return figuresWorth(lines, rest, shortCents).map((more, index) =>
    figuresLess(left[index], figuresLess(rest[index], more)),
  );
}

function choiceError(order, chosen) {
  const lines = billedLines(order);
  if (chosen.some(({lineId}) => !lines.some(line => line.id === lineId))) {
    return refundText.lineUnknown;
  }
  const over = lines.find(
    line => qtyIn(chosen, line) > refundableQty(order, line),
  );
  return over && refundText.tooMany(over.name, refundableQty(order, over));
}

export function figuresOfLines(order, request, {amount}) {
  const {lines: chosen, method, givenCents} = request;
  const left = remainingTotals(order);
  const error =
    choiceError(order, chosen) ??
    (givenCents > left.totalCents &&
      refundText.tooMuch(amount(left.totalCents)));
  if (error) {
    return {error};
  }
  const lines = billedLines(order);
  const taken = lines.map((line, index) =>
    paidFor(order, line, order.totals.lines[index], qtyIn(chosen, line)),
  );
  const paid = taken.map(each => each.figures);
  const worth = addUp(lines, paid).totalCents;
  // The refund that ends a bill takes all that is left, its rounding too.
  const due =
    worth >= unroundedCents(left)
      ? left.totalCents
      : Math.min(left.totalCents, payableForItems(order, method, worth));
  const cents = givenCents ?? due;
  if (cents === 0) {
    return {error: refundText.worthNothing};
  }
  const drawn = drawnFor(
    lines,
    left.lines,
    paid,
    cents === due ? worth : cents,
  );
  const isCut = worth > Math.max(left.totalCents, unroundedCents(left));
  return {
    totals:
      cents === left.totalCents ? left : roundedTo(addUp(lines, drawn), cents),
    lines: taken.flatMap(each => each.item || []),
    note: isCut
      ? refundText.onlyLeft(amount(worth), amount(left.totalCents))
      : undefined,
  };
}
