import {program} from 'commander';
import sortBy from 'lodash/sortBy.js';
import {wholeNumber} from '../scripts/wholeNumber.js';
import {createFakeServer} from '../server/fake.js';
import {HANDLERS} from '../src/domain/engine/registry.js';
import {runSeed} from './runSeed.js';

// So many seeds reach even the rarest kind of change several times.
const ENOUGH_FOR_EVERY_KIND = 200;

const {seeds, from, verbose} = program
  .name('npm run simulate --')
  .description(
    'Plays seeded services with faults, and checks that no sale is lost or doubled.',
  )
  .option('--seeds <count>', 'how many seeds to run', wholeNumber, 100)
  .option('--from <seed>', 'the first seed', wholeNumber, 1)
  .option('--verbose', 'print every step')
  .parse()
  .opts();

const printStep = (...parts) =>
  console.log(new Date().toISOString().slice(11, 23), JSON.stringify(parts));

const server = await createFakeServer();
const counts = {};
let failed = 0;
for (let seed = from; seed < from + seeds; seed += 1) {
  const log = verbose ? printStep : undefined;
  const problems = await runSeed(seed, {server, counts, log});
  problems.forEach(problem => console.log(`seed ${seed}: ${problem}`));
  failed += Math.sign(problems.length);
}
await server.close();

for (const [what, count] of sortBy(Object.entries(counts), 0)) {
  console.log(String(count).padStart(9), what);
}

const unplayed =
  seeds < ENOUGH_FOR_EVERY_KIND
    ? []
    : [...HANDLERS.keys()].filter(type => !counts[`made: ${type}`]);
unplayed.forEach(type => console.log(`never made: ${type}`));
console.log(`seeds: ${seeds - failed} passed, ${failed} failed`);
process.exitCode = Math.sign(failed + unplayed.length);
