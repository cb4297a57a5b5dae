import {createSelector} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual.js';
import {
  selectAll,
  selectDeviceSettings,
  selectRecord,
  selectSetting,
} from 'store/records/selectors';
import {selectDevice} from 'store/session/selectors';

export const selectNameOnServer = state =>
  selectRecord(state, 'device', selectDevice(state).id)?.name;

/** A setting's value. A device that was never renamed has the name that it signed in with. */
export function selectShownSetting(state, key) {
  const isUnnamed = key === 'device.name' && !selectDeviceSettings(state)[key];
  return (isUnnamed && selectNameOnServer(state)) || selectSetting(state, key);
}

/** The keys whose stored value differs from its default, as `findDefaults` last found it. */
export const selectChangedKeys = createSelector(
  [
    state => selectAll(state, 'setting'),
    selectDeviceSettings,
    state => state.settingDefaults,
  ],
  (shared, own, defaults) =>
    Object.keys(defaults).filter(
      key =>
        !isEqual(
          own[key] ?? shared[key]?.value ?? defaults[key],
          defaults[key],
        ),
    ),
);
