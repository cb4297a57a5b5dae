import {selectDevice} from 'store/session/selectors';
import {selectOpenAttention} from 'store/sync/selectors';

export const selectAttentionCount = state => selectOpenAttention(state).length;

/** The latest entry about money that changed hands at this device, until staff have noted it. */
export const selectMoneyAlert = state =>
  selectOpenAttention(state).find(
    ({id, deviceId}) =>
      deviceId === selectDevice(state).id &&
      !state.attention.notedIds.includes(id),
  );
