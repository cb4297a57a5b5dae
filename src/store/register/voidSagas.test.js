import {tillWithSent} from '../../../test/ordering.js';
import {BILL, pay} from '../../../test/bills.js';
import {openDevice, openOutlet} from '../../../test/device.js';
import {selectRecord} from 'store/records/selectors';
import {selectSheet} from './selectors';
import {startVoid, voidBill} from './voidSagas';

const WHY = {reason: 'Mistake'};

const counted = returns => ({
  settings: {'stock.track': true, 'stock.returnOnVoid': returns},
  records: {stock: [{id: 'soup', count: 2}]},
});

describe.each([
  ['line.void', {lineId: 'soup'}],
  ['bill.void', {}],
])('%s', (type, payload) => {
  test.each([
    [false, undefined, 0],
    [false, true, 2],
    [true, undefined, 2],
    [true, false, 0],
  ])(
    'with the setting %s and restock %s leaves %i',
    (returns, restock, left) => {
      const till = tillWithSent({soup: 2}, counted(returns));
      const server = till.copy('S');
      till.make(type, {...BILL, ...WHY, ...payload, restock});
      server.receive(till.changes.at(-1));
      expect(
        [till, server].map(each => each.get('stock', 'soup').count),
      ).toEqual([left, left]);
    },
  );
});

test.each([
  [false, true],
  [true, false],
])(
  'a void that loses to a payment leaves the dish counted once: setting %s, restock %s',
  (returns, restock) => {
    const till = tillWithSent({soup: 1, tea: 1}, counted(returns));
    const other = till.copy('B');
    till.make('line.void', {...BILL, ...WHY, lineId: 'soup', restock});
    pay(other, 'bill');
    till.receive(other.changes[0]);
    expect(till.get('stock', 'soup').count).toBe(1);
  },
);

async function withSent(productId) {
  const till = await openDevice(await openOutlet(counted(false)));
  await till.make('order.open', {...BILL, tableId: 't1'});
  await till.make('line.add', {...BILL, productId});
  const {lines} = await till.make('kitchen.send', BILL);
  return {till, line: lines[0]};
}

test('a single counted dish opens the void sheet', async () => {
  const {till, line} = await withSent('soup');
  await till.run(startVoid, line);
  expect(till.select(selectSheet)).toEqual({name: 'void', lineId: line.id});
});

test('voiding a bill asks about its counted dishes, preset by the setting', async () => {
  const {till} = await withSent('soup');
  const voiding = till.run(voidBill, 'bill');
  expect(await till.answer(true)).toMatchObject({
    label: 'Put back in stock',
    hint: '1× Soup',
    value: false,
  });
  await till.answer('Mistake');
  await voiding;
  expect(till.select(selectRecord, 'stock', 'soup').count).toBe(2);
});

test('a bill with nothing counted asks only why', async () => {
  const {till} = await withSent('tea');
  const voiding = till.run(voidBill, 'bill');
  expect(await till.answer('Mistake')).toMatchObject({kind: 'text'});
  expect((await voiding).ok).toBe(true);
});
