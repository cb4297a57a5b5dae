import {createSlice} from '@reduxjs/toolkit';

const {actions, reducer} = createSlice({
  name: 'clock',
  initialState: {offset: 0, dispute: null, isDisputeNoted: false},
  reducers: {
    clockCompared(state, {payload: {offset, dispute}}) {
      state.offset = offset;
      state.dispute = dispute;
      state.isDisputeNoted &&= Boolean(dispute);
    },
    disputeNoted(state) {
      state.isDisputeNoted = true;
    },
  },
});

export const clockReducer = reducer;
export const {clockCompared, disputeNoted} = actions;

export const selectClockOffset = state => state.clock.offset;

/** `{aheadMs, isOverruled}` while most devices' clocks differ from the server's. */
export const selectClockDispute = state => state.clock.dispute;

export const selectIsDisputeNoted = state => state.clock.isDisputeNoted;
