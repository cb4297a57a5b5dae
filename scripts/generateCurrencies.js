// Takes each currency's name and sign from the Unicode CLDR data in Node, since Hermes and older
// browsers have other editions of it or none. Run it after adding a code to banknotes.js.
import {writeFileSync} from 'node:fs';
import {CODES_WITH_NOTES} from '../src/domain/format/banknotes.js';

// The app is in English, and a right-to-left sign would reorder the amount beside it.
const FITS_ENGLISH = /^[\p{sc=Latin}\p{sc=Cyrillic}\p{Sc}ʻ./\s]+$/u;

// Usual on a till in English, where CLDR has the code or a bare $.
const USUAL_SIGNS = {
  BZD: 'BZ$',
  DOP: 'RD$',
  ETB: 'Br',
  JMD: 'J$',
  JOD: 'JD',
  KWD: 'KD',
  SGD: 'S$',
  TTD: 'TT$',
  TWD: 'NT$',
};

const names = new Intl.DisplayNames('en', {type: 'currency', fallback: 'none'});

const signIn = (locale, currency, currencyDisplay) =>
  new Intl.NumberFormat([locale, 'en'], {
    style: 'currency',
    currency,
    currencyDisplay,
  })
    .formatToParts(1)
    .find(({type}) => type === 'currency')
    .value.normalize('NFKC')
    .replace(/(\p{L})\.$/u, '$1');

/** As it is written in the country whose two letters begin the code, or else the code. */
function signOf(code) {
  const country = code.slice(0, 2);
  const {language} = new Intl.Locale(`und-${country}`).maximize();
  const signs = [
    signIn(`${language}-${country}`, code, 'symbol'),
    signIn(`en-${country}`, code, 'narrowSymbol'),
  ];
  return signs.find(sign => sign !== code && FITS_ENGLISH.test(sign)) ?? code;
}

const rows = CODES_WITH_NOTES.map(code => [
  code,
  [names.of(code), USUAL_SIGNS[code] ?? signOf(code)],
]);

writeFileSync(
  new URL('../src/domain/format/currencyData.js', import.meta.url),
  `// Written by scripts/generateCurrencies.js from Unicode CLDR ${process.versions.cldr} (Unicode License v3).
// prettier-ignore
export const NAMES_AND_SIGNS = ${JSON.stringify(Object.fromEntries(rows)).replaceAll('"', "'")};
`,
);
