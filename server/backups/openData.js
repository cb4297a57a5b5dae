import {existsSync} from 'node:fs';
import {rename} from 'node:fs/promises';
import Database from 'better-sqlite3';
import {FORMAT, migrate, storedFormat} from '../database/migrate.js';
import {connect, sqliteFileIn} from '../database/open.js';
import {backUp} from './backup.js';
import {checkContents} from './check.js';
import {backupFileAt, listBackups, makeRoom} from './folder.js';

const isDamage = ({code}) => /^SQLITE_(CORRUPT|NOTADB)/.test(code);

async function newestBackup({backupDir}) {
  return backupDir && (await listBackups(backupDir).catch(() => []))[0]?.file;
}

async function lostData(config, state, toStartAnew) {
  const backup = (await newestBackup(config)) || '<backup>';
  return new Error(
    `${sqliteFileIn(config.dataDir)} ${state}. Run "restaurant-pos restore ${backup}" to bring the data back, or ${toStartAnew} to start with none.`,
  );
}

const MOVE_ALL = 'set DATA_DIR to a new folder';

async function backUpBeforeMigrating(database, {backupDir}) {
  try {
    await makeRoom(database, backupDir);
    const file = backupFileAt(backupDir, Date.now());
    // An instance that starts at the same moment has made it.
    existsSync(file) || (await backUp(database, file));
  } catch (cause) {
    throw new Error(
      `The data was not upgraded, as it could not be backed up first. ${cause.message}`,
      {cause},
    );
  }
}

/**
 * Opens an owner's data. It is backed up before it is migrated, and a file that was lost, emptied
 * or damaged never passes for a new server, unless a restore `mayBeNew`.
 */
export async function openData(config, {mayBeNew = false} = {}) {
  const isFile = !config.databaseUrl;
  const existed = isFile && existsSync(sqliteFileIn(config.dataDir));
  if (isFile && !existed && !mayBeNew && (await newestBackup(config))) {
    throw await lostData(config, 'is missing', `move ${config.backupDir} away`);
  }
  let database;
  try {
    database = connect(config);
    const format = await storedFormat(database.db);
    if (existed && !format) {
      throw await lostData(config, 'is empty', MOVE_ALL);
    }
    if (format && format < FORMAT && config.backupDir) {
      await backUpBeforeMigrating(database, config);
    }
    await migrate(database);
    return database;
  } catch (error) {
    await database?.db.destroy();
    throw isDamage(error)
      ? await lostData(config, 'is damaged', MOVE_ALL)
      : error;
  }
}

function isSound(file) {
  let connection;
  try {
    connection = new Database(file);
    checkContents(connection);
    return true;
  } catch (error) {
    // A file that is locked or forbidden may be sound, and must stay where it is.
    if (/^SQLITE_(BUSY|CANTOPEN|PERM|READONLY)/.test(error.code)) {
      throw error;
    }
    return false;
  } finally {
    connection?.close();
  }
}

/** Renames a damaged SQLite database, so that a restore can go on. Returns its new name. */
export async function setAsideIfDamaged({databaseUrl, dataDir}) {
  const file = sqliteFileIn(dataDir);
  if (databaseUrl || !existsSync(file) || isSound(file)) {
    return undefined;
  }
  const aside = `${file}.damaged-${Date.now()}`;
  for (const suffix of ['-wal', '-shm', '']) {
    if (existsSync(file + suffix)) {
      await rename(file + suffix, aside + suffix);
    }
  }
  return aside;
}
