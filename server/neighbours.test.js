import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import {CATALOGUE_LIMITS} from '../src/domain/catalogue/limits.js';
import {LIMITS} from '../src/domain/limits.js';
import {createTill} from '../test/till.js';
import {
  asked,
  askedBill,
  askedLine,
  askedPayment,
  askedSplit,
  sendAll,
} from './testing/longBills.js';
import {
  dataOf,
  download,
  downloadKind,
  ofKind,
  openOutlet,
  send,
} from './testing/outlet.js';
import {sell, takeOrder} from './testing/sales.js';
import {describeServer} from './testing/testApp.js';

const FULL = LIMITS.linesPerOrder;

describeServer('an outlet with long bills', server => {
  let device;
  beforeEach(async () => {
    device = await openOutlet(server.client);
  });

  const orderOf = async id =>
    dataOf(await device.get(`/bills/${id}`)).records.find(
      record => record.id === id,
    ).data;

  /** Stores bills of `count` lines without a change for each, as only the store's size matters. */
  async function storeBills(ids, count, tableId) {
    for (const id of ids) {
      await sendAll(device, askedBill(id, 1, tableId));
      const order = await orderOf(id);
      const lines = times(count, n => ({
        ...order.lines[0],
        id: `${id}-${n}`,
        originId: `${id}-${n}`,
      }));
      await server.db
        .updateTable('records')
        .set({data: JSON.stringify({...order, lines})})
        .where(({and}) => and({kind: 'order', id}))
        .execute();
      dataOf(
        await send(device, [
          asked('order.setGuests', {orderId: id, guestCount: 2}),
        ]),
      );
    }
  }

  test('a long batch lets another outlet sell, and is applied once, in order', async () => {
    const neighbour = await openOutlet(server.client, {
      email: 'next@example.com',
    });
    await storeBills(['long'], FULL - 40);
    const changes = times(40, n => askedLine('long', 1000 + n));
    const {cursor} = dataOf(await device.get('/snapshot'));

    const sending = send(device, changes);
    await device.get('/sync', {params: {since: cursor}});
    dataOf(await send(neighbour, sell(createTill(), 'sale')));
    expect((await orderOf('long')).lines.length).toBeLessThan(FULL);

    for (const answer of [await sending, await send(device, changes)]) {
      const {results, records, now} = dataOf(answer);
      expect(results).toEqual(changes.map(({id}) => ({id, status: 'applied'})));
      expect(records).toHaveLength(1);
      expect(records[0].data.lines.slice(-41).map(({id}) => id)).toEqual([
        `long-${FULL - 41}`,
        ...changes.map(({payload}) => payload.lineId),
      ]);
      expect(now).toEqual(expect.any(Number));
    }
    const trail = await server.db
      .selectFrom('audit_trail')
      .select('body')
      .execute();
    expect(trail.filter(({body}) => body.includes(changes[0].id))).toHaveLength(
      1,
    );
  });

  test('orders at one table are joined only after the last turn of a batch', async () => {
    await storeBills(['long'], FULL - 20);
    await send(
      device,
      takeOrder(createTill({letter: 'B'}), 'first', {tableId: 't1'}),
    );
    const till = createTill();
    const filler = times(20, n => askedLine('long', 1000 + n));
    const [opening, ...rest] = sell(till, 'paid', {tableId: 't1'});
    const second = takeOrder(till, 'second', {tableId: 't1'});

    const {records} = dataOf(
      await send(device, [
        opening,
        ...filler.slice(10),
        ...rest,
        ...second,
        ...filler.slice(0, 10),
      ]),
    );
    const orders = ofKind(records, 'order').map(({id, status}) => [id, status]);
    expect(Object.fromEntries(orders)).toEqual({
      long: 'open',
      paid: 'paid',
      first: 'open',
      second: 'dropped',
    });
  });

  test('pages end early, and pages, snapshots, renames and reports miss no bill', async () => {
    const ids = times(8, n => `bill${n}`);
    await storeBills(ids, FULL);
    const idsIn = records =>
      ofKind(records, 'order')
        .map(({id}) => id)
        .sort();

    const first = dataOf(await device.get('/bills'));
    const second = dataOf(
      await device.get('/bills', {params: {before: first.next}}),
    );
    expect(first.records.length).toBeLessThan(ids.length);
    expect([idsIn([...first.records, ...second.records]), second.next]).toEqual(
      [ids, null],
    );
    expect(dataOf(await device.get('/sync?since=0')).more).toBe(true);
    expect(idsIn(await download(device))).toEqual(ids);

    dataOf(await device.put('/staff', {records: [{id: 'mia', name: 'Maria'}]}));
    const orders = ofKind(
      dataOf(await device.get('/snapshot')).records,
      'order',
    );
    expect(orders.map(order => order.waiterName)).toEqual(
      ids.map(() => 'Maria'),
    );

    const paid = dataOf(
      await send(
        device,
        ids.map(id => askedPayment(id)),
      ),
    );
    expect(idsIn(paid.records)).toEqual(ids);
    const {sums} = dataOf(
      await device.get('/reports?from=2027-01-01&to=2027-12-31'),
    );
    expect(sums.totals.all).toMatchObject({
      bills: 8,
      salesCents: sumBy(orders, 'totals.totalCents'),
    });
  });

  test('another program is refused past a limit, and the bill stays as it was', async () => {
    await storeBills(['full'], FULL, 't1');
    await sendAll(device, askedBill('few', 1, 't2'));
    await device.put('/settings', {
      records: [{id: 'split.maxBills', value: 50}],
    });
    const before = await downloadKind(device, 'order');

    const results = await sendAll(device, [
      askedLine('full', FULL),
      asked('order.merge', {orderId: 'few', intoOrderId: 'full'}),
      asked('order.moveLines', {
        orderId: 'few',
        tableId: 't1',
        lines: [{lineId: 'few-0', qty: 1}],
      }),
      askedSplit('full', 50),
    ]);
    expect(results.map(({code}) => code)).toEqual([
      ...times(3, () => 'tooManyLines'),
      'badSplit',
    ]);
    expect(await downloadKind(device, 'order')).toEqual(before);
    expect(await downloadKind(device, 'attention')).toHaveLength(4);
  });

  test('what an offline till ordered passes the limit, and then goes on a follow-on bill', async () => {
    const till = createTill();
    const [, ...adds] = takeOrder(till, 'full', {
      items: ['soup', 'tea', 'wine'],
    });
    await storeBills(['full'], 2 * FULL - 1);

    await sendAll(device, adds);
    const names = ({lines}) => lines.map(({name}) => name);
    expect(names(await orderOf('full')).slice(-2)).toEqual(['Pasta', 'Soup']);
    expect(names(await orderOf('full~2'))).toEqual(['Tea', 'Wine']);
  });

  test('a batch at crowded tables sees all of their bills', async () => {
    const opening = (tableId, n) =>
      asked('order.open', {orderId: `${tableId}-${n}`, tableId});
    const tables = ['t1', 't2'];
    await sendAll(
      device,
      tables.flatMap(id => times(LIMITS.billsPerTable, n => opening(id, n))),
    );
    const results = await sendAll(
      device,
      tables.map(id => opening(id, 'more')),
    );
    expect(results.map(({code}) => code)).toEqual(['tableFull', 'tableFull']);
  });

  test('two long orders at one table stay two bills', async () => {
    await storeBills(['first'], 2 * FULL, 't1');
    dataOf(
      await send(device, takeOrder(createTill(), 'second', {tableId: 't1'})),
    );
    expect((await orderOf('second')).lines).toHaveLength(5);
  });

  test('the money of a split that no longer fits is kept', async () => {
    const till = createTill({settings: {'split.maxBills': 50}});
    const splitting = (each, orderId) =>
      each.make('split.make', {orderId, plan: {mode: 'equal', count: 50}})
        .childOrderIds;
    takeOrder(till, 'bill', {items: ['steak']});
    const parts = splitting(till, 'bill');
    splitting(till, parts[0]);
    const offline = till.copy('B');
    splitting(till, parts[1]);
    const [piece] = splitting(offline, parts[2]);
    const paid = offline.make('payment.take', {
      orderId: piece,
      paymentId: 'p',
      methodId: 'card',
    });

    await sendAll(device, [...till.changes, ...offline.changes]);
    expect((await orderOf(parts[2])).status).toBe('billing');
    expect((await orderOf('bill')).overpayments).toMatchObject([
      {amountCents: paid.totals.totalCents},
    ]);
  });

  test('a catalogue takes only so many options, deleted ones too', async () => {
    const groups = (first, fields) =>
      times(CATALOGUE_LIMITS.entriesPerKind / 200, n => ({
        id: `g${first + n}`,
        name: 'Group',
        options: times(100, option => ({
          id: `o${first + n}-${option}`,
          name: `${option}`,
          priceDeltaCents: 0,
        })),
        ...fields,
      }));
    const put = records => device.put('/menu/modifier-groups', {records});
    dataOf(await put(groups(0, {deleted: true})));
    expect((await put(groups(1000))).data.message).toMatch(
      /20000 modifier groups, counting deleted/,
    );
  });
});
