import truncate from 'lodash/truncate.js';
import * as v from 'valibot';
import {settingRuleText} from '../../localization/settingRules.js';
import {currencyOf} from '../format/currencies.js';
import {createFormat} from '../format/index.js';
import {checkValue} from '../limits.js';
import {SETTINGS, settingOf} from './registry.js';
import {schemaFor} from './schemas.js';

export {regionFromDevice} from './deviceRegion.js';

const unknownKey = key =>
  settingRuleText.unknownKey(truncate(key, {length: 60}));

/** The stored value, or the default where that is null or missing. */
export function settingValue(key, stored, outlet) {
  const setting = settingOf(key);
  if (!setting) {
    throw new Error(unknownKey(key));
  }
  return (
    stored ??
    setting.defaultFor?.(currencyOf(outlet?.currency)) ??
    setting.default
  );
}

/** `{key: value}` for every setting. */
export const resolveSettings = (storedByKey, outlet) =>
  Object.fromEntries(
    SETTINGS.map(({key}) => [key, settingValue(key, storedByKey[key], outlet)]),
  );

/**
 * The one check of a value's form, for device and server: `{value}`, cleaned, or `{error}`.
 * Null passes, and puts the setting back to its default.
 */
export function checkSetting(key, value, outlet) {
  const setting = settingOf(key);
  if (!setting) {
    return {error: unknownKey(key)};
  }
  const schema = schemaFor(setting, createFormat(outlet?.currency));
  return checkValue(v.nullable(schema), value);
}

/** The kind of record that a setting's value names, if it names any. */
export function kindNamedBy(key) {
  const setting = settingOf(key);
  return (setting?.item ?? setting)?.recordKind;
}

/**
 * As `checkSetting`, for a value that is being chosen now: what it names must be among
 * `recordsById`, those of `kindNamedBy(key)`. A list drops what has been deleted since.
 */
export function checkChosenSetting(key, input, outlet, recordsById) {
  const checked = checkSetting(key, input, outlet);
  const {pattern, message} = settingOf(key)?.refuses ?? {};
  if (checked.value && pattern?.test(checked.value)) {
    return {error: message};
  }
  if (!checked.value || !kindNamedBy(key)) {
    return checked;
  }
  const {value} = checked;
  const isKnown = id => Boolean(recordsById[id]);
  const isLive = id => isKnown(id) && !recordsById[id].deleted;
  const unknown = {error: settingRuleText.record};
  if (Array.isArray(value)) {
    return value.every(isKnown) ? {value: value.filter(isLive)} : unknown;
  }
  return isLive(value) || settingOf(key).options.includes(value)
    ? checked
    : unknown;
}
