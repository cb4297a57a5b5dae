import * as v from 'valibot';
import {wholeNumber} from '../../src/domain/limits.js';
import {FOR_PAIRED} from '../pairing/access.js';

// A wrong clock can show anything, and its device must still learn the time.
const AnyTime = v.pipe(v.number(), v.safeInteger());

const Reading = v.object({
  own: AnyTime,
  expected: AnyTime,
  weight: wholeNumber(0, 2),
});

export async function clockRoutes(app, {context: {clock, clockVotes}}) {
  app.post(
    '/clock',
    {...FOR_PAIRED, schema: {body: Reading}},
    async ({session, body}) => {
      clockVotes.count(session, body);
      return {
        now: clockVotes.timeAt(session.outletId),
        serverNow: clock.now(),
        dispute: clockVotes.disputeOf(session.outletId),
      };
    },
  );
}
