import {settingRuleText} from '../../../localization/settingRules.js';
import {TIME_ZONES} from '../../calendar.js';
import {
  DATE_PATTERNS,
  NEUTRAL_REGION,
  NUMBER_STYLES,
} from '../../format/styles.js';
import {choice, defineGroup, text, time, toggle} from '../define.js';

export const region = defineGroup('Outlet and region', [
  {
    key: 'region.timeZone',
    label: 'Time zone',
    help: 'Times on screens and receipts, and the hours and days of reports.',
    words: `time zone`,
    ...choice(NEUTRAL_REGION['region.timeZone'], TIME_ZONES),
    refusal: settingRuleText.timeZone,
    setBy: 'setup',
    preview: 'receipt',
  },
  {
    key: 'region.dayStart',
    label: 'Business day starts at',
    help: 'A bill closed before this hour belongs to the day before.',
    words: `business day starts at`,
    ...time('04:00'),
  },
  {
    key: 'region.weekStart',
    label: 'First day of the week',
    help: '"This week" in reports and history.',
    words: `first day of the week`,
    ...choice('monday', ['monday', 'sunday', 'saturday']),
  },
  {
    key: 'region.dateFormat',
    label: 'Date format',
    help: 'Dates on screens, receipts and tickets.',
    words: `date format`,
    ...choice(NEUTRAL_REGION['region.dateFormat'], Object.keys(DATE_PATTERNS)),
    setBy: 'setup',
    preview: 'receipt',
  },
  {
    key: 'region.clock24',
    label: '24-hour clock',
    help: 'Times on screens, receipts and tickets.',
    words: `24-hour clock`,
    ...toggle(NEUTRAL_REGION['region.clock24']),
    setBy: 'setup',
    preview: 'receipt',
  },
  {
    key: 'region.numberFormat',
    label: 'Number format',
    help: "Every amount shown, and the keypad's decimal key.",
    words: `number format`,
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
    help: 'The sign beside amounts.',
    words: `currency sign`,
    ...text('$', {max: 5}),
    defaultFor: currency => currency.sign,
    preview: 'receipt',
  },
  {
    key: 'region.signPosition',
    label: 'Currency sign position',
    help: 'Where the sign stands.',
    words: `currency sign position`,
    ...choice(NEUTRAL_REGION['region.signPosition'], [
      'before',
      'after',
      'hidden',
    ]),
    preview: 'receipt',
  },
]);
