import {selectStage} from 'store/session/selectors';
import {selectNextPartId} from 'store/split/selectors';
import {openDevice, openOutlet} from '../../../test/device.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {afterReceipt, startPayment, takePayment} from './sagas';
import {selectAreTendersHeld, selectChangeDue} from './selectors';

async function deviceWithBill(settings) {
  const device = await openDevice(await openOutlet({settings}));
  await device.make('order.open', {orderId: 'bill', tableId: 't1'});
  await device.make('line.add', {orderId: 'bill', productId: 'soup', qty: 2});
  return device;
}

async function pay(device, orderId, methodId, tenderedCents) {
  await device.until(state => !selectAreTendersHeld(state));
  return device.run(takePayment, {orderId, methodId, tenderedCents});
}

const screenOf = device => device.seen.screens.at(-1);

settingEffect(
  'pay.afterClose',
  [
    ['receipt', {shown: 'Receipt', change: undefined}],
    ['floor', {shown: 'Floor', change: 1000}],
    ['new takeaway', {shown: 'Register', change: 1000}],
    ['lock', {shown: 'staffPin', change: 1000}],
  ],
  async settings => {
    const device = await deviceWithBill(settings);
    await pay(device, 'bill', 'cash', 2000);
    const stage = device.select(selectStage);
    return {
      shown: stage === 'selling' ? screenOf(device).name : stage,
      change: device.select(selectChangeDue)?.changeCents,
    };
  },
);

test('a second tender is ignored while the first is being stored', async () => {
  const device = await deviceWithBill();
  const tap = () =>
    device.run(takePayment, {
      orderId: 'bill',
      methodId: 'card',
      tenderedCents: 300,
    });
  await Promise.all([tap(), tap()]);
  expect(device.order('bill').payments).toHaveLength(1);
});

test('a part of a split leads to its receipt while others are to pay, whatever the setting', async () => {
  const device = await deviceWithBill({'pay.afterClose': 'floor'});
  const plan = {mode: 'equal', count: 3};
  const parent = await device.make('split.make', {orderId: 'bill', plan});
  const [first, second, third] = parent.childOrderIds;

  await pay(device, second, 'cash', 500);
  expect(screenOf(device)).toMatchObject({
    name: 'Receipt',
    params: {orderId: second, changeCents: 167},
  });
  expect(device.select(selectNextPartId, second)).toBe(third);
  await pay(device, third, 'card');
  expect(device.select(selectNextPartId, third)).toBe(first);
  await device.run(afterReceipt, third);
  expect(screenOf(device).name).toBe('Floor');
  await device.run(startPayment, first);
  await pay(device, first, 'card');
  expect(screenOf(device).name).toBe('Floor');
});

test("a restart ends this device's billing, but not another's", async () => {
  const device = await deviceWithBill();
  await device.run(startPayment, 'bill');
  await device.synced();
  const other = await openDevice(device.outlet);
  await other.restart();
  expect(other.order('bill').status).toBe('billing');

  await device.restart();
  await other.until(() => other.order('bill').status !== 'billing');
  expect(device.order('bill').isSettling).toBe(false);
});

test.each(['floor', 'new takeaway', 'lock'])(
  'a takeaway paid by card keeps its call number in sight on the way to %s',
  async afterClose => {
    const device = await openDevice(
      await openOutlet({settings: {'pay.afterClose': afterClose}}),
    );
    await device.make('order.open', {orderId: 'bill'});
    await device.make('line.add', {orderId: 'bill', productId: 'soup'});
    await pay(device, 'bill', 'card');
    expect(device.select(selectChangeDue)).toEqual({
      orderId: 'bill',
      changeCents: 0,
    });
  },
);
