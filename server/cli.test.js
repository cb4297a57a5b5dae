import {once} from 'node:events';
import {connect} from 'node:net';
import {sql} from 'kysely';
import {PINS} from '../test/menu.js';
import {withDatabase} from './database/open.js';
import {cleanedUpAfterEach} from './testing/cleanUp.js';
import {crashDrill} from './testing/crashDrill.js';
import {OWNER, cursorOf, openOutlet, signIn, signUp} from './testing/outlet.js';
import {DIALECTS} from './testing/places.js';
import {runCommand} from './testing/serverProcess.js';

const {newPlace, newServer} = cleanedUpAfterEach();

test('--help lists the commands and the variables', async () => {
  const {code, output} = await runCommand(await newPlace(), ['--help']);
  expect(code).toBe(0);
  expect(output).toMatch(
    /serve.*backup.*restore.*reset-password.*PORT.*DATABASE_URL/s,
  );
});

test.each([
  [[], {PORT: 'abc'}, /^PORT must be a whole number/],
  [[], {TRUST_PROXY: 'true'}, /^TRUST_PROXY must be addresses/],
  [['backup', 'unused'], {}, /holds no database/],
])('%j with %j stops with one clear line', async (args, env, message) => {
  const {code, output} = await runCommand(await newPlace(), args, env);
  expect([code, ...output.trim().split('\n')]).toEqual([
    1,
    expect.stringMatching(message),
  ]);
});

test('a port that is taken is named', async () => {
  const {port} = new URL((await newServer(await newPlace())).url);
  const {code, output} = await runCommand(await newPlace(), [], {PORT: port});
  expect(code).toBe(1);
  expect(output).toContain(`Port ${port} is in use`);
});

test('a connection that a browser leaves open does not hold up a shutdown', async () => {
  const server = await newServer(await newPlace());
  const {hostname, port} = new URL(server.url);
  await once(connect(port, hostname), 'connect');
  await server.client.get('/health');
  expect((await server.stop()).code).toBe(0);
});

describe.each(DIALECTS)('on %s', dialect => {
  test('no acknowledged sale is lost when the server is killed under load', async () => {
    expect(await crashDrill(await newPlace(dialect), 3)).toBeGreaterThan(3);
  }, 180_000);

  test('a shutdown answers the devices that wait', async () => {
    const server = await newServer(await newPlace(dialect), {
      LOG_LEVEL: 'info',
    });
    const owner = await signUp(server.client);
    const waiting = owner.get('/sync', {
      params: {since: await cursorOf(owner)},
    });
    await server.printed(/"route":"\/sync"/);
    expect((await server.stop()).code).toBe(0);
    expect(await waiting).toMatchObject({status: 200, data: {records: []}});
  });

  test('the log holds no secret, even of a request that fails', async () => {
    const place = await newPlace(dialect);
    const server = await newServer(place, {LOG_LEVEL: 'info'});
    const owner = await openOutlet(server.client);
    await owner.get('/bills?text=slip-of-a-guest');
    await withDatabase(place, ({db}) => sql`drop table records`.execute(db));
    const failed = await server.client.post('/auth/sign-in', OWNER);
    expect([failed.status, failed.data.message]).toEqual([
      500,
      expect.not.stringContaining('records'),
    ]);

    const {output} = await server.stop();
    expect(output).toContain('Request failed');
    const secrets = [
      OWNER.password,
      OWNER.email,
      owner.token,
      `"${PINS.mia}"`,
      'slip-of-a-guest',
    ];
    expect(secrets.filter(secret => output.includes(secret))).toEqual([]);
  });

  test('reset-password replaces the password and signs every device out', async () => {
    const place = await newPlace(dialect);
    const {client} = await newServer(place);
    const owner = await signUp(client);
    const {output} = await runCommand(place, [
      'reset-password',
      ' Owner@Example.com',
    ]);
    const [, password] = /New password: (\S+)/.exec(output);

    expect((await owner.get('/snapshot')).status).toBe(401);
    expect((await client.post('/auth/sign-in', OWNER)).status).toBe(401);
    expect((await signIn(client, {password})).outletId).toBe(owner.outletId);
  });
});
