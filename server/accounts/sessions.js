import {hash, randomBytes} from 'node:crypto';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from '../http/errors.js';

// A token begins with its outlet's id, so that even this look-up stays inside one outlet.
const BEARER = /^Bearer +(([\w-]{16})\.[\w-]{43})$/i;
const SECRET_BYTES = 32;
const LAST_SEEN_STEP_MS = 60_000;

const hashOf = token => hash('sha256', token);

/** Returns the new token. Only its hash is stored. */
export async function startSession(db, {outletId, deviceId, now}) {
  const token = `${outletId}.${randomBytes(SECRET_BYTES).toString('base64url')}`;
  await db
    .insertInto('sessions')
    .values({
      outlet_id: outletId,
      token_hash: hashOf(token),
      device_id: deviceId,
      last_seen_at: now,
    })
    .execute();
  return token;
}

const findSession = (db, outletId, token) =>
  db
    .selectFrom('sessions')
    .innerJoin('outlets', 'outlets.outlet_id', 'sessions.outlet_id')
    .select([
      'sessions.outlet_id as outletId',
      'token_hash as tokenHash',
      'device_id as deviceId',
      'last_seen_at as lastSeenAt',
      'seq',
      'epoch',
    ])
    .where('sessions.outlet_id', '=', outletId)
    .where('token_hash', '=', hashOf(token))
    .where('ended_at', 'is', null)
    .executeTakeFirst();

/** The session of an Authorization header, with its outlet's `seq` and `epoch` as they stand. */
export async function authenticate({db, clock}, authorization = '') {
  const [, token, outletId] = BEARER.exec(authorization) ?? [];
  const session = token && (await findSession(db, outletId, token));
  if (!session) {
    throw new ApiError(401, 'signedOut', serverText.signedOut);
  }
  if (clock.now() - session.lastSeenAt >= LAST_SEEN_STEP_MS) {
    await db
      .updateTable('sessions')
      .set({last_seen_at: clock.now()})
      .where('outlet_id', '=', outletId)
      .where('token_hash', '=', session.tokenHash)
      .execute();
  }
  return session;
}

/** A query that ends all of an outlet's sessions, unless it is narrowed further. */
export const endSessions = (db, outletId, now) =>
  db
    .updateTable('sessions')
    .set({ended_at: now})
    .where('outlet_id', '=', outletId)
    .where('ended_at', 'is', null);
