import {screen} from '@testing-library/react-native';
import {openDevice} from '../../../test/device.js';
import {eventually, press, renderApp} from '../../../test/renderApp.js';
import {cardPayment, orderSoup, ordersOnServer} from '../../../test/sales.js';

async function payTwice(device, outlet) {
  await orderSoup(device, 'o', 't1');
  await device.synced();
  const other = await openDevice(outlet);
  device.setOffline(true);
  await other.make('payment.take', cardPayment('o'));
  await device.make('payment.take', {...cardPayment('o'), paymentId: 'again'});
  await other.synced();
  device.setOffline(false);
}

test('a manager hands back a payment that was taken twice', async () => {
  const {outlet} = await renderApp({prepare: payTwice});
  await press(/Attention/);
  await eventually(() => screen.getByText('Card $5.00 is on no bill'));
  await press('Handed back');
  await eventually(() => screen.getByText('Nothing needs attention'));
  await eventually(async () => {
    const [{overpayments}] = await ordersOnServer(outlet);
    expect(overpayments).toMatchObject([
      {id: 'again', returned: {staffId: 'mia'}},
    ]);
  });
});
