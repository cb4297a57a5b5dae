import {BILL, pay, tillWith} from '../../../../test/bills.js';
import {one, refund} from '../../../../test/refunding.js';
import {shownOn} from '../../../../test/reports/reading.js';

const VOID = {...BILL, reason: 'Wrong table'};

const voidBill = till =>
  till.make('bill.void', VOID, {confirmed: ['handBack']});
const question = till => till.attempt('bill.void', VOID).refusal.message;
const listed = till => till.list('attention').filter(each => !each.resolvedAt);
const netOf = till => shownOn(till).drawer.filter(row => /, net/.test(row));

/** A till voids a bill with 4.00 in cash on it, while another takes 3.00 more. */
function afterRefusedVoid(methodId) {
  const server = tillWith({soup: 2}, {letter: 'S'});
  pay(server, BILL.orderId, 'cash', 400);
  const late = server.copy('L');
  pay(server, BILL.orderId, methodId, 300);
  voidBill(late);
  late.changes[0].paymentIds = undefined;
  expect(server.receive(late.changes[0]).refusal.code).toBe('paymentsChanged');
  return server;
}

test.each([
  ['card', 'Hand back Card 3.00. The guest already got Cash 4.00.'],
  ['cash', 'Hand back Cash 3.00. The guest already got Cash 4.00.'],
])('a second void asks only for the %s that the first missed', (id, asked) => {
  const server = afterRefusedVoid(id);
  const till = server.copy('A');
  expect(question(till)).toBe(asked);
  voidBill(till);
  expect(till.changes[0].moved).toMatchObject([{amountCents: -300}]);
  server.receive(till.changes[0]);
  expect(listed(server)).toEqual([]);
  netOf(server).forEach(row => expect(row).toMatch(/ 0\.00$/));
});

test('a void leaves the guest short, and says so, if the first hand-back came back meanwhile', () => {
  const server = afterRefusedVoid('card');
  const till = server.copy('A');
  server.make('attention.resolve', {
    ...BILL,
    attentionId: listed(server)[0].id,
    resolution: 'recovered',
  });
  voidBill(till);
  server.receive(till.changes[0]);
  expect(listed(server)).toMatchObject([{amounts: [{amountCents: 400}]}]);
});

test('a refund that was given twice counts towards a void', () => {
  const server = tillWith({soup: 1, salad: 1}, {letter: 'S'});
  pay(server, BILL.orderId, 'cash');
  const late = server.copy('L');
  [server, late].forEach(till => refund(till, one('soup')));
  server.receive(late.changes[0]);
  expect(question(server)).toBe(
    'Hand back Cash 2.00. The guest already got Cash 5.00.',
  );
});
