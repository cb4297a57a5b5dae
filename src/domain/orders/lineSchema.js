import * as v from 'valibot';
import {
  Cents,
  Id,
  Instant,
  LIMITS,
  listUpTo,
  PriceCents,
  Qty,
  wholeNumber,
} from '../limits.js';

export const Text = v.pipe(v.string(), v.maxLength(LIMITS.noteLength));
export const Percent = v.pipe(v.number(), v.minValue(0), v.maxValue(100));
export const listOf = item => listUpTo(LIMITS.linesPerOrder, item);

// Cutting and merging lines can take a bill past the limit for adding them.
export const listOfLines = item => listUpTo(4 * LIMITS.linesPerOrder, item);

export const Day = v.pipe(v.string(), v.isoDate());

export const Stamp = v.looseObject({
  at: Instant,
  day: Day,
  hour: wholeNumber(0, 23),
});

export const Discount = v.nullish(
  v.variant('type', [
    v.looseObject({type: v.literal('pct'), value: Percent}),
    v.looseObject({type: v.literal('amount'), value: Cents}),
  ]),
);

/** The figures that a split gave a line. */
const Allotted = v.object({
  ...v.entriesFromList(
    [
      'listCents',
      'grossCents',
      'ownDiscountCents',
      'discountCents',
      'serviceCents',
    ],
    Cents,
  ),
  taxes: listOf(v.object({taxId: Id, amountCents: Cents})),
});

const Share = v.object({
  num: wholeNumber(0, Number.MAX_SAFE_INTEGER),
  den: wholeNumber(1, Number.MAX_SAFE_INTEGER),
});

/** A line that a device sent whole: every field that money rests on. */
export const LineSchema = v.looseObject({
  id: Id,
  originId: Id,
  name: Text,
  unitPriceCents: PriceCents,
  qty: Qty,
  share: v.nullish(Share),
  allotted: v.nullish(Allotted),
  modifiers: listOf(
    v.looseObject({
      name: Text,
      priceDeltaCents: wholeNumber(-LIMITS.priceCents, LIMITS.priceCents),
    }),
  ),
  taxes: listOf(
    v.looseObject({
      taxId: Id,
      name: Text,
      ratePct: Percent,
      inclusive: v.boolean(),
    }),
  ),
  discount: Discount,
  sentToKitchen: v.boolean(),
  voided: v.boolean(),
  voidedBy: v.nullish(Stamp),
});
