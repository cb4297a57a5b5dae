import {allRecords} from './outletOnServer.js';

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

export async function ordersOnServer(outlet) {
  const records = await allRecords(outlet);
  return records.filter(({kind}) => kind === 'order').map(({data}) => data);
}
