import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import {BILL, tillWith} from '../../../../test/bills.js';
import {cartOf, change, tillWithSent} from '../../../../test/ordering.js';
import {unitCount} from '../../orders/lines.js';

const SOUP = {lineId: 'soup'};
const PLUS = ['line.add', {productId: 'soup'}];
const SEND = ['kitchen.send'];
const PAY = [
  'payment.take',
  {paymentId: 'p', methodId: 'card', tenderedCents: 100},
];
const MINUS = ['line.remove', {...SOUP, qty: 1}];
const REMOVE = ['line.remove', SOUP];
const VOID = ['line.void', {...SOUP, reason: 'Cold'}];
const NOTE = ['line.edit', {...SOUP, note: 'No salt'}];
const MOVE_ONE = [
  'order.moveLines',
  {tableId: 't2', lines: [{...SOUP, qty: 1}]},
];

/** Two devices act apart on what `server` holds; the first one reconnects first. */
function reconnect(server, firstSteps, secondSteps) {
  const devices = [server.copy('B'), server.copy('C')];
  [firstSteps, secondSteps].forEach((steps, index) =>
    steps.forEach(step => change(devices[index], ...step)),
  );
  const refusals = devices
    .flatMap(device => device.changes)
    .map(each => server.receive(each).refusal?.code)
    .filter(Boolean);
  return [...server.list('order').flatMap(cartOf), ...refusals];
}

test.each([
  ['both add one', [PLUS], [PLUS], ['4 Soup new']],
  [
    'more is added to a line that was sent',
    [SEND],
    [PLUS, PLUS],
    ['2 Soup sent', '2 Soup new'],
  ],
  [
    'a line is sent that was raised',
    [PLUS],
    [SEND],
    ['2 Soup sent', '1 Soup new'],
  ],
  [
    'a payment sends a line that was raised',
    [PLUS],
    [PAY],
    ['2 Soup sent', '1 Soup new'],
  ],
  [
    'a send covers what spilled',
    [SEND],
    [PLUS, SEND],
    ['2 Soup sent', '1 Soup sent'],
  ],
  ['both send', [SEND], [SEND], ['2 Soup sent']],
  [
    'more is added to a line that was removed',
    [REMOVE],
    [PLUS],
    ['1 Soup new'],
  ],
  ['a line is removed that was raised', [PLUS], [REMOVE], ['1 Soup new']],
  ['both remove it', [REMOVE], [REMOVE], []],
  [
    'a line is removed that was sent',
    [SEND],
    [REMOVE],
    ['2 Soup sent', 'stillBilled'],
  ],
  [
    'one is added and taken back after a send',
    [SEND],
    [PLUS, MINUS],
    ['2 Soup sent'],
  ],
  [
    'more is added to a line that became another dish',
    [NOTE],
    [PLUS],
    ['2 Soup new', '1 Soup new'],
  ],
  ['an edit follows a send', [SEND], [NOTE], ['2 Soup sent']],
  [
    'a send follows its line to another table',
    [MOVE_ONE],
    [SEND],
    ['1 Soup sent', '1 Soup sent'],
  ],
])('two unsent soups: %s', (_, first, second, expected) => {
  expect(reconnect(tillWith({soup: 2}), first, second)).toEqual(expected);
});

test.each([
  ['both void them', [VOID], [VOID], ['2 Soup voided']],
  [
    'one more is ordered after a void',
    [VOID],
    [['line.add', {moreOf: 'soup'}]],
    ['2 Soup voided', '1 Soup new'],
  ],
  [
    'a void follows its line to another table',
    [MOVE_ONE],
    [VOID],
    ['1 Soup voided', '1 Soup voided'],
  ],
  ['a voided line does not move', [VOID], [MOVE_ONE], ['2 Soup voided']],
])('two sent soups: %s', (_, first, second, expected) => {
  expect(reconnect(tillWithSent({soup: 2}), first, second)).toEqual(expected);
});

test('the last soup can be sold twice offline', () => {
  const server = tillWith(
    {},
    {
      settings: {'stock.track': true},
      records: {stock: [{id: 'soup', count: 1}]},
    },
  );
  expect(reconnect(server, [PLUS], [PLUS])).toEqual([
    '1 Soup new',
    '1 Soup new',
  ]);
  expect(server.get('stock', 'soup').count).toBe(-1);
});

test('no dish is lost or doubled, or marked sent without a ticket, in any order of events', () => {
  const step = fc.tuple(fc.nat(2), fc.constantFrom(PLUS, SEND, NOTE, MOVE_ONE));
  const property = fc.property(fc.array(step, {maxLength: 14}), steps => {
    const server = tillWith({soup: 2});
    const devices = [...'BCD'].map(letter => server.copy(letter));
    for (const [index, [type, payload]] of steps) {
      const made = devices[index].attempt(type, {...BILL, ...payload});
      if (made.change) {
        server.receive(made.change);
      }
    }
    const lines = server.list('order').flatMap(order => order.lines);
    const marked = unitCount(lines.filter(line => line.sentToKitchen));
    const ticketed = devices.map(({events}) =>
      sumBy(events, event =>
        event.type === 'kitchen.sent' ? unitCount(event.lines) : 0,
      ),
    );
    expect(unitCount(lines)).toBe(
      2 + steps.filter(([, action]) => action === PLUS).length,
    );
    expect(marked).toBeGreaterThanOrEqual(Math.max(...ticketed));
    expect(marked).toBeLessThanOrEqual(sumBy(ticketed));
  });
  fc.assert(property, {numRuns: 300});
});
