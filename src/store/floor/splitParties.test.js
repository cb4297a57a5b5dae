import {selectPrompt} from 'store/prompts/slice';
import {perform} from 'store/changes/sagas';
import {selectRecord} from 'store/records/selectors';
import {fireCourse, sendOrder, showOrder} from 'store/register/sagas';
import {
  selectBillToPay,
  selectCourseToFire,
  selectSendCount,
} from 'store/register/selectors';
import {openDevice, openOutlet} from '../../../test/device';
import {cartOf} from '../../../test/ordering';
import {enterBill, freeTable, rearrange} from './sagas';
import {
  selectBillsWithoutTable,
  selectOrdersAt,
  selectTableSummary,
} from './selectors';

const SETTINGS = {
  'order.seats': true,
  'order.courses': true,
  'printer.kitchen': 'kitchen',
};

const openTill = async settings =>
  openDevice(await openOutlet({settings: {...SETTINGS, ...settings}}));

/** Two guests with a Soup each, on an order named for its table. */
async function order(till, orderId) {
  const tableId = orderId === 'takeaway' ? null : orderId;
  await till.make('order.open', {orderId, tableId, guestCount: tableId && 2});
  for (const seat of [1, 2]) {
    const line = {productId: 'soup', seat: tableId && seat};
    await till.make('line.add', {orderId, ...line});
  }
}

async function split(till, orderId) {
  await order(till, orderId);
  const plan = {mode: 'equal', count: 2};
  return (await till.make('split.make', {orderId, plan})).childOrderIds;
}

const take = (till, kind, orderId, tableId) =>
  till.run(
    rearrange,
    {kind, orderId},
    till.select(selectRecord, 'table', tableId),
  );

const tileOf = (till, tableId) => till.select(selectTableSummary, tableId);

describe('a table that has only split bills', () => {
  test.each([
    ['another table', order, 't2', {guestCount: 4, partCount: 2}],
    ['another split table', split, 't2', {guestCount: 4, partCount: 4}],
    ['a takeaway', order, 'takeaway', {guestCount: 2, partCount: 2}],
    ['a split takeaway', split, 'takeaway', {guestCount: 2, partCount: 4}],
  ])('is joined by %s', async (_, open, orderId, tile) => {
    const till = await openTill();
    await split(till, 't1');
    await open(till, orderId);
    expect(await take(till, 'merge', orderId, 't1')).toBe(true);
    await till.synced();
    expect(tileOf(till, 't1')).toMatchObject({dueCents: 2000, ...tile});
    expect(tileOf(till, 't2').status).toBe('free');
    expect(till.select(selectOrdersAt, 't1')).toHaveLength(2);
    expect(till.select(selectBillsWithoutTable)).toEqual([]);
  });

  test('keeps its seats apart from those of the guests who join it', async () => {
    const till = await openTill();
    await split(till, 't1');
    await order(till, 't2');
    await take(till, 'merge', 't2', 't1');
    const {lines} = till.order(till.order('t2').mergedInto);
    expect(lines.map(({seat}) => seat)).toEqual([3, 4]);
  });

  test('gets no further bill if staff back out of the merge', async () => {
    const till = await openTill({'service.pct': 10});
    await split(till, 't1');
    await order(till, 'takeaway');
    const merging = take(till, 'merge', 'takeaway', 't1');
    await till.answer(undefined);
    expect(await merging).toBe(false);
    expect(till.select(selectOrdersAt, 't1')).toHaveLength(1);
  });
});

test('a table is not called free while a split that joined it is unpaid', async () => {
  const till = await openTill();
  await split(till, 't1');
  await till.make('order.open', {orderId: 't2', tableId: 't2'});
  await take(till, 'merge', 't1', 't2');
  await till.run(freeTable, till.order('t2'));
  expect(till.seen.toasts.at(-1).message).toBe('T2 still has another bill');
});

test('the bill of a split takeaway that is tapped on the Floor is the one to pay', async () => {
  const till = await openTill();
  const [, second] = await split(till, 'takeaway');
  await till.run(enterBill, till.order(second));
  expect(till.select(selectBillToPay).id).toBe(second);
});

test('a split takeaway sits down at its prices, and its paid bill stays as issued', async () => {
  const till = await openTill({'service.pct': 10});
  const [paid, unpaid] = await split(till, 'takeaway');
  const payment = {orderId: paid, paymentId: 'p', methodId: 'card'};
  const issued = await till.make('payment.take', payment);
  expect(await take(till, 'move', 'takeaway', 't3')).toBe(true);
  await till.synced();
  expect(tileOf(till, 't3')).toMatchObject({dueCents: 500, partsLeft: 1});
  expect(till.order(unpaid)).toMatchObject({type: 'dineIn', callNumber: null});
  expect(till.order(paid)).toEqual(issued);
});

test('what is added to the bills of a split is flagged on the Floor, and sent and fired from the table', async () => {
  const till = await openTill();
  const parts = await split(till, 't1');
  for (const orderId of parts) {
    await till.make('line.add', {orderId, productId: 'salad', course: 1});
    await till.make('line.add', {orderId, productId: 'steak', course: 2});
  }
  expect(tileOf(till, 't1').unsentCount).toBe(4);

  await till.run(showOrder, 't1');
  expect(till.select(selectSendCount)).toBe(2);
  await till.run(sendOrder, 't1');
  expect(till.seen.toasts.at(-1).message).toBe('2 items sent to the kitchen');
  expect(tileOf(till, 't1')).toMatchObject({
    unsentCount: 0,
    heldCourse: 'Main',
  });

  expect(till.select(selectCourseToFire)).toBe('Main');
  await till.run(fireCourse, 't1');
  for (const id of parts) {
    expect(cartOf(till.order(id)).slice(-2)).toEqual([
      '1 Salad sent',
      '1 Steak sent',
    ]);
  }
});

test.each([
  ['split.make', {plan: {mode: 'equal', count: 2}}],
  ['payment.take', {paymentId: 'p', methodId: 'cash', tenderedCents: 500}],
])('%s asks before it fires a held course', async (type, payload) => {
  const till = await openTill();
  const orderId = 't1';
  await till.make('order.open', {orderId, tableId: 't1'});
  await till.make('line.add', {orderId, productId: 'soup', course: 1});
  await till.make('line.add', {orderId, productId: 'steak', course: 2});
  await till.make('kitchen.send', {orderId});
  const answering = async answer => {
    const making = till.run(perform, type, {orderId, ...payload});
    expect((await till.answer(answer)).title).toBe('Fire Main now?');
    await making;
    expect(till.select(selectPrompt)).toBeFalsy();
    return cartOf(till.order(orderId));
  };
  expect(await answering(undefined)).toEqual(['1 Soup sent', '1 Steak held']);
  expect(await answering(true)).toEqual(['1 Soup sent', '1 Steak sent']);
});
