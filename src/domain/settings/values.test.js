import {unmetNeed} from './needs.js';
import {SETTINGS, settingOf} from './registry.js';
import {
  checkSetting,
  regionFromDevice,
  resolveSettings,
  settingValue,
} from './values.js';

describe('the registry', () => {
  test('has more than 100 settings, each with its own key and label', () => {
    expect(SETTINGS.length).toBeGreaterThan(100);
    expect(new Set(SETTINGS.map(({key}) => key)).size).toBe(SETTINGS.length);
    expect(new Set(SETTINGS.map(({label}) => label)).size).toBe(
      SETTINGS.length,
    );
  });

  test.each(SETTINGS)('$key is complete', setting => {
    expect(setting.help).toMatch(/^[A-Z].{15,}\.$/);
    expect(setting.words).toMatch(/,\s/);
    expect(setting.needs.filter(key => !settingOf(key))).toEqual([]);
    expect(checkSetting(setting.key, setting.default)).toEqual({
      value: setting.default,
    });
  });
});

describe('a value', () => {
  test('is the default only when nothing is stored', () => {
    expect(settingValue('floor.lateMinutes', null)).toBe(90);
    expect(settingValue('floor.lateMinutes', 0)).toBe(0);
    expect(settingValue('floor.enabled', false)).toBe(false);
    expect(settingValue('region.currencySign', '')).toBe('');
  });

  test('has a default that suits the currency', () => {
    expect(resolveSettings({}, {currency: 'VND'})).toMatchObject({
      'region.currencySign': '₫',
      'pay.confirmChangeAbove': 2_000_000,
      'pay.notes': expect.arrayContaining([500_000]),
    });
  });

  test.each([
    ['service.pct', '12,5', 12.5],
    ['service.pct', '12.5', 12.5],
    ['service.pct', ' 12.5 % ', 12.5],
    ['service.pct', null, null],
    ['kitchen.copies', ' 2 ', 2],
    ['rounding.step', '5', 5],
    ['rounding.mode', ' UP ', 'up'],
    ['region.timeZone', 'europe/paris', 'Europe/Paris'],
    ['region.dayStart', '4', '04:00'],
    ['region.dayStart', '0530', '05:30'],
    ['region.dayStart', '5.30 P.M.', '17:30'],
    ['region.dayStart', '12:00 AM', '00:00'],
    ['receipt.title', ' Tax\n invoice ', 'Tax invoice'],
    ['printer.kitchen', ' Kitchen.LOCAL : 9100', 'kitchen.local:9100'],
    ['tip.presets', ['20 %', 12.5], [12.5, 20]],
  ])('of %s typed as %j is cleaned', (key, typed, value) => {
    expect(checkSetting(key, typed)).toEqual({value});
  });

  test.each([
    ['service.pct', 101, '0 to 100'],
    ['service.pct', 12.345, '2 decimals'],
    ['service.pct', undefined, '0 to 100'],
    ['kitchen.copies', 4, '1 to 3'],
    ['kitchen.copies', '1.5', '1 to 3'],
    ['floor.enabled', 'no', 'on or off'],
    ['rounding.mode', 'sideways', 'nearest / up / down'],
    ['region.timeZone', 'Mars/Olympus', 'time zone'],
    ['region.dayStart', '25:00', '00:00 to 23:59'],
    ['pay.nonCashMinimum', -1, 'from $0.00'],
    ['pay.nonCashMinimum', '500', 'from $0.00'],
    ['service.label', '  ', '1 to 30'],
    ['receipt.title', 'Open\u001bp', 'cannot be printed'],
    ['printer.bar', '192.168.1.500', '192.168.1.50:9100'],
    ['printer.bar', 'bar.local:70000', '1 to 65535'],
    ['tax.takeaway', 'constructor', 'from the list'],
    ['order.courseNames', [], '1 to 6'],
    ['tip.presets', [1, 2, 3, 4, 5], 'at most 4'],
    ['pay.notes', [0], 'from $0.01'],
    ['void.reasons', ['Spilt', ' spilt'], 'already in the list'],
    ['service.percent', 10, 'no setting called “service.percent”'],
  ])('of %s given as %j is refused', (key, value, words) => {
    expect(checkSetting(key, value)).toEqual({
      error: expect.stringContaining(words),
    });
  });
});

test('a setting names what must be on before it has an effect', () => {
  const needOf = (key, stored) =>
    unmetNeed(settingOf(key), resolveSettings(stored))?.key;
  expect(needOf('rounding.mode', {})).toBe('rounding.step');
  expect(needOf('rounding.mode', {'rounding.step': 5})).toBeUndefined();
  expect(needOf('printer.bar', {})).toBe('kitchen.barCategories');
  expect(
    needOf('service.taxed', {'service.largePartyPct': 18}),
  ).toBeUndefined();
});

test.each([
  ['en_US', '12/31/2027', false, '1,234.50'],
  ['en-GB', '31/12/2027', true, '1,234.50'],
  ['de-DE', '31.12.2027', true, '1.234,50'],
  ['de-CH', '31.12.2027', true, "1'234.50"],
  ['sv-SE', '2027-12-31', true, '1 234,50'],
  ['en-IN', '31/12/2027', false, '1,23,450.00'],
  ['th-TH-u-ca-buddhist', '31/12/2027', true, '1,234.50'],
  [undefined, '31/12/2027', true, '1,234.50'],
])(
  'a device set to %s starts with its region',
  (locale, date, is24, number) => {
    expect(regionFromDevice({locale, timeZone: 'Etc/Unknown'})).toEqual({
      'region.timeZone': 'UTC',
      'region.dateFormat': date,
      'region.clock24': is24,
      'region.numberFormat': number,
    });
  },
);
