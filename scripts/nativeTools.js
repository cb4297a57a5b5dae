import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';

const BIN_FOLDERS = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

export const HAS_HERMES =
  process.platform !== 'linux' || process.arch === 'x64';

if (!HAS_HERMES) {
  console.log(
    `Hermes is skipped: it is not built for Linux on ${process.arch}.`,
  );
}

export const hermesProgram = (folder, name) =>
  path.join('node_modules', folder, BIN_FOLDERS[process.platform], name);

export const run = (program, args) =>
  execFileSync(program, args, {stdio: 'inherit'});

export function bundleWithMetro(entry, platform, output) {
  mkdirSync(path.dirname(output), {recursive: true});
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--dev=false',
    '--minify=false',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    `--bundle-output=${output}`,
    `--assets-dest=${path.dirname(output)}`,
  ]);
}
