import {createSelector} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import {createFormat} from 'domain/format';
import {COURSE_NAMES, coursesIn} from 'domain/menu/courseList';
import {resolveSettings} from 'domain/settings/values';
import {pastTableOf} from './slice';

const NONE = {};

const selectLive = (state, kind) => state.records[kind] ?? NONE;
const selectPast = (state, kind) => state.records[pastTableOf(kind)] ?? NONE;
const selectOpenById = state => selectLive(state, 'order');
export const selectSettledById = state => selectPast(state, 'order');
const selectBoth = createSelector([selectLive, selectPast], (live, past) => ({
  ...past,
  ...live,
}));

/** All records of a kind in memory by id, deleted ones too. */
export const selectAll = (state, kind) =>
  (pastTableOf(kind) ? selectBoth : selectLive)(state, kind);

export const selectRecord = (state, kind, id) =>
  selectLive(state, kind)[id] ?? selectPast(state, kind)[id];

export const selectOrder = (state, id) => selectRecord(state, 'order', id);

/** `id => order`, which copies nothing, though thousands of bills may be waiting to sync. */
export const selectOrderFinder = createSelector(
  [selectOpenById, selectSettledById],
  (open, settled) => id => open[id] ?? settled[id],
);

export const selectList = createSelector([selectAll], byId =>
  sortBy(
    Object.values(byId).filter(record => !record.deleted),
    ['sort', record => (record.name ?? record.label)?.toLowerCase()],
  ),
);

export const selectOpenOrders = createSelector([selectOpenById], byId =>
  sortBy(Object.values(byId), ['openedAt', 'id']),
);

export const selectOutlet = state => selectRecord(state, 'outlet', 'outlet');

export const selectDeviceSettings = state => state.records.deviceSettings;

export const selectSettings = createSelector(
  [state => selectAll(state, 'setting'), selectDeviceSettings, selectOutlet],
  (shared, own, outlet) =>
    resolveSettings({...mapValues(shared, 'value'), ...own}, outlet),
);

export const selectSetting = (state, key) => selectSettings(state)[key];

export const selectCourses = createSelector(
  [state => selectRecord(state, 'setting', COURSE_NAMES)],
  coursesIn,
);

export const selectFormat = createSelector(
  [state => selectOutlet(state)?.currency, selectSettings],
  createFormat,
);
