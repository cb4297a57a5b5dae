import {formatText} from '../../localization/format.js';

const MOST_DIGITS = 15; // Any more would not be exact in a JavaScript number.
const WHOLE_PART = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{3}\2)*\d{3})$/;
const WHOLE_PART_IN_LAKHS = /^[1-9]\d?,(\d{2},)+\d{3}$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d*([.,])\d{3}$/;

/** `1.234` can be read two ways, so the outlet's number format decides. */
function splitByStyle(text, mark, style) {
  const [whole, fraction] = text.split(mark);
  if (mark === style.groupMark) {
    return {whole: text, fraction: ''};
  }
  return mark === style.decimalMark
    ? {whole, fraction}
    : {error: formatText.ambiguous(text, whole + fraction, style.decimalMark)};
}

/** Elsewhere the last mark is the decimal one, unless it is repeated. */
function splitByShape(text) {
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (at < 0 || text.indexOf(text[at]) < at) {
    return {whole: text, fraction: ''};
  }
  const fraction = text.slice(at + 1).replace(/0+$/, '');
  return {whole: text.slice(0, at), fraction};
}

const isWellFormed = (whole, fraction) =>
  (WHOLE_PART.test(whole) || WHOLE_PART_IN_LAKHS.test(whole)) &&
  /^\d*$/.test(fraction);

/**
 * Reads digits and separators as a whole count of the smallest unit: '12,5'
 * with two decimals is `{value: 1250}`. It never rounds; it gives `{error}`.
 */
export function readNumber(digitsAndMarks, decimals, style) {
  const text = digitsAndMarks.trim().replace(/ ?([.,]) ?/g, '$1');
  if (!/^[\d.,' ]+$/.test(text) || !/\d/.test(text)) {
    return {error: formatText.notANumber};
  }
  const twoWayMark = THOUSANDS_OR_DECIMALS.exec(text)?.[1];
  const {whole, fraction, error} = twoWayMark
    ? splitByStyle(text, twoWayMark, style)
    : splitByShape(text);
  if (error) {
    return {error};
  }
  if (!isWellFormed(whole, fraction)) {
    return {error: formatText.misplacedSeparator};
  }
  if (fraction.length > decimals) {
    return {error: formatText.tooManyDecimals(decimals)};
  }
  const value = Number(
    whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'),
  );
  return value < 10 ** MOST_DIGITS ? {value} : {error: formatText.tooLarge};
}
