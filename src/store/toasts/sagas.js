import {call, getContext, select} from 'redux-saga/effects';
import {selectSetting} from 'store/records/selectors';

export function* buzz() {
  if (yield select(selectSetting, 'device.vibrate')) {
    (yield getContext('device')).vibrate();
  }
}

/** `action` is `{label, flow: [saga, ...args]}`: a button on the toast. */
export function* toast({tone, message, action}) {
  const {run} = yield getContext('flows');
  (yield getContext('toaster')).show({
    tone,
    message,
    ...(action && {
      action: {label: action.label, onPress: () => run(...action.flow)},
    }),
  });
  if (tone === 'error') {
    yield call(buzz);
  }
}

export function* toastError(message) {
  yield call(toast, {tone: 'error', message});
}

export function* toastSuccess(message) {
  yield call(toast, {tone: 'success', message});
}
