import {setImmediate} from 'node:timers/promises';
import sumBy from 'lodash/sumBy.js';
import {addFigures, FIGURES_EDITION} from '../../src/domain/reports/figures.js';
import {replacing} from '../database/replacing.js';
import {activeDays, readFiguresOfDay} from './reportDays.js';
import {halvesOf, spansOf} from './spans.js';

const readRollup = (db, key, version) =>
  db
    .selectFrom('report_rollups')
    .select('figures')
    .where(({and}) => and({...key, version}))
    .executeTakeFirst();

const storeRollup = (db, key, version, figures) =>
  db
    .insertInto('report_rollups')
    .values({...key, version, figures: JSON.stringify(figures)})
    .onConflict(replacing(Object.keys(key), ['version', 'figures']))
    .execute();

async function buildSpan(outlet, span) {
  if (span.length > 1) {
    return addSpans(outlet, halvesOf(span));
  }
  const [{day}] = span;
  return readFiguresOfDay(outlet.db, outlet.outletId, day);
}

/**
 * A rollup counts only under the version that its days have now. Every write to one of them,
 * and every restore, makes a new version. That was read before any order is, so a rollup is
 * never older than its version says, and building one needs no lock.
 */
async function figuresOfSpan(outlet, span) {
  const {db, outletId, epoch} = outlet;
  const key = {
    outlet_id: outletId,
    first_day: span[0].day,
    last_day: span.at(-1).day,
  };
  const version = [FIGURES_EDITION, epoch, sumBy(span, 'writes')].join('.');
  const stored = await readRollup(db, key, version);
  if (stored) {
    return JSON.parse(stored.figures);
  }
  const figures = await buildSpan(outlet, span);
  await storeRollup(db, key, version, figures);
  return figures;
}

async function addSpans(outlet, spans) {
  const periods = [];
  for (const span of spans) {
    // Lets sales through while a long history is being read or rolled up.
    await setImmediate(null, {signal: outlet.signal});
    periods.push(await figuresOfSpan(outlet, span));
  }
  return addFigures(periods);
}

/** The figures of the business days `from` to `to`. Builds whichever rollups it lacks. */
export async function figuresBetween(db, outletId, {from, to}, signal) {
  const {epoch} = await db
    .selectFrom('outlets')
    .select('epoch')
    .where('outlet_id', '=', outletId)
    .executeTakeFirstOrThrow();
  const days = await activeDays(db, outletId, {from, to});
  return addSpans({db, outletId, epoch, signal}, spansOf(days, from));
}
