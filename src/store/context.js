import {call, getContext, select} from 'redux-saga/effects';
import {businessDayEnd, businessTime} from 'domain/calendar';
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

/** The instant, its business day, and when that day ends. */
export function* present() {
  const settings = yield select(selectSettings);
  const at = yield call(now);
  const clock = [at, settings['region.timeZone'], settings['region.dayStart']];
  return {
    at,
    day: businessTime(...clock).day,
    dayEnd: businessDayEnd(...clock),
  };
}

/** The outlet's current business day. */
export function* today() {
  return (yield call(present)).day;
}

export function* reportFault(error, area) {
  (yield getContext('crashReports')).capture(error, {area});
}
