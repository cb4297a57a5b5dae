import * as v from 'valibot';
import {
  Cents,
  Counter,
  Id,
  Instant,
  LIMITS,
  PriceCents,
  Qty,
  wholeNumber,
} from '../limits.js';

// These check an order that a device sent whole: every field that money, indexes or links rest on.

const Text = v.pipe(v.string(), v.maxLength(LIMITS.noteLength));
const Day = v.pipe(v.string(), v.isoDate());
const Percent = v.pipe(v.number(), v.minValue(0), v.maxValue(100));
const SignedCents = wholeNumber(-LIMITS.amountCents, LIMITS.amountCents);
const listOf = (item, most = LIMITS.linesPerOrder) =>
  v.pipe(v.array(item), v.maxLength(most));

const Stamp = v.looseObject({at: Instant, day: Day, hour: wholeNumber(0, 23)});

const Discount = v.nullish(
  v.variant('type', [
    v.looseObject({type: v.literal('pct'), value: Percent}),
    v.looseObject({type: v.literal('amount'), value: Cents}),
  ]),
);

export const LineSchema = v.looseObject({
  id: Id,
  originId: Id,
  name: Text,
  unitPriceCents: PriceCents,
  qty: Qty,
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
});

const CONTENTS = {
  id: Id,
  type: v.picklist(['dineIn', 'takeaway']),
  tableId: v.nullable(Id),
  tableLabel: v.nullable(Text),
  guestCount: Counter,
  waiterId: v.nullable(Id),
  openedAt: Instant,
  updatedAt: Instant,
  day: Day,
  // Cutting and merging lines can take a bill past the limit for adding them.
  lines: listOf(LineSchema, 4 * LIMITS.linesPerOrder),
  discount: Discount,
  serviceChargePct: Percent,
  serviceTaxed: v.boolean(),
  rounding: v.nullable(
    v.object({
      stepCents: wholeNumber(1, LIMITS.priceCents),
      mode: v.picklist(['nearest', 'up', 'down']),
      cashOnly: v.boolean(),
    }),
  ),
  movedFrom: listOf(Id),
};

/** An open bill as its device held it when it settled it. Its totals are never read. */
export const ClosingBillSchema = v.looseObject(CONTENTS);

const Payment = v.looseObject({
  id: Id,
  methodId: Id,
  methodName: Text,
  amountCents: Cents,
  tipCents: Cents,
  reference: v.nullish(Text),
  taken: Stamp,
  edits: listOf(v.looseObject({by: Stamp})),
});

const TaxAmounts = listOf(v.looseObject({taxId: Id, amountCents: Cents}));

const Totals = v.looseObject({
  ...v.entriesFromList(
    ['subtotalCents', 'discountCents', 'serviceCents', 'totalCents'],
    Cents,
  ),
  roundingCents: SignedCents,
  taxes: TaxAmounts,
  lines: v.array(v.looseObject({id: Id, grossCents: Cents, taxes: TaxAmounts})),
});

/** An order that the server once confirmed, given back to it after a restore. */
export const StoredOrderSchema = v.looseObject({
  ...CONTENTS,
  status: v.picklist([
    'open',
    'sent',
    'billing',
    'split',
    'paid',
    'voided',
    'dropped',
  ]),
  mergedInto: v.nullable(Id),
  movedTo: v.record(Id, Id),
  parentOrderId: v.nullable(Id),
  childOrderIds: listOf(Id),
  totals: Totals,
  payments: listOf(Payment),
  overpayments: listOf(Payment),
  refunds: listOf(
    v.looseObject({id: Id, amountCents: Cents, by: Stamp, totals: Totals}),
  ),
  receiptNumber: v.nullable(Text),
  closed: v.nullable(Stamp),
  closedAt: v.nullable(Instant),
  seen: v.record(Id, Counter),
});
