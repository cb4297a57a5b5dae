import {createAction} from '@reduxjs/toolkit';
import {isOpen} from 'domain/orders/status';

export const outletOpened = createAction('records/outletOpened');
export const recordsShown = createAction('records/shown');
export const deviceSettingsSaved = createAction('records/deviceSettingsSaved');

// Open orders have a table of their own, so that a tap copies no settled bills.
const tablesOf = kind =>
  kind === 'order' ? ['openOrder', 'settledOrder'] : [kind];
const tableFor = (kind, data) =>
  tablesOf(kind)[kind === 'order' && !isOpen(data) ? 1 : 0];

function withRecords(state, records) {
  const next = {...state};
  const writable = table => {
    if (next[table] === state[table]) {
      next[table] = {...state[table]};
    }
    return next[table];
  };
  for (const {kind, id, data} of records) {
    const from = tablesOf(kind).find(table => next[table]?.[id]);
    const to = data && tableFor(kind, data);
    if (from && from !== to) {
      delete writable(from)[id];
    }
    if (to && next[to]?.[id] !== data) {
      writable(to)[id] = data;
    }
  }
  return next;
}

// Not a createSlice: Immer would walk and freeze every record on every tap.
export function recordsReducer(state = {deviceSettings: {}}, action) {
  switch (action.type) {
    case outletOpened.type:
      return {deviceSettings: action.payload.deviceSettings};
    case deviceSettingsSaved.type:
      return {...state, deviceSettings: action.payload};
    case recordsShown.type:
      return withRecords(state, action.payload);
    default:
      return state;
  }
}
