import {screen} from '@testing-library/react-native';
import {ON_THE_HOUSE} from 'domain/orders/discounts';
import {openDevice, openOutlet} from '../../../test/device.js';
import {renderScreen} from '../../../test/renderScreen.js';
import {orderSoup} from '../../../test/sales.js';
import BillSummary from './BillSummary';

test.each([
  [ON_THE_HOUSE, /On the house/],
  [{type: 'amount', value: 100}, /1\.00 off/],
])('a dish with the discount %j is marked', async (discount, mark) => {
  const device = await openDevice(await openOutlet());
  const {lines} = await orderSoup(device, 'bill');
  const order = await device.make('discount.set', {
    orderId: 'bill',
    lineId: lines[0].id,
    discount,
    reason: 'Cold',
  });
  await renderScreen(device, <BillSummary order={order} />);
  expect(screen.getByTestId('bill-line')).toHaveTextContent(mark);
});
