import {createTill} from '../../../test/till.js';

test('a bill voided offline puts back the units that were never sent, of a line that was sent elsewhere', () => {
  const server = createTill({
    settings: {'stock.track': true},
    records: {stock: [{id: 'soup', count: 10}]},
  });
  const soup = {orderId: 'bill', productId: 'soup'};
  server.make('order.open', {orderId: 'bill', tableId: 't1'});
  server.make('line.add', {...soup, qty: 2});
  const offline = server.copy('B');
  server.make('kitchen.send', {orderId: 'bill'});
  offline.make('line.add', soup);
  offline.make('bill.void', {orderId: 'bill', reason: 'Left', restock: false});
  offline.changes.forEach(change => server.receive(change));

  expect(server.order('bill')).toMatchObject({
    status: 'voided',
    lines: [
      {qty: 2, sentToKitchen: true},
      {qty: 1, sentToKitchen: false},
    ],
  });
  expect(server.get('stock', 'soup').count).toBe(8);
});
