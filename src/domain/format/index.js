import {formatDay, formatInstant} from '../calendar.js';
import {currencyOf} from './currencies.js';
import {createParsers} from './parsers.js';
import {
  DATE_PATTERNS,
  NEUTRAL_REGION,
  NO_BREAK_SPACE,
  NUMBER_STYLES,
} from './styles.js';

/** What stands before and after the digits: "$1", "CHF 1", "1 €". */
function signAffixes(sign, position) {
  if (sign === '' || position === 'hidden') {
    return ['', ''];
  }
  if (position === 'after') {
    return ['', NO_BREAK_SPACE + sign];
  }
  const isWord = sign.length > 1 && !sign.endsWith('$');
  return [isWord ? sign + NO_BREAK_SPACE : sign, ''];
}

function numberWriters({decimals, style, affixes: [prefix, suffix]}) {
  const decimal = value => String(value).replace('.', style.decimalMark);
  const minus = cents => (cents < 0 ? '-' : '');

  function digits(cents, groupMark) {
    const all = String(Math.abs(cents)).padStart(decimals + 1, '0');
    const point = all.length - decimals;
    const whole = all.slice(0, point).replace(style.groups, groupMark);
    return decimals > 0 ? whole + style.decimalMark + all.slice(point) : whole;
  }

  return {
    amount: cents => minus(cents) + digits(cents, style.groupMark),
    money: cents =>
      minus(cents) + prefix + digits(cents, style.groupMark) + suffix,
    typed: cents => minus(cents) + digits(cents, ''),
    decimal,
    percent: value => `${decimal(value)}%`,
  };
}

function dateWriters({timeZone, datePattern, clock24}) {
  const timePattern = clock24 ? 'HH:mm' : 'h:mm A';
  const writer = pattern => ms => formatInstant(ms, timeZone, pattern);
  return {
    day: day => formatDay(day, datePattern),
    date: writer(datePattern),
    time: writer(timePattern),
    dateTime: writer(`${datePattern} ${timePattern}`),
    /** A time of day that is held as 'HH:mm'. */
    clock: time => formatDay(`2000-01-01T${time}`, timePattern),
  };
}

/** Writes and reads amounts and dates the way that an outlet's region does. */
export function createFormat(currencyCode, settings = {}) {
  const region = key => settings[key] ?? NEUTRAL_REGION[key];
  const {code, decimals, sign: ownSign} = currencyOf(currencyCode);
  const sign = settings['region.currencySign'] ?? ownSign;
  const style = NUMBER_STYLES[region('region.numberFormat')];
  const affixes = signAffixes(sign, region('region.signPosition'));
  return {
    decimals,
    decimalMark: style.decimalMark,
    sign,
    ...numberWriters({decimals, style, affixes}),
    ...createParsers({decimals, style, signs: [sign, ownSign, code]}),
    ...dateWriters({
      timeZone: region('region.timeZone'),
      datePattern: DATE_PATTERNS[region('region.dateFormat')],
      clock24: region('region.clock24'),
    }),
  };
}
