import dropRightWhile from 'lodash/dropRightWhile.js';
import dropWhile from 'lodash/dropWhile.js';
import round from 'lodash/round.js';
import times from 'lodash/times.js';
import {reportText} from '../../../localization/reports.js';
import {totalsText} from '../../../localization/totals.js';
import {fractionOf} from '../../money.js';
import {loggedOf, rowsOf, totalOf} from '../figures.js';
import {PARTS_PER_ITEM} from '../postings/sale.js';
import {columnsOf, day, hour, largestFirst, money, number} from './cells.js';
import {productRows} from './products.js';

const {columns: heads, rows: labels} = reportText;

export function summary(figures, settings) {
  const tips = totalOf(figures, 'tipCents');
  const sales = totalOf(figures, 'salesCents');
  const bills = totalOf(figures, 'bills');
  return {
    columns: columnsOf(heads.figure, [heads.value]),
    rows: [
      [labels.sales, money(sales)],
      [labels.bills, number(bills)],
      [labels.average, money(bills && fractionOf(sales, 1, bills))],
      [labels.tax, money(totalOf(figures, 'taxCents'))],
      ...['discounts', 'voids', 'refunds'].map(kind => [
        reportText.tables[kind],
        money(loggedOf(figures, kind).cents),
      ]),
      ...(settings['tip.enabled'] || tips !== 0
        ? [[labels.tips, money(tips)]]
        : []),
    ],
    footer: [],
  };
}

/** What the bills hold beside their items, as `[label, cents]`. */
function besideItems(figures, withTax) {
  const total = field => totalOf(figures, field);
  const service = total('serviceCents');
  const rows = withTax
    ? [
        [totalsText.service, service],
        [labels.taxOnService, total('taxOnServiceCents')],
      ]
    : [
        [totalsText.service, service - total('taxInServiceCents')],
        [labels.tax, total('taxCents')],
      ];
  return [...rows, [totalsText.rounding, total('roundingCents')]].filter(
    ([, cents]) => cents !== 0,
  );
}

const itemsBy = (rowsIn, head) => (figures, settings) => {
  const withTax = settings['report.salesWithTax'];
  const field = withTax ? 'withTaxCents' : 'netCents';
  return {
    columns: columnsOf(head, [
      heads.quantity,
      withTax ? heads.withTax : heads.beforeTax,
    ]),
    rows: largestFirst(rowsIn(figures), field).map(row => [
      row.name || labels.offMenu,
      number(round(row.parts / PARTS_PER_ITEM, 2)),
      money(row[field]),
    ]),
    footer: [
      ...besideItems(figures, withTax),
      [labels.sales, totalOf(figures, 'salesCents')],
    ].map(([label, cents]) => [label, '', money(cents)]),
  };
};

export const categories = itemsBy(
  figures => rowsOf(figures, 'categories'),
  heads.category,
);

export const products = itemsBy(productRows, heads.product);

/** `keys` are those of a group's rows in order of time. One without sales is a gap in the chart. */
function salesOverTime(figures, group, keys, {head, cellOf}) {
  const sales = figures.sums[group];
  const line = (label, {bills, salesCents}) => [
    label,
    number(bills),
    money(salesCents),
  ];
  return {
    columns: columnsOf(head, [labels.bills, labels.sales]),
    rows: keys
      .filter(key => sales[key])
      .map(key => line(cellOf(key), sales[key])),
    footer: [
      line(labels.sales, {
        bills: totalOf(figures, 'bills'),
        salesCents: totalOf(figures, 'salesCents'),
      }),
    ],
    bars: keys.map(key => ({
      label: cellOf(key),
      cents: sales[key]?.salesCents ?? 0,
    })),
  };
}

export function hours(figures, settings) {
  const firstHour = parseInt(settings['region.dayStart'], 10);
  const allDay = times(24, index => (firstHour + index) % 24);
  const isIdle = key => !figures.sums.hours?.[key];
  const keys = dropRightWhile(dropWhile(allDay, isIdle), isIdle);
  return salesOverTime(figures, 'hours', keys, {
    head: heads.hour,
    cellOf: hour,
  });
}

export function days(figures) {
  const all = Object.keys(figures.sums.days ?? {}).sort();
  const keys = all.length > 1 ? all : [];
  return salesOverTime(figures, 'days', keys, {head: heads.day, cellOf: day});
}
