import * as v from 'valibot';
import {checkLateTicket} from '../../conflicts/kitchenTickets.js';
import {
  instructionsOf,
  isUnsent,
  withLinesChanged,
} from '../../orders/lines.js';
import {listOfLines, Text} from '../../orders/lineSchema.js';
import {CHOICES} from './lineParts.js';
import {redirectLateTicket} from './redirect.js';
import {findUnits, Units, unitsOfLine} from './units.js';

/** What a device told the kitchen to make. */
export const Ticket = listOfLines(
  v.object({
    ...Units.entries,
    name: Text,
    instructions: v.string(),
    seat: CHOICES.seat,
  }),
);

export const decideTicket = (tx, chooseLines) =>
  tx.decide('ticket', () =>
    chooseLines().map(line => ({
      ...unitsOfLine(tx, line),
      name: line.name,
      instructions: instructionsOf(line),
      seat: line.seat,
    })),
  );

/** Marks exactly the quantities that were on the ticket. */
export function markSent(tx, named, ticket, type = 'kitchen.sent') {
  const roundId = tx.derivedId('round');
  const mark = {sentToKitchen: true, isHeld: false, roundId};
  const found = findUnits(tx, named, ticket, isUnsent);
  if (!tx.isFresh) {
    checkLateTicket(
      tx,
      named,
      ticket,
      found.flatMap(({lines}) => lines),
    );
  }
  for (const {order, lines} of found) {
    const saved = tx.save({
      ...withLinesChanged(order, lines, mark),
      lastRoundId: roundId,
    });
    const sent = lines.map(line => ({...line, ...mark}));
    tx.emit({type, order: saved, lines: sent});
    if (!tx.isFresh) {
      redirectLateTicket(tx, ticket, saved, sent);
    }
  }
}

/** A payment or a split that was refused has still printed its ticket, which must not go again. */
export function keepSentMarks(tx) {
  const {orderId, billId = orderId, ticket = []} = tx.change.payload;
  if (ticket.length > 0 && tx.get('order', billId)) {
    markSent(tx, tx.heirOf(billId), ticket);
  }
}
