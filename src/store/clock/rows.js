import {call, getContext} from 'redux-saga/effects';

/** The row from which the time goes on after a restart. */
export function* clockRow() {
  const timekeeper = yield getContext('timekeeper');
  timekeeper.now();
  return ['clock', {...timekeeper.state}];
}

export function* openClock(store) {
  // Release 1.0.0 kept only an offset.
  const offset = store.synced.clockOffset ?? 0;
  const [stored = {offset, heardOffset: offset}] = yield call(store.rows.read, [
    'clock',
  ]);
  const timekeeper = yield getContext('timekeeper');
  timekeeper.open(stored, () => ({
    first: store.synced.answeredThrough + 1,
    next: store.made.number + 1,
  }));
  // The steady clock counts from the first reading.
  timekeeper.now();
}
