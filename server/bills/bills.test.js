import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import {billTime, matchesBillFilter} from '../../src/domain/history/index.js';
import {createTill} from '../../test/till.js';
import {dataOf, openOutlet, send} from '../testing/outlet.js';
import {changesOf, pay, splitInTwo, takeOrder} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';

const HOUR_MS = 3_600_000;

const anyFilter = fc.record(
  {
    from: fc.constantFrom('2027-03-10', '2027-03-12'),
    to: fc.constantFrom('2027-03-12', '2027-03-15'),
    status: fc.constantFrom('open', 'paid', 'voided'),
    tableId: fc.constantFrom('t1', 'takeaway'),
    waiterId: fc.constantFrom('mia', 'carl'),
    text: fc.constantFrom('a-000003', ' 5 ', 'SLIP 7', "'; --"),
    amountCents: fc.constantFrom(250, 500),
  },
  {requiredKeys: []},
);

describeServer('bill history', server => {
  let device;
  let till;
  beforeEach(async () => {
    device = await openOutlet(server.client);
    till = createTill();
  });

  /** Each bill is stored twice, so that it has to leave its first place in the index. */
  async function tradeForDays() {
    for (let n = 0; n < 30; n += 1) {
      const orderId = `bill-${n}`;
      till.staffId = n % 2 ? 'carl' : 'mia';
      const order = {
        items: [n % 4 ? 'tea' : 'soup'],
        tableId: n % 3 ? undefined : 't1',
      };
      dataOf(await send(device, takeOrder(till, orderId, order)));
      till.now += n % 5 === 1 ? 0 : 5 * HOUR_MS;
      const closing = changesOf(till, () => {
        if (n % 8 === 0) {
          till.make(
            'bill.void',
            {orderId, reason: 'Left'},
            {confirmed: ['handBack']},
          );
        } else if (n % 5) {
          pay(till, orderId, {reference: `slip${n}`});
        }
      });
      dataOf(await send(device, closing));
    }
  }

  async function listIds(filter, before) {
    const params = {...filter, before, limit: 4};
    const {records, next} = dataOf(await device.get('/bills', {params}));
    const ids = records.map(({id}) => id);
    return next ? [...ids, ...(await listIds(filter, next))] : ids;
  }

  test('every filter lists what a device would, newest first, through all pages', async () => {
    await tradeForDays();
    expect(await listIds({status: '', text: ''})).toHaveLength(30);
    const filters = fc.sample(anyFilter, {seed: 1, numRuns: 60});
    const singly = filters
      .flatMap(Object.entries)
      .map(([name, value]) => ({[name]: value}));
    for (const filter of [...filters, ...singly.slice(0, 60)]) {
      const matching = till
        .list('order')
        .filter(order => matchesBillFilter(order, filter));
      const ids = sortBy(matching, [billTime, 'id'])
        .reverse()
        .map(({id}) => id);
      expect({filter, ids: await listIds(filter)}).toEqual({filter, ids});
    }
  });

  test('a bill that is moved and handed over is found only by its new table and waiter', async () => {
    const orderId = 'party';
    await send(device, takeOrder(till, orderId, {tableId: 't1'}));
    const changes = changesOf(till, () => {
      till.make('order.move', {orderId, tableId: 't2'});
      till.make('order.handOver', {orderId, waiterId: 'carl'});
    });
    dataOf(await send(device, changes));
    for (const status of [undefined, 'open']) {
      expect(await listIds({status, tableId: 't1'})).toEqual([]);
      expect(await listIds({status, waiterId: 'mia'})).toEqual([]);
      expect(await listIds({status, tableId: 't2', waiterId: 'carl'})).toEqual([
        orderId,
      ]);
    }
  });

  test('a split bill is listed as its parts, and a part comes with its family', async () => {
    await send(device, takeOrder(till, 'party'));
    await send(device, splitInTwo(till, 'party'));
    const parts = till.order('party').childOrderIds;
    expect((await listIds()).sort()).toEqual(parts);

    const {records} = dataOf(await device.get(`/bills/${parts[1]}`));
    expect(records.map(({id}) => id).sort()).toEqual([...parts, 'party']);
    expect((await device.get('/bills/unknown')).status).toBe(404);
  });
});
