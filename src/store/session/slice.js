import {createSlice} from '@reduxjs/toolkit';
import {outletOpened} from 'store/records/slice';

const NOBODY = {staffId: null, admittedManagerId: null};

const {actions, reducer} = createSlice({
  name: 'session',
  initialState: {
    phase: 'starting',
    deviceId: null,
    account: null,
    clockOffset: 0,
    ...NOBODY,
  },
  reducers: {
    phaseReached: (state, {payload: phase}) => ({...state, ...NOBODY, phase}),
    deviceKnown(state, {payload: {id, account = null}}) {
      Object.assign(state, {deviceId: id, account});
    },
    clockCompared(state, {payload}) {
      state.clockOffset = payload;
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
  extraReducers: builder =>
    builder.addCase(outletOpened, (state, {payload}) => {
      state.clockOffset = payload.clockOffset;
    }),
});

export const sessionReducer = reducer;
export const {
  phaseReached,
  deviceKnown,
  clockCompared,
  staffEntered,
  staffLeft,
  managerAdmitted,
} = actions;
