import {withPresentNames} from '../../src/domain/orders/names.js';
import {isUnsettled} from '../../src/domain/orders/tables.js';
import {selectLive} from '../records/queries.js';
import {inSlowLane, startTurn} from '../records/slowLane.js';
import {writeOutlet} from '../records/writeOutlet.js';

const NAME_FIELDS = {table: 'label', staff: 'name'};
const ORDERS_AHEAD = 200;

function isRenamed({kind, data, stored}) {
  const field = NAME_FIELDS[kind];
  return field && stored && stored[field] !== data[field];
}

/** Returns the id of the order that this one was split from, if it was. */
async function renameWithin(ledger, id) {
  const order = await ledger.read('order', id);
  if (order && isUnsettled(order)) {
    const named = await ledger.evaluate(() => withPresentNames(ledger, order));
    if (named !== order) {
      ledger.put('order', id, named);
    }
  }
  return order?.parentOrderId;
}

/** Goes through orders for one turn, and returns the ids of those that are left. */
async function renameForATurn(ledger, ids) {
  const isOver = startTurn(ledger);
  const keys = ids.slice(0, ORDERS_AHEAD).map(id => ['order', id]);
  await ledger.loadAlongWith({keys, tableIds: []}, []);
  const left = new Set(ids);
  for (const id of left) {
    left.delete(id);
    const parentId = await renameWithin(ledger, id);
    if (parentId) {
      left.add(parentId);
    }
    if (isOver()) {
      break;
    }
  }
  return [...left];
}

/**
 * Open orders hold the names of their table and waiter, so a rename is written to them too.
 * Returns the ids of any that this transaction has no time for, which go to `finishRenames`.
 */
export async function followRenames(ledger) {
  if (!ledger.written().some(isRenamed)) {
    return [];
  }
  const open = await selectLive(ledger.db, ledger.outletId)
    .where('kind', '=', 'order')
    .clearSelect()
    .select('id')
    .execute();
  return renameForATurn(
    ledger,
    open.map(({id}) => id),
  );
}

export async function finishRenames(context, outletId, ids) {
  if (ids.length > 0) {
    const left = await inSlowLane(() =>
      writeOutlet(context, outletId, ledger => renameForATurn(ledger, ids)),
    );
    await finishRenames(context, outletId, left);
  }
}
