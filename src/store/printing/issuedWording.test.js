import {receiptOf} from 'domain/printing/receipts';
import {fetchBillPage} from 'store/history/sagas';
import {saveRecords} from 'store/records/sagas';
import {selectSetting} from 'store/records/selectors';
import {openDevice, openOutlet} from '../../../test/device.js';
import {allRecords} from '../../../test/outletOnServer.js';
import {sellSoup} from '../../../test/sales.js';
import {selectPrintContext} from './selectors';

const retitle = (device, value) =>
  device.run(saveRecords, 'setting', [{id: 'receipt.title', value}]);

async function titlesOnNewDevice(outlet) {
  const device = await openDevice(outlet);
  const {bills} = await device.run(fetchBillPage, {});
  const context = device.select(selectPrintContext);
  return bills.map(bill => receiptOf(bill, context).title).sort();
}

test('offline sales keep the title that their device held, over a restart and on any device', async () => {
  const outlet = await openOutlet();
  const [till, office] = [await openDevice(outlet), await openDevice(outlet)];
  till.setOffline(true);
  await retitle(office, 'Tax invoice');
  const {receiptNumber} = await sellSoup(till, 'first');
  await till.restart();
  till.enter('mia');
  await sellSoup(till, 'second');
  till.setOffline(false);
  await till.synced();
  await till.until(
    state => selectSetting(state, 'receipt.title') !== 'Receipt',
  );
  await sellSoup(till, 'third');
  await till.synced();

  expect(
    receiptOf(till.order('first'), till.select(selectPrintContext)).title,
  ).toBe(`Receipt · ${receiptNumber}`);
  expect(await titlesOnNewDevice(outlet)).toEqual([
    expect.stringMatching(/^Receipt.*1$/),
    expect.stringMatching(/^Receipt.*2$/),
    expect.stringMatching(/^Tax invoice.*3$/),
  ]);
  const records = await allRecords(outlet);
  expect(records.filter(({kind}) => kind === 'wording')).toHaveLength(2);
});

test('a wording that a restore lost comes back with its bill', async () => {
  const outlet = await openOutlet();
  const till = await openDevice(outlet);
  const backup = await outlet.server.backup();
  await retitle(till, 'Cash memo');
  await sellSoup(till, 'lost');
  await till.synced();
  await retitle(till, 'Tax invoice');
  await outlet.server.restore(backup);
  await sellSoup(till, 'since');
  await till.synced();
  expect(await titlesOnNewDevice(outlet)).toEqual([
    expect.stringMatching(/^Cash memo/),
    expect.stringMatching(/^Tax invoice/),
  ]);
});
