import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import {ownLines} from '../orders/dishes.js';
import {descendantsOf, payableBillsOf, rootOf} from '../orders/family.js';
import {instructionsOf, unitCount} from '../orders/lines.js';
import {isSamePlace} from '../orders/names.js';
import {linesBeyond} from '../orders/origins.js';
import {relatedOrders} from '../orders/related.js';
import {isAmendable} from '../orders/status.js';
import {billedLines} from '../totals.js';
import {ticketPart, withTicket} from './jobs.js';

// A ticket that has not come out yet follows its dishes, so that it orders only what is still
// wanted, for the table and seat that it is wanted at.

const ORDERS_FOOD = ['kitchen.sent', 'kitchen.fired'];

const roundOf = ({originId, roundId}) => `${originId} ${roundId}`;

const linesOn = ({parts}) => parts.flatMap(({lines}) => lines);

/** The dishes that are still wanted. One that a split shares stays until its last part is voided. */
function wantedOn(order, getOrder) {
  const givenUp = payableBillsOf(order, getOrder)
    .filter(({status}) => status === 'voided')
    .flatMap(ownLines);
  const ordered = (order.status === 'voided' ? [] : billedLines(order)).filter(
    line => line.sentToKitchen || !isAmendable(order),
  );
  return givenUp.length > 0 ? linesBeyond(ordered, givenUp) : ordered;
}

/** All `known` lines of the orders that a ticket's dishes can be on, and those still `wanted`. */
function whereabouts(orders, getOrder) {
  const records = {get: (_, id) => getOrder(id)};
  const roots = uniq(
    orders
      .map(order => rootOf(order, getOrder))
      .flatMap(root => [root, ...relatedOrders(records, root)])
      .map(order => rootOf(order, getOrder)),
  );
  return {
    known: roots
      .flatMap(root => [root, ...descendantsOf(root, getOrder)])
      .flatMap(({lines}) => lines),
    wanted: roots.flatMap(order =>
      wantedOn(order, getOrder).map(line => ({order, line})),
    ),
  };
}

/** How to find a ticket's dish now: for a send by its origin and round, otherwise by its line's id. */
function testFor(type, {originId, roundId, id}, known) {
  const isOrigin = line => line.originId === originId;
  const tests = ORDERS_FOOD.includes(type)
    ? [line => isOrigin(line) && line.roundId === roundId, isOrigin]
    : [line => isOrigin(line) && line.id === id];
  return tests.find(test => known.some(test));
}

/** `entries` are the ticket's `{order, line}` for one dish. One that no order has is left as it is. */
function followed(type, entries, {known, wanted}) {
  const [{line: first}] = entries;
  const isPiece = testFor(type, first, known);
  if (!isPiece) {
    return entries;
  }
  let left = unitCount(entries.map(({line}) => line));
  const pieces = sortBy(
    wanted.filter(({line}) => isPiece(line)),
    piece => !entries.some(({line}) => line.id === piece.line.id),
  );
  return pieces.flatMap(({order, line}) => {
    const qty = Math.min(line.qty, left);
    left -= qty;
    const now = {...first, ...line, qty, share: null, roundId: first.roundId};
    const same = entries.find(
      entry =>
        isSamePlace(entry.order, order) &&
        entry.order.tableLabel === order.tableLabel,
    );
    return qty > 0 ? [{order: same?.order ?? order, line: now}] : [];
  });
}

const entriesOf = ({parts}) =>
  parts.flatMap(({order, lines}) => lines.map(line => ({order, line})));

const placeKey = ({tableId, callNumber, id}) => tableId ?? callNumber ?? id;

/** What a ticket asks for. The order of its rows is no part of that. */
const gistOf = entries =>
  entries
    .map(({order, line}) =>
      JSON.stringify([
        placeKey(order),
        order.tableLabel,
        line.originId,
        line.qty,
        line.seat,
        instructionsOf(line),
      ]),
    )
    .sort()
    .join();

function followTicket(ticket, getOrder) {
  const orders = ticket.parts.map(({order}) => getOrder(order.id));
  if (ticket.type === 'kitchen.voided' || !orders.every(Boolean)) {
    return ticket;
  }
  const found = whereabouts(orders, getOrder);
  const before = entriesOf(ticket);
  const dishes = groupBy(before, ({line}) =>
    ORDERS_FOOD.includes(ticket.type) ? roundOf(line) : `line ${line.id}`,
  );
  const now = Object.values(dishes).flatMap(entries =>
    followed(ticket.type, entries, found),
  );
  if (gistOf(now) === gistOf(before)) {
    return ticket;
  }
  const byPlace = groupBy(now, ({order}) => `at ${placeKey(order)}`);
  const parts = Object.values(byPlace).map(entries =>
    ticketPart(
      entries[0].order,
      entries.map(({line}) => line),
    ),
  );
  return {...ticket, parts, isUpdated: true};
}

function withoutRounds(ticket, rounds) {
  const isKept = line => !rounds.has(roundOf(line));
  if (linesOn(ticket).every(isKept)) {
    return ticket;
  }
  const parts = ticket.parts
    .map(({order, lines}) => ticketPart(order, lines.filter(isKept)))
    .filter(({lines}) => lines.length > 0);
  return {...ticket, parts};
}

/**
 * The jobs that have to change, as they should now be: with no documents if nothing is left.
 * The kitchen needs no word of a void or a move for dishes whose own ticket it has never had.
 */
export function outdatedJobs(jobs, getOrder, context) {
  const waiting = jobs.filter(job => job.ticket && !job.isPrinting);
  const ordersFood = job => ORDERS_FOOD.includes(job.ticket.type);
  const unheardOf = new Set(
    waiting
      .filter(job => ordersFood(job) && !job.mayRepeat)
      .flatMap(job => linesOn(job.ticket).map(roundOf)),
  );
  return waiting.flatMap(job => {
    const needed = ordersFood(job)
      ? job.ticket
      : withoutRounds(job.ticket, unheardOf);
    const ticket = followTicket(needed, getOrder);
    return ticket === job.ticket ? [] : [withTicket(job, ticket, context)];
  });
}
