import {setImmediate as nextTurn} from 'node:timers/promises';
import {isActiveManager} from '../../src/domain/catalogue/roles.js';
import {kindOf} from '../../src/domain/records/kinds.js';
import {freeLostLetter} from '../accounts/devices.js';
import {followRenames} from '../catalogue/followRenames.js';
import {writeTogether} from '../database/together.js';
import {doneIdOf, doneWrites, putWhole} from '../records/auditTrail.js';
import {writeOutlet} from '../records/writeOutlet.js';
import {joinAtTable} from '../sync/applyBatches.js';
import {applyInTurns} from '../sync/inTurns.js';
import {selectOutcomes} from '../sync/outcomes.js';

// Rows that a restore lost are applied again, in their first order and by the ordinary rules.
// To whatever was sold since the restore, they are like the queue of a device that was offline.

// As the route read it when it first came.
const parseBody = json =>
  JSON.parse(json.trim(), (key, value) =>
    key === '__proto__' ? undefined : value,
  );

/** Those of the rows that have not had their effect through a replay, or as a step. */
export async function notDone(ledger, rows) {
  const done = await selectOutcomes(ledger, rows.map(doneIdOf))?.execute();
  const ids = new Set(done?.map(({id}) => id));
  return rows.filter(row => !ids.has(doneIdOf(row)));
}

/** What a manager approved in the lost rows still holds, whatever has become of them since. */
function withApprovals(ledger, staff, ...versions) {
  const stepsDown = !isActiveManager(staff) && versions.some(isActiveManager);
  return stepsDown ? {...staff, managerUntilSeq: ledger.seq + 1} : staff;
}

async function replayEdits(ledger, {id, at, deviceId, body}) {
  const {kind, staffId, seq} = body;
  await ledger.load(body.records.map(record => [kind, record.id]));
  const records = body.records.map((saved, index) => {
    const current = ledger.get(kind, saved.id) ?? {};
    const was = body.was[index] ?? {};
    const data = {
      ...kindOf(kind).redoEdit(current, {was, saved}),
      id: saved.id,
      restored: {fromSeq: seq, asSeq: ledger.seq + index + 1},
    };
    return kind === 'staff'
      ? withApprovals(ledger, data, current, saved)
      : data;
  });
  putWhole(ledger, kind, records, {id, at, deviceId, staffId});
  if (kind === 'device') {
    await freeLostLetter(ledger, body.records[0]);
  }
  await followRenames(ledger);
}

async function replayStep(ledger, row) {
  if ((await notDone(ledger, [row])).length === 0) {
    return;
  }
  if (row.body.records) {
    await replayEdits(ledger, row);
  } else if (row.body.joined) {
    await joinAtTable(ledger, row.body.tableId, row);
  } else {
    ledger.alsoWrite(doneWrites(ledger, [row]));
  }
}

async function replayBatches(context, {outletId, deviceId: senderId}, rows) {
  const {db} = context;
  const batches = rows.map(({body: {changes, clock}, ...row}) => ({
    ...row,
    changes,
    clock,
    senderId,
    more: true,
  }));
  await applyInTurns(context, outletId, batches);
  await writeTogether(db, doneWrites({db, outletId}, rows));
}

/** Batches that follow each other share a commit. Every other row has its own. */
function runsOf(rows) {
  const runs = [];
  for (const row of rows) {
    const isNext = row.body.changes && runs.at(-1)?.[0].body.changes;
    runs.push([...(isNext ? runs.pop() : []), row]);
  }
  return runs;
}

export async function replay(context, session, given) {
  const {outletId} = session;
  const write = work => writeOutlet(context, outletId, work);
  const rows = await notDone({db: context.db, outletId}, given);
  const parsed = rows.map(row => ({...row, body: parseBody(row.json)}));
  for (const run of runsOf(parsed)) {
    await (run[0].body.changes
      ? replayBatches(context, session, run)
      : write(ledger => replayStep(ledger, run[0])));
    await nextTurn();
  }
}
