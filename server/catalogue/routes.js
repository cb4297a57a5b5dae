import * as v from 'valibot';
import {ADMIN_ROUTES} from '../../src/domain/catalogue/routes.js';
import {Id, LIMITS} from '../../src/domain/limits.js';
import {listOfAtMost} from '../http/validation.js';
import {inSlowLane} from '../records/slowLane.js';
import {answerWithRecords} from '../records/wire.js';
import {writeOutlet} from '../records/writeOutlet.js';
import {finishRenames, followRenames} from './followRenames.js';
import {saveRecords} from './saveRecords.js';

const Save = v.object({
  staffId: v.nullish(Id),
  records: listOfAtMost(LIMITS.recordsPerWrite),
});

// A write of more bytes than this waits for its turn.
const SHORT_BODY = 50_000;

function save(context, {outletId, deviceId}, write) {
  return writeOutlet(context, outletId, async ledger => ({
    rows: await saveRecords(ledger, {...write, deviceId}),
    ordersLeft: await followRenames(ledger),
  }));
}

export async function catalogueRoutes(app, {context}) {
  for (const [kind, path] of Object.entries(ADMIN_ROUTES)) {
    app.put(
      path,
      {schema: {body: Save}},
      async ({session, body, bodyText}, reply) => {
        const write = () => save(context, session, {...body, kind});
        const {rows, ordersLeft} = await (bodyText.length > SHORT_BODY
          ? inSlowLane(write)
          : write());
        await finishRenames(context, session.outletId, ordersLeft);
        return answerWithRecords(reply, {rows});
      },
    );
  }
}
