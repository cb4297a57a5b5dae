import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import takeWhile from 'lodash/takeWhile.js';
import {receiptText} from '../../localization/printing.js';
import {figuresPlus} from '../splits/figures.js';
import {sharedQtyOf} from '../splits/shares.js';
import {addUp, billedLines, roundedTo} from '../totals.js';
import {textRow} from './document.js';
import {itemRows} from './receiptItems.js';

// A refund that goes back by several methods is a record for each. Those after the first have
// derived ids and no items, and are all on the first one's slip.
const continues = (refund, earlier) =>
  refund.by.at === earlier?.by.at && /\.\d+$/.test(refund.id);

export function hasOwnSlip({refunds}, {id}) {
  const index = refunds.findIndex(each => each.id === id);
  return !continues(refunds[index], refunds[index - 1]);
}

/** The records on a refund's slip, and their figures together. */
export function slipOf(order, refund) {
  const later = order.refunds.slice(
    order.refunds.findIndex(({id}) => id === refund.id) + 1,
  );
  const refunds = [
    refund,
    ...takeWhile(later, each => continues(each, refund)),
  ];
  const figures = groupBy(
    refunds.flatMap(({totals}) => totals.lines),
    'id',
  );
  const lines = billedLines(order).filter(({id}) => figures[id]);
  const totals = addUp(
    lines,
    lines.map(({id}) => figures[id].reduce(figuresPlus)),
  );
  return {refunds, totals: roundedTo(totals, sumBy(refunds, 'amountCents'))};
}

/** The items stand as on the receipt. A row leads from there to what this slip gives back. */
export function refundedRows(order, {refunds, totals}, context) {
  const refunded = keyBy(refunds[0].lines, 'lineId');
  const figures = keyBy(totals.lines, 'id');
  const lines = billedLines(order)
    .filter(({id}) => refunded[id])
    .map(line => ({
      ...line,
      sharedQty: sharedQtyOf(order, line),
      unsplitQty: null,
      // An amount was off the whole line. The slip's own row has this part of it.
      discount: line.discount?.type === 'amount' ? null : line.discount,
      grossCents: figures[line.id]?.grossCents ?? 0,
      ...refunded[line.id],
    }));
  const otherCents = totals.subtotalCents - sumBy(lines, 'grossCents');
  return (
    lines.length > 0 && [
      ...itemRows({...order, lines, totals: {...totals, lines}}, context),
      otherCents !== 0 &&
        textRow(receiptText.otherRefunds, {
          amount: context.format.amount(otherCents),
        }),
    ]
  );
}
