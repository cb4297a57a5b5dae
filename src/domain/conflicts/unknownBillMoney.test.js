import {createTill} from '../../../test/till.js';

test('money that was refunded on a bill which the server never made is kept and listed', () => {
  const server = createTill();
  const device = server.copy('B');
  device.make('order.open', {orderId: 'o', tableId: 't1'});
  device.make('line.add', {orderId: 'o', productId: 'soup'});
  device.make('payment.take', {orderId: 'o', paymentId: 'p', methodId: 'cash'});
  const refund = {refundId: 'r', amountCents: 200, reason: 'Cold'};
  device.make('refund.give', {orderId: 'o', ...refund});

  expect(server.receive(device.changes.at(-1)).refusal).toBeDefined();
  expect(server.order('o')).toMatchObject({
    status: 'dropped',
    discrepancies: [{amounts: [{methodId: 'cash', amountCents: -200}]}],
  });
  expect(server.list('attention')).toMatchObject([{type: 'discrepancy'}]);
});
