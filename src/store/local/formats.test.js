import {readFileSync} from 'node:fs';
import range from 'lodash/range.js';
import {openDevice, openOutlet} from '../../../test/device.js';
import {createMemoryStorage} from '../../../test/fakeServices.js';
import {ordersOnServer} from '../../../test/outletOnServer.js';
import {sellSoup} from '../../../test/sales.js';
import {selectSetting} from 'store/records/selectors';
import {DEVICE_FORMAT} from './deviceRows';

// A sample is what a released version stored. It is never edited: a new format adds a new one.
function storedSample(format, outletId) {
  const text = readFileSync(
    `${import.meta.dirname}/samples/format-${format}.json`,
    'utf8',
  );
  const rows = Object.entries(
    JSON.parse(text.replaceAll('OUTLET_ID', outletId)),
  );
  return createMemoryStorage(
    new Map(rows.map(([key, value]) => [key, JSON.stringify(value)])),
  );
}

test.each(range(1, DEVICE_FORMAT + 1))(
  'a store of format %i opens whole, and its queue drains',
  async format => {
    const outlet = await openOutlet();
    const device = await openDevice(outlet);
    device.setOffline(true);
    device.services.storage = storedSample(format, outlet.outletId);
    await device.restart();

    expect(
      ['synced', 'open', 'waiting'].map(id => device.order(id)),
    ).toMatchObject([
      {status: 'paid', receiptNumber: 'A-000001'},
      {status: 'sent', totals: {totalCents: 550}},
      {status: 'paid', receiptNumber: 'A-000002'},
    ]);
    expect(device.select(selectSetting, 'device.textSize')).toBe('large');

    device.enter('mia');
    expect(await sellSoup(device, 'next')).toMatchObject({
      receiptNumber: 'A-000003',
    });
    device.setOffline(false);
    await device.synced();
    expect(await ordersOnServer(outlet)).toMatchObject([
      {id: 'waiting', status: 'paid'},
      {id: 'next', status: 'paid'},
    ]);
    const {printed} = device.services.printer;
    expect(printed.map(({documents}) => documents[0].title)).toEqual([
      'Kitchen ticket · T1',
      'Kitchen ticket · Takeaway A2',
      expect.stringContaining('Takeaway'),
    ]);
  },
);
