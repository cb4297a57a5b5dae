import {call, getContext, select} from 'redux-saga/effects';
import {businessDayEnd, businessTime} from 'domain/calendar';
import {selectSettings} from 'store/records/selectors';

export function* newId() {
  return (yield getContext('ids')).next();
}

/** The outlet's time, whatever the device's own clock does. */
export function* now() {
  return (yield getContext('timekeeper')).now();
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
