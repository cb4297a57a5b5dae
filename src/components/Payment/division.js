import {holdsMoney} from 'domain/orders/status';

/** "Divide the rest": `count` people share what is unpaid on the bill now. */
export const divisionAmong = (count, order) => ({
  count,
  earlierIds: order.payments.map(payment => payment.id),
});

/**
 * `{count, paid}`, or null once all have paid. It is read from the bill, so it
 * follows a share that another device took or a manager cancelled.
 */
export function progressOf({count, earlierIds}, order) {
  const paid = order.payments.filter(
    payment => holdsMoney(payment) && !earlierIds.includes(payment.id),
  ).length;
  return paid < count ? {count, paid} : null;
}
