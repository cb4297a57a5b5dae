import * as v from 'valibot';
import {Id} from '../../src/domain/limits.js';
import {FOR_PAIRED} from '../pairing/access.js';
import {listDevices, renameDevice, signDeviceOut} from './devices.js';
import {
  isSignUpOpen,
  requirePassword,
  setPassword,
  signIn,
  signUp,
} from './owners.js';
import {Device, DeviceName, Email, NewPassword, Password} from './schemas.js';

export const FORM_BYTES = 16 * 1024;

/** The options of a route that hashes a password, which is slow and invites guessing. */
export const takingPassword = (fields, otherSchemas) => ({
  bodyLimit: FORM_BYTES,
  config: {rateLimit: {}},
  schema: {body: v.object({password: Password, ...fields}), ...otherSchemas},
});

export async function signInRoutes(app, {context}) {
  app.get('/auth/sign-up', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    return {isOpen: await isSignUpOpen(context.db, context.signUp)};
  });

  app.post(
    '/auth/sign-up',
    takingPassword({email: Email, password: NewPassword, device: Device}),
    ({body}) => signUp(context, body),
  );

  app.post(
    '/auth/sign-in',
    takingPassword({email: Email, device: Device, outletId: v.nullish(Id)}),
    ({body}) => signIn(context, body),
  );
}

export async function accountRoutes(app, {context}) {
  const {db, feed} = context;

  app.post(
    '/auth/sign-out',
    {...FOR_PAIRED, bodyLimit: FORM_BYTES},
    async ({session}) => {
      await signDeviceOut(context, session.outletId, session.deviceId);
      return {};
    },
  );

  app.post('/auth/verify', takingPassword(), async ({session, body}, reply) => {
    await requirePassword(db, session.outletId, body.password);
    return reply.code(204).send();
  });

  app.post(
    '/auth/password',
    takingPassword({newPassword: NewPassword}),
    async ({session, body}) => {
      await requirePassword(db, session.outletId, body.password);
      await setPassword(context, session, body.newPassword);
      feed.dismiss(session.outletId);
      return {};
    },
  );

  app.get('/devices', async ({session}) => ({
    devices: await listDevices(db, session.outletId),
    now: context.clock.now(),
  }));

  app.put(
    '/devices/current',
    {
      ...FOR_PAIRED,
      bodyLimit: FORM_BYTES,
      schema: {body: v.object({name: DeviceName})},
    },
    async ({session, body}) => ({
      device: await renameDevice(context, session, body.name),
    }),
  );

  app.post(
    '/devices/:id/sign-out',
    takingPassword({}, {params: v.object({id: Id})}),
    async ({session, params, body}) => {
      await requirePassword(db, session.outletId, body.password);
      await signDeviceOut(context, session.outletId, params.id);
      return {};
    },
  );
}
