import * as v from 'valibot';
import {Id} from '../../limits.js';
import {descendantsOf, undoObstacle} from '../../splits/family.js';

export const undoSplit = {
  schema: v.object({orderId: Id}),
  apply(tx, {orderId}) {
    const parent = tx.order(orderId);
    const getOrder = id => tx.order(id);
    const obstacle = undoObstacle(parent, getOrder);
    if (obstacle) {
      tx.refuse('cannotUndoSplit', obstacle);
    }
    const bills = descendantsOf(parent, getOrder);
    tx.save({...parent, status: 'billing', childOrderIds: []});
    for (const bill of bills) {
      tx.save({...bill, status: 'dropped', mergedInto: parent.id});
    }
  },
};
