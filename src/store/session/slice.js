import {createSlice} from '@reduxjs/toolkit';

const NOBODY = {staffId: null, admittedManagerId: null};

const {actions, reducer} = createSlice({
  name: 'session',
  initialState: {
    phase: 'starting',
    deviceId: null,
    account: null,
    ...NOBODY,
  },
  reducers: {
    phaseReached: (state, {payload: phase}) => ({...state, ...NOBODY, phase}),
    deviceKnown(state, {payload: {id, account = null}}) {
      Object.assign(state, {deviceId: id, account});
    },
    staffEntered: (state, {payload}) => ({
      ...state,
      ...NOBODY,
      staffId: payload,
    }),
    staffLeft: state => ({...state, ...NOBODY}),
    managerAdmitted(state, {payload}) {
      state.admittedManagerId = payload;
    },
  },
});

export const sessionReducer = reducer;
export const {
  phaseReached,
  deviceKnown,
  staffEntered,
  staffLeft,
  managerAdmitted,
} = actions;
