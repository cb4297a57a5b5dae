import cloneDeep from 'lodash/cloneDeep.js';
import get from 'lodash/get.js';
import isEmpty from 'lodash/isEmpty.js';
import set from 'lodash/set.js';
import {parseRecord} from './schemas.js';

/**
 * Turns what was typed into a form into `{record}`, or `{fields}` with a message
 * for every bad field. `readers` names, by dotted path, the fields that hold
 * text where the record has a number, each with a parser from the format.
 */
export function readTypedRecord(kind, typed, readers = {}) {
  // An edited sample is no longer a sample, so removing the sample menu leaves it.
  const record = {...cloneDeep(typed), sample: false};
  const unreadable = {};
  for (const [path, read] of Object.entries(readers)) {
    const {value, error} = read(get(typed, path));
    set(record, path, value);
    if (error) {
      unreadable[path] = error;
    }
  }
  const fields = {...parseRecord(kind, record).fields, ...unreadable};
  return isEmpty(fields) ? {record} : {fields};
}

/** A reader for which an empty field means `blank`. */
export const orBlank = (read, blank) => typed =>
  typed.trim() === '' ? {value: blank} : read(typed);
