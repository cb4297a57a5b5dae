import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {unitsOf} from '../orders/origins.js';
import {relatedOrders} from '../orders/related.js';
import {billedLines} from '../totals.js';
import {raiseAttention} from './attention.js';
import {holderOf} from './holder.js';

// Two valid changes can add up to what neither device meant, such as two refunds of one complaint. So
// a change carries a `tally` of how it left the bill, and the manager is told if a replay differs.

const timesDone = records =>
  uniqBy(records, ({by}) => `${by?.deviceId} ${by?.at}`).length;

/** The tally of a change that takes units away: how many of them it left. */
export const UNITS_LEFT = {
  what: 'items',
  count: (tx, order) =>
    sumBy([order, ...relatedOrders(tx, order)], each =>
      unitsOf(billedLines(each), tx.change.payload.units?.originId),
    ),
  isCrossed: (tally, expected) => tally < expected,
  details(tx, order, left) {
    const {units} = tx.change.payload;
    const {name} = tx
      .writtenOrders()
      .flatMap(({before}) => before?.lines ?? [])
      .find(({originId}) => originId === units.originId);
    return {name, left, expected: tx.change.tally};
  },
};

/** The tally of a change that adds a record to the bill: how many times that has been done. */
export const pilingUp = (what, recordsOf, centsOf) => ({
  what,
  count: (_, order) => timesDone(recordsOf(order)),
  isCrossed: (tally, expected) => expected > 0 && tally > expected,
  details: (_, order) => ({amountCents: centsOf(order)}),
});

export const tallyAfter = tx => tx.handler.tally?.count(tx, holderOf(tx));

export function reportCrossing(tx) {
  const expected = tx.change.tally;
  const watch = tx.handler.tally;
  if (!watch || expected === undefined || tx.writes.length === 0) {
    return;
  }
  const tally = tallyAfter(tx);
  if (watch.isCrossed(tally, expected)) {
    const order = holderOf(tx);
    const details = watch.details(tx, order, tally);
    raiseAttention(tx, 'crossed', order, {what: watch.what, ...details});
  }
}
