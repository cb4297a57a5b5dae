import memoize from 'lodash/memoize';
import {call, getContext, put, select} from 'redux-saga/effects';
import {SETUP_IDS} from 'domain/catalogue/setupPlan';
import {settingOf} from 'domain/settings/registry';
import {
  checkChosenSetting,
  kindNamedBy,
  regionFromDevice,
  resolveSettings,
} from 'domain/settings/values';
import {settingsText} from 'localization/settings';
import {requireManager} from 'store/prompts/sagas';
import {saveDeviceSetting, saveRecords} from 'store/records/sagas';
import {
  selectAll,
  selectList,
  selectOutlet,
  selectSetting,
} from 'store/records/selectors';
import {selectStaff} from 'store/session/selectors';
import {selectOnline} from 'store/sync/selectors';
import {toast, toastError} from 'store/toasts/sagas';
import {deviceRenamed} from './deviceName';
import {defaultsFound} from './slice';

// Intl is slow to ask, and Settings would ask it at every visit.
const regionOf = memoize(regionFromDevice);

/** Every setting's default, with those that come from this device or from setup. */
function* readDefaults() {
  const device = yield getContext('device');
  const taxes = yield select(selectList, 'tax');
  const firstValues = {
    ...regionOf(device),
    'device.name': yield call([device, device.name]),
    'tax.defaultForNewProducts': taxes.find(({id}) => id === SETUP_IDS.tax)?.id,
  };
  return resolveSettings(firstValues, yield select(selectOutlet));
}

export function* findDefaults() {
  yield put(defaultsFound(yield call(readDefaults)));
}

function* approverOf(label) {
  // A field that is left because the till locked must not ask over the PIN screen.
  return (yield select(selectStaff))
    ? yield call(requireManager, settingsText.approveChange(label))
    : undefined;
}

/** Checks, has approved and stores a value: `{ok: true}` or `{ok: false, message}`. */
export function* saveSetting(key, input) {
  const {value, error} = checkChosenSetting(
    key,
    input,
    yield select(selectOutlet),
    yield select(selectAll, kindNamedBy(key)),
  );
  if (error) {
    return {ok: false, message: error};
  }
  const {scope, needsManager, label} = settingOf(key);
  if (scope === 'outlet' && !(yield select(selectOnline))) {
    return {ok: false, message: settingsText.needsConnection};
  }
  const managerId = needsManager && (yield call(approverOf, label));
  if (needsManager && !managerId) {
    return {ok: false, message: settingsText.notApproved};
  }
  if (scope === 'outlet') {
    return yield call(saveRecords, 'setting', [{id: key, value}], managerId);
  }
  const result = yield call(saveDeviceSetting, key, value);
  if (key === 'device.name') {
    yield put(deviceRenamed());
  }
  return result;
}

/** For a save whose row is no longer on screen to show why it failed. */
export function* tellNotSaved(key, why) {
  const message = settingsText.notSaved(settingOf(key).label, why);
  yield call(toastError, message);
}

function* undoReset(key, value) {
  const {ok, message} = yield call(saveSetting, key, value);
  if (!ok) {
    yield call(tellNotSaved, key, message);
  }
}

/** One tap can wipe a long list, so a reset offers to be undone. */
export function* resetSetting(key) {
  const {label, setBy} = settingOf(key);
  const before = yield select(selectSetting, key);
  const value = setBy ? (yield call(readDefaults))[key] : null;
  const result = yield call(saveSetting, key, value);
  if (result.ok) {
    yield call(toast, {
      tone: 'success',
      message: settingsText.wasReset(label),
      action: {label: settingsText.undo, flow: [undoReset, key, before]},
    });
  }
  return result;
}
