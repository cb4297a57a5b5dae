import {dirname} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {sql} from 'kysely';
import {serverText} from '../../src/localization/server.js';
import {freeBytes} from '../backups/folder.js';
import {ApiError} from '../http/errors.js';

const PATIENCE_MS = 2000;
const ANSWER_LASTS_MS = 1000;
const GIVEN_UP_AFTER_MS = 30_000;

// SQLite's log may still have room for the trial write when the disk has none for a sale.
const LEAST_FREE_BYTES = 1024 * 1024;

/** Commits a write that changes nothing, since reads still work when no sale could be stored. */
async function tryWriting({db, dialect}) {
  if (dialect === 'postgres') {
    await sql`select txid_current()`.execute(db);
    await db
      .updateTable('outlets')
      .set({seq: 0})
      .where(sql`false`)
      .execute();
    return;
  }
  await sql`pragma user_version = 0`.execute(db);
  const {rows} = await sql`select file from pragma_database_list`.execute(db);
  const [{file}] = rows;
  if (file && (await freeBytes(dirname(file))) < LEAST_FREE_BYTES) {
    throw new Error(`The disk of ${file} is full`);
  }
}

/** `GET /health` says whether a sale could be stored now, and never waits long for the database. */
export async function healthRoute(app, {database}) {
  // Callers share one trial write, so that they cannot pile up on a hung database.
  let trial = {endedAt: -Infinity};

  function isWritable() {
    if (performance.now() - trial.endedAt > ANSWER_LASTS_MS) {
      const started = {endedAt: performance.now() + GIVEN_UP_AFTER_MS};
      started.result = tryWriting(database)
        .then(
          () => true,
          err => app.log.error({err}, 'No sale can be stored'),
        )
        .finally(() => (started.endedAt = performance.now()));
      trial = started;
    }
    return trial.result;
  }

  app.get('/health', async () => {
    const tooLate = setTimeout(PATIENCE_MS, false, {ref: false});
    if (!(await Promise.race([isWritable(), tooLate]))) {
      throw new ApiError(503, 'unhealthy', serverText.cannotStore);
    }
    return {status: 'ok'};
  });
}
