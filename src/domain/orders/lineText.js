import {discountText} from '../../localization/discount.js';
import {isOnTheHouse} from '../discounts.js';
import {quantityText} from '../totalRows.js';

/** "2× Soup" */
export const itemText = line => `${quantityText(line)} ${line.name}`;

export const modifierNames = line => line.modifiers.map(({name}) => name);

/** "10%" or "2.50" */
export const discountSize = ({type, value}, format) =>
  type === 'pct' ? format.percent(value) : format.amount(value);

/** "10% off" or "On the house" */
export const lineDiscountText = (discount, format) =>
  isOnTheHouse(discount)
    ? discountText.onTheHouse
    : discountText.takeOff(discountSize(discount, format));
