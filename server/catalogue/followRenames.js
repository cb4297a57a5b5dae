import {withPresentNames} from '../../src/domain/orders/names.js';
import {isUnsettled} from '../../src/domain/orders/tables.js';
import {selectLive, withNeeded} from '../records/queries.js';

const NAME_FIELDS = {table: 'label', staff: 'name'};

function isRenamed({kind, data, stored}) {
  const field = NAME_FIELDS[kind];
  return field && stored && stored[field] !== data[field];
}

/** Open orders hold the names of their table and waiter, so a rename is written to them too. */
export async function followRenames(ledger) {
  if (!ledger.written().some(isRenamed)) {
    return;
  }
  const {db, outletId} = ledger;
  const open = await selectLive(db, outletId)
    .where('kind', '=', 'order')
    .execute();
  const rows = await withNeeded(db, outletId, open);
  await ledger.load(rows.map(({id}) => ['order', id]));
  const orders = rows.map(({id}) => ledger.get('order', id));
  for (const order of orders.filter(isUnsettled)) {
    const named = await ledger.evaluate(() => withPresentNames(ledger, order));
    if (named !== order) {
      ledger.put('order', order.id, named);
    }
  }
}
