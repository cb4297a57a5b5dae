import sortBy from 'lodash/sortBy.js';
import * as v from 'valibot';
import {orderingText} from '../../../localization/ordering.js';
import {relatedOrders} from '../../orders/related.js';
import {Id, Qty} from '../../limits.js';
import {cutLine, unitCount} from '../../orders/lines.js';
import {listOfLines} from '../../orders/lineSchema.js';
import {isAmendable} from '../../orders/status.js';

// By the time a change is applied, another device may have raised, cut or moved the line that it
// names. So it asks for units of an origin, which every piece of that line shares.

/** `apartIds` are the pieces of that origin which the device knew to be on other bills. */
export const Units = v.object({
  lineId: Id,
  originId: Id,
  qty: Qty,
  apartIds: v.optional(listOfLines(Id)),
});

export const isPieceOf = (units, line) =>
  line.originId === units.originId && !units.apartIds?.includes(line.id);

function piecesElsewhere(tx, line) {
  const order = tx.get('order', tx.change.payload.orderId);
  const hasMoved = order?.movedTo.length + order?.movedFrom.length > 0;
  return (hasMoved ? relatedOrders(tx, tx.heirOf(order.id)) : [])
    .flatMap(({lines}) => lines)
    .filter(({id, originId}) => originId === line.originId && id !== line.id)
    .map(({id}) => id);
}

export function unitsOfLine(tx, line, qty = line.qty) {
  if (qty > line.qty) {
    tx.refuse('notThatMany', orderingText.notThatMany(line.name, line.qty));
  }
  const apartIds = piecesElsewhere(tx, line);
  return {
    lineId: line.id,
    originId: line.originId,
    qty,
    ...(apartIds.length > 0 && {apartIds}),
  };
}

/** Counts `wanted` down as it finds them, and cuts a line that holds more. */
function gather(order, wanted, isEligible) {
  const lines = [...order.lines];
  const found = new Set();
  for (const units of wanted) {
    const pieces = lines.filter(
      line => isPieceOf(units, line) && isEligible(line) && !found.has(line),
    );
    for (const line of sortBy(pieces, ({id}) => id !== units.lineId)) {
      if (units.qty >= line.qty) {
        found.add(line);
      } else if (units.qty > 0) {
        const [part, rest] = cutLine(line, units.qty);
        const piece = {...part, id: units.cutId};
        lines.splice(lines.indexOf(line), 1, piece, rest);
        found.add(piece);
      }
      units.qty = Math.max(units.qty - line.qty, 0);
    }
  }
  return {order: {...order, lines}, lines: [...found]};
}

/**
 * Finds units as whole lines: `[{order, lines}]`, with each order cut as needed and not yet
 * saved. What this order lacks is looked for on the open bills that its lines went to.
 */
export function findUnits(tx, order, units, isEligible) {
  const wanted = units.map((each, index) => ({
    cutId: tx.derivedId(`cut${index}`),
    ...each,
  }));
  const search = orders =>
    orders.filter(isAmendable).map(each => gather(each, wanted, isEligible));
  const here = search([order]);
  const elsewhere =
    unitCount(wanted) > 0 ? search(relatedOrders(tx, order)) : [];
  return [...here, ...elsewhere].filter(({lines}) => lines.length > 0);
}
