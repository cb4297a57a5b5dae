import currencyByCountry from 'country-to-currency';
import {call, getContext, put, select} from 'redux-saga/effects';
import {setupWrites} from 'domain/catalogue/setupPlan';
import {CURRENCIES} from 'domain/format/currencies';
import {regionFromDevice} from 'domain/settings/values';
import {staffEntered} from 'store/session/slice';
import {saveWrites} from './sagas';
import {selectLists} from './selectors';

/** The region settings and the currency that this device suggests. */
export function* guessRegion() {
  const device = yield getContext('device');
  const country = /[-_]([A-Z]{2})(?![A-Za-z])/.exec(device.locale)?.[1];
  const currency = CURRENCIES.find(
    ({code}) => code === currencyByCountry[country],
  );
  return {region: regionFromDevice(device), currency: currency?.code ?? ''};
}

export function* finishSetup(answers) {
  const writes = setupWrites(answers, yield select(selectLists));
  const result = yield call(saveWrites, writes);
  if (result.ok) {
    yield put(staffEntered(answers.manager.id));
    (yield getContext('navigator')).go('Register');
  }
  return result;
}
