import * as v from 'valibot';
import {Counter, Id, Instant, LIMITS, listUpTo, textUpTo} from '../limits.js';
import {Amounts} from '../orders/schema.js';

const AnyObject = v.custom(
  value => typeof value === 'object' && value !== null,
  'Expected an object',
);

/** The envelope. The payload, held records and bill are checked where they are read. */
export const ChangeSchema = v.object({
  // Short enough for the ids that are derived from it.
  id: v.pipe(Id, v.maxLength(64)),
  type: textUpTo(LIMITS.nameLength),
  payload: AnyObject,
  at: Instant,
  staffId: v.nullish(Id),
  approvedBy: v.nullish(Id),
  deviceId: v.nullish(Id),
  number: v.optional(Counter),
  cursor: v.optional(Counter),
  held: v.optional(AnyObject),
  place: v.optional(
    v.object({
      tableId: v.nullable(Id),
      tableLabel: v.nullable(textUpTo(LIMITS.noteLength)),
      rootId: v.optional(Id),
    }),
  ),
  bill: v.optional(AnyObject),
  paymentIds: v.optional(listUpTo(4 * LIMITS.paymentsPerOrder, Id)),
  moved: v.optional(Amounts),
  tally: v.optional(Counter),
  toldRounds: v.optional(listUpTo(4 * LIMITS.linesPerOrder, Id)),
  receiptNumber: v.optional(textUpTo(20)),
  wordingId: v.optional(Id),
  wording: v.optional(AnyObject),
  callNumber: v.optional(textUpTo(20)),
});
