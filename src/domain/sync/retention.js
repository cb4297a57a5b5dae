import {ENDING_KINDS, isLive, keyOf, kindOf} from '../records/kinds.js';

const RECENT_OF_A_KIND = 40;

/**
 * Of the `loaded` records, which are in order of arrival, those that can leave a device's memory:
 * history that is synced, not among the latest, and needed by no record that stays.
 */
export function recordsToUnload(replica, loaded, cursor) {
  const staying = new Set();
  function keep(kind, id) {
    const data = replica.get(kind, id);
    if (!staying.has(keyOf({kind, id}))) {
      staying.add(keyOf({kind, id}));
      (data && kindOf(kind).needs?.(data))?.forEach(key => keep(...key));
    }
  }
  for (const {name: kind} of ENDING_KINDS) {
    const ofKind = loaded.filter(each => each.kind === kind);
    [
      ...ofKind.filter(each => !isLive(each)).slice(-RECENT_OF_A_KIND),
      // While the cursor is behind a record, an older copy may arrive and must be seen as older.
      ...ofKind.filter(each => each.seq > cursor || replica.isWaiting(each)),
      ...replica.list(kind).filter(data => isLive({kind, data})),
    ].forEach(({id}) => keep(kind, id));
  }
  return loaded.filter(each => !isLive(each) && !staying.has(keyOf(each)));
}
