import {createHash} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {appendFile, stat} from 'node:fs/promises';
import {buffer} from 'node:stream/consumers';
import {pipeline} from 'node:stream/promises';

/*
 * SQLite notices broken pages, but not a changed digit. So a backup ends with a line that holds
 * the SHA-256 of all before it, which SQLite ignores.
 */

/** Set as the header's `application_id`, to tell a truncated backup from one that was never sealed. */
export const SEALED = 0x504f5342;

const LABEL = '\nrestaurant-pos backup, SHA-256 ';
const SEAL_BYTES = LABEL.length + 64;

async function sealOf(file, size) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file, {end: size - 1}), hash);
  return LABEL + hash.digest('hex');
}

export async function seal(file) {
  await appendFile(file, await sealOf(file, (await stat(file)).size));
}

/** 'whole', 'broken', or 'absent' as in a backup by 1.0.0 or a plain copy of a database. */
export async function sealState(file) {
  const start = (await stat(file)).size - SEAL_BYTES;
  const end = start > 0 && `${await buffer(createReadStream(file, {start}))}`;
  if (!end || !end.startsWith(LABEL)) {
    return 'absent';
  }
  return end === (await sealOf(file, start)) ? 'whole' : 'broken';
}
