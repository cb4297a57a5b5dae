import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import Database from 'better-sqlite3';
import keyBy from 'lodash/keyBy.js';
import {createFormat} from '../../../src/domain/format/index.js';
import {receiptOf} from '../../../src/domain/printing/receipts.js';
import {reportTables} from '../../../src/domain/reports/tables/index.js';
import {resolveSettings} from '../../../src/domain/settings/values.js';
import {rowsMatching} from '../../../test/documents.js';
import {linesOf} from '../../../test/reports/reading.js';
import {copyRows, outletTables} from '../../backups/copyRows.js';
import {restoreFile} from '../../backups/restore.js';
import {cleanedUpAfterEach} from '../../testing/cleanUp.js';
import {dataOf, download, ofKind, send, signIn} from '../../testing/outlet.js';
import {DIALECTS} from '../../testing/places.js';
import {withDatabase} from '../open.js';
import {sqliteDatabase} from '../sqlite.js';
import {recoverWordings} from './003-wordings.js';

/*
 * Release 1.0.0 made the sample on 2 November 2026, and rolled its report up.
 * 13:00 `first`, a Soup. 14:00 the title "Cash memo". 15:00 a new footer. 16:00 Soup becomes
 * Lobster. 17:00 `second`, a Lobster, and a Pasta that is half refunded and then voided.
 * 18:00 the title "Invoice". 19:00 `third`, a Tea.
 */
const SAMPLE = gunzipSync(
  readFileSync(new URL('003-wordings.sample.sqlite.gz', import.meta.url)),
);
const DAY = '2026-11-02';

const {newPlace, newServer} = cleanedUpAfterEach();

async function upgrade(database) {
  const {db: sample} = sqliteDatabase(new Database(SAMPLE));
  for (const table of await outletTables(sample)) {
    await copyRows(sample.selectFrom(table), database.db, table);
  }
  await sample.destroy();
  await recoverWordings(database.db);
}

function restore(database, {dataDir}) {
  const file = join(dataDir, 'backup.sqlite');
  writeFileSync(file, SAMPLE);
  return restoreFile(database, file, Date.now());
}

const saleAt = (orderId, at) =>
  [
    ['order.open'],
    ['line.add', {productId: 'tea'}],
    ['payment.take', {paymentId: orderId, methodId: 'card'}],
  ].map(([type, payload]) => ({
    id: `${orderId}.${type}`,
    type,
    at,
    staffId: 'mia',
    payload: {orderId, ...payload},
  }));

function contextOf(records) {
  const [outlet] = ofKind(records, 'outlet');
  const stored = ofKind(records, 'setting').map(({id, value}) => [id, value]);
  const settings = resolveSettings(Object.fromEntries(stored), outlet);
  return {
    outlet,
    settings,
    format: createFormat(outlet.currency, settings),
    wordings: keyBy(ofKind(records, 'wording'), 'id'),
    wordingHistory: ofKind(records, 'wordingHistory')[0],
  };
}

test.each(
  DIALECTS.flatMap(dialect => [
    ['an upgrade', dialect, upgrade],
    ['a restore', dialect, restore],
  ]),
)(
  'after %s on %s, what release 1.0.0 sold reads as it was sold',
  async (_, dialect, bringIn) => {
    const place = await newPlace(dialect);
    await withDatabase(place, database => bringIn(database, place));
    const owner = await signIn((await newServer(place)).client);
    const title = {id: 'receipt.title', value: 'Tax invoice'};
    dataOf(await owner.put('/settings', {records: [title]}));
    dataOf(await send(owner, saleAt('unsent', Date.parse(`${DAY}T14:30Z`))));
    dataOf(await send(owner, saleAt('new', Date.now())));

    const records = await download(owner);
    const context = contextOf(records);
    const bills = keyBy(ofKind(records, 'order'), 'id');
    const wordsOf = id =>
      rowsMatching(receiptOf(bills[id], context), /·|Thank|Come/).map(
        row => row.split(' · ')[0],
      );
    expect(['first', 'unsent', 'second', 'third', 'new'].map(wordsOf)).toEqual([
      ['Receipt', 'Thank you'],
      ['Cash memo', 'Thank you'],
      ['Cash memo', 'Come again'],
      ['Invoice', 'Come again'],
      ['Tax invoice', 'Come again'],
    ]);
  },
);

test.each(DIALECTS)(
  'the figures that release 1.0.0 stored are worked out again, on %s',
  async dialect => {
    const place = await newPlace(dialect);
    await withDatabase(place, upgrade);
    const owner = await signIn((await newServer(place)).client);
    const {settings, format} = contextOf(await download(owner));
    const params = {from: DAY, to: DAY};
    const figures = dataOf(await owner.get('/reports', {params}));
    const tables = reportTables(figures, settings, format);
    expect(linesOf({tables}, format)).toMatchObject({
      summary: expect.arrayContaining(['Voids | 10.60', 'Refunds | 0.00']),
      products: expect.arrayContaining([
        'Lobster | 1 | 5.00',
        'Soup | 1 | 5.00',
      ]),
    });
  },
);
