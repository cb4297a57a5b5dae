import {readFile, stat, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {createTill} from '../../test/till.js';
import {cleanedUpAfterEach} from '../testing/cleanUp.js';
import {
  OWNER,
  cursorOf,
  dataOf,
  download,
  downloadKind,
  openOutlet,
  send,
  signIn,
} from '../testing/outlet.js';
import {DIALECTS} from '../testing/places.js';
import {sell} from '../testing/sales.js';
import {runCommand} from '../testing/serverProcess.js';
import {describeServer} from '../testing/testApp.js';
import {backUp} from './backup.js';
import {markRestored, restoreFile} from './restore.js';

const {newPlace, newServer} = cleanedUpAfterEach();
const EVERY_MOVE = DIALECTS.flatMap(from => DIALECTS.map(to => [from, to]));

test.each(EVERY_MOVE)(
  'a backup taken from %s during service restores to a new %s',
  async (from, to) => {
    const [source, target] = [await newPlace(from), await newPlace(to)];
    const file = join(source.dataDir, 'backup.sqlite');
    const owner = await openOutlet((await newServer(source)).client);
    const till = createTill();
    const sellOne = async () =>
      dataOf(await send(owner, sell(till, `sale-${till.changes.length}`)));

    await sellOne();
    let backup;
    runCommand(source, ['backup', file]).then(ended => (backup = ended));
    while (!backup) {
      await sellOne();
    }
    expect(backup).toMatchObject({code: 0});
    expect(await runCommand(target, ['restore', file])).toMatchObject({
      code: 0,
    });

    const restored = (await newServer(target)).reach(owner);
    const records = await download(restored);
    expect(records).toEqual((await download(owner)).slice(0, records.length));
    const {receiptNumber: text} = records.at(-1).data;
    expect(
      dataOf(await restored.get('/bills', {params: {text}})).records,
    ).toEqual([records.at(-1)]);
  },
);

describeServer('a restore', server => {
  let owner;
  let till;
  let file;
  const restore = () => restoreFile(server.database, file, Date.now());
  beforeEach(async () => {
    owner = await openOutlet(server.client);
    till = createTill();
    file = join(server.place.dataDir, 'backup.sqlite');
    await send(owner, sell(till, 'before'));
  });

  test('begins an epoch past every cursor, and holds back changes from the last', async () => {
    const backedUp = await download(owner);
    await backUp(server.database, file);
    await send(owner, sell(till, 'after'));
    const since = await cursorOf(owner);
    await restore();

    const {epoch} = dataOf(await owner.get('/sync', {params: {since}}));
    expect(epoch).toBeGreaterThan(since);
    const changes = sell(till, 'later');
    expect(await send(owner, changes, {epoch: 0})).toMatchObject({
      status: 412,
      data: {code: 'restored', epoch},
    });
    expect(await download(owner)).toEqual(backedUp);

    dataOf(await send(owner, changes, {epoch}));
    expect(await download(owner, since)).toMatchObject([{id: 'later'}]);
  });

  test('moves a device’s cursor up to the new counter, so that it waits again', async () => {
    const since = await cursorOf(owner);
    await markRestored(server.db, Date.now());
    const {cursor, epoch} = dataOf(await owner.get('/sync', {params: {since}}));
    expect(cursor).toBe(epoch);
  });

  test('lets no lost tablet back in, and leaves newer outlets alone', async () => {
    const lost = await signIn(server.client);
    await backUp(server.database, file);
    await owner.post('/auth/password', {
      ...OWNER,
      newPassword: 'battery staple',
    });
    const newer = await openOutlet(server.client, {email: 'newer@example.com'});
    await restore();

    expect((await lost.get('/snapshot')).status).toBe(401);
    expect((await server.client.post('/auth/sign-in', OWNER)).status).toBe(401);
    expect(await downloadKind(newer, 'staff')).toHaveLength(2);
  });

  test('gives no new device the letter of one that the backup lacks', async () => {
    const letterOf = async device =>
      (await signIn(server.client, {device})).device.letter;
    await backUp(server.database, file);
    expect(await letterOf({id: 'patio'})).toBe('A');
    await restore();

    const bar = await letterOf({id: 'bar'});
    expect(bar).toMatch(/^[A-Z]{2}$/);
    expect(await letterOf({id: 'patio', letter: 'A'})).toBe('A');
    expect(['A', 'B', bar]).not.toContain(await letterOf({id: 'phone'}));
  });

  test('says so when the owner has made a new outlet with the same e-mail', async () => {
    await backUp(server.database, file);
    const fresh = await newPlace(server.database.dialect);
    await openOutlet((await newServer(fresh)).client);
    expect(await runCommand(fresh, ['restore', file])).toEqual({
      code: 1,
      output: expect.stringContaining(`${OWNER.email} has another outlet here`),
    });
  });

  test('uses no number of its own series again, whichever device gives back what first', async () => {
    await markRestored(server.db, Date.now());
    const giveBack = (kind, data) => ({
      id: `${kind}-given-back`,
      type: 'record.restore',
      payload: {kind, data},
      at: till.now,
    });
    sell(till, 'lost');
    const unnumbered = sell(till, 'next').map(change => ({
      ...change,
      receiptNumber: undefined,
    }));
    dataOf(
      await send(owner, [
        giveBack('order', {...till.order('lost'), receiptNumber: '0-000005'}),
        giveBack('series', {id: 'receipts', count: 3}),
        ...unnumbered,
      ]),
    );
    expect((await downloadKind(owner, 'order')).at(-1)).toMatchObject({
      id: 'next',
      receiptNumber: '0-000006',
    });
  });

  test.each([
    ['empty', () => ''],
    ['some other file', () => 'Dear diary'.repeat(100)],
    ['cut short', whole => whole.subarray(0, whole.length / 2)],
  ])('changes nothing when the file is %s', async (_, spoil) => {
    const before = await download(owner);
    await backUp(server.database, file);
    await writeFile(file, spoil(await readFile(file)));
    await expect(restore()).rejects.toThrow('is not a backup');
    expect(await download(owner)).toEqual(before);
  });

  test('has a backup that only its user can read, and that no later one overwrites', async () => {
    await backUp(server.database, file);
    expect((await stat(file)).mode.toString(8)).toMatch(/600$/);
    await expect(backUp(server.database, file)).rejects.toThrow(
      'already exists',
    );
  });
});
