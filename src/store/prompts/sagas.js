import {call, put, select, take} from 'redux-saga/effects';
import {selectActingManagerId} from 'store/session/selectors';
import {phaseReached, staffLeft} from 'store/session/slice';
import {promptAnswered, promptShown, selectPrompt} from './slice';

/** Puts a question to the staff, and returns the answer or, if they back out, `undefined`. */
export function* ask(prompt) {
  // A double tap asks once.
  if (yield select(selectPrompt)) {
    return undefined;
  }
  try {
    yield put(promptShown(prompt));
    const action = yield take([promptAnswered, staffLeft, phaseReached]);
    return promptAnswered.match(action) ? action.payload : undefined;
  } finally {
    if (yield select(selectPrompt)) {
      yield put(promptAnswered());
    }
  }
}

/** `prompt` is `{title, message, action}`. */
export function* askToConfirm(prompt) {
  return yield call(ask, {kind: 'confirm', ...prompt});
}

/** A manager's id: of the one at the till, or else of one who enters their PIN. */
export function* requireManager(title) {
  return (
    (yield select(selectActingManagerId)) ??
    (yield call(ask, {kind: 'manager', title}))
  );
}
