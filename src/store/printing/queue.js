import sortBy from 'lodash/sortBy';
import {
  all,
  call,
  delay,
  getContext,
  put,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';
import {jobsFor, printRequest, STATIONS} from 'domain/printing/jobs';
import {printingText} from 'localization/printing';
import {newId, now, reportFault} from 'store/context';
import {outletStore} from 'store/local/sagas';
import {selectSettings} from 'store/records/selectors';
import {outletOpened} from 'store/records/slice';
import {toastError} from 'store/toasts/sagas';
import {selectPrintContext, selectPrintJobs} from './selectors';
import {jobChanged, jobFinished, jobsQueued} from './slice';

const TRIES = 5;
const PAUSE_MS = 2000;
const KEY_START = 'print/';

const keyOf = job => KEY_START + job.id;

/** A drawer must never spring open later, so its job is not kept. */
export const jobRows = jobs =>
  jobs.filter(job => !job.opensDrawer).map(job => [keyOf(job), job]);

export function* printContext() {
  return {...(yield select(selectPrintContext)), at: yield call(now)};
}

function* numbered(jobs) {
  const [id, at] = [yield call(newId), yield call(now)];
  return jobs.map((job, index) => ({...job, id: `${id}.${index}`, at}));
}

/** The jobs of a change. They are stored in its own write, so that no crash loses a ticket. */
export function* jobsOfEvents(events) {
  if (events.length === 0) {
    return [];
  }
  const jobs = jobsFor(
    events,
    yield call(printContext),
    yield getContext('printer'),
  );
  return yield call(numbered, jobs);
}

// Printing goes on when the disk does not.
function* onDisk(work) {
  try {
    return yield call(work, (yield call(outletStore)).rows);
  } catch (error) {
    return yield call(reportFault, error, 'printing');
  }
}

export function* enqueue(job) {
  const jobs = yield call(numbered, [job]);
  yield call(onDisk, rows => rows.write(jobRows(jobs)));
  yield put(jobsQueued(jobs));
}

function* change(job) {
  yield call(onDisk, rows => rows.write(jobRows([job])));
  yield put(jobChanged(job));
}

export function* retryJob(job) {
  yield call(change, {...job, hasFailed: false});
}

export function* dismissJob(job) {
  yield put(jobFinished(job));
  yield call(onDisk, rows => rows.remove([keyOf(job)]));
}

function* print(queued) {
  const printer = yield getContext('printer');
  const {retryPauseMs = PAUSE_MS} = printer;
  let job = queued;
  for (let tries = 1; tries <= TRIES; tries += 1) {
    try {
      yield call(
        printer.print,
        printRequest(job, yield select(selectSettings)),
      );
      yield call(dismissJob, job);
      return;
    } catch (error) {
      job = error.mayHavePrinted ? {...job, mayRepeat: true} : job;
      yield delay(tries < TRIES ? retryPauseMs : 0);
    }
  }
  yield call(job.opensDrawer ? dismissJob : change, {...job, hasFailed: true});
  yield call(toastError, printingText.failed(job.title));
}

function* serve(station) {
  while (true) {
    const jobs = yield select(selectPrintJobs);
    const job = jobs.find(each => each.station === station && !each.hasFailed);
    yield job ? call(print, job) : take([jobsQueued, jobChanged]);
  }
}

function* resumeStoredJobs() {
  const stored = yield call(onDisk, async rows =>
    rows.read(await rows.keysStartingWith(KEY_START)),
  );
  // The app may have stopped between printing a job and crossing it off.
  const jobs = sortBy(stored, ['at', 'id']).map(job =>
    job.hasFailed ? job : {...job, mayRepeat: true},
  );
  yield put(jobsQueued(jobs));
}

/** A line of jobs for each station, so that a dead receipt printer never holds up the kitchen. */
export function* watchPrintQueue() {
  yield takeEvery(outletOpened, resumeStoredJobs);
  yield all(STATIONS.map(station => call(serve, station)));
}
