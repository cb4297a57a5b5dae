import {createSelector} from '@reduxjs/toolkit';
import {addressOf, STATIONS} from 'domain/printing/jobs';
import {
  selectAll,
  selectCourses,
  selectFormat,
  selectOutlet,
  selectSettings,
} from 'store/records/selectors';
import {selectNamesakes} from 'store/register/menuSelectors';

export const selectPrintJobs = state => state.printJobs;

/** What documents are made with, but for the time. */
export const selectPrintContext = createSelector(
  [
    selectOutlet,
    selectSettings,
    selectFormat,
    selectNamesakes,
    selectCourses,
    state => selectAll(state, 'wording'),
    state => selectAll(state, 'wordingHistory').outlet,
  ],
  (outlet, settings, format, namesakes, courses, wordings, wordingHistory) => ({
    courses,
    outlet,
    settings,
    format,
    namesakes,
    wordings,
    wordingHistory,
  }),
);

const selectFailedTickets = createSelector([selectPrintJobs], jobs =>
  jobs.filter(job => job.isTicket && job.hasFailed),
);

export const selectFailedTicketCount = state =>
  selectFailedTickets(state).length;

export const selectFailedStations = createSelector(
  [selectFailedTickets],
  jobs => STATIONS.filter(station => jobs.some(job => job.station === station)),
);

/** 'failed', 'printing' or 'ready'; nothing on a device that has no printer. */
export function selectPrinterState(state) {
  const jobs = selectPrintJobs(state);
  if (jobs.length > 0) {
    return jobs.some(job => job.hasFailed) ? 'failed' : 'printing';
  }
  const settings = selectSettings(state);
  return STATIONS.some(station => addressOf(station, settings))
    ? 'ready'
    : undefined;
}
