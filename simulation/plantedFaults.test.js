import {createFakeServer} from '../server/fake.js';
import {priceOrder} from '../src/domain/pricing.js';
import {serverProblems} from './invariants.js';
import {playSeed} from './runSeed.js';

const isUnpaidWhole = ({status, lines, parentOrderId}) =>
  ['open', 'sent'].includes(status) &&
  !parentOrderId &&
  lines.some(line => !line.voided && line.unitPriceCents > 0);

const isSplit = ({status, totals}) =>
  status === 'split' && totals.totalCents > 1;

const ordersOf = ({records}) =>
  records.filter(({kind}) => kind === 'order').map(({data}) => data);

let service;

// The first seed that ends with both an open order and an open split to spoil.
beforeAll(async () => {
  const server = await createFakeServer();
  const hasBoth = orders => orders.some(isUnpaidWhole) && orders.some(isSplit);
  for (let seed = 1; !service || !hasBoth(ordersOf(service)); seed += 1) {
    service = await playSeed(seed, {server});
  }
  await server.close();
}, 120_000);

/** What the invariants say once one of the server's records is replaced by `spoil(it)`. */
function problemsWith(target, spoil) {
  const records = service.records.map(record =>
    record.data === target ? {...record, data: spoil(target)} : record,
  );
  return serverProblems({...service, records}).join('\n');
}

test('a sound service has no problems', () => {
  expect(serverProblems(service)).toEqual([]);
});

test('doubled line prices are caught, though the bill adds up', () => {
  const problems = problemsWith(
    ordersOf(service).find(isUnpaidWhole),
    order => {
      const lines = order.lines.map(line => ({
        ...line,
        unitPriceCents: 2 * line.unitPriceCents,
      }));
      return {...order, lines, totals: priceOrder({...order, lines})};
    },
  );
  expect(problems).toMatch(/nobody asked for \d+ each/);
});

test('a split bill that totals one cent is caught, though it adds up', () => {
  const problems = problemsWith(ordersOf(service).find(isSplit), order => {
    const lines = [
      {
        id: order.lines[0].id,
        qty: 1,
        unitPriceCents: 1,
        modifiers: [],
        taxes: [],
      },
    ];
    return {...order, rounding: null, totals: priceOrder({lines})};
  });
  expect(problems).toMatch('the children differ from their parent');
});

test('a stock of -999 is caught', () => {
  const {data} = service.records.find(({kind}) => kind === 'stock');
  const problems = problemsWith(data, stock => ({...stock, count: -999}));
  expect(problems).toMatch(`The stock of ${data.id} is -999`);
});
