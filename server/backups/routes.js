import {createHmac, timingSafeEqual} from 'node:crypto';
import moment from 'moment';
import * as v from 'valibot';
import {serverText} from '../../src/localization/server.js';
import {findOwner, requirePassword} from '../accounts/owners.js';
import {takingPassword} from '../accounts/routes.js';
import {ApiError} from '../http/errors.js';

const LINK_LASTS_MS = 2 * 60_000;
const KEY = /^([\w-]{16})\.(\d{1,15})\.[\w-]{43}$/;

/** Signed with the owner's password hash, so that every instance can check it. */
async function keyFor(db, outletId, endsAt) {
  const owner = await findOwner(db, 'outlet_id', outletId);
  const claim = `${outletId}.${endsAt}`;
  return (
    owner &&
    `${claim}.${createHmac('sha256', owner.passwordHash).update(claim).digest('base64url')}`
  );
}

async function outletOfKey({db, clock}, key) {
  const [, outletId, endsAt] = KEY.exec(key) ?? [];
  const right = endsAt > clock.now() && (await keyFor(db, outletId, endsAt));
  if (!right || !timingSafeEqual(Buffer.from(right), Buffer.from(key))) {
    throw new ApiError(401, 'linkEnded', serverText.linkEnded);
  }
  return outletId;
}

export async function backupRoutes(app, {context}) {
  const {db, clock, backups} = context;

  app.get('/backups', async () => ({
    ...(await backups.status()),
    now: clock.now(),
  }));

  // A link, since a browser saves a download of any size without holding it in memory.
  app.post('/backups/link', takingPassword(), async ({session, body}) => {
    await requirePassword(db, session.outletId, body.password);
    const key = await keyFor(db, session.outletId, clock.now() + LINK_LASTS_MS);
    return {path: `/backups/download?key=${key}`};
  });
}

export async function downloadRoute(app, {context}) {
  let isCopying = false;

  async function oneAtATime(work) {
    if (isCopying) {
      throw new ApiError(429, 'tooOften', serverText.copyUnderWay);
    }
    isCopying = true;
    return work().finally(() => (isCopying = false));
  }

  app.get(
    '/backups/download',
    {
      exposeHeadRoute: false,
      schema: {querystring: v.object({key: v.optional(v.string(), '')})},
    },
    async ({query}, reply) => {
      const outletId = await outletOfKey(context, query.key);
      const copy = await oneAtATime(() => context.backups.copyOf(outletId));
      const day = moment.utc(context.clock.now()).format('YYYY-MM-DD');
      return reply
        .type('application/vnd.sqlite3')
        .header('cache-control', 'no-store')
        .header(
          'content-disposition',
          `attachment; filename="outlet-${day}.sqlite"`,
        )
        .send(copy.createReadStream());
    },
  );
}
