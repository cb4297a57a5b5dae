import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import {discountText} from '../../localization/discount.js';
import {dishName, namedOptions} from '../menu/naming.js';
import {quantityOf} from '../splits/quantity.js';
import {isOnTheHouse} from './discounts.js';

const FINEST_SHOWN = 50;

// A split by amount leaves shares such as 100/431, which nobody can read.
function nearestSimple({num, den}) {
  const exact = num / den;
  const candidates = [...range(1, 11), Math.ceil(den / Math.max(num, 1))].map(
    parts => ({num: Math.max(1, Math.round(exact * parts)), den: parts}),
  );
  return minBy(candidates, each => Math.abs(each.num / each.den - exact));
}

function fractionText({num, den}) {
  if (den === 1) {
    return `${num}×`;
  }
  const fraction = `${num % den}/${den}`;
  // With only a narrow space between, "1 1/2" reads as eleven halves.
  return num > den ? `${Math.floor(num / den)}+${fraction}` : fraction;
}

/** "2×", or for a shared item on a split bill "1/3", "1+1/2" or "≈1/4". */
export function quantityText(line) {
  const quantity = quantityOf(line);
  return quantity.den > FINEST_SHOWN
    ? `≈${fractionText(nearestSimple(quantity))}`
    : fractionText(quantity);
}

/** "2× Soup" */
export const itemText = line => `${quantityText(line)} ${dishName(line)}`;

export const modifierNames = line => namedOptions(line).map(({name}) => name);

/** "10%" or "2.50" */
export const discountSize = ({type, value}, format) =>
  type === 'pct' ? format.percent(value) : format.amount(value);

/** "10% off" or "On the house" */
export const lineDiscountText = (discount, format) =>
  isOnTheHouse(discount)
    ? discountText.onTheHouse
    : discountText.takeOff(discountSize(discount, format));
