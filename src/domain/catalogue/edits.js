import intersection from 'lodash/intersection.js';
import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import pickBy from 'lodash/pickBy.js';
import {catalogueText as text} from '../../localization/catalogue.js';
import {nameOf} from './records.js';

// An edit holds only the changed fields, and `was`. `was` means that the record must still exist, and
// has each changed list as the sender saw it, so that two edits of a list can be merged.

// No list may be longer, and a longer one is refused unmerged.
const LONGEST_LIST = 200;

const keyOf = entry => entry?.id ?? entry;
const byKey = list => new Map(list.map(entry => [keyOf(entry), entry]));
const isShortList = list => Array.isArray(list) && list.length <= LONGEST_LIST;

/** The fields of `after` that differ from `before`. */
export const changedFields = (before, after) =>
  pickBy(after, (value, field) => !isEqual(value, before[field]));

function mergedKeys(seen, wanted, stored) {
  const staying = stored.filter(
    key => wanted.includes(key) || !seen.includes(key),
  );
  const isRearranged = !isEqual(
    intersection(seen, wanted),
    intersection(wanted, seen),
  );
  const arranged = isRearranged ? intersection(wanted, staying) : [];
  const keys = staying.map(key =>
    isRearranged && wanted.includes(key) ? arranged.shift() : key,
  );
  wanted.forEach((key, at) => {
    if (!seen.includes(key) && !keys.includes(key)) {
      const next = wanted.slice(at).find(later => keys.includes(later));
      keys.splice(
        next === undefined ? keys.length : keys.indexOf(next),
        0,
        key,
      );
    }
  });
  return keys;
}

/**
 * Does to the `stored` list what turned `seen` into `wanted`: `{value}`, or `{error}` if an
 * entry that was edited is gone. Doing it twice changes nothing more.
 */
export function mergeList(seen, wanted, stored) {
  if (![seen, wanted, stored].every(isShortList) || isEqual(seen, stored)) {
    return {value: wanted};
  }
  const [old, mine, theirs] = [seen, wanted, stored].map(byKey);
  const isEdited = key => old.has(key) && !isEqual(old.get(key), mine.get(key));
  const lost = [...mine.keys()].find(key => isEdited(key) && !theirs.has(key));
  if (lost !== undefined) {
    return {error: text.gone(old.get(lost).name)};
  }
  const entryOf = key =>
    isPlainObject(mine.get(key))
      ? {
          ...theirs.get(key),
          ...changedFields(old.get(key) ?? {}, mine.get(key)),
        }
      : (theirs.get(key) ?? mine.get(key));
  const keys = mergedKeys(...[old, mine, theirs].map(map => [...map.keys()]));
  return {value: keys.map(entryOf)};
}

/** The fields that a write lays over the `stored` record: `{value}` or `{error}`. */
export function fieldsToWrite({was, ...fields}, stored) {
  if (!isPlainObject(was)) {
    return {value: fields};
  }
  if (!stored || stored.deleted) {
    return {error: text.gone(stored && nameOf(stored))};
  }
  for (const name of intersection(Object.keys(was), Object.keys(fields))) {
    const {value, error} = mergeList(was[name], fields[name], stored[name]);
    if (error) {
      return {error};
    }
    fields[name] = value;
  }
  return {value: fields};
}
