import difference from 'lodash/difference.js';
import {
  daysTouchedBy,
  postOrders,
  withLogsInOrder,
} from '../../src/domain/reports/days.js';
import {noFigures} from '../../src/domain/reports/figures.js';
import {insertsOf} from '../database/chunks.js';
import {forEachPortion, readHeads, rowsOfHeads} from '../records/portions.js';

/*
 * The only work that a sale does for reports: it lists its order under the days that it touches,
 * and counts a write to each. An order that stops touching a day stays listed, and adds nothing.
 */

export function reportDayWrites(db, outletId, orders) {
  const listed = [];
  const written = new Set();
  for (const {before, after} of orders) {
    const old = before ? daysTouchedBy(before) : [];
    const current = daysTouchedBy(after);
    [...old, ...current].forEach(day => written.add(day));
    difference(current, old).forEach(day =>
      listed.push({outlet_id: outletId, day, order_id: after.id}),
    );
  }
  const days = [...written].map(day => ({outlet_id: outletId, day, writes: 1}));
  return [
    ...insertsOf(db, 'report_orders', listed, conflict => conflict.doNothing()),
    ...insertsOf(db, 'report_days', days, conflict =>
      conflict
        .columns(['outlet_id', 'day'])
        .doUpdateSet(sum => ({writes: sum('report_days.writes', '+', 1)})),
    ),
  ];
}

/** `{day, writes}` for each day on which anything happened, earliest first. */
export const activeDays = (db, outletId, {from, to}) =>
  db
    .selectFrom('report_days')
    .select(['day', 'writes'])
    .where('outlet_id', '=', outletId)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .orderBy('day')
    .execute();

export async function readFiguresOfDay(db, outletId, day) {
  const listed = await db
    .selectFrom('report_orders')
    .select('order_id')
    .where('outlet_id', '=', outletId)
    .where('day', '=', day)
    .execute();
  const keys = listed.map(row => ['order', row.order_id]);
  const heads = await readHeads(db, outletId, keys);
  const figures = noFigures();
  await forEachPortion(heads, async portion => {
    const rows = await rowsOfHeads(db, outletId, portion);
    postOrders(
      figures,
      rows.map(({json}) => JSON.parse(json)),
      day,
    );
  });
  return withLogsInOrder(figures);
}
