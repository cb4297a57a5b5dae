import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {DEFAULT_MIGRATION_TABLE} from 'kysely';
import {cleanedUpAfterEach} from '../testing/cleanUp.js';
import {dataOf, send, signIn} from '../testing/outlet.js';
import {DIALECTS} from '../testing/places.js';
import {runCommand} from '../testing/serverProcess.js';
import {sqliteFileIn, withDatabase} from './open.js';

const {newPlace, newServer} = cleanedUpAfterEach();
const SAMPLES = new URL('samples/', import.meta.url);

const change = (type, payload) => ({
  id: type,
  type,
  at: Date.UTC(2027, 2, 11, 12),
  staffId: 'mia',
  payload: {orderId: 'open-bill', ...payload},
});

test.each(readdirSync(SAMPLES))(
  'service goes on from the stored sample %s',
  async name => {
    const place = await newPlace();
    writeFileSync(
      sqliteFileIn(place.dataDir),
      gunzipSync(readFileSync(new URL(name, SAMPLES))),
    );
    const owner = await signIn((await newServer(place)).client);

    dataOf(
      await send(owner, [
        change('line.add', {productId: 'tea', qty: 1}),
        change('payment.take', {paymentId: 'payment', methodId: 'cash'}),
      ]),
    );
    expect(dataOf(await owner.get('/bills?status=paid')).records).toMatchObject(
      [
        {id: 'open-bill', data: {totals: {totalCents: 750}}},
        {id: 'paid-bill', data: {totals: {totalCents: 3220}}},
      ],
    );
  },
);

test.each(DIALECTS)(
  'data from a newer release is refused, on %s',
  async dialect => {
    const place = await newPlace(dialect);
    await withDatabase(place, ({db}) =>
      db
        .insertInto(DEFAULT_MIGRATION_TABLE)
        .values({name: '999-future', timestamp: '2099-01-01'})
        .execute(),
    );
    expect(await runCommand(place, [])).toEqual({
      code: 1,
      output: expect.stringContaining(
        'format 999-future, from a newer release',
      ),
    });
  },
);
