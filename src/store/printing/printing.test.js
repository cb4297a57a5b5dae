import {openDevice, openOutlet} from '../../../test/device.js';
import {rowsMatching} from '../../../test/documents.js';
import {cardPayment, orderSoup, sellSoup} from '../../../test/sales.js';
import {settingEffect} from '../../../test/settingEffect.js';
import {retryJob} from './queue';
import {printPreBill, printReceipt} from './sagas';
import {
  selectFailedTicketCount,
  selectPrinterState,
  selectPrintJobs,
} from './selectors';

const PRINTERS = {'printer.kitchen': 'kitchen', 'printer.receipt': 'counter'};

const deviceWith = async settings => openDevice(await openOutlet({settings}));

async function printedRows(device, pattern) {
  await device.synced();
  await device.until(state => selectPrintJobs(state).length === 0);
  return device.services.printer.printed
    .flatMap(request => request.documents)
    .flatMap(document => rowsMatching(document, pattern));
}

async function sendSoup(device) {
  await orderSoup(device, 'o', 't1');
  await device.make('kitchen.send', {orderId: 'o'});
}

test('a ticket is printed once, by the device that sent it', async () => {
  const outlet = await openOutlet({settings: PRINTERS});
  const [sender, other] = [await openDevice(outlet), await openDevice(outlet)];
  await sendSoup(sender);
  await sender.synced();
  await sender.restart();
  expect(await printedRows(sender, /Soup/)).toEqual(['1× Soup']);
  expect(await printedRows(other, /Soup/)).toEqual([]);
});

test('the bill of a split table asks only for the parts that are unpaid', async () => {
  const device = await deviceWith({'printer.receipt': 'counter'});
  await orderSoup(device, 'o', 't1');
  const {childOrderIds} = await device.make('split.make', {
    orderId: 'o',
    plan: {mode: 'by amount', amounts: [200]},
  });
  await device.make('payment.take', cardPayment(childOrderIds[0]));
  await device.run(printPreBill, 'o');
  expect(await printedRows(device, /^Total/)).toEqual(['Total $3.00']);
});

test('a failed ticket blocks no sale, and stays through a restart until it is printed', async () => {
  const device = await deviceWith({'printer.kitchen': 'kitchen'});
  const {printer} = device.services;
  printer.isReachable = false;
  await sendSoup(device);
  expect(await device.make('payment.take', cardPayment('o'))).toMatchObject({
    status: 'paid',
  });
  await device.until(selectFailedTicketCount);
  await device.restart();
  await device.until(selectFailedTicketCount);
  expect(device.seen.toasts.at(-1).message).toBe(
    'Printer not reachable: Kitchen ticket · T1',
  );

  printer.isReachable = true;
  await device.run(retryJob, device.select(selectPrintJobs)[0]);
  expect(await printedRows(device, /Soup|REPEAT/)).toEqual(['1× Soup']);
});

test('a ticket that a crash cut off prints at the next start, and says that it may be a repeat', async () => {
  const device = await deviceWith(PRINTERS);
  jest
    .spyOn(device.services.printer, 'print')
    .mockReturnValueOnce(new Promise(() => {}));
  await sendSoup(device);
  await device.restart();
  expect(await printedRows(device, /Soup|REPEAT/)).toEqual([
    'MAY BE A REPEAT: CHECK FIRST',
    '1× Soup',
  ]);
});

test('with no printer nothing nags, until Print is tapped', async () => {
  const device = await deviceWith({'receipt.autoPrint': true});
  await sendSoup(device);
  await device.make('payment.take', {...cardPayment('o'), methodId: 'cash'});
  await device.synced();
  expect([device.seen.toasts, device.select(selectPrinterState)]).toEqual([
    [],
    undefined,
  ]);
  await device.run(printReceipt, 'o');
  expect(device.seen.toasts[0].message).toMatch(/^Printer not reachable/);
});

settingEffect(
  'receipt.autoPrint',
  [
    [true, ['Total $5.00']],
    [false, []],
  ],
  async settings => {
    const device = await deviceWith({...PRINTERS, ...settings});
    await sellSoup(device, 'o');
    return printedRows(device, /^Total|COPY/);
  },
);

settingEffect(
  'receipt.copies',
  [
    [1, 1],
    [3, 3],
  ],
  async settings => {
    const device = await deviceWith({...PRINTERS, ...settings});
    await sellSoup(device, 'o');
    await device.run(printReceipt, 'o');
    return (await printedRows(device, /^Total/)).length;
  },
);
