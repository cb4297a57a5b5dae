import {setTimeout} from 'node:timers/promises';
import noop from 'lodash/noop.js';
import {HOUR_MS} from '../../src/domain/calendar.js';
import {figuresBetween} from './rollups.js';

const PAUSE_MS = 6 * HOUR_MS;
const ALL_TIME = {from: '0001-01-01', to: '9999-12-31'};

async function rollUpOutlets(db, signal, onError) {
  const outlets = await db.selectFrom('outlets').select('outlet_id').execute();
  for (const outlet of outlets) {
    signal.throwIfAborted();
    await figuresBetween(db, outlet.outlet_id, ALL_TIME, signal).catch(onError);
  }
}

/**
 * Builds rollups in the background, now and every few hours, so that the first report in
 * months is as quick as any. Returns a function that stops it.
 */
export function keepRolledUp(db, log) {
  const stopping = new AbortController();
  const {signal} = stopping;
  const onError = error => signal.aborted || log.error(error);
  async function work() {
    while (!signal.aborted) {
      await rollUpOutlets(db, signal, onError).catch(onError);
      await setTimeout(PAUSE_MS, null, {signal}).catch(noop);
    }
  }
  const working = work();
  return () => {
    stopping.abort();
    return working;
  };
}
