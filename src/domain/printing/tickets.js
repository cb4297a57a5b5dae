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
};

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
    under(line.seat && orderText.seat(line.seat)),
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

/** What an event tells the kitchen and the bar: `[{station, documents}]`. */
export function ticketsFor(event, context) {
  const {settings, namesakes = []} = context;
  const banner =
    settings['kitchen.enabled'] && BANNERS[event.type]?.(event, settings);
  if (!banner) {
    return [];
  }
  const isIn = (key, line) => settings[key].includes(line.categoryId);
  const byStation = groupBy(
    event.lines.filter(line => !isIn('kitchen.skipCategories', line)),
    line => (isIn('kitchen.barCategories', line) ? 'bar' : 'kitchen'),
  );
  const shared = sharedNames([...namesakes, ...event.order.lines]);
  return Object.entries(byStation).map(([station, lines]) => ({
    station,
    documents: linesPerTicket(lines, settings).map(each =>
      ticketOf({order: event.order, banner, station}, each, {
        ...context,
        shared,
      }),
    ),
  }));
}

/** For a ticket that may have come out before a failure or a restart. */
export const markedAsRepeat = document => ({
  ...document,
  rows: [heading(ticketText.mayRepeat), ...document.rows],
});
