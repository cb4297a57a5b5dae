import {BILL, byItem, pay, split} from '../../../test/bills.js';
import {cartOf, tillWithSent, totalOf} from '../../../test/ordering.js';

function twoDevices(plan = byItem({soup: [1, 1], salad: [0, 1]})) {
  const server = tillWithSent(
    {soup: 1, salad: 1},
    {
      settings: {'stock.track': true, 'stock.returnOnVoid': true},
      records: {stock: [{id: 'soup', count: 10}]},
    },
  );
  const [first, second] = split(server, plan).map(({id}) => ({orderId: id}));
  const [a, b] = [server.copy('B'), server.copy('C')];
  const meet = () =>
    [...a.changes, ...b.changes].forEach(change => server.receive(change));
  const listed = () => server.list('attention').map(({type}) => type);
  return {server, a, b, first, second, meet, listed};
}

const VOID = {lineId: 'soup', reason: 'Never came'};
const HALF_OFF = {discount: {type: 'pct', value: 50}};

test('changes to different parts both stand, and the parent has both', () => {
  const {server, a, b, first, second, meet, listed} = twoDevices();
  a.make('line.add', {...first, productId: 'tea'});
  pay(a, first.orderId);
  b.make('discount.set', {...second, ...HALF_OFF});
  pay(b, second.orderId);
  meet();
  expect(server.order('bill')).toMatchObject({
    status: 'paid',
    totals: {totalCents: 500 + 475},
  });
  expect(listed()).toEqual([]);
});

test('a part closes as its guest saw it, and an unseen item goes on a follow-on bill', () => {
  const {server, a, b, second, meet, listed} = twoDevices();
  a.make('line.add', {...second, productId: 'tea'});
  a.make('line.void', {...second, ...VOID});
  a.make('discount.set', {...second, ...HALF_OFF});
  const seen = pay(b, second.orderId);
  meet();
  expect(server.order(seen.id)).toMatchObject({
    status: 'paid',
    totals: seen.totals,
  });
  expect(totalOf(server.order('bill'))).toBe(1200);
  expect(cartOf(server.order(`${seen.id}~2`))).toEqual(['1 Tea new']);
  expect(listed().sort()).toEqual(['followOn', 'unseen']);
  expect(server.get('stock', 'soup').count).toBe(9);
});

test('changes that arrive for a paid part leave it alone', () => {
  const {server, a, b, second, meet, listed} = twoDevices();
  const {id, totals} = pay(a, second.orderId);
  b.make('line.add', {...second, productId: 'tea'});
  b.make('kitchen.send', second);
  b.make('line.void', {...second, ...VOID});
  meet();
  expect(server.order(id).totals).toEqual(totals);
  expect(cartOf(server.order(`${id}~2`))).toEqual(['1 Tea sent']);
  expect(listed().sort()).toEqual(['followOn', 'refused']);
});

test('after an unseen Undo, a part’s item is kept and its discount is listed', () => {
  const {server, a, b, second, meet, listed} = twoDevices();
  a.make('split.undo', BILL);
  b.make('line.add', {...second, productId: 'tea'});
  b.make('discount.set', {...second, ...HALF_OFF});
  b.make('discount.set', {...second, lineId: 'soup', ...HALF_OFF});
  b.make('line.void', {...second, ...VOID});
  meet();
  expect(totalOf(server.order('bill'))).toBe(1450);
  expect(listed()).toEqual(['refused', 'refused', 'refused']);
});

test('two devices that each void a share tell staff of the dish', () => {
  const {server, a, b, first, second, meet} = twoDevices();
  a.make('line.void', {...first, ...VOID});
  b.make('line.void', {...second, ...VOID});
  meet();
  expect(server.list('attention')).toMatchObject([
    {type: 'surplus', items: [{name: 'Soup', qty: 1}]},
  ]);
  expect(server.get('stock', 'soup').count).toBe(10);
});

test('a part of a split that lost a race bills no food twice', () => {
  const server = tillWithSent({soup: 2});
  const late = server.copy('B');
  split(server, {mode: 'equal', count: 2});
  const [part] = split(late, {mode: 'by amount', amounts: [300]});
  pay(late, part.id);
  late.changes.forEach(change => server.receive(change));
  expect(server.order(part.id)).toBeUndefined();
  expect(server.order('bill').overpayments).toMatchObject([{amountCents: 300}]);
});
