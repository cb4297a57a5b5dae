import sortBy from 'lodash/sortBy.js';
import {createTill} from '../test/till.js';
import {
  download,
  downloadKind,
  openOutlet,
  send,
  signIn,
} from './testing/outlet.js';
import {bodyFor, listRoutes, storedRows} from './testing/requests.js';
import {pay, sell, takeOrder} from './testing/sales.js';
import {describeServer} from './testing/testApp.js';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /auth/sign-up',
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/join',
];
const SECRET = 'Truffle secret';
const MENU = {
  records: {product: [{id: 'truffle', name: SECRET, priceCents: 987654}]},
};

describeServer('outlets apart', server => {
  let ours;
  let theirs;
  let till;
  beforeEach(async () => {
    await openOutlet(server.client, MENU);
    ours = await signIn(server.client, {device: {id: 'our-till'}});
    theirs = await openOutlet(server.client, {email: 'other@example.com'});
    till = createTill(MENU);
    await send(ours, [
      ...sell(till, 'our-sale', {items: ['truffle']}),
      ...takeOrder(till, 'our-order', {items: ['truffle'], tableId: 't1'}),
    ]);
  });

  test('every route but those that let a device in needs a valid token', async () => {
    const borrowed = `${ours.outletId}.${theirs.token.split('.')[1]}`;
    for (const Authorization of [
      undefined,
      'Bearer',
      'Bearer x',
      `Bearer ${borrowed}`,
    ]) {
      const open = [];
      for (const {method, url, name} of listRoutes(server)) {
        const {status} = await server.client({
          method,
          url,
          headers: {Authorization},
        });
        if (status !== 401) {
          open.push(name);
        }
      }
      expect(open).toEqual(PUBLIC_ROUTES);
    }
  });

  test('every route that reads input declares it', () => {
    const undeclared = listRoutes(server).filter(
      ({method, url, schema}) =>
        (method !== 'GET' && !schema?.body) ||
        (url.includes(':') && !schema?.params),
    );
    expect(undeclared.map(({name}) => name)).toEqual([
      'POST /auth/sign-out',
      'POST /devices/code',
    ]);
  });

  test('no route shows or changes our data for another outlet that names our ids', async () => {
    const before = await storedRows(server.db, ours.outletId);
    const ourIds = {outletId: ours.outletId, deviceId: ours.device.id};
    const changes = pay(till, 'our-order').map(({id, type, at, staffId}) => ({
      ...{id, type, at, staffId, ...ourIds},
      payload: {orderId: 'our-order', paymentId: 'payment', methodId: 'cash'},
    }));
    const params = {
      ...ourIds,
      since: 0,
      wait: 0,
      from: '2027-03-10',
      to: '2027-03-10',
    };
    const signOutLast = ({url}) => url === '/auth/sign-out';

    for (const route of sortBy(listRoutes(server), signOutLast)) {
      const body = bodyFor(route, {...ourIds, changes});
      const id = route.url.startsWith('/devices') ? ours.device.id : 'our-sale';
      const {status, data} = await theirs({
        method: route.method,
        url: route.url.replace(':id', id),
        params,
        data: body && {...body, ...ourIds},
      });
      expect(`${route.name} ${status}`).toMatch(
        / (200|204|404|409)$|(download|join|sign-in) 401$/,
      );
      expect(JSON.stringify(data)).not.toMatch(new RegExp(`${SECRET}|987654`));
    }
    expect(await storedRows(server.db, ours.outletId)).toEqual(before);
    expect(JSON.stringify(await download(ours))).toContain(SECRET);
  });

  test('two outlets may use the same ids for changes and bills', async () => {
    await send(theirs, sell(createTill(), 'our-sale', {items: ['tea']}));
    expect(await downloadKind(theirs, 'order')).toMatchObject([
      {lines: [{name: 'Tea'}]},
    ]);
    expect((await downloadKind(ours, 'order'))[0].lines).toMatchObject([
      {name: SECRET},
    ]);
  });
});
