import {createSlice} from '@reduxjs/toolkit';
import union from 'lodash/union';

const {actions, reducer} = createSlice({
  name: 'attention',
  initialState: {notedIds: []},
  reducers: {
    /** The entries with these ids stay listed, and no longer stand above every screen. */
    alertsNoted(state, {payload}) {
      state.notedIds = union(state.notedIds, payload);
    },
  },
});

export const attentionReducer = reducer;
export const {alertsNoted} = actions;
