import fc from 'fast-check';
import {formatText} from '../../localization/format.js';
import {CURRENCIES, currencyOf} from './currencies.js';
import {createFormat} from './index.js';
import {NUMBER_STYLES} from './styles.js';

const [POINT, COMMA, SPACE, SWISS, LAKH] = Object.keys(NUMBER_STYLES);

const formatOf = (currency, style, more) =>
  createFormat(currency, {'region.numberFormat': style, ...more});

test.each([
  ['USD', POINT, 123456789, '$1,234,567.89'],
  ['USD', POINT, -5, '-$0.05'],
  ['USD', POINT, -0, '$0.00'],
  ['EUR', COMMA, 123450, '€1.234,50'],
  ['CHF', SWISS, 123450, "CHF\u00a01'234.50"],
  ['INR', LAKH, 1234567800, '₹1,23,45,678.00'],
  ['JPY', POINT, 1200, '¥1,200'],
  ['KWD', POINT, 1250, 'KD\u00a01.250'],
])('%s as %s writes %d as %s', (currency, style, cents, text) => {
  expect(formatOf(currency, style).money(cents)).toBe(text);
});

describe('a typed amount', () => {
  test.each([
    ['12', 1200],
    ['12.5', 1250],
    ['12,50', 1250],
    ['12.', 1200],
    ['12,-', 1200],
    ['12.– $', 1200],
    ['12。5', 1250],
    [',5', 50],
    ['007', 700],
    ['0.500', 50],
    ['1,234.50', 123450],
    ['1.234,50', 123450],
    ['1\u202f234,50', 123450],
    ['1’234.50', 123450],
    ['1,23,450.00', 12345000],
    ['1.234.567', 123456700],
    ['  $ 12.50\n', 1250],
    ['12.50 usd', 1250],
    ['+3', 300],
    ['１２．５', 1250],
    ['١٢٫٥', 1250],
  ])('%j is %d in every number format', (text, value) => {
    for (const style of Object.keys(NUMBER_STYLES)) {
      expect(formatOf('USD', style).parseAmount(text)).toEqual({value});
    }
  });

  test.each([
    ['USD', POINT, '1,234', {value: 123400}],
    ['EUR', COMMA, '1.234', {value: 123400}],
    ['VND', COMMA, '100.000₫', {value: 100000}],
    ['IDR', COMMA, 'Rp. 50.000', {value: 5000000}],
    ['KWD', POINT, '1.234', {value: 1234}],
    ['KWD', POINT, '1,234', {value: 1234000}],
    ['JPY', POINT, '1200.00', {value: 1200}],
    ['USD', POINT, '1.234', {error: formatText.tooManyDecimals(2)}],
    ['USD', POINT, '100.000', {error: formatText.tooManyDecimals(2)}],
    ['VND', POINT, '100.000', {error: formatText.tooManyDecimals(0)}],
    [
      'EUR',
      SPACE,
      '1.234',
      {error: formatText.ambiguous('1.234', '1234', ',')},
    ],
    ['VND', COMMA, '1500.000', {error: formatText.misplacedSeparator}],
    ['USD', POINT, '1000,000', {error: formatText.misplacedSeparator}],
    ['DKK', COMMA, 'kr.50', {error: formatText.pointAfterSign}],
  ])('in %s as %s, %s', (currency, style, text, result) => {
    expect(formatOf(currency, style).parseAmount(text)).toEqual(result);
  });

  test.each([
    ['', formatText.empty],
    [undefined, formatText.empty],
    ['$', formatText.empty],
    ['.', formatText.notANumber],
    ['1e3', formatText.notANumber],
    ['€12', formatText.notANumber],
    ['12 50', formatText.misplacedSeparator],
    ['1,2,3', formatText.misplacedSeparator],
    ['12..5', formatText.misplacedSeparator],
    ['12.3456', formatText.tooManyDecimals(2)],
    ['-5', formatText.negative],
    ['9'.repeat(14), formatText.tooLarge],
    ['9'.repeat(100), formatText.tooLong],
  ])('%j is refused with its cause', (text, error) => {
    expect(createFormat('USD').parseAmount(text)).toEqual({error});
  });

  test('keeps its digits when the currency sign is one', () => {
    const format = formatOf('USD', POINT, {'region.currencySign': '1'});
    expect(format.parseAmount('12')).toEqual({value: 1200});
  });

  test('reads back as it was written, in any currency and format', () => {
    const formats = fc
      .tuple(
        fc.constantFrom(...CURRENCIES),
        fc.constantFrom(...Object.keys(NUMBER_STYLES)),
        fc.constantFrom('before', 'after', 'hidden'),
      )
      .map(([{code}, style, position]) =>
        formatOf(code, style, {'region.signPosition': position}),
      );
    const amounts = fc.oneof(
      fc.integer({min: -1e6, max: 1e6}),
      fc.integer({min: 0, max: 1e14}),
    );
    fc.assert(
      fc.property(formats, amounts, (format, value) => {
        for (const write of [format.money, format.amount, format.typed]) {
          expect(
            format.parseAmount(write(value), {allowNegative: true}),
          ).toEqual({value});
        }
      }),
      {numRuns: 3000},
    );
  });
});

test('a percentage has two decimals at most, and is 100 at most', () => {
  const {parsePercent} = createFormat('USD');
  expect(parsePercent('8,25 %')).toEqual({value: 8.25});
  expect(parsePercent('8.875')).toEqual({error: formatText.tooManyDecimals(2)});
  expect(parsePercent('100.01')).toEqual({error: formatText.percentRange});
  expect(parsePercent('-1')).toEqual({error: formatText.percentRange});
});

test('a count is whole', () => {
  const {parseCount} = createFormat('USD');
  expect(parseCount(' 1,200 ')).toEqual({value: 1200});
  expect(parseCount('1.5')).toEqual({error: formatText.tooManyDecimals(0)});
});

test('currencies are those that guests can pay in, in minor units', () => {
  const codes = CURRENCIES.map(({code}) => code);
  expect(codes.length).toBeGreaterThan(150);
  expect(codes).not.toContain('XAU');
  expect(currencyOf('JPY').banknotes).toEqual([1000, 5000, 10000]);
  expect(currencyOf('KWD').banknotes).toEqual([1000, 5000, 10000, 20000]);
});
