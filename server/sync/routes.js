import memoize from 'lodash/memoize.js';
import * as v from 'valibot';
import {Counter, Instant, LIMITS} from '../../src/domain/limits.js';
import {BatchClock} from '../clocks/misdated.js';
import {createBatcher} from '../database/batcher.js';
import {Digits, listOfAtMost} from '../http/validation.js';
import {FOR_PAIRED} from '../pairing/access.js';
import {recentPartOf} from '../pairing/history.js';
import {readInPortions} from '../records/portions.js';
import {
  answerWithPortions,
  answerWithRecords,
  asJson,
  recordsBody,
} from '../records/wire.js';
import {requireKept, restoredError} from '../trail/marks.js';
import {readPiece} from '../trail/readPiece.js';
import {Mark} from '../trail/routes.js';
import {applyInTurns} from './inTurns.js';
import {readSnapshot} from './reads.js';

const CHANGES_PER_COMMIT = 1000;

const TRAIL = {trail: v.optional(Mark)};

const Poll = v.object({
  ...TRAIL,
  since: v.optional(Digits, '0'),
  wait: v.optional(Digits),
});

const Batch = v.object({
  ...TRAIL,
  changes: listOfAtMost(LIMITS.changesPerBatch),
  more: v.nullish(v.boolean()),
  epoch: v.nullish(v.number()),
  backlog: v.nullish(v.object({bills: Counter, since: Instant})),
  clock: v.nullish(BatchClock),
});

export async function syncRoutes(app, {context}) {
  const {db, clock, feed} = context;
  const pieceAfter = (session, mark) =>
    mark ? readPiece(context, session, mark) : undefined;

  async function answer(reply, {portions, ...body}, mark) {
    const rest = async () => ({
      trail: await pieceAfter(reply.request.session, mark),
      now: clock.now(),
      ...body,
    });
    return portions
      ? answerWithPortions(reply, portions, rest)
      : answerWithRecords(reply, await rest());
  }

  // The devices that one write wakes get the same page, and mostly have the same mark.
  let last = {};
  function bodyOfPage(page, session, mark) {
    const {epoch} = session;
    if (last.page !== page || last.epoch !== epoch) {
      const bodyAfter = memoize(async from => {
        const trail = await pieceAfter(session, from);
        return recordsBody({epoch, now: clock.now(), ...page, trail});
      });
      last = {page, epoch, bodyAfter};
    }
    return last.bodyAfter(mark);
  }

  const commit = createBatcher({
    run: (outletId, batches) => applyInTurns(context, outletId, batches),
    weigh: ({changes}) => changes.length || 1,
    capacity: CHANGES_PER_COMMIT,
  });

  app.get(
    '/snapshot',
    {...FOR_PAIRED, schema: {querystring: v.object(TRAIL)}},
    async ({session, query}, reply) => {
      await requireKept(context, session, query.trail);
      return answer(
        reply,
        await readSnapshot(db, session.outletId),
        query.trail,
      );
    },
  );

  app.get(
    '/sync',
    {...FOR_PAIRED, schema: {querystring: Poll}},
    async ({session, query: {since, wait, trail}}, reply) => {
      const page = await feed.next(session, {since, mayWait: wait !== 0});
      const shown = session.isPaired
        ? recentPartOf(page, context.clockVotes.timeAt(session.outletId))
        : page;
      return asJson(reply, await bodyOfPage(shown, session, trail));
    },
  );

  app.post(
    '/sync',
    {...FOR_PAIRED, schema: {body: Batch}},
    async (request, reply) => {
      const {outletId, deviceId, isPaired} = request.session;
      const batch = {
        deviceId,
        isPaired,
        json: request.bodyText,
        outletTime: context.clockVotes.timeAt(outletId),
        ...request.body,
      };
      await requireKept(context, request.session, batch.trail);
      const {isStale, keys, ...applied} = await commit(outletId, batch);
      if (isStale) {
        throw await restoredError(context, request.session);
      }
      const hasRefusal = applied.results.some(
        ({status}) => status === 'refused',
      );
      const portions = keys && readInPortions(db, outletId, keys);
      reply.code(hasRefusal ? 409 : 200);
      return answer(reply, {portions, ...applied}, batch.trail);
    },
  );
}
