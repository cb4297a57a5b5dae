import {roundToStep} from '../money.js';
import {roundedTo, unroundedCents} from '../totals.js';

/** What a method has to pay to settle `cents` of this bill. */
export const dueBy = (method, {rounding}, cents) =>
  method.isCash && rounding?.cashOnly ? roundToStep(cents, rounding) : cents;

/** The bill as it stood before a closing cash tender rounded it. */
export const withoutCashRounding = order =>
  order.rounding?.cashOnly
    ? {...order, totals: roundedTo(order.totals, unroundedCents(order.totals))}
    : order;
