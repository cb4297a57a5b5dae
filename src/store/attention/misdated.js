import {call, select} from 'redux-saga/effects';
import {countOf} from 'domain/conflicts/misdated';
import {clockText} from 'localization/clocks';
import {perform} from 'store/changes/sagas';
import {askToConfirm} from 'store/prompts/sagas';
import {selectFormat} from 'store/records/selectors';
import {toastSuccess} from 'store/toasts/sagas';
import {resolveEntry} from './sagas';

/** A change for each bill keeps each one small. What is not moved stays on the entry. */
export function* moveToDay(entry, {shiftMs, days}) {
  const what = [
    countOf(entry),
    clockText.days(days, yield select(selectFormat)),
  ];
  if (!(yield call(askToConfirm, clockText.confirmMove(...what)))) {
    return;
  }
  for (const {orderId} of entry.bills) {
    const payload = {orderId, attentionId: entry.id, shiftMs};
    if (!(yield call(perform, 'bill.redate', payload)).ok) {
      return;
    }
  }
  yield call(toastSuccess, clockText.moved(...what));
}

export function* keepDates(entry) {
  if (yield call(askToConfirm, clockText.confirmKeep)) {
    yield call(resolveEntry, entry, 'seen');
  }
}
