import {openDevice, openOutlet} from '../../../test/device.js';
import {cartOf} from '../../../test/ordering.js';
import {selectOpenOrders, selectRecord} from 'store/records/selectors';
import {addItem, editLine, repeatRound} from './lineSagas';
import {openTable, sendOrder} from './sagas';
import {selectCurrentOrder} from './selectors';

const current = till => till.select(selectCurrentOrder);

const tillWithBurgers = async (count, settings) =>
  openDevice(
    await openOutlet({
      settings: {'stock.track': true, ...settings},
      records: {stock: [{id: 'burger', count}]},
    }),
  );

async function burgerLine(count, settings) {
  const till = await tillWithBurgers(count, settings);
  await till.run(openTable, 't1', 2);
  const {order} = await till.run(addItem, {productId: 'burger'});
  await till.synced();
  return {till, line: order.lines[0]};
}

describe('an option and a quantity saved together', () => {
  const edits = {optionIds: ['cheese'], qty: 3};

  test('both hold', async () => {
    const {till, line} = await burgerLine(3);
    await till.run(editLine, line.id, edits);
    await till.synced();
    expect(current(till).lines).toMatchObject([
      {qty: 3, modifiers: [{name: 'Cheese'}]},
    ]);
    expect(till.select(selectRecord, 'stock', 'burger').count).toBe(0);
  });

  test('neither holds when the dish is sold out', async () => {
    const {till, line} = await burgerLine(1);
    expect((await till.run(editLine, line.id, edits)).ok).toBe(false);
    expect(till.seen.toasts.at(-1).message).toBe('Burger is sold out.');
    expect(current(till).lines).toEqual([line]);
  });

  test('neither holds when the waiter backs out of a question', async () => {
    const {till, line} = await burgerLine(9, {'order.confirmQtyAbove': 2});
    await Promise.all([till.run(editLine, line.id, edits), till.answer()]);
    expect(current(till).lines).toEqual([line]);
  });

  test('they reach the disk in one write', async () => {
    const {till, line} = await burgerLine(3);
    till.setOffline(true);
    const write = jest.spyOn(till.services.storage, 'setMany');
    await till.run(editLine, line.id, edits);
    expect(write).toHaveBeenCalledTimes(1);
    const {id} = current(till);
    await till.restart();
    expect(cartOf(till.order(id))).toEqual(['3 Burger new']);
  });
});

test('a first item that is refused opens no takeaway and spends no call number', async () => {
  const till = await tillWithBurgers(1, {'order.callNumbers': true});
  await till.run(addItem, {productId: 'burger', qty: 2});
  expect(till.select(selectOpenOrders)).toEqual([]);
  await till.run(addItem, {productId: 'burger'});
  expect(current(till).callNumber).toBe('A1');
});

test.each([
  [true, ['1 Tea new']],
  [undefined, []],
])('Same again asks before it leaves a dish out: %s', async (answer, added) => {
  const {till} = await burgerLine(1, {'order.repeatRound': true});
  await till.run(addItem, {productId: 'tea'});
  await till.run(sendOrder, current(till).id);
  const [, asked] = await Promise.all([
    till.run(repeatRound),
    till.answer(answer),
  ]);
  expect(asked.title).toBe('Burger is sold out.');
  expect(cartOf(current(till)).slice(2)).toEqual(added);
});
