export const FIVE_ITEMS = ['soup', 'pasta', 'steak', 'tea', 'wine'];

/** The changes that a till makes during `act`. */
export function changesOf(till, act) {
  const before = till.changes.length;
  act();
  return till.changes.slice(before);
}

export const takeOrder = (till, orderId, {items = FIVE_ITEMS, tableId} = {}) =>
  changesOf(till, () => {
    till.make('order.open', {orderId, tableId, guestCount: 1});
    items.forEach(productId =>
      till.make('line.add', {orderId, productId, qty: 1}),
    );
  });

export const pay = (till, orderId, tender) =>
  changesOf(till, () => {
    till.make('bill.beginSettling', {orderId});
    till.make('payment.take', {
      orderId,
      paymentId: `${orderId}-payment`,
      methodId: 'card',
      ...tender,
    });
  });

export const sell = (till, orderId, {tender, ...order} = {}) => [
  ...takeOrder(till, orderId, order),
  ...pay(till, orderId, tender),
];

export const splitInTwo = (till, orderId) =>
  changesOf(till, () =>
    till.make('split.make', {orderId, plan: {mode: 'equal', count: 2}}),
  );
