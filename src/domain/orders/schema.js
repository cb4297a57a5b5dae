import * as v from 'valibot';
import {
  Cents,
  Counter,
  Id,
  Instant,
  LIMITS,
  listUpTo,
  wholeNumber,
} from '../limits.js';
import {
  Day,
  Discount,
  LineSchema,
  listOf,
  listOfLines,
  Percent,
  Stamp,
  Text,
} from './lineSchema.js';

// These check an order that a device sent whole: every field that money, indexes or links rest on.

const SignedCents = wholeNumber(-LIMITS.amountCents, LIMITS.amountCents);
const TaxAmounts = listOf(v.looseObject({taxId: Id, amountCents: Cents}));

const LineFigures = v.object({
  id: Id,
  ...v.entriesFromList(['grossCents', 'discountCents', 'serviceCents'], Cents),
  taxes: TaxAmounts,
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
  lines: listOfLines(LineSchema),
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
  keptFigures: v.nullish(
    v.object({
      pricedCents: Cents,
      totalCents: Cents,
      lines: listOfLines(v.object({priced: LineFigures, kept: LineFigures})),
    }),
  ),
  movedFrom: listOf(Id),
};

/** An open bill as its device had it when it settled it. Its totals are never read. */
export const ClosingBillSchema = v.looseObject(CONTENTS);

export const Amounts = listUpTo(
  2 * LIMITS.paymentsPerOrder,
  v.object({
    methodId: Id,
    methodName: Text,
    isCash: v.boolean(),
    amountCents: wholeNumber(-LIMITS.amountCents, LIMITS.amountCents),
  }),
);

const Payment = v.looseObject({
  id: Id,
  methodId: Id,
  methodName: Text,
  amountCents: Cents,
  tipCents: Cents,
  reference: v.nullish(Text),
  taken: Stamp,
  returned: v.nullish(Stamp),
  edits: listOf(v.looseObject({by: Stamp})),
});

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
  movedTo: listOf(Id),
  parentOrderId: v.nullable(Id),
  childOrderIds: listOf(Id),
  totals: Totals,
  payments: listOf(Payment),
  overpayments: listOf(Payment),
  refunds: listOf(
    v.looseObject({id: Id, amountCents: Cents, by: Stamp, totals: Totals}),
  ),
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
  receiptNumber: v.nullable(Text),
  closed: v.nullable(Stamp),
  voidedBy: v.nullable(Stamp),
  closedAt: v.nullable(Instant),
  seen: v.record(Id, Counter),
});
