import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const simulate = (...flags) =>
  promisify(execFile)(process.execPath, [
    ...['--import', './scripts/registerAliases.js', 'simulation/cli.js'],
    ...flags,
  ]);

test('a seed replays exactly, alone or after others', async () => {
  const [alone, afterOthers] = await Promise.all([
    simulate('--seeds', '1', '--from', '30', '--verbose'),
    simulate('--seeds', '3', '--from', '28', '--verbose'),
  ]);
  const [steps] = alone.stdout.match(/^.*"fingerprint".*?\n/s);
  expect(steps).toContain('payment.take');
  expect(afterOthers.stdout).toContain(steps);
}, 120_000);
