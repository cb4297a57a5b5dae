import times from 'lodash/times.js';
import {printingText} from '../../localization/printing.js';
import {preBillOf} from './receipts.js';
import {markedAsRepeat, ticketDocuments, ticketsFor} from './tickets.js';

// A job is `{station, title, documents, opensDrawer?}`. Its printer is looked up when it is
// printed, so that a failed job follows a corrected address. A kitchen job also keeps the
// `ticket` that it was drawn from, so that it can follow its dishes while it waits.

export const STATIONS = ['receipt', 'kitchen', 'bar'];

export const PAPERS = {
  '58 mm': {rollMm: 58, printedMm: 48, dots: 384},
  '80 mm': {rollMm: 80, printedMm: 72, dots: 576},
};

export const addressOf = (station, settings) =>
  settings[`printer.${station}`] ||
  (station === 'bar' ? settings['printer.kitchen'] : '');

export const jobOf = (station, documents, copies = 1) => ({
  station,
  title: documents[0].title,
  documents: times(copies, () => documents).flat(),
});

export const receiptJob = (document, settings) =>
  jobOf('receipt', [document], settings['receipt.copies']);

export const ticketPart = (order, lines) => ({
  order: {...order, totals: null, lines: []},
  lines,
});

const ticketJobs = (event, context) =>
  ticketsFor(event, context).map(({station, lines, documents}) => ({
    ...jobOf(station, documents, context.settings['kitchen.copies']),
    isTicket: true,
    ticket: {
      type: event.type,
      fromLabel: event.fromLabel,
      parts: [ticketPart(event.order, lines)],
    },
  }));

/** A job drawn again from another ticket. It keeps the time of the first. */
export function withTicket(job, ticket, context) {
  const documents = ticket.parts.flatMap(part =>
    ticketDocuments(
      job.station,
      {...ticket, ...part},
      {...context, at: job.at},
    ),
  );
  const copies = context.settings['kitchen.copies'];
  return documents.length > 0
    ? {...job, ...jobOf(job.station, documents, copies), ticket}
    : {...job, documents};
}

function opensDrawer({payment, refund}, settings) {
  const money = payment ?? refund;
  const when = settings['printer.openDrawer'];
  return money && (when === 'always' || (when === 'on cash' && money.isCash));
}

/**
 * What a change's events print by themselves. With no printer there is no job, and so nothing
 * to nag about; `hasDialog` says that receipts need no address, as in a browser.
 */
export function jobsFor(events, context, {hasDialog}) {
  const {settings} = context;
  const hasAddress = station => Boolean(addressOf(station, settings));
  const tickets = events
    .flatMap(event => ticketJobs(event, context))
    .filter(({station}) => hasAddress(station));
  const split =
    settings['split.printAll'] &&
    (hasDialog || hasAddress('receipt')) &&
    events.find(({type}) => type === 'bill.split');
  const needsDrawer =
    !hasDialog &&
    hasAddress('receipt') &&
    events.some(event => opensDrawer(event, settings));
  return [
    ...tickets,
    split &&
      jobOf(
        'receipt',
        split.children.map(child => preBillOf(child, context)),
      ),
    needsDrawer && {
      station: 'receipt',
      title: printingText.drawer,
      documents: [],
      opensDrawer: true,
    },
  ].filter(Boolean);
}

/** What `Printer.print` takes. */
export const printRequest = (job, settings) => ({
  documents:
    job.isTicket && job.mayRepeat
      ? job.documents.map(markedAsRepeat)
      : job.documents,
  opensDrawer: Boolean(job.opensDrawer),
  address: addressOf(job.station, settings),
  paper: PAPERS[settings['printer.paper']],
  feedLines: settings['printer.feedLines'],
  cuts: settings['printer.cut'],
});
