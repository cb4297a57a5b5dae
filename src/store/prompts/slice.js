import {createSlice} from '@reduxjs/toolkit';

const {actions, reducer} = createSlice({
  name: 'prompt',
  initialState: null,
  reducers: {
    promptShown: (_, {payload}) => payload,
    promptAnswered: () => null,
  },
});

export const promptReducer = reducer;
export const {promptShown, promptAnswered} = actions;
export const selectPrompt = state => state.prompt;
