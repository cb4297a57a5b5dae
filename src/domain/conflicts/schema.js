import * as v from 'valibot';
import {Id, LIMITS, listUpTo, wholeNumber} from '../limits.js';
import {listOf, Stamp, Text} from '../orders/lineSchema.js';

export const Amounts = listUpTo(
  2 * LIMITS.paymentsPerOrder,
  v.object({
    methodId: Id,
    methodName: Text,
    isCash: v.boolean(),
    amountCents: wholeNumber(-LIMITS.amountCents, LIMITS.amountCents),
  }),
);

/** What a stored bill gains only when a change to it loses a race. */
export const LEFT_BY_RACES = {
  discrepancies: v.optional(
    listOf(
      v.looseObject({
        id: Id,
        amounts: Amounts,
        by: Stamp,
        recovered: v.nullable(Stamp),
        withdrawn: v.nullable(Stamp),
      }),
    ),
  ),
  otherReceiptNumbers: v.optional(listOf(Text)),
};
