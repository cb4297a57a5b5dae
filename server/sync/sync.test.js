import times from 'lodash/times.js';
import {createTill} from '../../test/till.js';
import {
  cursorOf,
  download,
  downloadKind,
  ofKind,
  openOutlet,
  send,
} from '../testing/outlet.js';
import {pay, sell, splitInTwo, takeOrder} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';
import {PAGE_SIZE} from './reads.js';

const statuses = ({data}) => data.results.map(({status}) => status);

describeServer('sync', server => {
  let device;
  let till;
  beforeEach(async () => {
    const outlet = {
      records: {stock: [{id: 'soup', count: 100}]},
      settings: {'stock.track': true},
    };
    device = await openOutlet(server.client, outlet);
    till = createTill(outlet);
  });

  test('the server prices a sale as the device did, and stamps it with the token’s device', async () => {
    const {status, data} = await send(device, sell(till, 'sale'));
    expect(status).toBe(200);
    expect(data).toMatchObject({epoch: 0, now: expect.any(Number)});
    expect(ofKind(data.records, 'order')).toMatchObject([
      {
        status: 'paid',
        receiptNumber: 'A-000001',
        totals: till.order('sale').totals,
        closed: {deviceId: device.device.id},
      },
    ]);
    expect(await download(device)).toEqual(
      expect.arrayContaining(data.records),
    );
  });

  test('a repeat changes nothing and gets the first answer, even at the same moment', async () => {
    const changes = sell(till, 'sale');
    const [first, ...repeats] = await Promise.all(
      times(3, () => send(device, changes)),
    );
    repeats.push(await send(device, changes));
    for (const {data} of repeats) {
      expect(data).toEqual({...first.data, now: expect.any(Number)});
    }
    expect(await downloadKind(device, 'stock')).toMatchObject([{count: 99}]);
  });

  test('a change that comes twice in one batch counts once, and a repeat brings all that it wrote', async () => {
    const [open, add] = takeOrder(till, 'order', {items: ['soup']});
    await send(device, [open, add, add]);
    const {records} = (await send(device, [add])).data;
    expect(ofKind(records, 'order')).toMatchObject([{lines: [{qty: 1}]}]);
    expect(ofKind(records, 'stock')).toMatchObject([{count: 99}]);
  });

  test('a bad change is refused by itself, and kept with the rest', async () => {
    const [open, add] = takeOrder(till, 'order', {items: ['tea']});
    const bad = {...add, id: 'bad', payload: {...add.payload, qty: -1}};
    const answer = await device.post('/sync', {
      changes: [open, null, bad, add],
    });
    expect(answer.status).toBe(409);
    expect(statuses(answer)).toEqual([
      'applied',
      'refused',
      'refused',
      'applied',
    ]);
    expect(statuses(await send(device, [bad]))).toEqual(['refused']);

    const trail = await server.db
      .selectFrom('audit_trail')
      .selectAll()
      .orderBy('seq')
      .execute();
    expect(trail.at(-1)).toMatchObject({
      device_id: device.device.id,
      body: JSON.stringify({changes: [open, null, bad, add]}),
    });
    expect(trail.filter(({body}) => body.includes('"pinHash"'))).toEqual([
      expect.objectContaining({body: expect.not.stringContaining('"pin"')}),
    ]);
  });

  test('sales sent together are all kept, and share commits', async () => {
    const sales = times(50, n => sell(till, `sale-${n}`));
    server.queries.length = 0;
    const answers = await Promise.all(sales.map(sale => send(device, sale)));
    const commits = server.queries.filter(({sql}) =>
      sql.includes('insert into "records"'),
    );

    expect(
      answers.map(({data}) => ofKind(data.records, 'order').map(({id}) => id)),
    ).toEqual(times(50, n => [`sale-${n}`]));
    expect(await downloadKind(device, 'stock')).toMatchObject([{count: 50}]);
    expect(commits.length).toBeGreaterThan(0);
    expect(commits.length).toBeLessThan(50);
  });

  test('two orders opened at one free table become one when a device has sent all', async () => {
    const other = till.copy('B');
    const openOrders = async () =>
      ofKind((await device.get('/snapshot')).data.records, 'order');
    await send(
      device,
      takeOrder(till, 'first', {tableId: 't1', items: ['tea']}),
    );
    const [open, add] = takeOrder(other, 'second', {
      tableId: 't1',
      items: ['wine'],
    });

    await send(device, [open], {more: true});
    await send(device, [add], {more: true});
    expect(await openOrders()).toHaveLength(2);
    await send(device, sell(other, 'takeaway'));
    expect((await openOrders()).map(({lines}) => lines.length)).toEqual([2]);
  });

  test('records come in pages, with none skipped', async () => {
    const since = await cursorOf(device);
    const records = times(PAGE_SIZE + 20, n => ({
      id: `dish-${n}`,
      name: `Dish ${n}`,
      priceCents: n,
      categoryId: 'food',
    }));
    await device.put('/menu/products', {records});
    const {data} = await device.get('/sync', {params: {since}});
    expect([data.records.length, data.more]).toEqual([PAGE_SIZE, true]);
    expect(ofKind(await download(device, since), 'product')).toMatchObject(
      records,
    );
  });

  test('a device that follows its cursor through concurrent writes misses nothing', async () => {
    let since = await cursorOf(device);
    const selling = Promise.all(
      times(40, n => send(device, sell(till, `sale-${n}`))),
    );
    const heard = [];
    while (heard.length < 40) {
      const {data} = await device.get('/sync', {params: {since}});
      heard.push(...ofKind(data.records, 'order'));
      since = data.cursor;
    }
    await selling;
    expect(heard).toEqual(await downloadKind(device, 'order'));
  });

  test('the snapshot has open bills with their whole families, and no history', async () => {
    const changes = [
      ...sell(till, 'past'),
      ...takeOrder(till, 'party'),
      ...splitInTwo(till, 'party'),
    ];
    const [paid, unpaid] = till.order('party').childOrderIds;
    await send(device, [
      ...changes,
      ...pay(till, paid),
      ...splitInTwo(till, unpaid),
    ]);

    const {data} = await device.get('/snapshot');
    const all = await download(device);
    expect(new Set(data.records)).toEqual(
      new Set(all.filter(({id}) => id !== 'past')),
    );
    expect(ofKind(data.records, 'order')).toHaveLength(5);
    expect(data.cursor).toBe(all.at(-1).seq);
  });
});
