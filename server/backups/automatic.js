import {once} from 'node:events';
import {mkdtemp, open, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import {Worker} from 'node:worker_threads';
import noop from 'lodash/noop.js';
import {DAY_MS, HOUR_MS} from '../../src/domain/calendar.js';
import {hasOutlets} from '../accounts/owners.js';
import {
  backupFileAt,
  listBackups,
  makeRoom,
  requireRoom,
  rotate,
} from './folder.js';

const LOOK_EVERY_MS = HOUR_MS / 6;

/** The backups of a running server: one a day into `backupDir` if there is one, and owners' copies. */
export function createBackups(database, {backupDir, dataDir, databaseUrl}) {
  const stopping = new AbortController();
  const {signal} = stopping;
  let problem = null;
  let working;

  async function backUpAside(file, outletId) {
    const worker = new Worker(new URL('worker.js', import.meta.url), {
      workerData: {location: {dataDir, databaseUrl}, file, outletId},
      execArgv: [],
    });
    try {
      await once(worker, 'exit', {signal});
    } finally {
      await worker.terminate();
      await rm(`${file}.partial`, {force: true});
    }
  }

  async function lastAt() {
    const backups = backupDir ? await listBackups(backupDir) : [];
    return backups.find(({at}) => at <= Date.now())?.at ?? null;
  }

  async function backUpIfDue() {
    const isDue = Date.now() - (await lastAt()) >= DAY_MS;
    if (isDue && (await hasOutlets(database.db))) {
      await makeRoom(database, backupDir);
      await backUpAside(backupFileAt(backupDir, Date.now()));
      await rotate(backupDir, Date.now());
    }
  }

  async function keepBackingUp(log) {
    while (!signal.aborted) {
      try {
        await backUpIfDue();
        problem = null;
      } catch (error) {
        problem = error;
        signal.aborted || log.error({err: error}, 'No backup was made');
      }
      await setTimeout(LOOK_EVERY_MS, null, {signal}).catch(noop);
    }
  }

  return {
    start(log) {
      working = backupDir && keepBackingUp(log);
    },

    stop() {
      stopping.abort();
      return working;
    },

    /** The cause of a failure stays in the log, as it names the host's folders. */
    status: async () => ({
      isAutomatic: Boolean(backupDir),
      lastAt: await lastAt().catch(() => null),
      hasFailed: problem !== null,
    }),

    /** One outlet's backup as an open file, which has no name and is gone once it is closed. */
    async copyOf(outletId) {
      const folder = await mkdtemp(join(tmpdir(), 'pos-copy-'));
      try {
        await requireRoom(database, folder);
        await backUpAside(join(folder, 'copy'), outletId);
        return await open(join(folder, 'copy'));
      } finally {
        await rm(folder, {recursive: true});
      }
    },
  };
}
