import {addDays} from '../calendar.js';
import {tidy} from '../typedText.js';

/** Crockford's base 32, in which no two characters look alike. Ten of them hold 50 bits. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 10;
export const CODE_MINUTES = 10;

/** How many business days before today a paired device can look bills up. */
export const PAIRED_HISTORY_DAYS = 7;

// A browser never sends what follows the #, so no server or proxy can log it.
const LINK_MARK = '#join=';
const WELL_FORMED = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

export const firstPairedDay = today => addDays(today, -PAIRED_HISTORY_DAYS);

export const groupedCode = code =>
  `${code.slice(0, CODE_LENGTH / 2)} ${code.slice(CODE_LENGTH / 2)}`;

export const joinLink = (serverUrl, code) => `${serverUrl}/${LINK_MARK}${code}`;

export const codeInLink = link => link.split(LINK_MARK)[1];

/** The code from what was typed, or from a pasted link. Undefined if it cannot be one. */
export function readCode(typed) {
  const code = tidy(codeInLink(typed) ?? typed)
    .toUpperCase()
    .replace(/[\s.,'_—-]/g, '')
    .replace(/O/g, '0')
    .replace(/[ILİ]/g, '1');
  return WELL_FORMED.test(code) ? code : undefined;
}
