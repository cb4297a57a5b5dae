import {createSlice} from '@reduxjs/toolkit';

const {actions, reducer} = createSlice({
  name: 'settingDefaults',
  initialState: {},
  reducers: {defaultsFound: (_, {payload}) => payload},
});

export const settingDefaultsReducer = reducer;
export const {defaultsFound} = actions;
