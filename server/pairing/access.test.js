import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {DAY_MS} from '../../src/domain/calendar.js';
import {ADMIN_ROUTES} from '../../src/domain/catalogue/routes.js';
import {createTill} from '../../test/till.js';
import {markRestored} from '../backups/restore.js';
import {
  cursorOf,
  dataOf,
  download,
  downloadKind,
  ofKind,
  openOutlet,
  pair,
  send,
} from '../testing/outlet.js';
import {bodyFor, listRoutes, storedRows} from '../testing/requests.js';
import {changesOf, sell, takeOrder} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';

const OPEN_TO_ANYONE = /\/health|\/auth\/(sign-up|sign-in|join)|\/download/;
const OUTLET = {
  records: {stock: [{id: 'soup', count: 9}]},
  settings: {
    'stock.track': true,
    'region.timeZone': 'Asia/Tokyo',
    'region.dayStart': '04:00',
  },
};
const idsOf = ({records}) => records.map(({id}) => id);

describeServer('a paired device', server => {
  let owner;
  let phone;
  let till;
  beforeEach(async () => {
    till = createTill(OUTLET);
    server.clock.now = () => till.now;
    owner = await openOutlet(server.client, OUTLET);
    phone = await pair(server.client, owner, {id: 'phone'});
  });

  test('is refused every route but those that selling needs, even with the password and a manager', async () => {
    const before = await storedRows(server.db, owner.outletId);
    const allowed = [];
    const routes = listRoutes(server).filter(
      ({url}) => !OPEN_TO_ANYONE.test(url),
    );
    for (const route of routes.filter(({config}) => !config?.isForPaired)) {
      const {status, data} = await phone({
        method: route.method,
        url: route.url.replace(':id', owner.device.id),
        data: bodyFor(route, {}),
      });
      expect([route.name, status, data.code]).toEqual([
        route.name,
        403,
        'ownerOnly',
      ]);
    }
    expect(await storedRows(server.db, owner.outletId)).toEqual(before);

    for (const route of sortBy(routes, ({url}) => url === '/auth/sign-out')) {
      const {status} = await phone({
        method: route.method,
        url: route.url,
        params: {wait: 0, from: '2027-03-10', to: '2027-03-10'},
        data: bodyFor(route, {changes: []}),
      });
      if (status !== 403) {
        allowed.push(route.name);
      }
    }
    expect(allowed.sort()).toEqual([
      'GET /bills',
      'GET /bills/:id',
      'GET /reports',
      'GET /snapshot',
      'GET /sync',
      'GET /trail',
      'POST /auth/sign-out',
      'POST /clock',
      'POST /sync',
      'POST /trail',
      'POST /trail/find',
      'PUT /devices/current',
    ]);
  });

  test('sells, counts stock down, marks a dish sold out and counts wrong PINs', async () => {
    sell(till, 'sale', {items: ['soup']});
    till.make('product.setAvailable', {productId: 'tea', available: false});
    const wrongPin = {
      id: 'pin',
      type: 'staff.pinFailed',
      at: till.now,
      payload: {staffId: 'carl'},
    };
    const {records} = dataOf(await send(phone, [...till.changes, wrongPin]));
    expect(ofKind(records, 'order')).toMatchObject([
      {status: 'paid', closed: {deviceId: 'phone'}},
    ]);
    expect(ofKind(records, 'stock')).toMatchObject([{count: 8}]);
    expect(ofKind(records, 'product')).toMatchObject([{available: false}]);
    expect(ofKind(records, 'staff')).toMatchObject([{failedAttempts: 1}]);
  });

  test('cannot write admin data or another device by restoring it', async () => {
    const kinds = [...Object.keys(ADMIN_ROUTES), 'device'];
    const held = (await download(owner)).filter(
      ({kind, id}) => kinds.includes(kind) && id !== 'phone',
    );
    await markRestored(server.db, till.now);
    const cursor = await cursorOf(owner);
    const changes = uniqBy(held, 'kind').map(({kind, data}) => ({
      id: `restore-${kind}`,
      type: 'record.restore',
      at: till.now,
      staffId: 'mia',
      deviceId: owner.device.id,
      payload: {kind, data},
    }));
    const {results} = (await send(phone, changes, {isPaired: false})).data;
    expect(results.length).toBeGreaterThan(8);
    expect(results).toMatchObject(changes.map(() => ({code: 'ownerOnly'})));
    expect(await download(owner, cursor)).toEqual([]);
  });

  test('reads the report of the outlet’s present business day, and no other', async () => {
    const statusOf = async (from, to = from) =>
      (await phone.get('/reports', {params: {from, to}})).status;
    // 03:59 and 04:00 on 11 March in Tokyo.
    till.now = Date.UTC(2027, 2, 10, 18, 59);
    expect(await statusOf('2027-03-10')).toBe(200);
    expect(await statusOf('2027-03-11')).toBe(403);
    till.now = Date.UTC(2027, 2, 10, 19);
    expect(await statusOf('2027-03-11')).toBe(200);
    expect(await statusOf('2027-03-10')).toBe(403);
    expect(await statusOf('2027-03-10', '2027-03-11')).toBe(403);
  });

  describe('and past bills', () => {
    beforeEach(async () => {
      sell(till, 'old');
      takeOrder(till, 'forgotten', {tableId: 't1'});
      till.now += 2 * DAY_MS;
      sell(till, 'recent');
      till.now += 7 * DAY_MS;
      dataOf(await send(owner, till.changes));
    });

    test('it finds and refunds one of a week ago', async () => {
      expect(idsOf(dataOf(await phone.get('/bills/recent')))).toEqual([
        'recent',
      ]);
      const refund = changesOf(till, () =>
        till.make('refund.give', {
          orderId: 'recent',
          refundId: 'refund',
          amountCents: 100,
          reason: 'Cold',
        }),
      );
      dataOf(await send(phone, refund));
    });

    test('an older one stays in reach while it needs attention', async () => {
      const late = {
        id: 'late',
        type: 'payment.take',
        at: till.now - 9 * DAY_MS,
        staffId: 'mia',
        payload: {
          orderId: 'old',
          paymentId: 'again',
          methodId: 'card',
          tenderedCents: 500,
        },
      };
      await send(owner, [late]);
      expect(idsOf(dataOf(await phone.get('/bills/old')))).toEqual(['old']);
    });

    test('no list, search, look-up or feed gives it an older one', async () => {
      const {receiptNumber} = till.order('old');
      for (const [query, ids] of [
        ['', ['recent']],
        ['?from=2020-01-01', ['recent']],
        ['?to=2027-03-10', []],
        [`?text=${receiptNumber}`, []],
      ]) {
        expect(idsOf(dataOf(await phone.get(`/bills${query}`)))).toEqual(ids);
        expect(idsOf(dataOf(await owner.get(`/bills${query}`)))).toContain(
          'old',
        );
      }
      expect((await phone.get('/bills/old')).data.code).toBe('ownerOnly');
      expect((await phone.get('/bills/forgotten')).status).toBe(200);
      expect(await downloadKind(phone, 'order')).toMatchObject([
        {id: 'forgotten'},
        {id: 'recent'},
      ]);
      expect(dataOf(await phone.get('/sync')).withheld).toBe(true);
      expect(await downloadKind(owner, 'order')).toHaveLength(3);
    });
  });
});
