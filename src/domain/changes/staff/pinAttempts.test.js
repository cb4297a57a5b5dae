import times from 'lodash/times.js';
import {createTill} from '../../../../test/till.js';
import {lockTimeLeft, UNLOCKED} from '../../staff/lockout.js';

const FIVE_MINUTES = 300000;

const openTill = () =>
  createTill({staffId: null, records: {staff: [{id: 'carl', ...UNLOCKED}]}});
const fail = (till, count) =>
  times(count, () => till.make('staff.pinFailed', {staffId: 'carl'}));
const timeLeft = till => lockTimeLeft(till.get('staff', 'carl'), till.now);
const deliver = (from, to) =>
  from.changes.forEach(change => to.receive(change));

test('the fifth wrong PIN in a row locks for five minutes', () => {
  const till = openTill();
  fail(till, 4);
  till.make('staff.pinPassed', {staffId: 'carl'});
  fail(till, 4);
  expect(timeLeft(till)).toBe(0);
  fail(till, 1);
  expect(timeLeft(till)).toBe(FIVE_MINUTES);
});

test('wrong PINs on several devices add up', () => {
  const server = openTill();
  const [bar, door] = [server.copy('B'), server.copy('C')];
  fail(bar, 3);
  fail(door, 2);
  [bar, door].forEach(till => deliver(till, server));
  expect(timeLeft(server)).toBe(FIVE_MINUTES);
});

test('a right PIN elsewhere does not lift a lock', () => {
  const server = openTill();
  fail(server, 4);
  const bar = server.copy('B');
  fail(bar, 1);
  server.make('staff.pinPassed', {staffId: 'carl'});
  deliver(bar, server);
  server.make('staff.pinPassed', {staffId: 'carl'});
  expect(timeLeft(server)).toBe(FIVE_MINUTES);
});

test('a wrong PIN entered offline undoes no edit made meanwhile', () => {
  const server = openTill();
  const bar = server.copy('B');
  fail(bar, 1);
  server.put('staff', {...server.get('staff', 'carl'), active: false});
  deliver(bar, server);
  expect(server.get('staff', 'carl')).toMatchObject({
    active: false,
    failedAttempts: 1,
  });
});

test('guesses at an old PIN do not lock the one that replaced it', () => {
  const server = openTill();
  const bar = server.copy('B');
  fail(bar, 5);
  server.put('staff', {...server.get('staff', 'carl'), pinHash: 'new'});
  deliver(bar, server);
  expect(server.get('staff', 'carl')).toMatchObject(UNLOCKED);
});
