import * as v from 'valibot';
import {clockText} from '../../../localization/clocks.js';
import {businessTime} from '../../calendar.js';
import {CLOCK_TOLERANCE_MS} from '../../clocks.js';
import {closeAttention} from '../../conflicts/attention.js';
import {Id, Instant} from '../../limits.js';
import {withDatesMoved} from '../../orders/dates.js';

function moveBill(tx, {redated = [], ...order}, move) {
  const {from, to, shiftMs} = move;
  if (to + shiftMs > tx.at + CLOCK_TOLERANCE_MS || from + shiftMs < 0) {
    tx.refuse('impossibleDate', clockText.impossibleDate);
  }
  const zone = tx.setting('region.timeZone');
  const dayStart = tx.setting('region.dayStart');
  const timeOf = at => businessTime(at, zone, dayStart);
  tx.save({
    ...withDatesMoved(order, {...move, timeOf}),
    updatedAt: tx.at,
    redated: [...redated, {...move, by: tx.stamp()}],
  });
}

function takeOffList(tx, entry, bill) {
  const left = {...entry, bills: entry.bills.filter(each => each !== bill)};
  if (left.bills.length > 0) {
    tx.put('attention', left);
  } else {
    closeAttention(tx, left, 'moved');
  }
}

/** Moves one bill of a `misdated` entry, with all that its wrong clock dated on it. */
export const redateBill = {
  schema: v.object({
    orderId: Id,
    attentionId: Id,
    shiftMs: v.optional(v.pipe(v.number(), v.safeInteger())),
    span: v.nullish(v.object({from: Instant, to: Instant, madeOn: Id})),
  }),
  reads: {attentionId: 'attention'},
  apply(tx, {orderId, attentionId}) {
    tx.requireManager(clockText.moveTitle);
    const order = tx.order(orderId);
    const entry = tx.get('attention', attentionId);
    const bill = entry?.bills?.find(each => each.orderId === orderId);
    const listed = bill && {from: bill.from, to: bill.to, madeOn: entry.madeOn};
    // It travels with the change, as a restored server may have lost the entry.
    const decided = tx.decide('span', () => listed);
    const shiftMs = tx.decide('shiftMs', () => entry?.shiftMs);
    const isMovedAlready = order.redated?.some(
      ({from}) => !decided || from === decided.from,
    );
    if (!bill && isMovedAlready) {
      return;
    }
    if (!decided || shiftMs === null) {
      tx.refuse('notMisdated', clockText.notMisdated);
    }
    moveBill(tx, order, {...(listed ?? decided), shiftMs});
    if (bill) {
      takeOffList(tx, entry, bill);
    }
  },
};
