import {kindNamedBy} from './values.js';
import {settingOf} from './registry.js';

// The default of a region setting is what set-up chose, on every device alike.
// Its record keeps that as `setupValue`, from the first change on.

const isChosenAtSetup = key =>
  settingOf(key)?.setBy === 'setup' && !kindNamedBy(key);

/** What set-up chose for the setting of this record, or null. */
export function setupValueOf(record) {
  if (!isChosenAtSetup(record?.id)) {
    return null;
  }
  return record.setupValue === undefined ? record.value : record.setupValue;
}

/** A setting's record as it is written after set-up, in place of `stored`. */
export const keepingSetupValue = (record, stored) =>
  isChosenAtSetup(record.id)
    ? {...record, setupValue: setupValueOf(stored)}
    : record;
