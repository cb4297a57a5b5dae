import {sql} from 'kysely';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from '../http/errors.js';
import {beginEpoch, lockOutlet} from '../records/writeOutlet.js';
import {markOf, readMark} from './seal.js';

/** What a device presents while it has no mark. */
export const NO_MARK = 'none';

export const BEFORE_ALL = {seq: -1, position: 0, id: 'start'};

/** The condition that a row's place in the trail is `=`, `>` and so on to that of `row`. */
export const placed = (operator, {seq, position, id}) =>
  sql`(seq, position, id) ${sql.raw(operator)} (${seq}, ${position}, ${id})`;

export const selectTrail = (db, {outletId}) =>
  db
    .selectFrom('audit_trail')
    .select(['seq', 'position', 'id'])
    .where('outlet_id', '=', outletId);

export async function lastMark({db}, session) {
  const last = await selectTrail(db, session)
    .orderBy('seq', 'desc')
    .orderBy('position', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return markOf(session, last ?? BEFORE_ALL);
}

/** Begins an epoch, unless one has begun since `lastEpoch`: then the loss is known already. */
async function noticeLoss({db, clock, feed, log}, outletId, row, lastEpoch) {
  await db.transaction().execute(async trx => {
    const {seq, epoch} = await lockOutlet(trx, outletId);
    if (epoch <= lastEpoch) {
      await beginEpoch(trx, outletId, clock.now(), seq, row.seq, row.epoch);
      log.warn({outletId}, 'Older data was put back: devices send the rest');
    }
  });
  feed.dismiss(outletId);
}

/**
 * Whether the trail has this row of a signed mark. A row that is missing, or an epoch that is
 * still to come, proves that the data went back in time.
 */
export async function isKept(context, session, row) {
  const found =
    row.seq === BEFORE_ALL.seq ||
    (await selectTrail(context.db, session)
      .where(placed('=', row))
      .executeTakeFirst());
  const lastEpoch = found ? row.epoch - 1 : row.epoch;
  if (session.epoch <= lastEpoch) {
    await noticeLoss(context, session.outletId, row, lastEpoch);
  }
  return Boolean(found);
}

export async function restoredError({db, clock}, {outletId}) {
  const {epoch} = await db
    .selectFrom('outlets')
    .select('epoch')
    .where('outlet_id', '=', outletId)
    .executeTakeFirst();
  const details = {epoch, now: clock.now()};
  return new ApiError(412, 'restored', serverText.restored, details);
}

/** Answers 412 to a device that has seen more than the trail holds. A made-up mark changes nothing. */
export async function requireKept(context, session, mark = NO_MARK) {
  if (mark === NO_MARK) {
    return undefined;
  }
  const row = readMark(session, mark);
  if (!row || !(await isKept(context, session, row))) {
    throw await restoredError(context, session);
  }
  return row;
}
