import * as v from 'valibot';
import {seatingText} from '../../../localization/floor.js';
import {orderingText} from '../../../localization/ordering.js';
import {isInUse} from '../../catalogue/records.js';
import {Id, LIMITS, wholeNumber} from '../../limits.js';
import {withServiceRate} from '../../orders/charges.js';
import {isEmptyOrder} from '../../orders/lines.js';
import {reseated, seatsUpTo, seatsUsed} from '../../orders/seats.js';
import {isEditable, isOpen} from '../../orders/status.js';
import {orderToChange, withStaffAdmitted} from './guards.js';
import {newOrder} from './place.js';
import {tellOfSeats} from './redirect.js';

const Guests = wholeNumber(1, LIMITS.guests);

export const openOrder = {
  schema: v.object({
    orderId: Id,
    tableId: v.nullish(Id),
    guestCount: v.nullish(Guests),
    isFurther: v.optional(v.boolean()),
  }),
  reads: {tableId: 'table'},
  apply(tx, {orderId, tableId, guestCount}) {
    if (tx.get('order', orderId)) {
      tx.refuse('alreadyOpen', orderingText.alreadyOpen);
    }
    const guests =
      guestCount ?? (tableId ? tx.setting('floor.defaultGuests') : 1);
    const guestsUncounted =
      !guestCount && (!tableId || tx.setting('floor.guestCount') === 'never');
    tx.save({...newOrder(tx, orderId, tableId, guests), guestsUncounted});
  },
};

/** Frees the table of an order that was left with nothing on it. Any other order stays. */
export const dropOrder = {
  schema: v.object({orderId: Id}),
  apply(tx, {orderId}) {
    const order = tx.get('order', orderId);
    if (order && isEditable(order) && isEmptyOrder(order)) {
      tx.save({
        ...withStaffAdmitted(tx, order),
        status: 'dropped',
        isSettling: false,
      });
    }
  },
};

/** Items on a seat that is gone become the whole table's. */
export const setGuests = {
  schema: v.object({orderId: Id, guestCount: Guests}),
  apply(tx, {orderId, guestCount}) {
    const order = orderToChange(tx, orderId);
    const gone = seatsUsed(order.lines).filter(seat => seat > guestCount);
    if (gone.length > 0) {
      tx.confirm('seatsGone', seatingText.seatsGone(guestCount, gone));
    }
    const lines = reseated(order.lines, seatsUpTo(guestCount));
    const saved = tx.save(
      withServiceRate({...order, guestCount, guestsUncounted: false, lines}),
    );
    tellOfSeats(tx, order, saved);
  },
};

export const handOver = {
  schema: v.object({orderId: Id, waiterId: Id}),
  apply(tx, {orderId, waiterId}) {
    const waiter = tx.get('staff', waiterId);
    if (!waiter || (tx.isFresh && !isInUse(waiter))) {
      tx.refuse('waiterMissing', orderingText.waiterMissing);
    }
    const order = orderToChange(tx, orderId);
    tx.save({...order, waiterId, waiterName: waiter.name, sharedWith: []});
  },
};

/** Opens another waiter's table, where that takes a manager. */
export const admitStaff = {
  schema: v.object({orderId: Id}),
  apply(tx, {orderId}) {
    const order = tx.heirOf(orderId);
    const admitted = withStaffAdmitted(tx, order);
    if (isOpen(order) && admitted !== order) {
      tx.save(admitted);
    }
  },
};
