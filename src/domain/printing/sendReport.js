import groupBy from 'lodash/groupBy.js';
import {sendText} from '../../localization/printing.js';
import {unitCount} from '../orders/lines.js';
import {addressOf} from './jobs.js';
import {stationOf} from './tickets.js';

/** Those of the queue's jobs that are for these lines' send. */
export function jobsOfSend(lines, jobs) {
  const roundIds = new Set(lines.map(line => line.roundId));
  return jobs.filter(({ticket}) =>
    ticket?.parts.some(part =>
      part.lines.some(line => roundIds.has(line.roundId)),
    ),
  );
}

function fateAt(station, settings, unprinted) {
  if (!station) {
    return 'noTicket';
  }
  if (!addressOf(station, settings)) {
    return 'noPrinter';
  }
  return unprinted.some(job => job.station === station) ? 'waiting' : 'sent';
}

/** What became of the lines of a send, by station: `{message, isOnItsWay}`. */
export function sendReport(lines, settings, jobs) {
  const byStation = groupBy(lines, line => stationOf(line, settings));
  const unprinted = jobsOfSend(lines, jobs);
  const parts = ['kitchen', 'bar', null]
    .filter(station => byStation[station])
    .map(station => ({station, fate: fateAt(station, settings, unprinted)}));
  const sentences = parts.map(({station, fate}) =>
    sendText[fate](unitCount(byStation[station]), station),
  );
  // This comes late, and must be short enough not to push a phone's page down under a finger.
  const isAllWaiting =
    parts.length > 1 && parts.every(({fate}) => fate === 'waiting');
  return {
    message: isAllWaiting
      ? sendText.allWaiting(unitCount(lines))
      : sentences.join('. '),
    isOnItsWay: parts.every(({fate}) => ['sent', 'noTicket'].includes(fate)),
  };
}
