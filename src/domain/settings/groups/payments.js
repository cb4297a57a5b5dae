import {currencyOf} from '../../format/currencies.js';
import {
  choice,
  defineGroup,
  money,
  moneyList,
  number,
  onDevice,
  recordChoice,
  textList,
  toggle,
} from '../define.js';

export const payments = defineGroup('Payments', [
  {
    key: 'pay.firstMethod',
    label: 'Payment method shown first',
    help: 'The method that leads the buttons on the Payment screen.',
    words: `default payment type, default tender, preferred method, card
      first, cash first, order of payment buttons, mostly cards, cashless`,
    ...recordChoice('paymentMethod', ['cash']),
    ...onDevice,
  },
  {
    key: 'pay.quickCash',
    label: 'Suggest cash amounts',
    help: 'Offers the exact amount and the next likely banknotes with one tap.',
    words: `quick cash, fast cash buttons, smart tender, exact change, cash
      shortcuts, preset cash amounts, next dollar`,
    ...toggle(true),
  },
  {
    key: 'pay.notes',
    label: 'Banknotes',
    help: 'The notes from which cash suggestions are worked out.',
    words: `denominations, bank notes, dollar bills, paper money, currency
      notes, coins, quick cash values, twenty, fifty, hundred`,
    ...moneyList(currencyOf('USD').banknotes, {max: 8}),
    defaultFor: currency => currency.banknotes,
    needs: ['pay.quickCash'],
  },
  {
    key: 'pay.requireTendered',
    label: 'Always type the cash received',
    help: 'Staff must type what the guest handed over, even when it is exact.',
    words: `require amount tendered, enter cash given, force cash entry, no
      exact cash button, count the money, calculate change`,
    ...toggle(false),
  },
  {
    key: 'pay.confirmChangeAbove',
    label: 'Confirm change above',
    help: 'Asks before giving more change than this, to catch an extra zero.',
    words: `large change warning, too much change, change due limit, maximum
      change, overpayment, over tender, mistyped cash, fat finger`,
    ...money(20000, {zeroMeans: 'never'}),
    defaultFor: currency => 200 * currency.scaleCents,
  },
  {
    key: 'pay.nonCashMinimum',
    label: 'Smallest non-cash payment',
    help: 'Card and other non-cash payments below this amount are refused.',
    words: `card minimum, minimum spend, minimum purchase, minimum
      transaction, small card payments, cash only under, lowest card amount,
      card limit`,
    ...money(0, {zeroMeans: 'no minimum'}),
  },
  {
    key: 'pay.reference',
    label: 'Ask for a card slip number',
    help: 'Keeps a reference with each non-cash payment, by which the bill can be found.',
    words: `authorisation code, auth code, approval code, transaction ID,
      payment reference, last four digits, card terminal, card machine,
      EFTPOS, PDQ, RRN, reconcile, card receipt number, cheque number`,
    ...choice('never', ['never', 'optional', 'required']),
  },
  {
    key: 'pay.confirmClose',
    label: 'Confirm before closing a bill',
    help: 'Asks once more before the last payment closes a bill.',
    words: `payment confirmation, are you sure, double check, closed by
      accident, paid by mistake, finalise sale, complete sale`,
    ...toggle(false),
  },
  {
    key: 'pay.afterClose',
    label: 'After a bill is paid',
    help: 'The screen that this device shows once a bill is paid.',
    words: `after payment, after checkout, after each sale, skip receipt
      screen, start next order automatically, new sale, return to floor plan,
      back to tables, log out after sale`,
    ...choice('receipt', ['receipt', 'floor', 'new takeaway', 'lock']),
    ...onDevice,
  },
  {
    key: 'pay.editDays',
    label: 'Payments can be edited for',
    help: 'After this many days a bill can only be refunded, not edited or voided.',
    words: `correct a payment, fix wrong payment method, change payment
      afterwards, adjust tip later, amend, edit window, time limit, lock old
      bills, closed checks, reopen, edit a paid bill`,
    ...number(0, {min: 0, max: 365, unit: 'days', zeroMeans: 'always'}),
  },
  {
    key: 'pay.editReasons',
    label: 'Payment edit reasons',
    help: 'The reasons offered with one tap when a payment is changed.',
    words: `payment correction reasons, adjustment reason codes, why a payment
      was changed, wrong method, wrong amount`,
    ...textList(['Wrong method', 'Wrong amount', 'Tip added'], {max: 12}),
  },
]);
