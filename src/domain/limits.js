import * as v from 'valibot';
import {changeText} from '../localization/changes.js';

// Each is far above what a real outlet brings, and keeps one request or one bill cheap.
export const LIMITS = {
  bodyBytes: 4 * 1024 * 1024,
  changesPerBatch: 200,
  recordsPerWrite: 5000,
  linesPerOrder: 500,
  paymentsPerOrder: 200,
  billsPerSplit: 200,
  billsPerTable: 250,
  // In bytes, roughly.
  billSize: 750_000,
  splitSize: 3_000_000,
  tableSize: 5_000_000,
  qty: 9999,
  guests: 999,
  priceCents: 99_999_999,
  amountCents: 999_999_999_999_999,
  idLength: 120,
  nameLength: 60,
  noteLength: 200,
};

const LAST_INSTANT = Date.UTC(2200, 0, 1);

export const wholeNumber = (min, max) =>
  v.custom(
    value => Number.isInteger(value) && value >= min && value <= max,
    changeText.wholeNumber(min, max),
  );

export const textUpTo = max =>
  v.pipe(v.string(), v.trim(), v.maxLength(max, changeText.tooLong(max)));

export const listUpTo = (max, item) => v.pipe(v.array(item), v.maxLength(max));

const ID_PATTERN = new RegExp(`^[\\w.:~-]{1,${LIMITS.idLength}}$`);

// Ids are keys of plain objects, so "constructor" and its kin are not ids.
const INHERITED_KEYS = new Set(Object.getOwnPropertyNames(Object.prototype));

export const isId = value =>
  typeof value === 'string' &&
  ID_PATTERN.test(value) &&
  !INHERITED_KEYS.has(value);

export const Id = v.custom(isId, changeText.badId);
export const Cents = wholeNumber(0, LIMITS.amountCents);
export const PriceCents = wholeNumber(0, LIMITS.priceCents);
export const Qty = wholeNumber(1, LIMITS.qty);
export const Instant = wholeNumber(0, LAST_INSTANT);
export const Counter = wholeNumber(0, Number.MAX_SAFE_INTEGER);
export const Note = textUpTo(LIMITS.noteLength);
export const Reason = textUpTo(LIMITS.noteLength);

/** `{value}` as the schema cleans it, or the first `{error}`. */
export function checkValue(schema, input) {
  const {success, output, issues} = v.safeParse(schema, input, {
    abortEarly: true,
  });
  return success ? {value: output} : {error: issues[0].message};
}
