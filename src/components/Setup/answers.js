import isEmpty from 'lodash/isEmpty.js';
import mapKeys from 'lodash/mapKeys.js';
import {tableCountProblem} from 'domain/catalogue/numberedTables';
import {SETUP_IDS} from 'domain/catalogue/setupPlan';
import {orBlank, readTypedRecord} from 'domain/catalogue/typedRecord';
import {createFormat} from 'domain/format';
import {setupText} from 'localization/setup';

export const startingValues = currency => ({
  name: '',
  currency,
  manager: {name: '', pin: '', pinHash: ''},
  receiptHeader: '',
  receiptFooter: '',
  tax: {name: setupText.tax, ratePct: '', inclusive: false},
  tableCount: '1',
});

const within = (group, fields) =>
  mapKeys(fields, (_, name) => `${group}.${name}`);

/** After a restart only the PIN's hash is left, which serves unless a new PIN is typed. */
const withOnePin = ({pin, pinHash, name}) =>
  pin === '' && pinHash ? {name, pinHash} : {name, pin};

function readTableCount(typed, format) {
  const {value, error} = orBlank(format.parseCount, 0)(typed);
  return {value, error: error ?? tableCountProblem(value)};
}

/** What was typed into the wizard as `{answers}` for `finishSetup`, or `{fields}`. */
export function readAnswers({manager, tax, tableCount, ...outlet}, region) {
  const format = createFormat(outlet.currency, region);
  const read = {
    outlet: readTypedRecord('outlet', outlet),
    manager: readTypedRecord('staff', {
      ...withOnePin(manager),
      id: SETUP_IDS.manager,
    }),
    tax: tax.ratePct.trim()
      ? readTypedRecord(
          'tax',
          {...tax, id: SETUP_IDS.tax},
          {ratePct: format.parsePercent},
        )
      : {},
    tables: readTableCount(tableCount, format),
  };
  const fields = {
    ...read.outlet.fields,
    ...within('manager', read.manager.fields),
    ...within('tax', read.tax.fields),
    ...(read.tables.error && {tableCount: read.tables.error}),
  };
  const answers = {
    outlet: read.outlet.record,
    manager: read.manager.record,
    tax: read.tax.record,
    tableCount: read.tables.value,
    region,
  };
  return isEmpty(fields) ? {answers} : {fields};
}
