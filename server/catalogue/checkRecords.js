import * as v from 'valibot';
import {
  checkCatalogueWrite,
  worldNeededFor,
} from '../../src/domain/catalogue/check.js';
import {SETTINGS} from '../../src/domain/settings/registry.js';
import {checkSetting} from '../../src/domain/settings/values.js';
import {serverText} from '../../src/localization/server.js';
import {hasBills} from '../bills/billKeys.js';
import {ApiError, fieldError} from '../http/errors.js';
import {liveData} from '../records/queries.js';

const OutletSetting = v.object({
  id: v.picklist(
    SETTINGS.filter(({scope}) => scope === 'outlet').map(({key}) => key),
  ),
});

async function checkSettings(ledger, records) {
  const outlet = await ledger.read('outlet', 'outlet');
  return records.map(record => {
    if (!v.is(OutletSetting, record)) {
      throw fieldError(400, 'invalid', 'id', serverText.settingUnknown);
    }
    const {value, error} = checkSetting(record.id, record.value, outlet);
    if (error) {
      throw fieldError(400, 'invalid', record.id, error);
    }
    return {id: record.id, value};
  });
}

function loadPart({db, outletId}, name) {
  if (name === 'hasBills') {
    return hasBills(db, outletId);
  }
  return liveData(db, outletId, name === 'openOrders' ? 'order' : name);
}

async function checkCatalogue(ledger, kind, records) {
  const world = {outletId: ledger.outletId, list: name => world[name]};
  for (const name of worldNeededFor(kind)) {
    world[name] = await loadPart(ledger, name);
  }
  const {message, fields, ...checked} = checkCatalogueWrite(
    kind,
    records,
    world,
  );
  if (!checked.records) {
    throw new ApiError(400, 'invalid', message, {fields});
  }
  return checked.records;
}

/** Returns the records cleaned, or throws what is wrong with them. */
export const checkRecords = (ledger, kind, records) =>
  kind === 'setting'
    ? checkSettings(ledger, records)
    : checkCatalogue(ledger, kind, records);
