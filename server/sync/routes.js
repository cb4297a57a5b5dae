import * as v from 'valibot';
import {Counter, Instant, LIMITS} from '../../src/domain/limits.js';
import {serverText} from '../../src/localization/server.js';
import {createBatcher} from '../database/batcher.js';
import {ApiError} from '../http/errors.js';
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
import {applyInTurns} from './inTurns.js';
import {readSnapshot} from './reads.js';

const CHANGES_PER_COMMIT = 1000;

const Poll = v.object({
  since: v.optional(Digits, '0'),
  wait: v.optional(Digits),
});

const Batch = v.object({
  changes: listOfAtMost(LIMITS.changesPerBatch),
  more: v.nullish(v.boolean()),
  epoch: v.nullish(v.number()),
  backlog: v.nullish(v.object({bills: Counter, since: Instant})),
});

export async function syncRoutes(app, {context}) {
  const {db, clock, feed} = context;
  const answer = (reply, {portions, ...body}) =>
    portions
      ? answerWithPortions(reply, portions, () => ({now: clock.now(), ...body}))
      : answerWithRecords(reply, {now: clock.now(), ...body});

  // One write wakes many devices with the same page, so its body is built once.
  let last = {};
  function bodyOfPage(page, epoch) {
    if (last.page !== page || last.epoch !== epoch) {
      last = {
        page,
        epoch,
        body: recordsBody({epoch, now: clock.now(), ...page}),
      };
    }
    return last.body;
  }

  const commit = createBatcher({
    run: (outletId, batches) => applyInTurns(context, outletId, batches),
    weigh: ({changes}) => changes.length || 1,
    capacity: CHANGES_PER_COMMIT,
  });

  app.get('/snapshot', FOR_PAIRED, async ({session}, reply) =>
    answer(reply, await readSnapshot(db, session.outletId)),
  );

  app.get(
    '/sync',
    {...FOR_PAIRED, schema: {querystring: Poll}},
    async ({session, query: {since, wait}}, reply) => {
      const page = await feed.next(session, {since, mayWait: wait !== 0});
      const shown = session.isPaired ? recentPartOf(page, clock.now()) : page;
      return asJson(reply, bodyOfPage(shown, session.epoch));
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
        ...request.body,
      };
      const {isStale, keys, ...applied} = await commit(outletId, batch);
      if (isStale) {
        const details = {epoch: applied.epoch, now: clock.now()};
        throw new ApiError(412, 'restored', serverText.restored, details);
      }
      const hasRefusal = applied.results.some(
        ({status}) => status === 'refused',
      );
      const portions = keys && readInPortions(db, outletId, keys);
      return answer(reply.code(hasRefusal ? 409 : 200), {portions, ...applied});
    },
  );
}
