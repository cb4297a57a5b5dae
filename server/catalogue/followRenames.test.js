import {openDevice, openOutlet} from '../../test/device.js';

const namesOf = order => [order.tableLabel, order.waiterName];

async function seat(till, orderId, tableId) {
  await till.make('order.open', {orderId, tableId});
  await till.make('line.add', {orderId, productId: 'soup', qty: 2});
}

const splitInTwo = async (till, orderId) =>
  (await till.make('split.make', {orderId, plan: {mode: 'equal', count: 2}}))
    .childOrderIds;

const pay = (till, orderId) =>
  till.make('payment.take', {orderId, paymentId: orderId, methodId: 'card'});

async function rename(outlet) {
  await outlet.save('table', [{id: 't1', label: 'Window'}]);
  await outlet.save('staff', [{id: 'mia', name: 'Maria'}]);
}

const OLD = ['T1', 'Mia'];
const NEW = ['Window', 'Maria'];

test('open orders follow a renamed table and waiter, and paid bills do not', async () => {
  const outlet = await openOutlet();
  const till = await openDevice(outlet);
  await seat(till, 'split', 't1');
  const [paid, unpaid] = await splitInTwo(till, 'split');
  await pay(till, paid);
  await seat(till, 'further', 't1');
  await till.synced();
  await rename(outlet);
  await till.until(() => till.order('further').waiterName === 'Maria');
  expect(
    ['split', unpaid, 'further', paid].map(id => namesOf(till.order(id))),
  ).toEqual([NEW, NEW, NEW, OLD]);
});

test('what was opened offline gets the new names, unless it was paid under the old', async () => {
  const outlet = await openOutlet();
  const till = await openDevice(outlet);
  till.setOffline(true);
  await seat(till, 'paid', 't1');
  await pay(till, 'paid');
  await seat(till, 'split', 't1');
  const [part] = await splitInTwo(till, 'split');
  await seat(till, 'open', 't1');
  await rename(outlet);
  till.setOffline(false);
  await till.synced();
  expect(
    ['paid', 'split', part, 'open'].map(id => namesOf(till.order(id))),
  ).toEqual([OLD, NEW, NEW, NEW]);
});
