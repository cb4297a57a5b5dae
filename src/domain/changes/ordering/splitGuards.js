import {splitText} from '../../../localization/split.js';
import {isSharedDish} from '../../orders/lines.js';

/**
 * A change that was meant for one part must not fall on the whole table, if another device has
 * undone the split meanwhile. `isAtStake` narrows this to some of the part's lines.
 */
export function checkSplitStands(tx, {orderId, lineId}, isAtStake = Boolean) {
  const {parentOrderId, status, lines} = tx.order(orderId);
  const line = lines.find(({id}) => id === lineId);
  if (
    parentOrderId &&
    status === 'dropped' &&
    (!lineId || (line && isAtStake(line)))
  ) {
    tx.refuse('splitUndone', splitText.undoneMeanwhile);
  }
}

/** A dish has one price and one recipe, so no bill changes them for its share alone. */
export function checkOwnDish(tx, target) {
  checkSplitStands(tx, target);
  const line = tx
    .heirOf(target.orderId)
    .lines.find(({id}) => id === target.lineId);
  if (line && isSharedDish(line)) {
    tx.refuse('sharedDish', splitText.shareIsFixed(line.name));
  }
}
