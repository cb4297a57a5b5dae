import omitBy from 'lodash/omitBy.js';
import pick from 'lodash/pick.js';
import {changedFields} from 'domain/catalogue/edits';

// Lists whose entries stand alone. A product's taxes are one choice: merged, they could double.
const MERGED_LISTS = ['options', 'modifierGroupIds'];

/**
 * `record` without the fields that were left as the form began, so that they cannot overwrite
 * what another device saved meanwhile. `opened` is the record that the form was filled from.
 */
export function editOf(record, {values, startValues, opened}) {
  const changed = changedFields(startValues, values);
  const edit = omitBy(
    record,
    (_, name) => name in startValues && !(name in changed),
  );
  return {...edit, was: pick(pick(opened, MERGED_LISTS), Object.keys(edit))};
}
