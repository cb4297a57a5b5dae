import {createSlice} from '@reduxjs/toolkit';
import {staffLeft} from 'store/session/slice';

const {actions, reducer} = createSlice({
  name: 'history',
  initialState: null,
  reducers: {
    /** `{chosen, managerId}`: the search and filters of Bills, and who lifted its limits. */
    viewKept: (_, {payload}) => payload,
  },
  extraReducers: builder => builder.addCase(staffLeft, () => null),
});

export const historyReducer = reducer;
export const {viewKept} = actions;
export const selectKeptView = state => state.history;
