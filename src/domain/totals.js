import sumBy from 'lodash/sumBy.js';

/**
 * What makes a tax a row of its own. A tax that is edited while a bill is open
 * gets a second row, because lines keep the rate that they were ordered at.
 */
export const taxKey = tax => `${tax.taxId}:${tax.ratePct}:${tax.inclusive}`;

/** Whether two taxes have the same `taxKey`, without the cost of writing either. */
export const isSameTax = (a, b) =>
  a.taxId === b.taxId && a.ratePct === b.ratePct && a.inclusive === b.inclusive;

export const taxOnLine = (line, taxId) =>
  line.taxes.find(tax => tax.taxId === taxId);

export const centsOfTax = (taxes, taxId) =>
  taxes.find(tax => tax.taxId === taxId)?.amountCents ?? 0;

/** A line's taxes, each with the amount that its figures hold. */
export const lineTaxes = (line, figures) =>
  figures.taxes.map(({taxId, amountCents}) => ({
    ...taxOnLine(line, taxId),
    amountCents,
  }));

export const includedTaxCents = taxes =>
  sumBy(taxes, tax => (tax.inclusive ? tax.amountCents : 0));

/** The amount that a line's taxes are charged on. */
export const taxedCents = (order, line, figures) =>
  figures.grossCents -
  figures.discountCents +
  (order.serviceTaxed ? figures.serviceCents : 0) -
  includedTaxCents(lineTaxes(line, figures));

export const isBilled = line => !line.voided;

/** The lines that cost something, in the order of `totals.lines`. */
export const billedLines = order => order.lines.filter(isBilled);

/** The rounding that belongs to the bill; cash rounding belongs to a tender. */
export const billRounding = order =>
  order.rounding && !order.rounding.cashOnly ? order.rounding : null;

export const billStep = order => billRounding(order)?.stepCents ?? 1;

function taxRows(lines, figures) {
  const rows = [];
  figures.forEach(({taxes}, index) => {
    for (const {taxId, amountCents} of taxes) {
      const tax = taxOnLine(lines[index], taxId);
      const row = rows.find(each => isSameTax(each, tax));
      if (row) {
        row.amountCents += amountCents;
      } else {
        const {name, ratePct, inclusive} = tax;
        rows.push({taxId, name, ratePct, inclusive, amountCents});
      }
    }
  });
  return rows;
}

/** Adds up the figures of lines (one entry for each) into unrounded totals. */
export function addUp(lines, figures) {
  const subtotalCents = sumBy(figures, line => line.grossCents);
  const discountCents = sumBy(figures, line => line.discountCents);
  const serviceCents = sumBy(figures, line => line.serviceCents);
  const taxes = taxRows(lines, figures);
  const addedTax = sumBy(taxes, tax => (tax.inclusive ? 0 : tax.amountCents));
  return {
    subtotalCents,
    discountCents,
    serviceCents,
    roundingCents: 0,
    totalCents: subtotalCents - discountCents + serviceCents + addedTax,
    taxes,
    lines: figures,
  };
}

export const unroundedCents = totals =>
  totals.totalCents - totals.roundingCents;

/** The same figures at another total; the difference is their rounding. */
export const roundedTo = (totals, totalCents) => ({
  ...totals,
  roundingCents: totalCents - unroundedCents(totals),
  totalCents,
});
