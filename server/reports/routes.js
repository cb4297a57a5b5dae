import * as v from 'valibot';
import {isDay} from '../../src/domain/calendar.js';
import {reportText} from '../../src/localization/reports.js';
import {FOR_PAIRED} from '../pairing/access.js';
import {requireReportAccess} from '../pairing/history.js';
import {figuresBetween} from './rollups.js';

const Day = v.pipe(v.string(), v.check(isDay, reportText.notADay));

const Range = v.pipe(
  v.object({from: Day, to: Day}),
  v.forward(
    v.check(({from, to}) => from <= to, reportText.endsBeforeStart),
    ['to'],
  ),
);

export async function reportRoutes(app, {context}) {
  app.get(
    '/reports',
    {...FOR_PAIRED, schema: {querystring: Range}},
    async ({session, query}) => {
      await requireReportAccess(context, session, query);
      return figuresBetween(context.db, session.outletId, query);
    },
  );
}
