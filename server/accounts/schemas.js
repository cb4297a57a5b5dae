import * as v from 'valibot';
import {Id, LIMITS} from '../../src/domain/limits.js';
import {serverText} from '../../src/localization/server.js';

const EMAIL_LENGTH = 254;
const PASSWORD_LENGTH = {least: 8, most: 200};

const atMost = most => v.maxLength(most, serverText.textLong(most));

export const Email = v.pipe(
  v.string(),
  v.trim(),
  atMost(EMAIL_LENGTH),
  v.toLowerCase(),
  v.rfcEmail(serverText.emailInvalid),
);

export const Password = v.pipe(
  v.string(),
  v.nonEmpty(serverText.passwordMissing),
  atMost(PASSWORD_LENGTH.most),
);

export const NewPassword = v.pipe(
  Password,
  v.minLength(
    PASSWORD_LENGTH.least,
    serverText.passwordShort(PASSWORD_LENGTH.least),
  ),
);

/** Cut short, not refused: at sign-in it comes from the system, and no one could correct it. */
export const DeviceName = v.pipe(
  v.string(),
  v.trim(),
  v.transform(name => [...name].slice(0, LIMITS.nameLength).join('')),
);

export const Device = v.nullish(
  v.object({
    id: v.nullish(Id),
    key: v.nullish(Id),
    name: v.nullish(DeviceName),
    letter: v.nullish(v.pipe(v.string(), v.regex(/^[A-Z]{1,3}$/))),
  }),
  {},
);
