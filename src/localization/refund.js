import {counted} from './common.js';

export const refundText = {
  give: 'Give a refund',
  askReason: 'Why this refund?',
  reason: 'Reason',
  off: 'Refunds are turned off. A manager can allow them in Settings.',
  isSplit: 'This bill was split. Refund one of its bills.',
  notPaid: 'Only a paid bill can be refunded.',
  allRefunded: 'Everything paid for this bill has been refunded already.',
  tooOld: days =>
    `Refunds are allowed for ${counted(days, 'day')}, and this bill is older. A manager can allow longer in Settings.`,
  repeated: 'This refund is recorded already.',
  linesOrAmount: 'Choose either items or an amount to refund',
  zeroAmount: 'Enter an amount above 0.',
  tooMuch: left => `Only ${left} is left to refund. Enter that or less.`,
  belowCoin: step =>
    `Cash goes back in steps of ${step}. Refund at least that.`,
  rounded: (typed, cash) => `${typed} is rounded to ${cash} for cash.`,
  onlyLeft: (paid, left) =>
    `That cost ${paid}, but earlier refunds leave only ${left} of this bill.`,
  lineUnknown: 'That item is not on this bill. Choose another.',
  tooMany: (name, left) =>
    left === 0
      ? `${name} has been refunded already.`
      : `Only ${left} of ${name} can still be refunded. Choose fewer.`,
  worthNothing: 'Nothing was paid for that. Choose other items, or an amount.',
  methodUnknown: 'That payment method is not in use. Choose another.',
  methodCap: (name, most) =>
    `${name} can take back ${most} at most. Refund the way the bill was paid, or refund less.`,

  title: 'Refund',
  left: amount => `${amount} can still be refunded`,
  kind: 'What to refund',
  kinds: {items: 'Items', amount: 'Amount'},
  everything: 'Choose everything',
  amount: 'Amount to refund',
  chooseItems: 'Choose the items to refund.',
  refundedAlready: 'Refunded',
  method: 'Give back by',
  asPaid: names => names.join(' + '),
  payout: (method, amount) => `${method} ${amount}`,
  submit: amount => (amount ? `Refund ${amount}` : 'Refund'),
  given: payouts => `Refunded. Give back: ${payouts}`,
};
