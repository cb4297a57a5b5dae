// Stores a small database in the present format, which later releases must still open.
// Run it for each release that adds a migration: node server/testing/writeFormatSample.js
import {writeFile} from 'node:fs/promises';
import {gzipSync} from 'node:zlib';
import {createTill} from '../../test/till.js';
import {FORMAT} from '../database/migrate.js';
import {createFakeServer} from '../fake.js';
import {createClient, dataOf, openOutlet, send} from './outlet.js';
import {sell, takeOrder} from './sales.js';

const fake = await createFakeServer();
const owner = await openOutlet(createClient({adapter: fake.httpAdapter}));
const till = createTill();
sell(till, 'paid-bill', {items: ['pasta', 'wine']});
takeOrder(till, 'open-bill', {items: ['soup'], tableId: 't1'});
dataOf(await send(owner, till.changes));

const file = new URL(
  `../database/samples/${FORMAT}.sqlite.gz`,
  import.meta.url,
);
await writeFile(file, gzipSync(await fake.backup()));
await fake.close();
