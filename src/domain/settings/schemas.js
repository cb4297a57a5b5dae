import moment from 'moment';
import * as v from 'valibot';
import {settingRuleText as says} from '../../localization/settingRules.js';
import {Id} from '../limits.js';

const LONGEST_INPUT = 1000;
const HIGHEST_PORT = 65535;
const TIME_PATTERNS = [
  'HH:mm',
  'H:mm',
  'HHmm',
  'HH',
  'H',
  'hh:mma',
  'h:mma',
  'ha',
];
const HOST_AND_PORT = /^([a-z\d_-]+(?:\.[a-z\d_-]+)*)(?::([1-9]\d{0,4}))?$/;
const PRINTABLE = /^[ -~\u00a0-\uffff]*$/;

const caseless = value => String(value).trim().toLowerCase();

const tidyString = message =>
  v.pipe(
    v.string(message),
    v.maxLength(LONGEST_INPUT, message),
    v.transform(typed => typed.replace(/\s+/g, ' ').trim()),
  );

/** A number, given as one or as text that `parse` reads, within limits. */
const typedNumber = (parse, {min, max}, message) =>
  v.pipe(
    v.union([v.number(), v.string()], message),
    v.transform(input => parse(input).value),
    v.number(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );

function isAddress(typed) {
  const [, host, port = 1] = HOST_AND_PORT.exec(typed) ?? [];
  if (!host || Number(port) > HIGHEST_PORT) {
    return false;
  }
  return /[a-z]/.test(host) || v.IPV4_REGEX.test(host);
}

function choiceSchema({options, recordKind, refusal}) {
  const message = refusal ?? (recordKind ? says.record : says.choice(options));
  const matchOption = input =>
    options.find(option => caseless(option) === caseless(input)) ?? input;
  const recordId = v.custom(input => v.is(Id, input), message);
  return v.pipe(
    v.union([v.number(), tidyString(message)], message),
    v.transform(matchOption),
    recordKind ? recordId : v.picklist(options, message),
  );
}

function listSchema({min, max, item}, format) {
  const message = says.list(min, max);
  const fits = list =>
    Array.isArray(list) && list.length >= min && list.length <= max;
  const isNumeric = typeof item.default === 'number';
  return v.pipe(
    v.custom(fits, message),
    v.array(schemaFor(item, format)),
    v.check(list => {
      const compared = item.type === 'text' ? list.map(caseless) : list;
      return new Set(compared).size === list.length;
    }, says.repeated),
    v.transform(list => (isNumeric ? list.sort((a, b) => a - b) : list)),
  );
}

const SCHEMAS = {
  toggle: () => v.boolean(says.toggle),
  choice: choiceSchema,
  list: listSchema,

  number: ({min, max}, format) =>
    typedNumber(format.parseCount, {min, max}, says.number(min, max)),

  percent: (limits, format) =>
    typedNumber(format.parsePercent, limits, says.percent(limits.min)),

  // Never text: '500' could be 500 minor units or 500 whole ones.
  money({min, max}, format) {
    const message = says.money(format.money(min), format.money(max));
    return v.pipe(
      v.number(message),
      v.integer(message),
      v.minValue(min, message),
      v.maxValue(max, message),
    );
  },

  text: ({min, max}) =>
    v.pipe(
      tidyString(says.text(min, max)),
      v.minLength(min, says.text(min, max)),
      v.maxLength(max, says.text(min, max)),
      v.regex(PRINTABLE, says.controlCharacters),
    ),

  time: () =>
    v.pipe(
      tidyString(says.time),
      v.transform(typed =>
        typed.replace(/(\d)[.,h](\d)/, '$1:$2').replace(/[ .]/g, ''),
      ),
      v.transform(typed => moment.utc(typed, TIME_PATTERNS, true)),
      v.check(parsed => parsed.isValid(), says.time),
      v.transform(parsed => parsed.format('HH:mm')),
    ),

  address: () =>
    v.pipe(
      tidyString(says.address),
      v.transform(typed => typed.toLowerCase().replace(/ ?: ?/, ':')),
      v.check(typed => typed === '' || isAddress(typed), says.address),
    ),
};

/** The valibot schema that checks and cleans a value of this setting. */
export function schemaFor(setting, format) {
  return SCHEMAS[setting.type](setting, format);
}
