import sumBy from 'lodash/sumBy.js';
import {refundText} from '../../localization/refund.js';
import {roundToStep} from '../money.js';
import {noFigures, shareByAmounts, shareLine} from '../splits/figures.js';
import {quantityFields} from '../splits/quantity.js';
import {addUp, billedLines, roundedTo, unroundedCents} from '../totals.js';
import {
  refundableQty,
  remainingQuantity,
  remainingTotals,
} from './remaining.js';

export function figuresOfAmount(order, amountCents, format) {
  const left = remainingTotals(order);
  const restCents = left.totalCents - amountCents;
  if (amountCents === 0) {
    return {error: refundText.zeroAmount};
  }
  if (restCents < 0) {
    return {error: refundText.tooMuch(format.amount(left.totalCents))};
  }
  const amounts = restCents > 0 ? [amountCents, restCents] : [amountCents];
  return {
    totals: shareByAmounts(billedLines(order), left, amounts)[0],
    lines: [],
  };
}

function takeBack(order, line, figures, qty) {
  if (qty === 0) {
    return {figures: noFigures(figures)};
  }
  const {num, den} = remainingQuantity(order, line);
  const taken = Math.min(num, qty * den);
  return {
    figures:
      taken === num
        ? figures
        : shareLine(line, figures, [taken, num - taken])[0],
    item: {lineId: line.id, ...quantityFields({num: taken, den})},
  };
}

// Earlier refunds' rounding is carried along, so that it never piles up.
function payableCents(order, cents, stepCents) {
  if (stepCents === 1 || cents === 0) {
    return cents;
  }
  const carried = sumBy(order.refunds, refund => refund.totals.roundingCents);
  return roundToStep(Math.max(0, cents - carried), {
    stepCents,
    mode: 'nearest',
  });
}

function choiceError(order, chosen, qtyOf) {
  const lines = billedLines(order);
  if (chosen.some(({lineId}) => !lines.some(line => line.id === lineId))) {
    return refundText.lineUnknown;
  }
  const over = lines.find(line => qtyOf(line) > refundableQty(order, line));
  return over && refundText.tooMany(over.name, refundableQty(order, over));
}

export function figuresOfLines(order, chosen, stepCents) {
  const qtyOf = line =>
    sumBy(chosen, ({lineId, qty}) => (lineId === line.id ? qty : 0));
  const error = choiceError(order, chosen, qtyOf);
  if (error) {
    return {error};
  }
  const lines = billedLines(order);
  const left = remainingTotals(order);
  const taken = lines.map((line, index) =>
    takeBack(order, line, left.lines[index], qtyOf(line)),
  );
  const exact = addUp(
    lines,
    taken.map(each => each.figures),
  );
  const cents = payableCents(order, exact.totalCents, stepCents);
  // The refund that ends a bill takes all that is left, its rounding too.
  const isLast =
    cents >= left.totalCents || exact.totalCents === unroundedCents(left);
  if (cents === 0 && !isLast) {
    return {error: refundText.worthNothing};
  }
  return {
    totals: isLast ? left : roundedTo(exact, cents),
    lines: taken.flatMap(each => each.item ?? []),
  };
}
