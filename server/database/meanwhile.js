import {setImmediate as nextTurn} from 'node:timers/promises';

/**
 * Does `work` while PostgreSQL is busy with `storing`, and returns its result. A failure is
 * thrown only once both have ended, so that no query outlives its transaction.
 */
export async function meanwhile(storing, work) {
  // The statement leaves only after this turn's promises have run.
  const working = nextTurn().then(work);
  await Promise.allSettled([storing, working]);
  await storing;
  return working;
}
