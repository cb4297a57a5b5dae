import uniq from 'lodash/uniq.js';
import uniqBy from 'lodash/uniqBy.js';
import * as v from 'valibot';
import {catalogueText as text} from '../../localization/catalogue.js';
import {CURRENCIES} from '../format/currencies.js';
import {checkValue, Counter, Id, Instant, wholeNumber} from '../limits.js';
import {MAX_PIN_LENGTH, MIN_PIN_LENGTH} from '../staff/pin.js';
import {flag, Name, Price, PriceDelta, Rate, ReceiptText} from './fields.js';
import {CATALOGUE_LIMITS as LIMITS} from './limits.js';
import {ROLES} from './roles.js';

export const DEFAULT_SEATS = 4;

const Sort = v.optional(Counter, 0);

const deletable = fields =>
  v.object({id: Id, ...fields, deleted: flag(false)}, text.required);

// The length comes first, so that a huge list is refused without a look at its items.
const listOf = (item, max, tooMany) =>
  v.pipe(
    v.custom(Array.isArray, text.notAList),
    v.maxLength(max, tooMany),
    v.array(item),
  );

const idsOf = (kind, max) =>
  v.optional(
    v.pipe(
      listOf(Id, max, text.tooManyOnProduct(kind, max)),
      v.transform(ids => uniq(ids)),
    ),
    () => [],
  );

export const hasUniqueIds = items =>
  uniqBy(items, 'id').length === items.length;

const pinOfAtLeast = length =>
  v.message(
    v.pipe(
      v.string(),
      v.trim(),
      v.digits(),
      v.minLength(length),
      v.maxLength(MAX_PIN_LENGTH),
    ),
    text.pinDigits(length, MAX_PIN_LENGTH),
  );

/** A new PIN as `{value}` or `{error}`. */
export const readPin = (typed, shortest) =>
  checkValue(pinOfAtLeast(shortest), typed);

const Currency = v.message(
  v.pipe(
    v.string(),
    v.trim(),
    v.toUpperCase(),
    v.picklist(CURRENCIES.map(({code}) => code)),
  ),
  text.currency,
);

const Option = v.object(
  {id: Id, name: Name, priceDeltaCents: v.optional(PriceDelta, 0)},
  text.required,
);

const Options = v.pipe(
  listOf(
    Option,
    LIMITS.optionsPerGroup,
    text.tooManyOptions(LIMITS.optionsPerGroup),
  ),
  // An option can be picked repeatedly, so one is enough to meet any minimum.
  v.nonEmpty(text.noOptions),
  v.check(hasUniqueIds, text.repeatedId),
);

/** What one record must look like. Rules between records are in check.js. */
export const CATALOGUE_SCHEMAS = {
  outlet: v.object(
    {
      id: v.optional(v.literal('outlet', text.outletId), 'outlet'),
      name: Name,
      currency: Currency,
      receiptHeader: ReceiptText,
      receiptFooter: ReceiptText,
    },
    text.required,
  ),
  staff: deletable({
    name: Name,
    role: v.optional(v.picklist(ROLES, text.role), 'cashier'),
    pin: v.optional(pinOfAtLeast(MIN_PIN_LENGTH)),
    pinHash: v.optional(v.string(text.pinHash)),
    failedAttempts: v.optional(Counter, 0),
    lockedUntil: v.optional(v.nullable(Instant), null),
    active: flag(true),
  }),
  category: deletable({name: Name, sort: Sort, sample: flag(false)}),
  product: deletable({
    name: Name,
    priceCents: Price,
    categoryId: Id,
    taxIds: idsOf('tax', LIMITS.taxesPerProduct),
    modifierGroupIds: idsOf('modifierGroup', LIMITS.groupsPerProduct),
    available: flag(true),
    sort: Sort,
    sample: flag(false),
  }),
  modifierGroup: v.pipe(
    deletable({
      name: Name,
      min: v.optional(wholeNumber(0, LIMITS.picksPerGroup), 0),
      max: v.optional(wholeNumber(1, LIMITS.picksPerGroup), 1),
      options: Options,
      sample: flag(false),
    }),
    v.forward(
      v.check(({min, max}) => min <= max, text.minAboveMax),
      ['min'],
    ),
  ),
  tax: deletable({
    name: Name,
    ratePct: Rate,
    inclusive: flag(false),
    active: flag(true),
  }),
  area: deletable({name: Name, sort: Sort}),
  table: deletable({
    label: Name,
    areaId: Id,
    seats: v.optional(wholeNumber(1, LIMITS.seats), DEFAULT_SEATS),
    sort: Sort,
  }),
  paymentMethod: deletable({
    name: Name,
    isCash: flag(false),
    active: flag(true),
    sort: Sort,
  }),
  stock: v.object(
    {id: Id, count: v.nullable(wholeNumber(-LIMITS.stock, LIMITS.stock))},
    text.required,
  ),
};

/** `{record}` (cleaned), or `{fields}`: a message for each bad field, by its dotted path. */
export function parseRecord(kind, input) {
  const result = v.safeParse(CATALOGUE_SCHEMAS[kind], input, {
    abortPipeEarly: true,
  });
  if (result.success) {
    return {record: result.output};
  }
  const messages = result.issues.map(issue => [
    v.getDotPath(issue),
    issue.message,
  ]);
  return {fields: Object.fromEntries(messages)};
}
