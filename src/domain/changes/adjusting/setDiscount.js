import * as v from 'valibot';
import {discountText} from '../../../localization/discount.js';
import {checkDiscountLimit, requireDiscountApproval} from '../../charges.js';
import {
  discountTarget,
  isOnTheHouse,
  sizeError,
  withDiscount,
} from '../../discounts.js';
import {Id, LIMITS, Reason, wholeNumber} from '../../limits.js';
import {basisPoints} from '../../money.js';
import {orderToChange} from '../ordering/guards.js';

const Percent = v.pipe(
  v.number(discountText.badPercent),
  v.check(
    pct => pct > 0 && pct <= 100 && basisPoints(pct) / 100 === pct,
    discountText.badPercent,
  ),
);

const Discount = v.variant('type', [
  v.object({type: v.literal('pct'), value: Percent}),
  v.object({
    type: v.literal('amount'),
    value: wholeNumber(1, LIMITS.amountCents),
  }),
]);

function checkAllowed(tx, lineId, discount) {
  const needs = (key, message) =>
    tx.setting(key) || tx.refuse('discountOff', message);
  if (lineId && isOnTheHouse(discount)) {
    needs('discount.comps', discountText.compsOff);
    return;
  }
  if (lineId) {
    needs('discount.onLine', discountText.itemDiscountsOff);
  } else {
    needs('discount.onOrder', discountText.billDiscountsOff);
  }
  const isPreset =
    discount.type === 'pct' &&
    tx.setting('discount.presets').includes(discount.value);
  if (!isPreset) {
    needs('discount.custom', discountText.typedOff);
  }
}

function checkSize(tx, order, lineId, discount) {
  const error = tx.isFresh && sizeError(order, lineId, discount, tx.format);
  if (error) {
    tx.refuse('discountTooLarge', error);
  }
  const {type, value} = discount;
  // This much is over the limit whatever else is on the bill, or comes later.
  if (
    !lineId &&
    type === 'pct' &&
    value > tx.setting('discount.cashierMaxPct')
  ) {
    requireDiscountApproval(tx);
  }
}

const reasonFor = (tx, given) =>
  tx.setting('discount.requireReason')
    ? tx.askText('reason', {
        title: discountText.askReason,
        label: discountText.reason,
        choices: tx.setting('discount.reasons'),
      })
    : given || null;

export const setDiscount = {
  schema: v.object({
    orderId: Id,
    lineId: v.nullish(Id),
    discount: v.nullable(Discount),
    reason: v.nullish(Reason),
  }),
  apply(tx, {orderId, lineId, discount, reason}) {
    const order = orderToChange(tx, orderId);
    if (!discountTarget(order, lineId)) {
      tx.refuse('lineMissing', discountText.lineGone);
    }
    if (!discount) {
      tx.save(withDiscount(order, lineId, null));
      return;
    }
    checkAllowed(tx, lineId, discount);
    checkSize(tx, order, lineId, discount);
    const given = {...discount, reason: reasonFor(tx, reason), by: tx.stamp()};
    // An approval covers the discounts that the manager saw, never a new one.
    const unapproved = {...order, discountApproval: null};
    tx.save(checkDiscountLimit(tx, withDiscount(unapproved, lineId, given)));
  },
};
