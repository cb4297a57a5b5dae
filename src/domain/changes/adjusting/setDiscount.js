import * as v from 'valibot';
import {discountText} from '../../../localization/discount.js';
import {pilingUp} from '../../conflicts/crossedChanges.js';
import {Id, LIMITS, Reason, wholeNumber} from '../../limits.js';
import {basisPoints} from '../../money.js';
import {
  checkDiscountLimit,
  requireDiscountApproval,
} from '../../orders/charges.js';
import {isOnTheHouse, sizeError, withDiscount} from '../../orders/discounts.js';
import {discountParts} from '../../orders/lines.js';
import {billedLines} from '../../totals.js';
import {billToAmend, checkSplitStands} from '../ordering/guards.js';
import {
  findPieces,
  followLine,
  linesIn,
  SeenLine,
  toReprice,
} from '../ordering/pieces.js';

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

function withLineDiscount(tx, pieces, discount) {
  const all = linesIn(pieces);
  const parts = discountParts(
    discount,
    all.map(({qty}) => qty),
  );
  const withPart = (order, line) =>
    withDiscount(order, line.id, parts[all.indexOf(line)]);
  return toReprice(tx, pieces).map(({order, lines}) =>
    lines.reduce(withPart, order),
  );
}

function asGiven(tx, order, {lineId, discount, reason}) {
  checkAllowed(tx, lineId, discount);
  checkSize(tx, order, lineId, discount);
  return {...discount, reason: reasonFor(tx, reason), by: tx.stamp()};
}

const discountsOn = order =>
  [order, ...billedLines(order)].map(each => each.discount).filter(Boolean);

export const setDiscount = {
  schema: v.object({
    orderId: Id,
    lineId: v.nullish(Id),
    seen: v.optional(SeenLine),
    discount: v.nullable(Discount),
    reason: v.nullish(Reason),
  }),
  apply(tx, payload) {
    const named = billToAmend(tx, payload.orderId);
    checkSplitStands(tx, payload);
    const pieces = payload.lineId && findPieces(tx, named, payload.lineId);
    const discount = payload.discount && asGiven(tx, named, payload);
    const orders = pieces
      ? withLineDiscount(tx, pieces, discount)
      : [withDiscount(named, null, discount)];
    for (const order of orders) {
      // An approval covers the discounts that the manager saw, never a new one.
      tx.save(
        discount
          ? checkDiscountLimit(tx, {...order, discountApproval: null})
          : order,
      );
    }
  },
  rescue: followLine,
  tally: pilingUp('discounts', discountsOn, ({totals}) => totals.discountCents),
};
