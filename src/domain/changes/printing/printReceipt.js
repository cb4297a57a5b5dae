import union from 'lodash/union.js';
import * as v from 'valibot';
import {printingText} from '../../../localization/printing.js';
import {Id} from '../../limits.js';

/** Notes that a receipt or a refund's slip was printed, so that the next is a copy everywhere. */
export const printReceipt = {
  schema: v.object({orderId: Id, refundId: v.optional(Id)}),
  apply(tx, {orderId, refundId}) {
    const order = tx.order(orderId);
    const {printedCount = 0, printedRefundIds = []} = order;
    if (!order.closedAt && !order.refunds.some(({id}) => id === refundId)) {
      tx.refuse('noReceipt', printingText.noReceipt);
    }
    const isReprint = refundId
      ? printedRefundIds.includes(refundId)
      : printedCount > 0;
    if (isReprint && tx.isFresh) {
      tx.allow('staff.reprint', printingText.reprintTitle);
    }
    tx.save(
      refundId
        ? {...order, printedRefundIds: union(printedRefundIds, [refundId])}
        : {...order, printedCount: printedCount + 1},
    );
  },
};
