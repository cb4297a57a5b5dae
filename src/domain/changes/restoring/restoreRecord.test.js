import {createTill} from '../../../../test/till.js';

test('a ticket that a device still owes comes back whole after a restore', () => {
  const till = createTill();
  till.make('order.open', {orderId: 'bill', tableId: 't1'});
  till.make('line.add', {orderId: 'bill', productId: 'soup'});
  const offline = till.copy('B');
  const server = Object.assign(till.copy('S'), {epoch: 1, seq: 1});
  till.make('order.move', {orderId: 'bill', tableId: 't2'});
  offline.make('kitchen.send', {orderId: 'bill'});
  till.receive(offline.changes[0]);
  const data = till.get('lateTickets', 'B');

  server.make('record.restore', {kind: 'lateTickets', data});

  expect(data.tickets).toHaveLength(1);
  expect(server.get('lateTickets', 'B').tickets).toEqual(data.tickets);
});
