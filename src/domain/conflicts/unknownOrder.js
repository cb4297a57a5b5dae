import {chargesAtOpening, withServiceRate} from '../orders/charges.js';
import {blankOrder} from '../orders/status.js';

/**
 * A device can hold a bill that the server never made, since the change that opened it was
 * refused. This is a blank one in its place, not saved yet, if the change says where it stood.
 */
export function unknownOrder(tx) {
  const {payload, place} = tx.change;
  if (!place) {
    return tx.order(payload.orderId);
  }
  const {tableId, tableLabel} = place;
  return withServiceRate(
    blankOrder(tx, {
      id: payload.orderId,
      tableId,
      tableLabel,
      isFurther: true,
      ...chargesAtOpening(tx),
    }),
  );
}
