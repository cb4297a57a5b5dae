import {settingRuleText} from '../../../localization/settingRules.js';
import {TIME_ZONES} from '../../calendar.js';
import {
  DATE_PATTERNS,
  NEUTRAL_REGION,
  NUMBER_STYLES,
} from '../../format/styles.js';
import {choice, defineGroup, text, time, toggle} from '../define.js';

// A digit, in any script that a till is likely to meet, or nothing but a number's marks.
const READS_AS_A_NUMBER = /[\d٠-٩۰-۹०-९০-৯๐-๙０-９]|^[.,'’%+−\- ]+$/;

export const region = defineGroup('Outlet and region', [
  {
    key: 'region.timeZone',
    label: 'Time zone',
    help: 'Sets the local time on screens and receipts, and the hours in reports.',
    words: `timezone, tz, local time, wrong time, clock is an hour behind or
      ahead, daylight saving, summer time, DST, UTC, GMT, offset, country,
      city, location, eastern, pacific, set the clock, time is off, wrong time
      on receipts, timestamp`,
    ...choice(NEUTRAL_REGION['region.timeZone'], TIME_ZONES),
    refusal: settingRuleText.timeZone,
    setBy: 'setup',
    preview: 'receipt',
  },
  {
    key: 'region.dayStart',
    label: 'Business day starts at',
    help: 'A bill closed before this time counts towards the day before.',
    words: `end of day, closeout hour, cutoff, rollover, trading day,
      reporting day, new day begins, past midnight, late night, overnight,
      closing time, opening hours, sales on the wrong day, daily reset, Z
      report, close at 2am, 1am, 3am, 4am, 5am, open late, early morning,
      yesterday's sales, day ends, shift`,
    ...time('04:00'),
  },
  {
    key: 'region.weekStart',
    label: 'First day of the week',
    help: 'Decides which days “This week” covers in reports and past bills.',
    words: `start of week, week begins, weekly report, work week, calendar,
      weekend, Monday, Sunday, Saturday`,
    ...choice('monday', ['monday', 'sunday', 'saturday']),
  },
  {
    key: 'region.dateFormat',
    label: 'Date format',
    help: 'The order of day, month and year on screens, receipts and tickets.',
    words: `date style, day first, month first, dd mm yy yyyy, American date,
      US date, UK date, European date, ISO date, date is backwards, day and
      month swapped, date on receipts, ddmmyyyy, mmddyyyy`,
    ...choice(NEUTRAL_REGION['region.dateFormat'], Object.keys(DATE_PATTERNS)),
    setBy: 'setup',
    preview: 'receipt',
  },
  {
    key: 'region.clock24',
    label: '24-hour clock',
    help: 'Shows 18:30 instead of 6:30 PM.',
    words: `time format, 12-hour, 12h, 24h, 24hr, military time, am, pm,
      twelve, twenty four`,
    ...toggle(NEUTRAL_REGION['region.clock24']),
    setBy: 'setup',
    preview: 'receipt',
  },
  {
    key: 'region.numberFormat',
    label: 'Number format',
    help: 'The marks that separate thousands and decimals in every amount.',
    words: `decimal separator, thousands separator, decimal point, comma, dot,
      period, full stop, digit grouping, lakh, crore, price format, money
      format, locale, European numbers`,
    ...choice(
      NEUTRAL_REGION['region.numberFormat'],
      Object.keys(NUMBER_STYLES),
    ),
    setBy: 'setup',
    preview: 'receipt',
  },
  {
    key: 'region.currencySign',
    label: 'Currency sign',
    help: 'The symbol or letters shown beside amounts.',
    words: `currency symbol, money symbol, currency code, dollar sign, euro,
      pound, yen, rupee, peso, ringgit, baht, USD, EUR, GBP, RM, Rs, currency`,
    ...text('$', {max: 5}),
    refuses: {pattern: READS_AS_A_NUMBER, message: settingRuleText.sign},
    defaultFor: currency => currency.sign,
    preview: 'receipt',
  },
  {
    key: 'region.signPosition',
    label: 'Currency sign position',
    help: 'Puts the currency sign before or after the amount, or hides it.',
    words: `symbol placement, prefix, suffix, in front of the price, behind
      the number, left or right of the amount, hide dollar sign, euro at the
      end, no currency symbol`,
    ...choice(NEUTRAL_REGION['region.signPosition'], [
      'before',
      'after',
      'hidden',
    ]),
    preview: 'receipt',
  },
]);
