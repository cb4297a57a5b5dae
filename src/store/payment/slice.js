import {createSlice} from '@reduxjs/toolkit';
import {outletOpened} from 'store/records/slice';

const {actions, reducer} = createSlice({
  name: 'payment',
  initialState: {
    holds: 0,
    changeDue: null,
    billFromHistory: null,
    keptEntries: {},
  },
  reducers: {
    tendersHeld(state) {
      state.holds += 1;
    },
    tendersReleased(state) {
      state.holds -= 1;
    },
    /** `{orderId, changeCents}`: it stays in sight with the bill's name, whichever screen follows. */
    changeOwed(state, {payload}) {
      state.changeDue = payload;
    },
    changeGiven(state) {
      state.changeDue = null;
    },
    /** Names the bill whose payment or receipt leads back to the history, or null. */
    cameFromHistory(state, {payload}) {
      state.billFromHistory = payload;
    },
    /** By bill id: what had been entered on its Payment screen when that was left. */
    entriesKept(state, {payload}) {
      state.keptEntries = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(outletOpened, state => {
      state.changeDue = null;
      state.keptEntries = {};
    }),
});

export const paymentReducer = reducer;
export const {
  tendersHeld,
  tendersReleased,
  changeOwed,
  changeGiven,
  cameFromHistory,
  entriesKept,
} = actions;
