import {checkSequences} from './checkSequences.js';
import {playSequence} from './sequence.js';

const TYPES = [
  'discount.set',
  'split.make',
  'split.undo',
  'payment.take',
  'payment.edit',
  'bill.close',
  'bill.void',
  'refund.give',
];

test('random discounts, splits, payments, edits, voids and refunds keep every bill right', () => {
  const tally = checkSequences({from: 1, count: 1000});
  for (const type of TYPES) {
    expect(tally[type].made).toBeGreaterThan(40);
  }
});

test('the server comes to the same bills from the changes alone', () => {
  const money = till =>
    till.list('order').map(({id, status, totals, payments, refunds}) => ({
      id,
      status,
      totals,
      payments,
      refunds,
    }));
  for (let seed = 1; seed <= 200; seed += 1) {
    const till = playSequence(seed);
    const server = till.copy('S');
    server.records.order = {};
    till.changes.forEach(change => server.receive(change));
    expect(money(server)).toEqual(money(till));
  }
});
