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

const goneBack = order => [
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

const paidIn = order => order.payments.map(broughtBy);

// A payment needs no place here: one that comes too late is kept whole, as an overpayment.
const MONEY_OF = new Map([
  ['refund.give', goneBack],
  ['bill.void', goneBack],
  ['attention.resolve', goneBack],
  ['payment.edit', paidIn],
]);

/** What this change has booked so far; undefined for a kind that moves no such money. */
export function moneyMoved(tx) {
  const moneyOf = MONEY_OF.get(tx.change.type);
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
