// Makes the Android and iOS release bundles and compiles them with Hermes, as a native
// build would. It needs no SDK, and catches what only the web build accepts.
import {execFileSync} from 'node:child_process';
import {mkdirSync, statSync} from 'node:fs';

const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${
  {
    darwin: 'osx-bin/hermesc',
    linux: 'linux64-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform]
}`;
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

const run = (program, args) => execFileSync(program, args, {stdio: 'inherit'});
const report = file =>
  console.log(`${file}: ${Math.round(statSync(file).size / 1000)} kB`);

for (const platform of ['android', 'ios']) {
  const folder = `dist/${platform}`;
  const bundle = `${folder}/index.bundle`;
  const bytecode = `${folder}/index.hbc`;
  mkdirSync(folder, {recursive: true});
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--assets-dest=${folder}`,
  ]);
  report(bundle);
  if (hasCompiler) {
    run(HERMES_COMPILER, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      bundle,
    ]);
    report(bytecode);
  } else {
    console.log(
      `${bundle} was not compiled: Hermes ships no compiler for Linux on ${process.arch}.`,
    );
  }
}
