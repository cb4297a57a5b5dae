import {withServiceRate} from '../../orders/charges.js';
import {seatsAfter} from '../../orders/seats.js';
import {isEditable} from '../../orders/status.js';

// A device may name a seat before it hears that its table has merged, or has fewer guests.

/** The number that a seat of this order has on its heir. */
export function seatOnHeir(tx, orderId, seat) {
  const {status, mergedInto, seatOffset = 0} = tx.order(orderId);
  return seat && status === 'dropped' && mergedInto
    ? seatOnHeir(tx, mergedInto, seatsAfter(seatOffset)(seat) || null)
    : seat;
}

/** An item for a seat past the guest count raises the count. */
export const withGuestOn = (order, seat) =>
  seat > order.guestCount && order.tableId && isEditable(order)
    ? withServiceRate({...order, guestCount: seat})
    : order;
