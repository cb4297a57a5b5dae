import currencyByCountry from 'country-to-currency';
import {call, getContext, put} from 'redux-saga/effects';
import {isActiveManager} from 'domain/catalogue/roles';
import {setupWrites} from 'domain/catalogue/setupPlan';
import {CURRENCIES} from 'domain/format/currencies';
import {regionFromDevice} from 'domain/settings/values';
import {hashPin} from 'domain/staff/pin';
import {setupText} from 'localization/setup';
import {reportFault} from 'store/context';
import {outletStore} from 'store/local/sagas';
import {goTo} from 'store/navigation/sagas';
import {request} from 'store/session/request';
import {staffEntered} from 'store/session/slice';
import {saveWrites} from './sagas';

/** The region settings and the currency that this device suggests. */
export function* guessRegion() {
  const device = yield getContext('device');
  const country = /[-_]([A-Z]{2})(?![A-Za-z])/.exec(device.locale)?.[1];
  const currency = CURRENCIES.find(
    ({code}) => code === currencyByCountry[country],
  );
  return {region: regionFromDevice(device), currency: currency?.code ?? ''};
}

const DRAFT_ROW = 'setupDraft';

/** A draft is a convenience: a failing store must not stand in the way of setting up. */
function* withRows(use) {
  const {rows} = yield call(outletStore);
  try {
    return yield call(use, rows);
  } catch (error) {
    yield call(reportFault, error, 'storage');
  }
}

/** `{step, values}` as the wizard was left, if it was. */
export function* readSetupDraft() {
  return (yield call(withRows, rows => rows.read([DRAFT_ROW])))?.[0];
}

/** Keeps the wizard's answers for a restart, but never the PIN as it was typed. */
export function* keepSetupDraft(step, values) {
  const draft = {
    step,
    values: {...values, manager: {...values.manager, pin: ''}},
  };
  yield call(withRows, rows => rows.write([[DRAFT_ROW, draft]]));
}

export function* hashSetupPin(pin) {
  return hashPin(pin.trim(), (yield getContext('openOutlet')).id);
}

export function* finishSetup(answers) {
  // Only the server knows how far an earlier try got.
  const snapshot = yield call(request, {url: '/snapshot'});
  if (!snapshot.ok) {
    return snapshot;
  }
  const list = wanted =>
    snapshot.data.records
      .filter(({kind, data}) => kind === wanted && !data.deleted)
      .map(({data}) => data);
  if (list('staff').some(isActiveManager)) {
    return {ok: false, message: setupText.doneAlready};
  }
  const {ok, message} = yield call(saveWrites, setupWrites(answers, list));
  if (ok) {
    yield put(staffEntered(answers.manager.id));
    yield call(goTo, 'Register');
    yield call(withRows, rows => rows.remove([DRAFT_ROW]));
  }
  // The errors by field are left out, since those fields may be on another step.
  return {ok, message};
}
