import {CATALOGUE_SCHEMAS} from '../catalogue/schemas.js';
import {isSameData} from '../sameData.js';
import {checkSetting, settingValue} from '../settings/values.js';
import {parseOrRefuse, Refusal} from './refusal.js';

export const currentSetting = (source, key) =>
  settingValue(
    key,
    source.get('setting', key)?.value,
    source.get('outlet', 'outlet'),
  );

/** Reads the device's menu and settings, and copies all that was read into `change.held`. */
export function recordingReader(source, change) {
  const keep = (kind, id, value) => {
    change.held ??= {};
    change.held[kind] ??= {};
    change.held[kind][id] = value ?? null;
    return value;
  };
  return {
    setting: key => keep('setting', key, currentSetting(source, key)),
    record: (kind, id) => keep(kind, id, source.get(kind, id)),
  };
}

/** Reads the copies that the change carries. Where it has none, reads what the outlet has now. */
export function carriedReader(source, change) {
  return {
    setting(key) {
      const current = currentSetting(source, key);
      const carried = change.held?.setting?.[key];
      if (carried === undefined || isSameData(carried, current)) {
        return current;
      }
      const outlet = source.get('outlet', 'outlet');
      const {value, error} = checkSetting(key, carried, outlet);
      if (error) {
        throw new Refusal('invalid', error);
      }
      return settingValue(key, value, outlet);
    },
    record(kind, id) {
      const carried = change.held?.[kind]?.[id];
      if (carried === undefined) {
        return source.get(kind, id);
      }
      return carried === null
        ? undefined
        : parseOrRefuse(CATALOGUE_SCHEMAS[kind], carried);
    },
  };
}
