import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {unitsOf} from '../orders/origins.js';
import {relatedOrders} from '../orders/related.js';
import {paidCents} from '../orders/status.js';
import {refundedCents} from '../payments/records.js';
import {billedLines} from '../totals.js';
import {raiseAttention} from './attention.js';
import {holderOf} from './holder.js';

// Two changes can each be right, and add up to what neither device meant. So a change carries a
// tally of how it left the bill, and the manager hears if it comes out otherwise.

const timesDone = records =>
  uniqBy(records, ({by}) => `${by?.deviceId} ${by?.at}`).length;

const ITEMS = {
  what: 'items',
  tally: (tx, order) =>
    sumBy([order, ...relatedOrders(tx, order)], each =>
      unitsOf(billedLines(each), tx.change.payload.units?.originId),
    ),
  isCrossed: (tally, expected) => tally < expected,
  details(tx, order, left) {
    const {units} = tx.change.payload;
    const {name} = tx.writes
      .filter(({kind}) => kind === 'order')
      .flatMap(({id}) => tx.source.get('order', id)?.lines ?? [])
      .find(({originId}) => originId === units.originId);
    return {name, left, expected: tx.change.tally};
  },
};

const pilingUp = (what, recordsOf, centsOf) => ({
  what,
  tally: (_, order) => timesDone(recordsOf(order)),
  isCrossed: (tally, expected) => expected > 0 && tally > expected,
  details: (_, order) => ({amountCents: centsOf(order)}),
});

const discountsOn = order =>
  [order, ...billedLines(order)].map(each => each.discount).filter(Boolean);

const WATCHED = new Map([
  ['line.remove', ITEMS],
  ['line.void', ITEMS],
  [
    'discount.set',
    pilingUp('discounts', discountsOn, ({totals}) => totals.discountCents),
  ],
  ['refund.give', pilingUp('refunds', ({refunds}) => refunds, refundedCents)],
  [
    'payment.edit',
    pilingUp(
      'edits',
      ({payments}) => payments.flatMap(({edits}) => edits),
      paidCents,
    ),
  ],
]);

/** Undefined for a kind of change that cannot add up with another. */
export const tallyAfter = tx =>
  WATCHED.get(tx.change.type)?.tally(tx, holderOf(tx));

/** Call it once a change has been replayed. */
export function reportCrossing(tx) {
  const {type, tally: expected} = tx.change;
  const watch = WATCHED.get(type);
  if (!watch || expected === undefined || tx.writes.length === 0) {
    return;
  }
  const tally = tallyAfter(tx);
  if (watch.isCrossed(tally, expected)) {
    const order = holderOf(tx);
    raiseAttention(tx, 'crossed', order, {
      what: watch.what,
      ...watch.details(tx, order, tally),
    });
  }
}
