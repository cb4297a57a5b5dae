import isoCurrencies from 'currency-codes/data.js';
import signOf from 'currency-symbol-map';
import {banknotesOf, scaleOf} from './banknotes.js';

const describe = ({code, currency, digits}) => ({
  code,
  name: currency,
  decimals: digits,
  sign: signOf(code) ?? code,
  banknotes: banknotesOf(code).map(note => note * 10 ** digits),
  /** A round amount, in minor units, that is worth about one US dollar. */
  scaleCents: scaleOf(code) * 10 ** digits,
});

const BY_CODE = new Map(isoCurrencies.map(iso => [iso.code, describe(iso)]));

/** ISO 4217 without its metals, funds and test codes, which have no notes. */
export const CURRENCIES = [...BY_CODE.values()].filter(
  currency => currency.banknotes.length > 0,
);

/** An outlet that is not set up yet has no currency, and shows dollars. */
export const currencyOf = code => BY_CODE.get(code || 'USD');
