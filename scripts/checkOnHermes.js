// Bundles a sample of the rules with Metro, runs it on Hermes, and compares with Node.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {sampleWork} from '../test/hermes/sampleWork.js';
import {bundleWithMetro, HAS_HERMES, hermesProgram} from './nativeTools.js';

const BUNDLE = 'dist/hermes/sample.bundle';

if (HAS_HERMES) {
  bundleWithMetro('test/hermes/entry.js', 'android', BUNDLE);
  const printed = execFileSync(
    hermesProgram('hermes-engine-cli', 'hermes'),
    ['-w', BUNDLE],
    {encoding: 'utf8', maxBuffer: Infinity},
  );
  const onNode = JSON.parse(JSON.stringify(sampleWork()));
  assert.deepEqual(JSON.parse(printed), onNode);
  console.log(`Hermes and Node agree on: ${Object.keys(onNode).join(', ')}`);
}
