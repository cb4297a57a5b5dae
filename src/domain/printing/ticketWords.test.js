import {pay, tillWith} from '../../../test/bills.js';
import {printContextOf, rowsMatching} from '../../../test/documents.js';
import {add, change, send} from '../../../test/ordering.js';
import {receiptOf} from './receipts.js';
import {ticketsFor} from './tickets.js';

const half = (id, name, toppings) => ({
  id,
  name,
  min: 0,
  max: 3,
  options: toppings.map(topping => ({
    id: `${id}${topping}`,
    name: topping,
    priceDeltaCents: 0,
  })),
});

const records = {
  category: [
    {id: 'maki', name: 'Maki'},
    {id: 'temaki', name: 'Temaki'},
  ],
  modifierGroup: [
    half('left', 'Left half', ['Ham', 'Olives']),
    half('right', 'Right half', ['Ham', 'Mushroom']),
  ],
  product: [
    {id: 'roll', name: 'Salmon', priceCents: 600, categoryId: 'maki'},
    {id: 'cone', name: 'Salmon', priceCents: 600, categoryId: 'temaki'},
    {
      id: 'pizza',
      name: 'Pizza',
      priceCents: 900,
      modifierGroupIds: ['left', 'right', 'extras'],
    },
  ],
};

function onLastTicket(till, pattern) {
  const event = till.events.findLast(({type}) => type.startsWith('kitchen.'));
  const [{documents}] = ticketsFor(event, printContextOf(till));
  return rowsMatching(documents[0], pattern);
}

const onReceipt = (till, pattern) =>
  rowsMatching(receiptOf(pay(till, 'bill'), printContextOf(till)), pattern);

test('one name in two categories is told apart, and never joined', () => {
  const till = tillWith({roll: 1, cone: 1, soup: 1}, {records});
  send(till);
  expect(onLastTicket(till, /×/)).toEqual([
    '1× Salmon (Maki)',
    '1× Salmon (Temaki)',
    '1× Soup',
  ]);
  expect(onReceipt(till, /×/)).toEqual([
    '1× Salmon (Maki) 6.00',
    '1× Salmon (Temaki) 6.00',
    '1× Soup 5.00',
  ]);
});

test('a dish ordered while it had a namesake keeps its category, and so does one more of it', () => {
  const till = tillWith({}, {records});
  add(till, 'cone', {lineId: 'cone', hasNamesake: true});
  send(till);
  change(till, 'line.add', {moreOf: 'cone'});
  expect(onReceipt(till, /×/)).toEqual(['2× Salmon (Temaki) 12.00']);
});

test('groups that offer the same option are named, and a repeated option is counted', () => {
  const till = tillWith({}, {records});
  add(till, 'pizza', {lineId: 'pizza'});
  change(till, 'line.edit', {
    lineId: 'pizza',
    optionIds: ['leftOlives', 'rightHam', 'cheese', 'cheese'],
  });
  send(till);
  const options = /Olives|Ham|Cheese/;
  expect(onLastTicket(till, options)).toEqual([
    'Left half: Olives',
    'Right half: Ham',
    '2× Cheese',
  ]);
  expect(onReceipt(till, options)).toEqual([
    'Left half: Olives',
    'Right half: Ham',
    '2× Cheese +2.00',
  ]);
});

test('a topping moved to the other half while the dish was sent elsewhere is reported', () => {
  const till = tillWith({}, {records});
  add(till, 'pizza', {lineId: 'pizza', optionIds: ['leftHam']});
  const other = till.copy('B');
  send(other);
  change(till, 'line.edit', {lineId: 'pizza', optionIds: ['rightHam']});
  till.receive(other.changes[0]);
  expect(till.list('attention')).toMatchObject([
    {type: 'dishChanged', items: [{instructions: 'Right half: Ham'}]},
  ]);
});

test('a waiting send that lists its options plainly still matches its dish', () => {
  const till = tillWith({}, {records});
  add(till, 'pizza', {optionIds: ['leftHam', 'cheese', 'cheese']});
  const other = till.copy('B');
  send(other);
  other.changes[0].payload.ticket[0].instructions = 'Ham, Cheese, Cheese';
  till.receive(other.changes[0]);
  expect(till.list('attention')).toEqual([]);
});

test('a ticket names who took the order, whoever has the table or sends it', () => {
  const till = tillWith({});
  change(till, 'line.add', {productId: 'soup'}, {staffId: 'carl'});
  send(till);
  expect(onLastTicket(till, /guests/)).toEqual(['Kitchen · 2 guests · Carl']);
});
