import * as v from 'valibot';
import {splitText} from '../../../localization/split.js';
import {figuresToKeep} from '../../keptFigures.js';
import {Id} from '../../limits.js';
import {
  descendantsOf,
  payableBillsOf,
  undoObstacle,
} from '../../orders/family.js';
import {priceOrder} from '../../pricing.js';
import {withDiscountsApproved} from '../../splits/allotment.js';
import {haveSameCharges} from '../../splits/rejoin.js';
import {billedLines, isBilled} from '../../totals.js';

/** Priced as one, the bill could differ by cents from the sum of its amended parts. */
function withItsFigures(bill) {
  if (bill.parentOrderId) {
    return bill;
  }
  const priced = priceOrder({...bill, keptFigures: null});
  return {...bill, keptFigures: figuresToKeep(priced, bill.totals)};
}

/** A receipt number is never lost: the part that has one stays on record, as voided. */
const ended = (tx, part, parent) =>
  part.closed
    ? {
        ...part,
        status: 'voided',
        voidReason: splitText.undone,
        voidedBy: tx.stamp(),
        closedAt: part.closed.at,
      }
    : {...part, status: 'dropped', mergedInto: parent.id, payments: []};

/** The parent already holds what its parts bill. It takes over their history too. */
export const undoSplit = {
  schema: v.object({orderId: Id}),
  apply(tx, {orderId}) {
    const parent = tx.order(orderId);
    const getOrder = id => tx.order(id);
    const obstacle = undoObstacle(parent, getOrder);
    if (obstacle) {
      tx.refuse('cannotUndoSplit', obstacle);
    }
    const parts = descendantsOf(parent, getOrder);
    if (!haveSameCharges(payableBillsOf(parent, getOrder))) {
      tx.refuse('cannotUndoSplit', splitText.undoWithOtherCharges);
    }
    const voided = parts
      .flatMap(part => part.lines.filter(line => !isBilled(line)))
      .map((line, index) => ({...line, id: tx.derivedId(`void${index}`)}));
    const cancelled = parts.flatMap(part => (part.closed ? [] : part.payments));
    tx.save({
      ...withDiscountsApproved(withItsFigures(parent)),
      status: 'billing',
      childOrderIds: [],
      lines: [...parent.lines, ...voided],
      payments: [...parent.payments, ...cancelled],
    });
    for (const part of parts) {
      tx.save({...ended(tx, part, parent), lines: billedLines(part)});
    }
  },
};
