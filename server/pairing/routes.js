import * as v from 'valibot';
import {CODE_LENGTH, readCode} from '../../src/domain/pairing/index.js';
import {pairingText} from '../../src/localization/pairing.js';
import {FORM_BYTES} from '../accounts/routes.js';
import {Device} from '../accounts/schemas.js';
import {addressesOf} from '../http/addresses.js';
import {findCodeUse, join, makeCode} from './codes.js';

const Code = v.pipe(
  v.string(),
  v.transform(readCode),
  v.check(Boolean, pairingText.codeMalformed(CODE_LENGTH)),
);

export async function joinRoute(app, {context}) {
  app.post(
    '/auth/join',
    {
      bodyLimit: FORM_BYTES,
      config: {rateLimit: {}},
      schema: {body: v.object({code: Code, device: Device})},
    },
    ({body}) => join(context, body),
  );
}

export async function codeRoutes(app, {context}) {
  app.post('/devices/code', {bodyLimit: FORM_BYTES}, async ({session}) => {
    const bound = app.server.address();
    return {
      ...(await makeCode(context, session)),
      // For a till that was opened as localhost, whose own address no phone could follow.
      addresses: bound ? addressesOf(bound.address, bound.port) : [],
    };
  });

  app.get('/devices/code', ({session}) => findCodeUse(context.db, session));
}
