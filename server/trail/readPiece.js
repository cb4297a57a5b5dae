import {sql} from 'kysely';
import takeWhile from 'lodash/takeWhile.js';
import {DAY_MS} from '../../src/domain/calendar.js';
import {lastMark, NO_MARK, placed, requireKept, selectTrail} from './marks.js';
import {markOf, seal} from './seal.js';

const PIECE_ROWS = 200;
export const PIECE_BYTES = 200_000;
// A device that was away for longer starts its trail anew, so that it is soon up to date.
const LONGEST_CATCH_UP_MS = 7 * DAY_MS;

const rowsAfter = (db, session, row) =>
  selectTrail(db, session)
    .select('received_at as at')
    .where(placed('>', row))
    .orderBy('seq')
    .orderBy('position')
    .orderBy('id');

/**
 * The trail after a mark: `{from, mark, sealed?, at, more}`. One with no `from` is a new start.
 * Call it after reading the records of an answer: unless there is `more`, it then holds all
 * that led to them.
 */
export async function readPiece(context, session, from) {
  const {db, clock} = context;
  const at = clock.now();
  const start = await requireKept(context, session, from);
  const next =
    start &&
    (await rowsAfter(db, session, start)
      .select(sql`octet_length(body)`.as('bytes'))
      .limit(PIECE_ROWS + 1)
      .execute());
  if (from === NO_MARK || at - next[0]?.at > LONGEST_CATCH_UP_MS) {
    return {mark: await lastMark(context, session), at};
  }
  if (next.length === 0) {
    return {from, mark: markOf(session, start), at};
  }
  let total = 0;
  const fitting = takeWhile(
    next.slice(0, PIECE_ROWS),
    ({bytes}, index) => (total += bytes) <= PIECE_BYTES || index === 0,
  );
  const rows = await rowsAfter(db, session, start)
    .select(['device_id as deviceId', 'is_paired as isPaired', 'body as json'])
    .limit(fitting.length)
    .execute();
  return {
    from,
    mark: markOf(session, rows.at(-1)),
    sealed: seal(session.trailKey, rows),
    at,
    more: next.length > rows.length,
  };
}
