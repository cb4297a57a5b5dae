import memoize from 'lodash/memoize.js';
import {banknotesOf, scaleOf} from './banknotes.js';
import {NAMES_AND_SIGNS} from './currencyData.js';

// ISO 4217's minor units, where they are not 2. Stored amounts rest on these, so no update of a
// package may change them.
const NO_DECIMALS =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND';

function decimalsOf(code) {
  if (NO_DECIMALS.includes(code)) {
    return 0;
  }
  return THREE_DECIMALS.includes(code) ? 3 : 2;
}

function describe(code) {
  const [name, sign] = NAMES_AND_SIGNS[code];
  const decimals = decimalsOf(code);
  return {
    code,
    name,
    decimals,
    sign,
    banknotes: banknotesOf(code).map(note => note * 10 ** decimals),
    /** A round amount, in minor units, that is worth about one US dollar. */
    scaleCents: scaleOf(code) * 10 ** decimals,
  };
}

/** `{code, name}` for ISO 4217 without its metals, funds and test codes, which have no notes. */
export const CURRENCIES = Object.entries(NAMES_AND_SIGNS).map(
  ([code, [name]]) => ({code, name}),
);

// A till needs one, and describing them all would slow its start.
const describeCode = memoize(code =>
  CURRENCIES.some(each => each.code === code) ? describe(code) : undefined,
);

/** An outlet that is not set up yet has no currency, and shows dollars. */
export const currencyOf = code => describeCode(code || 'USD');
