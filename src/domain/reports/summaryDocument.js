import {reportText} from '../../localization/reports.js';
import {centred, documentOf, heading, textRow} from '../printing/document.js';
import {cellText} from './tables/cells.js';
import {periodText} from './tables/index.js';

const PRINTED = [
  'summary',
  'methods',
  'categories',
  'taxes',
  'refundedTaxes',
  'drawer',
  'tips',
];

function sectionOf({title, rows, footer}, format) {
  const printed = cells =>
    textRow(cellText(cells[0], format), {
      amount: cellText(cells.at(-1), format),
      isBold: cells === footer.at(-1),
    });
  return [centred(title, {isBold: true}), ...[...rows, ...footer].map(printed)];
}

/** A report's short tables, for the receipt printer. */
export const summaryDocument = (report, {outletName, at, format}) =>
  documentOf(reportText.name, [
    [
      heading(outletName),
      centred(reportText.name, {isBold: true}),
      centred(periodText(report, format)),
      centred(reportText.printedAt(format.dateTime(at)), {size: 'small'}),
      centred(report.warning),
    ],
    ...report.tables
      .filter(({key}) => PRINTED.includes(key))
      .map(table => sectionOf(table, format)),
  ]);
