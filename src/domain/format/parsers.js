import escapeRegExp from 'lodash/escapeRegExp.js';
import {formatText} from '../../localization/format.js';
import {WHOLE_IN_BASIS_POINTS} from '../money.js';
import {tidy} from '../typedText.js';
import {readNumber} from './readNumber.js';

const LONGEST_INPUT = 60;

/** Matches any of the signs at the start (after a minus) or at the end. */
function signPattern(signs) {
  const anySign = signs
    .map(tidy)
    // People leave the letters off S$ and R$.
    .flatMap(sign => (sign.includes('$') ? [sign, '$'] : [sign]))
    // A sign that could be part of a number must not be cut off one.
    .filter(sign => /[^\d.,' +-]/.test(sign))
    .sort((a, b) => b.length - a.length)
    .map(escapeRegExp)
    .join('|');
  return new RegExp(
    `^([+-]?) ?(?:${anySign})(?:\\. )?|(?:${anySign})\\.?$`,
    'i',
  );
}

function readSigned(input, {unit, decimals, style, allowNegative}) {
  const typed = String(input ?? '').trim();
  if (typed.length > LONGEST_INPUT) {
    return {error: formatText.tooLong};
  }
  const text = unit ? tidy(typed).replace(unit, '$1').trim() : tidy(typed);
  if (text === '') {
    return {error: formatText.empty};
  }
  // "kr.50" is fifty to a Dane, and "RM.50" a half to a Malaysian.
  if (/^\.\d/.test(text) && /[a-z]\.\d/i.test(typed)) {
    return {error: formatText.pointAfterSign};
  }
  const read = readNumber(text.replace(/^[+-]/, ''), decimals, style);
  if (!read.value || !text.startsWith('-')) {
    return read;
  }
  return allowNegative ? {value: -read.value} : {error: formatText.negative};
}

/** Readers of what people type or paste. Each gives `{value}` or `{error}`. */
export function createParsers({decimals, signs, style}) {
  const currencySign = signPattern(signs);
  const percentSign = signPattern(['%']);
  return {
    parseAmount: (text, {allowNegative = false} = {}) =>
      readSigned(text, {unit: currencySign, decimals, style, allowNegative}),

    parseCount: text => readSigned(text, {decimals: 0, style}),

    parsePercent(text) {
      const {value: basisPoints, error} = readSigned(text, {
        unit: percentSign,
        decimals: 2,
        style,
        allowNegative: true,
      });
      if (error) {
        return {error};
      }
      return basisPoints < 0 || basisPoints > WHOLE_IN_BASIS_POINTS
        ? {error: formatText.percentRange}
        : {value: basisPoints / 100};
    },
  };
}
