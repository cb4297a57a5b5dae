import {afterKey} from './afterKey';

const COMMA = {decimals: 2, decimalMark: ','};

test.each([
  [['5', '0', ',', '5'], '50,5'],
  [[',', '5'], '0,5'],
  [[...'1.234,50'], '1.234,50'],
  [[...'47.85'], '47.85'],
  [['0', '0', '7'], '7'],
  [['1', ',', ',', '2', '3', '4'], '1,23'],
  [['1', '2', 'backspace', 'backspace', 'backspace'], ''],
])('the keys %j give "%s"', (keys, text) => {
  expect(keys.reduce((sofar, key) => afterKey(sofar, key, COMMA), '')).toBe(
    text,
  );
});
