import currencyByCountry from 'country-to-currency';
import {CODES_WITH_NOTES} from './banknotes.js';
import {CURRENCIES, currencyOf} from './currencies.js';
import {createFormat} from './index.js';

const codes = CURRENCIES.map(({code}) => code);

test.each([
  ['UZS', 'soʻm'],
  ['KGS', 'сом'],
  ['XCG', 'Cg'],
  ['CUP', '$'],
  ['USD', '$'],
  ['EUR', '€'],
  ['GBP', '£'],
  ['JPY', '¥'],
  ['MYR', 'RM'],
  ['INR', '₹'],
  ['AED', 'AED'],
])('%s has the sign %s', (code, sign) => {
  expect(currencyOf(code).sign).toBe(sign);
});

test('the currency of every country can be chosen', () => {
  expect(codes).toEqual(CODES_WITH_NOTES);
  expect(codes).toEqual(
    expect.arrayContaining(Object.values(currencyByCountry)),
  );
});

test.each(codes)('an amount in %s reads back with its sign', code => {
  const format = createFormat(code);
  expect(currencyOf(code).name).toMatch(/[a-z]/i);
  expect(format.parseAmount(format.money(1234500))).toEqual({value: 1234500});
});
