import {createSlice} from '@reduxjs/toolkit';
import {outletOpened} from 'store/records/slice';

const initialState = {draft: null};

const {actions, reducer} = createSlice({
  name: 'admin',
  initialState,
  reducers: {
    draftKept: (state, {payload}) => ({draft: payload}),
    draftResumed: () => initialState,
  },
  extraReducers: builder => builder.addCase(outletOpened, () => initialState),
});

export const adminReducer = reducer;
export const {draftKept, draftResumed} = actions;

/** The form that was open when the till locked: `{kind, record, isNew, draft: {startValues, typed}}`. */
export const selectDraft = state => state.admin.draft;
