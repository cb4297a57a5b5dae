import omit from 'lodash/omit.js';
import {HANDLERS} from '../../src/domain/engine/registry.js';
import {checkSequences} from './checkSequences.js';
import {playSequence} from './sequence.js';

const SEEDS = 400;
const OFTEN = 10;

test('every kind of change keeps to the ledger, and so does the report', () => {
  const tally = checkSequences({from: 1, count: SEEDS});
  const seldomMade = [...HANDLERS.keys()].filter(
    type => !(tally[type]?.made >= OFTEN),
  );
  expect(seldomMade).toEqual([]);
}, 180_000);

test('the server comes to the same bills and stock from the changes alone', () => {
  const books = till => [
    till.list('order').map(order => omit(order, 'restoredSeen')),
    till.list('stock'),
  ];
  for (let seed = 1; seed <= 200; seed += 1) {
    let server;
    const till = playSequence(seed, fresh => {
      server = Object.assign(fresh.copy('S'), {epoch: 1});
    });
    till.changes.forEach(change => server.receive(change));
    expect(books(server)).toEqual(books(till));
  }
}, 180_000);
