import sumBy from 'lodash/sumBy.js';
import * as v from 'valibot';
import {Counter, LIMITS, listUpTo} from '../../src/domain/limits.js';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from '../http/errors.js';
import {FOR_PAIRED} from '../pairing/access.js';
import {inSlowLane} from '../records/slowLane.js';
import {applyInTurns} from '../sync/inTurns.js';
import {isKept, lastMark, NO_MARK, requireKept} from './marks.js';
import {PIECE_BYTES, readPiece} from './readPiece.js';
import {notDone, replay} from './replay.js';
import {readMark, unseal} from './seal.js';

const MARKS_AT_ONCE = 100;
const PIECES_AT_ONCE = 200;
const REPLAY_PAUSE_MS = 5000;

export const Mark = v.pipe(v.string(), v.maxLength(200));

const Read = v.object({
  trail: v.optional(Mark, NO_MARK),
  seen: v.optional(Mark),
});

const Find = v.object({marks: listUpTo(MARKS_AT_ONCE, Mark)});

const GiveBack = v.object({
  trail: Mark,
  heldEpoch: Counter,
  pieces: listUpTo(PIECES_AT_ONCE, v.string()),
  more: v.boolean(),
});

/** Yields the rows in these pieces, about a large piece's worth at a time. */
async function* opened({trailKey}, pieces) {
  let rows = [];
  for (const piece of pieces) {
    const inside = unseal(trailKey, piece);
    if (!inside) {
      throw new ApiError(400, 'invalid', serverText.pieceUnknown);
    }
    rows.push(...inside);
    if (sumBy(rows, 'json.length') > PIECE_BYTES) {
      yield rows;
      rows = await inSlowLane(() => []);
    }
  }
  yield rows;
}

export async function trailRoutes(app, {context}) {
  const {db, clock} = context;
  const lastReplayAt = new Map();

  const epochsOf = ({outletId}) =>
    db
      .selectFrom('outlets')
      .select(['epoch', 'copied_epoch as copiedEpoch'])
      .where('outlet_id', '=', outletId)
      .executeTakeFirst();

  async function fateOf(session, mark) {
    const row = readMark(session, mark);
    if (row && (await isKept(context, session, row))) {
      return 'kept';
    }
    const {outletId} = session;
    const isBack = row && (await notDone({db, outletId}, [row])).length === 0;
    return isBack ? 'replayed' : 'lost';
  }

  app.get(
    '/trail',
    {...FOR_PAIRED, schema: {querystring: Read}},
    async ({session, query}) => {
      await requireKept(context, session, query.seen);
      const trail = await readPiece(context, session, query.trail);
      return {trail, epoch: session.epoch};
    },
  );

  app.post(
    '/trail/find',
    {...FOR_PAIRED, schema: {body: Find}},
    async ({session, body}) => {
      const fates = [];
      for (const mark of body.marks) {
        fates.push(await fateOf(session, mark));
      }
      const kept = body.marks[fates.indexOf('kept')];
      const epochs = await epochsOf(session);
      const pause = clock.now() - lastReplayAt.get(session.outletId);
      return {
        fates,
        keptSeq: kept && Math.max(0, readMark(session, kept).seq),
        ...epochs,
        mark: await lastMark(context, {...session, ...epochs}),
        isReplaying: Math.abs(pause) < REPLAY_PAUSE_MS,
      };
    },
  );

  app.post(
    '/trail',
    // A piece can hold one batch of the largest size.
    {...FOR_PAIRED, bodyLimit: 2 * LIMITS.bodyBytes, schema: {body: GiveBack}},
    async ({session, body: {trail, heldEpoch, pieces, more}}) => {
      await requireKept(context, session, trail);
      // Copies of records may already hold what these rows would do again.
      if ((await epochsOf(session)).copiedEpoch > heldEpoch) {
        throw new ApiError(409, 'copied', serverText.copied);
      }
      for await (const rows of opened(session, pieces)) {
        lastReplayAt.set(session.outletId, clock.now());
        await replay(context, session, rows);
      }
      // As after a long queue, orders that are left doubled at a table are joined.
      if (!more) {
        const {outletId, deviceId} = session;
        await applyInTurns(context, outletId, [{deviceId, changes: []}]);
      }
      return {mark: await lastMark(context, session)};
    },
  );
}
