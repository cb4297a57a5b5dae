import sumBy from 'lodash/sumBy.js';
import {discountText} from '../../localization/discount.js';
import {
  basisPoints,
  fractionRoundedUp,
  WHOLE_IN_BASIS_POINTS,
} from '../money.js';
import {priceOrder} from '../pricing.js';
import {roundingRule} from '../settings/rounding.js';
import {hasPayments} from './status.js';

/**
 * The fields that a new order copies from the settings, so that later changes
 * to them leave it alone. `withServiceRate` then picks the rate that applies.
 */
export const chargesAtOpening = tx => ({
  serviceRule: {
    pct: tx.setting('service.pct'),
    onTakeaway: tx.setting('service.onTakeaway'),
    largePartyPct: tx.setting('service.largePartyPct'),
    largePartyFrom: tx.setting('service.largePartyFrom'),
  },
  serviceLabel: tx.setting('service.label'),
  serviceTaxed: tx.setting('service.taxed'),
  serviceWaived: null,
  rounding: roundingRule(key => tx.setting(key)),
});

function serviceRate({serviceRule, type, guestCount}) {
  const {pct, onTakeaway, largePartyPct, largePartyFrom} = serviceRule;
  if (type === 'takeaway') {
    return onTakeaway ? pct : 0;
  }
  return largePartyPct > 0 && guestCount >= largePartyFrom
    ? largePartyPct
    : pct;
}

/** The rate follows the order's type and guests while it has no payment. A part keeps its party's. */
export function withServiceRate(order) {
  const isFixed =
    !order.serviceRule ||
    order.serviceWaived ||
    order.parentOrderId ||
    hasPayments(order);
  return isFixed ? order : {...order, serviceChargePct: serviceRate(order)};
}

// Each line may round up by itself, so that a discount of exactly the allowed
// percentage never counts as above it.
const allowedCents = (totals, allowedBasisPoints) =>
  sumBy(totals.lines, line =>
    fractionRoundedUp(
      line.grossCents,
      allowedBasisPoints,
      WHOLE_IN_BASIS_POINTS,
    ),
  );

const discountBasisPoints = ({discountCents, subtotalCents}) =>
  discountCents > 0
    ? fractionRoundedUp(discountCents, WHOLE_IN_BASIS_POINTS, subtotalCents)
    : 0;

export function requireDiscountApproval(tx) {
  const limit = tx.format.percent(tx.setting('discount.cashierMaxPct'));
  tx.requireManager(discountText.overLimit(limit));
}

/**
 * Asks for a manager when all of a bill's discounts together are above both the
 * cashier's limit and what a manager has approved for it. Returns the order to
 * save, which records the approval.
 */
export function checkDiscountLimit(tx, order) {
  if (!order.discount && !order.lines.some(line => line.discount)) {
    return order;
  }
  const limit = tx.setting('discount.cashierMaxPct');
  const approved = order.discountApproval?.basisPoints ?? 0;
  const totals = priceOrder(order);
  const allowed = allowedCents(totals, Math.max(basisPoints(limit), approved));
  if (totals.discountCents <= allowed) {
    return order;
  }
  // Another device's changes can tip a bill over the limit afterwards, when
  // there is nobody left to ask.
  if (!tx.isFresh && !tx.hasManager) {
    return order;
  }
  requireDiscountApproval(tx);
  return {
    ...order,
    discountApproval: {
      basisPoints: discountBasisPoints(totals),
      by: tx.stamp(),
    },
  };
}
