import {reportText} from '../../../localization/reports.js';
import {
  discounts,
  discrepancies,
  edits,
  exemptions,
  overpayments,
  refunds,
  voidedRefunds,
  voids,
} from './logs.js';
import {drawer, methods, refundedTaxes, taxes, tips} from './money.js';
import {categories, days, hours, products, summary} from './sales.js';

const TABLES = {
  summary,
  days,
  hours,
  methods,
  categories,
  products,
  taxes,
  refundedTaxes,
  drawer,
  tips,
  discounts,
  voids,
  edits,
  refunds,
  voidedRefunds,
  overpayments,
  discrepancies,
  exemptions,
};

/** What the screen, the CSV and the printed summary all show. Empty tables are left out. */
export const reportTables = (figures, settings, format) =>
  Object.entries(TABLES)
    .map(([key, build]) => ({
      key,
      title: reportText.tables[key],
      ...build(figures, settings, format),
    }))
    .filter(({rows, footer}) => rows.length > 0 || footer.length > 1);

export const periodText = ({from, to}, format) =>
  from === to
    ? format.day(from)
    : reportText.period(format.day(from), format.day(to));
