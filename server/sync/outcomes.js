import {insertsOf} from '../database/chunks.js';
import {lookUp} from '../database/lookUp.js';

export const selectOutcomes = ({db, outletId}, ids) =>
  lookUp(
    db,
    {
      table: 'changes',
      outletId,
      keyColumns: ['id'],
      columns: {outcome: 'outcome'},
    },
    ids.map(id => [id]),
  );

/**
 * What became of each change, starting from the `stored` rows of those that came before.
 * This makes a repeat harmless.
 */
export function trackOutcomes({db, outletId}, stored) {
  const known = new Map(
    stored.map(({id, outcome}) => [id, JSON.parse(outcome)]),
  );
  const added = [];

  return {
    of: id => known.get(id),

    add(id, outcome) {
      known.set(id, outcome);
      added.push({outlet_id: outletId, id, outcome: JSON.stringify(outcome)});
    },

    writes: () => insertsOf(db, 'changes', added),
  };
}
