import {createTill} from './till.js';

export const VOUCHER = {
  id: 'voucher',
  name: 'Voucher',
  isCash: false,
  active: true,
  sort: 2,
};

export const CASH_ROUNDING = {'rounding.step': 5, 'rounding.cashOnly': true};

/** The records for an outlet that sells a "Set menu" at this price, and takes vouchers. */
export const setMenuAt = (priceCents, taxIds = []) => ({
  product: [{id: 'set', name: 'Set menu', priceCents, taxIds, sort: 0}],
  paymentMethod: [VOUCHER],
});

/** Ways to settle the order 'bill' on a till. Each returns `{refusal}` or `{order, change, events}`. */
export function settlingOn(till, orderId = 'bill') {
  return {
    till,
    order: () => till.order(orderId),
    pay(methodId, tenderedCents, more, options) {
      const count = till.order(orderId).payments.length;
      const paymentId = `${till.letter}-p${count + 1}`;
      const tender = {orderId, paymentId, methodId, tenderedCents, ...more};
      return till.attempt('payment.take', tender, options);
    },
    /** `edits` are in the order of the bill's payments; null leaves one alone. */
    edit(edits, options) {
      const {payments} = till.order(orderId);
      const named = edits.flatMap((edit, index) =>
        edit ? {paymentId: payments[index].id, ...edit} : [],
      );
      const payload = {orderId, edits: named, reason: 'Wrong amount'};
      return till.attempt('payment.edit', payload, options);
    },
    voidBill: options =>
      till.attempt(
        'bill.void',
        {orderId, reason: 'Walked out'},
        {confirmed: ['handBack'], ...options},
      ),
  };
}

/** A till with one open bill at table 1, for a single item at this price. */
export function billToPay(priceCents, settings, taxIds) {
  const till = createTill({settings, records: setMenuAt(priceCents, taxIds)});
  till.make('order.open', {orderId: 'bill', tableId: 't1', guestCount: 2});
  till.make('line.add', {orderId: 'bill', productId: 'set', qty: 1});
  return settlingOn(till);
}
