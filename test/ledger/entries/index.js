import {chargeEntries} from './charges.js';
import {dateEntries} from './dates.js';
import {foodEntries} from './food.js';
import {moveEntries} from './moves.js';
import {orderEntries} from './orders.js';
import {paymentEntries} from './payments.js';
import {refundEntries} from './refunds.js';
import {splitEntries} from './splits.js';

/** Booking nothing is a check too: no bill, ticket or count may then change. */
const NO_ENTRY = {post() {}};

/**
 * How each kind of change is booked. `post(ledger, asked)` changes the ledger's bills as the
 * rules say. With `isRightful(ledger, bill, asked)` it names what the till may not refuse.
 */
export const ENTRIES = {
  ...orderEntries,
  ...foodEntries,
  ...chargeEntries,
  ...moveEntries,
  ...splitEntries,
  ...paymentEntries,
  ...refundEntries,
  ...dateEntries,
  'order.admit': NO_ENTRY,
  'bill.beginSettling': NO_ENTRY,
  'bill.endSettling': NO_ENTRY,
  'product.setAvailable': NO_ENTRY,
  'receipt.print': NO_ENTRY,
  'staff.pinFailed': NO_ENTRY,
  'staff.pinPassed': NO_ENTRY,
  'record.restore': NO_ENTRY,
};
