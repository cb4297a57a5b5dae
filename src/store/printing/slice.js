import {createSlice} from '@reduxjs/toolkit';
import unionBy from 'lodash/unionBy';
import {outletOpened} from 'store/records/slice';

const {actions, reducer} = createSlice({
  name: 'printJobs',
  initialState: [],
  reducers: {
    jobsQueued: (jobs, {payload}) => unionBy(jobs, payload, 'id'),
    jobChanged: (jobs, {payload}) =>
      jobs.map(job => (job.id === payload.id ? payload : job)),
    jobFinished: (jobs, {payload}) => jobs.filter(job => job.id !== payload.id),
  },
  extraReducers: builder => builder.addCase(outletOpened, () => []),
});

export const printJobsReducer = reducer;
export const {jobsQueued, jobChanged, jobFinished} = actions;
