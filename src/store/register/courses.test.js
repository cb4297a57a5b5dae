import {openDevice, openOutlet} from '../../../test/device.js';
import {cartOf} from '../../../test/ordering.js';
import {selectTableSummary} from 'store/floor/selectors';
import {saveRecords} from 'store/records/sagas';
import {addItem} from './lineSagas';
import {sendOrder, showOrder} from './sagas';
import {selectCartLine, selectCourseToFire} from './selectors';
import {courseChosen} from './slice';

const ORDER = {orderId: 'o'};

/** Soup is sent, and Steak (Main) and Tea (Dessert) are held. */
async function dinner() {
  const outlet = await openOutlet({settings: {'order.courses': true}});
  const device = await openDevice(outlet);
  await device.make('order.open', {...ORDER, tableId: 't1'});
  await device.run(showOrder, 'o');
  await add(device, 'soup', 1);
  await add(device, 'steak', 2);
  await add(device, 'tea', 3);
  await device.make('kitchen.send', ORDER);
  await device.synced();
  return device;
}

const add = (device, productId, course) =>
  device.make('line.add', {...ORDER, lineId: productId, productId, course});

const nameCourses = (device, value) =>
  device.run(saveRecords, 'setting', [{id: 'order.courseNames', value}]);

/** Fires until nothing is held: "Main: Steak" for each tap. */
async function fireAll(device) {
  const fired = [];
  while (device.select(selectCourseToFire)) {
    const name = device.select(selectCourseToFire);
    const {lines, lastRoundId} = await device.make('kitchen.fire', ORDER);
    const round = lines.filter(line => line.roundId === lastRoundId);
    fired.push(`${name}: ${round.map(line => line.name).join(', ')}`);
  }
  return fired;
}

test.each([
  [
    'a course is put first',
    [['Snack', 'Starter', 'Main', 'Dessert']],
    {pasta: 3},
    ['Main: Steak, Pasta', 'Dessert: Tea'],
  ],
  [
    'two change places',
    [['Starter', 'Dessert', 'Main']],
    {pasta: 3},
    ['Dessert: Tea', 'Main: Steak, Pasta'],
  ],
  [
    'one is renamed, twice',
    [
      ['Starter', 'Entrée', 'Dessert'],
      ['Snack', 'Starter', 'Plat', 'Dessert'],
    ],
    {pasta: 3},
    ['Plat: Steak, Pasta', 'Dessert: Tea'],
  ],
  [
    'a new course takes the old name of another',
    [
      ['Starter', 'Fish', 'Dessert'],
      ['Starter', 'Fish', 'Main', 'Dessert'],
    ],
    {pasta: 3},
    ['Fish: Steak', 'Main: Pasta', 'Dessert: Tea'],
  ],
  [
    'two are removed',
    [['Starter', 'Dessert'], ['Dessert']],
    {salad: 1},
    ['Main: Steak', 'Dessert: Tea, Salad'],
  ],
  [
    'one is removed, and the list is reset',
    [['Starter', 'Dessert'], null],
    {pasta: 2},
    ['Main: Steak, Pasta', 'Dessert: Tea'],
  ],
])('the right food is fired after %s', async (_, lists, later, fired) => {
  const device = await dinner();
  for (const list of lists) {
    await nameCourses(device, list);
  }
  await add(device, ...Object.entries(later)[0]);
  expect(await fireAll(device)).toEqual(fired);
  await device.synced();
  expect(cartOf(device.order('o')).join()).not.toMatch(/held|new/);
});

test('a starter ordered after a course was put first goes at once', async () => {
  const device = await dinner();
  await nameCourses(device, ['Snack', 'Starter', 'Main', 'Dessert']);
  await add(device, 'salad', 2);
  const order = await device.make('kitchen.send', ORDER);
  expect(cartOf(order).slice(1)).toEqual([
    '1 Steak held',
    '1 Tea held',
    '1 Salad sent',
  ]);
});

test('a dish ordered offline under the old list joins its own course', async () => {
  const device = await dinner();
  const office = await openDevice(device.outlet);
  device.setOffline(true);
  await add(device, 'pasta', 2);
  await nameCourses(office, ['Snack', 'Starter', 'Plat', 'Dessert']);
  device.setOffline(false);
  await device.synced();
  await device.until(state => selectCourseToFire(state) === 'Plat');
  expect(device.select(selectCartLine, 'pasta').courseName).toBe('Plat');
  expect(await fireAll(device)).toEqual(['Plat: Steak, Pasta', 'Dessert: Tea']);
});

test('the chosen course stays itself when the list changes, and lapses on Send', async () => {
  const device = await dinner();
  device.store.dispatch(courseChosen('Main'));
  await nameCourses(device, ['Snack', 'Starter', 'Main', 'Dessert']);
  await device.run(addItem, {productId: 'pasta'});
  await add(device, 'salad', 2);
  await device.run(sendOrder, 'o');
  await device.run(addItem, {productId: 'wine'});
  expect(cartOf(device.order('o')).slice(3)).toEqual([
    '1 Pasta held',
    '1 Salad sent',
    '1 Wine new',
  ]);
});

test('the Floor names the course that waits to be fired', async () => {
  const device = await dinner();
  const held = () => device.select(selectTableSummary, 't1').heldCourse;
  expect(held()).toBe('Main');
  await device.make('kitchen.fire', ORDER);
  expect(held()).toBe('Dessert');
  await device.make('kitchen.fire', ORDER);
  expect(held()).toBeUndefined();
});
