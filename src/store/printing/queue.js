import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import {buffers} from 'redux-saga';
import {
  actionChannel,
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
import {outdatedJobs} from 'domain/printing/waitingTickets';
import {printingText} from 'localization/printing';
import {newId, now, reportFault} from 'store/context';
import {outletStore} from 'store/local/sagas';
import {selectOrderFinder, selectSettings} from 'store/records/selectors';
import {outletOpened, recordsShown} from 'store/records/slice';
import {toastError} from 'store/toasts/sagas';
import {selectPrintContext, selectPrintJobs} from './selectors';
import {jobChanged, jobFinished, jobsQueued} from './slice';

const TRIES = 5;
const PAUSE_MS = 2000;
const STORING_MS = 10;
const FOLLOW_MS = 200;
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
export function* onDisk(work) {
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

const selectJob = (state, id) =>
  selectPrintJobs(state).find(job => job.id === id);

/** All of it shows before the disk is waited for, so that no job is printed half changed. */
function* change(changed, finished = []) {
  yield all([
    ...changed.map(job => put(jobChanged(job))),
    ...finished.map(job => put(jobFinished(job))),
  ]);
  yield call(onDisk, rows =>
    Promise.all([
      rows.write(jobRows(changed)),
      rows.remove(finished.map(keyOf)),
    ]),
  );
}

export function* retryJob({id}) {
  const job = yield select(selectJob, id);
  if (job?.hasFailed) {
    yield call(change, [{...job, hasFailed: false}]);
  }
}

export function* dismissJob(job) {
  yield call(change, [], [job]);
}

const selectOutdatedJobs = state =>
  outdatedJobs(
    selectPrintJobs(state),
    selectOrderFinder(state),
    selectPrintContext(state),
  );

function* followDishes() {
  if ((yield select(selectOutdatedJobs)).length === 0) {
    return;
  }
  // A void shows before its own ticket is queued, and the two tickets have to change together.
  const {queue} = yield call(outletStore);
  do {
    yield delay(STORING_MS);
  } while (queue.made.number !== queue.stored.number);
  const outdated = yield select(selectOutdatedJobs);
  yield call(change, ...partition(outdated, job => job.documents.length > 0));
}

function* keepTicketsCurrent() {
  const news = yield actionChannel(
    [recordsShown, jobsQueued, jobChanged],
    buffers.sliding(1),
  );
  while (true) {
    yield take(news);
    if ((yield select(selectPrintJobs)).some(job => job.ticket)) {
      yield delay(FOLLOW_MS);
      yield call(followDishes);
    }
  }
}

/** One try. Returns the job if it still has to be printed. */
function* tryToPrint(printer, id) {
  yield call(followDishes);
  const job = yield select(selectJob, id);
  if (!job) {
    return undefined;
  }
  try {
    yield put(jobChanged({...job, isPrinting: true}));
    yield call(printer.print, printRequest(job, yield select(selectSettings)));
    yield call(dismissJob, job);
    return undefined;
  } catch (error) {
    const unprinted = error.mayHavePrinted ? {...job, mayRepeat: true} : job;
    yield put(jobChanged(unprinted));
    return unprinted;
  }
}

function* print({id}) {
  const printer = yield getContext('printer');
  const {retryPauseMs = PAUSE_MS} = printer;
  let job = yield call(tryToPrint, printer, id);
  for (let tries = 1; job && tries < TRIES; tries += 1) {
    yield delay(retryPauseMs);
    job = yield call(tryToPrint, printer, id);
  }
  if (job) {
    yield call(toastError, printingText.failed(job.title));
    yield job.opensDrawer
      ? call(dismissJob, job)
      : call(change, [{...job, hasFailed: true}]);
  }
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
  yield all([
    call(keepTicketsCurrent),
    ...STATIONS.map(station => call(serve, station)),
  ]);
}
