import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import {LIMITS} from '../limits.js';
import {billedLines} from '../totals.js';

/** The seats that these lines are billed to, lowest first. */
export const seatsUsed = lines =>
  sortBy(uniq(billedLines({lines}).flatMap(({seat}) => seat ?? [])));

/** `seatFor` gives each seat its new number, or none if the line is to be the whole table's. */
export const reseated = (lines, seatFor) =>
  lines.map(line =>
    line.seat ? {...line, seat: seatFor(line.seat) || null} : line,
  );

/** Seats for guests who sit down after `offset` others. With no offset, no guests came. */
export const seatsAfter = offset => seat =>
  offset !== null && seat + offset <= LIMITS.guests && seat + offset;

export const seatsUpTo = guestCount => seat => seat <= guestCount && seat;

/** Guests who take a table of their own are numbered from 1. */
export function seatsFromOne(lines) {
  const seats = seatsUsed(lines);
  return seat => seats.indexOf(seat) + 1;
}

/** At a table with other guests, an item never lands on a seat that has ordered for itself. */
export function seatsFreeAt(order) {
  const taken = seatsUsed(order.lines);
  return seat => !taken.includes(seat) && seatsUpTo(order.guestCount)(seat);
}
