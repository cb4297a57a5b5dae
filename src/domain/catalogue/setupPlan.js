import {setupText} from '../../localization/setup.js';
import {freeTableLabels} from './numberedTables.js';
import {deleted} from './records.js';

// Fixed ids let a second try overwrite what a failed one left behind.
export const SETUP_IDS = {manager: 'first-manager', tax: 'first-tax'};
const TABLE_PREFIX = 'first-table-';

const METHODS = [
  {id: 'cash', name: setupText.cash, isCash: true},
  {id: 'card', name: setupText.card},
];

function floorWrites(tableCount, list) {
  const area = list('area')[0] ?? {id: 'main', name: setupText.area};
  const added = freeTableLabels(1, tableCount, list('table')).map(label => ({
    id: TABLE_PREFIX + label,
    areaId: area.id,
    label,
    deleted: false,
  }));
  const unwanted = list('table').filter(
    ({id, label}) => id.startsWith(TABLE_PREFIX) && Number(label) > tableCount,
  );
  return [
    ['area', added.length > 0 ? [area] : []],
    ['table', [...added, ...unwanted.map(deleted)]],
  ];
}

/**
 * The writes that set an outlet up, as `[kind, records]` in the order to save
 * them. The manager comes last, since having one is what ends the wizard.
 */
export function setupWrites({outlet, manager, tax, tableCount, region}, list) {
  const earlierTax = list('tax').filter(({id}) => id === SETUP_IDS.tax);
  const settings = {...region, 'tax.defaultForNewProducts': tax?.id ?? null};
  return [
    ['outlet', [outlet]],
    ['paymentMethod', list('paymentMethod').length > 0 ? [] : METHODS],
    ['tax', tax ? [{...tax, deleted: false}] : earlierTax.map(deleted)],
    ...floorWrites(tableCount, list),
    ['setting', Object.entries(settings).map(([id, value]) => ({id, value}))],
    ['staff', [{...manager, role: 'manager'}]],
  ];
}
