import sumBy from 'lodash/sumBy.js';
import {share} from '../../money.js';
import {wasSplit} from '../../orders/status.js';
import {quantityOf} from '../../splits/quantity.js';
import {
  billedLines,
  includedTaxCents,
  isSameTax,
  lineTaxes,
  taxedCents,
  taxKey,
} from '../../totals.js';
import {addNamedRow, addRow, addTotals} from '../figures.js';

/** Quantities are counted in parts, so that shares add up exactly. 2 to 16 all divide this. */
export const PARTS_PER_ITEM = 720720;

const OFF_MENU = 'off menu';

/** A split bill is reported as its parts. A reopened one stays a sale of the day it first closed. */
export const isSale = order =>
  !wasSplit(order) && Boolean(order.closed) && order.status !== 'voided';

/** Under the name that the bill's own row for this tax has. */
export function addTax(figures, order, tax, amounts) {
  const {name} = order.totals.taxes.find(each => isSameTax(each, tax));
  addNamedRow(figures, 'taxes', {
    id: taxKey(tax),
    name,
    rate: {pct: tax.ratePct, inclusive: tax.inclusive},
    ...amounts,
  });
}

function addItem(figures, line, amounts) {
  const {num, den} = quantityOf(line);
  const row = {parts: Math.round((num / den) * PARTS_PER_ITEM), ...amounts};
  const product = {
    id: line.productId ?? OFF_MENU,
    name: line.name,
    categoryName: line.categoryName ?? '',
  };
  const key = `${product.id} ${JSON.stringify([product.name, product.categoryName])}`;
  addRow(figures, 'products', key, {
    ...product,
    ...row,
    namesakeLines: line.hasNamesake ? 1 : 0,
  });
  addNamedRow(figures, 'categories', {
    id: line.categoryId ?? OFF_MENU,
    name: product.categoryName,
    ...row,
  });
}

function addLine(figures, order, line, priced) {
  const {grossCents, discountCents, serviceCents} = priced;
  const itemCents = grossCents - discountCents;
  const taxedService = order.serviceTaxed ? serviceCents : 0;
  const taxes = lineTaxes(line, priced);
  const included = includedTaxCents(taxes);
  const added = sumBy(taxes, 'amountCents') - included;
  // A line's taxes hold those on its share of a taxed service charge.
  const onService = cents =>
    taxedService && share(cents, [itemCents, taxedService])[1];

  addItem(figures, line, {
    withTaxCents: itemCents + added - onService(added),
    netCents: itemCents - included + onService(included),
  });
  addTotals(figures, {
    taxCents: included + added,
    serviceCents,
    taxInServiceCents: onService(included),
    taxOnServiceCents: onService(added),
  });
  for (const tax of taxes) {
    addTax(figures, order, tax, {
      baseCents: taxedCents(order, line, priced),
      cents: tax.amountCents,
    });
  }
}

function addSale(figures, order) {
  const {closed, totals} = order;
  const sale = {bills: 1, salesCents: totals.totalCents};
  addTotals(figures, {...sale, roundingCents: totals.roundingCents});
  addRow(figures, 'days', closed.day, sale);
  addRow(figures, 'hours', closed.hour, sale);
  billedLines(order).forEach((line, index) =>
    addLine(figures, order, line, totals.lines[index]),
  );
}

export const salePostings = order =>
  isSale(order)
    ? [{day: order.closed.day, post: figures => addSale(figures, order)}]
    : [];
