import sum from 'lodash/sum.js';
import {keptOrPriced} from './keptFigures.js';
import {
  WHOLE_IN_BASIS_POINTS,
  basisPoints,
  fractionOf,
  percentOf,
  roundToStep,
  share,
} from './money.js';
import {addUp, billRounding, billedLines, roundedTo} from './totals.js';

/** The price of one, with its modifiers. */
export const unitCents = ({unitPriceCents, modifiers}) =>
  Math.max(
    0,
    modifiers.reduce(
      (cents, modifier) => cents + modifier.priceDeltaCents,
      unitPriceCents,
    ),
  );

/** The price of a whole line, before any discount. */
export const lineCents = line => unitCents(line) * line.qty;

/** What a discount takes off an amount, which is never more than the amount. */
export function discountOn(cents, discount) {
  if (!discount) {
    return 0;
  }
  const {type, value} = discount;
  return Math.min(cents, type === 'pct' ? percentOf(cents, value) : value);
}

// Included taxes come out together, at their summed rate: taken one at a time,
// each would be charged on the others.
function includedTaxes(baseCents, taxes) {
  const rates = taxes.map(tax =>
    tax.inclusive ? basisPoints(tax.ratePct) : 0,
  );
  const withoutTax = fractionOf(
    baseCents,
    WHOLE_IN_BASIS_POINTS,
    WHOLE_IN_BASIS_POINTS + sum(rates),
  );
  return share(baseCents - withoutTax, rates);
}

function taxesOn(baseCents, taxes) {
  const included =
    taxes.some(tax => tax.inclusive) && includedTaxes(baseCents, taxes);
  return taxes.map(({taxId, ratePct, inclusive}, index) => ({
    taxId,
    amountCents: inclusive ? included[index] : percentOf(baseCents, ratePct),
  }));
}

function netAmounts(order, lines, grosses) {
  const afterOwnDiscount = grosses.map(
    (gross, index) => gross - discountOn(gross, lines[index].discount),
  );
  // A line from another bill was not there when this one was given its discount.
  const covered = afterOwnDiscount.map((cents, index) =>
    lines[index].skipsBillDiscount ? 0 : cents,
  );
  const orderDiscounts = share(
    discountOn(sum(covered), order.discount),
    covered,
  );
  return afterOwnDiscount.map((cents, index) => cents - orderDiscounts[index]);
}

function lineFigures(order, lines) {
  const grosses = lines.map(lineCents);
  const nets = netAmounts(order, lines, grosses);
  const services = share(
    percentOf(sum(nets), order.serviceChargePct ?? 0),
    nets,
  );
  return lines.map((line, index) => ({
    id: line.id,
    grossCents: grosses[index],
    discountCents: grosses[index] - nets[index],
    serviceCents: services[index],
    taxes: taxesOn(
      nets[index] + (order.serviceTaxed ? services[index] : 0),
      order.taxExempt ? line.taxes.filter(tax => tax.inclusive) : line.taxes,
    ),
  }));
}

/**
 * The only place that prices. Beside the bill's totals, `lines` holds the
 * figures of each line that is not voided, which splits and refunds share out.
 */
export function priceOrder(order) {
  const lines = billedLines(order);
  const totals = addUp(lines, lineFigures(order, lines));
  const rounding = billRounding(order);
  return keptOrPriced(
    order,
    rounding
      ? roundedTo(totals, roundToStep(totals.totalCents, rounding))
      : totals,
  );
}
