import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import * as v from 'valibot';
import {
  checkCatalogueWrite,
  worldNeededFor,
} from '../../src/domain/catalogue/check.js';
import {COURSE_NAMES, coursesAfter} from '../../src/domain/menu/courseList.js';
import {SETTINGS} from '../../src/domain/settings/registry.js';
import {
  checkChosenSetting,
  kindNamedBy,
} from '../../src/domain/settings/values.js';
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
  const recordsOf = memoize(
    async kind =>
      kind && keyBy(await liveData(ledger.db, ledger.outletId, kind), 'id'),
  );
  const checked = [];
  for (const record of records) {
    if (!v.is(OutletSetting, record)) {
      throw fieldError(400, 'invalid', 'id', serverText.settingUnknown);
    }
    const {id} = record;
    const named = await recordsOf(kindNamedBy(id));
    const {value, error} = checkChosenSetting(id, record.value, outlet, named);
    if (error) {
      throw fieldError(400, 'invalid', id, error);
    }
    const courses =
      id === COURSE_NAMES &&
      coursesAfter(await ledger.read('setting', id), value);
    checked.push({id, value, ...(courses && {courses})});
  }
  return checked;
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
