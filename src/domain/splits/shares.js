import groupBy from 'lodash/groupBy.js';
import {splitText} from '../../localization/split.js';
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

/** The line as the table had it, at its own quantity and price. */
export const wholeLine = (bill, line) => ({
  ...line,
  qty: sharedQtyOf(bill, line),
  share: null,
  allotted: null,
});

/**
 * A bill's lines as a guest reads them: `shares`, each `{label, lines}` for the lines that the
 * bill has the same share of, and then its `own` lines.
 */
export function byShare(bill, lines) {
  const isShared = line => !line.voided && sharedQtyOf(bill, line);
  const groups = groupBy(lines.filter(isShared), line =>
    shareLabel(bill, line),
  );
  return {
    shares: Object.keys(groups).map(label => ({label, lines: groups[label]})),
    own: lines.filter(line => !isShared(line)),
  };
}
