import {orderingText} from '../../../localization/ordering.js';
import {blankOrder} from '../../orders/blankOrder.js';
import {chargesAtOpening, withServiceRate} from '../../orders/charges.js';
import {orderName} from '../../orders/names.js';
import {holdsTable, offersTakeaway} from '../../orders/tables.js';

export const billsAt = (tx, tableId) =>
  tx.openOrdersAt(tableId).filter(holdsTable);

export const nameOf = (tx, order) =>
  orderName(order, tx.setting('order.takeawayLabel'));

function atTable(tx, tableId, guestCount) {
  const table = tx.deviceCopy('table', tableId);
  if (!table || table.deleted) {
    tx.refuse('tableMissing', orderingText.tableMissing);
  }
  const {label, seats} = table;
  const isFurther = tx.decide(
    'isFurther',
    () => billsAt(tx, tableId).length > 0,
  );
  if (!isFurther && guestCount > seats && tx.setting('floor.warnOverSeats')) {
    tx.confirm('overSeats', orderingText.overSeats(label, seats, guestCount));
  }
  return {
    type: 'dineIn',
    tableId,
    // The table may have been renamed since an offline change was made.
    tableLabel: tx.get('table', tableId)?.label ?? label,
    isFurther,
    callNumber: null,
  };
}

function asTakeaway(tx) {
  if (!offersTakeaway(key => tx.setting(key))) {
    tx.refuse('takeawayOff', orderingText.takeawayOff);
  }
  return {
    type: 'takeaway',
    tableId: null,
    tableLabel: null,
    isFurther: false,
    callNumber: tx.setting('order.callNumbers') ? tx.takeCallNumber() : null,
  };
}

/** The fields that say where an order is: at a table, or with none, takeaway. */
export const placeOf = (tx, tableId, guestCount) =>
  tableId ? atTable(tx, tableId, guestCount) : asTakeaway(tx);

export const newOrder = (tx, id, tableId, guestCount) =>
  withServiceRate(
    blankOrder(tx, {
      id,
      guestCount,
      ...placeOf(tx, tableId, guestCount),
      ...chargesAtOpening(tx),
    }),
  );
