import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import {splitText} from '../../localization/split.js';
import {lineCents} from '../pricing.js';
import {commonDivisor, quantityOf} from './quantity.js';

const MOST_NAMED = 100;

/** How many items a line is a share of, or null if they are the bill's own. */
export function sharedQtyOf(bill, line) {
  if (!line.unsplitQty) {
    return line.sharedQty ?? null;
  }
  // As release 1.0 stored it.
  if (bill.splitMode !== 'by item') {
    return line.unsplitQty;
  }
  return line.share ? line.qty : null;
}

function shareLabel(bill, line) {
  const {num, den} = quantityOf(line);
  const whole = den * sharedQtyOf(bill, line);
  const divisor = commonDivisor(num, whole);
  const isPlain =
    bill.splitMode !== 'by amount' &&
    num < whole &&
    whole / divisor <= MOST_NAMED;
  return isPlain
    ? splitText.yourShareOf(num / divisor, whole / divisor)
    : splitText.yourShare;
}

/** A line of which a bill has a share, at the quantity and price that the table had it. */
export const wholeLine = (line, sharedQty) => ({
  ...line,
  qty: sharedQty,
  share: null,
  allotted: null,
});

/**
 * A bill's lines as a guest reads them: `shares`, each `{label, lines, cents}` for the whole
 * lines that the bill has the same share of, and then its `own` lines.
 */
export function byShare(bill, lines) {
  const isShared = line => !line.voided && sharedQtyOf(bill, line);
  const groups = groupBy(lines.filter(isShared), line =>
    shareLabel(bill, line),
  );
  const shares = Object.entries(groups).map(([label, shared]) => {
    const ids = new Set(shared.map(({id}) => id));
    return {
      label,
      lines: shared.map(line => wholeLine(line, sharedQtyOf(bill, line))),
      cents: sumBy(bill.totals.lines, ({id, grossCents}) =>
        ids.has(id) ? grossCents : 0,
      ),
    };
  });
  return {shares, own: lines.filter(line => !isShared(line))};
}

/** For a screen: `{key, line, cents}` for each of these lines, and `{key, label, cents}` for each share. */
export function billRows(bill, billLines) {
  const figures = keyBy(bill.totals.lines, 'id');
  const {shares, own} = byShare(bill, billLines);
  const lineRow = (line, cents) => ({key: line.id, line, cents});
  return [
    ...shares.flatMap(({label, lines, cents}) => [
      ...lines.map(line => lineRow(line, lineCents(line))),
      {key: label, label, cents},
    ]),
    ...own.map(line => lineRow(line, figures[line.id]?.grossCents)),
  ];
}
