import {createAction} from '@reduxjs/toolkit';
import {call, cancelled, getContext, put, select} from 'redux-saga/effects';
import {syncText} from 'localization/sync';
import {selectOnline} from 'store/sync/selectors';
import {wentOffline, wentOnline} from 'store/sync/slice';
import {selectServerUrl} from './selectors';

export const tokenRejected = createAction('session/tokenRejected');

function* send(config) {
  const http = yield getContext('http');
  const abort = new AbortController();
  try {
    return yield call(http.request, {...config, signal: abort.signal});
  } catch {
    return {status: 0};
  } finally {
    if (yield cancelled()) {
      abort.abort();
    }
  }
}

/**
 * Calls the server and never throws: `{ok, status, data, message, fields}`, with status 0 for
 * no answer. A call to another `baseURL`, as in signing in, goes without the token.
 */
export function* request(config) {
  const token = !config.baseURL && (yield getContext('credentials')).token;
  const {status, data} = yield call(send, {
    baseURL: yield select(selectServerUrl),
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    ...config,
  });
  // A Wi-Fi login page answers too, but not in JSON.
  const isOurServer =
    status > 0 && status < 500 && (status === 204 || typeof data === 'object');
  if (isOurServer !== (yield select(selectOnline))) {
    yield put(isOurServer ? wentOnline() : wentOffline());
  }
  if (isOurServer && status === 401 && token) {
    yield put(tokenRejected());
  }
  return {
    ok: isOurServer && status < 300,
    status: isOurServer ? status : 0,
    data,
    message: (isOurServer && data?.message) || syncText.unreachable,
    fields: data?.fields ?? {},
  };
}
