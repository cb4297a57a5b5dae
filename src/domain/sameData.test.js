import fc from 'fast-check';
import isEqual from 'lodash/isEqual.js';
import {isSameData} from './sameData.js';

const stored = value => JSON.parse(JSON.stringify(value));

// Few keys and values, so that near misses are common.
const {data} = fc.letrec(tie => ({
  data: fc.oneof(
    {maxDepth: 2},
    fc.constantFrom(null, 0, '0', false),
    fc.array(tie('data'), {maxLength: 2}),
    fc.dictionary(fc.constantFrom('0', 'length', 'valueOf'), tie('data'), {
      maxKeys: 2,
    }),
  ),
}));

test('agrees with lodash on whatever JSON can hold', () => {
  fc.assert(
    fc.property(data.map(stored), data.map(stored), (a, b) => {
      expect(isSameData(a, stored(a))).toBe(true);
      expect(isSameData(a, b)).toBe(isEqual(a, b));
    }),
    {seed: 1, numRuns: 5000},
  );
});

test('an undefined field is a missing one, as it is once stored', () => {
  expect(isSameData({a: 1, b: undefined}, {a: 1})).toBe(true);
  expect(isSameData({a: 1}, {b: undefined, a: 1})).toBe(true);
  expect(isSameData({a: 1}, {a: 1, b: null})).toBe(false);
});
