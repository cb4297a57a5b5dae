import {screen} from '@testing-library/react-native';
import {findButton, press, renderApp} from '../../../test/renderApp';

async function orderBySeat(device) {
  const orderId = 'bill';
  await device.make('order.open', {orderId, tableId: 't1', guestCount: 2});
  await device.make('line.add', {orderId, productId: 'soup', seat: 1});
  await device.make('line.add', {orderId, productId: 'salad', seat: 2});
  await device.make('line.add', {orderId, productId: 'dumplings'});
}

test.each(['tablet', 'phone'])(
  'a discounted bill is split by seat on a %s',
  async size => {
    await renderApp({
      size,
      settings: {'order.seats': true},
      prepare: orderBySeat,
    });
    await press(/^T1, /);
    if (size === 'phone') {
      await press(/^Show the order/);
    }
    await press('Discount');
    await press('10% off');
    await press('Split');
    await press('By seat');
    expect(await findButton('1/2 Dumplings 3.00, bill 2')).toBeVisible();
    expect(await findButton('Pay $7.20, bill 1')).toBeVisible();
    await press('Pay $9.00, bill 2');
    await findButton(/^Card/);
    expect(screen.getByTestId('balance')).toHaveTextContent('$9.00');
  },
);
