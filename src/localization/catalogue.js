import {counted} from './common.js';

const KINDS = {
  category: ['category', 'categories'],
  product: ['product', 'products'],
  modifierGroup: ['modifier group', 'modifier groups'],
  tax: ['tax', 'taxes'],
  area: ['area', 'areas'],
  table: ['table', 'tables'],
  staff: ['staff member', 'staff members'],
  paymentMethod: ['payment method', 'payment methods'],
};

const countOf = (kind, n) => counted(n, ...KINDS[kind]);

export const catalogueText = {
  countOf,
  tooManyEver: (kind, max) =>
    `An outlet can keep ${countOf(kind, max)}, counting deleted ones and each option. Change one that it has instead.`,
  required: 'This is required.',
  notARecord: 'Send each record as an object with an id.',
  repeatedId: 'Two entries have the same id. Give each its own.',
  trueOrFalse: 'Use true or false.',
  notAList: 'Send a list.',
  nameMissing: 'Enter a name.',
  notText: 'Enter text.',
  tooLong: max => `Use ${max} characters or fewer.`,
  wholeCents: 'Give the price as a whole number of cents.',
  priceNegative: 'A price cannot be below 0.',
  priceTooLarge: 'That price is too large. Use 8 digits at most.',
  rateRange: 'Enter a rate from 0 to 100.',
  rateDecimals: 'A rate has two decimals at most.',
  currency: 'Choose a currency, such as USD or EUR.',
  outletId: 'The outlet’s id is always “outlet”.',
  role: 'Choose manager or cashier.',
  noOptions: 'Add at least one option.',
  tooManyOptions: max => `A group can have ${max} options at most.`,
  optionIdTaken:
    'An option of another group has the same id. Give each its own.',
  minAboveMax: 'The minimum cannot be more than the maximum.',
  tooManyOnProduct: (kind, max) =>
    `A product can have ${countOf(kind, max)} at most.`,
  tooMany: (kind, max) =>
    `An outlet can have ${countOf(kind, max)} at most. Delete some first.`,
  missing: kind => `That ${KINDS[kind][0]} does not exist. Choose another.`,
  gone: name =>
    `${name ? `“${name}”` : 'This'} was deleted on another device, so your change was not saved.`,
  nameTaken: (kind, name) =>
    `Another ${KINDS[kind][0]} is already called “${name}”.`,
  stillHolds: (name, kind, n) =>
    `“${name}” still has ${countOf(kind, n)}. Move or delete ${n === 1 ? 'it' : 'them'} first.`,
  tableInUse: label =>
    `Table “${label}” has an open bill. Settle or move the bill first.`,
  currencyFixed: 'The currency cannot change once there are bills.',
  currencyMisfits: (code, amounts, more) =>
    `${amounts.join(', ')}${more > 0 ? ` and ${more} more` : ''} cannot be the same figure in ${code}, and nothing is rounded. Change ${amounts.length > 1 ? 'them' : 'it'} first.`,
  namedAmount: (name, amount) => `“${name}” (${amount})`,
  lastManager:
    'The outlet needs an active manager. Make someone else a manager first.',
  lastMethod:
    'Bills need one active payment method. Add or switch on another first.',
  pinDigits: (min, max) =>
    `Enter a PIN of ${min === max ? min : `${min} to ${max}`} digits.`,
  pinHash: 'That hash was not made for this outlet. Send “pin” instead.',
  pinTaken: 'Someone else has this PIN. Choose another.',
  tooManyPins: max => `Set ${max} PINs at most in one request.`,
};
