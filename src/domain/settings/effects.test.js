import range from 'lodash/range.js';
import {pay, tillWith} from '../../../test/bills.js';
import {createRandom} from '../../../test/random.js';
import {randomSettings} from '../../../test/randomSettings.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {createTill} from '../../../test/till.js';
import {DAY_MS, dayRange, TIME_ZONES} from '../calendar.js';
import {matchesBillFilter} from '../history/index.js';
import {receiptOf} from '../printing/receipts.js';
import {SAMPLES} from '../printing/samples.js';
import {SETTINGS} from './registry.js';

const SUNDAY_EVENING = Date.parse('2027-03-21T18:30:00Z');
const MONDAY_AT_TWO = Date.parse('2027-03-22T02:00:00Z');
const PAST_SUMMER = Date.parse('2025-07-21T18:30:00Z');
const MONDAY = '2027-03-22';

function sale(settings, at = SUNDAY_EVENING) {
  const records = {product: [{id: 'soup', priceCents: 12345050}]};
  const till = tillWith({soup: 1}, {settings, records, at});
  return {till, order: pay(till, 'bill')};
}

function receiptRows(settings, at) {
  const {till, order} = sale(settings, at);
  return receiptOf(order, till).rows;
}

const printedTime = (settings, at) =>
  receiptRows(settings, at).find(row => /\d:\d\d/.test(row.text)).text;

const printedTotal = settings =>
  receiptRows(settings).find(row => row.text === 'Total').amount;

const isListedOnMondayUnder = (preset, at) => settings => {
  const {till, order} = sale(settings, at);
  const days = dayRange(preset, MONDAY, till.settings['region.weekStart']);
  return matchesBillFilter(order, days);
};

// Node's own zones may be of another year, and agree with ours only on the past.
const timeByIntl = timeZone =>
  new Date(PAST_SUMMER)
    .toLocaleString('en-GB', {timeZone, dateStyle: 'short', timeStyle: 'short'})
    .replace(',', '');

settingEffect(
  'region.timeZone',
  TIME_ZONES.map(zone => [zone, timeByIntl(zone)]),
  settings => printedTime(settings, PAST_SUMMER),
);

settingEffect(
  'region.dayStart',
  [
    ['04:00', false],
    ['00:00', true],
  ],
  isListedOnMondayUnder('today', MONDAY_AT_TWO),
);

settingEffect(
  'region.weekStart',
  [
    ['monday', [false, false]],
    ['sunday', [false, true]],
    ['saturday', [true, true]],
  ],
  settings =>
    [SUNDAY_EVENING - DAY_MS, SUNDAY_EVENING].map(at =>
      isListedOnMondayUnder('this week', at)(settings),
    ),
);

settingEffect(
  'region.dateFormat',
  [
    ['31/12/2027', '21/03/2027 18:30'],
    ['12/31/2027', '03/21/2027 18:30'],
    ['2027-12-31', '2027-03-21 18:30'],
    ['31.12.2027', '21.03.2027 18:30'],
  ],
  printedTime,
);

settingEffect(
  'region.clock24',
  [
    [true, '21/03/2027 18:30'],
    [false, '21/03/2027 6:30 PM'],
  ],
  printedTime,
);

settingEffect(
  'region.numberFormat',
  [
    ['1,234.50', '$123,450.50'],
    ['1.234,50', '$123.450,50'],
    ['1 234,50', '$123\u00a0450,50'],
    ["1'234.50", "$123'450.50"],
    ['1,23,450.00', '$1,23,450.50'],
  ],
  printedTotal,
);

settingEffect(
  'region.currencySign',
  [
    ['US$', 'US$123,450.50'],
    ['', '123,450.50'],
  ],
  printedTotal,
);

settingEffect(
  'region.signPosition',
  [
    ['before', '$123,450.50'],
    ['after', '123,450.50\u00a0$'],
    ['hidden', '123,450.50'],
  ],
  printedTotal,
);

describe('a setting that names a preview changes it', () => {
  const combinations = range(16).map(seed =>
    randomSettings(createRandom(seed)),
  );

  function sample(kind, stored) {
    const till = createTill({settings: stored});
    const {outlet, settings, format} = till;
    const {rows} = SAMPLES[kind]({
      outlet,
      settings,
      format,
      list: wanted => till.list(wanted),
      at: SUNDAY_EVENING,
    });
    return JSON.stringify(rows);
  }

  // The paper's width is in the drawing, not the rows: see SamplePreview.test.js.
  const inRows = ({key, preview}) => preview && key !== 'printer.paper';

  test.each(SETTINGS.filter(inRows))('$key', ({key, preview}) => {
    const differs = base =>
      combinations.some(
        other =>
          sample(preview, {...base, [key]: other[key]}) !==
          sample(preview, base),
      );
    expect([{'tip.enabled': true}, ...combinations].some(differs)).toBe(true);
  });
});
