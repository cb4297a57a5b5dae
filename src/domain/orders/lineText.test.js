import {quantityText} from './lineText.js';

test.each([
  [null, '2×'],
  [{num: 1, den: 3}, '1/3'],
  [{num: 3, den: 2}, '1+1/2'],
  [{num: 107, den: 431}, '≈1/4'],
  [{num: 430, den: 431}, '≈1×'],
  [{num: 10, den: 431}, '≈1/44'],
])('a share of %j reads %s', (share, text) => {
  expect(quantityText({qty: 2, share})).toBe(text);
});
