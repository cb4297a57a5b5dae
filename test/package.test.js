import {execSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {buildSync} from 'esbuild';
import uniq from 'lodash/uniq.js';

const ROOT = path.join(import.meta.dirname, '..');
const {bin, dependencies} = JSON.parse(readFileSync(`${ROOT}/package.json`));

// Started by its URL, which the bundler does not follow.
const BACKUP_WORKER = 'server/backups/worker.js';

function packedSources() {
  const [{files}] = JSON.parse(
    execSync('npm pack --dry-run --json --ignore-scripts', {cwd: ROOT}),
  );
  return files
    .map(file => file.path)
    .filter(
      file => !/^(dist\/web\/|package\.json|README|LICEN[CS]E)/.test(file),
    );
}

/** Every file that `entryPoints` load, and every package that those name. */
function reachedFrom(entryPoints) {
  const {inputs} = buildSync({
    absWorkingDir: ROOT,
    bundle: true,
    entryPoints,
    format: 'esm',
    metafile: true,
    outdir: 'unwritten',
    packages: 'external',
    platform: 'node',
    splitting: true,
    write: false,
  }).metafile;
  const packages = Object.values(inputs)
    .flatMap(({imports}) => imports)
    .filter(each => each.external && !each.path.startsWith('node:'))
    .map(each => each.path.match(/^(@[^/]+\/)?[^/]+/)[0]);
  return {files: Object.keys(inputs).sort(), packages: uniq(packages).sort()};
}

const packed = packedSources().sort();

test('the package holds the shared rules and what its command loads, and no tests', () => {
  const {files} = reachedFrom([...Object.values(bin), BACKUP_WORKER]);
  const others = packed.filter(file => !files.includes(file));

  expect(packed).toEqual(expect.arrayContaining(files));
  expect(
    others.filter(
      file => !/^src\/(domain|localization)\/[^.]+\.js$/.test(file),
    ),
  ).toEqual([]);
});

test('the packed files import only each other, and exactly the dependencies', () => {
  expect(reachedFrom(packed)).toEqual({
    files: packed,
    packages: Object.keys(dependencies).sort(),
  });
});
