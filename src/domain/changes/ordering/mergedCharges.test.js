import {BILL, outcomeOf, pay, tillWith} from '../../../../test/bills.js';
import {add, change, totalOf} from '../../../../test/ordering.js';

const MERGE = {intoOrderId: 'other'};
const AGREED = {confirmed: ['otherCharges']};

/** Pasta at table 1, as 'bill', and at table 2, as 'other'. */
function twoTables(settings, guestCount) {
  const till = tillWith({pasta: 1}, {settings, guestCount});
  till.make('order.open', {orderId: 'other', tableId: 't2'});
  add(till, 'pasta', {orderId: 'other'});
  return till;
}

function withExemption(orderId) {
  const till = twoTables({'tax.allowExempt': true});
  till.make('tax.exempt', {orderId, exempt: true, reference: 'EX-1'});
  return till;
}

test('a merge that would end an exemption asks first', () => {
  const till = withExemption('bill');
  expect(till.attempt('order.merge', {...BILL, ...MERGE}).refusal.message).toBe(
    'Only T1 is tax exempt.',
  );
  expect(outcomeOf(till, 'order.merge', MERGE, AGREED)).toBe('done');
});

test.each([
  ['order.merge', MERGE],
  ['order.moveLines', {tableId: 't2', lines: [{lineId: 'pasta', qty: 1}]}],
])('%s onto an exempt bill takes a manager', (type, payload) => {
  const cashier = {...AGREED, staffId: 'carl'};
  expect(outcomeOf(withExemption('other'), type, payload, cashier)).toBe(
    'needsManager',
  );
});

test('a merge that would bring back a removed service charge asks first', () => {
  const till = twoTables({'service.pct': 10});
  change(till, 'service.waive', {waived: true});
  expect(outcomeOf(till, 'order.merge', MERGE)).toBe('needsConfirmation');
});

test('a large party that has paid a part keeps its rate when it joins a small one', () => {
  const till = twoTables({'service.largePartyPct': 20}, 8);
  pay(till, 'bill', 'card', 100);
  change(till, 'order.merge', MERGE, AGREED);
  expect(totalOf(till.order('other'))).toBe(2520);
});
