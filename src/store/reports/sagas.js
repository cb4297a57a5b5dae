import {call, getContext, select} from 'redux-saga/effects';
import {DAY_MS} from 'domain/calendar';
import {reportCsv} from 'domain/reports/csv';
import {figuresOfDay} from 'domain/reports/days';
import {totalOf} from 'domain/reports/figures';
import {summaryDocument} from 'domain/reports/summaryDocument';
import {reportTables} from 'domain/reports/tables';
import {reportText} from 'localization/reports';
import {now, reportFault, today} from 'store/context';
import {printDocument} from 'store/printing/sagas';
import {readHeldBills} from 'store/records/sagas';
import {
  selectFormat,
  selectOutlet,
  selectSettings,
} from 'store/records/selectors';
import {request} from 'store/session/request';
import {selectOnline, selectWaitingCount} from 'store/sync/selectors';
import {toastError} from 'store/toasts/sagas';

// Longer than any business day, even one in which the clocks go back.
const TODAY_AT_MOST_MS = 2 * DAY_MS;

function* figuresFromServer({from, to}) {
  // Counted before asking: a change that is sent meanwhile may still miss the answer.
  const unsent = yield select(selectWaitingCount);
  const {ok, data} = yield call(request, {url: '/reports', params: {from, to}});
  return ok
    ? {figures: data, warning: unsent > 0 ? reportText.unsent(unsent) : null}
    : undefined;
}

function* figuresFromDevice(day) {
  const since = (yield call(now)) - TODAY_AT_MOST_MS;
  const orders = yield call(readHeldBills, {since});
  return {figures: figuresOfDay(orders, day), warning: reportText.deviceOnly};
}

function* findFigures(range) {
  const day = yield call(today);
  if (range.from !== day || range.to !== day) {
    return yield call(figuresFromServer, range);
  }
  const isOnline = yield select(selectOnline);
  return (
    (isOnline && (yield call(figuresFromServer, range))) ||
    (yield call(figuresFromDevice, day))
  );
}

/**
 * `{from, to, tables, hasBills, warning}`, where the warning says what the figures may lack.
 * Undefined if they need the server and it does not answer.
 */
export function* loadReport({from, to}) {
  const found = yield call(findFigures, {from, to});
  const settings = yield select(selectSettings);
  const format = yield select(selectFormat);
  return (
    found && {
      from,
      to,
      tables: reportTables(found.figures, settings, format),
      hasBills: totalOf(found.figures, 'bills') > 0,
      warning: found.warning,
    }
  );
}

export function* exportReport(report) {
  const share = yield getContext('share');
  const settings = yield select(selectSettings);
  const format = yield select(selectFormat);
  try {
    yield call([share, share.file], reportCsv(report, settings, format));
  } catch (error) {
    yield call(reportFault, error, 'sharing');
    yield call(toastError, reportText.exportFailed);
  }
}

export function* printSummary(report) {
  const document = summaryDocument(report, {
    outletName: (yield select(selectOutlet)).name,
    at: yield call(now),
    format: yield select(selectFormat),
  });
  yield call(printDocument, document);
}
