import {pbkdf2} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const SCHEME = 'pbkdf2-sha256';
// About 100 ms on a slow tablet, where it runs at every sign-in.
const ROUNDS = 2000;
const HASH_FORMAT = new RegExp(
  `^${SCHEME}:${ROUNDS}:([${MIN_PIN_LENGTH}-${MAX_PIN_LENGTH}]):(.+):[0-9a-f]{64}$`,
);

// PINs and ids are ASCII, so this needs no TextEncoder.
const asciiBytes = text => Uint8Array.from(text, char => char.charCodeAt(0));

/**
 * The salt is the outlet's id: equal PINs in one outlet get equal hashes, which
 * is how they are kept unique. The hash names the PIN's length, so that the
 * keypad knows when a try is complete.
 */
export function hashPin(pin, salt) {
  const key = pbkdf2(sha256, asciiBytes(pin), asciiBytes(salt), {c: ROUNDS});
  return [SCHEME, ROUNDS, pin.length, salt, bytesToHex(key)].join(':');
}

/** `{length, salt}`, or undefined for anything that `hashPin` cannot have made. */
export function describePinHash(pinHash) {
  const match = HASH_FORMAT.exec(pinHash);
  return match ? {length: Number(match[1]), salt: match[2]} : undefined;
}

export function pinMatches(pin, pinHash) {
  const described = describePinHash(pinHash);
  return described !== undefined && hashPin(pin, described.salt) === pinHash;
}
