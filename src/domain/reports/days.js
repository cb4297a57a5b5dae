import attempt from 'lodash/attempt.js';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';
import {isDay} from '../calendar.js';
import {latestFirst, noFigures} from './figures.js';
import {discrepancyPostings} from './postings/discrepancies.js';
import {logPostings} from './postings/logs.js';
import {moneyPostings} from './postings/money.js';
import {salePostings} from './postings/sale.js';

/** A posting is `{day, post(figures)}`: something that an order adds to one day's figures. */
const postingsOf = order => [
  ...salePostings(order),
  ...moneyPostings(order),
  ...discrepancyPostings(order),
  ...logPostings(order),
];

/** The business days whose figures this order is part of. */
export const daysTouchedBy = order =>
  uniq(postingsOf(order).map(({day}) => day));

/** Adds to `figures` what these orders bring to a day, and returns them. */
export function postOrders(figures, orders, day) {
  orders
    .flatMap(postingsOf)
    .filter(posting => posting.day === day)
    .forEach(({post}) => post(figures));
  return figures;
}

export const withLogsInOrder = figures => ({
  ...figures,
  logs: mapValues(figures.logs, latestFirst),
});

/** `orders` must hold every order that touches the day. Others add nothing. */
export const figuresOfDay = (orders, day) =>
  withLogsInOrder(postOrders(noFigures(), orders, day));

/** For an order that arrives whole: a malformed one must not take its day's report down. */
export const canBeReported = order =>
  attempt(() =>
    daysTouchedBy(order).every(
      day =>
        typeof day === 'string' && isDay(day) && figuresOfDay([order], day),
    ),
  ) === true;
