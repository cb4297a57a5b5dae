import {eventChannel} from 'redux-saga';
import {call, getContext, select, takeEvery} from 'redux-saga/effects';
import {orderTitle} from 'domain/orders/names';
import {keyOf} from 'domain/records/kinds';
import {syncText} from 'localization/sync';
import {selectSettings} from 'store/records/selectors';
import {selectDevice, selectStaff} from 'store/session/selectors';
import {toast} from 'store/toasts/sagas';

const TOPIC = 'order.changedElsewhere';
// Several taps on another device give one notice, not one each.
const QUIET_MS = 20_000;

const changedElsewhere = (before, after, deviceId) =>
  Object.entries(after.seen).some(
    ([id, number]) => id !== deviceId && number !== before.seen[id],
  );

function* notifyOnce(recordId, notice) {
  const times = yield getContext('noticeTimes');
  const now = (yield getContext('timekeeper')).now();
  times.forEach((at, id) => now - at < QUIET_MS || times.delete(id));
  if (!times.has(recordId)) {
    times.set(recordId, now);
    (yield getContext('notifier')).notify(TOPIC, notice);
  }
}

/** Call it before `records` are confirmed: it compares them with what the device held. */
export function* tellStaff(store, records) {
  const staff = yield select(selectStaff);
  const device = yield select(selectDevice);
  const settings = yield select(selectSettings);
  for (const record of records.filter(each => staff && store.isNewer(each))) {
    const {kind, id, data} = record;
    const before = store.replica.confirmed.get(keyOf(record))?.data;
    const urgent = kind === 'attention' && syncText.urgent[data.type];
    const words =
      urgent &&
      !data.resolvedAt &&
      urgent(orderTitle(data.bill, settings), data);
    if (words) {
      yield call(notifyOnce, id, {orderId: data.orderId, ...words});
    } else if (
      kind === 'order' &&
      settings['device.notifyChanges'] &&
      before?.waiterId === staff.id &&
      changedElsewhere(before, data, device.id)
    ) {
      const body = syncText.changedBody(orderTitle(before, settings));
      yield call(notifyOnce, id, {
        orderId: id,
        title: syncText.changedTitle,
        body,
      });
    }
  }
}

export function* watchNotices() {
  const notifier = yield getContext('notifier');
  const notices = eventChannel(emit => notifier.subscribe(TOPIC, emit));
  yield takeEvery(notices, function* showNotice({body}) {
    yield call(toast, {tone: 'info', message: body});
  });
}
