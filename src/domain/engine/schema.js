import * as v from 'valibot';
import {CURRENCIES} from '../format/currencies.js';
import {Counter, Id, Instant, LIMITS, listUpTo, textUpTo} from '../limits.js';
import {Amounts} from '../orders/schema.js';

const AnyObject = v.custom(
  value => typeof value === 'object' && value !== null,
  'Expected an object',
);

/**
 * A change: one thing that staff did. Another program sends only its id, type, payload, time and
 * staff, and a device adds the rest. `payload`, `held` and `bill` are checked where they are read.
 */
export const ChangeSchema = v.object({
  id: v.pipe(Id, v.maxLength(64)), // Leaves room for the ids derived from it
  type: textUpTo(LIMITS.nameLength),
  payload: AnyObject,
  at: Instant,
  staffId: v.nullish(Id),
  approvedBy: v.nullish(Id), // The manager who gave a PIN for it
  deviceId: v.nullish(Id),
  number: v.optional(Counter), // Its place in its device's queue
  cursor: v.optional(Counter), // How far its device had synced
  currency: v.optional(v.picklist(CURRENCIES.map(({code}) => code))), // That of its amounts
  held: v.optional(AnyObject), // Copies of the settings and catalogue records that it read
  // Where its bill stood, and the whole order if that bill is a part.
  place: v.optional(
    v.object({
      tableId: v.nullable(Id),
      tableLabel: v.nullable(textUpTo(LIMITS.noteLength)),
      rootId: v.optional(Id),
    }),
  ),
  bill: v.optional(AnyObject), // If it settles a bill: that bill as its device had it
  paymentIds: v.optional(listUpTo(4 * LIMITS.paymentsPerOrder, Id)), // And its payments
  moved: v.optional(Amounts), // The money that it booked: see `money` in the registry
  tally: v.optional(Counter), // See `tally` in the registry
  toldRounds: v.optional(listUpTo(4 * LIMITS.linesPerOrder, Id)), // Sends whose move its device printed
  receiptNumber: v.optional(textUpTo(20)), // The number that it took from its device's series
  isNumberTaken: v.optional(v.boolean()), // Set by the server: another bill has that number
  wordingId: v.optional(Id), // The wording of the receipt that it issued
  wording: v.optional(AnyObject), // That wording, the first time that it is used
  callNumber: v.optional(textUpTo(20)),
});
