import * as v from 'valibot';
import {Id} from '../../limits.js';
import {withServiceRate} from '../../orders/charges.js';
import {wasSplit} from '../../orders/status.js';
import {guestsAt} from '../../orders/tables.js';
import {allowMove, linesFor} from './arrivals.js';
import {orderToChange, withStaffAdmitted} from './guards.js';
import {confirmOtherCharges} from './otherCharges.js';
import {
  billsOfParty,
  linesToServe,
  moveSplit,
  PARTY_FIELDS,
  partyOf,
  wholeOrder,
} from './party.js';
import {placeOf} from './place.js';
import {tellOfMove} from './redirect.js';

function moveBill(tx, order, place) {
  const lines = linesFor(tx, order, place, order.lines);
  const moved = {...withStaffAdmitted(tx, order), ...place, lines};
  return tx.save(order.type === place.type ? moved : withServiceRate(moved));
}

/** A whole party changes tables. Only the order that is named becomes a takeaway. */
export const moveOrder = {
  schema: v.object({
    orderId: Id,
    tableId: v.nullable(Id),
    isFurther: v.optional(v.boolean()),
    ...PARTY_FIELDS,
  }),
  reads: {tableId: 'table'},
  apply(tx, {orderId, tableId}) {
    const party = tableId
      ? partyOf(tx, wholeOrder(tx, orderId))
      : [orderToChange(tx, orderId)];
    const [first] = party;
    if (first.tableId === tableId) {
      return;
    }
    allowMove(tx);
    const guestCount = guestsAt(billsOfParty(tx, party)) || first.guestCount;
    const place = placeOf(tx, tableId, guestCount);
    const counted = party.find(order => !order.isFurther) ?? first;
    const moved = party.map(order =>
      (wasSplit(order) ? moveSplit : moveBill)(tx, order, {
        ...place,
        isFurther: place.isFurther || (order !== counted && order.isFurther),
      }),
    );
    confirmOtherCharges(tx, [first], moved[0]);
    tellOfMove(
      tx,
      first,
      moved[party.indexOf(counted)],
      moved.flatMap(order => linesToServe(tx, order)),
    );
  },
};
