import {hash, randomBytes} from 'node:crypto';
import {serverText} from '../../src/localization/server.js';
import {createBatcher} from '../database/batcher.js';
import {ApiError} from '../http/errors.js';

// A token begins with its outlet's id, so that even this look-up stays inside one outlet.
const BEARER = /^Bearer +(([\w-]{16})\.[\w-]{43})$/i;
const SECRET_BYTES = 32;
const TOKENS_PER_QUERY = 500;
const LAST_SEEN_STEP_MS = 60_000;

export const hashOf = secret => hash('sha256', secret);

/** Returns the new token. Only its hash is stored. */
export async function startSession(
  db,
  {outletId, deviceId, deviceKey, isPaired, now},
) {
  const token = `${outletId}.${randomBytes(SECRET_BYTES).toString('base64url')}`;
  await db
    .insertInto('sessions')
    .values({
      outlet_id: outletId,
      token_hash: hashOf(token),
      device_id: deviceId,
      device_key_hash: deviceKey ? hashOf(deviceKey) : null,
      is_paired: Number(isPaired),
      last_seen_at: now,
    })
    .execute();
  return token;
}

async function findSessions(db, outletId, tokenHashes) {
  const sessions = await db
    .selectFrom('sessions')
    .innerJoin('outlets', 'outlets.outlet_id', 'sessions.outlet_id')
    .select([
      'sessions.outlet_id as outletId',
      'token_hash as tokenHash',
      'device_id as deviceId',
      'is_paired as isPaired',
      'last_seen_at as lastSeenAt',
      'seq',
      'epoch',
      'trail_key as trailKey',
    ])
    .where('sessions.outlet_id', '=', outletId)
    .where('token_hash', 'in', tokenHashes)
    .where('ended_at', 'is', null)
    .execute();
  const byHash = new Map(sessions.map(each => [each.tokenHash, each]));
  return tokenHashes.map(tokenHash => byHash.get(tokenHash));
}

async function noteSeen(db, outletId, sessions, now) {
  const due = sessions
    .filter(session => session && now - session.lastSeenAt >= LAST_SEEN_STEP_MS)
    .map(({tokenHash}) => tokenHash);
  if (due.length > 0) {
    await db
      .updateTable('sessions')
      .set({last_seen_at: now})
      .where('outlet_id', '=', outletId)
      .where('token_hash', 'in', due)
      .execute();
  }
}

/**
 * Returns `authenticate(authorizationHeader)`, which gives the session with its outlet's
 * `seq` and `epoch` as they stand. An outlet's requests that arrive together share a query.
 */
export function createAuthenticator({db, clock}) {
  const findSession = createBatcher({
    async run(outletId, tokenHashes) {
      const sessions = await findSessions(db, outletId, tokenHashes);
      await noteSeen(db, outletId, sessions, clock.now());
      return sessions;
    },
    capacity: TOKENS_PER_QUERY,
  });

  return async (authorization = '') => {
    const [, token, outletId] = BEARER.exec(authorization) ?? [];
    const session = token && (await findSession(outletId, hashOf(token)));
    if (!session) {
      throw new ApiError(401, 'signedOut', serverText.signedOut);
    }
    return session;
  };
}

/** A query that ends all of an outlet's sessions, unless it is narrowed further. */
export const endSessions = (db, outletId, now) =>
  db
    .updateTable('sessions')
    .set({ended_at: now})
    .where('outlet_id', '=', outletId)
    .where('ended_at', 'is', null);
