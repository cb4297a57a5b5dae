import {call, delay, race, select, take} from 'redux-saga/effects';
import {jobsOfSend, sendReport} from 'domain/printing/sendReport';
import {selectSettings} from 'store/records/selectors';
import {toast} from 'store/toasts/sagas';
import {selectPrintJobs} from './selectors';
import {jobFinished} from './slice';

// Long enough for a working printer, and short enough that the waiter is still looking.
const PATIENCE_MS = 2000;

function* untilPrinted(lines) {
  while (jobsOfSend(lines, yield select(selectPrintJobs)).length > 0) {
    yield take(jobFinished);
  }
}

/** Says "sent" only once the printers have taken the tickets for these lines. */
export function* tellOfSend(lines) {
  if (lines.length === 0) {
    return;
  }
  yield race([call(untilPrinted, lines), delay(PATIENCE_MS)]);
  const {message, isOnItsWay} = sendReport(
    lines,
    yield select(selectSettings),
    yield select(selectPrintJobs),
  );
  yield call(toast, {tone: isOnItsWay ? 'success' : 'info', message});
}
