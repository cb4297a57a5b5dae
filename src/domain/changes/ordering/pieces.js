import partition from 'lodash/partition.js';
import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {itemsOf, raiseAttention} from '../../conflicts/attention.js';
import {Id, Qty} from '../../limits.js';
import {listOfLines} from '../../orders/lineSchema.js';
import {relatedOrders} from '../../orders/related.js';
import {isAmendable} from '../../orders/status.js';
import {billedLines} from '../../totals.js';
import {lineOn} from './guards.js';

// A change to a whole line is meant for all that its device saw on that line. By the time it is
// applied, another device may have cut the line, to send, move or settle a part of it.

/** `apartIds` are the pieces of the same origin that the device knew as other lines. */
export const SeenLine = v.object({
  originId: Id,
  qty: Qty,
  apartIds: listOfLines(Id),
});

const piecesOf = (tx, named, {originId, apartIds}) =>
  [named, ...relatedOrders(tx, named)]
    .filter(({status}) => status !== 'voided')
    .map(order => ({
      order,
      lines: billedLines(order).filter(
        line => line.originId === originId && !apartIds.includes(line.id),
      ),
    }))
    .filter(({lines}) => lines.length > 0);

export const linesIn = pieces => pieces.flatMap(({lines}) => lines);

function seenLine(tx, order, lineId) {
  const {originId, qty} = lineOn(tx, order, lineId);
  const others = piecesOf(tx, order, {originId, apartIds: [lineId]});
  return {originId, qty, apartIds: linesIn(others).map(({id}) => id)};
}

/** What has become of a line, as `[{order, lines}]`. */
export function findPieces(tx, order, lineId) {
  const seen = tx.decide('seen', () => seenLine(tx, order, lineId));
  const line = billedLines(order).find(({id}) => id === lineId);
  return line?.qty >= seen.qty
    ? [{order, lines: [line]}]
    : piecesOf(tx, order, seen);
}

/** The pieces whose price can still change. The manager hears of those on a settled bill. */
export function toReprice(tx, pieces) {
  const [open, settled] = partition(pieces, ({order}) => isAmendable(order));
  if (open.length === 0) {
    tx.refuse('lineMissing', orderingText.lineMissing);
  }
  if (settled.length > 0) {
    raiseAttention(tx, 'unseen', settled[0].order, {
      items: itemsOf(linesIn(settled)),
      hadOtherCharges: false,
    });
  }
  return open;
}

export const isNamedBy =
  ({lineId, units, seen = units}) =>
  line =>
    line.id === lineId || line.originId === seen?.originId;

/** Rescues a change to a line that has been moved, or gone to a follow-on bill, meanwhile. */
export function followLine(tx, payload, refusal) {
  if (refusal.code === 'splitUndone') {
    tx.giveUp();
  }
  const holder = relatedOrders(tx, tx.order(payload.orderId)).find(
    order => isAmendable(order) && order.lines.some(isNamedBy(payload)),
  );
  payload.orderId = holder?.id ?? tx.giveUp();
  tx.apply();
}
