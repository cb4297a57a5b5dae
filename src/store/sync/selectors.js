import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {selectAll} from 'store/records/selectors';

export const selectOnline = state => state.sync.isOnline;

/** Bills with unsent changes: one sale counts once, however many taps it took. */
export const selectWaitingCount = state => state.sync.waitingIds.size;

export const selectIsWaiting = (state, orderId) =>
  state.sync.waitingIds.has(orderId);

export const selectOpenAttention = createSelector(
  [state => selectAll(state, 'attention')],
  byId =>
    sortBy(
      Object.values(byId).filter(entry => !entry.resolvedAt),
      entry => -entry.at,
    ),
);
