import {closeAttention} from '../../conflicts/attention.js';
import {
  discrepancyEntryId,
  isOutstanding,
} from '../../conflicts/discrepancies.js';
import {
  broughtBy,
  discrepanciesOf,
  netted,
  reversed,
} from '../../payments/amounts.js';
import {handBack} from '../../payments/records.js';

// A void or refund that lost a race has still paid its guest. That money is kept beside the bill
// as a discrepancy, and a later void hands back only the rest.

const PAYOUTS = ['bill.void', 'refund.give'];

const amountsOf = payouts => payouts.flatMap(({amounts}) => amounts);

/** By method, what these payouts gave the guest. */
export const givenBy = payouts => reversed(netted(amountsOf(payouts)));

/** By method, what a void still has to hand back after these payouts. */
export const stillToHandBack = (order, payouts) =>
  netted([...handBack(order).map(broughtBy), ...amountsOf(payouts)]);

const isPayout = each =>
  isOutstanding(each) &&
  PAYOUTS.includes(each.changeType) &&
  each.amounts.every(({amountCents}) => amountCents < 0);

/** The payouts that count towards this void. One that is more than the void returns stays listed. */
export function earlierPayouts(tx, order) {
  const all = discrepanciesOf(order).filter(isPayout);
  if (tx.isFresh && all.length > 0) {
    const fits = payouts =>
      stillToHandBack(order, payouts).every(({amountCents}) => amountCents > 0);
    const counted = all.reduce(
      (taken, each) => (fits([...taken, each]) ? [...taken, each] : taken),
      [],
    );
    tx.decide('payoutIds', () => counted.map(({id}) => id));
  }
  return all.filter(({id}) => tx.change.payload.payoutIds?.includes(id));
}

/** The void books all that it returns, which puts these right. Returns the order to save. */
export function withPayoutsSettled(tx, order, payouts) {
  if (payouts.length === 0) {
    return order;
  }
  payouts
    .map(each => tx.get('attention', discrepancyEntryId(each)))
    .filter(Boolean)
    .forEach(entry => closeAttention(tx, entry, 'recovered'));
  return {
    ...order,
    discrepancies: order.discrepancies.map(each =>
      payouts.includes(each) ? {...each, recovered: tx.stamp()} : each,
    ),
  };
}
