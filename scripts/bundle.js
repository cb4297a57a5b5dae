// Makes the Android and iOS release bundles and compiles them with Hermes, as a native
// build would. It needs no SDK, and catches what only the web build accepts.
import {statSync} from 'node:fs';
import {
  bundleWithMetro,
  HAS_HERMES,
  hermesProgram,
  run,
} from './nativeTools.js';

const COMPILER = hermesProgram('hermes-compiler/hermesc', 'hermesc');

const report = file =>
  console.log(`${file}: ${Math.round(statSync(file).size / 1000)} kB`);

for (const platform of ['android', 'ios']) {
  const bundle = `dist/${platform}/index.bundle`;
  const bytecode = `dist/${platform}/index.hbc`;
  bundleWithMetro('index.js', platform, bundle);
  report(bundle);
  if (HAS_HERMES) {
    run(COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
    report(bytecode);
  }
}
