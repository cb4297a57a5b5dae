import {call, select} from 'redux-saga/effects';
import {syncText} from 'localization/sync';
import {selectOnline} from 'store/sync/selectors';
import {request} from './request';

/** The result of a write that the server may or may not have carried out. */
export const IN_DOUBT = {
  ok: false,
  isInDoubt: true,
  message: syncText.unanswered,
  fields: {},
};

/** As `request`, for a write that is harmless twice: a lost answer is asked for again. */
export function* repeatableWrite(config) {
  const wasOnline = yield select(selectOnline);
  const first = yield call(request, config);
  if (first.status) {
    return first;
  }
  if (!wasOnline) {
    return {...first, message: syncText.adminOffline};
  }
  const second = yield call(request, config);
  return second.status ? second : IN_DOUBT;
}
