import min from 'lodash/min.js';
import once from 'lodash/once.js';
import * as v from 'valibot';
import {CLOCK_TOLERANCE_MS} from '../../src/domain/clocks.js';
import {listMisdated} from '../../src/domain/conflicts/misdated.js';
import {Counter, Instant, listUpTo} from '../../src/domain/limits.js';
import {liveData} from '../records/queries.js';
import {enact} from '../sync/judgeChange.js';

/** A device's time as it sent a batch, and the changes that it has found to be misdated. */
export const BatchClock = v.object({
  now: Instant,
  errors: v.optional(
    listUpTo(
      100,
      v.object({
        from: Counter,
        through: Counter,
        shiftMs: v.pipe(v.number(), v.safeInteger()),
        isSure: v.boolean(),
      }),
    ),
  ),
});

/** When the outlet was made, and when the device had last heard from it, as its cursor shows. */
async function earliestTimes({db, outletId, epoch}, {changes}) {
  const cursors = changes.map(change => change?.cursor);
  const cursor = min(cursors.filter(each => v.is(Counter, each))) ?? 0;
  return db
    .selectFrom('outlets')
    .select(({selectFrom}) => [
      'created_at as beforeOutlet',
      selectFrom('audit_trail')
        .select('received_at')
        .where('outlet_id', '=', outletId)
        // A cursor from before a restore counts in another history.
        .where('seq', '<', cursor < epoch ? 0 : cursor)
        .orderBy('seq', 'desc')
        .limit(1)
        .as('beforeContact'),
    ])
    .where('outlet_id', '=', outletId)
    .executeTakeFirstOrThrow();
}

/** Returns `checkDate(change, touched)`, which lists a change whose date cannot be right. */
export function watchDates(ledger, batch) {
  const {clock} = batch;
  // The app checks its time before it sends, and may know first that our clock has jumped.
  const arrivedAt = clock?.now ?? batch.outletTime ?? batch.at;
  const earliest = once(() => earliestTimes(ledger, batch));
  const storedEntries = once(() =>
    liveData(ledger.db, ledger.outletId, 'attention'),
  );

  async function impossibility({at, cursor}) {
    if (Math.abs(at - arrivedAt) <= CLOCK_TOLERANCE_MS) {
      return undefined;
    }
    if (at > arrivedAt) {
      return 'afterArrival';
    }
    const times = await earliest();
    // A time that has not come yet was noted while our own clock was wrong.
    const isBefore = time =>
      at < time - CLOCK_TOLERANCE_MS && time <= arrivedAt;
    if (isBefore(times.beforeOutlet)) {
      return 'beforeOutlet';
    }
    return cursor && isBefore(times.beforeContact) && 'beforeContact';
  }

  async function faultOf(change) {
    const error = clock?.errors?.find(
      ({from, through}) => change.number >= from && change.number <= through,
    );
    if (error) {
      const why = error.isSure ? 'measured' : 'suspected';
      return {why, shiftMs: error.shiftMs, firstNumber: error.from};
    }
    const why = await impossibility(change);
    return why && {why, shiftMs: arrivedAt - change.at};
  }

  return async function checkDate(change, touched) {
    const fault = v.is(Instant, change.at) && (await faultOf(change));
    if (!fault) {
      return;
    }
    const entryIds = [
      ...(await storedEntries()).filter(({type}) => type === 'misdated'),
      ...ledger.written().filter(({kind}) => kind === 'attention'),
    ].map(({id}) => id);
    const found = {...fault, arrivedAt, entryIds};
    const sent = {...change, deviceId: batch.deviceId};
    await enact(ledger, () => listMisdated(ledger, sent, touched, found));
  };
}
