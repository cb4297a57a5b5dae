import {mergeList} from './edits.js';

const merged = (...lists) =>
  mergeList(...lists.map(list => [...list])).value.join('');

test.each([
  ['an addition keeps another’s', 'ab', 'abc', 'abd', 'abdc'],
  ['an addition keeps its place', 'ab', 'cab', 'abd', 'cabd'],
  ['an addition does not bring back a removal', 'ab', 'abc', 'b', 'bc'],
  ['a removal keeps an addition', 'ab', 'b', 'abc', 'bc'],
  ['a removal keeps a new order', 'abc', 'ac', 'cba', 'ca'],
  ['a move keeps an addition and a removal', 'abc', 'bac', 'abd', 'bad'],
  ['the same addition is made once', 'a', 'ab', 'ab', 'ab'],
])('%s', (_, seen, wanted, stored, result) => {
  expect(merged(seen, wanted, stored)).toBe(result);
  expect(merged(seen, wanted, result)).toBe(result);
});
