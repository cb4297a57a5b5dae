import * as v from 'valibot';
import {LEFT_BY_RACES} from '../conflicts/schema.js';
import {Cents, Counter, Id, Instant, LIMITS, wholeNumber} from '../limits.js';
import {canBeReported} from '../reports/days.js';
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

const StoredOrder = v.looseObject({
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
  ...LEFT_BY_RACES,
  receiptNumber: v.nullable(Text),
  closed: v.nullable(Stamp),
  voidedBy: v.nullable(Stamp),
  closedAt: v.nullable(Instant),
  seen: v.record(Id, Counter),
});

/** An order that the server once confirmed, given back to it after a restore. */
export const StoredOrderSchema = v.pipe(StoredOrder, v.check(canBeReported));
