import range from 'lodash/range';
import {eventually} from '../../../server/testing/eventually.js';
import {openDevice, openOutlet} from '../../../test/device.js';
import {ordersOnServer} from '../../../test/outletOnServer.js';
import {
  cardPayment,
  orderSoup,
  payTwice,
  sellSoup,
} from '../../../test/sales.js';
import {perform} from 'store/changes/sagas';
import {outletStore} from 'store/local/sagas';
import {printReceipt} from 'store/printing/sagas';
import {selectOpenAttention} from 'store/sync/selectors';
import {selectOrder} from './selectors';

const reason = 'Guest came back';

async function sellMany(device) {
  for (const index of range(45)) {
    await sellSoup(device, `later${index}`);
  }
  await device.synced();
  await sellSoup(device, 'last');
  await device.synced();
}

async function splitAndPay(device, orderId) {
  await orderSoup(device, orderId);
  const {childOrderIds} = await device.make('split.make', {
    orderId,
    plan: {mode: 'equal', count: 2},
  });
  for (const id of childOrderIds) {
    await device.make('payment.take', cardPayment(id));
  }
  return childOrderIds;
}

/** Bills of every kind that have left memory, and two payments that were taken twice. */
async function pastDay() {
  const outlet = await openOutlet({settings: {'printer.receipt': 'front'}});
  const [device, other] = [await openDevice(outlet), await openDevice(outlet)];
  for (const [id, paymentId] of [
    ['listed', 'again'],
    ['kept', 'once-more'],
  ]) {
    await orderSoup(device, id);
    await payTwice(device, other, id, paymentId);
    await device.synced();
  }
  await device.make('attention.resolve', {
    attentionId: 'payment:once-more',
    resolution: 'seen',
  });
  for (const id of ['refunded', 'voided', 'edited', 'printed']) {
    await sellSoup(device, id);
  }
  const parts = await splitAndPay(device, 'split');
  await splitAndPay(device, 'undone');
  await sellMany(device);
  await orderSoup(device, 'open');
  await device.synced();
  return {outlet, device, parts};
}

async function restarted({device}) {
  await device.restart();
  device.enter('mia');
  return device;
}

const offline = device => {
  device.setOffline(true);
  return device;
};

describe.each([
  ['later in the day', ({device}) => device],
  ['offline after a restart', day => restarted(day).then(offline)],
  ['on a new device', ({outlet}) => openDevice(outlet)],
])('%s', (_, deviceOf) => {
  test('every change reaches a bill that has left memory', async () => {
    const day = await pastDay();
    const device = await deviceOf(day);
    const [part] = day.parts;
    const lower = orderId => ({
      orderId,
      reason,
      edits: [{paymentId: `${orderId}-card`, amountCents: 100}],
    });
    expect(device.order('refunded')).toBeUndefined();

    await device.make('attention.resolve', {
      attentionId: 'payment:again',
      resolution: 'applied',
      billId: 'open',
    });
    await device.make('attention.resolve', {
      attentionId: 'payment:once-more',
      orderId: 'kept',
      resolution: 'handed back',
    });
    await device.make('refund.give', {
      orderId: 'refunded',
      refundId: 'r',
      amountCents: 200,
      reason,
    });
    const voiding = device.make('bill.void', {orderId: 'voided', reason});
    await device.answer(true);
    await voiding;
    await device.make('payment.edit', lower('edited'));
    await device.make('payment.edit', lower(part));
    expect(device.order('split').status).toBe('split');
    await device.make('payment.take', {...cardPayment(part), paymentId: 'p'});
    expect(device.order('split').status).toBe('paid');
    await device.run(printReceipt, 'printed');
    const {refusal} = await device.run(perform, 'split.undo', {
      orderId: 'undone',
    });
    expect(refusal.message).toMatch(/payment/);

    device.setOffline(false);
    await device.synced();
    const orders = await ordersOnServer(day.outlet);
    const order = id => orders.find(each => each.id === id);
    expect(order('open').status).toBe('paid');
    expect(order('kept').overpayments[0].returned).not.toBeNull();
    expect(order('refunded').refunds).toHaveLength(1);
    expect(order('voided').status).toBe('voided');
    expect(order('edited').status).toBe('billing');
    expect(order('split').status).toBe('paid');
    expect(order('printed').printedCount).toBe(1);
    expect(device.select(selectOpenAttention)).toEqual([]);
    expect(device.seen.faults).toEqual([]);
  }, 30_000);
});

test('a new device that goes offline holds what the list needs, and says what it lacks', async () => {
  const device = offline(await openDevice((await pastDay()).outlet));
  await device.make('attention.resolve', {
    attentionId: 'payment:again',
    resolution: 'handed back',
  });
  expect(device.order('listed').overpayments[0].returned).not.toBeNull();
  const {refusal} = await device.run(perform, 'bill.void', {orderId: 'voided'});
  expect(refusal.message).toMatch(/isn't on this device/);
}, 30_000);

test('a part that is reopened elsewhere comes back with its whole split', async () => {
  const {outlet, device, parts} = await pastDay();
  const other = await openDevice(outlet);
  await other.make('payment.edit', {
    orderId: parts[0],
    reason,
    edits: [{paymentId: `${parts[0]}-card`, amountCents: 100}],
  });
  const sibling = await device.until(state => selectOrder(state, parts[1]));
  expect(sibling.status).toBe('paid');
}, 30_000);

test('a new device corrects a bill of a recent split offline', async () => {
  const outlet = await openOutlet();
  const first = await openDevice(outlet);
  const [orderId] = await splitAndPay(first, 'split');
  await first.synced();
  const device = await openDevice(outlet);
  const store = await device.run(outletStore);
  await eventually(() => !store.synced.needsRecentBills);
  const edits = [{paymentId: `${orderId}-card`, amountCents: 100}];
  await offline(device).make('payment.edit', {orderId, edits, reason});
  expect(device.order('split')).toMatchObject({status: 'split'});
});
