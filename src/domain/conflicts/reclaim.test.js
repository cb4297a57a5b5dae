import {BILL, pay, tillWith} from '../../../test/bills.js';

test('a dish that was moved and voided is billed once, though two devices each settle it', () => {
  const server = tillWith({soup: 1, tea: 1});
  server.make('kitchen.send', BILL);
  const beforeMove = server.copy('B');
  const lines = [{lineId: 'soup', qty: 1}];
  const moved = server.attempt('order.moveLines', {
    ...BILL,
    tableId: 't2',
    lines,
  });
  const orderId = moved.change.payload.intoOrderId;
  const beforeVoid = server.copy('C');
  server.make('line.void', {orderId, lineId: 'soup', reason: 'Cold'});

  pay(beforeMove, BILL.orderId);
  pay(beforeVoid, orderId);
  server.receive(beforeMove.changes[0]);
  server.receive(beforeVoid.changes[0]);

  const second = server.order(orderId);
  expect(server.order(BILL.orderId).totals.totalCents).toBe(750);
  expect(second.totals.totalCents).toBe(0);
  expect(second.overpayments).toMatchObject([{amountCents: 500}]);
});
