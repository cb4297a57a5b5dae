import * as v from 'valibot';
import {serverText} from '../../src/localization/server.js';
import {findOwner, setPassword} from './owners.js';
import {Email} from './schemas.js';
import {newId} from '../ids.js';

/** Gives an owner a random password, which it returns, and signs their devices out. */
export async function resetPassword({db}, email) {
  const owner = await findOwner(db, 'email', v.parse(Email, email));
  if (!owner) {
    throw new Error(serverText.emailUnknown);
  }
  const password = newId();
  await setPassword({db, clock: Date}, owner, password);
  return password;
}
