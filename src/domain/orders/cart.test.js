import {tillWith} from '../../../test/bills.js';
import {add, change, tillWithSent} from '../../../test/ordering.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {cartRows} from './cart.js';

const rowsOf = till =>
  cartRows(till.order('bill').lines, till.settings)
    .map(row => row.heading ?? row.key)
    .join(' ');

settingEffect(
  'order.lineOrder',
  [
    ['as added', 'steak tea soup'],
    ['newest first', 'soup tea steak'],
    ['by category', 'Drinks tea Food steak soup'],
    ['by seat', 'Table soup Seat 1 tea Seat 2 steak'],
    ['by course', 'No course tea Starter soup Main steak'],
  ],
  lineOrder => {
    const till = tillWith(
      {},
      {settings: {'order.seats': true, 'order.courses': true, ...lineOrder}},
    );
    add(till, 'steak', {lineId: 'steak', seat: 2, course: 2});
    add(till, 'tea', {lineId: 'tea', seat: 1});
    add(till, 'soup', {lineId: 'soup', course: 1});
    return rowsOf(till);
  },
);

settingEffect(
  'void.showLines',
  [
    [true, 'soup tea'],
    [false, 'tea'],
  ],
  settings => {
    const till = tillWithSent({soup: 1, tea: 1}, {settings});
    change(till, 'line.void', {lineId: 'soup', reason: 'Cold'});
    return rowsOf(till);
  },
);
