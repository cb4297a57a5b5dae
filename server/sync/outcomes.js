import {insertRows} from '../database/chunks.js';
import {lookUp} from '../database/lookUp.js';

/** What became of each of these changes, if it came before. This makes a repeat harmless. */
export async function loadOutcomes({db, outletId}, changes) {
  const rows = await lookUp(
    db,
    {table: 'changes', outletId, keyColumns: ['id'], columns: ['outcome']},
    changes.map(({id}) => [id]),
  );
  const known = new Map(rows.map(({id, outcome}) => [id, JSON.parse(outcome)]));
  const added = [];

  return {
    of: id => known.get(id),
    add(id, outcome) {
      known.set(id, outcome);
      added.push({outlet_id: outletId, id, outcome: JSON.stringify(outcome)});
    },
    store: () => insertRows(db, 'changes', added),
  };
}
