import {setTimeout as pause} from 'node:timers/promises';
import noop from 'lodash/noop.js';

// Long enough for the several round trips of another outlet's sale.
const PAUSE_MS = 10;

// One for the process, as what it shares out is the event loop and SQLite's one connection.
let lane = Promise.resolve();

/**
 * Runs one step of a long job. Such steps go one at a time, each after a pause, so that short
 * requests pass them. Never call it within a transaction, or within another step.
 */
export function inSlowLane(step) {
  const result = lane.then(() => pause(PAUSE_MS)).then(step);
  lane = result.catch(noop);
  return result;
}

// About 30 ms of the ledger's `effort`, which is some 80 ordinary sales.
const EFFORT_PER_TURN = 7_000_000;

/** Returns a function that says whether a turn's worth of work has been done since now. */
export function startTurn(ledger) {
  const start = ledger.effort;
  return () => ledger.effort - start > EFFORT_PER_TURN;
}
