import mapValues from 'lodash/mapValues';
import {call, getContext, put, select} from 'redux-saga/effects';
import {SETUP_IDS} from 'domain/catalogue/setupPlan';
import {settingOf} from 'domain/settings/registry';
import {setupValueOf} from 'domain/settings/setupValues';
import {
  checkChosenSetting,
  kindNamedBy,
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

/** Every setting's default, with this device's own name and those that set-up chose. */
function* readDefaults() {
  const device = yield getContext('device');
  const taxes = yield select(selectList, 'tax');
  const firstValues = {
    ...mapValues(yield select(selectAll, 'setting'), setupValueOf),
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

/**
 * Checks, has approved and stores a value: `{ok: true}` or `{ok: false, message}`, with the
 * `inDoubt` value if the server did not answer. With the list that was `seen`, only the
 * difference is saved.
 */
export function* saveSetting(key, input, seen) {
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
    const record = {id: key, value, was: seen && {value: seen}};
    const {isInDoubt, ...saved} = yield call(
      saveRecords,
      'setting',
      [record],
      managerId,
    );
    return isInDoubt ? {...saved, inDoubt: {value}} : saved;
  }
  const result = yield call(saveDeviceSetting, key, value);
  if (key === 'device.name') {
    yield put(deviceRenamed());
  }
  return result;
}

/** For a save whose row is no longer on screen to show why it failed. */
export function* tellNotSaved(key, {message, inDoubt}) {
  const {label} = settingOf(key);
  yield call(
    toastError,
    inDoubt
      ? settingsText.inDoubt(label)
      : settingsText.notSaved(label, message),
  );
}

function* undoReset(key, value) {
  const result = yield call(saveSetting, key, value);
  if (!result.ok) {
    yield call(tellNotSaved, key, result);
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
