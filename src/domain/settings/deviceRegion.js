import {TIME_ZONES} from '../calendar.js';
import {NEUTRAL_REGION} from '../format/styles.js';

// Hermes lacks formatToParts on some platforms, so a region is recognised by
// how it writes a sample: 31 December 2027 at 23:00, and 1234567.5.
const SAMPLE_INSTANT = Date.UTC(2027, 11, 31, 23);
const SAMPLE_NUMBER = 1234567.5;

const DATE_SHAPES = [
  [/^\D*2027/, '2027-12-31'],
  [/^\D*12/, '12/31/2027'],
  [/31\./, '31.12.2027'],
];

const NUMBER_SHAPES = [
  [/12,34,567/, '1,23,450.00'],
  [/234['’]567/, "1'234.50"],
  [/234\s567/, '1 234,50'],
  [/234\.567/, '1.234,50'],
];

const styleOf = (sample, shapes) =>
  shapes.find(([shape]) => shape.test(sample))?.[1];

/** 'en_US@posix' as Intl takes it, with Western digits and years. */
function languageTag(locale) {
  const tag = /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2}|-\d{3})?\b/i.exec(
    (locale ?? '').replace(/_/g, '-'),
  );
  return `${tag?.[0] ?? 'en-GB'}-u-ca-gregory-nu-latn`;
}

/** The region settings that setup saves for a new outlet. */
export function regionFromDevice({locale, timeZone}) {
  const tag = languageTag(locale);
  const write = fields =>
    new Intl.DateTimeFormat(tag, {...fields, timeZone: 'UTC'}).format(
      SAMPLE_INSTANT,
    );
  const date = write({year: 'numeric', month: '2-digit', day: '2-digit'});
  const number = new Intl.NumberFormat(tag).format(SAMPLE_NUMBER);
  return {
    'region.timeZone': TIME_ZONES.includes(timeZone)
      ? timeZone
      : NEUTRAL_REGION['region.timeZone'],
    'region.dateFormat':
      styleOf(date, DATE_SHAPES) ?? NEUTRAL_REGION['region.dateFormat'],
    'region.clock24': write({hour: 'numeric'}).includes('23'),
    'region.numberFormat':
      styleOf(number, NUMBER_SHAPES) ?? NEUTRAL_REGION['region.numberFormat'],
  };
}
