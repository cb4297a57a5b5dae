import sumBy from 'lodash/sumBy.js';
import {discountText} from '../../localization/discount.js';
import {lineCents, ownDiscountCents} from '../pricing.js';
import {billedLines} from '../totals.js';

export const ON_THE_HOUSE = {type: 'pct', value: 100};

export const isOnTheHouse = discount =>
  discount?.type === ON_THE_HOUSE.type && discount.value === ON_THE_HOUSE.value;

/** The line that `lineId` names, or without one the bill: whichever holds the discount. */
export const discountTarget = (order, lineId) =>
  lineId ? billedLines(order).find(line => line.id === lineId) : order;

/** The amount that a discount on this line, or on the bill, comes off. */
export const discountableCents = (order, lineId) =>
  lineId
    ? lineCents(discountTarget(order, lineId))
    : sumBy(
        billedLines(order),
        line => lineCents(line) - ownDiscountCents(line),
      );

export function sizeError(order, lineId, {type, value}, format) {
  const most = discountableCents(order, lineId);
  if (type === 'amount' && value > most) {
    return discountText.tooLarge(format.amount(most));
  }
  return value > 0 ? undefined : discountText.aboveZero;
}

const covered = line =>
  line.skipsBillDiscount ? {...line, skipsBillDiscount: false} : line;

/** A discount that is given to a bill is for all that is on it, wherever it came from. */
export const withDiscount = (order, lineId, discount) =>
  lineId
    ? {
        ...order,
        lines: order.lines.map(line =>
          line.id === lineId ? {...line, discount} : line,
        ),
      }
    : {...order, lines: order.lines.map(covered), discount};

/** Whether staff have any discount to choose or type, for a line or for the whole bill. */
export const offersDiscount = (settings, isForLine) =>
  settings[isForLine ? 'discount.onLine' : 'discount.onOrder'] &&
  (settings['discount.custom'] || settings['discount.presets'].length > 0);
