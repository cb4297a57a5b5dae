import min from 'lodash/min';
import {call} from 'redux-saga/effects';
import {request} from 'store/session/request';
import {giveBackCopies} from './restoreCopies';
import {untilDone} from './retry';
import {fetchPiece} from './trail';

const PAGES_AT_ONCE = 50;
// About 7 seconds, in which a device that has the whole trail may come back.
const TRIES_BEFORE_COPIES = 4;

/**
 * Goes back through the trail until the server knows it. Returns the server's answer with the
 * first page that it lacks as `lostFrom`, if the trail reaches back that far, and as `kept` the
 * part of the trail that is still the server's own.
 */
function* findLoss({trailRows, synced: {trail}}) {
  let starts = [{number: trail.last + 1, from: trail.mark}];
  let lostFrom;
  while (true) {
    const marks = starts.map(({from}) => from);
    const config = {method: 'post', url: '/trail/find', data: {marks}};
    const {ok, data} = yield call(request, config);
    if (!ok) {
      return undefined;
    }
    lostFrom ??= starts.find((_, at) => data.fates[at] !== 'lost')?.number;
    const shared = starts.find((_, at) => data.fates[at] === 'kept');
    const last = (shared ?? starts.at(-1)).number - 1;
    const first = Math.max(trail.first, last - PAGES_AT_ONCE + 1);
    const pages = shared ? [] : yield call([trailRows, 'read'], first, last);
    // A page that is missing ends the trail there.
    const whole = pages.slice(pages.lastIndexOf(undefined) + 1).reverse();
    if (whole.length === 0) {
      const kept = shared && {...trail, last, mark: shared.from};
      return {...data, lostFrom, kept};
    }
    starts = whole.map(({from}, back) => ({number: last - back, from}));
  }
}

/** Returns the last answer. Each request presents the mark of the one before, in case of a second loss. */
function* giveBackPages(store, {lostFrom, mark}) {
  const {trail, epoch: heldEpoch} = store.synced;
  let answer = {ok: true, data: {mark}};
  for (let number = lostFrom; answer.ok && number <= trail.last; number += 1) {
    const [{pieces}] = yield call([store.trailRows, 'read'], number, number);
    const more = number < trail.last || store.unanswered(1).length > 0;
    answer = yield call(request, {
      method: 'post',
      url: '/trail',
      data: {trail: answer.data.mark, heldEpoch, pieces, more},
    });
  }
  return answer;
}

/** The server's new trail takes the place of the lost one in one write, so that one is always whole. */
function* adoptHistory(store, {kept, epoch, seen, lostAfter}) {
  const pieces = [];
  do {
    const after = (pieces.at(-1) ?? kept)?.mark;
    const piece = yield call(fetchPiece, after, seen, epoch);
    if (!piece) {
      return false;
    }
    pieces.push(piece);
  } while (pieces.at(-1).more);
  yield call([store, store.beginEpoch], {
    kept,
    pieces,
    epoch,
    lostAfter: min([lostAfter, store.synced.lostAfter]),
  });
  return true;
}

function* giveBack(store, progress) {
  const loss = yield call(findLoss, store);
  if (!loss) {
    return false;
  }
  const {epoch, kept, lostFrom} = loss;
  const {trail} = store.synced;
  const takesCopies = loss.copiedEpoch > store.synced.epoch;
  if (lostFrom > trail.last || (lostFrom && !takesCopies && !progress.failed)) {
    const {ok, status, data} = yield call(giveBackPages, store, loss);
    progress.failed = status === 400;
    const lostAfter = Math.min(loss.keptSeq ?? 0, store.synced.cursor);
    const news = {kept, epoch, seen: data?.mark, lostAfter};
    return ok && (yield call(adoptHistory, store, news));
  }
  progress.tries += 1;
  const mayBeHelped =
    !takesCopies &&
    store.replica.list('device').length > 1 &&
    (progress.tries <= TRIES_BEFORE_COPIES || loss.isReplaying);
  return (
    !mayBeHelped &&
    (yield call(giveBackCopies, store, epoch)) &&
    (yield call(adoptHistory, store, {epoch}))
  );
}

/** After the server went back in time, gives it what this device has seen and it lost. */
export function* giveBackWhatWasLost(store) {
  yield call(untilDone, giveBack, store, {tries: 0});
}
