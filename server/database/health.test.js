import {once} from 'node:events';
import {rmSync, writeFileSync} from 'node:fs';
import {connect, createServer} from 'node:net';
import {join} from 'node:path';
import {sql} from 'kysely';
import {cleanedUpAfterEach} from '../testing/cleanUp.js';
import {eventually} from '../testing/eventually.js';
import {DIALECTS} from '../testing/places.js';
import {canMakeSmallDisk, withSmallDisk} from '../testing/smallDisk.js';
import {withDatabase} from './open.js';

const {newPlace, newServer} = cleanedUpAfterEach();

const healthBecomes = ({client}, wanted) =>
  eventually(async () => (await client.get('/health')).status === wanted);

(canMakeSmallDisk ? test : test.skip)(
  'a full disk is unhealthy until room is made',
  () =>
    withSmallDisk(8, async dataDir => {
      const server = await newServer({dataDir});
      await healthBecomes(server, 200);
      const filler = join(dataDir, 'filler');
      expect(() => writeFileSync(filler, Buffer.alloc(9e6))).toThrow('ENOSPC');
      await healthBecomes(server, 503);
      rmSync(filler);
      await healthBecomes(server, 200);
    }),
);

(DIALECTS.includes('postgres') ? describe : describe.skip)('PostgreSQL', () => {
  test('that hangs is unhealthy within seconds, and healthy once it goes on', async () => {
    const place = await newPlace('postgres');
    const real = new URL(place.databaseUrl);
    const sockets = [];
    const relay = createServer(near => {
      const far = connect(real.port || 5432, real.hostname);
      near
        .on('error', () => {})
        .pipe(far.on('error', () => {}))
        .pipe(near);
      sockets.push(near);
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const databaseUrl = Object.assign(new URL(real), {
      hostname: '127.0.0.1',
      port: relay.address().port,
    }).href;
    const server = await newServer({...place, databaseUrl});
    await healthBecomes(server, 200);

    sockets.forEach(socket => socket.pause());
    await healthBecomes(server, 503);
    expect((await server.client.get('/health', {timeout: 10_000})).status).toBe(
      503,
    );
    sockets.forEach(socket => socket.resume());
    await healthBecomes(server, 200);
    await server.stop();
    relay.close();
  });

  test('that takes no writes is unhealthy', async () => {
    const place = await newPlace('postgres');
    const server = await newServer(place);
    const name = sql.id(new URL(place.databaseUrl).pathname.slice(1));
    await withDatabase(place, ({db}) =>
      sql`alter database ${name} set default_transaction_read_only = on`.execute(
        db,
      ),
    );
    await place.cutConnections();
    await healthBecomes(server, 503);
    expect((await server.client.get('/health')).data.code).toBe('unhealthy');
  });
});
