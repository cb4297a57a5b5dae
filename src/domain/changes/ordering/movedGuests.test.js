import {
  byItem,
  outcomeOf,
  pay,
  split,
  tillWith,
} from '../../../../test/bills.js';
import {printContextOf, rowsMatching} from '../../../../test/documents.js';
import {
  add,
  change,
  send,
  ticketsOf,
  tillWithSent,
} from '../../../../test/ordering.js';
import {joinDoubledOrders} from '../../engine/doubledTable.js';
import {countedGuests} from '../../orders/guests.js';
import {billsByTable, tableSummary} from '../../orders/tables.js';
import {preBillOf} from '../../printing/receipts.js';

const OTHER = {orderId: 'other'};
const FURTHER = {orderId: 'further'};

const table = (till, id) => tableSummary(billsByTable(till.list('order'))[id]);
const seatsOf = order => order.lines.map(({seat}) => seat);
const mergeOther = till =>
  till.make('order.merge', {...OTHER, intoOrderId: 'bill'});

function orderForSeats(till, orderId, seats) {
  seats.forEach(seat =>
    add(till, 'soup', {orderId, lineId: `${orderId}${seat}`, seat}),
  );
}

/** 'bill' at T1 and 'other' at T2, with a soup for each guest. */
function seatedTables(ours, theirs) {
  const settings = {'order.seats': true};
  const till = tillWith({}, {guestCount: ours.length, settings});
  till.make('order.open', {...OTHER, tableId: 't2', guestCount: theirs.length});
  orderForSeats(till, 'bill', ours);
  orderForSeats(till, 'other', theirs);
  return till;
}

describe('guests', () => {
  test('a takeaway brings none to a table', () => {
    const settings = {
      'service.pct': 10,
      'service.onTakeaway': true,
      'service.largePartyPct': 18,
    };
    const till = tillWith({soup: 1}, {guestCount: 5, settings});
    till.make('order.open', OTHER);
    add(till, 'tea', OTHER);
    mergeOther(till);
    expect(till.order('bill')).toMatchObject({
      guestCount: 5,
      serviceChargePct: 10,
    });
  });

  test('a further bill brings none to the first', () => {
    const till = tillWith({soup: 1}, {guestCount: 5});
    till.make('order.open', {...OTHER, tableId: 't1', guestCount: 5});
    mergeOther(till);
    expect(table(till, 't1').guestCount).toBe(5);
  });

  test('nobody has counted them where the till never asks', () => {
    const till = tillWith({}, {settings: {'floor.guestCount': 'never'}});
    const opened = till.make('order.open', {...OTHER, tableId: 't2'});
    expect(countedGuests(opened)).toBeNull();
    expect(table(till, 't2').guestCount).toBe(0);
    add(till, 'tea', OTHER);
    const bill = preBillOf(till.order('other'), printContextOf(till));
    expect(rowsMatching(bill, /guest/)).toEqual([]);
    const counted = till.make('order.setGuests', {...OTHER, guestCount: 3});
    expect(countedGuests(counted)).toBe(3);
  });
});

describe('seats', () => {
  test('two tables that merge keep theirs apart, and the kitchen hears the new ones', () => {
    const till = seatedTables([1, 2], [1, 2]);
    send(till, OTHER);
    mergeOther(till);
    expect(seatsOf(till.order('bill'))).toEqual([1, 2, 3, 4]);
    expect(seatsOf(till.events.at(-1))).toEqual([3, 4]);
  });

  test('a table that two devices opened has the same guests on both', () => {
    const till = seatedTables([1, 2], [1, 2, 3]);
    till.make('order.move', {...OTHER, tableId: 't1', isFurther: false});
    till.keep(joinDoubledOrders(till, 't1', till.now));
    expect(till.order('bill').guestCount).toBe(3);
    expect(seatsOf(till.order('bill'))).toEqual([1, 2, 1, 2, 3]);
  });

  test('fewer guests leave their items to the table, after a question', () => {
    const till = seatedTables([1, 2, 3], [1]);
    const fewer = ['order.setGuests', {guestCount: 2}];
    expect(outcomeOf(till, ...fewer)).toBe('needsConfirmation');
    const bill = change(till, ...fewer, {confirmed: ['seatsGone']});
    expect(seatsOf(bill)).toEqual([1, 2, null]);
  });

  test('a dish that was ordered before news of a merge goes to its own guest', () => {
    const server = seatedTables([1, 2], [1, 2]);
    const device = server.copy('B');
    mergeOther(server);
    add(device, 'tea', {...OTHER, seat: 1});
    add(device, undefined, {...OTHER, moreOf: 'other2'});
    device.changes.forEach(each => server.receive(each));
    const {lines} = server.order('bill');
    expect(
      lines.slice(2).map(line => `${line.seat}: ${line.qty} ${line.name}`),
    ).toEqual(['3: 1 Soup', '4: 2 Soup', '3: 1 Tea']);
  });

  test('a late dish for a seat that was taken away brings its guest back', () => {
    const server = tillWith(
      {},
      {guestCount: 4, settings: {'order.seats': true}},
    );
    const device = server.copy('B');
    change(server, 'order.setGuests', {guestCount: 2});
    add(device, 'tea', {seat: 3});
    server.receive(device.changes[0]);
    expect(server.order('bill')).toMatchObject({
      guestCount: 3,
      lines: [{seat: 3}],
    });
  });

  const moveSeats = (till, tableId, seats) => {
    const lines = seats.map(seat => ({lineId: `bill${seat}`, qty: 1}));
    change(till, 'order.moveLines', {tableId, lines});
    return till.openOrdersAt(tableId)[0];
  };

  test('guests whose items go to a free table are numbered afresh', () => {
    const moved = moveSeats(seatedTables([1, 2, 3, 4], [1]), 't3', [2, 4]);
    expect([moved.guestCount, seatsOf(moved)]).toEqual([2, [1, 2]]);
  });

  test('an item lands neither on a stranger nor beyond the guests', () => {
    const till = seatedTables([1, 2, 3], [1]);
    till.make('order.setGuests', {...OTHER, guestCount: 2});
    expect(seatsOf(moveSeats(till, 't2', [1, 2, 3]))).toEqual([
      1,
      null,
      2,
      null,
    ]);
  });
});

describe('a party with a split and a further bill', () => {
  function party() {
    const till = tillWithSent({soup: 1, salad: 1}, {guestCount: 4});
    const parts = split(till, byItem({soup: [1, 0], salad: [0, 1]}));
    const paid = pay(till, parts[0].id);
    till.make('order.open', {...FURTHER, tableId: 't1', guestCount: 4});
    add(till, 'tea', FURTHER);
    send(till, FURTHER);
    return {till, paid, unpaidId: parts[1].id};
  }

  const labels = (till, ...ids) => ids.map(id => till.order(id).tableLabel);

  test.each(['bill', 'further'])('moves as one by way of %s', orderId => {
    const {till, paid, unpaidId} = party();
    const before = table(till, 't1');
    till.make('order.move', {orderId, tableId: 't3'});
    expect(table(till, 't1').status).toBe('free');
    expect(table(till, 't3')).toEqual(before);
    expect(labels(till, 'bill', unpaidId, 'further')).toEqual([
      'T3',
      'T3',
      'T3',
    ]);
    expect(till.order(paid.id)).toEqual(paid);
    expect(ticketsOf(till).slice(2)).toEqual([
      expect.stringMatching(/^moved: (?=.*Salad)(?=.*Tea)/),
    ]);
  });

  test('tells the kitchen nothing of a part that was voided', () => {
    const till = tillWithSent({soup: 1, salad: 1});
    const [first] = split(till, byItem({soup: [1, 0], salad: [0, 1]}));
    till.make('bill.void', {orderId: first.id, reason: 'Left'});
    change(till, 'order.move', {tableId: 't3'});
    expect(ticketsOf(till).at(-1)).toBe('moved: 1 Salad');
  });

  test('merges as one, and its split stays a split', () => {
    const {till, unpaidId} = party();
    till.make('order.open', {...OTHER, tableId: 't2', guestCount: 2});
    till.make('order.merge', {...FURTHER, intoOrderId: 'other'});
    expect(table(till, 't1').status).toBe('free');
    expect(table(till, 't2')).toMatchObject({guestCount: 6, dueCents: 950});
    expect(till.openOrdersAt('t2').map(({id}) => id)).toEqual([
      unpaidId,
      'other',
    ]);
    expect(ticketsOf(till).slice(2)).toHaveLength(1);
  });

  test('leaves behind the guests whom another device seated at its table', () => {
    const server = tillWith({});
    const device = server.copy('B');
    server.make('order.open', {...OTHER, tableId: 't2'});
    device.make('order.open', {...FURTHER, tableId: 't2'});
    device.make('order.move', {...FURTHER, tableId: 't3'});
    device.changes.forEach(each => server.receive(each));
    expect(labels(server, 'other', 'further')).toEqual(['T2', 'T3']);
  });

  test('stays at its new table when a device that missed the move splits it', () => {
    const server = tillWith({soup: 2});
    const device = server.copy('B');
    change(server, 'order.move', {tableId: 't3'});
    const parts = split(device, {mode: 'equal', count: 2});
    server.receive(device.changes[0]);
    expect(labels(server, 'bill', ...parts.map(({id}) => id))).toEqual([
      'T3',
      'T3',
      'T3',
    ]);
  });

  test('a waiting change from release 1.0 moves its one order', () => {
    const {till, unpaidId} = party();
    const device = till.copy('B');
    device.make('order.move', {...FURTHER, tableId: 't3'});
    const [made] = device.changes;
    till.receive({
      ...made,
      payload: {...FURTHER, tableId: 't3', isFurther: false},
    });
    expect(labels(till, unpaidId, 'further')).toEqual(['T1', 'T3']);
  });
});
