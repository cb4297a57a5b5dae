import {today} from 'store/context';
import {VOUCHER} from '../../../test/billToPay.js';
import {openDevice, openOutlet} from '../../../test/device.js';
import {linesOf} from '../../../test/reports/reading.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {selectFormat} from 'store/records/selectors';
import {exportReport, loadReport} from './sagas';

const records = {paymentMethod: [VOUCHER]};

const openShop = ({settings, clock} = {}) =>
  openOutlet({
    records,
    clock,
    settings: {'order.openItems': true, ...settings},
  });

async function sell(device, priceCents, tenders = {cash: priceCents}) {
  const orderId = device.services.ids.next();
  await device.make('order.open', {orderId});
  const item = {name: 'Special', priceCents, taxIds: []};
  await device.make('line.add', {orderId, item});
  for (const [methodId, tenderedCents] of Object.entries(tenders)) {
    const paymentId = `${orderId}-${methodId}`;
    await device.make('payment.take', {
      orderId,
      paymentId,
      methodId,
      tenderedCents,
    });
  }
}

async function reportOf(device, day) {
  const from = day ?? (await device.run(today));
  const report = await device.run(loadReport, {from, to: from});
  return report && {...report, ...linesOf(report, device.select(selectFormat))};
}

test('offline, today comes from the device and says so; online it has every device’s sales', async () => {
  const outlet = await openShop();
  const tills = [await openDevice(outlet), await openDevice(outlet)];
  const [a, b] = tills;
  tills.forEach(till => till.setOffline(true));
  await sell(a, 1200);
  await sell(b, 1500);
  await a.restart();
  a.enter('mia');
  await sell(a, 1200);

  const offline = await reportOf(a);
  expect(offline.summary.slice(0, 2)).toEqual(['Sales | 24.00', 'Bills | 2']);
  expect(offline.warning).toMatch('other devices may be missing');
  await a.run(exportReport, offline);
  expect(a.seen.shared[0].text).toMatch(offline.warning);
  expect(await reportOf(a, '2020-01-01')).toBeUndefined();

  tills.forEach(till => till.setOffline(false));
  await Promise.all(tills.map(till => till.synced()));
  const online = await reportOf(a);
  expect(online.summary.slice(0, 2)).toEqual(['Sales | 39.00', 'Bills | 3']);
  expect(online.warning).toBeNull();
});

test('a sale that the server has not had yet is announced as missing', async () => {
  const outlet = await openShop();
  const httpAdapter = config =>
    config.method === 'post' && config.url === '/sync'
      ? new Promise(() => {})
      : outlet.server.httpAdapter(config);
  const device = await openDevice(outlet, {services: {httpAdapter}});
  await sell(device, 500);
  expect(await reportOf(device)).toMatchObject({
    hasBills: false,
    warning: expect.stringContaining('Not in these figures yet: 1 change'),
  });
});

test('sales after midnight belong to the evening, by the outlet’s clock', async () => {
  let time = '2027-03-10T19:00';
  const outlet = await openShop({
    clock: {now: () => Date.parse(`${time}-06:00`)},
    settings: {
      'region.timeZone': 'America/Chicago',
      'region.dayStart': '04:00',
    },
  });
  const device = await openDevice(outlet);
  device.services.device.timeZone = 'Asia/Singapore';
  const sales = {'10T19:30': 2000, '11T01:30': 1500, '11T04:10': 800};
  for (const [at, cents] of Object.entries(sales)) {
    time = `2027-03-${at}`;
    await sell(device, cents);
    await device.synced();
  }
  expect(await reportOf(device, '2027-03-10')).toMatchObject({
    hours: ['19:00 | 1 | 20.00', '01:00 | 1 | 15.00', 'Sales | 2 | 35.00'],
    methods: ['Cash | 2 | 35.00', 'Sales | 35.00'],
  });
  expect(await reportOf(device, '2027-03-11')).toMatchObject({
    hours: ['04:00 | 1 | 8.00', 'Sales | 1 | 8.00'],
    methods: ['Cash | 1 | 8.00', 'Sales | 8.00'],
  });
});

test('a failed export says so', async () => {
  const share = {file: () => Promise.reject(new Error('Disk full'))};
  const device = await openDevice(await openShop(), {services: {share}});
  await device.run(exportReport, await reportOf(device));
  expect(device.seen.toasts).toMatchObject([{tone: 'error'}]);
});

async function exportedRows(settings) {
  const device = await openDevice(await openShop({settings}));
  await sell(device, 8640, {card: 3000, voucher: 2000, cash: 5000});
  await device.synced();
  await device.run(exportReport, await reportOf(device));
  return device.seen.shared[0].text.match(/^"(Bills|Cash|Card|Voucher)".*/gm);
}

const COMMAS = [
  '"Bills",1',
  '"Cash",1,36.40',
  '"Card",1,30.00',
  '"Voucher",1,20.00',
];
const SEMICOLONS = [
  '"Bills";1',
  '"Cash";1;36,40',
  '"Card";1;30,00',
  '"Voucher";1;20,00',
];

settingEffect(
  'report.csvStyle',
  [
    ['like the number format', [COMMAS, SEMICOLONS]],
    ['comma', [COMMAS, COMMAS]],
    ['semicolon with decimal comma', [SEMICOLONS, SEMICOLONS]],
  ],
  async settings => [
    await exportedRows(settings),
    await exportedRows({...settings, 'region.numberFormat': '1.234,50'}),
  ],
);

test('an outlet that writes decimal commas exports them with no setting chosen', async () => {
  expect(await exportedRows({'region.numberFormat': '1.234,50'})).toEqual(
    SEMICOLONS,
  );
});
