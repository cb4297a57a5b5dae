import fc from 'fast-check';
import sum from 'lodash/sum.js';
import {fractionOf, percentOf, roundToStep, share} from './money.js';

describe('share', () => {
  test.each([
    [103, [1, 1, 1], [35, 34, 34]],
    [10, [1, 2, 4], [1, 3, 6]],
    [5, [0, 3, 3], [0, 3, 2]],
    [5, [0, 0], [3, 2]],
    [-2, [1, 1, 1], [-1, -1, 0]],
  ])('%i by %j is %j', (amount, weights, shares) => {
    expect(share(amount, weights)).toEqual(shares);
  });

  test('adds up and stays within a cent of exact, past 2^53 too', () => {
    const cents = fc.integer({min: 1, max: 1e13});
    fc.assert(
      fc.property(cents, fc.array(cents, {minLength: 1}), (amount, weights) => {
        const shares = share(amount, weights);
        expect(sum(shares)).toBe(amount);
        shares.forEach((part, index) => {
          const floor =
            (BigInt(amount) * BigInt(weights[index])) / BigInt(sum(weights));
          expect([0, 1]).toContain(part - Number(floor));
        });
      }),
      {seed: 1},
    );
  });
});

test('a half cent rounds up, where a float would fall just short', () => {
  expect(percentOf(1000, 1.15)).toBe(12);
  expect(percentOf(5000, 0.57)).toBe(29);
});

test('a product past 2^53 is still exact', () => {
  expect(fractionOf(9007199254740991, 9999, 10000)).toBe(9006298534815517);
});

test.each([
  [1842, 5, 'nearest', 1840],
  [1843, 5, 'nearest', 1845],
  [1845, 10, 'nearest', 1850],
  [1841, 10, 'up', 1850],
  [1840, 10, 'up', 1840],
  [1849, 10, 'down', 1840],
])('%i to a step of %i, %s, is %i', (cents, stepCents, mode, rounded) => {
  expect(roundToStep(cents, {stepCents, mode})).toBe(rounded);
});
