import sumBy from 'lodash/sumBy.js';
import {discrepancyText} from '../../../localization/attention.js';
import {commonText} from '../../../localization/common.js';
import {reportText} from '../../../localization/reports.js';
import {totalsText} from '../../../localization/totals.js';
import {orderTitle} from '../../orders/names.js';
import {loggedOf} from '../figures.js';
import {columnsOf, instant, money} from './cells.js';

const {columns: heads, rows: labels} = reportText;

const DETAILS = [heads.time, heads.bill, heads.who, heads.why];

const footerRow = (label, cents) => [
  label,
  ...DETAILS.map(() => ''),
  money(cents),
];

const logOf =
  (kind, describe, amountHead = heads.amount) =>
  (figures, settings, format) => {
    const entries = figures.logs[kind] ?? [];
    const {count, cents} = loggedOf(figures, kind);
    const table = {
      columns: columnsOf(heads.what, [amountHead], DETAILS),
      rows: entries.map(entry => [
        describe(entry, format),
        instant(entry.at),
        entry.bill.receiptNumber ?? orderTitle(entry.bill, settings),
        commonText.doneBy(entry),
        entry.reason,
        money(entry.cents),
      ]),
      footer: [footerRow(totalsText.total, cents)],
    };
    if (count > entries.length) {
      const earlier = labels.earlier(count - entries.length);
      table.footer.unshift(footerRow(earlier, cents - sumBy(entries, 'cents')));
      table.note = reportText.cut(entries.length, count);
    }
    return table;
  };

const itemOrBill = ({item}) => item ?? labels.wholeBill;

function editText({was, became}, {amount}) {
  const payment = ([method, cents, tipCents]) =>
    commonText.payment(method, amount(cents), tipCents > 0 && amount(tipCents));
  return labels.edited(payment(was), payment(became));
}

export const discounts = logOf('discounts', itemOrBill);

export const voids = logOf('voids', (entry, {amount}) =>
  entry.refundedCents
    ? labels.refundedBill(amount(entry.refundedCents))
    : itemOrBill(entry),
);

export const edits = logOf('edits', editText, heads.difference);

export const refunds = logOf('refunds', ({methodName}) => methodName);

export const voidedRefunds = logOf(
  'voidedRefunds',
  ({methodName}) => methodName,
);

export const overpayments = logOf('overpayments', ({methodName, isReturned}) =>
  isReturned ? labels.handedBack(methodName) : methodName,
);

export const discrepancies = logOf('discrepancies', discrepancyText.logged);

export const exemptions = logOf('exemptions', itemOrBill);
