import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep.js';
import isObject from 'lodash/isObject.js';
import set from 'lodash/set.js';
import uniqBy from 'lodash/uniqBy.js';
import {createTill} from '../test/till.js';
import {markRestored} from './backups/restore.js';
import {
  cursorOf,
  dataOf,
  download,
  openOutlet,
  send,
} from './testing/outlet.js';
import {bodyFor, listRoutes} from './testing/requests.js';
import {changesOf, pay, sell, splitInTwo, takeOrder} from './testing/sales.js';
import {describeServer} from './testing/testApp.js';

// Each of these tests makes hundreds of requests.
jest.setTimeout(240_000);

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const AWKWARD_TEXT = 'a\u0000b\ud800c';
const JUNK = [
  ...[undefined, null, true, 0, -1, 0.5, 1e21, 2 ** 53],
  ...[
    '',
    ' ',
    '0',
    '__proto__',
    'constructor',
    "'); --",
    AWKWARD_TEXT,
    'x'.repeat(9000),
  ],
  ...[[], [null], [[]], {}, {id: 'x'}, {length: 1e9}, {toString: 0}],
];

const pathsIn = value =>
  isObject(value)
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map(path => [key, ...path]),
      ])
    : [];

/** Seeded functions that each put junk somewhere in a copy of a body. */
const spoilers = numRuns =>
  fc
    .sample(fc.noBias(fc.tuple(fc.nat(), fc.constantFrom(...JUNK))), {
      seed: SEED,
      numRuns,
    })
    .map(([place, junk]) => body => {
      const paths = pathsIn(body);
      return set(cloneDeep(body), paths[place % paths.length], junk);
    });

function busyTable(till, orderId) {
  return changesOf(till, () => {
    takeOrder(till, orderId, {tableId: 't1', items: ['pasta']});
    splitInTwo(till, orderId);
    till.order(orderId).childOrderIds.forEach(id => pay(till, id));
    sell(till, `${orderId}-takeaway`, {items: ['wine']});
  });
}

describeServer('malformed input', server => {
  let device;
  let till;
  beforeEach(async () => {
    device = await openOutlet(server.client);
    till = createTill();
  });

  function expectNoFailure({status, config}) {
    const {method, url, params, data} = config;
    expect(status >= 500 && {method, url, params, data}).toBe(false);
  }

  test('no body fails a route, and a refused one writes nothing', async () => {
    const sample = {changes: sell(till, 'sale'), deviceId: 'till'};
    for (const route of listRoutes(server).filter(({schema}) => schema?.body)) {
      const spoiled = spoilers(25).map(spoil => spoil(bodyFor(route, sample)));
      let cursor = await cursorOf(device);
      for (const body of [...spoiled, null, [], 'text']) {
        const answer = await device({
          method: route.method,
          url: route.url,
          headers: {'Content-Type': 'application/json'},
          data: JSON.stringify(body),
        });
        expectNoFailure(answer);
        const written = await download(device, cursor);
        expect([200, 409].includes(answer.status) ? [] : written).toEqual([]);
        cursor = written.at(-1)?.seq ?? cursor;
      }
    }
  });

  test('no spoiled change fails its batch, or the reads after it', async () => {
    for (const [n, spoil] of spoilers(250).entries()) {
      expectNoFailure(await send(device, spoil(busyTable(till, `bill-${n}`))));
    }
    expectNoFailure(await device.get('/snapshot'));
    expect(dataOf(await device.get('/bills')).records).toHaveLength(50);
  });

  test('no spoiled record that is sent again after a restore fails a request', async () => {
    dataOf(await send(device, busyTable(till, 'bill')));
    const held = uniqBy(await download(device), ({kind, id}) =>
      kind === 'order' ? id : kind,
    );
    await markRestored(server.db, Date.now());
    for (const [n, spoil] of spoilers(100).entries()) {
      const changes = held.map(({kind, id, data}, index) => ({
        id: `restore-${n}-${index}`,
        type: 'record.restore',
        at: till.now,
        payload: {kind, data: spoil({...data, id: `${id}-${n}`})},
      }));
      expectNoFailure(await send(device, changes));
    }
    for (const url of ['/snapshot', '/bills', '/devices']) {
      expectNoFailure(await device.get(url));
    }
  });

  test('a record without its id does not block the sale behind it', async () => {
    await markRestored(server.db, Date.now());
    const payload = {kind: 'outlet', data: {name: 'Cafe', currency: 'USD'}};
    const restore = {
      id: 'restore',
      type: 'record.restore',
      at: till.now,
      payload,
    };
    expectNoFailure(await send(device, [restore, ...sell(till, 'sale')]));
    expect((await device.get('/bills/sale')).status).toBe(200);
  });

  test('no address or query fails a route', async () => {
    const names =
      'since wait from to status tableId waiterId text amountCents before limit'.split(
        ' ',
      );
    const values = [
      '%00',
      '%ED%A0%80',
      '%',
      '-1',
      '1e99',
      '9'.repeat(30),
      '2027-02-31',
      'a,b,%00',
    ];
    for (const {url} of listRoutes(server).filter(
      ({method, schema}) => method === 'GET' && schema,
    )) {
      for (const value of values) {
        expectNoFailure(await device.get(url.replace(':id', value)));
        for (const name of names) {
          expectNoFailure(await device.get(`${url}?${name}=${value}`));
        }
      }
    }
  });

  test('a body that is not JSON is told so', async () => {
    const post = (data, type) =>
      device.post('/sync', Buffer.from(data), {
        headers: {'Content-Type': type},
      });
    const refusal = {code: 'invalid', message: expect.stringContaining('JSON')};
    expect(await post('{"changes": [', 'application/json')).toMatchObject({
      status: 400,
      data: refusal,
    });
    expect(await post('changes=1', 'text/plain')).toMatchObject({
      status: 415,
      data: refusal,
    });
  });

  test('text with a NUL and half a character is kept as sent, and can be found', async () => {
    dataOf(
      await send(
        device,
        sell(till, 'sale', {tender: {reference: AWKWARD_TEXT}}),
      ),
    );
    dataOf(
      await send(
        device,
        sell(till, 'other', {tender: {reference: 'a\u0000b'}}),
      ),
    );
    const [sale] = dataOf(await device.get('/bills/sale')).records;
    expect(sale.data.payments[0].reference).toBe(AWKWARD_TEXT);
    expect(dataOf(await device.get('/bills?text=a%00b')).records).toMatchObject(
      [{id: 'other'}],
    );
  });
});
