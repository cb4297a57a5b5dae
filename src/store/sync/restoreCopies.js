import {call} from 'redux-saga/effects';
import {keyOf, kindOf} from 'domain/records/kinds';
import {madeAtSeq} from 'domain/records/newestCopy';
import {newId, now} from 'store/context';
import {request} from 'store/session/request';
import {firstBatch} from './batch';
import {postChanges} from './push';

function* restoringChanges(store, snapshot) {
  const onServer = new Map(
    snapshot.map(record => [keyOf(record), madeAtSeq(record)]),
  );
  const newer = [...store.replica.confirmed.values()].filter(
    record =>
      !kindOf(record.kind).ownRow &&
      madeAtSeq(record) > (onServer.get(keyOf(record)) ?? 0),
  );
  // The server compares copies of a bill itself: it may have changed since the restore.
  const bills = yield call([store.records, store.records.readSince], 0);
  const [id, at] = [yield call(newId), yield call(now)];
  return [...newer, ...bills].map((record, index) => ({
    id: `${id}.${index}`,
    type: 'record.restore',
    payload: {kind: record.kind, data: record.data, seq: madeAtSeq(record)},
    at,
  }));
}

/**
 * For a device whose trail does not reach back to the backup, such as one that was paired or
 * upgraded since: it gives the server its copies of records instead.
 */
export function* giveBackCopies(store, epoch) {
  const {ok, data} = yield call(request, {url: '/snapshot'});
  if (!ok) {
    return false;
  }
  const remaining = yield call(restoringChanges, store, data.records);
  while (remaining.length > 0) {
    const changes = remaining.splice(0, firstBatch(remaining).length);
    if (!(yield call(postChanges, {changes, more: true, epoch}))) {
      return false;
    }
  }
  return true;
}
