import {call, getContext, select} from 'redux-saga/effects';
import {businessTime} from 'domain/calendar';
import {selectSettings} from 'store/records/selectors';
import {selectClockOffset} from 'store/session/selectors';

export function* newId() {
  return (yield getContext('ids')).next();
}

/** The device's clock, corrected by its last known offset from the server's. */
export function* now() {
  const clock = yield getContext('clock');
  return clock.now() + (yield select(selectClockOffset));
}

/** The outlet's current business day. */
export function* today() {
  const settings = yield select(selectSettings);
  return businessTime(
    yield call(now),
    settings['region.timeZone'],
    settings['region.dayStart'],
  ).day;
}

export function* reportFault(error, area) {
  (yield getContext('crashReports')).capture(error, {area});
}
