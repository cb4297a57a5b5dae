import uniqueId from 'lodash/uniqueId';
import {openDevice, openOutlet} from '../../../test/device.js';
import {rowsMatching} from '../../../test/documents.js';
import {saveRecords} from 'store/records/sagas';
import {sendOrder} from 'store/register/sagas';
import {retryJob} from './queue';
import {selectFailedTicketCount, selectPrintJobs} from './selectors';

const SETTINGS = {'printer.kitchen': 'kitchen', 'order.seats': true};
const ORDER = {orderId: 'o'};
const WHY = {reason: 'Mistake'};

/** Two devices, with two soups at seat 1 and a tea on T1, not yet sent. */
async function twoDevices(settings) {
  const outlet = await openOutlet({settings: {...SETTINGS, ...settings}});
  const [a, b] = [await openDevice(outlet), await openDevice(outlet)];
  await a.make('order.open', {...ORDER, tableId: 't1', guestCount: 2});
  const add = (productId, more) =>
    a.make('line.add', {...ORDER, lineId: productId, productId, ...more});
  await add('soup', {qty: 2, seat: 1});
  await add('tea');
  await inStep(a, b);
  return {a, b};
}

/** Waits until `to` has all that `from` did. */
async function inStep(from, to) {
  const marker = uniqueId('marker');
  await from.make('order.open', {orderId: marker});
  await from.synced();
  await to.until(() => to.order(marker));
}

async function withFailedTicket() {
  const {a, b} = await twoDevices();
  a.services.printer.isReachable = false;
  await a.make('kitchen.send', ORDER);
  await a.until(selectFailedTicketCount);
  await inStep(a, b);
  return {a, b};
}

async function printed(device, count = 0) {
  const {printer} = device.services;
  await device.until(
    state =>
      selectPrintJobs(state).length === 0 && printer.printed.length >= count,
  );
  return printer.printed
    .flatMap(request => request.documents)
    .map(document =>
      rowsMatching(document, /^T\d|×|Seat|VOID|MOVED|SEAT|REPEAT/).join(', '),
    );
}

async function printAgain(device) {
  await device.until(state =>
    selectPrintJobs(state).every(job => job.hasFailed),
  );
  device.services.printer.isReachable = true;
  for (const job of device.select(selectPrintJobs)) {
    await device.run(retryJob, job);
  }
  return printed(device);
}

const voidSoup = qty => ['line.void', {...ORDER, ...WHY, lineId: 'soup', qty}];
const moveSoup = [
  'order.moveLines',
  {...ORDER, tableId: 't2', lines: [{lineId: 'soup', qty: 1}]},
];

describe.each(['a', 'b'])('a failed ticket, when device %s', who => {
  test.each([
    ['voids a dish', voidSoup(2), ['T1, 1× Tea']],
    ['voids one of two', voidSoup(1), ['T1, 1× Soup, Seat 1, 1× Tea']],
    ['voids the bill', ['bill.void', {...ORDER, ...WHY}], []],
    [
      'changes a seat',
      ['line.edit', {...ORDER, lineId: 'soup', seat: 2}],
      ['T1, 2× Soup, Seat 2, 1× Tea'],
    ],
    [
      'moves the table',
      ['order.move', {...ORDER, tableId: 't2'}],
      ['T2, 2× Soup, Seat 1, 1× Tea'],
    ],
    [
      'moves one dish',
      moveSoup,
      ['T1, 1× Soup, Seat 1, 1× Tea', 'T2, 1× Soup, Seat 1'],
    ],
    [
      'takes payment',
      ['payment.take', {...ORDER, paymentId: 'p', methodId: 'card'}],
      ['T1, 2× Soup, Seat 1, 1× Tea'],
    ],
  ])('%s', async (_, change, tickets) => {
    const devices = await withFailedTicket();
    await devices[who].make(...change);
    await inStep(devices[who], devices.a);
    expect(await printAgain(devices.a)).toEqual(tickets);
  });
});

test('a failed ticket with nothing left on it goes by itself, for good', async () => {
  const {a, b} = await withFailedTicket();
  await b.make('bill.void', {...ORDER, ...WHY});
  await a.until(state => selectFailedTicketCount(state) === 0);
  await a.restart();
  expect(await printAgain(a)).toEqual([]);
});

test('a failed ticket follows a void after a restart, and says that it was updated', async () => {
  const {a} = await withFailedTicket();
  await a.restart();
  a.enter('mia');
  await a.until(selectFailedTicketCount);
  await a.make(...voidSoup(2));
  expect(await printAgain(a)).toEqual(['T1, 1× Tea']);
  const [{documents}] = a.services.printer.printed;
  expect(rowsMatching(documents[0], /UPDATED/)).toHaveLength(1);
});

test('a failed ticket loses what a voided bill of a split had to itself', async () => {
  const {a} = await withFailedTicket();
  const lines = [
    {lineId: 'soup', parts: [1, 0]},
    {lineId: 'tea', parts: [0, 1]},
  ];
  const {childOrderIds} = await a.make('split.make', {
    ...ORDER,
    plan: {mode: 'by item', lines},
  });
  await a.make('bill.void', {orderId: childOrderIds[0], ...WHY});
  expect(await printAgain(a)).toEqual(['T1, 1× Tea']);
});

test('a failed ticket loses a dish that is voided on a bill of a split', async () => {
  const {a} = await withFailedTicket();
  const lines = [
    {lineId: 'soup', parts: [1, 1]},
    {lineId: 'tea', parts: [0, 1]},
  ];
  const {childOrderIds} = await a.make('split.make', {
    ...ORDER,
    plan: {mode: 'by item', lines},
  });
  await a.make('line.void', {
    orderId: childOrderIds[0],
    lineId: 'soup',
    ...WHY,
  });
  expect(await printAgain(a)).toEqual(['T1, 1× Soup, Seat 1, 1× Tea']);
});

test('a failed ticket keeps what an equal split shares, while one bill stands', async () => {
  const {a} = await withFailedTicket();
  const {childOrderIds} = await a.make('split.make', {
    ...ORDER,
    plan: {mode: 'equal', count: 2},
  });
  await a.make('bill.void', {orderId: childOrderIds[0], ...WHY});
  expect(await printAgain(a)).toEqual(['T1, 2× Soup, Seat 1, 1× Tea']);
});

test('a failed ticket follows a merge, and the new name of its table', async () => {
  const {a} = await withFailedTicket();
  await a.make('order.open', {orderId: 'next', tableId: 't2', guestCount: 2});
  await a.make('order.merge', {...ORDER, intoOrderId: 'next'});
  await a.until(state => selectPrintJobs(state).length === 1);
  await a.synced();
  await a.run(saveRecords, 'table', [{id: 't2', label: 'T20'}]);
  await a.until(() => a.order('next').tableLabel === 'T20');
  expect(await printAgain(a)).toEqual(['T20, 2× Soup, Seat 3, 1× Tea']);
});

test('a void while the ticket is coming out gets its own ticket', async () => {
  const {a} = await twoDevices();
  const {printer} = a.services;
  const {print} = printer;
  let finish;
  jest.spyOn(printer, 'print').mockImplementationOnce(async request => {
    await new Promise(resolve => (finish = resolve));
    await print(request);
  });
  await a.make('kitchen.send', ORDER);
  await a.make(...voidSoup(1));
  finish();
  expect(await printed(a)).toEqual([
    'T1, 2× Soup, Seat 1, 1× Tea',
    'VOID: DO NOT MAKE, T1, 1× Soup, Seat 1',
  ]);
});

test('a ticket that may have come out keeps the void ticket behind it', async () => {
  const {a} = await twoDevices();
  a.services.printer.isReachable = false;
  jest
    .spyOn(a.services.printer, 'print')
    .mockRejectedValueOnce({mayHavePrinted: true});
  await a.make('kitchen.send', ORDER);
  await a.until(selectFailedTicketCount);
  await a.make(...voidSoup(2));
  expect(await printAgain(a)).toEqual([
    'MAY BE A REPEAT: CHECK FIRST, T1, 1× Tea',
    'VOID: DO NOT MAKE, T1, 2× Soup, Seat 1',
  ]);
});

describe('the kitchen hears where a dish goes', () => {
  const RESEAT = ['line.edit', {...ORDER, lineId: 'soup', seat: 2}];
  const RESEATED = 'SEAT CHANGED, T1, 2× Soup, Seat 2 (was Seat 1)';
  const SEND = ['kitchen.send', ORDER];
  const MOVE = ['order.move', {...ORDER, tableId: 't2'}];
  const MOVED = 'MOVED FROM T1, T2, 2× Soup, Seat 1, 1× Tea';

  test('when a sent dish changes seats, and not when it stays', async () => {
    const {a} = await twoDevices();
    await a.make(...SEND);
    await printed(a);
    await a.make(...RESEAT);
    await a.make(...RESEAT);
    expect((await printed(a)).slice(1)).toEqual([RESEATED]);
  });

  async function offlineWhile(offline, ...online) {
    const {a, b} = await twoDevices();
    a.setOffline(true);
    await a.make(...offline);
    const before = (await printed(a)).length;
    for (const change of online) {
      await b.make(...change);
    }
    await b.synced();
    a.setOffline(false);
    await a.synced();
    await printed(a, before + 1);
    await a.restart();
    a.enter('mia');
    await inStep(a, b);
    return (await printed(a)).slice(before);
  }

  test('when it was sent offline for a table that was merged meanwhile, once', async () => {
    const late = await offlineWhile(
      SEND,
      ['order.open', {orderId: 'next', tableId: 't2', guestCount: 2}],
      ['order.merge', {...ORDER, intoOrderId: 'next'}],
    );
    expect(late).toEqual(['MOVED FROM T1, T2, 2× Soup, Seat 3, 1× Tea']);
  });

  test.each([
    ['sent offline and moved', SEND, MOVE, MOVED],
    ['moved offline and sent', MOVE, SEND, MOVED],
    ['sent offline and reseated', SEND, RESEAT, RESEATED],
    ['reseated offline and sent', RESEAT, SEND, RESEATED],
  ])('when it was %s elsewhere', async (_, offline, online, ticket) => {
    expect(await offlineWhile(offline, online)).toEqual([ticket]);
  });
});

describe('Send says what happened', () => {
  const BAR = {'kitchen.barCategories': ['drinks']};
  const NO_KITCHEN = {'printer.kitchen': ''};
  test.each([
    [{}, '3 items sent to the kitchen'],
    [BAR, '2 items sent to the kitchen. 1 item sent to the bar'],
    [NO_KITCHEN, '3 items marked as sent: no kitchen printer'],
    [
      {...NO_KITCHEN, ...BAR, 'printer.bar': 'bar'},
      '2 items marked as sent: no kitchen printer. 1 item sent to the bar',
    ],
    [
      {'kitchen.skipCategories': ['drinks']},
      '2 items sent to the kitchen. 1 item marked as sent, with no ticket',
    ],
  ])('with %j', async (settings, message) => {
    const {a} = await twoDevices(settings);
    await a.run(sendOrder, 'o');
    expect(a.seen.toasts.at(-1).message).toBe(message);
  });

  test('from the first ticket that a dead printer does not take', async () => {
    const {a} = await twoDevices({...BAR, 'printer.bar': 'bar'});
    a.services.printer.print = ({address}) =>
      address === 'bar' ? Promise.resolve() : new Promise(() => {});
    await a.run(sendOrder, 'o');
    expect(a.seen.toasts).toEqual([
      {
        tone: 'info',
        message:
          '2 items waiting for the kitchen’s printer. 1 item sent to the bar',
      },
    ]);
  });

  test('when no station has its ticket', async () => {
    const {a} = await twoDevices(BAR);
    a.services.printer.isReachable = false;
    await a.run(sendOrder, 'o');
    expect(a.seen.toasts.at(-1).message).toBe('3 items waiting to be printed');
  });

  test('when the printer has come back', async () => {
    const {a} = await withFailedTicket();
    a.services.printer.isReachable = true;
    await a.make('line.add', {...ORDER, productId: 'salad'});
    await a.run(sendOrder, 'o');
    expect(a.seen.toasts.at(-1).message).toBe('1 item sent to the kitchen');
  });

  test('while the printer is not answering', async () => {
    const {a} = await withFailedTicket();
    await a.make('line.add', {...ORDER, productId: 'salad'});
    await a.run(sendOrder, 'o');
    expect(a.seen.toasts.map(({message}) => message)).toContain(
      '1 item waiting for the kitchen’s printer',
    );
  });
});
