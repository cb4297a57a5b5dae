import {reportDayWrites} from '../../reports/reportDays.js';
import {writeTogether} from '../together.js';
import {clustered, keyType, outletTable, required} from './tables.js';

const ORDERS_AT_A_TIME = 500;

const tables = (db, dialect) => [
  outletTable(db, dialect, 'report_orders', ['day', 'order_id'])
    .addColumn('day', keyType(dialect), required)
    .addColumn('order_id', keyType(dialect), required)
    .$call(clustered(dialect)),
  outletTable(db, dialect, 'report_days', ['day'])
    .addColumn('day', keyType(dialect), required)
    .addColumn('writes', 'bigint', required)
    .$call(clustered(dialect)),
  outletTable(db, dialect, 'report_rollups', ['first_day', 'last_day'])
    .addColumn('first_day', keyType(dialect), required)
    .addColumn('last_day', keyType(dialect), required)
    .addColumn('version', 'text', required)
    .addColumn('figures', 'text', required),
];

async function indexPastOrders(db, outletId, since = 0) {
  const rows = await db
    .selectFrom('records')
    .select(['seq', 'data'])
    .where('outlet_id', '=', outletId)
    .where('kind', '=', 'order')
    .where('seq', '>', since)
    .orderBy('seq')
    .limit(ORDERS_AT_A_TIME)
    .execute();
  const orders = rows.map(({data}) => ({after: JSON.parse(data)}));
  await writeTogether(db, reportDayWrites(db, outletId, orders));
  return rows.length > 0 && indexPastOrders(db, outletId, rows.at(-1).seq);
}

export async function createReports(db, dialect) {
  for (const statement of tables(db, dialect)) {
    await statement.execute();
  }
  const outlets = await db.selectFrom('outlets').select('outlet_id').execute();
  for (const outlet of outlets) {
    await indexPastOrders(db, outlet.outlet_id);
  }
}
