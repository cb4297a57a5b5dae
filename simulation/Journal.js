import sumBy from 'lodash/sumBy.js';
import {holdsFood, liveLines} from '../test/ledger/bill.js';
import {moneyGained} from '../test/ledger/report.js';

const ALWAYS = () => true;

/** All that changed hands, whether or not a manager has since taken it out of the report. */
export const moneyHandled = bills =>
  moneyGained(
    bills.map(bill => ({
      ...bill,
      payments: bill.state === 'dropped' ? [] : bill.payments,
      strays: bill.strays.map(stray => ({...stray, isWithdrawn: false})),
    })),
    ALWAYS,
  );

export const pricesOf = line => [
  `${line.unitPriceCents} each`,
  ...line.modifiers.map(each => `${each.optionId} at ${each.priceDeltaCents}`),
];

const linesOf = bills => bills.filter(holdsFood).flatMap(liveLines);

/**
 * What the devices' ledgers booked, added up for the outlet. Devices race, so this does not say
 * which bill holds an item or a payment in the end: only that one must, and at what price.
 */
export class Journal {
  items = new Map();
  moneyCents = 0;
  refundedToStock = {};

  item(originId) {
    if (!this.items.has(originId)) {
      const blank = {stored: 0, confirmed: 0, withdrawn: 0, cooked: 0};
      this.items.set(originId, {...blank, prices: new Set()});
    }
    return this.items.get(originId);
  }

  /** Takes down the change that `ledger` has just booked. Returns what it ordered. */
  note(ledger, change, stockBefore) {
    const before = [...ledger.before.values()];
    const after = before.map(({id}) => ledger.bills.get(id));
    const [was, is] = [before, after].map(linesOf);
    const ordered = [];
    for (const originId of new Set(
      [...was, ...is].map(each => each.originId),
    )) {
      const item = this.item(originId);
      const [old, now] = [was, is].map(lines =>
        lines.filter(line => line.originId === originId),
      );
      const gain = of =>
        sumBy(now.filter(of), 'qty') - sumBy(old.filter(of), 'qty');
      item.stored += Math.max(gain(ALWAYS), 0);
      item.withdrawn += Math.max(-gain(ALWAYS), 0);
      item.cooked += Math.max(
        gain(line => line.isSent),
        0,
      );
      ordered.push([item, Math.max(gain(ALWAYS), 0)]);
      const known = old.flatMap(pricesOf);
      now
        .flatMap(pricesOf)
        .filter(price => !known.includes(price))
        .forEach(price => item.prices.add(price));
    }
    if (change.type === 'refund.give') {
      for (const [id, count] of Object.entries(ledger.stock)) {
        this.refundedToStock[id] =
          (this.refundedToStock[id] ?? 0) + count - stockBefore[id];
      }
    }
    // An edit says what a payment was, and two that say the same do not add up.
    if (change.type !== 'payment.edit') {
      this.moneyCents += moneyHandled(after) - moneyHandled(before);
    }
    return ordered;
  }
}
