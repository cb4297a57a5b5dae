import {DAY_MS, HOUR_MS} from '../../src/domain/calendar.js';
import {createTill} from '../../test/till.js';
import {cursorOf, dataOf, downloadKind, openOutlet} from '../testing/outlet.js';
import {changesOf, pay, sell, splitInTwo, takeOrder} from '../testing/sales.js';
import {describeServer} from '../testing/testApp.js';
import {createClockVotes} from './votes.js';

const NOON = Date.UTC(2027, 2, 10, 12);
const IN_2020 = Date.UTC(2020, 0, 1, 9);

describeServer('a date that cannot be right', server => {
  let now;
  let owner;
  let till;
  let moves;
  const post = async changes => (await owner.post('/sync', {changes})).data;
  const listed = async () =>
    (await downloadKind(owner, 'attention')).filter(each => !each.resolvedAt);
  const read = async (url, day) =>
    dataOf(await owner.get(url, {params: {from: day, to: day}}));
  const move = (entry, orderId, {shiftMs, staffId = 'mia'} = {}) => ({
    id: `move-${(moves += 1)}`,
    type: 'bill.redate',
    at: now,
    staffId,
    payload: {orderId, attentionId: entry.id, shiftMs},
  });
  const moveAll = entry =>
    post(entry.bills.map(({orderId}) => move(entry, orderId)));

  beforeEach(async () => {
    now = NOON - 5 * DAY_MS;
    server.clock.now = () => now;
    owner = await openOutlet(server.client);
    now = NOON;
    till = createTill({at: NOON});
    moves = 0;
  });

  test.each([
    ['beforeOutlet', IN_2020, '2020-01-01'],
    ['afterArrival', Date.UTC(2035, 5, 1, 9), '2035-06-01'],
  ])(
    'is taken and listed as %s, and reports and Bills follow its move',
    async (why, at, wrongDay) => {
      till.now = at;
      const {results} = await post(sell(till, 'o1'));
      expect(results.every(({status}) => status === 'applied')).toBe(true);
      till.now += HOUR_MS;
      now += HOUR_MS;
      await post([
        ...takeOrder(till, 'o2'),
        ...splitInTwo(till, 'o2'),
        ...till.order('o2').childOrderIds.flatMap(id => pay(till, id)),
        ...changesOf(till, () =>
          till.make('refund.give', {
            orderId: 'o1',
            refundId: 'r',
            amountCents: 100,
            reason: 'Cold',
          }),
        ),
      ]);
      const wrong = await read('/reports', wrongDay);
      const entries = await listed();
      expect(entries).toMatchObject([{type: 'misdated', why}]);

      await moveAll(entries[0]);
      const {sums} = await read('/reports', '2027-03-10');
      expect(sums.totals.all.bills).toBe(3);
      expect(sums.totals).toEqual(wrong.sums.totals);
      expect(sums.methods).toEqual(wrong.sums.methods);
      expect(Object.keys(sums.hours)).toEqual(['12', '13']);
      expect((await read('/reports', wrongDay)).sums).toEqual({});
      expect((await read('/bills', wrongDay)).records).toEqual([]);
      expect((await read('/bills', '2027-03-10')).records).toHaveLength(3);
      expect(await listed()).toEqual([]);
    },
  );

  test('is one from before the server’s last word to the device, but not one that only waited', async () => {
    now -= DAY_MS;
    till.now = now;
    await post(sell(till, 'earlier'));
    const cursor = await cursorOf(owner);
    const knowing = changes => changes.map(change => ({...change, cursor}));
    now = NOON;
    await post(knowing(sell(till, 'waited')));
    till.now -= DAY_MS;
    await post(sell(till, 'imported'));
    expect(await listed()).toEqual([]);
    await post(knowing(sell(till, 'wrong')));
    expect(await listed()).toMatchObject([
      {why: 'beforeContact', bills: [{orderId: 'wrong'}]},
    ]);
  });

  test('moves once, for a manager alone, and never into the future', async () => {
    till.now = IN_2020;
    await post([...sell(till, 'o1'), ...sell(till, 'o2')]);
    const refund = {refundId: 'r', amountCents: 100, reason: 'Cold'};
    const [entry] = await listed();
    const shiftMs = entry.shiftMs - DAY_MS;
    const {results} = await post([
      move(entry, 'o1', {staffId: 'carl'}),
      move(entry, 'o1', {shiftMs: entry.shiftMs + DAY_MS}),
      move(entry, 'o1', {shiftMs}),
      {
        ...move(entry),
        type: 'refund.give',
        payload: {orderId: 'o1', ...refund},
      },
      move(entry, 'o1'),
    ]);
    expect(results.map(({code}) => code)).toEqual([
      'needsManager',
      'impossibleDate',
      undefined,
      undefined,
      undefined,
    ]);
    const [{data}] = dataOf(await owner.get('/bills/o1')).records;
    expect(data).toMatchObject({
      day: '2027-03-09',
      closedAt: NOON - DAY_MS,
      payments: [{takenAt: NOON - DAY_MS, taken: {day: '2027-03-09'}}],
      refunds: [{by: {day: '2027-03-10'}}],
      redated: [{shiftMs, by: {staffName: 'Mia'}}],
    });
    expect(
      (await listed()).find(({id}) => id === entry.id).bills,
    ).toMatchObject([{orderId: 'o2'}]);
  });
});

test('the log says once that the server’s clock differs from the devices’', () => {
  const lines = [];
  const log = {warn: (_, line) => lines.push(line)};
  const votes = createClockVotes({now: () => NOON}, log);
  const reading = {own: NOON - HOUR_MS, expected: NOON, weight: 2};
  votes.count({outletId: 'a', deviceId: 'd'}, reading);
  votes.count({outletId: 'a', deviceId: 'd'}, reading);
  expect(lines).toEqual([expect.stringContaining('60 minutes ahead of')]);
  expect(['a', 'b'].map(votes.timeAt)).toEqual([NOON - HOUR_MS, NOON]);
});
