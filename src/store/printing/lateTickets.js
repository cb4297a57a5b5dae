import {actionChannel, call, put, select, take} from 'redux-saga/effects';
import {selectRecord} from 'store/records/selectors';
import {recordsShown} from 'store/records/slice';
import {selectDevice} from 'store/session/selectors';
import {jobRows, jobsOfEvents, onDisk} from './queue';
import {jobsQueued} from './slice';

const QUEUED_KEY = 'lateTicketIds';

function* queueLateTickets() {
  const device = yield select(selectDevice);
  const record = yield select(selectRecord, 'lateTickets', device?.id);
  const stored =
    record && (yield call(onDisk, rows => rows.read([QUEUED_KEY])));
  if (!stored) {
    return;
  }
  const [queuedIds = []] = stored;
  const due = record.tickets.filter(({id}) => !queuedIds.includes(id));
  if (due.length > 0) {
    const jobs = yield call(
      jobsOfEvents,
      due.map(({event}) => event),
    );
    const ids = record.tickets.map(({id}) => id);
    yield call(onDisk, rows =>
      rows.write([...jobRows(jobs), [QUEUED_KEY, ids]]),
    );
    yield put(jobsQueued(jobs));
  }
}

/** Prints, once each, the move tickets that the server found this device to owe. */
export function* watchLateTickets() {
  const news = yield actionChannel(
    action =>
      recordsShown.match(action) &&
      action.payload.some(({kind}) => kind === 'lateTickets'),
  );
  while (true) {
    yield take(news);
    yield call(queueLateTickets);
  }
}
