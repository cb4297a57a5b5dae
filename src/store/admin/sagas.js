import {call, select} from 'redux-saga/effects';
import {sortsAfterMove} from 'domain/catalogue/arrange';
import {deletionOf} from 'domain/catalogue/deletion';
import {nameOf, startingTaxIds} from 'domain/catalogue/records';
import {
  sampleMenuWrites,
  sampleRemovalWrites,
} from 'domain/catalogue/sampleMenu';
import {UNLOCKED} from 'domain/staff/lockout';
import {manageText} from 'localization/manage';
import {askToConfirm, requireManager} from 'store/prompts/sagas';
import {saveRecords} from 'store/records/sagas';
import {selectOutlet, selectSettings} from 'store/records/selectors';
import {toastError, toastSuccess} from 'store/toasts/sagas';
import {selectLists} from './selectors';

/** Saves `[kind, records]` pairs in order, and stops at the first that fails. */
export function* saveWrites(writes, managerId) {
  const needed = writes.filter(([, records]) => records.length > 0);
  for (const [done, [kind, records]] of needed.entries()) {
    const result = yield call(saveRecords, kind, records, managerId);
    if (!result.ok) {
      return done > 0 && !result.isInDoubt
        ? {...result, message: manageText.partlySaved(result.message)}
        : result;
    }
  }
  return {ok: true};
}

function* saveAndTell(writes, {success, managerId} = {}) {
  const result = yield call(saveWrites, writes, managerId);
  if (!result.ok) {
    yield call(toastError, result.message);
  } else if (success) {
    yield call(toastSuccess, success);
  }
  return result;
}

/** Asks first, saying what else it affects. Backing out gives `{ok: false}` with no message. */
export function* deleteRecord(kind, record) {
  const {affected} = deletionOf(kind, record, yield select(selectLists));
  const isSure = yield call(askToConfirm, {
    title: manageText.deleteTitle(nameOf(record)),
    message: manageText.deleteMessage(kind, affected),
    action: manageText.delete,
  });
  if (!isSure) {
    return {ok: false};
  }
  // Another device may have moved things in or out while the question stood.
  const now = deletionOf(kind, record, yield select(selectLists));
  return now.affected > affected
    ? yield call(deleteRecord, kind, record)
    : yield call(saveWrites, now.writes);
}

/** `move` is 'up', 'down' or 'top'. */
export function* moveRecord(kind, id, move) {
  const sorts = sortsAfterMove(kind, id, move, yield select(selectLists));
  const edits = sorts.map(each => (each.id === id ? {...each, was: {}} : each));
  yield call(saveAndTell, [[kind, edits]]);
}

export function* unlockStaff(id) {
  yield call(saveAndTell, [['staff', [{id, ...UNLOCKED, was: {}}]]]);
}

export function* addSampleMenu() {
  const managerId = yield call(requireManager, manageText.sample.add);
  if (!managerId) {
    return {ok: false};
  }
  const list = yield select(selectLists);
  const {currency} = yield select(selectOutlet);
  const taxIds = startingTaxIds(yield select(selectSettings), list('tax'));
  const writes = sampleMenuWrites({currency, taxIds}, list);
  return yield call(saveAndTell, writes, {
    success: manageText.sample.added,
    managerId,
  });
}

export function* removeSampleMenu() {
  if (yield call(askToConfirm, manageText.sample.confirmRemoval)) {
    const writes = sampleRemovalWrites(yield select(selectLists));
    yield call(saveAndTell, writes, {success: manageText.sample.removed});
  }
}
