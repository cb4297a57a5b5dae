import {seatsOf} from '../splits/draft.js';
import {sharedQtyOf} from '../splits/shares.js';

/** How many guests there are, if anyone counted them. The usual number is only a guess. */
export const countedGuests = order =>
  (order.type === 'dineIn' && !order.guestsUncounted && order.guestCount) ||
  null;

/**
 * How many guests one bill is for. A part's `guestCount` is only its share of the table's, so a
 * part counts its seats if it was split by item, and otherwise says nothing.
 */
export function guestsOnBill(bill) {
  if (!bill.parentOrderId) {
    return countedGuests(bill);
  }
  const own = bill.lines.filter(line => !sharedQtyOf(bill, line));
  const isBySeat = bill.splitMode === 'by item' && !bill.guestsUncounted;
  return (isBySeat && seatsOf({lines: own}).length) || null;
}
