import {choice, defineGroup, toggle} from '../define.js';

export const rounding = defineGroup('Rounding', [
  {
    key: 'rounding.step',
    label: 'Round totals to',
    help: 'Rounds each total to a multiple of your smallest coin.',
    words: `rounding, cash rounding, Swedish rounding, round off, nearest five
      or ten cents, 0.05, nickel, no pennies, no small coins, whole number,
      nearest dollar, get rid of cents, no decimals, rounding interval,
      increment, round the bill, round prices, one and two cent coins, small
      change`,
    ...choice('off', ['off', 5, 10, 25, 50, 100, 500, 1000]),
    optionsAreMoney: true,
    preview: 'receipt',
  },
  {
    key: 'rounding.mode',
    label: 'Rounding direction',
    help: 'Whether a total goes up, down or to the nearest step.',
    words: `round up, round down, rounding method, rounding rule, ceiling,
      truncate, in the customer's favour`,
    ...choice('nearest', ['nearest', 'up', 'down']),
    needs: ['rounding.step'],
    preview: 'receipt',
  },
  {
    key: 'rounding.cashOnly',
    label: 'Round cash payments only',
    help: 'Cards and other methods pay the exact amount, and only cash is rounded.',
    words: `do not round card payments, exact amount on card, cash rounding,
      rounding by payment type`,
    ...toggle(false),
    needs: ['rounding.step'],
  },
]);
