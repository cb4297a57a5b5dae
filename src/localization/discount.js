import {dotted} from './common.js';

export const discountText = {
  overLimit: limit => `Discount above ${limit}`,
  badPercent:
    'Enter a percentage above 0, up to 100, with two decimals at most',
  billDiscountsOff:
    'Bill discounts are turned off. A manager can allow them in Settings.',
  itemDiscountsOff:
    'Item discounts are turned off. A manager can allow them in Settings.',
  compsOff:
    'Items on the house are turned off. A manager can allow them in Settings.',
  typedOff:
    'Typed discounts are turned off. Choose one of the quick discounts.',
  tooLarge: most =>
    `A discount can’t be more than the ${most} it comes off. Enter less.`,
  lineGone: 'That item is no longer on the bill. Choose another.',
  askReason: 'Why this discount?',
  reason: 'Reason',
  optionalReason: 'Reason (optional)',

  title: 'Discount',
  wholeBill: 'Whole bill',
  subtitle: (name, amount) => `${name} · ${amount}`,
  quick: 'Quick discounts',
  takeOff: size => `${size} off`,
  onTheHouse: 'On the house',
  current: (size, reason) => dotted(`Now ${size} off`, reason),
  remove: 'Remove',
  kind: 'Kind of discount',
  kinds: {pct: 'Percent', amount: 'Amount'},
  fields: {pct: 'Percent off', amount: 'Amount off'},
  aboveZero: 'Enter a number above 0.',
  newTotal: total => `The bill will come to ${total}.`,
  apply: 'Apply discount',
};
