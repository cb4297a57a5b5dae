import {createTill} from './till.js';

export const BILL = {orderId: 'bill'};

/** A till with one bill at table 1. `items` is `{productId: qty}`; a line has its product's id. */
export function tillWith(items, {guestCount = 2, ...options} = {}) {
  const till = createTill(options);
  till.make('order.open', {...BILL, tableId: 't1', guestCount});
  for (const [productId, qty] of Object.entries(items)) {
    till.make('line.add', {...BILL, lineId: productId, productId, qty});
  }
  return till;
}

export const pay = (till, orderId, methodId = 'card', tenderedCents) =>
  till.make('payment.take', {
    orderId,
    paymentId: `p${till.changes.length}`,
    methodId,
    tenderedCents,
  });

/** Splits a bill, and returns its children. */
export const split = (till, plan, orderId = BILL.orderId) =>
  till
    .make('split.make', {orderId, plan})
    .childOrderIds.map(id => till.order(id));

/** `parts` is `{lineId: how much of it each bill takes}`. */
export const byItem = parts => ({
  mode: 'by item',
  lines: Object.keys(parts).map(lineId => ({lineId, parts: parts[lineId]})),
});

/** 'done', or the code of the refusal. */
export const outcomeOf = (till, type, payload, options) =>
  till.attempt(type, {...BILL, ...payload}, options).refusal?.code ?? 'done';
