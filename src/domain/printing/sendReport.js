import groupBy from 'lodash/groupBy.js';
import {sendText} from '../../localization/printing.js';
import {unitCount} from '../orders/lines.js';
import {addressOf} from './jobs.js';
import {stationOf} from './tickets.js';

function fateAt(station, settings, jobs) {
  if (!station) {
    return 'noTicket';
  }
  const address = addressOf(station, settings);
  if (!address) {
    return 'noPrinter';
  }
  const isStuck = job =>
    job.hasFailed && addressOf(job.station, settings) === address;
  return jobs.some(isStuck) ? 'waiting' : 'sent';
}

/** What became of the lines of a send, by station: `{message, isOnItsWay}`. */
export function sendReport(lines, settings, jobs) {
  const byStation = groupBy(lines, line => stationOf(line, settings));
  const parts = ['kitchen', 'bar', null]
    .filter(station => byStation[station])
    .map(station => ({station, fate: fateAt(station, settings, jobs)}));
  return {
    message: parts
      .map(({station, fate}) =>
        sendText[fate](unitCount(byStation[station]), station),
      )
      .join('. '),
    isOnItsWay: parts.every(({fate}) => ['sent', 'noTicket'].includes(fate)),
  };
}
