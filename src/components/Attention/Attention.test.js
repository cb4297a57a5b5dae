import {openDevice} from '../../../test/device.js';
import {ordersOnServer} from '../../../test/outletOnServer.js';
import {eventually, press, renderApp, see} from '../../../test/renderApp.js';
import {orderSoup, payTwice} from '../../../test/sales.js';

async function overpay(device, outlet) {
  await orderSoup(device, 'o', 't1');
  await payTwice(device, await openDevice(outlet), 'o');
}

test('a manager hands back a payment that was taken twice', async () => {
  const {outlet} = await renderApp({prepare: overpay});
  await press(/Attention/);
  await see('Card $5.00 is on no bill');
  await press('Handed back');
  await see('Nothing needs attention');
  await eventually(async () => {
    const [{overpayments}] = await ordersOnServer(outlet);
    expect(overpayments).toMatchObject([
      {id: 'again', returned: {staffId: 'mia'}},
    ]);
  });
});
