import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {readConfig} from './config.js';
import {serve} from './serve.js';
import {OWNER, createClient, signUp} from './testing/outlet.js';
import {createPlace} from './testing/places.js';

const SCRIPT = 'console.log("till");\n'.repeat(2000);

let place;
let running;

async function start(env) {
  await running?.stop();
  const config = readConfig({PORT: '0', DATA_DIR: place.dataDir, ...env});
  running = await serve(config, join(place.dataDir, 'web'));
  return createClient({baseURL: `http://127.0.0.1:${running.port}`});
}

beforeEach(async () => {
  place = await createPlace('sqlite');
  await mkdir(join(place.dataDir, 'web/assets'), {recursive: true});
  await writeFile(join(place.dataDir, 'web/index.html'), '<p>Till</p>');
  await writeFile(join(place.dataDir, 'web/assets/app-1a2b.js'), SCRIPT);
});

afterEach(async () => {
  await running.stop();
  running = undefined;
  await place.remove();
});

async function signInsFrom(client, addresses) {
  const statuses = [];
  for (const address of addresses) {
    const headers = {'X-Forwarded-For': address};
    statuses.push(
      (await client.post('/auth/sign-in', OWNER, {headers})).status,
    );
  }
  return statuses;
}

test('the page and its assets are kept, and those are compressed', async () => {
  const client = await start();
  const page = await client.get('/');
  expect([page.data, page.headers['cache-control']]).toEqual([
    '<p>Till</p>',
    'private, max-age=31536000',
  ]);

  const {headers} = await client.get('/assets/app-1a2b.js', {
    headers: {'Accept-Encoding': 'gzip'},
    decompress: false,
  });
  expect(headers['content-encoding']).toBe('gzip');
  expect(headers['cache-control']).toContain('immutable');
  expect((await client.get('/assets/app-1a2b.js')).data).toBe(SCRIPT);
  expect((await client.get('/assets/gone.js')).data.code).toBe('notFound');
});

test('nothing outside the web app is served', async () => {
  const client = await start();
  const {status} = await client.get('/..%2fpos.sqlite');
  expect([403, 404]).toContain(status);
});

test('the security headers allow only our own scripts, and do not demand TLS', async () => {
  const {headers} = await (await start()).get('/');
  const policy = headers['content-security-policy'];
  expect(policy).toContain("default-src 'self';");
  expect(policy).not.toMatch(/script-src|upgrade-insecure-requests|https:/);
  expect(headers['x-content-type-options']).toBe('nosniff');

  const reporting = await start({
    SENTRY_DSN: 'https://key@errors.example.com/1',
  });
  expect(
    (await reporting.get('/')).headers['content-security-policy'],
  ).toContain(' https://errors.example.com;');
});

test('an outlet’s data is never sniffed or cached', async () => {
  const owner = await signUp(await start());
  expect((await owner.get('/snapshot')).headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('attempts are limited, whatever address a client claims', async () => {
  const client = await start({AUTH_RATE_LIMIT: '2'});
  const claimed = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
  expect(await signInsFrom(client, claimed)).toEqual([401, 401, 429]);
  const {data, headers} = await client.post('/auth/sign-in', OWNER);
  expect(data.message).toContain(
    `Try again in ${headers['retry-after']} seconds`,
  );
  expect((await client.get('/health')).status).toBe(200);
});

test('behind a trusted proxy, each client has its own limit', async () => {
  const client = await start({AUTH_RATE_LIMIT: '1', TRUST_PROXY: '127.0.0.1'});
  const forwarded = ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'];
  expect(await signInsFrom(client, forwarded)).toEqual([401, 401, 429]);
});

test('every route that takes a password is limited', async () => {
  const owner = await signUp(await start({AUTH_RATE_LIMIT: '1'}));
  for (const path of [
    '/auth/sign-up',
    '/auth/verify',
    '/auth/password',
    '/devices/x/sign-out',
    '/backups/link',
  ]) {
    await owner.post(path, {});
    expect([path, (await owner.post(path, {})).status]).toEqual([path, 429]);
  }
});

test('with sign-up closed, owners still sign in', async () => {
  await signUp(await start());
  const client = await start({SIGN_UP: 'Closed'});
  const refused = await client.post('/auth/sign-up', {
    ...OWNER,
    email: 'b@example.com',
  });
  expect([refused.status, refused.data.code]).toEqual([403, 'signUpClosed']);
  expect((await client.post('/auth/sign-in', OWNER)).status).toBe(200);
});
