import keyBy from 'lodash/keyBy.js';
import {instructionsOf, isSent, isUnsent, unitCount} from '../orders/lines.js';
import {relatedOrders} from '../orders/related.js';
import {billedLines} from '../totals.js';
import {itemsOf, raiseAttention} from './attention.js';
import {linesBeyond} from './units.js';

// A ticket is printed before the server hears of it, and cannot be called back. Where it turns
// out to differ from the order, only a person can put the kitchen right.

/** These lines now have a note or options that were on no ticket. */
export function reportChangedDishes(tx, order, lines) {
  if (lines.length > 0) {
    raiseAttention(tx, 'dishChanged', order, {
      items: lines.map(line => ({
        name: line.name,
        qty: line.qty,
        instructions: instructionsOf(line),
      })),
    });
  }
}

function reportSurplus(tx, order, lines) {
  if (lines.length > 0) {
    raiseAttention(tx, 'surplus', order, {items: itemsOf(lines)});
  }
}

function surplusOn(tx, order, ticket) {
  // With no printer, a second send puts no second ticket in the kitchen.
  const isPrinted = tx.setting('printer.kitchen') || tx.setting('printer.bar');
  const wanted = [order, ...relatedOrders(tx, order)]
    .filter(({status}) => status !== 'voided')
    .flatMap(billedLines)
    .filter(line => !(isPrinted && line.sentToKitchen));
  return linesBeyond(ticket, wanted);
}

/** Compares a ticket with the order as it now stands, of which it covers `lines`. */
export function checkLateTicket(tx, order, ticket, lines) {
  const isAsPrinted = line =>
    ticket.some(
      ({originId, instructions}) =>
        originId === line.originId && instructions === instructionsOf(line),
    );
  reportChangedDishes(
    tx,
    order,
    lines.filter(line => !isAsPrinted(line)),
  );
  if (unitCount(lines) < unitCount(ticket)) {
    reportSurplus(tx, order, surplusOn(tx, order, ticket));
  }
}

/** Compares a bill, as the device that settles it held it, with its lines as others left them. */
export function checkClosingBill(tx, bill, knownLines) {
  const shown = keyBy(bill.lines, 'id');
  const known = knownLines.filter(line => shown[line.id]);
  const hasUnseenNote = line =>
    isUnsent(line) && instructionsOf(line) !== instructionsOf(shown[line.id]);
  reportChangedDishes(tx, bill, known.filter(hasUnseenNote));
  // A void calls off only what its device knew to be in the kitchen.
  if (tx.change.type === 'bill.void') {
    reportSurplus(
      tx,
      bill,
      known
        .filter(isSent)
        .map(({id}) => shown[id])
        .filter(isUnsent),
    );
  }
}
