import {createTill} from '../test/till.js';
import {createFakeServer} from './fake.js';
import {
  createClient,
  cursorOf,
  downloadKind,
  openOutlet,
  send,
} from './testing/outlet.js';
import {changesOf, pay, sell, takeOrder} from './testing/sales.js';

let fake;
let device;
let till;

const orderIds = async () =>
  (await downloadKind(device, 'order')).map(({id}) => id);

beforeEach(async () => {
  fake = await createFakeServer();
  device = await openOutlet(createClient({adapter: fake.httpAdapter}));
  till = createTill();
});
afterEach(() => fake.close());

test('the offline switch fails requests, a waiting one too', async () => {
  const waiting = device.get('/sync', {
    params: {since: await cursorOf(device)},
  });
  await device.get('/health');
  fake.setOffline(true);
  await expect(waiting).rejects.toMatchObject({code: 'ERR_NETWORK'});
  await expect(send(device, sell(till, 'sale'))).rejects.toMatchObject({
    code: 'ERR_NETWORK',
  });
  fake.setOffline(false);
  expect(await orderIds()).toEqual([]);
});

test('a line for a bill that is already paid gets 409', async () => {
  await send(device, takeOrder(till, 'order'));
  const other = till.copy('B');
  await send(device, pay(till, 'order'));
  const late = changesOf(other, () =>
    other.make('line.add', {orderId: 'order', productId: 'tea', qty: 1}),
  );
  expect((await send(device, late)).status).toBe(409);
});

test('a restart keeps the data, a restore winds it back and a reset empties it', async () => {
  await send(device, sell(till, 'first'));
  const backup = await fake.backup();
  await send(device, sell(till, 'second'));
  await fake.restart();
  expect(await orderIds()).toEqual(['first', 'second']);
  await fake.restore(backup);
  expect(await orderIds()).toEqual(['first']);
  await fake.reset();
  expect((await device.get('/snapshot')).status).toBe(401);
});
