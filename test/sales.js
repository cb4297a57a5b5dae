import {selectOrder} from '../src/store/records/selectors.js';

/** Opens an order on a device of `device.js`, with one soup on it. */
export async function orderSoup(device, orderId, tableId = null) {
  await device.make('order.open', {orderId, tableId});
  return device.make('line.add', {orderId, productId: 'soup'});
}

export const cardPayment = orderId => ({
  orderId,
  paymentId: `${orderId}-card`,
  methodId: 'card',
});

export async function sellSoup(device, orderId, tableId) {
  await orderSoup(device, orderId, tableId);
  return device.make('payment.take', cardPayment(orderId));
}

/** Another device pays the bill while this one is offline, and then this one does too. */
export async function payTwice(device, other, orderId, paymentId = 'again') {
  await other.until(state => selectOrder(state, orderId));
  await device.synced();
  device.setOffline(true);
  await other.make('payment.take', cardPayment(orderId));
  await device.make('payment.take', {
    ...cardPayment(orderId),
    paymentId,
  });
  await other.synced();
  device.setOffline(false);
}
