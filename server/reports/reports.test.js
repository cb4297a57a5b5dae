import times from 'lodash/times.js';
import {createTill} from '../../test/till.js';
import {createReports} from '../database/migrations/002-reports.js';
import {createFakeServer} from '../fake.js';
import {createClient, dataOf, openOutlet, send} from '../testing/outlet.js';
import {changesOf, sell} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';
import {keepRolledUp} from './keepRolledUp.js';

const YEAR = {from: '2027-01-01', to: '2027-12-31'};

async function sellTea(device, till, dayOfYear) {
  till.now = Date.UTC(2027, 0, dayOfYear, 12);
  const orderId = `bill-${till.changes.length}`;
  dataOf(await send(device, sell(till, orderId, {items: ['tea']})));
}

async function billsIn(device, params) {
  const {sums} = dataOf(await device.get('/reports', {params}));
  return sums.totals?.all.bills ?? 0;
}

describeServer('reports', (server, dialect) => {
  async function outletAfter(dayCount) {
    const device = await openOutlet(server.client);
    const till = createTill({settings: {'pay.editDays': 0}});
    for (const index of times(dayCount)) {
      await sellTea(device, till, index + 1);
    }
    return {device, till};
  }

  async function readsOf(table, work) {
    server.queries.length = 0;
    await work();
    return server.queries.filter(({sql}) => sql.includes(`from "${table}"`))
      .length;
  }

  test('every range holds exactly its own days', async () => {
    const {device} = await outletAfter(12);
    const day = number => `2027-01-${String(number).padStart(2, '0')}`;
    for (let from = 1; from <= 13; from += 1) {
      for (let to = from; to <= 13; to += 1) {
        expect(await billsIn(device, {from: day(from), to: day(to)})).toBe(
          Math.min(to, 12) - from + 1,
        );
      }
    }
  });

  test('a long range reads a few rollups, and a late void only the bills of its two days', async () => {
    const {device, till} = await outletAfter(70);
    const expectBills = count => async () =>
      expect(await billsIn(device, YEAR)).toBe(count);
    expect(await readsOf('report_orders', expectBills(70))).toBe(70);
    expect(await readsOf('report_rollups', expectBills(70))).toBeLessThan(10);

    const voiding = changesOf(till, () =>
      till.make(
        'bill.void',
        {orderId: 'bill-0', reason: 'Test sale'},
        {confirmed: ['handBack']},
      ),
    );
    dataOf(await send(device, voiding));
    expect(await readsOf('report_orders', expectBills(69))).toBe(2);
  });

  test('rollups are built in the background, before anyone asks', async () => {
    const {device} = await outletAfter(1);
    const stop = keepRolledUp(server.db, server.app.log);
    const rollups = server.db.selectFrom('report_rollups').select('version');
    while (!(await rollups.executeTakeFirst())) {
      await new Promise(setImmediate);
    }
    await stop();
    expect(await readsOf('report_orders', () => billsIn(device, YEAR))).toBe(0);
  });

  test('the migration takes in bills from before it', async () => {
    const {device} = await outletAfter(3);
    for (const table of ['report_orders', 'report_days', 'report_rollups']) {
      await server.db.schema.dropTable(table).execute();
    }
    await createReports(server.db, dialect);
    expect(await billsIn(device, YEAR)).toBe(3);
  });

  test.each([
    [{from: '2027-03-10'}, 'to'],
    [{from: '2027-02-30', to: '2027-03-10'}, 'from'],
    [{from: '2027-03-11', to: '2027-03-10'}, 'to'],
  ])('%j is refused, naming %s', async (params, field) => {
    const {device} = await outletAfter(0);
    const {status, data} = await device.get('/reports', {params});
    expect([status, Object.keys(data.fields)]).toEqual([400, [field]]);
  });
});

test('after a restore, a report holds only what the server now has', async () => {
  const fake = await createFakeServer();
  const device = await openOutlet(createClient({adapter: fake.httpAdapter}));
  const till = createTill();
  await sellTea(device, till, 1);
  const backup = await fake.backup();
  await sellTea(device, till, 1);
  expect(await billsIn(device, YEAR)).toBe(2);

  await fake.restore(backup);
  expect(await billsIn(device, YEAR)).toBe(1);
  await send(device, [...sell(till, 'second'), ...sell(till, 'third')]);
  expect(await billsIn(device, YEAR)).toBe(3);
  await fake.close();
});
