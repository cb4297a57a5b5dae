import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {splitText} from '../../src/localization/split.js';

// A bill as the ledger keeps it, and how one is read from the product's record.

const OPEN = ['open', 'sent', 'billing'];

export const isLive = line => !line.voided;

export const liveLines = bill => bill.lines.filter(isLive);

// Shares of an item are fractions, which floats do not add up exactly.
export const HAIR = 1e-9;

export const unitsOf = (lines, originId) =>
  sumBy(lines, line => (line.originId === originId ? line.qty : 0));

export const paidCents = bill => sumBy(bill.payments, 'amountCents');

export const refundedCents = bill => sumBy(bill.refunds, 'amountCents');

export const isPaidInto = bill =>
  bill.payments.some(payment => payment.amountCents + payment.tipCents > 0);

export const isSplit = bill => bill.childIds.length > 0;

/** Food stands on just these: not on a split's parent too, nor on what an undo left of a part. */
export const holdsFood = bill =>
  bill.state !== 'dropped' && !bill.isUndone && !isSplit(bill);

/** What the guest is asked for, with the rounding of the cash that closed it. */
export const totalCents = bill => bill.owedCents + bill.cashRoundingCents;

export const readTax = ({taxId, ratePct, inclusive}) => ({
  taxId,
  ratePct,
  inclusive,
});

const readDiscount = discount =>
  discount ? {type: discount.type, value: discount.value} : undefined;

const quantityOf = ({qty, share}) => (share ? share.num / share.den : qty);

function readFigures(line, figures = {}) {
  const {grossCents = 0, discountCents = 0, serviceCents = 0} = figures;
  const taxes = figures.taxes ?? [];
  const isAdded = ({taxId}) =>
    !line.taxes.find(tax => tax.taxId === taxId).inclusive;
  const netCents = grossCents - discountCents;
  return {
    grossCents,
    netCents,
    taxCents: sumBy(taxes, 'amountCents'),
    worthCents:
      netCents + serviceCents + sumBy(taxes.filter(isAdded), 'amountCents'),
  };
}

/** A line's share of an amount that was off the bill before it was split. */
const inheritedCents = ({allotted}, discount) =>
  allotted && discount?.isAllotted && discount.type === 'amount'
    ? allotted.discountCents - allotted.ownDiscountCents
    : 0;

const readLine = (line, {totals, discount}) => ({
  id: line.id,
  originId: line.originId,
  productId: line.productId,
  name: line.name,
  unitPriceCents: line.unitPriceCents,
  menuPriceCents: line.menuPriceCents,
  modifiers: line.modifiers,
  seat: line.seat,
  course: line.course,
  voided: line.voided,
  taxes: line.taxes.map(readTax),
  ownTaxes: line.ownTaxes.map(readTax),
  qty: quantityOf(line),
  isShared: Boolean(line.share ?? line.sharedQty),
  // What an undo leaves of a dish is a fraction too, but no other bill has the rest.
  isFraction: Boolean(line.share) && !line.sharedQty,
  inheritedOffEach: inheritedCents(line, discount) / (quantityOf(line) || 1),
  isRestocked: line.isRestocked,
  oddCents: Math.abs(
    (line.allotted?.grossCents ?? 0) - (line.allotted?.listCents ?? 0),
  ),
  discount: readDiscount(line.discount),
  skipsBillDiscount: Boolean(line.skipsBillDiscount),
  isSent: line.sentToKitchen,
  voidedOn: line.voidedBy?.day,
  figures: readFigures(
    line,
    totals.lines.find(({id}) => id === line.id),
  ),
});

const readPayment = payment => ({
  ...pick(payment, ['id', 'methodId', 'amountCents', 'tipCents']),
  partOf: payment.partOf ?? payment.id,
  day: payment.taken.day,
  isCancelled: payment.amountCents === 0 && payment.edits.length > 0,
});

const readKept = payment => ({
  ...readPayment(payment),
  returnedOn: payment.returned?.day,
});

const readRefund = refund => ({
  ...pick(refund, ['id', 'methodId', 'amountCents']),
  day: refund.by.day,
  lines: refund.lines.map(item => ({
    lineId: item.lineId,
    qty: quantityOf(item),
  })),
});

/** Money that a change moved on its device, and could not book once it had lost a race. */
const readStray = ({id, changeType, amounts, by, recovered, withdrawn}) => ({
  id,
  changeType,
  cents: sumBy(amounts, 'amountCents'),
  day: by.day,
  recoveredOn: recovered?.day,
  isWithdrawn: Boolean(withdrawn),
});

export function readBill(order) {
  const {totals, rounding} = order;
  const cashRoundingCents = rounding?.cashOnly ? totals.roundingCents : 0;
  return {
    ...pick(order, ['id', 'tableId', 'guestCount', 'waiterId', 'isFurther']),
    ...pick(order, ['serviceRule', 'serviceTaxed']),
    state: OPEN.includes(order.status) ? 'open' : order.status,
    parentId: order.parentOrderId,
    isUndone: order.voidReason === splitText.undone,
    childIds: order.childOrderIds,
    lines: order.lines.map(line => readLine(line, order)),
    discount: readDiscount(order.discount),
    hasInheritedDiscount: Boolean(order.discount?.isAllotted),
    servicePct: order.serviceWaived?.pct ?? order.serviceChargePct,
    isWaived: Boolean(order.serviceWaived),
    isExempt: Boolean(order.taxExempt),
    rounding: rounding ?? undefined,
    owedCents: totals.totalCents - cashRoundingCents,
    keptAtCents: order.keptFigures?.pricedCents,
    cashRoundingCents,
    payments: order.payments.map(readPayment),
    kept: order.overpayments.map(readKept),
    refunds: order.refunds.map(readRefund),
    strays: (order.discrepancies ?? []).map(readStray),
    soldOn: order.closed?.day,
    voidedOn: order.voidedBy?.day,
  };
}

const copies = list => list.map(each => ({...each}));

export const copyOf = bill => ({
  ...bill,
  lines: copies(bill.lines),
  payments: copies(bill.payments),
  kept: copies(bill.kept),
  refunds: copies(bill.refunds),
  strays: copies(bill.strays),
});

const itemName = line =>
  [
    line.productId ?? line.name,
    `at ${line.unitPriceCents}`,
    ...line.modifiers.map(each => `+${each.priceDeltaCents}`).sort(),
    ...line.taxes.map(tax => `${tax.taxId} ${tax.ratePct}%`).sort(),
    line.isSent ? 'sent' : 'unsent',
    line.voidedOn && `voided ${line.voidedOn}`,
  ]
    .filter(Boolean)
    .join(', ');

/** How many there are of each item, however they are cut into lines. */
const itemsOf = lines =>
  mapValues(groupBy(lines, itemName), same =>
    Number(sumBy(same, 'qty').toFixed(6)),
  );

/** All of a bill on which the ledger and the product must agree, but for what is owed. */
export const statementOf = bill =>
  bill.state === 'dropped'
    ? pick(bill, ['state', 'kept', 'strays'])
    : {
        ...pick(bill, ['state', 'childIds', 'refunds']),
        // No rule says which of a party's bills a merge takes first.
        payments: sortBy(bill.payments, 'id'),
        ...pick(bill, ['kept', 'strays']),
        ...(!isSplit(bill) && {
          ...pick(bill, ['tableId', 'guestCount', 'waiterId', 'isExempt']),
          items: itemsOf(bill.lines),
          servicePct: bill.isWaived ? 0 : bill.servicePct,
          cashRoundingCents: bill.cashRoundingCents,
          soldOn: bill.soldOn,
          voidedOn: bill.voidedOn,
        }),
      };
