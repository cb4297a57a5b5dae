import sumBy from 'lodash/sumBy.js';
import {holdsMoney} from '../orders/status.js';
import {
  amountBy,
  broughtBy,
  discrepanciesOf,
  netted,
  reversed,
  wholeCents,
} from '../payments/amounts.js';
import {handBack} from '../payments/records.js';
import {raiseAttention} from './attention.js';
import {unknownOrder} from './followOn.js';
import {holderOf} from './holder.js';

export const discrepancyEntryId = ({id}) => `discrepancy:${id}`;

const voidHandBack = order =>
  handBack(order).map(row => ({
    ...order.payments.find(({methodId}) => methodId === row.methodId),
    ...row,
  }));

/** What a bill shows as having gone back to its guests. */
export const goneBack = order => [
  ...reversed(
    [
      ...order.refunds,
      ...(order.voidedBy ? voidHandBack(order) : []),
      ...order.overpayments.filter(payment => payment.returned),
    ].map(broughtBy),
  ),
  ...discrepanciesOf(order)
    .filter(({recovered}) => recovered)
    .flatMap(({amounts}) => reversed(amounts)),
];

/** What this change has booked so far; undefined for a kind that declares no `money`. */
export function moneyMoved(tx) {
  const {bookedOn} = tx.handler.money ?? {};
  const change = ({before, after}) => [
    ...bookedOn(after),
    ...reversed(before ? bookedOn(before) : []),
  ];
  return bookedOn && netted(tx.writtenOrders().flatMap(change));
}

/** Holds the money of a bill that only its device ever had. */
const standIn = tx =>
  tx.change.place && {...tx.save(unknownOrder(tx)), status: 'dropped'};

/**
 * Keeps beside the bill the money that changed hands and that nothing on it accounts for, and
 * tells the manager. Returns whether there was any.
 */
export function keepDiscrepancy(tx, unbooked) {
  const amounts = netted(unbooked);
  const order = amounts.length > 0 && (holderOf(tx) ?? standIn(tx));
  if (!order) {
    return false;
  }
  const {id, type: changeType} = tx.change;
  const by = tx.stamp();
  const kept = {id, changeType, amounts, by, recovered: null, withdrawn: null};
  tx.save({...order, discrepancies: [...discrepanciesOf(order), kept]});
  raiseAttention(tx, 'discrepancy', order, {
    id: discrepancyEntryId(kept),
    deviceId: by.deviceId,
    changeType,
    amounts,
  });
  return true;
}

const paymentsOn = order =>
  [...order.payments, ...order.overpayments].filter(holdsMoney);

/** An amount shared over payments, each filled before the next. The last takes what is left. */
function outOf(payments, cents) {
  let left = cents;
  return payments.map((payment, index) => {
    const isLast = index === payments.length - 1;
    const taken = isLast ? left : Math.min(left, wholeCents(payment));
    left -= taken;
    return amountBy(payment, -taken);
  });
}

/** Release 1.0.0 and other programs say only how much went out. The bill tells by which method. */
function inferredPayout(tx, booked) {
  const {cents = 0, sources} =
    tx.handler.money.payout?.(tx, tx.change.payload) || {};
  const beyondCents = cents + sumBy(booked, 'amountCents');
  const order = cents > 0 && beyondCents > 0 && holderOf(tx);
  return order ? outOf(sources?.(order) || paymentsOn(order), beyondCents) : [];
}

/** Keeps as a discrepancy what the device handed over and this replay, refused or not, did not book. */
export function keepUnbookedMoney(tx) {
  const {moved} = tx.change;
  const booked = moneyMoved(tx);
  if (!booked) {
    return false;
  }
  const unbooked = moved
    ? [...moved, ...reversed(booked)]
    : inferredPayout(tx, booked);
  return keepDiscrepancy(tx, unbooked);
}

export const isOutstanding = ({recovered, withdrawn}) =>
  !recovered && !withdrawn;
