import {mkdir, readdir, rm, stat, statfs} from 'node:fs/promises';
import {join} from 'node:path';
import {sql} from 'kysely';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';
import moment from 'moment';
import {DAY_MS, HOUR_MS} from '../../src/domain/calendar.js';

const NEWEST_KEPT = 7;
const WEEKS_KEPT = 5;
const WEEK_MS = 7 * DAY_MS;

// Disk space left free, so that selling goes on until someone makes room.
const RESERVE_BYTES = 200 * 1024 * 1024;

// Only files of this name are ever deleted.
const NAME = '[pos-]YYYY-MM-DD[T]HHmmss[Z.sqlite]';

export const backupFileAt = (folder, ms) =>
  join(folder, moment.utc(ms).format(NAME));

const namesIn = folder =>
  readdir(folder).catch(error =>
    error.code === 'ENOENT' ? [] : Promise.reject(error),
  );

/** `{file, at}` for each backup that the server made, the newest first. */
export async function listBackups(folder) {
  const backups = (await namesIn(folder)).map(name => ({
    file: join(folder, name),
    at: moment.utc(name, NAME, true).valueOf(),
  }));
  return orderBy(
    backups.filter(({at}) => at > 0),
    'at',
    'desc',
  );
}

/** Keeps the newest few, and the last of each recent week for harm that is noticed late. */
export async function rotate(folder, now) {
  // A backup dated in the future, by a wrong clock, must not push out the real ones.
  const backups = (await listBackups(folder)).filter(({at}) => at <= now);
  const weekly = uniqBy(backups, ({at}) => Math.floor(at / WEEK_MS));
  const kept = [
    ...backups.slice(0, NEWEST_KEPT),
    ...weekly.slice(0, WEEKS_KEPT),
  ];
  for (const {file} of backups.filter(backup => !kept.includes(backup))) {
    await rm(file, {force: true});
  }
}

export async function freeBytes(folder) {
  const {bavail, bsize} = await statfs(folder);
  return bavail * bsize;
}

async function sizeOf({db, dialect}) {
  const query =
    dialect === 'sqlite'
      ? sql`select page_count * page_size as bytes from pragma_page_count, pragma_page_size`
      : // PostgreSQL compresses long rows, and a backup does not.
        sql`select 2 * pg_database_size(current_database()) as bytes`;
  return (await query.execute(db)).rows[0].bytes;
}

async function removeAbandoned(folder) {
  for (const name of await namesIn(folder)) {
    const file = join(folder, name);
    const isOurs = moment.utc(name, `${NAME}[.partial]`, true).isValid();
    // Another instance may be writing one.
    if (isOurs && Date.now() - (await stat(file)).mtimeMs > HOUR_MS) {
      await rm(file, {force: true});
    }
  }
}

/** Throws unless a copy of the database fits the folder's disk with room to spare, once `spareBytes` are freed. Returns how many have to be. */
export async function requireRoom(database, folder, spareBytes = 0) {
  const needed = (await sizeOf(database)) + RESERVE_BYTES;
  const lacking = needed - (await freeBytes(folder));
  if (lacking > spareBytes) {
    throw new Error(
      `The disk of ${folder} has no room for a backup. Free ${Math.ceil(lacking / 1e6)} MB there, or set BACKUP_DIR to another disk.`,
    );
  }
  return lacking;
}

/** Gives up the oldest backups if that makes room for another, but never the newest. */
export async function makeRoom(database, folder) {
  await mkdir(folder, {recursive: true, mode: 0o700});
  await removeAbandoned(folder);
  const older = await Promise.all(
    (await listBackups(folder))
      .slice(1)
      .map(async ({file}) => ({file, bytes: (await stat(file)).size})),
  );
  let lacking = await requireRoom(database, folder, sumBy(older, 'bytes'));
  while (lacking > 0) {
    const {file, bytes} = older.pop();
    await rm(file, {force: true});
    lacking -= bytes;
  }
}
