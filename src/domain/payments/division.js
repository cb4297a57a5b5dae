import sumBy from 'lodash/sumBy.js';
import {balanceCents} from '../orders/status.js';
import {billStep} from '../totals.js';
import {dueBy} from './cashRounding.js';

/** The next payer's share when `ways` people divide `cents`. Earlier payers take the odd cents. */
function shareOf(order, cents, ways) {
  const step = billStep(order);
  return Math.min(Math.ceil(cents / (ways * step)) * step, cents);
}

export const firstShareCents = (order, ways) =>
  shareOf(order, balanceCents(order), ways);

/** "Divide the rest": `count` people share what is unpaid on the bill now. */
export const divisionAmong = (count, order) => ({
  count,
  earlierIds: order.payments.map(payment => payment.id),
});

/**
 * `{count, paid, dueCents}`: how many have paid their share, and what the next still owes; null
 * once all have. It is read from the bill, so it follows a payment that another device took or
 * a manager cancelled. What one pays over their share lowers the shares of the others.
 */
export function progressOf({count, earlierIds}, order) {
  const payments = order.payments.filter(({id}) => !earlierIds.includes(id));
  let restCents = balanceCents(order) + sumBy(payments, 'amountCents');
  let paid = 0;
  const nextShare = () => shareOf(order, restCents, count - paid || 1);
  let dueCents = nextShare();
  for (const payment of payments) {
    const paidBefore = paid;
    let cents = payment.amountCents;
    // One guest may pay for several.
    while (paid < count && cents >= (dueBy(payment, order, dueCents) || 1)) {
      const usedCents = Math.min(cents, dueCents);
      cents -= usedCents;
      restCents -= usedCents;
      paid += 1;
      dueCents = nextShare();
    }
    restCents -= cents;
    dueCents = paid > paidBefore ? nextShare() : dueCents - cents;
  }
  return paid < count ? {count, paid, dueCents} : null;
}
