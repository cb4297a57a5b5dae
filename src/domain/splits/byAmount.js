import sum from 'lodash/sum.js';
import {splitText} from '../../localization/split.js';
import {share} from '../money.js';
import {billStep, billedLines} from '../totals.js';
import {shareByAmounts} from './figures.js';
import {partOfLine, quantityOf, shareQuantity} from './quantity.js';

function billsWorth(order, amounts, quantityWeights) {
  const lines = billedLines(order);
  const quantities = lines.map(line =>
    shareQuantity(quantityOf(line), quantityWeights),
  );
  return shareByAmounts(lines, order.totals, amounts).map(
    (totals, position) => ({
      position,
      lines: lines.map((line, index) =>
        partOfLine(line, quantities[index][position], line.qty),
      ),
      totals,
    }),
  );
}

/** The most equal bills that leave none at 0. */
const mostEqualBills = order => order.totals.totalCents / billStep(order);

export function splitEqually(order, count, {remainder, format}) {
  const steps = mostEqualBills(order);
  if (count > steps) {
    return {
      error: splitText.tooSmall(format.amount(order.totals.totalCents), count),
    };
  }
  const weights = Array(count).fill(1);
  const leftOver = remainder === 'spread' ? 0 : steps % count;
  const amounts = share(steps - leftOver, weights).map(
    (each, position) =>
      (position === 0 ? each + leftOver : each) * billStep(order),
  );
  return {bills: billsWorth(order, amounts, weights)};
}

/** What is wrong with one bill's amount, given what the bills before it left. */
export function amountError(order, earlier, cents, format) {
  const left = order.totals.totalCents - sum(earlier);
  if (cents === 0) {
    return splitText.zeroAmount;
  }
  if (cents >= left) {
    return splitText.nothingLeft(format.amount(left));
  }
  return cents % billStep(order) === 0
    ? undefined
    : splitText.notAStep(format.amount(billStep(order)));
}

/** One bill for each amount, and a last one for the rest. */
export function splitByAmount(order, amounts, {format}) {
  const error = amounts
    .map((cents, index) =>
      amountError(order, amounts.slice(0, index), cents, format),
    )
    .find(Boolean);
  if (error) {
    return {error};
  }
  const all = [...amounts, order.totals.totalCents - sum(amounts)];
  return {bills: billsWorth(order, all, all)};
}
