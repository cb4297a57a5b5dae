import omitBy from 'lodash/omitBy.js';
import * as v from 'valibot';
import {BILL_STATUSES} from '../../src/domain/history/index.js';
import {Id} from '../../src/domain/limits.js';
import {serverText} from '../../src/localization/server.js';
import {ApiError} from '../http/errors.js';
import {Digits} from '../http/validation.js';
import {FOR_PAIRED} from '../pairing/access.js';
import {requireBillAccess, withinHistory} from '../pairing/history.js';
import {orderRows, readConsistently, withNeeded} from '../records/queries.js';
import {answerWithRecords} from '../records/wire.js';
import {findBills} from './findBills.js';

const LARGEST_PAGE = 200;
const LONGEST_SEARCH = 200;

const Day = v.pipe(v.string(), v.isoDate(serverText.expected('YYYY-MM-DD')));

const Place = v.pipe(
  v.string(),
  v.transform(text => text.split(',')),
  v.strictTuple([Day, Digits, Id]),
);

const BillQuery = v.pipe(
  v.any(),
  v.transform(query => omitBy(query, value => value === '')),
  v.object({
    from: v.optional(Day),
    to: v.optional(Day),
    status: v.optional(v.picklist(BILL_STATUSES)),
    tableId: v.optional(Id),
    waiterId: v.optional(Id),
    text: v.optional(v.pipe(v.string(), v.maxLength(LONGEST_SEARCH))),
    amountCents: v.optional(Digits),
    before: v.optional(Place),
    limit: v.optional(
      v.pipe(Digits, v.minValue(1), v.maxValue(LARGEST_PAGE)),
      '50',
    ),
  }),
);

export async function billRoutes(app, {context}) {
  app.get(
    '/bills',
    {...FOR_PAIRED, schema: {querystring: BillQuery}},
    async ({session, query}, reply) =>
      answerWithRecords(
        reply,
        await findBills(
          context.db,
          session.outletId,
          await withinHistory(context, session, query),
        ),
      ),
  );

  app.get(
    '/bills/:id',
    {...FOR_PAIRED, schema: {params: v.object({id: Id})}},
    async ({session, params}, reply) => {
      const {outletId} = session;
      const rows = await readConsistently(context.db, async db =>
        withNeeded(db, outletId, await orderRows(db, outletId, [params.id])),
      );
      if (rows.length === 0) {
        throw new ApiError(404, 'notFound', serverText.billUnknown);
      }
      await requireBillAccess(context, session, rows);
      return answerWithRecords(reply, {rows});
    },
  );
}
