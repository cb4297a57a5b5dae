import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {keyOf} from 'domain/records/kinds';
import {selectAll} from 'store/records/selectors';

export const selectOnline = state => state.sync.isOnline;

/** Records with unsent changes, such as bills: one sale counts once, however many taps it took. */
export const selectWaitingCount = state => state.sync.waitingKeys.size;

export const selectIsWaiting = (state, orderId) =>
  state.sync.waitingKeys.has(keyOf({kind: 'order', id: orderId}));

export const selectOpenAttention = createSelector(
  [state => selectAll(state, 'attention')],
  byId =>
    sortBy(
      Object.values(byId).filter(entry => !entry.resolvedAt),
      entry => -entry.at,
    ),
);
