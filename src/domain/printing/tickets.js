import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import times from 'lodash/times.js';
import uniq from 'lodash/uniq.js';
import {dotted} from '../../localization/common.js';
import {orderText} from '../../localization/ordering.js';
import {ticketText} from '../../localization/printing.js';
import {dishName, sharedNames} from '../menu/naming.js';
import {courseOf, coursePlace} from '../orders/courses.js';
import {modifierNames, quantityText} from '../orders/lineText.js';
import {guestsOnBill} from '../orders/guests.js';
import {orderTitle} from '../orders/names.js';
import {lineCents} from '../pricing.js';
import {centred, documentOf, heading, textRow} from './document.js';

// Past this, a ticket for each unit would only empty the roll.
const MOST_SINGLE_TICKETS = 20;

const BANNERS = {
  'kitchen.sent': () => [],
  'kitchen.fired': () => [heading(ticketText.fired)],
  'kitchen.voided': (_, settings) =>
    settings['kitchen.voidTickets'] && [heading(ticketText.voided)],
  'kitchen.moved': ({fromLabel}, settings) =>
    settings['kitchen.moveTickets'] && [
      heading(ticketText.moved(fromLabel)),
      centred(ticketText.alreadyOrdered),
    ],
  'kitchen.reseated': (_, settings) =>
    settings['kitchen.moveTickets'] && [
      heading(ticketText.reseated),
      centred(ticketText.alreadyOrdered),
    ],
};

const seatOrTable = seat =>
  seat ? orderText.seat(seat) : ticketText.wholeTable;

const seatText = ({seat, fromSeat = seat}) =>
  fromSeat === seat
    ? seat && orderText.seat(seat)
    : ticketText.seatWas(seatOrTable(seat), seatOrTable(fromSeat));

function dishRows(line, {settings, format, shared}) {
  const cents = lineCents(line);
  const under = (text, isBold) => textRow(text, {isIndented: true, isBold});
  return [
    textRow(dishName(line, shared), {
      lead: quantityText(line),
      isBold: true,
      ...(settings['kitchen.largeText'] && {size: 'double'}),
      ...(settings['kitchen.showPrices'] && {amount: format.amount(cents)}),
    }),
    under(seatText(line)),
    ...modifierNames(line).map(name => under(name)),
    under(line.note, true),
  ];
}

function dishSections(lines, context) {
  const categoryOf = line =>
    context.settings['kitchen.groupByCategory'] ? line.categoryName : '';
  const placeOf = line => coursePlace(line, context.courses);
  const courseName = line => courseOf(line, context.courses)?.name;
  const groups = groupBy(
    sortBy(lines, placeOf),
    line => `${courseName(line)}/${categoryOf(line)}`,
  );
  return Object.values(groups).map(group => [
    centred(dotted(courseName(group[0]), categoryOf(group[0])), {isBold: true}),
    ...group.flatMap(line => dishRows(line, context)),
  ]);
}

function linesPerTicket(lines, settings) {
  if (!settings['kitchen.ticketPerItem']) {
    return [lines];
  }
  return lines.flatMap(line =>
    line.qty > MOST_SINGLE_TICKETS
      ? [[line]]
      : times(line.qty, () => [{...line, qty: 1}]),
  );
}

function ticketOf({order, banner, station}, lines, context) {
  const {settings, format, at} = context;
  const [name, title] = [
    ticketText.stations[station],
    orderTitle(order, settings),
  ];
  const guests = guestsOnBill(order) && orderText.guests(guestsOnBill(order));
  const takers = uniq(lines.map(line => line.orderedBy ?? order.waiterName));
  return documentOf(ticketText.title(name, title), [
    banner,
    [
      heading(title),
      centred(
        dotted(
          name,
          guests,
          settings['kitchen.showWaiter'] && takers.join(', '),
        ),
      ),
      centred(format.dateTime(at)),
    ],
    ...dishSections(lines, context),
  ]);
}

const bannerOf = (event, settings) =>
  settings['kitchen.enabled'] && BANNERS[event.type]?.(event, settings);

/** 'kitchen', 'bar', or null for what needs no ticket. */
export function stationOf({categoryId}, settings) {
  if (settings['kitchen.skipCategories'].includes(categoryId)) {
    return null;
  }
  return settings['kitchen.barCategories'].includes(categoryId)
    ? 'bar'
    : 'kitchen';
}

/** The paper for an event whose lines are all of one station. */
export function ticketDocuments(station, event, context) {
  const {settings, namesakes = []} = context;
  const {order, lines, isUpdated} = event;
  const banner = [
    ...(bannerOf(event, settings) || []),
    isUpdated && centred(ticketText.updated, {isBold: true}),
  ];
  const shared = sharedNames([...namesakes, ...order.lines]);
  return linesPerTicket(lines, settings).map(each =>
    ticketOf({order, banner, station}, each, {...context, shared}),
  );
}

/** What an event tells the kitchen and the bar: `[{station, lines, documents}]`. */
export function ticketsFor(event, context) {
  const {settings} = context;
  if (!bannerOf(event, settings)) {
    return [];
  }
  const byStation = groupBy(
    event.lines.filter(line => stationOf(line, settings)),
    line => stationOf(line, settings),
  );
  return Object.entries(byStation).map(([station, lines]) => ({
    station,
    lines,
    documents: ticketDocuments(station, {...event, lines}, context),
  }));
}

/** For a ticket that may have come out before a failure or a restart. */
export const markedAsRepeat = document => ({
  ...document,
  rows: [heading(ticketText.mayRepeat), ...document.rows],
});
