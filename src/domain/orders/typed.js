import {Name, Price} from '../catalogue/fields.js';
import {checkValue, LIMITS, wholeNumber} from '../limits.js';

// Readers of what a waiter types. Each gives `{value}`, or an `{error}` to show by the field.

const checked = (schema, read) =>
  read.error ? read : checkValue(schema, read.value);

export const readQuantity = (text, format) =>
  checked(wholeNumber(0, LIMITS.qty), format.parseCount(text));

export const readPrice = (text, format) =>
  checked(Price, format.parseAmount(text));

/** `{item}` for `line.add`, or `{fields}` with a message for each bad one. */
export function readOffMenuItem(form, format) {
  const name = checkValue(Name, form.name);
  const price = readPrice(form.price, format);
  return name.error || price.error
    ? {fields: {name: name.error, price: price.error}}
    : {item: {name: name.value, priceCents: price.value, taxIds: form.taxIds}};
}
