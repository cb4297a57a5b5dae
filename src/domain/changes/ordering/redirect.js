import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import union from 'lodash/union.js';
import {DAY_MS} from '../../calendar.js';
import {isSent} from '../../orders/lines.js';
import {isSamePlace} from '../../orders/names.js';
import {nameOf} from './place.js';

// The kitchen has to hear when a dish that it has goes to another table or seat. A device prints
// that at once, for the dishes that it knows were sent. Where a send and a move crossed, the later
// of the two leaves the ticket in its device's `lateTickets` record, and that device prints it.

const LATE_KEPT = 30;

function oweTicket(tx, {order, ...event}) {
  const {deviceId: id} = tx.change;
  const earlier = (tx.get('lateTickets', id)?.tickets ?? []).filter(
    ({at}) => tx.at - at < DAY_MS,
  );
  const ticket = {
    id: tx.derivedId(`${event.type}.${order.id}.${event.lines[0].id}`),
    at: tx.at,
    event: {...event, order: {...omit(order, 'totals'), lines: event.lines}},
  };
  tx.put('lateTickets', {id, tickets: [...earlier, ticket].slice(-LATE_KEPT)});
}

function announce(tx, event) {
  const {change} = tx;
  const sent = event.lines.filter(isSent);
  if (tx.isFresh) {
    const rounds = sent.map(line => line.roundId).filter(Boolean);
    change.toldRounds = union(change.toldRounds, rounds);
  }
  const [told, untold] = partition(
    sent,
    ({roundId}) => !roundId || (change.toldRounds?.includes(roundId) ?? true),
  );
  if (told.length > 0) {
    tx.emit({...event, lines: told});
  }
  if (untold.length > 0 && change.deviceId) {
    oweTicket(tx, {...event, lines: untold});
  }
}

const moved = (tx, from, order, lines) => ({
  type: 'kitchen.moved',
  order,
  lines,
  fromLabel: nameOf(tx, from),
});

const reseated = (order, lines, seatBefore) => ({
  type: 'kitchen.reseated',
  order,
  lines: lines
    .map(line => ({...line, fromSeat: seatBefore(line)}))
    .filter(({seat, fromSeat}) => fromSeat !== undefined && seat !== fromSeat),
});

/** These lines have gone from one order to another, or with their order to another place. */
export function tellOfMove(tx, from, order, lines) {
  if (!from.tableId || from.tableId !== order.tableId) {
    announce(tx, moved(tx, from, order, lines));
  }
}

/** Some lines of `order` may be at other seats than they were `before`. */
export function tellOfSeats(tx, before, order) {
  const seats = new Map(before.lines.map(({id, seat}) => [id, seat]));
  announce(
    tx,
    reseated(order, order.lines, ({id}) => seats.get(id)),
  );
}

/** A ticket that was printed earlier covers these lines, which may have gone elsewhere since. */
export function redirectLateTicket(tx, ticket, order, lines) {
  const {place, payload, deviceId} = tx.change;
  if (!place || !deviceId) {
    return;
  }
  const printedFor = {...tx.get('order', payload.orderId), ...place};
  const printedSeat = line =>
    ticket.find(({lineId}) => lineId === line.id)?.seat;
  const event = isSamePlace(printedFor, order)
    ? reseated(order, lines, printedSeat)
    : moved(tx, printedFor, order, lines);
  if (event.lines.length > 0) {
    oweTicket(tx, event);
  }
}
