import {call, put} from 'redux-saga/effects';
import {request} from 'store/session/request';
import {restoreNoticed} from './slice';

// A device stores no record before it has the part of the audit trail that led to it. So it can
// give a restored server every change that its own changes built on, whoever made them.

/** As `request`, presenting the mark `trail`. The answer then has the `piece` that follows it. */
export function* requestAfter(trail, config) {
  const where = config.data ? 'data' : 'params';
  const answer = yield call(request, {
    ...config,
    [where]: {...config[where], trail},
  });
  if (answer.status === 412) {
    yield put(restoreNoticed());
  }
  const piece = answer.status && answer.data?.trail;
  return {...answer, piece: piece ? {...piece, asked: trail} : undefined};
}

/** The piece after the mark `trail`, from a server in this `epoch` whose trail also has the mark `seen`. */
export function* fetchPiece(trail, seen, epoch) {
  const config = {url: '/trail', params: {seen}};
  const {piece, data} = yield call(requestAfter, trail, config);
  if (piece && data.epoch !== epoch) {
    yield put(restoreNoticed());
    return undefined;
  }
  return piece;
}

/** Brings the trail up to the present, and returns whether it could. */
export function* catchUpTrail(store, seen) {
  while (true) {
    const {trail, epoch} = store.synced;
    const piece = yield call(fetchPiece, trail.mark, seen, epoch);
    if (!piece) {
      return false;
    }
    const isTaken = yield call([store, store.extendTrail], piece);
    if (isTaken && !piece.more) {
      return true;
    }
  }
}

/**
 * Runs `write(piece)`, a write of the store that takes the answer's piece along. If that is not
 * the whole of what the device lacks, the trail is caught up first. Returns whether it was written.
 */
export function* storeWithTrail(store, piece, write) {
  return (
    (!piece.more && (yield call(write, piece))) ||
    ((yield call(catchUpTrail, store, piece.mark)) && (yield call(write)))
  );
}
