import sumBy from 'lodash/sumBy.js';
import {deal, linesByTheBook, rounded} from '../pricingOracle.js';
import {liveLines} from './bill.js';

export const shareOut = (cents, weights) =>
  deal(BigInt(cents), weights.map(BigInt)).map(Number);

export const roundedCents = (cents, rounding) =>
  Number(rounded(BigInt(cents), rounding));

/** The step of which every total is a multiple. Cash rounding belongs to a tender. */
export const stepOf = ({rounding}) =>
  rounding && !rounding.cashOnly ? rounding.stepCents : 1;

export const unitCents = line =>
  Math.max(0, line.unitPriceCents + sumBy(line.modifiers, 'priceDeltaCents'));

/** The figures of each line that is not voided, priced afresh by the oracle. */
export function figuresByTheBook(bill) {
  const lines = liveLines(bill).map(line => ({
    ...line,
    unitPriceCents: Math.round(unitCents(line) * line.qty),
    modifiers: [],
    qty: 1,
    taxes: line.taxes.filter(tax => tax.inclusive || !bill.isExempt),
  }));
  const serviceChargePct = bill.isWaived ? 0 : bill.servicePct;
  return linesByTheBook({...bill, lines, serviceChargePct}).map(line => {
    const taxCents = counts =>
      sumBy(line.taxes, ([tax, cents]) => (counts(tax) ? Number(cents) : 0));
    return {
      grossCents: Number(line.gross),
      netCents: Number(line.net),
      taxCents: taxCents(() => true),
      worthCents:
        Number(line.net + line.service) + taxCents(tax => !tax.inclusive),
    };
  });
}

export function owedByTheBook(bill) {
  const cents = sumBy(figuresByTheBook(bill), 'worthCents');
  return stepOf(bill) > 1 ? roundedCents(cents, bill.rounding) : cents;
}

export const worthCents = lines => sumBy(lines, 'figures.worthCents');

/** How far rounding can take a part of this bill from what its lines are worth. */
export const roundingSlack = bill =>
  2 * ((bill.rounding?.stepCents ?? 1) - 1) +
  Math.abs(bill.owedCents - worthCents(bill.lines));

// A cent of a line carries its service charge and its taxes, each rounded again.
const SLACK_PER_LINE = 6;

/** How far figures that were shared out can be from those worked out afresh. */
export const slackCents = lines => SLACK_PER_LINE * (lines.length + 1);
