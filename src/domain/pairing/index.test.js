import {groupedCode, joinLink, readCode} from './index.js';

const CODE = 'K01M7XQ2ZB';

test.each([
  CODE,
  groupedCode(CODE),
  ' k01m7 xq2zb\n',
  'k 0 1 m 7-x q 2 z b.',
  'KOIM7–XQ2ZB',
  'kolm7\u00a0xq2zb',
  'K0İM7XQ2ZB',
  'Ｋ０１Ｍ７ＸＱ２ＺＢ',
  'K٠١M٧XQ٢ZB',
  joinLink('http://192.168.1.20:3000', CODE),
])('%p is read as the code', typed => expect(readCode(typed)).toBe(CODE));

test.each(['', 'K01M7XQ2Z', 'K01M7XQ2ZBB', 'K01M7XQ2ZU', 'К01М7ХQ2ZВ'])(
  '%p is no code',
  typed => expect(readCode(typed)).toBeUndefined(),
);
