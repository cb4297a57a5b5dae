import {createAction} from '@reduxjs/toolkit';
import {isLive, kindOf} from 'domain/records/kinds';

export const outletOpened = createAction('records/outletOpened');
export const recordsShown = createAction('records/shown');
export const deviceSettingsSaved = createAction('records/deviceSettingsSaved');

// History that can be recalled has a table apart, so that a tap copies no settled bills.
export const pastTableOf = kind => kindOf(kind).ownRow && `${kind}History`;

function withRecords(state, records) {
  const next = {...state};
  const writable = table => {
    if (next[table] === state[table]) {
      next[table] = {...state[table]};
    }
    return next[table];
  };
  for (const {kind, id, data} of records) {
    const past = pastTableOf(kind);
    const from = [kind, past].find(table => next[table]?.[id]);
    const to = data && (past && !isLive({kind, data}) ? past : kind);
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
