import {randomInt} from 'node:crypto';
import times from 'lodash/times.js';
import {MINUTE_MS} from '../../src/domain/calendar.js';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  CODE_MINUTES,
} from '../../src/domain/pairing/index.js';
import {pairingText} from '../../src/localization/pairing.js';
import {admitDevice} from '../accounts/devices.js';
import {endSessions, hashOf} from '../accounts/sessions.js';
import {ApiError, fieldError} from '../http/errors.js';
import {writeOutlet} from '../records/writeOutlet.js';

const wrongCode = () =>
  fieldError(401, 'wrongCode', 'code', pairingText.codeWrong(CODE_MINUTES));

const isSession =
  ({outletId, tokenHash}) =>
  is =>
    is.and({outlet_id: outletId, token_hash: tokenHash});

/** A new code takes the place of the last one that this session made. */
export async function makeCode({db, clock}, session) {
  const code = times(
    CODE_LENGTH,
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  const now = clock.now();
  const endsAt = now + CODE_MINUTES * MINUTE_MS;
  await db
    .updateTable('sessions')
    .set({code_hash: hashOf(code), code_ends_at: endsAt, code_used_by: null})
    .where(isSession(session))
    .execute();
  return {code, endsAt, now};
}

/** `{usedBy}`: the id of the device that joined with this session's last code, or null. */
export const findCodeUse = (db, session) =>
  db
    .selectFrom('sessions')
    .select('code_used_by as usedBy')
    .where(isSession(session))
    .executeTakeFirst();

/** The one look-up that spans outlets, so that a waiter need not know the owner's e-mail. */
const findCodeMaker = (db, code, now) =>
  db
    .selectFrom('sessions')
    .select([
      'outlet_id as outletId',
      'token_hash as tokenHash',
      'code_used_by as usedBy',
    ])
    .where('code_hash', '=', hashOf(code))
    .where('code_ends_at', '>', now)
    .where('ended_at', 'is', null)
    .executeTakeFirst();

/**
 * Every device knows the others' ids, so only a key that it gave before proves that an id is
 * its own. An id that never had a key is free once it is signed out.
 */
async function claimOf({db, outletId}, {id, key}) {
  const sessions = await db
    .selectFrom('sessions')
    .select(['device_key_hash as keyHash', 'ended_at as endedAt'])
    .where('outlet_id', '=', outletId)
    .where('device_id', '=', id ?? '')
    .execute();
  return {
    isProven:
      Boolean(key) && sessions.some(({keyHash}) => keyHash === hashOf(key)),
    isFree: sessions.every(({keyHash, endedAt}) => endedAt && !keyHash),
    isSignedIn: sessions.some(({endedAt}) => !endedAt),
  };
}

async function admitByCode(ledger, {code, device}) {
  const {db, outletId, now} = ledger;
  // Read again under the outlet's lock: another device may have been first, on any instance.
  const maker = await findCodeMaker(db, code, now);
  const {isProven, isFree, isSignedIn} = await claimOf(ledger, device);
  // The answer to its first try may have been lost.
  const isRepeat = maker?.usedBy === device.id && isProven && isSignedIn;
  if (!maker || (maker.usedBy && !isRepeat)) {
    throw wrongCode();
  }
  if (!isProven && !isFree) {
    throw new ApiError(409, 'deviceTaken', pairingText.deviceTaken);
  }
  // It may have been signed in as the owner, and signed out with no network.
  await endSessions(db, outletId, now)
    .where('device_id', '=', device.id ?? '')
    .execute();
  const admitted = await admitDevice(ledger, device, {isPaired: true});
  await db
    .updateTable('sessions')
    .set({code_used_by: admitted.device.id})
    .where(isSession(maker))
    .execute();
  return admitted;
}

export async function join(context, asked) {
  const maker = await findCodeMaker(
    context.db,
    asked.code,
    context.clock.now(),
  );
  if (!maker) {
    throw wrongCode();
  }
  return writeOutlet(context, maker.outletId, ledger =>
    admitByCode(ledger, asked),
  );
}
