import currencyByCountry from 'country-to-currency';
import {call, getContext, put} from 'redux-saga/effects';
import {setupWrites} from 'domain/catalogue/setupPlan';
import {CURRENCIES} from 'domain/format/currencies';
import {regionFromDevice} from 'domain/settings/values';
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
  const result = yield call(saveWrites, setupWrites(answers, list));
  if (result.ok) {
    yield put(staffEntered(answers.manager.id));
    yield call(goTo, 'Register');
  }
  return result;
}
