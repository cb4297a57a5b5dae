import keyBy from 'lodash/keyBy.js';
import {dishName} from '../menu/naming.js';
import {
  hasInstructions,
  instructionsOf,
  isSent,
  isUnsent,
  unitCount,
} from '../orders/lines.js';
import {linesBeyond} from '../orders/origins.js';
import {relatedOrders} from '../orders/related.js';
import {isAmendable} from '../orders/status.js';
import {billedLines} from '../totals.js';
import {itemsOf, raiseAttention} from './attention.js';

// A ticket is printed before the server hears of it, and cannot be called back. Where it turns
// out to differ from the order, only a person can put the kitchen right.

/** These lines now have a note or options that were on no ticket. */
export function reportChangedDishes(tx, order, lines) {
  if (lines.length > 0) {
    raiseAttention(tx, 'dishChanged', order, {
      items: lines.map(line => ({
        name: dishName(line),
        qty: line.qty,
        instructions: instructionsOf(line),
      })),
    });
  }
}

/** The kitchen is making these, and no bill wants them. */
export function reportSurplus(tx, order, lines) {
  if (lines.length > 0) {
    raiseAttention(tx, 'surplus', order, {items: itemsOf(lines)});
  }
}

/** With no printer, a second send puts no second ticket in the kitchen. */
const printsTickets = tx =>
  Boolean(tx.setting('printer.kitchen') || tx.setting('printer.bar'));

/** An unsent dish on an open bill that this ticket did not mark will have a ticket of its own. */
function surplusOn(tx, order, ticket, marked) {
  const isCovered = (bill, line) =>
    line.sentToKitchen ? !printsTickets(tx) : !isAmendable(bill);
  const covered = [order, ...relatedOrders(tx, order)]
    .filter(({status}) => status !== 'voided')
    .flatMap(bill => billedLines(bill).filter(line => isCovered(bill, line)));
  return linesBeyond(ticket, [...marked, ...covered]);
}

/** Compares a ticket with the order as it now stands, of which it covers `lines`. */
export function checkLateTicket(tx, order, ticket, lines) {
  const isAsPrinted = line =>
    ticket.some(
      ({originId, instructions}) =>
        originId === line.originId && hasInstructions(line, instructions),
    );
  reportChangedDishes(
    tx,
    order,
    lines.filter(line => !isAsPrinted(line)),
  );
  if (unitCount(lines) < unitCount(ticket)) {
    reportSurplus(tx, order, surplusOn(tx, order, ticket, lines));
  }
}

/** A settled line is not cut, so more of one that was sent unseen is marked as sent with it. */
function raisedAfterSending(tx, bill, knownLines) {
  if (tx.handler.printsVoidTicket || tx.change.payload.ticket?.length > 0) {
    return [];
  }
  const sent = knownLines.filter(line => line.sentToKitchen);
  const [shownById, sentById] = [bill.lines, sent].map(all => keyBy(all, 'id'));
  return linesBeyond(
    bill.lines.filter(line => isUnsent(line) && sentById[line.id]),
    sent.filter(({id}) => !shownById[id]?.sentToKitchen),
  );
}

/**
 * Reports where a bill, as the device that settles it had it, differs from what others told the
 * kitchen. The `unseen` lines go to another bill.
 */
export function checkClosingBill(tx, bill, knownLines, unseen) {
  const shown = keyBy(bill.lines, 'id');
  const hasUnseenNote = line =>
    isUnsent(line) &&
    shown[line.id] &&
    instructionsOf(line) !== instructionsOf(shown[line.id]);
  reportChangedDishes(tx, bill, [
    ...knownLines.filter(hasUnseenNote),
    ...raisedAfterSending(tx, bill, knownLines),
  ]);

  // What was sent unseen is on this change's ticket again, or missing from its void ticket.
  const hasTicket = tx.change.payload.ticket?.length > 0;
  if (tx.handler.printsVoidTicket || (hasTicket && printsTickets(tx))) {
    const expected = [...bill.lines, ...unseen].filter(isSent);
    reportSurplus(tx, bill, linesBeyond(knownLines.filter(isSent), expected));
  }
}
