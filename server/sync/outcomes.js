import {lookUp} from '../database/lookUp.js';
import {replacing} from '../database/replacing.js';
import {insertOfShortRows} from '../database/shortRows.js';

/** Nearly every change is applied, and touches nothing but the orders that it names. */
const USUAL = JSON.stringify({touched: []});

const isUsual = ({refusal, touched}) => !refusal && touched.length === 0;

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
  const rowOf = (id, outcome) => ({outlet_id: outletId, id, outcome});
  const unusual = [];

  return {
    of: id => known.get(id),

    /** Enters the new ones as usual, which can be stored while they are being applied. */
    firstWrite(ids) {
      const newIds = ids.filter(id => !known.has(id));
      const rows = newIds.map(id => rowOf(id, USUAL));
      return insertOfShortRows(db, 'changes', rows);
    },

    add(id, outcome) {
      known.set(id, outcome);
      if (!isUsual(outcome)) {
        unusual.push(rowOf(id, JSON.stringify(outcome)));
      }
    },

    /** Corrects those that turned out otherwise. */
    lastWrite: () =>
      insertOfShortRows(db, 'changes', unusual)?.onConflict(
        replacing(['outlet_id', 'id'], ['outcome']),
      ),
  };
}
