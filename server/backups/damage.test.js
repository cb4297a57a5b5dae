import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import range from 'lodash/range.js';
import {createTill} from '../../test/till.js';
import {sqliteFileIn} from '../database/open.js';
import {cleanedUpAfterEach} from '../testing/cleanUp.js';
import {dataOf, downloadKind, openOutlet, send} from '../testing/outlet.js';
import {DIALECTS} from '../testing/places.js';
import {sell} from '../testing/sales.js';
import {runCommand} from '../testing/serverProcess.js';
import {backupFileAt} from './folder.js';
import {withBackup} from './restore.js';

const {newPlace, newServer} = cleanedUpAfterEach();

async function backedUp(dialect) {
  const place = await newPlace(dialect);
  const server = await newServer(place, {BACKUP_DIR: 'off'});
  const owner = await openOutlet(server.client);
  dataOf(await send(owner, sell(createTill(), 'sale')));
  await server.stop();
  const folder = join(place.dataDir, 'backups');
  mkdirSync(folder);
  const file = backupFileAt(folder, Date.now());
  expect(await runCommand(place, ['backup', file])).toMatchObject({code: 0});
  return {place, owner, file, live: sqliteFileIn(place.dataDir)};
}

function withByteChanged(bytes, at) {
  const changed = Buffer.from(bytes);
  changed[at] = (changed[at] + 1) % 256;
  return changed;
}

test.each(DIALECTS)(
  'a backup of %s with any byte changed, or its end lost, is refused',
  async dialect => {
    const {file} = await backedUp(dialect);
    const whole = readFileSync(file);
    const places = [
      whole.indexOf('"totalCents":') + '"totalCents":'.length,
      ...range(64, 76),
      ...range(0, whole.length, 9973),
      ...range(whole.length - 100, whole.length, 7),
    ];
    const spoilt = [
      ...places.map(at => withByteChanged(whole, at)),
      ...[1, 96, 4096].map(lost => whole.subarray(0, -lost)),
    ];
    for (const bytes of spoilt) {
      writeFileSync(file, bytes);
      await expect(withBackup(file, () => {})).rejects.toThrow(
        `${file} is not a backup that can be restored`,
      );
    }
  },
);

test('a backup by 1.0.0 has no seal, and is refused where a record cannot be read', async () => {
  const file = join((await newPlace()).dataDir, 'old.sqlite');
  const whole = gunzipSync(
    readFileSync(
      new URL('../database/samples/002-reports.sqlite.gz', import.meta.url),
    ),
  );
  writeFileSync(file, whole);
  expect(await withBackup(file, () => 'opened')).toBe('opened');
  writeFileSync(
    file,
    withByteChanged(
      whole,
      whole.indexOf('"receiptNumber":"A-000001","openedBy"'),
    ),
  );
  await expect(withBackup(file, () => {})).rejects.toThrow(
    'a record in it is damaged',
  );
});

test.each([
  ['is empty', live => writeFileSync(live, '')],
  ['is damaged', live => writeFileSync(live, 'Dear diary'.repeat(1000))],
  ['is missing', live => rmSync(live)],
])(
  'a database that %s stops the start, which names the backup that mends it',
  async (state, spoil) => {
    const {place, owner, file, live} = await backedUp();
    spoil(live);
    const {code, output} = await runCommand(place, []);
    expect(code).toBe(1);
    expect(output).toContain(
      `${live} ${state}. Run "restaurant-pos restore ${file}"`,
    );

    expect(await runCommand(place, ['restore', file])).toMatchObject({code: 0});
    expect(
      await downloadKind((await newServer(place)).reach(owner), 'order'),
    ).toMatchObject([{id: 'sale'}]);
  },
);

test('a restore sets a database with damaged pages aside, but only for a good backup', async () => {
  const {place, file, live} = await backedUp();
  const damaged = readFileSync(live).fill(7, 20_000, 60_000);
  writeFileSync(live, damaged);
  const keptAside = () =>
    readdirSync(place.dataDir).filter(name => name.includes('damaged'));

  expect(await runCommand(place, ['restore', `${file}.gone`])).toMatchObject({
    code: 1,
  });
  expect(keptAside()).toEqual([]);
  const {output} = await runCommand(place, ['restore', file]);
  expect(output).toMatch(
    /is kept as .*pos\.sqlite\.damaged-\d+\nRestored 1 outlet/,
  );
  expect(
    readFileSync(join(place.dataDir, keptAside()[0])).equals(damaged),
  ).toBe(true);
});

test('a backup that was copied into place is a database, and a plain copy of that restores', async () => {
  const {place, file, live} = await backedUp();
  copyFileSync(file, live);
  await (await newServer(place)).stop();
  expect(await withBackup(live, () => 'opened')).toBe('opened');
});
