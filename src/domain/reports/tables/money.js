import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {dotted} from '../../../localization/common.js';
import {reportText} from '../../../localization/reports.js';
import {totalsText} from '../../../localization/totals.js';
import {withRate} from '../../orders/totalRows.js';
import {rowsOf, totalOf} from '../figures.js';
import {columnsOf, largestFirst, money, number} from './cells.js';

const {columns: heads, rows: labels, differences, movements} = reportText;

const CHARTED_METHODS = 4;

const methodsOf = figures =>
  largestFirst(rowsOf(figures, 'methods'), 'paidCents');

export function methods(figures) {
  const paying = methodsOf(figures).filter(({count}) => count > 0);
  return {
    columns: columnsOf(heads.method, [heads.payments, heads.amount]),
    rows: paying.map(row => [
      row.name,
      number(row.count),
      money(row.paidCents),
    ]),
    footer: Object.entries(differences)
      .filter(([field]) => totalOf(figures, field) !== 0)
      .concat([['salesCents', labels.sales]])
      .map(([field, label]) => [label, '', money(totalOf(figures, field))]),
    bars: paying
      .slice(0, CHARTED_METHODS)
      .map(row => ({label: row.name, cents: row.paidCents})),
  };
}

const movementsOf = method =>
  Object.keys(movements).filter(field => method[field]);

const netCents = method => sumBy(movementsOf(method), field => method[field]);

/** All that went in and out by each method. With payments alone it would repeat `methods`. */
export function drawer(figures) {
  const all = methodsOf(figures);
  const saysMore = all.flatMap(movementsOf).some(each => each !== 'paidCents');
  return {
    columns: columnsOf(heads.method, [heads.amount]),
    rows: (saysMore ? all : []).flatMap(method =>
      movementsOf(method).map(field => [
        dotted(method.name, movements[field]),
        money(method[field]),
      ]),
    ),
    footer: [
      ...all.map(each => [labels.netOf(each.name), money(netCents(each))]),
      [totalsText.total, money(sumBy(all, netCents))],
    ],
  };
}

function taxLabel({name, rate}, format) {
  const label = withRate(name, rate.pct, format);
  return rate.inclusive ? totalsText.included(label) : label;
}

const taxesWith = (figures, field) =>
  sortBy(rowsOf(figures, 'taxes'), ['rate.pct', 'key']).filter(
    row => field in row,
  );

export const taxes = (figures, settings, format) => ({
  columns: columnsOf(heads.rate, [heads.taxable, labels.tax]),
  rows: taxesWith(figures, 'cents').map(row => [
    taxLabel(row, format),
    money(row.baseCents),
    money(row.cents),
  ]),
  footer: [[totalsText.total, '', money(totalOf(figures, 'taxCents'))]],
});

export function refundedTaxes(figures, settings, format) {
  const rows = taxesWith(figures, 'refundedCents').filter(
    row => row.refundedCents > 0,
  );
  return {
    columns: columnsOf(heads.rate, [labels.tax]),
    rows: rows.map(row => [taxLabel(row, format), money(row.refundedCents)]),
    footer: [[totalsText.total, money(sumBy(rows, 'refundedCents'))]],
  };
}

export const tips = figures => ({
  columns: columnsOf(heads.waiter, [labels.tips]),
  rows: largestFirst(rowsOf(figures, 'waiters'), 'tipCents')
    .filter(({tipCents}) => tipCents !== 0)
    .map(({name, tipCents}) => [name, money(tipCents)]),
  footer: [[totalsText.total, money(totalOf(figures, 'tipCents'))]],
});
