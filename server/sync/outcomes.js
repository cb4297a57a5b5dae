import {createHash} from 'node:crypto';
import {refusalEntryId} from '../../src/domain/engine/unreadable.js';
import {insertsOf} from '../database/chunks.js';
import {lookUp} from '../database/lookUp.js';
import {replacing} from '../database/replacing.js';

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
  const added = new Map();

  return {
    of: id => known.get(id),

    add(id, outcome) {
      known.set(id, outcome);
      added.set(id, {
        outlet_id: outletId,
        id,
        outcome: JSON.stringify(outcome),
      });
    },

    writes: () =>
      insertsOf(
        db,
        'changes',
        [...added.values()],
        replacing(['outlet_id', 'id'], ['outcome']),
      ),
  };
}

/** Tells a repeat from a corrected one. An outcome has it only if its refusal kept nothing. */
export const digestOf = change =>
  createHash('sha256').update(JSON.stringify(change)).digest('base64url');

/**
 * Whether a change mends one that was refused. Once a manager has dealt with the refusal it is
 * too late, as the money may have been entered by hand.
 */
export async function isCorrection(ledger, change, {digest}) {
  if (!digest || digest === digestOf(change)) {
    return false;
  }
  const entry = await ledger.read('attention', refusalEntryId(change));
  return !entry?.resolvedAt;
}

/** Takes a corrected change's refusal off the manager's list. Returns the keys that it wrote. */
export function withdrawRefusal(ledger, change) {
  const id = refusalEntryId(change);
  const entry = ledger.get('attention', id);
  if (!entry) {
    return [];
  }
  const resolved = {...entry, resolution: 'corrected', resolvedAt: ledger.now};
  ledger.put('attention', id, resolved);
  return [['attention', id]];
}
