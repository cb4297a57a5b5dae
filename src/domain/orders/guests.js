import {seatsOf} from '../splits/draft.js';
import {sharedQtyOf} from '../splits/shares.js';

/** How many guests there are, if anyone counted them. The usual number is only a guess. */
export const countedGuests = order =>
  (order.type === 'dineIn' && !order.guestsUncounted && order.guestCount) ||
  null;

/**
 * How many guests one bill is for. The parts of a split share the table's count only so that they
 * add up to it: who pays a part is known from its seats, or not at all.
 */
export function guestsOnBill(bill) {
  if (!bill.parentOrderId) {
    return countedGuests(bill);
  }
  const own = bill.lines.filter(line => !sharedQtyOf(bill, line));
  const isBySeat = bill.splitMode === 'by item' && !bill.guestsUncounted;
  return (isBySeat && seatsOf({lines: own}).length) || null;
}
