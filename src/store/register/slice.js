import {createSlice} from '@reduxjs/toolkit';
import {outletOpened} from 'store/records/slice';
import {staffLeft} from 'store/session/slice';

const NO_ORDER = {
  orderId: null,
  lineId: null,
  seat: null,
  courseId: null,
  sheet: null,
};
const initialState = {...NO_ORDER, popular: {day: null, productIds: []}};

const {reducer, actions} = createSlice({
  name: 'register',
  initialState,
  reducers: {
    orderShown: (state, {payload: orderId}) =>
      state.orderId === orderId ? state : {...state, ...NO_ORDER, orderId},
    // The same guests go on under another order, so an open sheet keeps what was chosen in it.
    orderFollowed(state, {payload}) {
      state.orderId = payload;
    },
    lineSelected(state, {payload}) {
      state.lineId = payload;
    },
    seatChosen(state, {payload}) {
      state.seat = payload;
    },
    courseChosen(state, {payload}) {
      state.courseId = payload;
    },
    // What is ordered next belongs to no seat or course of the round that has gone.
    roundEnded: state => ({...state, lineId: null, seat: null, courseId: null}),
    sheetOpened(state, {payload}) {
      state.sheet = payload;
    },
    sheetClosed(state) {
      state.sheet = null;
    },
    popularFound(state, {payload}) {
      state.popular = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(outletOpened, () => initialState)
      .addCase(staffLeft, state => ({...state, sheet: null})),
});

export const registerReducer = reducer;
export const {
  orderShown,
  orderFollowed,
  lineSelected,
  seatChosen,
  courseChosen,
  roundEnded,
  sheetOpened,
  sheetClosed,
  popularFound,
} = actions;
