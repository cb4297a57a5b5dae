import isoCurrencies from 'currency-codes/data.js';
import signOf from 'currency-symbol-map';
import memoize from 'lodash/memoize.js';
import {banknotesOf, hasBanknotes, scaleOf} from './banknotes.js';

const describe = ({code, currency, digits}) => ({
  code,
  name: currency,
  decimals: digits,
  sign: signOf(code) ?? code,
  banknotes: banknotesOf(code).map(note => note * 10 ** digits),
  /** A round amount, in minor units, that is worth about one US dollar. */
  scaleCents: scaleOf(code) * 10 ** digits,
});

// A till needs one, and describing them all would slow its start.
const describeCode = memoize(code => {
  const iso = isoCurrencies.find(each => each.code === code);
  return iso && describe(iso);
});

/** `{code, name}` for ISO 4217 without its metals, funds and test codes, which have no notes. */
export const CURRENCIES = isoCurrencies
  .filter(({code}) => hasBanknotes(code))
  .map(({code, currency}) => ({code, name: currency}));

/** An outlet that is not set up yet has no currency, and shows dollars. */
export const currencyOf = code => describeCode(code || 'USD');
