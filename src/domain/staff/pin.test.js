import {pbkdf2Sync} from 'node:crypto';
import {describePinHash, hashPin, pinMatches} from './pin.js';

test('a hash matches its own PIN and no other', () => {
  const pinHash = hashPin('0420', 'outlet-1');
  expect(pinMatches('0420', pinHash)).toBe(true);
  expect(
    ['420', '04200', '0421', ''].filter(pin => pinMatches(pin, pinHash)),
  ).toEqual([]);
});

test('equal PINs have equal hashes in one outlet only', () => {
  expect(hashPin('1234', 'a')).toBe(hashPin('1234', 'a'));
  expect(hashPin('1234', 'a').slice(-64)).not.toBe(
    hashPin('1234', 'b').slice(-64),
  );
});

test('the key is standard PBKDF2', () => {
  const key = pbkdf2Sync('123456', 'salt', 2000, 32, 'sha256').toString('hex');
  expect(hashPin('123456', 'salt')).toBe(`pbkdf2-sha256:2000:6:salt:${key}`);
});

test('a hash tells the keypad how many digits to take', () => {
  expect(describePinHash(hashPin('12345', 'a'))).toEqual({
    length: 5,
    salt: 'a',
  });
});

test.each([
  undefined,
  '',
  '1234',
  hashPin('1234', 'a').replace('2000', '9999999'),
])('nothing matches the malformed hash %p', pinHash =>
  expect(pinMatches('1234', pinHash)).toBe(false),
);
