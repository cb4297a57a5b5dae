import omit from 'lodash/omit.js';
import {
  WHOLE_IN_BASIS_POINTS,
  fractionOf,
  fractionRoundedUp,
} from '../money.js';
import {
  discountOn,
  listCents,
  ownDiscountCents,
  unitCents,
} from '../pricing.js';
import {billedLines, unroundedCents} from '../totals.js';
import {sharedQtyOf} from './shares.js';

// A part of a split is priced like any bill, but for what it was allotted: each line keeps those
// figures as `allotted`, and a discount that came with them is marked `isAllotted`.

/** The part of a line's discount that is its own, and not its share of the bill's. */
export function lineDiscountCents(bill, line, {grossCents, discountCents}) {
  if (!bill.discount || discountCents === 0) {
    return discountCents;
  }
  if (!line.unsplitQty) {
    return Math.min(discountCents, ownDiscountCents(line));
  }
  // Release 1.0 left the whole line's discount on each of its parts.
  const wholeCents = unitCents(line) * line.unsplitQty;
  const offWhole = discountOn(wholeCents, line.discount);
  return Math.min(discountCents, fractionOf(offWhole, grossCents, wholeCents));
}

function allottedDiscount(discount, cents) {
  if (discount?.type === 'amount') {
    return cents > 0 ? {...discount, value: cents, isAllotted: true} : null;
  }
  return discount ? {...discount, isAllotted: true} : null;
}

/** Its discounts were all given earlier, so no manager is asked for them again. */
export function withDiscountsApproved(bill) {
  const {discountCents, subtotalCents} = bill.totals;
  const basisPoints =
    discountCents &&
    fractionRoundedUp(discountCents, WHOLE_IN_BASIS_POINTS, subtotalCents);
  return basisPoints > (bill.discountApproval?.basisPoints ?? 0)
    ? {...bill, discountApproval: {...bill.discountApproval, basisPoints}}
    : bill;
}

/** Makes a part's `totals` its allotment. `ownCentsOf(line, figures)` is as `lineDiscountCents`. */
export function allot(bill, ownCentsOf) {
  const {totals} = bill;
  const billed = billedLines(bill);
  const figuresOf = new Map(billed.map((line, i) => [line, totals.lines[i]]));
  let billDiscountCents = totals.discountCents;
  const lines = bill.lines.map(line => {
    const figures = figuresOf.get(line);
    if (!figures) {
      return line;
    }
    const ownCents = ownCentsOf(line, figures);
    billDiscountCents -= ownCents;
    const {grossCents, discountCents, serviceCents, taxes} = figures;
    const fields = line.unsplitQty ? omit(line, 'unsplitQty') : line;
    // Not a spread, as in `partOfLine`.
    return Object.assign({}, fields, {
      sharedQty: sharedQtyOf(bill, line),
      discount: allottedDiscount(line.discount, ownCents),
      allotted: {
        grossCents,
        discountCents,
        serviceCents,
        taxes,
        listCents: listCents(line),
        ownDiscountCents: ownCents,
      },
    });
  });
  return withDiscountsApproved({
    ...bill,
    lines,
    lastRoundId: null,
    discount: allottedDiscount(bill.discount, billDiscountCents),
    allotment: {
      unroundedCents: unroundedCents(totals),
      totalCents: totals.totalCents,
      charges: {
        serviceChargePct: bill.serviceChargePct,
        taxExempt: Boolean(bill.taxExempt),
      },
    },
  });
}

// A record is read many times in one change, and its lines are told apart by identity.
const allottedCopies = new WeakMap();

/** The bill, with its allotment if it is a part that release 1.0 stored without one. */
export function withAllotment(bill) {
  if (!bill?.parentOrderId || bill.allotment) {
    return bill;
  }
  if (!allottedCopies.has(bill)) {
    allottedCopies.set(
      bill,
      allot(bill, (line, figures) => lineDiscountCents(bill, line, figures)),
    );
  }
  return allottedCopies.get(bill);
}
