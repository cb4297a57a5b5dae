import {
  broughtBy,
  discrepanciesOf,
  netted,
  reversed,
} from '../payments/amounts.js';
import {handBack} from '../payments/records.js';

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
  const moneyOf = tx.handler.money?.bookedOn;
  if (!moneyOf) {
    return undefined;
  }
  const changeIn = ({id, data}) => {
    const before = tx.source.get('order', id);
    return [...moneyOf(data), ...reversed(before ? moneyOf(before) : [])];
  };
  return netted(
    tx.writes.filter(({kind}) => kind === 'order').flatMap(changeIn),
  );
}
