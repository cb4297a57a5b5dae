import chunk from 'lodash/chunk.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import Papa from 'papaparse';
import {MINUTE_MS} from '../../src/domain/calendar.js';
import {LIMITS} from '../../src/domain/limits.js';
import {reportCsv} from '../../src/domain/reports/csv.js';
import {reportTables} from '../../src/domain/reports/tables/index.js';
import {openOutlet} from '../device.js';
import {createRandom} from '../random.js';
import {randomOutlet} from '../ledger/outlet.js';
import {playBill} from '../ledger/sequence.js';
import {createTill} from '../till.js';
import {daysOf, reportOn} from './reading.js';

const SEEDS = Number(process.env.REPORT_SEEDS ?? 24);
const BILLS = 12;
const CLOCK_CHANGES = [
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
];

/** The business day by the platform's time zones, which the product does not use. */
function dayOf(at, {settings}) {
  const timeZone = settings['region.timeZone'];
  const [date, time] = new Date(at).toLocaleString('sv', {timeZone}).split(' ');
  const isNight = time < settings['region.dayStart'];
  return new Date(Date.parse(date) - Number(isNight))
    .toISOString()
    .slice(0, 10);
}

const billsOf = till =>
  till
    .list('order')
    .filter(
      ({status, childOrderIds}) =>
        status !== 'voided' && childOrderIds.length === 0,
    );

const centsIn = rows => sumBy(rows, cells => cells.at(-1).value);

const tableOf = ({tables}, wanted) =>
  tables.find(({key}) => key === wanted) ?? {rows: [], footer: []};

function expectReconciled(till, report) {
  const isInRange = at =>
    dayOf(at, till) >= report.from && dayOf(at, till) <= report.to;
  const sold = billsOf(till).filter(
    ({closed}) => closed && isInRange(closed.at),
  );
  const sales = sumBy(sold, 'totals.totalCents');
  const [salesRow, billsRow] = tableOf(report, 'summary').rows;
  expect([salesRow[1].value, billsRow[1].value]).toEqual([sales, sold.length]);

  for (const key of ['categories', 'products', 'hours', 'methods']) {
    const {rows, footer} = tableOf(report, key);
    expect([key, centsIn([...rows, ...footer.slice(0, -1)])]).toEqual([
      key,
      sales,
    ]);
  }
  const listed = key => centsIn(tableOf(report, key).rows);
  const payments = billsOf(till).flatMap(bill => bill.payments);
  expect(listed('categories')).toBe(listed('products'));
  expect(listed('discounts')).toBe(sumBy(sold, 'totals.discountCents'));
  expect(listed('taxes')).toBe(
    sumBy(
      sold.flatMap(({totals}) => totals.taxes),
      'amountCents',
    ),
  );
  expect(listed('methods')).toBe(
    sumBy(
      payments.filter(({takenAt}) => isInRange(takenAt)),
      'amountCents',
    ),
  );
}

function expectMoneyKept(till, report) {
  const kept = sumBy(
    billsOf(till),
    ({payments, refunds}) =>
      sumBy(payments, each => each.amountCents + each.tipCents) -
      sumBy(refunds, 'amountCents'),
  );
  const {rows} = tableOf(report, 'drawer');
  expect(
    centsIn(rows.length > 0 ? rows : tableOf(report, 'methods').rows),
  ).toBe(kept);
}

function expectCsvAgrees(till, report) {
  const {text} = reportCsv(report, till.settings, till.format);
  const blocks = text.split('\r\n\r\n').slice(1);
  report.tables.forEach(({rows, footer}, index) => {
    const read = Papa.parse(blocks[index], {delimiter: ','}).data.slice(2);
    expect(read.map(fields => Number(fields.at(-1)))).toEqual(
      [...rows, ...footer]
        .map(cells => cells.at(-1))
        .map(({type, value}) =>
          type === 'money' ? value / 10 ** till.format.decimals : value,
        ),
    );
  });
}

test.each(times(SEEDS))(
  'random days across a change of clocks reconcile, and device, server and CSV agree (seed %i)',
  async seed => {
    const random = createRandom(seed);
    const [timeZone, clockChange] = random.pick(CLOCK_CHANGES);
    const contents = randomOutlet(random);
    Object.assign(contents.settings, {
      'region.timeZone': timeZone,
      'region.dayStart': random.pick(['00:00', '02:30', '04:00']),
      'report.salesWithTax': random.chance(50),
    });
    const outlet = await openOutlet(contents);
    const till = createTill({...contents, letter: 'Z'});

    async function check(from, to) {
      const report = reportOn(till, from, to);
      const figures = await outlet.call(
        'GET',
        `/reports?from=${from}&to=${to}`,
      );
      expect(reportTables(figures, till.settings, till.format)).toEqual(
        report.tables,
      );
      expectReconciled(till, report);
      expectCsvAgrees(till, report);
      return report;
    }

    // Bills arrive out of order, so that most of them change a day that is already rolled up.
    for (const index of times(BILLS)) {
      const sent = till.changes.length;
      till.now = Date.parse(clockChange) + random.int(-4000, 600) * MINUTE_MS;
      playBill(random, till, `bill${index}`);
      for (const changes of chunk(
        till.changes.slice(sent),
        LIMITS.changesPerBatch,
      )) {
        await outlet.call('POST', '/sync', {changes});
      }
      expectMoneyKept(till, await check('2027-01-01', '2027-12-31'));
    }
    for (const day of daysOf(till)) {
      await check(day, day);
      await check(...[day, random.pick(daysOf(till))].sort());
    }
  },
);
