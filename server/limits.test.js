import times from 'lodash/times.js';
import {LIMITS} from '../src/domain/limits.js';
import {createTill} from '../test/till.js';
import {cleanedUpAfterEach} from './testing/cleanUp.js';
import {OWNER, openOutlet, send} from './testing/outlet.js';
import {sell, takeOrder} from './testing/sales.js';

const {newPlace, newServer} = cleanedUpAfterEach();

const ROOM = LIMITS.bodyBytes - 10_000;
const LONG_TEXT = 'x'.repeat(ROOM);
const STUB = {id: 'x', name: 'x'};
const asManyAsFit = item =>
  times(ROOM / (JSON.stringify(item).length + 1), () => item);

/** Each is `[request line, body, the status that refuses it]`. */
function oversizedRequests(till, [, add]) {
  const one = (id, fields) => ({changes: [{...add, id, ...fields}]});
  const adding = (id, fields) =>
    one(id, {payload: {...add.payload, ...fields}});
  const product = fields => ({records: [{id: 'soup', ...fields}]});
  const closing = sell(till, 'unsent').at(-1);
  return [
    ['POST /sync', {changes: asManyAsFit({})}, 413],
    ['POST /sync', {changes: asManyAsFit(0)}, 400],
    [
      'POST /sync',
      Buffer.from('['.repeat(ROOM / 2) + ']'.repeat(ROOM / 2)),
      413,
    ],
    ['POST /sync', one(LONG_TEXT), 409],
    ['POST /sync', adding('note', {note: LONG_TEXT}), 409],
    ['POST /sync', adding('qty', {qty: 1e15}), 409],
    ['POST /sync', adding('options', {optionIds: asManyAsFit(0)}), 409],
    [
      'POST /sync',
      one('held', {type: 'none', held: {setting: LONG_TEXT}}),
      409,
    ],
    [
      'POST /sync',
      {
        changes: [
          {...closing, bill: {...closing.bill, lines: asManyAsFit(STUB)}},
        ],
      },
      409,
    ],
    ['PUT /menu/products', {records: asManyAsFit(STUB)}, 400],
    ['PUT /menu/products', product({name: LONG_TEXT}), 400],
    ['PUT /menu/products', product({taxIds: asManyAsFit(0)}), 400],
    [
      'PUT /menu/modifier-groups',
      {records: [{id: 'milk', options: asManyAsFit(STUB)}]},
      400,
    ],
    [
      'PUT /settings',
      {records: [{id: 'void.reasons', value: asManyAsFit(0)}]},
      400,
    ],
    [
      'PUT /staff',
      {
        records: times(400, n => ({
          id: `s${n}`,
          name: `S${n}`,
          role: 'cashier',
          pin: `${2000 + n}`,
        })),
      },
      400,
    ],
    ['POST /auth/sign-in', {...OWNER, password: 'x'.repeat(10_000)}, 400],
    ['POST /auth/sign-in', {...OWNER, password: 'x'.repeat(20_000)}, 413],
  ];
}

test('with a heap of 256 MB, input far past each limit is refused and selling goes on', async () => {
  const server = await newServer(await newPlace(), {
    NODE_OPTIONS: '--max-old-space-size=256',
  });
  const owner = await openOutlet(server.client);
  const headers = {'Content-Type': 'application/json'};
  const till = createTill();
  const order = takeOrder(till, 'order');
  await send(owner, order);

  for (const [n, [line, data, status]] of oversizedRequests(
    till,
    order,
  ).entries()) {
    const [method, url] = line.split(' ');

    const answer = await owner({method, url, data, headers});
    expect([n, line, answer.status]).toEqual([n, line, status]);
    expect(JSON.stringify(answer.data).length).toBeLessThan(20_000);
  }

  const announced = await owner.post('/sync', '{}', {
    headers: {...headers, 'Content-Length': 1e9},
  });
  expect([announced.status, announced.data.code]).toEqual([413, 'tooLarge']);
  expect((await send(owner, sell(till, 'sale'))).status).toBe(200);
});
