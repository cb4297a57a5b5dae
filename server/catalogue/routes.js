import * as v from 'valibot';
import {ADMIN_ROUTES} from '../../src/domain/catalogue/routes.js';
import {Id, LIMITS} from '../../src/domain/limits.js';
import {listOfAtMost} from '../http/validation.js';
import {answerWithRecords} from '../records/wire.js';
import {writeOutlet} from '../records/writeOutlet.js';
import {followRenames} from './followRenames.js';
import {saveRecords} from './saveRecords.js';

const Save = v.object({
  staffId: v.nullish(Id),
  records: listOfAtMost(LIMITS.recordsPerWrite),
});

export async function catalogueRoutes(app, {context}) {
  for (const [kind, path] of Object.entries(ADMIN_ROUTES)) {
    app.put(path, {schema: {body: Save}}, async ({session, body}, reply) => {
      const rows = await writeOutlet(
        context,
        session.outletId,
        async ledger => {
          const saved = await saveRecords(ledger, {
            ...body,
            kind,
            deviceId: session.deviceId,
          });
          await followRenames(ledger);
          return saved;
        },
      );
      return answerWithRecords(reply, {rows});
    });
  }
}
