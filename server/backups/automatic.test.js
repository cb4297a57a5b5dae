import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {basename, join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import Database from 'better-sqlite3';
import {DEFAULT_MIGRATION_TABLE} from 'kysely';
import range from 'lodash/range.js';
import {DAY_MS} from '../../src/domain/calendar.js';
import {createTill} from '../../test/till.js';
import {migrate} from '../database/migrate.js';
import {connect} from '../database/open.js';
import {cleanedUpAfterEach} from '../testing/cleanUp.js';
import {eventually} from '../testing/eventually.js';
import {
  OWNER,
  dataOf,
  downloadKind,
  openOutlet,
  send,
  signIn,
} from '../testing/outlet.js';
import {DIALECTS} from '../testing/places.js';
import {sell} from '../testing/sales.js';
import {runCommand} from '../testing/serverProcess.js';
import {canMakeSmallDisk, withSmallDisk} from '../testing/smallDisk.js';
import {backupFileAt, listBackups, rotate} from './folder.js';

const {newPlace, newServer} = cleanedUpAfterEach();

async function placeWithSale(dialect) {
  const place = await newPlace(dialect);
  const server = await newServer(place, {BACKUP_DIR: 'off'});
  const owner = await openOutlet(server.client);
  dataOf(await send(owner, sell(createTill(), 'sale')));
  await server.stop();
  const folder = join(place.dataDir, 'backups');
  // SQLite needs no option.
  const env = dialect === 'postgres' ? {BACKUP_DIR: folder} : {};
  return {place, owner, folder, env};
}

const statusOf = async (server, owner) =>
  dataOf(await server.reach(owner).get('/backups'));

async function ordersRestoredFrom(file, dialect) {
  const place = await newPlace(dialect);
  expect(await runCommand(place, ['restore', file])).toMatchObject({code: 0});
  return downloadKind(await signIn((await newServer(place)).client), 'order');
}

function formatOf(file) {
  const connection = new Database(file, {readonly: true});
  const format = connection
    .prepare(`select max(name) from ${DEFAULT_MIGRATION_TABLE}`)
    .pluck()
    .get();
  connection.close();
  return format;
}

describe.each(DIALECTS)('on %s', dialect => {
  test('a start makes the backup that is due, and the next start makes none', async () => {
    const {place, owner, folder, env} = await placeWithSale(dialect);
    mkdirSync(folder);
    const stale = [Date.now() - DAY_MS - 60_000, Date.now() + 900 * DAY_MS];
    stale.forEach(at => writeFileSync(backupFileAt(folder, at), ''));
    const started = Date.now() - 1000;
    const server = await newServer(place, env);
    await eventually(
      async () => (await statusOf(server, owner)).lastAt > started,
    );
    await server.stop();
    await (await newServer(place, env)).stop();

    const backups = await listBackups(folder);
    expect(backups).toHaveLength(3);
    expect(await ordersRestoredFrom(backups[1].file, dialect)).toMatchObject([
      {id: 'sale', status: 'paid'},
    ]);
  });

  test('data of an older format is backed up as it is, before it is migrated', async () => {
    const place = await newPlace(dialect);
    const older = connect(place);
    await migrate(older, '002-reports');
    await older.db.destroy();
    const folder = join(place.dataDir, 'backups');
    await newServer(place, dialect === 'postgres' ? {BACKUP_DIR: folder} : {});
    const [{file}] = await listBackups(folder);
    expect(formatOf(file)).toBe('002-reports');
  });

  test('the owner downloads her own outlet, and no other, with her password', async () => {
    const place = await newPlace(dialect);
    const {client} = await newServer(place);
    const owner = await openOutlet(client);
    const other = await openOutlet(client, {email: 'other@example.com'});
    dataOf(await send(owner, sell(createTill(), 'hers')));
    dataOf(await send(other, sell(createTill(), 'not-hers')));
    expect(
      (await owner.post('/backups/link', {password: 'a guess'})).status,
    ).toBe(403);

    const {path} = dataOf(await owner.post('/backups/link', OWNER));
    const forged = path.replace(owner.outletId, other.outletId);
    expect((await client.get(forged)).status).toBe(401);
    const bytes = dataOf(await client.get(path, {responseType: 'arraybuffer'}));
    expect(`${bytes}`).not.toMatch(/not-hers|other@example/);
    const file = join(place.dataDir, 'downloaded.sqlite');
    writeFileSync(file, bytes);
    expect(await ordersRestoredFrom(file, dialect)).toMatchObject([
      {id: 'hers'},
    ]);

    await owner.post('/auth/password', {
      ...OWNER,
      newPassword: 'battery staple',
    });
    expect((await client.get(path)).status).toBe(401);
  });
});

test('data that cannot be backed up is not migrated', async () => {
  const place = await newPlace();
  const file = join(place.dataDir, 'pos.sqlite');
  const sample = new URL(
    '../database/samples/002-reports.sqlite.gz',
    import.meta.url,
  );
  writeFileSync(file, gunzipSync(readFileSync(sample)));
  expect(
    await runCommand(place, [], {BACKUP_DIR: join(file, 'no-folder')}),
  ).toEqual({
    code: 1,
    output: expect.stringContaining('could not be backed up first'),
  });
  expect(formatOf(file)).toBe('002-reports');
});

test('a week of backups is kept, then one for each week, and no other file is touched', async () => {
  const {dataDir} = await newPlace();
  const now = Date.UTC(2027, 2, 10, 12);
  range(90).forEach(days =>
    writeFileSync(backupFileAt(dataDir, now - days * DAY_MS), ''),
  );
  writeFileSync(join(dataDir, 'pos-before-the-move.sqlite'), '');
  await rotate(dataDir, now);
  expect(
    (await listBackups(dataDir)).map(({at}) => (now - at) / DAY_MS),
  ).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 14, 21, 28]);
  expect(existsSync(join(dataDir, 'pos-before-the-move.sqlite'))).toBe(true);
});

(canMakeSmallDisk ? describe : describe.skip)('on a small disk', () => {
  const fill = (folder, days, megabytes) => {
    const file = backupFileAt(folder, Date.now() - days * DAY_MS);
    writeFileSync(file, Buffer.alloc(megabytes * 1024 * 1024));
    return basename(file);
  };

  test('the oldest backup makes room for a new one', async () => {
    const {place, owner} = await placeWithSale();
    await withSmallDisk(215, async folder => {
      const [newer, oldest] = [fill(folder, 2, 10), fill(folder, 3, 10)];
      const server = await newServer(place, {BACKUP_DIR: folder});
      await eventually(
        async () =>
          (await statusOf(server, owner)).lastAt > Date.now() - DAY_MS,
      );
      expect(readdirSync(folder)).toContain(newer);
      expect(readdirSync(folder)).not.toContain(oldest);
    });
  });

  test('with no room, none is made or given up, and the owner is told', async () => {
    const {place, owner} = await placeWithSale();
    await withSmallDisk(50, async folder => {
      const names = [fill(folder, 3, 1), fill(folder, 2, 1)];
      const server = await newServer(place, {BACKUP_DIR: folder});
      await server.printed(/has no room for a backup/);
      expect(await statusOf(server, owner)).toMatchObject({hasFailed: true});
      expect(readdirSync(folder)).toEqual(names);
    });
  });
});
