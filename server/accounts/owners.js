import {sql} from 'kysely';
import {serverText} from '../../src/localization/server.js';
import {isSqlite} from '../database/dialect.js';
import {ApiError, fieldError} from '../http/errors.js';
import {newId} from '../ids.js';
import {writeOutlet} from '../records/writeOutlet.js';
import {newTrailKey} from '../trail/seal.js';
import {admitDevice} from './devices.js';
import {hashPassword, passwordMatches} from './passwords.js';
import {endSessions} from './sessions.js';

/** An outlet has one owner, who is found by `email` or by `outlet_id`. */
export const findOwner = (db, column, value) =>
  db
    .selectFrom('outlets')
    .select(['outlet_id as outletId', 'password_hash as passwordHash'])
    .where(column, '=', value)
    .executeTakeFirst();

const wrongSignIn = () =>
  fieldError(401, 'wrongPassword', 'password', serverText.signInWrong);

const admit = (context, {outletId, passwordHash}, device) =>
  writeOutlet(context, outletId, async ledger => {
    // Hashing is slow, and the password may have been changed meanwhile.
    const owner = await findOwner(ledger.db, 'outlet_id', outletId);
    if (owner.passwordHash !== passwordHash) {
      throw wrongSignIn();
    }
    return admitDevice(ledger, device);
  });

export const hasOutlets = async db =>
  Boolean(
    await db.selectFrom('outlets').select('seq').limit(1).executeTakeFirst(),
  );

export const isSignUpOpen = async (db, rule) =>
  rule === 'open' || (rule === 'first' && !(await hasOutlets(db)));

async function requireSignUpOpen(db, rule) {
  if (!(await isSignUpOpen(db, rule))) {
    throw new ApiError(403, 'signUpClosed', serverText.signUpClosed);
  }
}

export async function signUp(context, {email, password, device}) {
  await requireSignUpOpen(context.db, context.signUp);
  const outletId = newId();
  const passwordHash = await hashPassword(password, context.passwordCost);
  const created = await context.db.transaction().execute(async db => {
    // Checked again: someone else may have signed up while the password was hashed.
    if (context.signUp === 'first' && !isSqlite(db)) {
      await sql`lock table outlets in exclusive mode`.execute(db);
    }
    await requireSignUpOpen(db, context.signUp);
    return db
      .insertInto('outlets')
      .values({
        outlet_id: outletId,
        email,
        password_hash: passwordHash,
        trail_key: newTrailKey(),
        seq: 0,
        epoch: 0,
        created_at: context.clock.now(),
      })
      .onConflict(conflict => conflict.column('email').doNothing())
      .returning('outlet_id')
      .executeTakeFirst();
  });
  if (!created) {
    throw fieldError(409, 'emailTaken', 'email', serverText.emailTaken);
  }
  return admit(context, {outletId, passwordHash}, device);
}

/** With an `outletId`, another outlet's e-mail counts as a wrong one. */
export async function signIn(context, {email, password, device, outletId}) {
  const owner = await findOwner(context.db, 'email', email);
  if (!owner || (outletId && outletId !== owner.outletId)) {
    // An unknown e-mail takes as long to refuse as a wrong password.
    await hashPassword(password, context.passwordCost);
    throw wrongSignIn();
  }
  if (!(await passwordMatches(password, owner.passwordHash))) {
    throw wrongSignIn();
  }
  return admit(context, owner, device);
}

/** Refuses with 403: a 401 would send the device back to sign-in. */
export async function requirePassword(db, outletId, password) {
  const {passwordHash} = await findOwner(db, 'outlet_id', outletId);
  if (!(await passwordMatches(password, passwordHash))) {
    throw fieldError(
      403,
      'wrongPassword',
      'password',
      serverText.passwordWrong,
    );
  }
}

/** Sets the password, and ends every session but the one whose `tokenHash` is given. */
export async function setPassword(context, {outletId, tokenHash}, password) {
  const passwordHash = await hashPassword(password, context.passwordCost);
  await context.db.transaction().execute(async db => {
    await db
      .updateTable('outlets')
      .set({password_hash: passwordHash})
      .where('outlet_id', '=', outletId)
      .execute();
    await endSessions(db, outletId, context.clock.now())
      .$if(Boolean(tokenHash), all => all.where('token_hash', '<>', tokenHash))
      .execute();
  });
}
