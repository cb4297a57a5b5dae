import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import {share} from '../money.js';
import {
  addUp,
  centsOfTax,
  lineTaxes,
  roundedTo,
  taxKey,
  taxOnLine,
  unroundedCents,
} from '../totals.js';

// Splits and refunds share out the figures that pricing gave each line. Pricing
// a part afresh would round it differently, and lose or gain cents.

export const noFigures = ({id, taxes}) => ({
  id,
  grossCents: 0,
  discountCents: 0,
  serviceCents: 0,
  taxes: taxes.map(({taxId}) => ({taxId, amountCents: 0})),
});

const withPart = sign => (figures, part) => ({
  id: figures.id,
  grossCents: figures.grossCents + sign * part.grossCents,
  discountCents: figures.discountCents + sign * part.discountCents,
  serviceCents: figures.serviceCents + sign * part.serviceCents,
  // A tax-exempt part lacks some of the taxes that the line has on another.
  taxes: maxBy([figures.taxes, part.taxes], 'length').map(({taxId}) => ({
    taxId,
    amountCents:
      centsOfTax(figures.taxes, taxId) + sign * centsOfTax(part.taxes, taxId),
  })),
});

export const figuresLess = withPart(-1);

export const figuresPlus = withPart(1);

// An included tax is shared by the room left in each net, so it always fits.
function shareTaxes(line, taxes, nets) {
  let room = nets;
  return taxes.map(({taxId, amountCents}) => {
    if (!taxOnLine(line, taxId).inclusive) {
      return share(amountCents, nets);
    }
    const shares = share(amountCents, room);
    room = room.map((cents, part) => Math.max(0, cents - shares[part]));
    return shares;
  });
}

/** One line's figures in parts, by the weights of their quantities. */
export function shareLine(line, figures, weights) {
  const grosses = share(figures.grossCents, weights);
  const discounts = share(figures.discountCents, grosses);
  const nets = grosses.map((gross, part) => gross - discounts[part]);
  const services = share(figures.serviceCents, nets);
  const taxes = shareTaxes(line, figures.taxes, nets);
  return grosses.map((grossCents, part) => ({
    id: figures.id,
    grossCents,
    discountCents: discounts[part],
    serviceCents: services[part],
    taxes: figures.taxes.map(({taxId}, index) => ({
      taxId,
      amountCents: taxes[index][part],
    })),
  }));
}

/**
 * What a guest pays for a line, as pots that do not overlap: any cents drawn
 * from any of them leave sound figures on both sides. `draw` books them on `part`.
 */
function payablePots(line, figures, part) {
  const net = figures.grossCents - figures.discountCents;
  const taxes = lineTaxes(line, figures);
  const included = taxes.map(tax => (tax.inclusive ? tax.amountCents : 0));
  const withinNet = share(Math.min(net, sum(included)), included);
  return [
    {
      row: 'goods',
      cents: net - sum(withinNet),
      draw: cents => (part.grossCents += cents),
    },
    {
      row: 'service',
      cents: figures.serviceCents,
      draw: cents => (part.serviceCents += cents),
    },
    ...taxes.map((tax, index) => ({
      row: taxKey(tax),
      cents: tax.inclusive ? withinNet[index] : tax.amountCents,
      draw: cents => {
        part.taxes[index].amountCents += cents;
        part.grossCents += tax.inclusive ? cents : 0;
      },
    })),
  ];
}

// First over the rows of the receipt and then over each row's lines, so that a
// tax is within a cent of its true share however many lines there are.
function drawPayable(pots, amountCents) {
  const rows = Object.values(groupBy(pots, pot => pot.row));
  const rowCents = share(
    amountCents,
    rows.map(row => sumBy(row, pot => pot.cents)),
  );
  rows.forEach((row, index) =>
    share(
      rowCents[index],
      row.map(pot => pot.cents),
    ).forEach((cents, position) => row[position].draw(cents)),
  );
}

/** The part of each line's figures that together comes to `cents`, leaving `restCents`. */
function partWorth(lines, figures, cents, restCents) {
  const parts = figures.map(noFigures);
  drawPayable(
    lines.flatMap((line, index) =>
      payablePots(line, figures[index], parts[index]),
    ),
    cents,
  );
  const discounts = figures.map(line => line.discountCents);
  const [discount] = share(sum(discounts), [cents, restCents]);
  return share(discount, discounts).map((discountCents, index) => ({
    ...parts[index],
    grossCents: parts[index].grossCents + discountCents,
    discountCents,
  }));
}

/** Totals for each of the amounts, which add up to `totals.totalCents`. */
export function shareByAmounts(lines, totals, amounts) {
  const roundings = share(totals.roundingCents, amounts);
  let rest = totals.lines;
  let restCents = unroundedCents(totals);
  return amounts.map((totalCents, position) => {
    const cents = totalCents - roundings[position];
    restCents -= cents;
    const isLast = position === amounts.length - 1;
    const part = isLast ? rest : partWorth(lines, rest, cents, restCents);
    rest = rest.map((figures, index) => figuresLess(figures, part[index]));
    return roundedTo(addUp(lines, part), totalCents);
  });
}
