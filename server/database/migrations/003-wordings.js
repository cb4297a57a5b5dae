import uniqBy from 'lodash/uniqBy.js';
import {wordingOf} from '../../../src/domain/printing/wording.js';
import {insertRows} from '../chunks.js';

// Release 1.0.0 kept no wording with a receipt, but its audit trail holds every admin write.

const KINDS = ['outlet', 'setting'];

const trailOf = (db, outletId) =>
  db.selectFrom('audit_trail').where('outlet_id', '=', outletId);

async function adminWrites(db, outletId) {
  const rows = await trailOf(db, outletId)
    .select(['received_at as at', 'body'])
    .where(({or, eb}) =>
      or(KINDS.map(kind => eb('body', 'like', `{"kind":"${kind}",%`))),
    )
    .orderBy('seq')
    .execute();
  return rows
    .map(({at, body}) => ({...JSON.parse(body), at}))
    .filter(write => !write.changes);
}

async function firstSyncAt(db, outletId) {
  const first = await trailOf(db, outletId)
    .select('received_at as at')
    .where('body', 'not like', '{"kind":%')
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  return first?.at ?? 0;
}

const wordingIn = records =>
  records.has('outlet/outlet') &&
  wordingOf(
    records.get('outlet/outlet'),
    key => records.get(`setting/${key}`)?.value,
  );

async function presentWording(db, outletId) {
  const rows = await db
    .selectFrom('records')
    .select(['kind', 'id', 'data'])
    .where('outlet_id', '=', outletId)
    .where('kind', 'in', KINDS)
    .execute();
  return wordingIn(
    new Map(rows.map(row => [`${row.kind}/${row.id}`, JSON.parse(row.data)])),
  );
}

/** `{until, wording}`, earliest first. Wordings that ended before the first sale are left out. */
async function periodsOf(db, outletId) {
  const sellingSince = await firstSyncAt(db, outletId);
  const held = new Map();
  const periods = [];
  for (const {at, kind, records} of await adminWrites(db, outletId)) {
    periods.push({until: at, wording: at >= sellingSince && wordingIn(held)});
    records.forEach(record => held.set(`${kind}/${record.id}`, record));
  }
  periods.push({
    until: Date.now(),
    wording: await presentWording(db, outletId),
  });
  return periods
    .filter(({wording}) => wording)
    .filter(
      ({wording}, index, all) => wording.id !== all[index + 1]?.wording.id,
    );
}

async function recordWordings(db, {outlet_id: outletId, seq}) {
  const periods = await periodsOf(db, outletId);
  if (periods.length === 0) {
    return;
  }
  const history = {
    id: 'outlet',
    periods: periods.map(({until, wording}) => ({
      until,
      wordingId: wording.id,
    })),
  };
  const rows = [
    ...uniqBy(periods, 'wording.id').map(({wording}) => ['wording', wording]),
    ['wordingHistory', history],
  ].map(([kind, data], index) => ({
    outlet_id: outletId,
    id: data.id,
    kind,
    seq: seq + index + 1,
    live: 1,
    data: JSON.stringify(data),
  }));
  await insertRows(db, 'records', rows);
  await db
    .updateTable('outlets')
    .set({seq: seq + rows.length})
    .where('outlet_id', '=', outletId)
    .execute();
}

export async function recoverWordings(db) {
  const outlets = await db
    .selectFrom('outlets')
    .select(['outlet_id', 'seq'])
    .execute();
  for (const outlet of outlets) {
    await recordWordings(db, outlet);
  }
}
