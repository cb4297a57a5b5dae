import sum from 'lodash/sum.js';
import {playSequence} from '../../../test/ledger/sequence.js';
import {discrepancyText} from '../../localization/attention.js';
import {daysTouchedBy, figuresOfDay} from '../reports/days.js';
import {rowsOf} from '../reports/figures.js';
import {applyChange} from './apply.js';
import {HANDLERS} from './registry.js';

/** What the reports show as taken on an order, less what went back. */
const reportedCents = order =>
  sum(
    (order ? daysTouchedBy(order) : [])
      .flatMap(day => rowsOf(figuresOfDay([order], day), 'methods'))
      .flatMap(Object.entries)
      .map(([field, value]) => (field.endsWith('Cents') ? value : 0)),
  );

const movedCents = (server, {writes}) =>
  sum(
    writes
      .filter(({kind}) => kind === 'order')
      .map(
        ({id, data}) => reportedCents(data) - reportedCents(server.order(id)),
      ),
  );

function applyTooLate(server, change) {
  const handler = HANDLERS.get(change.type);
  const apply = tx => tx.refuse('billClosed', 'Too late');
  HANDLERS.set(change.type, {...handler, apply});
  const outcome = applyChange(server, change);
  HANDLERS.set(change.type, handler);
  return outcome;
}

// The ledger's services make every kind of change, so a new kind that moves money is found here.
test('a change that moves money is stored first, and keeps the money when it is refused', () => {
  const types = new Set();
  for (let seed = 1; seed <= 150; seed += 1) {
    let server;
    const till = playSequence(seed, fresh => {
      server = Object.assign(fresh.copy('S'), {epoch: 1});
    });
    for (const change of till.changes) {
      const {type} = change;
      const cents = movedCents(server, applyChange(server, change));
      if (cents && type !== 'record.restore') {
        types.add(type);
        expect({
          type,
          storeFirst: HANDLERS.get(type).storeFirst,
          cents: movedCents(server, applyTooLate(server, change)),
        }).toEqual({type, storeFirst: true, cents});
      }
      server.receive(change);
    }
  }
  expect([...types]).toEqual(
    expect.arrayContaining([
      'attention.resolve',
      'bill.void',
      'payment.edit',
      'payment.take',
      'refund.give',
    ]),
  );
}, 120_000);

test('a discrepancy can name each kind of change that may leave one', () => {
  const unnamed = [...HANDLERS].filter(
    ([type, {money}]) => money && !discrepancyText.cause(type),
  );
  expect(unnamed).toEqual([]);
});
