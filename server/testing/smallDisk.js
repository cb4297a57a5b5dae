import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Runs `work(folder)` on a disk of its own, of this many megabytes. */
export async function withSmallDisk(megabytes, work) {
  const folder = mkdtempSync(join(tmpdir(), 'pos_disk_'));
  try {
    execFileSync('mount', [
      '-t',
      'tmpfs',
      '-o',
      `size=${megabytes}m`,
      'tmpfs',
      folder,
    ]);
    await work(folder);
  } finally {
    spawnSync('umount', ['--lazy', folder]);
    rmSync(folder, {recursive: true});
  }
}

/** Only root on Linux may make one. */
export const canMakeSmallDisk =
  process.platform === 'linux' &&
  spawnSync('unshare', ['--mount', 'true']).status === 0;
