import {createSlice} from '@reduxjs/toolkit';
import {outletOpened} from 'store/records/slice';

const initialState = {uncountedStaffId: null};

const {actions, reducer} = createSlice({
  name: 'staff',
  initialState,
  reducers: {
    wrongPinEntered: (state, {payload}) => ({uncountedStaffId: payload}),
    wrongPinCounted: () => initialState,
  },
  extraReducers: builder => builder.addCase(outletOpened, () => initialState),
});

export const staffReducer = reducer;
export const {wrongPinEntered, wrongPinCounted} = actions;

/** Whose wrong PIN has not been stored yet. */
export const selectUncountedStaffId = state => state.staff.uncountedStaffId;
