import * as v from 'valibot';
import {checkLateTicket} from '../../conflicts/kitchenTickets.js';
import {
  instructionsOf,
  isUnsent,
  withLinesChanged,
} from '../../orders/lines.js';
import {listOfLines, Text} from '../../orders/lineSchema.js';
import {linesBeyond} from '../../orders/origins.js';
import {CHOICES} from './lineParts.js';
import {redirectLateTicket} from './redirect.js';
import {markShares} from './sharedDishes.js';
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
  const isOnTicket = dish =>
    ticket.some(
      ({originId, qty}) => originId === dish.originId && qty >= dish.qty,
    );
  const shared = markShares(tx, named, isOnTicket, mark);
  const found = findUnits(
    tx,
    named,
    shared.length > 0 ? linesBeyond(ticket, shared) : ticket,
    isUnsent,
  );
  if (!tx.isFresh) {
    checkLateTicket(tx, named, ticket, [
      ...shared,
      ...found.flatMap(({lines}) => lines),
    ]);
  }
  const tell = (order, lines) => {
    tx.emit({type, order, lines});
    if (!tx.isFresh) {
      redirectLateTicket(tx, ticket, order, lines);
    }
  };
  if (shared.length > 0) {
    tell(tx.order(named.id), shared);
  }
  for (const {order, lines} of found) {
    const saved = tx.save({
      ...withLinesChanged(order, lines, mark),
      lastRoundId: roundId,
    });
    tell(
      saved,
      lines.map(line => ({...line, ...mark})),
    );
  }
}

/** A payment or a split that was refused has still printed its ticket, which must not go again. */
export function keepSentMarks(tx) {
  const {orderId, billId = orderId, ticket = []} = tx.change.payload;
  if (ticket.length > 0 && tx.get('order', billId)) {
    markSent(tx, tx.heirOf(billId), ticket);
  }
}
