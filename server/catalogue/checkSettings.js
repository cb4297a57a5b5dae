import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import * as v from 'valibot';
import {mergeList} from '../../src/domain/catalogue/edits.js';
import {isActiveManager} from '../../src/domain/catalogue/roles.js';
import {COURSE_NAMES, coursesAfter} from '../../src/domain/menu/courseList.js';
import {SETTINGS} from '../../src/domain/settings/registry.js';
import {keepingSetupValue} from '../../src/domain/settings/setupValues.js';
import {
  checkChosenSetting,
  kindNamedBy,
  settingValue,
} from '../../src/domain/settings/values.js';
import {serverText} from '../../src/localization/server.js';
import {liveData} from '../records/queries.js';
import {refusedRecord} from './refusedRecord.js';

const OutletSetting = v.object({
  id: v.picklist(
    SETTINGS.filter(({scope}) => scope === 'outlet').map(({key}) => key),
  ),
});

function valueOrRefusal(id, {value, error}) {
  if (error) {
    throw refusedRecord(id, {[id]: error});
  }
  return value;
}

/** Returns the settings' records as they are to be stored, or throws what is wrong with them. */
export async function checkSettings(ledger, records) {
  const outlet = await ledger.read('outlet', 'outlet');
  const recordsOf = memoize(
    async kind =>
      kind && keyBy(await liveData(ledger.db, ledger.outletId, kind), 'id'),
  );
  const isSetUp = Object.values(await recordsOf('staff')).some(isActiveManager);
  const checked = [];
  for (const record of records) {
    if (!v.is(OutletSetting, record)) {
      throw refusedRecord(record?.id, {id: serverText.settingUnknown});
    }
    const {id, was} = record;
    const stored = await ledger.read('setting', id);
    const current = settingValue(id, stored?.value, outlet);
    const wanted = valueOrRefusal(
      id,
      mergeList(was?.value, record.value, current),
    );
    const named = await recordsOf(kindNamedBy(id));
    const value = valueOrRefusal(
      id,
      checkChosenSetting(id, wanted, outlet, named),
    );
    const courses = id === COURSE_NAMES && coursesAfter(stored, value);
    const next = {id, value, ...(courses && {courses})};
    checked.push(isSetUp ? keepingSetupValue(next, stored) : next);
  }
  return checked;
}
